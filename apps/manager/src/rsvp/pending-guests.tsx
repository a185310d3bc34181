import { useTexts } from '@guestlist/client/react';
import { useGuestNames, usePendingGuests } from '@guestlist/client/react/rsvp';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../kit/page';
import { useShowMore } from '../kit/use-show-more';
import styles from './rsvp.module.css';

function Names({ partyIds }: { partyIds: string[] }): ReactElement {
  const names = useGuestNames(partyIds);
  const { shown, more } = useShowMore(names.length, 10);
  return (
    <>
      <p className={styles.faded}>{names.slice(0, shown).join(', ')}</p>
      {more}
    </>
  );
}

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
