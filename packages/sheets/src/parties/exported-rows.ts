import { idSchema, languages, type ColumnMeaning, type Rsvp } from '@guestlist/domain';
import { readBand, readCharge, readRsvp, readYesNo } from '../cells/answers';
import { collectColumns, type Column } from '../columns/column';
import { exportHeader, ID_COLUMNS, LEADING_COLUMNS, unguardText, type ExportColumn } from '../export/layout';
import type { SourceRow } from '../rows/source-rows';
import { keepInNotes, type Entry, type EntryPerson, type RowReader } from './entry';
import { fieldKey } from './fields';
import { readPhones } from './read-entry';

import * as v from 'valibot';
let knownHeaders: Map<string, ExportColumn> | undefined;

function exportColumnOf(header: string): ExportColumn | undefined {
  knownHeaders ??= new Map(
    [...LEADING_COLUMNS, ...ID_COLUMNS].flatMap((column) =>
      languages.map((language) => [exportHeader(column, language).toLowerCase(), column] as const),
    ),
  );
  return knownHeaders.get(header.toLowerCase());
}

export function readId(text: string | undefined): string | undefined {
  const id = v.safeParse(idSchema, text);
  return id.success ? id.output : undefined;
}

/** The columns of one of our own exports, or undefined for any other table. */
export function exportedColumns(headers: string[], rows: string[][]): Column[] | undefined {
  const known = headers.map(exportColumnOf);
  const personId = known.lastIndexOf('personId');
  if (personId < 0 || !known.includes('partyId') || !known.includes('name')) return undefined;
  if (rows.length > 0 && !rows.some((row) => readId(unguardText(row[personId] ?? '')))) return undefined;
  return collectColumns(headers, rows).map((column) => {
    const { index } = column;
    const own = known[index];
    // A custom field may bear the same label as one of our columns, which come before it, but for the ids.
    const isOurs =
      own && index === (own === 'partyId' || own === 'personId' ? known.lastIndexOf(own) : known.indexOf(own));
    const clue = { kind: 'field', words: '', rank: 1 } as const;
    return { ...column, header: headers[index] ?? '', clue, meaning: isOurs ? own : 'field' };
  });
}

export function unguardRow(cells: string[]): string[] {
  return cells.map(unguardText);
}

/** A row with our ids is one person, and its text is taken as it stands. */
export function readExportedEntry(row: SourceRow, reader: RowReader): Entry | undefined {
  const personId = readId(reader.text(row, 'personId'));
  if (!personId) return undefined;
  const text = (meaning: ColumnMeaning): string | undefined =>
    row.cells[reader.columns(meaning)[0]?.index ?? -1] || undefined;
  const entry: Entry = {
    source: row,
    people: [],
    dependent: false,
    children: 0,
    partyId: readId(text('partyId')) ?? personId,
    label: text('label'),
    group: text('group'),
    vip: readYesNo(text('vip') ?? '') ? true : undefined,
    notes: [text('notes') ?? []].flat(),
  };
  const parsed = <T>(meaning: ColumnMeaning, read: (cell: string) => T | undefined): T | undefined => {
    const [cell] = reader.cells(row, meaning);
    const value = cell && read(cell.text);
    if (cell && value === undefined) {
      reader.log.warn('unknown_value', row.number, cell.text, cell.column);
      keepInNotes(entry, cell.column, cell.text);
    }
    return value;
  };
  const person: EntryPerson = {
    row: row.number,
    personId,
    name: text('name'),
    table: text('table'),
    rsvp: parsed('rsvp', (cell): Rsvp | undefined => (/^(?:sent|enviado)$/i.test(cell) ? 'sent' : readRsvp(cell))),
    band: parsed('band', readBand),
    charge: parsed('charge', readCharge),
    authorisedBy: text('authorisedBy'),
  };
  for (const column of reader.columns('field')) {
    const value = row.cells[column.index];
    if (value) (person.values ??= {})[fieldKey(reader.log.sheet, column)] = value;
  }
  entry.people.push(person);
  readPhones(entry, reader);
  return entry;
}
