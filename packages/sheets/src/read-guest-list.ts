import {
  fold,
  type MarkedSheet,
  type Remembered,
  type Reading,
  type ReadingChoices,
  type ReadingFailure,
  type ReadingWarning,
  type ReadParty,
  type ReadSheet,
} from '@guestlist/domain';
import { chooseSheets } from './choose-sheets';
import { titleOf } from './columns/column';
import { sectionNamed } from './columns/side-by-side';
import { Unreadable, type Grid } from './files/grid';
import { readGrids } from './files/read-grids';
import { gatherFields } from './parties/fields';
import { shorten } from './parties/fit-limits';
import { checkHeadCount, headCount, readSheet, type SheetReading } from './read-sheet';

export interface ReadOptions {
  /** Never trusted for the format, which the bytes decide. */
  fileName?: string;
  /** Phones without a country code are read as this country's. */
  country: string;
  choices?: ReadingChoices;
  /** What the account kept from earlier files. */
  remembered?: Remembered[];
}

export type ReadResult =
  { ok: true; reading: Reading; marked: () => MarkedSheet[] } | { ok: false; failure: ReadingFailure };

/** A file that was parsed once, to be read again after each correction. */
export interface OpenedList {
  read(options: ReadOptions): ReadResult;
}

/** Opens a workbook, a delimited file or pasted text. The same bytes and options always give the same reading. */
export async function openGuestList(bytes: Uint8Array): Promise<OpenedList> {
  const file = await readGrids(bytes).catch(refusal);
  return {
    read(options) {
      if ('failure' in file) return file;
      try {
        return { ok: true, reading: readSheets(file, options), marked: () => [] };
      } catch (error) {
        return refusal(error);
      }
    },
  };
}

export async function readGuestList(bytes: Uint8Array, options: ReadOptions): Promise<ReadResult> {
  return (await openGuestList(bytes)).read(options);
}

function refusal(error: unknown): { ok: false; failure: ReadingFailure } {
  if (error instanceof Unreadable) return { ok: false, failure: error.failure };
  throw error;
}

function readSheets(grids: Grid[], { country, choices = {} }: ReadOptions): Reading {
  const sheets = grids
    .filter(({ rows }) => rows.some((row) => row.length > 0))
    .map((grid) => readSheet(grid, country.toUpperCase(), choices));
  const proposed = chooseSheets(sheets);
  // A lone sheet without guests is still shown as read, so that its columns can be set by hand.
  const lone = sheets.length === 1 && sheets[0]?.parties.length === 0;
  const used = sheets.filter((sheet) => choices.sheets?.includes(sheet.name) ?? (lone || proposed.has(sheet)));
  if (used.length > 1) used.forEach(applySheetName);
  const parties = used.flatMap((sheet) => sheet.parties);
  const people = headCount(parties);
  checkHeadCount(people);
  const leftOut = ({ name, hidden }: SheetReading): ReadingWarning[] =>
    choices.sheets ? [] : [{ code: hidden ? 'sheet_hidden' : 'sheet_skipped', sheet: name }];
  return {
    people,
    parties,
    sheets: sheets.map((sheet) => describeSheet(sheet, used.includes(sheet))),
    fields: gatherFields(used, parties),
    warnings: [
      ...sheets.flatMap((sheet) => (used.includes(sheet) ? sheet.log.warnings : leftOut(sheet))),
      ...findRepeats(parties),
    ],
    sure: true,
    account: [],
    wordings: [],
    recalled: [],
    remember: [],
    questions: used.flatMap(({ log }) => log.questions),
  };
}

/** Sheets called "Noiva" or "Mesa 3" say something of everyone in them. */
function applySheetName({ name, parties }: SheetReading): void {
  const { group, table } = sectionNamed(shorten(name, 40));
  for (const party of parties) {
    party.group ??= group;
    for (const person of [party, ...party.companions]) person.table ??= table;
  }
}

/** Warns of a guest whose whole name and phone come twice. A row copied within an export loses the id it copied. */
function findRepeats(parties: ReadParty[]): ReadingWarning[] {
  const guests = new Set<string>();
  const ids = new Set<string>();
  const warnings: ReadingWarning[] = [];
  for (const party of parties) {
    for (const person of [party, ...party.companions]) {
      if (person.personId && ids.has(person.personId)) person.personId = undefined;
      else if (person.personId) ids.add(person.personId);
    }
    if (party.personId || !party.name.includes(' ')) continue;
    const key = `${fold(party.name)} ${party.phone ?? ''}`;
    if (guests.has(key))
      warnings.push({ code: 'name_repeated', sheet: party.sheet, row: party.row, value: party.name });
    guests.add(key);
  }
  return warnings;
}

function describeSheet({ name, hidden, headerRow, columns, parties }: SheetReading, used: boolean): ReadSheet {
  return {
    name,
    used,
    hidden,
    headerRow,
    parties: { by: 'row' },
    seats: 'row',
    people: used ? headCount(parties) : 0,
    columns: columns.map((column) => ({
      index: column.index,
      header: shorten(titleOf(column), 200),
      samples: [...new Set(column.values)].slice(0, 3).map((value) => shorten(value, 80)),
      meaning: column.meaning,
    })),
  };
}
