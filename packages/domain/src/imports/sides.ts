import { hasAttendedAnyOccasion } from '../occasions/places';
import type { EventList } from '../list/event-list';
import { everyoneIn, findPerson, isListed, type Party, type Person } from '../model/party';
import { tableLabel } from '../model/tables';
import { keyOf } from '../search/words';
import { cellsOf, type Cells } from './cells';
import type { ImportRecord } from './import-record';
import type { FieldPlan } from './plan-fields';
import type { OccasionPlan } from './plan-occasions';
import type { Sketch } from './preview';
import type { Reading } from './reading';

/** Someone in the file. */
export interface Incoming {
  /** Their place in the file. */
  index: number;
  sheet: string;
  row: number;
  cells: Cells;
  /** The key of their name: empty for an unnamed seat. */
  key: string;
  exportedAs?: string;
  /** Their party in the file, the guest first. */
  party: Incoming[];
}

/** Someone on the list. People who were merged are known once for each row that they came from. */
export interface Known {
  id: string;
  party: Party;
  person: Person;
  record?: ImportRecord;
  leads: boolean;
  /** The keys of their name as last imported and as it is now. */
  keys: string[];
}

export function nameKey(name: unknown): string {
  return typeof name === 'string' ? keyOf(name) || name : '';
}

export function incomingParties({ parties }: Reading, { targets }: FieldPlan, occasions: OccasionPlan): Incoming[][] {
  let index = 0;
  return parties.map((read) => {
    const party: Incoming[] = [];
    for (const person of [read, ...read.companions]) {
      // A companion sits with their guest, except in an export, where each row states its own table.
      const table = person.table ?? (person.personId ? undefined : read.table);
      const cells = cellsOf({ ...person, table: table && tableLabel(table), values: undefined });
      for (const [key, value] of Object.entries(person.values ?? {})) {
        const target = targets.get(key);
        if (target) cells[target.field.id] = target.spell(value);
      }
      for (const [key, { cellKey, read: meaningOf }] of occasions.targets) {
        // A row that holds several people speaks for them all.
        const cell = meaningOf(person.values?.[key] ?? (person.row === read.row ? read.values?.[key] : '') ?? '');
        if (cell) cells[cellKey] = cell;
      }
      const { row, personId: exportedAs, name } = person;
      party.push({ index: index++, sheet: read.sheet, row, cells, key: nameKey(name), exportedAs, party });
    }
    return party;
  });
}

/** Imported people in the order of their files, then the rest. The deleted come last, and only if `counts`. */
export function knownPeople(
  list: EventList,
  records: Iterable<ImportRecord>,
  counts: (deleted: Known) => boolean,
): Known[] {
  const known = new Map<string, Known>();
  function add(id: string, party: Party, person: Person, record?: ImportRecord): void {
    const names = new Set([record?.said.name ?? person.name, person.name]);
    const leads = record ? record.leads === true : person === party;
    known.set(id, { id, party, person, record, leads, keys: [...new Set([...names].map(nameKey))] });
  }
  for (const record of records) {
    const party = list.partyOf(record.personId);
    const person = party && findPerson(party, record.personId);
    if (party && person) add(record.personId, party, person, record);
  }
  for (const party of list.parties()) {
    for (const person of everyoneIn(party)) {
      for (const id of [person.id, ...(person.aliases ?? [])]) if (!known.has(id)) add(id, party, person);
    }
  }
  const all = [...known.values()];
  return [
    ...all.filter(({ person }) => isListed(person)),
    ...all.filter((each) => !isListed(each.person) && counts(each)),
  ];
}

export function sketchOfKnown({ party, person }: Pick<Known, 'party' | 'person'>): Sketch {
  const own = { name: person.name, table: person.table, came: hasAttendedAnyOccasion(person) || undefined };
  return person === party ? { ...own, phone: party.phone } : { ...own, companionOf: party.name };
}

export function sketchOfIncoming(incoming: Incoming): Sketch {
  const { name, phone, table } = incoming.cells as Sketch;
  const [guest = incoming] = incoming.party;
  return { name, phone, table, companionOf: guest === incoming ? undefined : (guest.cells as Sketch).name };
}
