import type { ColumnLayout } from '@guestlist/domain';
import { readRole } from '../cells/answers';
import { lacksSurname } from '../cells/couples';
import { splitNames } from '../cells/names';
import type { Remarks } from '../cells/remarks';
import { readTypedNames, tidy, withSurname } from '../cells/typed-names';
import { NAME_TO_COME, SEAT_ROW } from '../words/people-words';
import { wordsOf } from '../words/words';
import { addMentions, readCompanionCells } from './companion-cells';
import { keepInNotes, type Entry, type RowReader } from './entry';
import { readComing, readCountCells, settleSize } from './head-count';
import type { Mention } from '../cells/mention';

const LONGEST_SEAT = 'guest (name unknown)'.length;

/** Fills in who the row names, and how many it counts. Returns what was written around the names. */
export function readPeople(entry: Entry, reader: RowReader): Remarks | undefined {
  const counts = readCountCells(entry, reader);
  const { size, adults, children } = counts;
  const remarks = readGuestCell(entry, reader, size?.people ?? (adults && adults.people + (children?.people ?? 0)));
  const inNameCell = entry.people.filter(({ vague }) => !vague).length;
  const extra = readCompanionCells(entry, reader);
  lendLoneSurname(entry, reader);
  settleSize(entry, { size: size ?? remarks?.count, adults, children }, extra, inNameCell);
  readComing(entry, reader);
  return remarks;
}

/** With no first name of its own, the row's surname is that of the person named beside it. */
function lendLoneSurname({ source, people }: Entry, reader: RowReader): void {
  const [surname, next] = people;
  if (!surname?.name || !next?.name || reader.text(source, 'name') || reader.text(source, 'firstName')) return;
  if (surname.name !== reader.text(source, 'lastName') || next.name.includes(' ')) return;
  next.name = withSurname(next.name, surname.name);
  people.shift();
}

/** The text that names the row's guest, and the surname that other columns give it. */
function nameParts(entry: Entry, reader: RowReader): { given: string; family: string } {
  const row = entry.source;
  const whole = reader.only(entry, 'name');
  const first = reader.only(entry, 'firstName');
  if (whole !== undefined && reader.hasWholeNames) return { given: tidy(whole), family: '' };
  const surnames = [...reader.cells(row, 'middleName'), ...reader.cells(row, 'lastName')];
  // A name beside a surname is a first name; beside a first name too, it is the whole name.
  const hasBoth = whole !== undefined && first !== undefined;
  const isWhole = hasBoth && whole.length >= first.length && (whole.includes(' ') || surnames.length === 0);
  const given = tidy((isWhole ? whole : (first ?? whole)) ?? '');
  const keepIfNew = ({ column, text }: { column: ColumnLayout; text: string }): void => {
    if (!given.includes(text) && !wordsOf(given).includes(wordsOf(text))) keepInNotes(entry, column, text);
  };
  if (isWhole) [...reader.cells(row, 'firstName'), ...surnames].forEach(keepIfNew);
  else if (hasBoth) reader.cells(row, 'name').forEach(keepIfNew);
  return { given, family: isWhole || surnames.length === 0 ? '' : tidy(surnames.map(({ text }) => text).join(' ')) };
}

/** "Guest", "TBD" or "+1" in place of a name. */
function namesOnlyASeat(text: string): boolean {
  if (/^\+ ?[\p{L}\d]{1,2}(?![\d(+])/u.test(text)) return !/\d{4}/.test(text);
  if (text.length > LONGEST_SEAT) return false;
  const words = wordsOf(text);
  return SEAT_ROW.test(words) || NAME_TO_COME.test(words);
}

function readGuestCell(entry: Entry, reader: RowReader, size: number | undefined): Remarks | undefined {
  const row = entry.source;
  const { log, nameColumn, companionsApart } = reader;
  const { comma, ifInDoubt } = reader.table;
  const split = row.split ?? reader.table.split;
  const { given, family } = nameParts(entry, reader);
  const text = given || family || standInName(entry, reader);
  const add = (people: Mention[]): void => addMentions(entry, people, nameColumn, 'Cell');
  entry.dependent = text === '' || (row.role !== 'guest' && namesOnlyASeat(text));
  if (entry.dependent) {
    const seats = text ? splitNames(text.replace(/^(?:and|e|y) /i, ''), { list: true }).people : [];
    add(split === false ? seats.slice(0, 1) : seats);
    return undefined;
  }
  const { people, remarks, doubtful } = readTypedNames(text, { comma, ifInDoubt, companionsApart, size, split });
  if (doubtful) {
    log.warn('name_split', row.number, text);
    log.doubtfulNames.push({ row: row.number, text, split: people.length > 1 });
  }
  if (remarks?.badCount) {
    log.warn('bad_count', row.number, remarks.badCount, nameColumn);
    entry.badCount = { column: nameColumn, text: remarks.badCount };
  }
  // "Bete Reis (esposa)" is the wife of the guest above.
  const aside = people.length === 1 ? people[0]?.aside : undefined;
  entry.dependent = aside !== undefined && readRole(aside) === 'companion';
  add(given && family ? withSurnames(people, family) : people);
  return remarks;
}

/** "Nora & Abe" beside "Quill" are both Quills. Beside "Quill / Stone", each has their own. */
function withSurnames(people: Mention[], family: string): Mention[] {
  const each = people.length > 1 ? family.split(/ ?[&/] ?| and /) : [];
  return people.map((person, place) => {
    const { name, band, aside } = person;
    if (!name || (people.length > 1 && !lacksSurname(name))) return person;
    return { band, aside, name: withSurname(name, (each.length === people.length && each[place]) || family) };
  });
}

/** A ticket without an attendee goes by its buyer, and a contact without a name by its nickname. */
function standInName({ source }: Entry, reader: RowReader): string {
  const name = reader
    .cells(source, 'standInName')
    .map(({ text }) => text)
    .join(' ');
  if (name) reader.log.warn('name_borrowed', source.number, name);
  return name;
}
