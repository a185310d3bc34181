import { useTexts } from '@guestlist/client/react';
import { entranceTexts } from '@guestlist/messages/entrances';
import type { ReactElement, ReactNode } from 'react';
import { HeaderPicker } from '../event/header-picker';
import { useEntrance } from '../event/use-entrance';
import { Banner } from '../kit';

function Picker({ label }: { label: string }): ReactElement {
  const t = useTexts(entranceTexts);
  const { entrances, entrance = '', pick } = useEntrance();
  const options = entrances.map((name) => ({ value: name, label: name }));
  return (
    <HeaderPicker
      shown={label}
      title={t('which')}
      label={t('entrance')}
      options={options}
      value={entrance}
      onChange={pick}
    />
  );
}

/** In the list's header: where this phone is, and the way to change it. */
export function EntranceButton(): ReactNode {
  const t = useTexts(entranceTexts);
  const { entrances, entrance = t('entrance') } = useEntrance();
  return entrances.length > 0 && <Picker label={entrance} />;
}

/** Asks until it is answered, and never stands in the way of a check-in. */
export function EntranceQuestion(): ReactNode {
  const t = useTexts(entranceTexts);
  const { entrances, entrance } = useEntrance();
  if (entrances.length === 0 || entrance) return null;
  return (
    <Banner text={t('which')}>
      <Picker label={t('pick')} />
    </Banner>
  );
}
