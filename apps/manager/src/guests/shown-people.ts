import {
  everyoneIn,
  findGuests,
  fold,
  isCounted,
  isInvited,
  isListed,
  listedIn,
  findOccasion,
  isWalkIn,
  listAt,
  occasionsWithLists,
  personAt,
  presenceOf,
  rsvpOf,
  tableKey,
  type Band,
  type EventList,
  type NamedPerson,
  type Party,
} from '@guestlist/domain';
import type { GuestColumn } from './columns';

export interface View {
  query: string;
  /** The text wanted, by column key. An empty text wants an empty cell; for `presence` it is a status. */
  filters: Record<string, string>;
  sort?: { key: string; descending: boolean };
  deleted: boolean;
  /** Whether names that only resemble the query are shown beside those that match it. */
  similar: boolean;
  /** Those edited since the filters were chosen. They stay, so that the next keys do not go to someone else. */
  edited: readonly string[];
}

export interface ShownPerson extends NamedPerson {
  isSimilar?: boolean;
}

export const plainView: View = { query: '', filters: {}, deleted: false, similar: false, edited: [] };

function testFor(column: GuestColumn, wanted: string): (row: NamedPerson) => boolean {
  if (column.key === 'presence')
    return ({ party, person }) =>
      presenceOf(person).status === wanted && (wanted !== 'not_arrived' || isInvited(party, person));
  const keyOf = column.key === 'table' ? tableKey : fold;
  const key = keyOf(wanted);
  return (row) => keyOf(column.text(row)) === key;
}

function deletedPeople(list: EventList, query: string): NamedPerson[] {
  const wanted = fold(query.trim());
  const deletedIn = (party: Party): NamedPerson[] =>
    everyoneIn(party).flatMap((person) => (isListed(person) ? [] : [{ party, person }]));
  return [...list.parties()]
    .flatMap(deletedIn)
    .filter(({ party, person }) => fold(`${party.name} ${person.name ?? ''}`).includes(wanted))
    .sort((a, b) => (b.person.deletedAt ?? 0) - (a.person.deletedAt ?? 0));
}

/** Empty cells come last in either direction. */
function sorted(rows: NamedPerson[], column: GuestColumn, descending: boolean): NamedPerson[] {
  const keyed = rows.map((row) => ({
    row,
    key: column.sortKey ? column.sortKey(row) : fold(column.text(row)) || undefined,
  }));
  keyed.sort(({ key: a }, { key: b }) => {
    if (a === undefined || b === undefined) return Number(a === undefined) - Number(b === undefined);
    return (a < b ? -1 : a > b ? 1 : 0) * (descending ? -1 : 1);
  });
  return keyed.map(({ row }) => row);
}

function foundPeople(list: EventList, query: string): ShownPerson[] {
  const found = findGuests(list, { query });
  return found.sections.flatMap(({ section, start, length }) =>
    found
      .parties()
      .slice(start, start + length)
      .flatMap((party) => listedIn(party).map((person) => ({ party, person, isSimilar: section === 'similar' }))),
  );
}

/** One row for each person, similar names included. Unsorted, parties stay together, in the door's order. */
export function shownPeople(
  list: EventList,
  columns: readonly GuestColumn[],
  view: Omit<View, 'similar'>,
): ShownPerson[] {
  const { query, filters, sort } = view;
  const edited = new Set(view.edited);
  let rows = view.deleted ? deletedPeople(list, query) : foundPeople(list, query);
  for (const column of columns) {
    const wanted = filters[column.key];
    if (wanted === undefined) continue;
    const fits = testFor(column, wanted);
    rows = rows.filter((row) => fits(row) || edited.has(row.person.id));
  }
  const sortColumn = columns.find(({ key }) => key === sort?.key);
  return sort && sortColumn ? sorted(rows, sortColumn, sort.descending) : rows;
}

/** The row's person as they are now. */
export function freshRow(list: EventList, row: NamedPerson): NamedPerson {
  const party = list.party(row.party.id);
  if (party === row.party) return row;
  const person = list.person(row.person.id);
  return person ? { party: list.partyOf(person.id) ?? row.party, person } : row;
}

export interface Totals {
  people: number;
  parties: number;
  bands: Record<Band, number>;
  waiting: number;
  /** Rows that are in none of the above: those invited only to other occasions. */
  uncounted: number;
  occasions: { name: string; invited: number; confirmed: number }[];
}

export function totalsOf(list: EventList, rows: readonly NamedPerson[]): Totals {
  const bands = { adult: 0, teen: 0, child: 0, infant: 0 };
  const parties = new Set<string>();
  const whole = listAt(list, undefined);
  const occasions = occasionsWithLists(whole.setup)
    .filter(({ id }) => id !== list.setup.occasionId)
    .map(({ id, name }) => ({ name, other: findOccasion(whole.setup, id), invited: 0, confirmed: 0 }));
  let [people, waiting] = [0, 0];
  for (const row of rows) {
    const { party, person } = freshRow(list, row);
    for (const occasion of occasions) {
      const there = occasion.other ? personAt(person, occasion.other) : (whole.person(person.id) ?? person);
      if (!isInvited(party, there) || isWalkIn(party, there)) continue;
      occasion.invited += 1;
      if (rsvpOf(there) === 'confirmed') occasion.confirmed += 1;
    }
    if (isListed(person) && !isCounted(party, person)) {
      if (party.waiting) waiting += 1;
      continue;
    }
    people += 1;
    bands[person.band] += 1;
    parties.add(row.party.id);
  }
  return { people, parties: parties.size, bands, waiting, uncounted: rows.length - people - waiting, occasions };
}
