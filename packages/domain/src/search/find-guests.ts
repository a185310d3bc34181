import type { EventList } from '../list/event-list';
import type { Party, Person } from '../model/party';
import { compareText, fold } from '../text/fold';
import { directoryIndex, LETTERS } from './directory';
import { explain } from './explain';
import { sieveFor, type Sieve } from './filters';
import type { FoundGuests, GuestRow, GuestSearch, SearchMatch, SectionSpan } from './found-guests';
import { narrowScores } from './narrow-scores';
import { rank, type Run } from './ranking';
import { runQuery, type Findings } from './run-query';
import { filledIndex } from './word-index';

export const SHORTEST_QUERY = 2;

export function findGuests(list: EventList, search: GuestSearch): FoundGuests {
  const query = search.query?.trim() ?? '';
  const sieve = sieveFor(search);
  const { passes } = sieve;
  if (query.length < SHORTEST_QUERY) {
    const { shelves } = list.index(directoryIndex);
    return rowsOf(
      shelves.map((shelf) => ({ section: 'all', shelf: passes ? shelf.where(passes) : shelf })),
      sieve,
    );
  }
  const findings = runQuery(filledIndex(list), query, list.setup);
  const runs = sieve.splitsParties
    ? rank({ ...findings, scores: narrowScores(findings, sieve) })
    : rank(findings, passes);
  return rowsOf(runs, sieve, findings);
}

function soughtAmong(people: readonly Person[], party: Party, matches: readonly SearchMatch[]): Person | undefined {
  const named = matches.filter(({ field }) => field === 'name');
  const likeliest = people.find(({ id }) => id === (named[0] ?? matches[0])?.personId) ?? people[0];
  return likeliest === party && named.length !== 1 ? undefined : likeliest;
}

function rowsOf(runs: readonly Run[], sieve: Sieve, findings?: Findings): FoundGuests {
  const sections: SectionSpan[] = [];
  const ends: number[] = [];
  let length = 0;
  for (const { section, shelf } of runs) {
    const count = shelf.members.length;
    const open = sections[sections.length - 1];
    if (open?.section === section) open.length += count;
    else if (count > 0) sections.push({ section, start: length, length: count });
    ends.push((length += count));
  }

  function readRow(index: number): GuestRow | undefined {
    const at = ends.findIndex((end) => index < end);
    const run = runs[at];
    const listing = run?.shelf.inOrder()[index - (ends[at - 1] ?? 0)];
    if (!run || !listing) return undefined;
    const { party } = listing;
    const people = sieve.peopleOf(party);
    const matches = findings ? explain(findings, listing, run.section, people) : [];
    return { party, people, sought: soughtAmong(people, party, matches), section: run.section, matches };
  }

  const rows = new Map<number, GuestRow | undefined>();
  let allParties: Party[] | undefined;
  let allIds: string[] | undefined;
  const parties = (): Party[] =>
    (allParties ??= runs.flatMap(({ shelf }) => shelf.inOrder().map(({ party }) => party)));
  return {
    length,
    rowAt(index) {
      if (!rows.has(index)) rows.set(index, readRow(index));
      return rows.get(index);
    },
    parties,
    partyIds: () => (allIds ??= parties().map(({ id }) => id)),
    sections,
    hiddenByFilters: findings ? findings.scores.slots.length - length : 0,
  };
}

/** The initials that some listed guest has: A to Z, then "#". */
export function lettersInUse(list: EventList): string[] {
  const { shelves } = list.index(directoryIndex);
  return LETTERS.split('').filter((_, letter) => shelves[letter]?.members.length);
}

export function groupsInUse(list: EventList): string[] {
  const groups = [...list.index(directoryIndex).groups.keys()];
  return groups.sort((a, b) => compareText(fold(a), fold(b)) || compareText(a, b));
}

/** Whether another listed guest has this guest's name, so that their rows need more to tell them apart. */
export function hasNamesake(list: EventList, party: Party): boolean {
  const directory = list.index(directoryIndex);
  const listing = directory.listingOf(party.id);
  return listing !== undefined && directory.hasNamesake(listing);
}
