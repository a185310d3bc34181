import { useTexts } from '@guestlist/client/react';
import { everyoneIn, listedIn, type Party } from '@guestlist/domain';
import { erasureTexts } from '@guestlist/messages/erasure';
import type { ReactElement } from 'react';
import { ErasePersonButton } from '../erasure/erase-person-button';
import styles from './guests.module.css';

/** Deleting keeps a person's data, so they can still be erased. */
export function DeletedPeople({ party }: { party: Party }): ReactElement[] {
  const t = useTexts(erasureTexts);
  const listed = new Set(listedIn(party));
  return everyoneIn(party)
    .filter((person) => !listed.has(person) && person.name !== undefined)
    .map((person) => (
      <section key={person.id} className={styles.person} aria-label={person.name}>
        <header>
          <h3>{person.name}</h3>
          <span>{t('deleted')}</span>
          <ErasePersonButton person={person} />
        </header>
      </section>
    ));
}
