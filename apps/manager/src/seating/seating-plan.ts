import {
  compareText,
  countedIn,
  editIntents,
  fold,
  spotOf,
  tableKey,
  tableLabel,
  tablesOf,
  type EventList,
  type Intent,
  type ListIndex,
  type Party,
  type Person,
  type SeatingTable,
  type TableUsage,
} from '@guestlist/domain';

/** The people of one party who sit together, or who have no table. */
export interface Sitters {
  party: Party;
  people: Person[];
  sortKey: string;
}

/** Stands for "no table" where a table's key is expected. */
export const UNSEATED = '';

function sittersIndex(parties: Iterable<Party>): ListIndex & { byTable: Map<string, Map<string, Sitters>> } {
  const byTable = new Map<string, Map<string, Sitters>>();
  const keyOf = ({ table }: Person): string => (table === undefined ? UNSEATED : tableKey(table));
  function update(before: Party | undefined, party: Party | undefined): void {
    if (before) for (const person of countedIn(before)) byTable.get(keyOf(person))?.delete(before.id);
    if (!party) return;
    for (const person of countedIn(party)) {
      const key = keyOf(person);
      const atTable = byTable.get(key) ?? new Map<string, Sitters>();
      const sitters = atTable.get(party.id) ?? { party, people: [], sortKey: fold(person.name ?? party.name) };
      sitters.people.push(person);
      byTable.set(key, atTable.set(party.id, sitters));
    }
  }
  for (const party of parties) update(undefined, party);
  return { byTable, update };
}

/** A to Z. */
export function sittersAt(list: EventList, key: string): Sitters[] {
  const sitters = [...(list.index(sittersIndex).byTable.get(key)?.values() ?? [])];
  return sitters.sort((a, b) => compareText(a.sortKey, b.sortKey));
}

/** Negative when the table is over capacity, and undefined when it has none. */
export function freeSeats({ capacity, expected }: TableUsage): number | undefined {
  return capacity === undefined ? undefined : capacity - expected;
}

/** Tables named `name` and a number, carrying on from the highest such number in use. One table alone takes no number. */
export function newTables(list: EventList, count: number, name: string, capacity: number | undefined): SeatingTable[] {
  const taken = new Set(tablesOf(list).map(({ key }) => key));
  const labelled = (number: number): string => tableLabel(`${name} ${number}`);
  const isPlain = labelled(1) === '1';
  if (count === 1 && !isPlain && !taken.has(tableKey(name))) return [{ label: tableLabel(name), capacity }];
  let highest = 0;
  for (const key of taken) {
    const number = Number(/\d{1,9}$/.exec(key)?.[0] ?? 0);
    if (number > highest && key === tableKey(labelled(number))) highest = number;
  }
  return Array.from({ length: count }, (_, place) => ({ label: labelled(highest + place + 1), capacity }));
}

/** Gives a table another name or capacity, or with no `next` removes it. Its people and its place on the plan follow. */
export function changeTableIntents(
  list: EventList,
  table: TableUsage,
  next: SeatingTable | undefined,
  seenVersion: number,
): Intent[] {
  const stays = next !== undefined && tableLabel(next.label) === table.label;
  const personIds = stays ? [] : sittersAt(list, table.key).flatMap(({ people }) => people.map(({ id }) => id));
  const spot = stays ? undefined : spotOf(list.setup.plan, table.label);
  const spots = spot && next && [{ ...spot, label: next.label }];
  return [
    { kind: 'tables.edit', remove: stays ? [] : [table.label], set: next ? [next] : [] },
    ...(spot ? [{ kind: 'plan.edit' as const, removeSpots: [spot.label], spots }] : []),
    ...editIntents(personIds, { table: next?.label ?? null }, seenVersion),
  ];
}
