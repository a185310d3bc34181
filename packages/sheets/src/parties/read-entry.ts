import { isMobile, tableLabel, type Rsvp } from '@guestlist/domain';
import { readBandOrInitial, readCharge, readRsvp, readYesNo } from '../cells/answers';
import { readCount } from '../cells/counts';
import { guessOldMobile, isRoundedNumber, readPhone } from '../cells/phones';
import type { Column } from '../columns/column';
import { REGRETS } from '../columns/header-words';
import type { SourceRow } from '../rows/source-rows';
import { exactly, wordsOf } from '../words/words';
import { keepInNotes, type Entry, type EntryPerson, type RowReader } from './entry';
import { fieldKey } from './fields';
import { readPeople } from './read-people';

const NO_TABLE = exactly(
  'sem mesa, no table, sin mesa, a definir, tbd, unassigned, not seated, none, por definir, sin asignar',
);

/** Everything that one row says. */
export function readEntry(row: SourceRow, reader: RowReader): Entry {
  const entry: Entry = { source: row, people: [], dependent: false, children: 0, notes: [] };
  const remarks = readPeople(entry, reader);
  for (const { column, text } of reader.cells(row, 'notes')) {
    keepInNotes(entry, reader.columns('notes').length > 1 ? column : undefined, text);
  }
  entry.notes.push(...(remarks?.notes ?? []));
  readPhones(entry, reader, remarks?.phone);
  entry.label = reader.text(row, 'label') ?? remarks?.family ?? row.section?.family;
  entry.group = reader.text(row, 'group') ?? remarks?.group ?? row.section?.group;
  const vip = reader.text(row, 'vip');
  if (vip && readYesNo(vip) !== false) entry.vip = true;

  const table = remarks?.table ?? row.section?.table;
  const rsvp = remarks?.rsvp ?? row.section?.rsvp;
  if (entry.people.length === 0) entry.seat = { row: row.number };
  const people = entry.seat ? [entry.seat] : entry.people;
  for (const person of people) {
    person.table = table && tableLabel(table);
    person.rsvp = rsvp === 'none' ? undefined : rsvp;
  }
  readPersonCells({ ...entry, people }, reader);
  return entry;
}

export function readPhones(entry: Entry, reader: RowReader, besideName?: string): void {
  const row = entry.source;
  const cells: { column?: Column; text: string }[] = reader.cells(row, 'phone');
  if (besideName) cells.push({ text: besideName });
  const codes = { countryCode: reader.text(row, 'countryCode'), areaCode: reader.text(row, 'areaCode') };
  const context = { country: reader.country, ...codes };
  const readings = cells.map(({ column, text }) => {
    const { phone: sure, leftOver } = readPhone(text, context);
    const guess = sure ? undefined : guessOldMobile(text, context);
    const phone = guess && reader.log.ask('phones_lack_ninth_digit', true) ? guess : sure;
    if (!phone) reader.log.warn(isRoundedNumber(text) ? 'phone_ruined' : 'bad_phone', row.number, text, column);
    else if (!sure) reader.log.warn('ninth_digit_added', row.number, text, column);
    return { column, text, phone, leftOver };
  });
  const phones = readings.flatMap(({ phone }) => phone ?? []);
  // Invitations go by WhatsApp, so a mobile is worth more than a landline.
  entry.phone = (phones.length > 1 ? phones.find(isMobile) : undefined) ?? phones[0];
  for (const { column, text, phone, leftOver } of readings) {
    if (leftOver || phone !== entry.phone) keepInNotes(entry, column, text);
  }
}

function readPersonCells(entry: Entry, reader: RowReader): void {
  const row = entry.source;
  /** A column about one companion goes to them. Any other goes to the whole row, or to its first person. */
  const about = ({ clue }: Column, everyone: boolean): EntryPerson[] => {
    const own = clue.slot && clue.kind !== 'childNames';
    if (own) return entry.people.filter(({ slot }) => slot === clue.slot);
    return everyone ? entry.people : entry.people.slice(0, 1);
  };
  const each = (
    meaning: Column['meaning'],
    everyone: boolean,
    apply: (people: EntryPerson[], text: string, column: Column) => unknown,
  ): void => {
    const cells = reader
      .cells(row, meaning)
      .sort((a, b) => Number(Boolean(a.column.clue.slot)) - Number(Boolean(b.column.clue.slot)));
    for (const { column, text } of cells) {
      if (apply(about(column, everyone), text, column) !== undefined) continue;
      reader.log.warn('unknown_value', row.number, text, column);
      keepInNotes(entry, column, text);
    }
  };
  const set = <Key extends keyof EntryPerson>(people: EntryPerson[], key: Key, value: EntryPerson[Key]): unknown => {
    if (value !== undefined && value !== 'none') for (const person of people) person[key] = value;
    return value;
  };

  each('table', true, (people, text) => NO_TABLE.test(wordsOf(text)) || set(people, 'table', tableIn(text)));
  each('rsvp', true, (people, text, column) => set(people, 'rsvp', answerIn(text, column)));
  each('charge', true, (people, text) => set(people, 'charge', readCharge(text)));
  each('authorisedBy', true, (people, text) => set(people, 'authorisedBy', text) ?? true);
  each('band', false, (people, text, { clue }) => {
    // A column headed "Criança?" is answered yes or no.
    if (clue.kind === 'childNames') return readYesNo(text) === false || set(people, 'band', 'child');
    if (/\d/.test(text)) keepInNotes(entry, undefined, [people[0]?.name ?? [], text].flat().join(': '));
    return set(people, 'band', readBandOrInitial(text));
  });
  for (const { column, text } of reader.cells(row, 'field')) {
    const person = about(column, false)[0] ?? entry.people[0];
    if (person) (person.values ??= {})[fieldKey(reader.log.sheet, column)] = text;
  }
}

function answerIn(text: string, column: Column): Rsvp | undefined {
  if (REGRETS.test(column.clue.words)) return readYesNo(text) === false ? 'none' : 'declined';
  // An unticked checkbox is not a refusal.
  if (/^(?:false|falso)$/i.test(text)) return 'none';
  return readRsvp(text) ?? (readCount(text) ? 'confirmed' : undefined);
}

/** Programs that take a table for a number write "12.0" or "1.2E+01". */
function tableIn(text: string): string {
  return tableLabel(
    text
      .replace(/^\d+[.,]0+$|^\d(?:[.,]\d+)?e\+0\d$/i, (number) => String(Number(number.replace(',', '.'))))
      .replace(/[０-９]/g, (digit) => digit.normalize('NFKC')),
  );
}
