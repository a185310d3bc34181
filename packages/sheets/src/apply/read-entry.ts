import { idSchema, isMobile, tableLabel, type ColumnLayout } from '@guestlist/domain';
import * as v from 'valibot';
import { readYesNo } from '../cells/answers';
import { guessOldMobile, isRoundedNumber, readPhone } from '../cells/phones';
import { exactly, wordsOf } from '../words/words';
import { keepInNotes, newEntry, type Entry, type RowReader } from './entry';
import { readPersonCells } from './person-cells';
import { readEmails } from './read-emails';
import { readPeople } from './read-people';
import type { SourceRow } from './source-rows';

const KEYS = ['household', 'companionOf', 'partyId', 'personId'] as const;

/** Everything that one row says. */
export function readEntry(row: SourceRow, reader: RowReader): Entry {
  const entry = newEntry(row);
  const remarks = readPeople(entry, reader);
  for (const { column, text } of reader.settings.headsOnly ? [] : reader.cells(row, 'notes')) {
    keepInNotes(entry, reader.columns('notes').length > 1 ? column : undefined, text);
  }
  if (remarks) entry.notes.push(...remarks.notes);
  readPhones(entry, reader, remarks?.phone);
  readEmails(entry, reader);
  entry.label = reader.only(entry, 'label') ?? entry.label ?? remarks?.family ?? row.section?.family;
  entry.group = reader.only(entry, 'group') ?? remarks?.group ?? row.section?.group;
  entry.hostName = reader.only(entry, 'hostId');
  readFlags(entry, reader);
  keepUnusedKeys(entry, reader);

  const table = remarks?.table ?? row.section?.table;
  const rsvp = remarks?.rsvp ?? row.section?.rsvp;
  if (entry.people.length === 0) entry.seat = { row: row.number, rule: 'rows' };
  const people = entry.seat ? [entry.seat] : entry.people;
  for (const person of people) {
    person.table = table && tableLabel(table);
    person.rsvp = rsvp === 'none' ? undefined : rsvp;
  }
  readPersonCells(entry, people, reader);
  return entry;
}

/** Keys and ids that the table's rule for parties does not use. */
function keepUnusedKeys(entry: Entry, reader: RowReader): void {
  for (const meaning of KEYS) {
    for (const { column, text } of reader.cells(entry.source, meaning)) {
      const isUsed = column.index === reader.table.parties.column || (meaning === 'partyId' && v.is(idSchema, text));
      if (!isUsed) keepInNotes(entry, column, text);
    }
  }
}

const A_LIST = exactly('(?:lista? )?a(?: list)?, (?:lista )?principal, main(?: list)?, titular');
const B_LIST = exactly('(?:lista? )?[bc](?: list)?, (?:lista de )?espera, reserva, waiting list, wait ?list');

function readTier(text: string): boolean | undefined {
  const words = wordsOf(text);
  return B_LIST.test(words) || (A_LIST.test(words) ? false : undefined);
}

/** What is either so or not of a whole party. Any text but a no sets it. */
export function readFlags(entry: Entry, reader: RowReader): void {
  for (const flag of ['vip', 'waiting'] as const) {
    for (const { column, text } of reader.cells(entry.source, flag)) {
      const answer = (flag === 'waiting' ? readTier(text) : undefined) ?? readYesNo(text);
      if (answer !== false) entry[flag] = true;
      if (answer === undefined && text.toLowerCase() !== flag) keepInNotes(entry, column, text);
    }
  }
}

export function readPhones(entry: Entry, reader: RowReader, besideName?: string): void {
  const row = entry.source;
  const { country, ninthDigit, headsOnly } = reader.settings;
  if (headsOnly || (!besideName && !reader.has('phone') && !reader.has('countryCode') && !reader.has('areaCode')))
    return;
  const cells: { column?: ColumnLayout; text: string }[] = [...reader.cells(row, 'phone')];
  if (besideName) cells.push({ text: besideName });
  for (const { column, text } of [...reader.cells(row, 'countryCode'), ...reader.cells(row, 'areaCode')]) {
    if (!/\d|^[A-Z]{2}$/.test(text)) keepInNotes(entry, column, text);
  }
  if (cells.length === 0) return;
  const context = { country, countryCode: reader.only(entry, 'countryCode'), areaCode: reader.only(entry, 'areaCode') };
  const readings = cells.map(({ column, text }) => {
    const { phone: sure, leftOver } = readPhone(text, context);
    const phone = sure ?? (ninthDigit ? guessOldMobile(text, context) : undefined);
    if (!phone) reader.log.warn(isRoundedNumber(text) ? 'phone_ruined' : 'bad_phone', row.number, text, column);
    else if (!sure) reader.log.warn('ninth_digit_added', row.number, text, column);
    return { column, text, phone, leftOver };
  });
  const phones = readings.map(({ phone }) => phone).filter((phone) => phone !== undefined);
  // Invitations go by WhatsApp, so a mobile is worth more than a landline.
  entry.phone = (phones.length > 1 ? phones.find(isMobile) : undefined) ?? phones[0];
  for (const { column, text, phone, leftOver } of readings) {
    if (leftOver || phone !== entry.phone) keepInNotes(entry, column, text);
  }
}
