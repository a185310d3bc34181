import type { Party, Person } from '../model/party';
import { tableKey } from '../model/tables';
import type { Intent } from '../operations/operation';
import { partyProperties, personProperties, type NewParty, type NewPerson } from '../operations/person-input';
import { placeCellIn, placeColumnOf, placeIntents } from './place-cells';

export type Cell = string | true;
/** What is said of one person, by property or by custom field id. */
export type Cells = Record<string, Cell>;
export type CellChange = { field: string; from: Cell | null; to: Cell | null };

const PROPERTIES: readonly string[] = [...personProperties, ...partyProperties];

export function cellsOf(person: Partial<Omit<NewParty, 'companions'>>): Cells {
  const cells: Cells = { ...person.values };
  for (const property of PROPERTIES) {
    const value = Reflect.get(person, property) as Cell | undefined;
    if (value !== undefined) cells[property] = value;
  }
  return cells;
}

export function cellIn(person: Person | Party, field: string): Cell | undefined {
  const place = placeColumnOf(field);
  if (place) return placeCellIn(person, place);
  return PROPERTIES.includes(field) ? (Reflect.get(person, field) as Cell | undefined) : person.values[field];
}

export function isSameCell(field: string, a: Cell | undefined, b: Cell | undefined): boolean {
  return (
    a === b || (field === 'table' && typeof a === 'string' && typeof b === 'string' && tableKey(a) === tableKey(b))
  );
}

export function isAnswer(rsvp: Cell | undefined): boolean {
  return rsvp === 'confirmed' || rsvp === 'declined';
}

export function isPartyProperty(field: string): boolean {
  return (partyProperties as readonly string[]).includes(field);
}

function nested(entries: [field: string, value: Cell | null][]): object {
  const custom = entries.filter(([field]) => !PROPERTIES.includes(field) && !placeColumnOf(field));
  const own = Object.fromEntries(entries.filter(([field]) => PROPERTIES.includes(field)));
  return custom.length > 0 ? { ...own, values: Object.fromEntries(custom) } : own;
}

export function personFrom(id: string, cells: Cells): NewPerson {
  return { id, ...nested(Object.entries(cells)) };
}

/** Gives a person one side of these changes. */
export function changeIntents(
  personId: string,
  changes: readonly CellChange[],
  side: 'from' | 'to',
  seenVersion: number,
): Intent[] {
  const cells = changes.map((change): [string, Cell | null] => [change.field, change[side]]);
  const edit: Intent = { kind: 'people.edit', personIds: [personId], changes: nested(cells), seenVersion };
  const places = placeIntents(personId, cells, seenVersion);
  return cells.every(([field]) => placeColumnOf(field)) ? places : [edit, ...places];
}
