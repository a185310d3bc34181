import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import { findGuests, listedIn, type EventList, type Party, type Person } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { Check, X } from 'lucide-react';
import { useCallback, useState, type ReactElement } from 'react';
import { answerOf, type Answer } from './answers';
import styles from './client-page.module.css';

const USUAL_ROW_HEIGHT = 76;

interface PartyRowsProps {
  query: string;
  answer: Answer | undefined;
  /** Left out when the list is read-only. */
  onOpen: ((party: Party) => void) | undefined;
}

export function PartyRows({ query, answer, onOpen }: PartyRowsProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const parties = useFromList(
    useCallback(
      (list: EventList) => {
        const found = findGuests(list, { query }).parties();
        return answer ? found.filter((party) => listedIn(party).some((person) => answerOf(person) === answer)) : found;
      },
      [query, answer],
    ),
  );
  const [frame, setFrame] = useState<HTMLUListElement | null>(null);
  const scrollMargin = frame?.offsetTop ?? 0;
  const rows = useWindowVirtualizer({
    count: parties.length,
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: 10,
    scrollMargin,
  });

  if (parties.length === 0) return <p className={styles.empty}>{t('noMatch')}</p>;
  return (
    <ul ref={setFrame} className={styles.rows} style={{ height: rows.getTotalSize() }}>
      {rows.getVirtualItems().map(({ index, start }) => {
        const party = parties[index];
        return (
          party && (
            <li key={party.id} ref={rows.measureElement} data-index={index} style={{ top: start - scrollMargin }}>
              {onOpen ? (
                <button type="button" className={styles.row} onClick={() => onOpen(party)}>
                  <PartyLines party={party} />
                </button>
              ) : (
                <div className={styles.row}>
                  <PartyLines party={party} />
                </div>
              )}
            </li>
          )
        );
      })}
    </ul>
  );
}

function PartyLines({ party }: { party: Party }): ReactElement {
  const t = useTexts(clientPageTexts);
  const isUnsent = useEventState((state) => state.connection !== 'live' && state.pendingParties.has(party.id));
  return (
    <>
      {listedIn(party).map((person) => (
        <PersonLine key={person.id} person={person} party={party} />
      ))}
      {isUnsent && <small className={styles.unsent}>{t('notSentYet')}</small>}
    </>
  );
}

function PersonLine({ person, party }: { person: Person; party: Party }): ReactElement {
  const t = useTexts(clientPageTexts);
  const word = useTexts(vocabulary);
  const isGuest = person.id === party.id;
  const answer = answerOf(person);
  const { band, table } = person;
  const asides = [
    band !== 'adult' && word(`band.${band}`),
    table && (isGuest || table !== party.table) && word('tableNumber', { table }),
  ].filter(Boolean);
  return (
    <span className={styles.line}>
      <span>
        <span className={isGuest ? styles.guest : undefined}>{person.name ?? word('unnamedSeat')}</span>{' '}
        {asides.length > 0 && <small>{asides.join(' · ')}</small>}
      </span>{' '}
      {answer !== 'waiting' && (
        <small className={styles.answer} data-answer={answer}>
          {answer === 'confirmed' ? <Check /> : <X />} {t(`said.${answer}`)}{' '}
        </small>
      )}
    </span>
  );
}
