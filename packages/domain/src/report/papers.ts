import { countedIn } from '../attendance/invitation';
import type { EventList } from '../list/event-list';
import type { PeopleByCharge } from '../model/billing';
import type { Party } from '../model/party';
import type { Setup } from '../model/setup';
import { tableKey } from '../model/tables';
import { initialOf } from '../text/fold';
import { groupedBy } from './breakdowns';
import { personLineOf, type PersonLine } from './person-line';
import { linesOf } from './rosters';
import { nobodyByCharge } from './tallies';

/** A line with a tick box, on paper and on the screen that takes the paper's marks. */
export interface TickLine extends PersonLine {
  /** A companion, set under their guest. */
  under?: true;
  /** On a guest: the party's notes. */
  notes?: string;
}

/** A guest, and under them their whole party, unnamed seats included. */
export function tickLinesOf(party: Party, setup: Setup): TickLine[] {
  return countedIn(party).map((person) => ({
    ...personLineOf(party, person, setup),
    ...(person.id === party.id ? { notes: party.notes } : { under: true }),
  }));
}

/** Everyone with a name under their initial, so a named companion is there twice. */
export function doorListOf(list: EventList): { letter: string; lines: TickLine[] }[] {
  const named = linesOf(list, 'listed').filter(({ name }) => name !== undefined);
  return groupedBy(named, ({ name = '' }) => initialOf(name)).map(({ label = '#', items }) => ({
    letter: label,
    lines: items.flatMap((line) => {
      const party = list.party(line.id);
      return party ? tickLinesOf(party, list.setup) : [line];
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
