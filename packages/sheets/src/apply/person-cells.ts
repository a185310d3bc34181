import { tableLabel, type ColumnLayout, type ColumnMeaning, type ReadPerson } from '@guestlist/domain';
import { readBandOrInitial, readCharge, readYesNo } from '../cells/answers';
import { readCount } from '../cells/counts';
import { noteAbout } from '../cells/mention';
import { exactly, remembering, wordsOf } from '../words/words';
import { keepInNotes, withHeader, type Entry, type EntryPerson, type RowReader } from './entry';
import { fieldKey } from './fields';
import type { Wordings } from './wordings';

const NO_TABLE = exactly(
  'sem mesa, no table, sin mesa, a definir, tbd, unassigned, not seated, none, por definir, sin asignar',
);

type Said = Partial<Pick<ReadPerson, 'table' | 'rsvp' | 'band' | 'charge' | 'authorisedBy'>>;

interface PersonCell {
  meaning: ColumnMeaning;
  /** Whether a column that is nobody's own is about the whole row, or only its first person. */
  everyone: boolean;
  /** Undefined where the text is not understood. */
  read(text: string, wordings: Wordings): Said | undefined;
}

function said<Key extends keyof Said>(key: Key, value: Said[Key]): Said | undefined {
  return value === undefined ? undefined : value === 'none' ? {} : { [key]: value };
}

function ticked(text: string, then: Said): Said | undefined {
  const tick = readYesNo(text) ?? (readCount(text) ? true : undefined);
  return tick === undefined ? undefined : tick ? then : {};
}

/** Programs that take a table for a number write "12.0" or "1.2E+01". */
const readTable = remembering((text): Said => {
  if (NO_TABLE.test(wordsOf(text))) return {};
  const plain = text
    .replace(/^\d+[.,]0+$|^\d(?:[.,]\d+)?e\+0\d$/i, (number) => String(Number(number.replace(',', '.'))))
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
  return { table: tableLabel(plain) };
});

function readAnswer(text: string, wordings: Wordings, zeroDeclines: boolean): Said | undefined {
  const count = /\d/.test(text) ? readCount(text)?.people : undefined;
  const isCount = count !== undefined && (count > 0 || zeroDeclines);
  return said('rsvp', wordings.read(text, isCount ? () => (count > 0 ? 'confirmed' : 'declined') : undefined));
}

/** The columns that describe people. Where two say the same thing of someone, the later holds. */
const PERSON_CELLS: PersonCell[] = [
  { meaning: 'table', everyone: true, read: readTable },
  { meaning: 'confirmedCount', everyone: true, read: (text, wordings) => readAnswer(text, wordings, true) },
  { meaning: 'rsvp', everyone: true, read: (text, wordings) => readAnswer(text, wordings, false) },
  { meaning: 'regrets', everyone: true, read: (text) => ticked(text, { rsvp: 'declined' }) },
  { meaning: 'charge', everyone: true, read: (text) => said('charge', readCharge(text)) },
  { meaning: 'authorisedBy', everyone: true, read: (text) => ({ authorisedBy: text }) },
  { meaning: 'isChild', everyone: false, read: (text) => ticked(text, { band: 'child' }) },
  { meaning: 'band', everyone: false, read: (text) => said('band', readBandOrInitial(text)) },
];

/** Gives the row's people their tables, answers, ages and custom values. */
export function readPersonCells(entry: Entry, people: EntryPerson[], reader: RowReader): void {
  const row = entry.source;
  const owners = ({ person }: ColumnLayout, everyone: boolean): EntryPerson[] => {
    if (person !== undefined && person > 1) return people.filter(({ column }) => column?.person === person);
    return everyone && person === undefined ? people : people.slice(0, 1);
  };
  for (const cell of PERSON_CELLS) {
    const cells = reader.cells(row, cell.meaning);
    // Someone's own column comes last, so that it holds.
    const ordered =
      cells.length > 1 ? cells.toSorted((a, b) => (a.column.person ?? 0) - (b.column.person ?? 0)) : cells;
    for (const { column, text } of ordered) {
      // Beside a column of answers, a count of 0 is only the count that nobody has filled in yet.
      if (cell.meaning === 'confirmedCount' && !entry.coming && reader.columns('rsvp').length > 0 && readCount(text))
        continue;
      const value = cell.read(text, reader.settings.wordings);
      const about = owners(column, cell.everyone);
      if (!value) reader.refuse(entry, 'unknown_value', column, text);
      else if (
        about.length === 0 ||
        cells.some((other) => other.column.index > column.index && other.column.person === column.person)
      )
        keepInNotes(entry, column, text);
      else if (cell.meaning === 'band' && /\d/.test(text))
        entry.notes.push(noteAbout(about[0]?.name, /\p{L}/u.test(text) ? text : withHeader(column, text)));
      for (const person of about) Object.assign(person, value);
    }
  }
  for (const meaning of reader.settings.headsOnly ? [] : (['field', 'standInName'] as const)) {
    for (const { column, text } of reader.cells(row, meaning)) {
      const person = (column.person ? owners(column, false)[0] : undefined) ?? people[0];
      if (person) (person.values ??= {})[fieldKey(reader.log.sheet, column)] = text;
    }
  }
}
