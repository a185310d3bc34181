import type { EventList } from '../list/event-list';
import type { PeopleByCharge } from '../model/billing';
import { listedIn } from '../model/party';
import { tableKey } from '../model/tables';
import { initialOf } from '../text/fold';
import { groupedBy } from './breakdowns';
import { personLineOf, type PersonLine } from './person-line';
import { linesOf } from './rosters';
import { nobodyByCharge } from './tallies';

export interface DoorListEntry {
  line: PersonLine;
  /** Under a guest: their whole party, unnamed seats included. */
  companions: PersonLine[];
}

/** Everyone with a name under their initial, so a named companion is there twice. */
export function doorListOf(list: EventList): { letter: string; entries: DoorListEntry[] }[] {
  const named = linesOf(list, 'listed').filter(({ name }) => name !== undefined);
  return groupedBy(named, ({ name = '' }) => initialOf(name)).map(({ label = '#', items }) => ({
    letter: label,
    entries: items.map((line) => {
      const party = list.party(line.id);
      const companions = party ? listedIn(party).filter(({ id }) => id !== party.id) : [];
      return { line, companions: party ? companions.map((each) => personLineOf(party, each, list.setup)) : [] };
    }),
  }));
}

/** Those who declined and have not come are listed, but as on the seating plan they take no seat. */
export function tableListOf(list: EventList): { label?: string; items: PersonLine[]; declined: number }[] {
  return groupedBy(linesOf(list, 'listed'), ({ table }) => table, tableKey).map((table) => ({
    ...table,
    declined: table.items.filter(({ rsvp, attended }) => rsvp === 'declined' && !attended).length,
  }));
}

export interface CatererSheet {
  confirmed: PeopleByCharge;
  /** Not asked yet, or asked and silent. */
  pending: PeopleByCharge;
  fields: {
    label: string;
    totals: FieldShare[];
    tables: { table?: string; shares: FieldShare[] }[];
  }[];
}

export interface FieldShare {
  /** Missing for those with none, who are in the totals so that these add up to everyone. */
  value?: string;
  confirmed: PersonLine[];
  pending: PersonLine[];
}

/** Who to cook for: everyone invited who has not declined. */
export function catererSheetOf(list: EventList, fieldIds: readonly string[]): CatererSheet {
  const expected = linesOf(list, 'listed').filter(({ rsvp, origin }) => rsvp !== 'declined' && origin !== 'walk_in');
  const sheet = { confirmed: nobodyByCharge(), pending: nobodyByCharge() };
  for (const { rsvp, charge } of expected) sheet[rsvp === 'confirmed' ? 'confirmed' : 'pending'][charge] += 1;
  const chosen = list.setup.fields.filter(({ id }) => fieldIds.includes(id));
  const fields = chosen.map(({ id: fieldId, label }) => {
    const valueOf = ({ id }: PersonLine): string | undefined => list.person(id)?.values[fieldId];
    const sharesOf = (lines: PersonLine[]): FieldShare[] =>
      groupedBy(lines, valueOf).map(({ label: value, items }) => ({
        value,
        confirmed: items.filter(({ rsvp }) => rsvp === 'confirmed'),
        pending: items.filter(({ rsvp }) => rsvp !== 'confirmed'),
      }));
    const answered = expected.filter((line) => valueOf(line) !== undefined);
    const tables = groupedBy(answered, ({ table }) => table, tableKey);
    return {
      label,
      totals: sharesOf(expected),
      tables: tables.map(({ label: table, items }) => ({ table, shares: sharesOf(items) })),
    };
  });
  return { ...sheet, fields };
}
