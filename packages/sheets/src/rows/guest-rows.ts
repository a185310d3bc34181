import type { Rsvp } from '@guestlist/domain';
import { isBlank } from '../cells/answers';
import { isPhoneLike } from '../cells/phones';
import { hasBullet } from '../cells/remarks';
import { withMeaning, type Column } from '../columns/column';
import { headerWords, readHeader } from '../columns/read-header';
import type { SheetLog } from '../sheet-log';
import { shareOf } from '../words/words';
import { MONEY, PERSON } from '../columns/header-words';
import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { scoreHeader } from './find-header';
import { judgeRow, type RowSetting } from './not-guests';

const BARE_NAME = /^(?:nome|name|nombre)$/i;
const ABOUT_GOODS = /^(?:size|tamanho|talla)$/;
/** What formulas and checkboxes show in a template's spare rows. */
const UNUSED_CELL = /^(?:0|false|falso)$/i;

/** What the heading above a row says of it. */
export interface Section {
  table?: string;
  group?: string;
  family?: string;
  rsvp?: Rsvp;
}

export interface SourceRow {
  /** As the spreadsheet shows it. */
  number: number;
  cells: string[];
  afterBlank: boolean;
  /** Columns in which the cell is merged with the one above. */
  merged?: Set<number>;
  spans?: boolean;
  section?: Section;
}

export function rowSummary(cells: string[]): string {
  return cells.filter(Boolean).join(' · ');
}

/**
 * Drops repeated headers and tables of other things. A second table of guests is kept, with its cells moved under the
 * first one's headers; `headers` gains any that are new.
 */
export function keepGuestTables(rows: SourceRow[], headers: string[], log: SheetLog): SourceRow[] {
  const kept: SourceRow[] = [];
  const first = headers.map(headerWords).join();
  const [firstCell] = headers.filter(Boolean);
  let places: number[] | undefined;
  let skipping = false;
  for (const [place, row] of rows.entries()) {
    const previous = kept.at(-1);
    const underTitle =
      previous?.number === row.number - 1 && previous.afterBlank && previous.cells.filter(Boolean).length === 1;
    const filled = row.cells.filter(Boolean);
    const repeated =
      filled[0]?.toLowerCase() === firstCell?.toLowerCase() && row.cells.map(headerWords).join() === first;
    const header =
      !repeated && filled.length > 1 && (row.afterBlank || underTitle || skipping) ? scoreHeader(row.cells) : undefined;
    const isHeader =
      header !== undefined &&
      (header.score >= Math.max(2, filled.length * 0.6) ||
        (header.score > 0 && filled.some((cell) => BARE_NAME.test(cell))));
    const listsThings =
      isHeader && (header.listsThings || (header.namesGuests && namesThings(rows.slice(place, place + 20), headers)));
    if (repeated || (isHeader && header.namesGuests && !listsThings)) {
      places = repeated || headers.length === 0 ? undefined : placeUnder(headers, row.cells);
      skipping = false;
      log.warn('text_skipped', row.number, rowSummary(row.cells));
      continue;
    }
    if (
      isHeader &&
      !skipping &&
      (listsThings || header.score === filled.length || readHeader(filled[0] ?? '').kind === 'table') &&
      !/\d/.test(filled.join(''))
    ) {
      skipping = true;
      if (underTitle) log.warn('other_table_skipped', previous.number, rowSummary(kept.pop()?.cells ?? []));
    }
    if (skipping) log.warn('other_table_skipped', row.number, rowSummary(row.cells));
    else kept.push(places ? { ...row, cells: moved(row.cells, places, headers.length), merged: undefined } : row);
  }
  return kept;
}

/** "Coupon, Name, Uses": a bare name beside a column that is new to the sheet, over rows that name nobody. */
function namesThings([header, ...below]: SourceRow[], headers: string[]): boolean {
  const clues = (header?.cells ?? []).filter(Boolean).map(readHeader);
  const known = new Set(headers.map(headerWords));
  const end = below.findIndex(({ afterBlank }) => afterBlank);
  const cells = (end > 0 ? below.slice(0, end) : below).flatMap((row) => row.cells);
  return (
    clues.every(({ kind, words }) => ['unknown', 'field', 'name', 'partySize'].includes(kind) && !PERSON.test(words)) &&
    clues.some(
      ({ kind, words }) => !known.has(words) && (kind === 'unknown' || ABOUT_GOODS.test(words) || MONEY.test(words)),
    ) &&
    !cells.some(
      (cell) =>
        isPhoneLike(cell) ||
        cell.includes('@') ||
        cell.split(' ', 4).some((word) => startsWithGivenName(word) || startsWithSurname(word)),
    )
  );
}

function placeUnder(headers: string[], others: string[]): number[] {
  const taken = new Set<number>();
  const clues = headers.map(readHeader);
  return others.map((header) => {
    const { kind, words, slot } = readHeader(header);
    const free = (test: (clue: (typeof clues)[number]) => boolean): number =>
      clues.findIndex((clue, index) => !taken.has(index) && test(clue));
    let place = free((clue) => clue.words === words);
    if (place < 0 && kind !== 'field' && kind !== 'unknown')
      place = free((clue) => clue.kind === kind && clue.slot === slot);
    if (place < 0) place = headers.push(header) - 1;
    taken.add(place);
    return place;
  });
}

function moved(cells: string[], places: number[], width: number): string[] {
  const row = Array.from({ length: width }, () => '');
  cells.forEach((cell, index) => (row[places[index] ?? row.length] = cell));
  return row;
}

/** The rows that hold guests, each with its section, and the last grand total that the file states. */
export function keepGuestRows(
  rows: SourceRow[],
  columns: Column[],
  log: SheetLog,
  opening: Section = {},
): { guests: SourceRow[]; total?: { row: number; people: number } } {
  const names = withMeaning(columns, 'name', 'firstName', 'lastName').sort(
    (a, b) => Number(a.meaning === 'lastName') - Number(b.meaning === 'lastName'),
  );
  const [personId] = withMeaning(columns, 'personId');
  const nameAt = (row: SourceRow | undefined): number | undefined =>
    names.find(({ index }) => row?.cells[index])?.index;
  const nameOf = (row: SourceRow | undefined): string => row?.cells[nameAt(row) ?? -1] ?? '';
  const filledIn = (row: SourceRow): number[] =>
    columns
      .filter(({ index, meaning }) => meaning !== 'ignore' && !isBlank(row.cells[index] ?? ''))
      .map(({ index }) => index);
  const sample = rows.slice(0, 300);
  const wideRows = sample.filter((row) => filledIn(row).length > 1);
  const wide = wideRows.length > 0 && wideRows.length >= sample.length / 2;
  const usual = {
    bulleted: shareOf(sample, (row) => hasBullet(nameOf(row))) >= 0.4,
    wide,
    upperCase: shareOf(wide ? wideRows : sample, (row) => !/\p{Ll}/u.test(nameOf(row))) >= 0.5,
  };
  // Where every other row has its count, one with nothing but a name stands out.
  const alwaysFilled = withMeaning(columns, 'partySize', 'adults').some(({ index }) =>
    sample.every((row) => filledIn(row).length <= 1 || row.cells[index]),
  );
  const holdsPeople = new Set(
    withMeaning(columns, 'companions', 'childNames', 'label', 'household').map(({ index }) => index),
  );

  const guests: SourceRow[] = [];
  const totals: { row: number; people: number }[] = [];
  let section = opening;
  let skipping = false;
  let afterBreak = false;
  let hasHeadings = false;
  for (const [place, row] of rows.entries()) {
    if (personId && row.cells[personId.index]) {
      guests.push(row);
      continue;
    }
    const filled = filledIn(row);
    // A heading or a total may sit in a column that is dropped, such as the row numbers.
    const at = nameAt(row) ?? filled[0] ?? row.cells.findIndex((cell) => /\p{L}/u.test(cell));
    if (at < 0 || (filled.length === 0 && at > (names[0]?.index ?? 0))) continue;
    if (filled.length > 0 && filled.every((index) => UNUSED_CELL.test(row.cells[index] ?? ''))) continue;
    const setting: RowSetting = {
      usual,
      text: row.cells[at] ?? '',
      inNameColumn: nameAt(row) !== undefined,
      others: filled.filter((index) => index !== at).map((index) => row.cells[index] ?? ''),
      afterBlank: row.afterBlank || afterBreak || place === 0,
      amongHeadings: hasHeadings,
      opensTable: guests.length === 0,
      spans: row.spans === true,
      next: rows[place + 1]?.afterBlank ? '' : nameOf(rows[place + 1]),
    };
    const above = guests.at(-1);
    if (columns.length === 1 && above?.number === row.number - 1 && isPhoneLike(setting.text)) {
      // A typed list may put each phone on the line under its name.
      above.cells = above.cells.with(at, `${above.cells[at]} - ${setting.text}`);
      continue;
    }
    const verdict = judgeRow(setting);
    const summary = (): string => rowSummary(row.cells);
    if (row.afterBlank && section.family) section = { ...section, family: undefined };
    if (row.afterBlank && section.rsvp && !afterBreak) section = { ...section, rsvp: undefined };
    skipping = verdict.kind === 'otherTable' || (skipping && !(verdict.kind === 'heading' && row.afterBlank));
    const startsParty =
      !setting.inNameColumn &&
      holdsPeople.has(at) &&
      verdict.kind === 'heading' &&
      !verdict.table &&
      !row.spans &&
      !verdict.group;
    if (skipping) log.warn('other_table_skipped', row.number, summary());
    else if (verdict.kind === 'total') {
      log.warn('total_skipped', row.number, summary());
      if (verdict.total !== undefined) totals.push({ row: row.number, people: verdict.total });
    } else if (verdict.kind === 'heading' && !startsParty) {
      log.warn('heading_skipped', row.number, summary());
      section = {
        table: verdict.table ?? (verdict.family ? section.table : undefined),
        group: verdict.group ?? (verdict.family ? section.group : undefined),
        family: verdict.family,
        rsvp: verdict.rsvp ?? (verdict.family ? section.rsvp : undefined),
      };
    } else if (verdict.kind === 'text') log.warn('text_skipped', row.number, summary());
    else {
      if (verdict.kind === 'maybeHeading' && (hasHeadings || row.afterBlank || alwaysFilled))
        log.warn('maybe_heading', row.number, summary());
      const { number, cells, merged } = row;
      guests.push({ number, cells, merged, section, afterBlank: setting.afterBlank });
    }
    hasHeadings ||= verdict.kind === 'heading';
    afterBreak = guests.at(-1)?.number !== row.number;
  }
  return { guests, total: totals.length === 1 ? totals[0] : undefined };
}
