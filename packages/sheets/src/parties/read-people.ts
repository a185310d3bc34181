import { readRole } from '../cells/answers';
import { readCompanions } from '../cells/companions';
import type { Count } from '../cells/counts';
import { isOnePlainName, lacksSurname, splitNames, type Mention } from '../cells/names';
import { takeRemarks, type Remarks } from '../cells/remarks';
import { isSameName, NAME_TO_COME, SEAT_ROW } from '../words/people-words';
import { wordsOf } from '../words/words';
import type { Entry, RowReader } from './entry';
import { countInAnswer, MAX_HEAD_COUNT, readCountCells, refuseCount, settleSize, type ExtraSeats } from './head-count';

/** Longer text is no list of names, and is kept as one name to be shortened. */
const MAX_LIST_LENGTH = 20_000;

/** Fills in who the row names, and how many it counts. Returns what was written around the names. */
export function readPeople(entry: Entry, reader: RowReader): Remarks | undefined {
  const counts = readCountCells(entry, reader);
  const { size, adults, children } = counts;
  const remarks = readGuestCell(entry, reader, size?.people ?? (adults && adults.people + (children?.people ?? 0)));
  const inNameCell = entry.people.filter(({ vague }) => !vague).length;
  const extra = readCompanionCells(entry, reader);
  lendLoneSurname(entry, reader);
  settleSize(entry, { ...counts, size: size ?? remarks?.count }, extra, inNameCell);
  entry.size ??= countInAnswer(entry, reader);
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

function add(entry: Entry, people: Mention[], slot?: string): void {
  for (const { name, band, vague, aside } of people) {
    entry.people.push({ row: entry.source.number, name: name?.trim() || undefined, band, vague, slot });
    if (aside) entry.notes.push(entry.people.length > 1 && name ? `${name}: ${aside}` : aside);
  }
}

function tidy(text: string): string {
  const plain = /[<&]/.test(text) ? text.replace(/<\/?[a-z]{1,6}>|&nbsp;/gi, ' ').replaceAll('&amp;', '&') : text;
  return plain
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .normalize();
}

function readGuestCell(entry: Entry, reader: RowReader, size: number | undefined): Remarks | undefined {
  const row = entry.source;
  const whole = reader.text(row, 'name');
  const first = reader.text(row, 'firstName');
  const surnames = [...reader.cells(row, 'middleName'), ...reader.cells(row, 'lastName')].map(({ text }) => text);
  // "Nome" beside "Sobrenome" is a first name; beside a column of first names it is the whole name.
  const isWhole =
    whole !== undefined &&
    first !== undefined &&
    whole.length >= first.length &&
    (whole.includes(' ') || surnames.length === 0);
  const given = tidy((isWhole ? whole : (first ?? whole)) ?? '');
  const family = isWhole ? '' : tidy(surnames.join(' '));
  const text = given || family || standInName(entry, reader);
  const words = wordsOf(text);
  entry.dependent =
    text === '' ||
    SEAT_ROW.test(words) ||
    NAME_TO_COME.test(words) ||
    (/^\+ ?[\p{L}\d]{1,2}(?![\d(+])/u.test(text) && !/\d{4}/.test(text));
  if (entry.dependent) {
    if (text) add(entry, splitNames(text.replace(/^(?:and|e|y) /i, ''), { list: true }).people);
    return undefined;
  }
  if (isOnePlainName(text) || text.length > MAX_LIST_LENGTH) {
    add(entry, [{ name: given ? withSurname(text, family) : text }]);
    return undefined;
  }
  const { names, remarks } = takeRemarks(text);
  const { people, doubtful } = splitNames(names, { ...reader.nameHints, size: size ?? remarks.count?.people });
  if (!people[0]?.name || !/\p{L}/u.test(people[0].name)) {
    add(entry, [{ name: text }]);
    return undefined;
  }
  if (doubtful) reader.log.warn('name_split', row.number, text);
  // "Bete Reis (esposa)" is the wife of the guest above.
  entry.dependent = people.length === 1 && readRole(people[0].aside ?? '') === 'companion';
  const complete = (name: string): string =>
    given && (people.length === 1 || lacksSurname(name)) ? withSurname(name, family) : name;
  add(
    entry,
    people.map((person) => ({ ...person, name: person.name && complete(person.name) })),
  );
  return remarks;
}

function withSurname(name: string, surname: string): string {
  return !surname || wordsOf(name).endsWith(` ${wordsOf(surname)}`) ? name : `${name} ${surname}`;
}

/** A ticket without an attendee goes by its buyer, and a contact without a name by its nickname. */
function standInName(entry: Entry, reader: RowReader): string {
  const cells = reader
    .cells(entry.source, 'field')
    .filter(({ column: { clue } }) => clue.standIn ?? /\b(?:display|exibicao)\b/.test(clue.words));
  const parts = cells.filter(({ column }) => column.clue.kind !== 'name');
  const name = (parts.length > 0 ? parts : cells.slice(0, 1)).map(({ text }) => text).join(' ');
  if (name) reader.log.warn('name_borrowed', entry.source.number, name);
  return name;
}

function readCompanionCells(entry: Entry, reader: RowReader): ExtraSeats {
  const row = entry.source;
  const surnames = reader.cells(row, 'companionLastName');
  const inNameCell = entry.people.slice();
  let count: Count | undefined;
  let yes = false;
  let atLeast = 0;
  const ticked = new Set<string>();
  for (const meaning of ['companions', 'childNames', 'companionCount'] as const) {
    for (const { column, text } of reader.cells(row, meaning)) {
      const cell = text.length > MAX_LIST_LENGTH ? { people: [], unclear: true } : readCompanions(tidy(text));
      if (cell.unclear || (cell.count?.people ?? 0) >= MAX_HEAD_COUNT) refuseCount(entry, reader, column, text);
      else if (cell.count && meaning === 'childNames')
        add(
          entry,
          Array.from({ length: cell.count.people }, () => ({ band: 'child' })),
          'child',
        );
      else if (cell.count && (column.sumsOthers ?? (meaning === 'companions' && reader.text(row, 'adults'))))
        atLeast = cell.count.people - Number(cell.count.includesGuest === true);
      else if (cell.count) {
        entry.sizeColumn ??= column;
        // Several counts of companions are of different kinds; a count beside a yes or a name repeats it.
        count =
          meaning === 'companionCount' && count && reader.columns(meaning).length > 1
            ? { ...count, people: count.people + cell.count.people }
            : cell.count;
      }
      if (cell.doubtful) reader.log.warn('name_split', row.number, text);
      yes ||= cell.yes === true;
      const { slot } = column.clue;
      const surname = tidy(surnames.find((other) => other.column.clue.slot === slot)?.text ?? '');
      const people = cell.people
        .filter(({ name }) => !column.repeatsGuest || !inNameCell.some((person) => isSameName(person.name, name)))
        .map((person): Mention => ({
          aside: person.aside,
          vague: person.vague,
          name: person.name && withSurname(person.name, surname),
          band: person.band ?? (meaning === 'childNames' ? 'child' : undefined),
        }));
      // "Téo e esposa" beside a companion called Bel: she is that seat.
      for (let named = people.length; named > 0; named--) {
        const seat = entry.people.findIndex((person) => !person.name && inNameCell.includes(person));
        if (seat > 0 && meaning !== 'childNames') entry.people.splice(seat, 1);
      }
      add(entry, people, slot);
      if (cell.yes && slot && /\d/.test(slot)) ticked.add(slot);
    }
  }
  // A yes under "Companion 2" is a seat of its own.
  for (const slot of ticked) if (!entry.people.some((person) => person.slot === slot)) add(entry, [{}], slot);
  return { count, atLeast, yes };
}
