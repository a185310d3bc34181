import * as v from 'valibot';
import type { EventList } from '../list/event-list';
import { tableKey } from '../model/tables';
import { idSchema } from '../model/values';
import { groupedBy } from './breakdowns';
import type { PersonLine } from './person-line';
import { linesOf } from './rosters';

/** Whom cards, badges and the seating chart are printed for. */
export const printFilterSchema = v.object({
  rsvp: v.optional(v.literal('confirmed')),
  group: v.optional(v.string()),
  host: v.optional(idSchema),
  table: v.optional(v.string()),
  /** One person, whatever they answered. It overrides the other filters. */
  person: v.optional(idSchema),
});
export type PrintFilter = v.InferOutput<typeof printFilterSchema>;

/** A to Z, without those who declined and have not come. */
export function printedPeopleOf(list: EventList, filter: PrintFilter): PersonLine[] {
  const lines = linesOf(list, 'listed');
  if (filter.person) {
    const personId = list.person(filter.person)?.id;
    return lines.filter(({ id }) => id === personId);
  }
  const wantedTable = filter.table && tableKey(filter.table);
  return lines.filter(
    ({ rsvp, attended, group, table, partyId }) =>
      (attended || (filter.rsvp ? rsvp === filter.rsvp : rsvp !== 'declined')) &&
      (!filter.group || group === filter.group) &&
      (!filter.host || list.party(partyId)?.hostId === filter.host) &&
      (!wantedTable || tableKey(table ?? '') === wantedTable),
  );
}

export function byTable(lines: readonly PersonLine[]): { label?: string; items: PersonLine[] }[] {
  return groupedBy(lines, ({ table }) => table, tableKey);
}

/** The tables at which the filter finds anyone, each with all who sit there. */
export function printedTablesOf(list: EventList, filter: PrintFilter): { label: string; items: PersonLine[] }[] {
  const found = new Set(printedPeopleOf(list, filter).map(({ id }) => id));
  return byTable(printedPeopleOf(list, { rsvp: filter.rsvp })).flatMap(({ label, items }) =>
    label !== undefined && items.some(({ id }) => found.has(id)) ? [{ label, items }] : [],
  );
}
