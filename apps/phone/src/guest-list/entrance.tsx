import { useTexts } from '@guestlist/client/react';
import { entranceTexts } from '@guestlist/messages/entrances';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useEntrance } from '../event/use-entrance';
import { Banner, Chip, Choice, Dialog, View } from '../kit';

function Picker({ label }: { label: string }): ReactElement {
  const t = useTexts(entranceTexts);
  const { entrances, entrance = '', pick } = useEntrance();
  const [isOpen, setOpen] = useState(false);
  function choose(name: string): void {
    setOpen(false);
    pick(name);
  }
  return (
    <View style={{ maxWidth: '45%' }}>
      <Chip bare role="button" icon="open" selected={false} label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={t('which')} onClose={() => setOpen(false)}>
          <Choice
            label={t('entrance')}
            options={entrances.map((name) => ({ value: name, label: name }))}
            value={entrance}
            onChange={choose}
          />
        </Dialog>
      )}
    </View>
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
