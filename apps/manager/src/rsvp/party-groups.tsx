import { useGuestNames, type PartyGroup } from '@guestlist/client/react/rsvp';
import { useState, type ReactElement } from 'react';
import { useShowMore } from '../kit/use-show-more';
import styles from './rsvp.module.css';

export function Names({ partyIds }: { partyIds: string[] }): ReactElement {
  const names = useGuestNames(partyIds);
  const { shown, more } = useShowMore(names.length, 10);
  return (
    <>
      <p className={styles.faded}>{names.slice(0, shown).join(', ')}</p>
      {more}
    </>
  );
}

function Group({ heading, partyIds }: PartyGroup): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (partyIds.length === 0) return <p>{heading}</p>;
  return (
    <details onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}>
      <summary>{heading}</summary>
      {isOpen && <Names partyIds={partyIds} />}
    </details>
  );
}

/** Each heading unfolds into its guests' names. */
export function PartyGroups({ groups }: { groups: PartyGroup[] }): ReactElement {
  return (
    <div>
      {groups.map((group) => (
        <Group key={group.heading} {...group} />
      ))}
    </div>
  );
}
