import { useTexts } from '@guestlist/client/react';
import { usePendingGuests } from '@guestlist/client/react/rsvp';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import type { ReactNode } from 'react';
import { Section } from '../kit/page';
import { Names } from './party-groups';

export function PendingGuests(): ReactNode {
  const t = useTexts(rsvpTexts);
  const pending = usePendingGuests();
  if (!pending) return null;
  return (
    <Section title={t('pending.title')} hint={pending.summary}>
      <ul>
        {pending.groups.map(({ reason, heading, partyIds }) => (
          <li key={reason}>
            <p>{heading}</p>
            <Names partyIds={partyIds} />
          </li>
        ))}
      </ul>
    </Section>
  );
}
