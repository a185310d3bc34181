import { formatPhone, type ReadParty, type ReadPerson } from '@guestlist/domain';
import { rowSummary } from '../rows/source-rows';
import { isNamedFamily, isNameLike } from '../words/people-words';
import type { Entry, EntryPerson, RowReader } from './entry';

/** The party that some rows make up, or undefined, with a warning, if they name nobody. */
export function buildParty(entries: Entry[], reader: RowReader): ReadParty | undefined {
  const [first] = entries;
  if (!first) return undefined;
  const { log } = reader;
  const exported = first.partyId !== undefined;
  const size = statedSize(entries);
  const family = reader.text(first.source, 'household');
  const label =
    entries.find((entry) => entry.label)?.label ??
    (family && isNameLike(family) && !/\d/.test(family) ? family : undefined);
  const people = entries.flatMap((entry) => {
    // A nameless row that repeats its party's key is a seat in it.
    const isSeat = entry !== first && entry.people.length === 0 && reader.text(entry.source, 'household');
    if (isSeat) return [entry.seat ?? { row: entry.source.number }];
    if (entry !== first && entry.people.length === 0)
      log.warn('no_name', entry.source.number, rowSummary(entry.source.cells));
    return entry.people.filter(({ vague }) => !vague || size === undefined);
  }) as EntryPerson[];

  let lead =
    people.find(({ personId, name }) => name && personId && personId === first.partyId) ??
    people.find(({ name }) => name && name === family) ??
    people.find(({ name }) => name);
  if (!lead) {
    const host = first.source.cells[reader.columns('companionOf')[0]?.index ?? -1];
    const name = exported
      ? host
        ? `${host} +1`
        : '?'
      : (label ?? (people.length > 0 ? reader.text(first.source, 'name') : undefined));
    for (const { source } of name ? [first] : entries)
      log.warn(name ? 'name_borrowed' : 'no_name', source.number, name ?? rowSummary(source.cells));
    if (!name) return undefined;
    lead = people[0] ?? first.seat ?? { row: first.source.number };
    lead.name = name;
    if (people.length === 0) people.push(lead);
  }
  const name = lead.name ?? '';

  if (size === undefined) {
    if (!exported && (people.some(({ vague }) => vague) || (people.length === 1 && isNamedFamily(name)))) {
      log.warn('size_unknown', lead.row, reader.text(first.source, 'name') ?? name);
    }
  } else if (size < people.length && first.sizeColumn && lead.rsvp !== 'declined') {
    log.warn('count_differs', lead.row, first.source.cells[first.sizeColumn.index], first.sizeColumn);
  }
  const band = entries.flatMap((entry) => entry.people).find(({ vague }) => vague)?.band;
  while (people.length < (size ?? 0)) people.push({ row: lead.row, table: lead.table, rsvp: lead.rsvp, band });
  markChildren(
    people,
    entries.reduce((sum, entry) => sum + entry.children, 0),
  );
  const guest = lead;
  if (!exported) inherit(people, guest, entries);

  const phone = entries.find((entry) => entry.phone)?.phone;
  const notes = entries.flatMap((entry) =>
    entry.phone && entry.phone !== phone
      ? [...entry.notes, [entry.people[0]?.name ?? [], formatPhone(entry.phone, reader.country)].flat().join(': ')]
      : entry.notes,
  );
  return Object.assign(plain(guest), {
    sheet: log.sheet,
    name,
    partyId: first.partyId,
    phone,
    label,
    group: entries.find((entry) => entry.group)?.group,
    vip: entries.find((entry) => entry.vip)?.vip,
    notes: [...new Set(notes)].join('\n') || undefined,
    companions: people.filter((person) => person !== guest).map(plain),
  });
}

/** A count given once, or repeated on each member's row, is the party's. Differing counts are each row's own. */
function statedSize(entries: Entry[]): number | undefined {
  const sizes = entries.flatMap(({ size }) => size ?? []);
  const [size] = sizes;
  if (size === undefined || entries.length === 1) return size;
  if (
    sizes.every((other) => other === size) &&
    size >= entries.length &&
    (sizes.length === 1 || entries.every(({ people }) => people.length <= 1))
  ) {
    const own = entries.find((entry) => entry.size !== undefined);
    if (own?.sizeColumn) return size;
  }
  return entries.reduce((sum, entry) => sum + Math.max(entry.size ?? 0, entry.people.length), 0);
}

/** Counted children are the last seats. The guest is one only when nobody else is left. */
function markChildren(people: EntryPerson[], children: number): void {
  let left = children - people.filter(({ band }) => band && band !== 'adult').length;
  for (const person of people.toReversed()) {
    if (left <= 0) return;
    if (person.band) continue;
    person.band = 'child';
    left -= 1;
  }
}

/** Companions sit with the guest unless their row says otherwise. */
function inherit(people: EntryPerson[], guest: EntryPerson, entries: Entry[]): void {
  const addedOnly = new Set(entries.filter(({ dependent }) => dependent).flatMap((entry) => entry.people));
  for (const person of people) {
    person.table ??= guest.table;
    if (addedOnly.has(person)) person.rsvp ??= guest.rsvp;
  }
}

function plain({ row, personId, name, table, rsvp, band, charge, authorisedBy, values }: EntryPerson): ReadPerson {
  return { row, personId, name, table, rsvp, band, charge, authorisedBy, values };
}
