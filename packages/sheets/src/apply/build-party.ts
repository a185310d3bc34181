import { formatPhone, type ReadParty, type ReadPerson } from '@guestlist/domain';
import { isNamedFamily, isNameLike } from '../words/people-words';
import type { Entry, EntryPerson, RowReader } from './entry';
import { addSeats, statedSize } from './party-seats';
import { noteOtherEmails } from './read-emails';
import { rowSummary } from './source-rows';
import { doubtRemarks, resizeRows } from './row-sizes';

export interface BuiltParty {
  party: ReadParty;
  /** With the cell and the rule that gave each. */
  people: EntryPerson[];
}

/** The party that some rows make up, or undefined, with a warning, if they name nobody. */
export function buildParty(entries: Entry[], reader: RowReader): BuiltParty | undefined {
  const [first] = entries;
  if (!first) return undefined;
  const { log } = reader;
  const exported = first.partyId !== undefined;
  const size = statedSize(entries, reader);
  const family = reader.text(first.source, 'household');
  const label =
    entries.find((entry) => entry.label)?.label ?? (family && isFamilyName(family, entries) ? family : undefined);
  const isNamed = entries.some((entry) => entry.people.length > 0);
  const people: EntryPerson[] = [];
  for (const entry of entries) {
    for (const person of entry.people) if (!size || !person.vague) people.push(person);
    if (!entry.seat) continue;
    if (isSeat(entry, entry === first, reader) && (isNamed || label)) people.push(entry.seat);
    else if (isNamed) log.warn('no_name', entry.source.number, rowSummary(entry.source.cells));
  }

  let guest =
    (exported ? people.find(({ personId, name }) => name && personId === first.partyId) : undefined) ??
    (family ? people.find(({ name }) => name === family) : undefined) ??
    people.find(({ name }) => name);
  if (!guest) {
    const name = exported
      ? nameOfSeat(first, reader)
      : (label ?? (isNamed ? first.source.cells[reader.nameColumn?.index ?? -1] : undefined));
    for (const { source } of name ? [first] : entries)
      log.warn(name ? 'name_borrowed' : 'no_name', source.number, name || rowSummary(source.cells));
    if (!name) return undefined;
    guest = people[0] ?? first.seat ?? { row: first.source.number, rule: 'rows' };
    guest.name = name;
    if (people.length === 0) people.push(guest);
  }
  if (!exported) {
    addSeats({ entries, people, guest, size }, reader);
    inherit(people, guest, entries);
  }
  resizeRows(entries, people);
  if (!exported) doubtRemarks(entries, people, reader);

  const phone = entries.find((entry) => entry.phone)?.phone;
  const email = entries.find((entry) => entry.email)?.email;
  noteOtherEmails(entries, email);
  const { row, personId, table, rsvp, band, charge, authorisedBy, values } = guest;
  // Spelt out, since spreading the guest is several times slower.
  const party = {
    row,
    personId,
    table,
    rsvp,
    band,
    charge,
    authorisedBy,
    values,
    sheet: log.sheet,
    name: guest.name ?? '',
    partyId: first.partyId,
    phone,
    email,
    label,
    hostName: entries.find((entry) => entry.hostName)?.hostName,
    group: entries.find((entry) => entry.group)?.group,
    vip: entries.find((entry) => entry.vip)?.vip,
    waiting: entries.find((entry) => entry.waiting)?.waiting,
    notes: notesOf(entries, phone, reader),
    companions: people.filter((person) => person !== guest).map(plain),
  };
  return { party, people };
}

/** A party has one phone, so its members' others go here too. */
function notesOf(entries: Entry[], phone: string | undefined, { settings }: RowReader): string | undefined {
  const notes: string[] = [];
  for (const entry of entries) {
    notes.push(...entry.notes);
    if (!entry.phone || entry.phone === phone) continue;
    notes.push([entry.people[0]?.name ?? [], formatPhone(entry.phone, settings.country)].flat().join(': '));
  }
  return notes.length > 0 ? [...new Set(notes)].join('\n') : undefined;
}

/** "Prado" and "FAMÍLIA PRADO" name a party. "VLTDP" is a code, unless someone in the party is called that. */
function isFamilyName(key: string, entries: Entry[]): boolean {
  if (/[\d_]/.test(key) || !isNameLike(key)) return false;
  return / |^\p{Lu}\p{Ll}+$/u.test(key) || entries.some(({ size, people }) => size ?? people[0]?.name?.includes(key));
}

/** A nameless row with its party's key is a seat in it, unless it is the family's own row above its members. */
function isSeat({ source, size }: Entry, isFirst: boolean, { table }: RowReader): boolean {
  const { by, column = -1 } = table.parties;
  const key = source.cells[column];
  if (source.role === 'companion') return true;
  if (!key || (by !== 'key' && by !== 'run' && by !== 'follower')) return false;
  return !isFirst || (!size && !isNamedFamily(key) && /\d/.test(key));
}

/** For an export that was filtered down to a party's unnamed seats. */
function nameOfSeat({ source }: Entry, reader: RowReader): string {
  const host = source.cells[reader.columns('companionOf')[0]?.index ?? -1];
  return host ? `${host} +1` : '?';
}

/** Companions sit with the guest unless their row says otherwise. */
function inherit(people: EntryPerson[], guest: EntryPerson, entries: Entry[]): void {
  for (const person of people) person.table ??= guest.table;
  for (const entry of entries) if (entry.dependent) for (const person of entry.people) person.rsvp ??= guest.rsvp;
}

function plain({ row, personId, name, table, rsvp, band, charge, authorisedBy, values }: EntryPerson): ReadPerson {
  return { row, personId, name, table, rsvp, band, charge, authorisedBy, values };
}
