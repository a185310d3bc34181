import {
  answerForParty,
  askedParty,
  findGuests,
  intentsAt,
  invitedIn,
  isAnswer,
  isDue,
  rsvpIntents,
  rsvpOf,
  type Answer,
  type AskedParty,
  type ContactNote,
  type EventList,
  type GuestRow,
  type Party,
  type Person,
} from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useCallback, useState } from 'react';
import { useAct, useNaming } from '../acting';
import { useFromList } from '../event-context';
import { useTexts } from '../language';
import { useRsvpWording } from './use-rsvp-wording';

const SHOWN = 10;
const NO_NOTES: readonly ContactNote[] = [];

/** A party, or one of its people. */
export interface AwaitedRow {
  key: string;
  partyId: string;
  name: string;
  detail: string;
  note?: string;
  /** It is a list edit, so it works offline. */
  answer: (answer: Answer) => void;
  /** On a party of several: gives each of them a row. */
  byPerson?: () => void;
}

export interface AwaitedGuests {
  query: string;
  setQuery: (query: string) => void;
  /** Those who owe an answer, or with a query whoever matches it. */
  rows: AwaitedRow[];
  hasMore: boolean;
}

/** The first guests from A to Z, or best first for a query, that pass a test. */
export function firstGuests(list: EventList, query: string, fits: (party: Party) => boolean, most: number): GuestRow[] {
  const found = findGuests(list, { query });
  const rows: GuestRow[] = [];
  for (let place = 0; place < found.length && rows.length < most; place++) {
    const row = found.rowAt(place);
    const party = row && askedParty(list.setup, row.party);
    if (party && fits(party)) rows.push({ ...row, party });
  }
  return rows;
}

export function useAwaitedGuests(notes = NO_NOTES): AwaitedGuests {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const act = useAct();
  const nameOf = useNaming();
  const [query, setQuery] = useState('');
  const [splitId, setSplitId] = useState<string>();
  const found = useFromList(
    useCallback(
      (list) => {
        const noted = new Set(notes.map(({ partyId }) => partyId));
        const isSearch = query.trim().length > 1;
        function fits(party: Party): boolean {
          if (isSearch) return invitedIn(party).length > 0;
          if (list.setup.occasionId) return invitedIn(party).some((person) => !isAnswer(rsvpOf(person)));
          return isDue(party, 'reminder', false) || (noted.has(party.id) && isDue(party, 'invitation', false));
        }
        return firstGuests(list, query, fits, SHOWN + 1);
      },
      [query, notes],
    ),
  );

  function record({ askedAt }: AskedParty, people: readonly Person[], answer: Answer): void {
    const done = `${nameOf(people.map(({ id }) => id))}: ${t(`own.outcome.${answer}`)}`;
    void act(intentsAt(askedAt?.id, rsvpIntents(people, answer)), { done });
  }

  function personRow(party: Party, person: Person): AwaitedRow {
    const guest = person.id === party.id ? [] : [t('awaiting.with', { name: party.name })];
    return {
      key: `person ${person.id}`,
      partyId: party.id,
      name: wording.name(person),
      detail: [...guest, wording.state(person)].join(' · '),
      answer: (answer) => record(party, [person], answer),
    };
  }

  function partyRow(party: Party): AwaitedRow {
    const note = notes.find(({ partyId }) => partyId === party.id);
    const byPerson = (): void => setSplitId(party.id);
    return {
      key: party.id,
      partyId: party.id,
      name: party.name,
      detail: wording.party(party),
      note: note && wording.note(note),
      answer(answer) {
        const { people, doubt } = answerForParty(party, answer);
        record(party, people, answer);
        // Those who had said otherwise keep their answer, so each is shown.
        if (doubt === 'by_person') byPerson();
      },
      byPerson: invitedIn(party).length > 1 ? byPerson : undefined,
    };
  }

  function rowsOf({ party, matches }: GuestRow): AwaitedRow[] {
    const people = invitedIn(party);
    const sought = people.filter(({ id }) =>
      matches.some(({ personId, field }) => field === 'name' && personId === id),
    );
    const isCompanionSought = sought.length > 0 && !sought.includes(party);
    if (party.id !== splitId && !isCompanionSought) return [partyRow(party)];
    return (isCompanionSought ? sought : people).map((person) => personRow(party, person));
  }

  return { query, setQuery, rows: found.slice(0, SHOWN).flatMap(rowsOf), hasMore: found.length > SHOWN };
}
