import { useTexts } from '@guestlist/client/react';
import { useGuestNames, usePendingGuests, type LeftOutGroup } from '@guestlist/client/react/rsvp';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import type { ReactElement, ReactNode } from 'react';
import { Section, Text, View } from '../kit';
import { useShowMore } from '../live/use-show-more';

function Group({ heading, partyIds }: LeftOutGroup): ReactElement {
  const names = useGuestNames(partyIds);
  const { shown, more } = useShowMore(names.length);
  return (
    <View>
      <Text>{heading}</Text>
      <Text variant="small" tone="faded">
        {names.slice(0, shown).join(', ')}
      </Text>
      {more}
    </View>
  );
}

export function PendingGuests(): ReactNode {
  const t = useTexts(rsvpTexts);
  const pending = usePendingGuests();
  return (
    pending && (
      <Section title={t('pending.title')}>
        <Text tone="faded">{pending.summary}</Text>
        {pending.groups.map((group) => (
          <Group key={group.reason} {...group} />
        ))}
      </Section>
    )
  );
}
