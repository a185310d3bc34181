import type { Party, Person } from '../model/party';
import { tableKey } from '../model/tables';
import {
  partyProperties,
  personProperties,
  type NewParty,
  type NewPerson,
  type PersonChanges,
} from '../operations/person-input';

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
  const custom = entries.filter(([field]) => !PROPERTIES.includes(field));
  const own = Object.fromEntries(entries.filter(([field]) => PROPERTIES.includes(field)));
  return custom.length > 0 ? { ...own, values: Object.fromEntries(custom) } : own;
}

export function personFrom(id: string, cells: Cells): NewPerson {
  return { id, ...nested(Object.entries(cells)) };
}

export function changesFrom(changes: readonly CellChange[], side: 'from' | 'to'): PersonChanges {
  return nested(changes.map((change) => [change.field, change[side]]));
}
