import { useTexts } from '@guestlist/client/react';
import { hasDeclined, type Party, type Person } from '@guestlist/domain';
import { seatingTexts } from '@guestlist/messages/seating';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { pickUp, useSeating, type Moving } from './moving';
import type { Sitters } from './seating-plan';
import styles from './seating.module.css';

interface HandleProps {
  label: string;
  moving: Moving;
  className: string | undefined;
  children: ReactNode;
}

/** Not a `button`, which Firefox will not drag. */
function Handle({ label, moving, className, children }: HandleProps): ReactElement {
  const { ask } = useSeating();
  return (
    <span
      role="button"
      tabIndex={0}
      draggable
      aria-label={label}
      title={moving.who}
      className={className}
      onDragStart={(event) => pickUp(event, moving)}
      onClick={({ currentTarget }) => ask(moving, currentTarget)}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' && event.key !== ' ') return;
        event.preventDefault();
        ask(moving, event.currentTarget);
      }}
    >
      {children}
    </span>
  );
}

/** A party's line moves all who are here, and each name under it moves one. */
export function SittersEntry({ sitters: { party, people } }: { sitters: Sitters }): ReactElement {
  const t = useTexts(seatingTexts);
  const word = useTexts(vocabulary);
  const { found } = useSeating();
  const nameOf = ({ name }: Person | Party): string => name ?? word('unnamedSeat');
  const givenName = ({ name }: Person): string | undefined => name?.split(' ')[0];
  const unnamed = people.filter(({ name }) => name === undefined);
  function shortName(person: Person): string {
    const given = givenName(person);
    if (given === undefined) return `+${unnamed.indexOf(person) + 1}`;
    return people.some((other) => other !== person && givenName(other) === given) ? nameOf(person) : given;
  }
  const [first = party, ...others] = people;
  const lead = first.name ?? `${word('unnamedSeat')} (${party.name})`;
  const who = others.length > 0 ? `${lead} +${others.length}` : lead;
  const { table } = first;
  return (
    <div className={styles.sitters} data-party={party.id} data-found={found?.has(party.id)}>
      <Handle
        className={styles.party}
        label={t('moveParty', { who })}
        moving={{ who, table, personIds: people.map(({ id }) => id) }}
      >
        {who} {people.every(hasDeclined) && <small>{word('rsvp.declined')}</small>}
      </Handle>
      {others.length > 0 &&
        people.map((person) => (
          <Handle
            key={person.id}
            className={styles.person}
            label={t('movePerson', { who: nameOf(person) })}
            moving={{ who: nameOf(person), table, personIds: [person.id] }}
          >
            {hasDeclined(person) ? <s>{shortName(person)}</s> : shortName(person)}
          </Handle>
        ))}
    </div>
  );
}
