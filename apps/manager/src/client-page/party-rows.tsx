import { stuckChanges } from '@guestlist/client';
import { useEventState, useFromList, useTexts } from '@guestlist/client/react';
import {
  clockTime,
  findGuests,
  hostOf,
  isCounted,
  listedIn,
  occasionsInviting,
  presenceOf,
  SHORTEST_QUERY,
  type EventList,
  type Party,
  type Person,
} from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { hostPageTexts } from '@guestlist/messages/host-page';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { Check, LogIn, X } from 'lucide-react';
import { memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { answerOf, type Answer } from './answers';
import listStyles from './client-list.module.css';
import fieldStyles from './fields.module.css';
import styles from './party-rows.module.css';

const USUAL_ROW_HEIGHT = 76;

interface PartyRowsProps {
  answer: Answer | undefined;
  /** Given while parties are being ticked, which is then what `onOpen` does. */
  ticked: ReadonlySet<string> | undefined;
  /** Left out when the list is read-only. */
  onOpen: ((party: Party) => void) | undefined;
}

type Parties = Pick<readonly Party[], 'length' | 'at'>;

function partiesFor(list: EventList, query: string, answer: Answer | undefined): Parties {
  const found = findGuests(list, { query });
  if (answer)
    return found
      .parties()
      .filter((party) => listedIn(party).some((person) => isCounted(party, person) && answerOf(person) === answer));
  // Row by row, so that only those in view are put in order.
  return { length: found.length, at: (index) => found.rowAt(index)?.party };
}

/** The search holds its own text, so that typing draws nothing but the rows. */
export function SearchedRows({ children, ...props }: PartyRowsProps & { children: ReactNode }): ReactElement {
  const t = useTexts(clientPageTexts);
  const [query, setQuery] = useState('');
  return (
    <>
      <div className={styles.search}>
        <input
          type="search"
          className={fieldStyles.input}
          aria-label={t('search')}
          placeholder={t('search')}
          value={query}
          onChange={(event) => setQuery(event.target.value)}
        />
        {children}
      </div>
      <PartyRows {...props} query={query.trim().length < SHORTEST_QUERY ? '' : query} />
    </>
  );
}

function PartyRows({ query, answer, ticked, onOpen }: PartyRowsProps & { query: string }): ReactElement {
  const t = useTexts(clientPageTexts);
  const parties = useFromList(useCallback((list: EventList) => partiesFor(list, query, answer), [query, answer]));
  const [frame, setFrame] = useState<HTMLUListElement | null>(null);
  const rows = useWindowVirtualizer({
    count: parties.length,
    estimateSize: () => USUAL_ROW_HEIGHT,
    overscan: 4,
    scrollMargin: frame?.offsetTop ?? 0,
  });
  const inView = rows.getVirtualItems();
  const skipped = (inView[0]?.start ?? 0) - rows.options.scrollMargin;

  return (
    <div>
      {parties.length === 0 && <p className={listStyles.empty}>{t('noMatch')}</p>}
      <ul
        ref={setFrame}
        className={styles.rows}
        style={{ height: rows.getTotalSize(), paddingTop: Math.max(skipped, 0) }}
      >
        {inView.map(({ index }) => {
          const party = parties.at(index);
          return (
            party && (
              <li key={party.id} ref={rows.measureElement} data-index={index}>
                <PartyRow party={party} isTicked={ticked?.has(party.id)} onOpen={onOpen} />
              </li>
            )
          );
        })}
      </ul>
    </div>
  );
}

type PartyRowProps = { party: Party; isTicked: boolean | undefined } & Pick<PartyRowsProps, 'onOpen'>;

const PartyRow = memo(function PartyRow({ party, isTicked, onOpen }: PartyRowProps) {
  if (isTicked !== undefined) {
    return (
      <label className={styles.ticking}>
        <input type="checkbox" checked={isTicked} onChange={() => onOpen?.(party)} />
        <span className={styles.row}>
          <PartyLines party={party} />
        </span>
      </label>
    );
  }
  return onOpen ? (
    <button type="button" className={styles.row} onClick={() => onOpen(party)}>
      <PartyLines party={party} />
    </button>
  ) : (
    <div className={styles.row}>
      <PartyLines party={party} />
    </div>
  );
});

function PartyLines({ party }: { party: Party }): ReactElement {
  const t = useTexts(clientPageTexts);
  const isUnsent = useEventState((state) => stuckChanges(state) > 0 && state.pendingParties.has(party.id));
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
  const hostText = useTexts(hostPageTexts);
  const setup = useEventState((state) => state.setup);
  const occasionWord = useTexts(occasionWords);
  const elsewhere = useEventState(
    ({ list }) => list && !isCounted(party, person) && occasionsInviting(list, party, person).join(', '),
  );
  const [arrival] = presenceOf(person).standing;
  const { band, table } = person;
  const asides = [
    isGuest && party.vip && word('property.vip'),
    isGuest && setup && !setup.hostId && hostOf(setup, party)?.name,
    isGuest && party.waiting && word('property.waiting'),
    elsewhere && occasionWord('onlyInvitedTo', { occasions: elsewhere }),
    band !== 'adult' && word(`band.${band}`),
    table && (isGuest || table !== party.table) && word('tableNumber', { table }),
  ].filter(Boolean);
  return (
    <span className={styles.line}>
      <span>
        <bdi className={isGuest ? styles.guest : undefined}>{person.name ?? word('unnamedSeat')}</bdi>{' '}
        {asides.length > 0 && <small>{asides.join(' · ')}</small>}
      </span>{' '}
      {arrival && setup && (
        <small className={styles.answer} data-answer="confirmed">
          <LogIn /> {hostText('arrived', { time: arrival.paper ? '' : clockTime(arrival.at, setup.timeZone) })}{' '}
        </small>
      )}
      {!arrival && answer !== 'waiting' && isCounted(party, person) && (
        <small className={styles.answer} data-answer={answer}>
          {answer === 'confirmed' ? <Check /> : <X />} {t(`said.${answer}`)}{' '}
        </small>
      )}
    </span>
  );
}
