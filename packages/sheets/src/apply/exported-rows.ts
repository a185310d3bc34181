import { idSchema, type ColumnMeaning, type Rsvp } from '@guestlist/domain';
import * as v from 'valibot';
import { readBand, readCharge } from '../cells/answers';
import { unguardText } from '../export/layout';
import type { Entry, EntryPerson, RowReader } from './entry';
import { fieldKey } from './fields';
import { readEmails } from './read-emails';
import { readFlags, readPhones } from './read-entry';
import type { SourceRow } from './source-rows';

export function readId(text: string | undefined): string | undefined {
  const id = text === undefined ? undefined : v.safeParse(idSchema, text);
  return id?.success ? id.output : undefined;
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
    hostName: text('hostId')?.trim(),
    notes: [text('notes') ?? []].flat(),
  };
  const parsed = <T>(meaning: ColumnMeaning, read: (cell: string) => T | undefined): T | undefined => {
    const [cell] = reader.cells(row, meaning);
    const value = cell && read(cell.text);
    if (cell && value === undefined) reader.refuse(entry, 'unknown_value', cell.column, cell.text);
    return value;
  };
  const person: EntryPerson = {
    row: row.number,
    rule: 'rows',
    personId,
    name: text('name'),
    table: text('table'),
    rsvp: parsed('rsvp', (cell): Rsvp | undefined =>
      /^(?:sent|enviado)$/i.test(cell) ? 'sent' : reader.settings.wordings.read(cell),
    ),
    band: parsed('band', readBand),
    charge: parsed('charge', readCharge),
    authorisedBy: text('authorisedBy'),
  };
  for (const column of reader.columns('field')) {
    const value = row.cells[column.index];
    if (value) (person.values ??= {})[fieldKey(reader.log.sheet, column)] = value;
  }
  entry.people.push(person);
  readFlags(entry, reader);
  readPhones(entry, reader);
  readEmails(entry, reader);
  return entry;
}
