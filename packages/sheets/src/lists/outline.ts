import { utils, write, type BookType } from '@e965/xlsx';
import type { Correction, Reading, ReadPerson } from '@guestlist/domain';
import { readGuestList } from '../read-guest-list';

// Shared by the tests in this folder, whose lists are made up and model-labelled.

/** Reads bytes, or text from which the indentation of the test is removed. */
export async function read(list: string | Uint8Array, country = 'BR', ...corrections: Correction[]): Promise<Reading> {
  const bytes = typeof list === 'string' ? Buffer.from(list.replace(/^\n/, '').replace(/^ +/gm, '')) : list;
  const result = await readGuestList(bytes, { country, choices: { corrections } });
  if (!result.ok) throw new Error(result.failure.code);
  return result.reading;
}

/** A party a line: "Lia +5551999990000 #4 confirmed / Rui / ?". A companion shows only what differs from the guest. */
export function outline({ parties }: Reading): string[] {
  const line = (person: ReadPerson, guest?: ReadPerson, phone?: string): string =>
    [
      person.name ?? '?',
      phone,
      person.table !== guest?.table && `#${person.table}`,
      person.rsvp !== guest?.rsvp && (person.rsvp ?? 'none'),
      person.band !== 'adult' && person.band,
    ]
      .filter(Boolean)
      .join(' ');
  return parties.map((party) =>
    [line(party, undefined, party.phone), ...party.companions.map((companion) => line(companion, party))].join(' / '),
  );
}

interface TestSheet {
  rows: unknown[][];
  merges?: string[];
  hidden?: boolean;
}

export function workbook(sheets: Record<string, TestSheet>, bookType: BookType = 'xlsx'): Uint8Array {
  const book = utils.book_new();
  for (const [name, { rows, merges = [], hidden }] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows, { UTC: true });
    sheet['!merges'] = merges.map((range) => utils.decode_range(range));
    utils.book_append_sheet(book, sheet, name);
    if (hidden) utils.book_set_sheet_visibility(book, name, 1);
  }
  return write(book, { type: 'buffer', bookType, compression: true }) as Uint8Array;
}
