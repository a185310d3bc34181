import { useFromList, useTexts } from '@guestlist/client/react';
import { countsByHost, hostsMatching, type HostCounts } from '@guestlist/domain';
import { phoneHosts } from '@guestlist/messages/phone-hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSetup } from '../event/use-open-event';
import { Choice, Input, space, Text, View } from '../kit';
import type { FormProps } from './party-fields';

const MOST_CHIPS = 6;

interface Props extends FormProps {
  /** Given for a walk-in: what the door had searched for, which may be the host's name. */
  searched?: string;
}

export function HostChoice({ form: { control, setValue }, searched }: Props): ReactNode {
  const t = useTexts(phoneHosts);
  const words = useTexts(vocabulary);
  const setup = useSetup();
  const all = useFromList(countsByHost);
  const [hostId = '', companions] = useWatch({ control, name: ['hostId', 'companions'] });
  const [typed, setTyped] = useState('');
  if (all.length === 0) return null;

  const areMany = all.length > MOST_CHIPS;
  const found = hostsMatching(setup, typed || (searched ?? '')).slice(0, MOST_CHIPS);
  const chosen = all.find(({ host }) => host.id === hostId);
  const labelOf = ({ host: { name }, free }: HostCounts): string =>
    free === undefined ? name : t('free', { name, count: Math.max(free, 0) });
  const options = all
    .filter((each) => !areMany || each === chosen || found.includes(each.host))
    .map((each) => ({ value: each.host.id, label: labelOf(each) }));
  const extras = Math.max(1 + companions.length - Math.max(chosen?.free ?? 0, 0), 0);
  return (
    <View style={{ gap: space.xs }}>
      <Choice
        label={words('property.hostId')}
        options={[{ value: '', label: words('noHost') }, ...options]}
        value={chosen ? hostId : ''}
        onChange={(value) => setValue('hostId', value, { shouldDirty: true })}
      />
      {areMany && <Input aria-label={t('find')} placeholder={t('find')} value={typed} onChangeText={setTyped} />}
      {chosen && searched !== undefined && (
        <Text variant="small" tone={extras > 0 ? 'caution' : 'good'}>
          {t('extras', { count: extras, name: chosen.host.name })}
        </Text>
      )}
    </View>
  );
}
