import type { RowLayout, SheetLayout } from '@guestlist/domain';
import type { SourceRow } from '../../apply/source-rows';
import { isPhoneLike } from '../../cells/phones';
import { BARE_NAME, MONEY, PERSON } from '../headers/header-words';
import { headerWords, readHeader } from '../headers/read-header';
import { startsWithGivenName, startsWithSurname } from '../../words/known-names';
import { isListHeading } from '../../words/people-words';
import { isComment, scoreHeader } from '../headers/header-row';

const ABOUT_GOODS = /^(?:size|tamanho|talla|extras?)$/;

/**
 * Finds repeated headers and tables of other things. A second table of guests is kept, with its cells moved under the
 * first one's headers; `headers` gains any that are new.
 */
export function findLaterTables(
  rows: SourceRow[],
  headers: string[],
): { moves: SheetLayout['moves']; skipped: RowLayout[] } {
  const moves: SheetLayout['moves'] = [];
  const skipped: RowLayout[] = [];
  const first = headers.map((header) => header.toLowerCase());
  const width = first.filter(Boolean).length;
  let skipping = false;
  for (const [place, row] of rows.entries()) {
    if (isComment(row.cells)) {
      skipped.push({ row: row.number, role: 'text' });
      continue;
    }
    const previous = rows[place - 1];
    const underTitle =
      previous?.number === row.number - 1 && previous.afterBlank && previous.cells.filter(Boolean).length === 1;
    const filled = row.cells.filter(Boolean);
    const repeated =
      filled.length > width / 2 && row.cells.every((cell, index) => !cell || cell.toLowerCase() === first[index]);
    const header =
      !repeated && filled.length > 1 && (row.afterBlank || underTitle || skipping) ? scoreHeader(row.cells) : undefined;
    const isHeader =
      header !== undefined &&
      (header.score >= Math.max(2, filled.length * 0.6) ||
        (header.score > 0 && filled.some((cell) => BARE_NAME.test(cell.toLowerCase()))));
    const listsThings =
      isHeader && (header.listsThings || (header.namesGuests && namesThings(rows.slice(place, place + 20), headers)));
    if (repeated || (isHeader && header.namesGuests && !listsThings)) {
      moves.push({ row: row.number, places: repeated || width === 0 ? undefined : placeUnder(headers, row.cells) });
      skipping = false;
      // A lone cell above a header is that table's title.
      if (underTitle && width > 1 && !isListHeading(previous.cells.join('').replace('#', ''))) {
        skipped.push({ row: previous.number, role: 'text' });
      }
      skipped.push({ row: row.number, role: 'header' });
      continue;
    }
    if (isHeader && !skipping && (listsThings || isNoGuest(filled, header.score)) && !/\d/.test(filled.join(''))) {
      skipping = true;
      if (underTitle) skipped.push({ row: previous.number, role: 'otherTable' });
    }
    if (skipping) skipped.push({ row: row.number, role: 'otherTable' });
  }
  return { moves, skipped };
}

/** A guest's row can pass for a header in part, but not in whole, nor by a word for a table or a price. */
function isNoGuest(cells: string[], score: number): boolean {
  return (
    score === cells.length || readHeader(cells[0] ?? '').kind === 'table' || MONEY.test(headerWords(cells.at(-1) ?? ''))
  );
}

/** "Coupon, Name, Uses": a bare name beside a column that is new to the sheet, over rows that name nobody. */
function namesThings([header, ...below]: SourceRow[], headers: string[]): boolean {
  const clues = (header?.cells ?? []).filter(Boolean).map(readHeader);
  const known = new Set(headers.map(headerWords));
  const end = below.findIndex(({ afterBlank }) => afterBlank);
  const cells = (end > 0 ? below.slice(0, end) : below).flatMap((row) => row.cells);
  return (
    clues.every(
      ({ kind, words }) =>
        ABOUT_GOODS.test(words) || (['unknown', 'field', 'name', 'partySize'].includes(kind) && !PERSON.test(words)),
    ) &&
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
