import type { ColumnLayout } from '@guestlist/domain';
import { readCompanions, type CompanionCell } from '../cells/companions';
import { MAX_LIST_LENGTH, tidy, withSurname } from '../cells/typed-names';
import { isNamedFamily, isSameName } from '../words/people-words';
import { keepInNotes, type Entry, type EntryPerson, type RowReader } from './entry';
import { MAX_HEAD_COUNT, type ExtraSeats } from './head-count';
import { noteAbout, type Mention } from '../cells/mention';

const MEANINGS = ['companions', 'childNames', 'companionCount'] as const;

/** Adds the people of the name's own cell, or of a column of companions. */
export function addMentions(
  entry: Entry,
  people: Mention[],
  column: ColumnLayout | undefined,
  place: 'Cell' | 'Column',
): void {
  for (const { name: bare, typed, band, vague, aside } of people) {
    // Beside Otávio, "Esposa Otávio" is his wife, and not a wife called Otávio.
    const isTheirs = typed && typed !== bare && entry.people.some((other) => isSameName(other.name, bare));
    const name = (isTheirs ? typed : bare)?.trim() || undefined;
    const rule = name ? (`namesIn${place}` as const) : (`seatsIn${place}` as const);
    entry.people.push({ row: entry.source.number, name, band, vague, column, rule });
    if (aside) entry.notes.push(entry.people.length > 1 ? noteAbout(name, aside) : aside);
  }
}

/** Adds the companions whom the row names, and returns what it says of those whom it only counts. */
export function readCompanionCells(entry: Entry, reader: RowReader): ExtraSeats {
  const row = entry.source;
  const inNameCell = entry.people.slice();
  const extra: ExtraSeats = {};
  const ticked: ColumnLayout[] = [];
  for (const meaning of MEANINGS) {
    for (const { column, text } of reader.cells(row, meaning)) {
      const cell = readCell(text, meaning === 'companionCount');
      if (cell.doubtful) reader.log.warn('name_split', row.number, text);
      addNamed(entry, reader, column, cell.people, inNameCell);
      if (reader.table.seats === 'names') {
        if (cell.people.length === 0) keepInNotes(entry, column, text);
        continue;
      }
      if (cell.yes) ticked.push(column);
      const { count } = cell;
      if (cell.unclear || (count?.people ?? 0) >= MAX_HEAD_COUNT) reader.refuse(entry, 'bad_count', column, text);
      else if (!count) continue;
      else if (meaning === 'childNames') {
        addMentions(
          entry,
          Array.from({ length: count.people }, () => ({ band: 'child' })),
          column,
          'Column',
        );
      } else if (meaning === 'companions' ? reader.text(row, 'adults') : column.overlaps) {
        extra.atLeast = { people: count.people + Number(count.includesGuest !== true), column };
      } else {
        // Several counts of companions are of different kinds; a count beside a yes or a name repeats it.
        const adds = meaning === 'companionCount' && extra.count?.column?.meaning === meaning;
        extra.count = { ...count, people: count.people + (adds ? (extra.count?.people ?? 0) : 0), column };
      }
    }
  }
  dropPartyName(entry, inNameCell);
  for (const { column, text } of reader.cells(row, 'companionLastName')) {
    if (!entry.people.some(({ name }) => name?.includes(text))) keepInNotes(entry, column, text);
  }
  // A yes is a seat of its own, unless the row names that companion or counts them.
  for (const column of ticked) {
    const isNamed = entry.people
      .slice(1)
      .some((other) => other.column?.person === column.person || inNameCell.includes(other));
    const band = column.meaning === 'childNames' ? 'child' : undefined;
    if (!isNamed) addMentions(entry, [{ band }], column, 'Column');
  }
  return extra;
}

/** Among numbers, "Bia" is a companion, but "about 2" is nobody's name. */
function readCell(text: string, amongNumbers: boolean): CompanionCell {
  const cell = text.length > MAX_LIST_LENGTH ? undefined : readCompanions(tidy(text));
  const isRemark = amongNumbers && cell?.people.some(({ name = '' }) => /\d|^\p{Ll}/u.test(name));
  return cell && !isRemark ? cell : { people: [], unclear: true };
}

/** Beside its members' names, "Família Reis" is what the invitation says, and not one more person. */
function dropPartyName(entry: Entry, inNameCell: EntryPerson[]): void {
  const [first, second] = entry.people;
  if (inNameCell.length !== 1 || !first?.name || !second?.name || !isNamedFamily(first.name)) return;
  entry.label = first.name;
  entry.people.shift();
}

function addNamed(
  entry: Entry,
  reader: RowReader,
  column: ColumnLayout,
  found: Mention[],
  inNameCell: EntryPerson[],
): void {
  if (found.length === 0) return;
  const areChildren = column.meaning === 'childNames';
  const surnames = reader
    .cells(entry.source, 'companionLastName')
    .filter((other) => (other.column.person ?? 2) === (column.person ?? 2));
  const surname = tidy(surnames.map(({ text }) => text).join(' '));
  const isGuest = (name?: string): boolean =>
    inNameCell.some((own) => isSameName(own.name, name) || isSameName(name, own.name));
  // A column that lists the whole party has the guest first, even where it calls them something else.
  const isRenamed =
    column.overlaps &&
    inNameCell.length > 0 &&
    !isNamedFamily(inNameCell[0]?.name ?? '') &&
    !found.some(({ name }) => isGuest(name)) &&
    String(found.length) === reader.text(entry.source, 'partySize');
  const people = found
    .filter(({ name }, place) => !column.overlaps || !(isGuest(name) || (isRenamed && place === 0)))
    .map(({ name, band, typed, aside, vague }): Mention => ({
      typed: typed === name ? undefined : typed,
      name: name && withSurname(name, surname),
      band: band ?? (areChildren ? 'child' : undefined),
      aside,
      vague,
    }));
  // "Téo e esposa" beside a companion called Bel: she is that seat.
  for (let named = areChildren ? 0 : people.length; named > 0; named--) {
    const seat = entry.people.findIndex((person) => !person.name && inNameCell.includes(person));
    if (seat > 0) entry.people.splice(seat, 1);
  }
  addMentions(entry, people, column, 'Column');
}
