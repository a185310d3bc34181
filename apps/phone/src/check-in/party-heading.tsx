import { useTexts } from '@guestlist/client/react';
import { formatPhone, hostOf, type Party } from '@guestlist/domain';
import { phoneHosts } from '@guestlist/messages/phone-hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { useSetup } from '../event/use-open-event';
import { space, Text, View } from '../kit';
import { ShowTable } from '../room/show-table';

export function PartyHeading({ party }: { party: Party }): ReactElement {
  const words = useTexts(vocabulary);
  const t = useTexts(phoneHosts);
  const { country, hosts } = useSetup();
  const host = hostOf({ hosts }, party);
  const about = [
    party.label,
    host && t('guestOf', { name: host.name }),
    party.group,
    party.phone && formatPhone(party.phone, country),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={{ gap: space.xs }}>
      {party.vip && <Text variant="label" tone="caution">{`◆ ${words('property.vip')}`}</Text>}
      <Text role="heading" aria-level={2} variant="title">
        {party.name}
      </Text>
      {about !== '' && (
        <Text variant="small" tone="faded">
          {about}
        </Text>
      )}
      <ShowTable table={party.table} />
      {party.notes && (
        <View style={{ paddingTop: space.sm }}>
          <Text variant="label" tone="faded">
            {words('property.notes')}
          </Text>
          <Text>{party.notes}</Text>
        </View>
      )}
    </View>
  );
}
