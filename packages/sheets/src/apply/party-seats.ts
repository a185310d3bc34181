import { isNamedFamily } from '../words/people-words';
import type { Entry, EntryPerson, RowReader, StatedSize } from './entry';
import { doubtSize } from './row-sizes';

interface PartySize extends StatedSize {
  /** The row that states it. */
  entry: Entry;
}

interface Party {
  entries: Entry[];
  people: EntryPerson[];
  guest: EntryPerson;
  size?: PartySize;
}

/** The party's head count by its table's rule: the largest that any row states, or the sum of each row's own. */
export function statedSize(entries: Entry[], { table }: RowReader): PartySize | undefined {
  let largest: PartySize | undefined;
  let sum = 0;
  for (const entry of entries) {
    const { size, people } = entry;
    sum += Math.max(size?.people ?? 0, people.filter(({ vague }) => !vague).length);
    // A 0 is what a list shows until someone answers, and says nothing of the party's size.
    if (size && size.people > (largest?.people ?? 0))
      largest = { people: size.people, column: size.column, partial: size.partial, entry };
  }
  if (!largest || entries.length === 1) return largest;
  const isWhole =
    table.seats === 'party' ||
    (entries[0]?.source.section?.family !== undefined && entries.filter(({ size }) => size).length === 1);
  if (!isWhole || !largest.column) largest.people = sum;
  return largest;
}

/** Fills the party up to its stated size with unnamed seats, and reports a size that is missing or too small. */
export function addSeats({ entries, people, guest, size }: Party, reader: RowReader): void {
  const { log } = reader;
  const vague = entries
    .find((entry) => entry.people.some((person) => person.vague))
    ?.people.find((person) => person.vague);
  const nameIn = ({ source }: Entry): string => source.cells[reader.nameColumn?.index ?? -1] || (guest.name ?? '');
  const isOpen = vague !== undefined || (people.length === 1 && isNamedFamily(guest.name ?? ''));
  if (!size) {
    const open = isOpen && entries.find(({ source }) => source.number === (vague ?? guest).row);
    if (open) {
      const text = nameIn(open);
      log.warn('size_unknown', guest.row, text);
      doubtSize(open, people, reader, { code: 'size_unknown', text, more: [1, 2] });
    }
  } else {
    const { column, entry } = size;
    const row = entry.source.number;
    const gap = size.partial ? Math.max(size.people - people.length, 0) : size.people - people.length;
    // A count of children alone fits any names, so its fitting them proves nothing.
    if (column && !size.partial && guest.rsvp !== 'declined') {
      if (isOpen) log.countGaps.push(Math.min(gap - 1, 0));
      else if (people.length > 1) log.countGaps.push(gap);
      if (gap < 0) {
        log.warn('count_differs', row, entry.source.cells[column.index], column);
        doubtSize(entry, people, reader, { code: 'count_differs', text: nameIn(entry), column, more: [gap] });
      }
    }
    const children = entries.map((each) => each.children);
    const counted =
      reader.table.seats === 'party' ? Math.max(...children) : children.reduce((sum, each) => sum + each, 0);
    const ofChildren = column?.meaning === 'partySize' ? undefined : reader.cells(entry.source, 'children')[0]?.column;
    for (let left = gap; left > 0; left--) {
      const from = (left <= counted ? ofChildren : undefined) ?? column;
      const rule = from ? 'seatsInColumn' : 'seatsInCell';
      people.push({
        row,
        table: guest.table,
        rsvp: guest.rsvp,
        band: vague?.band,
        column: from ?? reader.nameColumn,
        rule,
      });
    }
    if (counted > 0) markChildren(people, counted);
  }
  const coming = entries.length === 1 && guest.rsvp === 'confirmed' ? entries[0]?.coming : undefined;
  // Who stays at home is known only where it is a seat without a name.
  if (coming) for (const person of people.slice(coming)) person.rsvp = person.name ? undefined : 'declined';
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
