import {
  findGuests,
  invitedIn,
  isDue,
  rsvpIntents,
  type Answer,
  type ContactNote,
  type EventList,
  type Party,
} from '@guestlist/domain';
import { useCallback, useState } from 'react';
import { submissionProblem } from '../../replica/submission-text';
import { useEvent, useFromList } from '../event-context';
import { useLanguage } from '../language';

const SHOWN = 10;
const NO_NOTES: readonly ContactNote[] = [];

export interface AwaitedGuests {
  query: string;
  setQuery: (query: string) => void;
  /** Those who owe an answer, or with a query whoever matches it. */
  guests: { party: Party; note?: ContactNote }[];
  hasMore: boolean;
  /** For the whole party. It is a list edit, so it works offline. */
  answer: (party: Party, answer: Answer) => void;
  problem?: string;
}

/** The first guests from A to Z, or best first for a query, that pass a test. */
export function firstGuests(list: EventList, query: string, fits: (party: Party) => boolean, most: number): Party[] {
  const found = findGuests(list, { query });
  const parties: Party[] = [];
  for (let place = 0; place < found.length && parties.length < most; place++) {
    const party = found.rowAt(place)?.party;
    if (party && fits(party)) parties.push(party);
  }
  return parties;
}

export function useAwaitedGuests(notes = NO_NOTES): AwaitedGuests {
  const event = useEvent();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [problem, setProblem] = useState<string>();
  const parties = useFromList(
    useCallback(
      (list) => {
        const noted = new Set(notes.map(({ partyId }) => partyId));
        const isSearch = query.trim().length > 1;
        const fits = (party: Party): boolean =>
          isSearch
            ? invitedIn(party).length > 0
            : isDue(party, 'reminder', false) || (noted.has(party.id) && isDue(party, 'invitation', false));
        return firstGuests(list, query, fits, SHOWN + 1);
      },
      [query, notes],
    ),
  );
  async function answer(party: Party, rsvp: Answer): Promise<void> {
    setProblem(submissionProblem(await event.submit(rsvpIntents(invitedIn(party), rsvp)), language));
  }
  return {
    query,
    setQuery,
    guests: parties
      .slice(0, SHOWN)
      .map((party) => ({ party, note: notes.find(({ partyId }) => partyId === party.id) })),
    hasMore: parties.length > SHOWN,
    answer: (party, rsvp) => void answer(party, rsvp),
    problem,
  };
}
