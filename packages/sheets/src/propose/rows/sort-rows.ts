import type { RowLayout } from '@guestlist/domain';
import { isSpareRow } from '../../apply/guest-rows';
import type { SourceRow } from '../../apply/source-rows';
import { isBlank } from '../../cells/answers';
import { isPhoneLike } from '../../cells/phones';
import { hasBullet } from '../../cells/remarks';
import type { Formatting } from '../../files/grid';
import { startsWithGivenName } from '../../words/known-names';
import { shareOf } from '../../words/words';
import type { Profile } from '../columns/profile';
import { countingUp, isWholeNumber } from '../columns/shapes';
import { isPlainlyAName, judgeRow, type RowSetting } from './not-guests';

const ROWS_COMPARED = 300;
const NAMES_PEOPLE = ['companions', 'childNames', 'label', 'household', 'family', 'invitation'];

export interface SortedRows {
  guests: SourceRow[];
  /** Headings, totals and remarks. */
  skipped: RowLayout[];
  /** Rows taken for guests that may be none, and rows skipped on slight evidence. */
  oddGuests: SourceRow[];
  oddSkips: SourceRow[];
  /** Every number in a row of totals. */
  sums: number[];
}

/** Tells the rows of guests from the others, by how each sits among its neighbours. */
export function sortRows(
  rows: SourceRow[],
  columns: Profile[],
  name: Profile | undefined,
  { bold }: Formatting,
): SortedRows {
  const parts = columns.filter(
    ({ clue }) => /^(?:name|firstName|lastName)$/.test(clue.kind) && !clue.standIn && clue.kind !== name?.clue.kind,
  );
  const names = name ? [name, ...parts.filter((column) => column.share(isWholeNumber) < 0.5)] : [];
  const nameAt = (row: SourceRow | undefined): number | undefined =>
    names.find(({ index }) => row?.cells[index])?.index;
  const nameOf = (row: SourceRow | undefined): string => row?.cells[nameAt(row) ?? -1] ?? '';
  const telling = columns.filter(
    (column) => column.values.length < 3 || column.clue.kind === 'partySize' || countingUp(column) < 0.85,
  );
  const filledIn = ({ cells }: SourceRow): number[] =>
    telling.flatMap(({ index }) => (isBlank(cells[index] ?? '') ? [] : index));
  const sample = rows.slice(0, ROWS_COMPARED);
  const wideRows = sample.filter((row) => filledIn(row).length > 1);
  const wide = wideRows.length > 0 && wideRows.length >= sample.length / 2;
  const usual = {
    bulleted: shareOf(sample, (row) => hasBullet(nameOf(row))) >= 0.4,
    wide,
    upperCase: shareOf(wide ? wideRows : sample, (row) => !/\p{Ll}/u.test(nameOf(row))) >= 0.5,
    counted: columns.some(
      ({ clue, index }) =>
        /^(?:partySize|adults)$/.test(clue.kind) &&
        wideRows.length > 0 &&
        wideRows.every((row) => /^\d/.test(row.cells[index] ?? '')),
    ),
  };
  const boldStandsOut = shareOf(sample, ({ number }) => bold.has(number)) < 0.3;
  const holdsPeople = new Set(columns.filter(({ clue }) => NAMES_PEOPLE.includes(clue.kind)).map(({ index }) => index));

  const sorted: SortedRows = { guests: [], skipped: [], oddGuests: [], oddSkips: [], sums: [] };
  const { guests, skipped } = sorted;
  let inOtherTable = false;
  let hasHeadings = false;
  for (const [place, row] of rows.entries()) {
    const { number, cells } = row;
    const isBold = boldStandsOut && bold.has(number);
    // Most rows are settled here, which keeps long lists quick.
    const text = cells[name?.index ?? -1] ?? '';
    const isFull =
      guests.length > 0 &&
      telling.some((column) => column !== name && !isBlank(cells[column.index] ?? '') && cells[column.index] !== '0');
    const isGuest = isFull
      ? isPlainlyAName(text)
      : !row.spans && !isBold && startsWithGivenName(text) && !/[:*]$|famil|friends|side/i.test(text);
    if (isGuest && !inOtherTable) {
      guests.push(row);
      continue;
    }
    const filled = filledIn(row);
    // A heading or a total may sit in the column of row numbers.
    const at = nameAt(row) ?? filled[0] ?? cells.findIndex((cell) => /\p{L}/u.test(cell));
    if (at < 0 || (filled.length === 0 ? at > (name?.index ?? 0) : isSpareRow(cells, telling))) continue;
    if (columns.length === 1 && guests.at(-1)?.number === number - 1 && isPhoneLike(cells[at] ?? '')) continue;
    const setting: RowSetting = {
      usual,
      text: cells[at] ?? '',
      inNameColumn: nameAt(row) !== undefined,
      others: filled.filter((index) => index !== at).map((index) => cells[index] ?? ''),
      afterBlank: row.afterBlank || guests.at(-1) !== rows[place - 1] || place === 0,
      amongHeadings: hasHeadings,
      opensTable: guests.length === 0,
      spans: row.spans === true,
      bold: isBold,
      next: rows[place + 1]?.afterBlank ? '' : nameOf(rows[place + 1]),
    };
    const isSum =
      !setting.inNameColumn &&
      place >= rows.length - 3 &&
      filled.every((index) => isWholeNumber(cells[index] ?? '')) &&
      filled.some((index) => isSumOf(guests, index, Number(cells[index])));
    const verdict = isSum ? { kind: 'total' as const } : judgeRow(setting);
    inOtherTable = verdict.kind === 'otherTable' || (inOtherTable && !(verdict.kind === 'heading' && row.afterBlank));
    if (inOtherTable) skipped.push({ row: number, role: 'otherTable' });
    else if (verdict.kind === 'total') {
      skipped.push({ row: number, role: 'total', total: verdict.total });
      sorted.sums.push(...cells.flatMap((cell) => cell.match(/\d+/g)?.map(Number) ?? []));
    } else if (verdict.kind === 'text') skipped.push({ row: number, role: 'text' });
    else if (
      verdict.kind === 'heading' &&
      !(verdict.family && !setting.inNameColumn && holdsPeople.has(at) && !row.spans)
    ) {
      const { table, group, family, rsvp } = verdict;
      skipped.push({
        row: number,
        role: 'heading',
        section: family ? { family } : table ? { table } : group ? { group } : { rsvp },
      });
      hasHeadings = true;
    } else {
      guests.push(row);
      // Where every other row has its count, one with nothing but a name stands out.
      if (verdict.kind === 'maybeHeading' && (hasHeadings || row.afterBlank || usual.counted || !wide))
        sorted.oddGuests.push(row);
    }
    if ('slight' in verdict && verdict.slight && setting.inNameColumn && guests.at(-1) !== row)
      sorted.oddSkips.push(row);
  }
  // Of several totals, none is known to be of the whole list.
  if (skipped.filter(({ total }) => total !== undefined).length > 1) for (const row of skipped) row.total = undefined;
  return sorted;
}

function isSumOf(rows: SourceRow[], index: number, sum: number): boolean {
  return rows.length > 1 && sum > 1 && sum === rows.reduce((all, { cells }) => all + (Number(cells[index]) || 0), 0);
}
