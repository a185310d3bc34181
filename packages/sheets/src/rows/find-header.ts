import { isPhoneLike } from '../cells/phones';
import { CHILDREN, COMPANION, MONEY, NAME, NOT_GUESTS, PERSON } from '../columns/header-words';
import { headerWords, readHeader } from '../columns/read-header';
import { startsWithGivenName } from '../words/known-names';
import { isCircle, isListHeading, isNamedFamily } from '../words/people-words';
import { shareOf } from '../words/words';

const ROWS_SEARCHED = 60;

function isData(cell: string): boolean {
  return isPhoneLike(cell) || /^[\d.,/: -]+$|\S@\S+\.\w/.test(cell.slice(0, 200));
}

export interface HeaderScore {
  /** Cells that read as headers, less those that read as data. */
  score: number;
  namesGuests: boolean;
  listsThings: boolean;
}

export function scoreHeader(row: string[]): HeaderScore {
  const cells = row.filter(Boolean);
  let score = 0;
  let namesGuests = false;
  let namesPeople = false;
  let things = false;
  for (const cell of cells) {
    if (isData(cell) || (startsWithGivenName(cell) && !cell.includes('?') && !/^will you/i.test(cell))) {
      score -= 1;
      continue;
    }
    const { kind, words, rank } = readHeader(cell);
    const thing = NOT_GUESTS.test(words) && words.split(' ').length <= 3;
    things ||= thing && !(cell === cells[0] && numbersTheRows(cells));
    const isName = kind === 'firstName' || kind === 'label' || (kind === 'name' && (rank > 1 || cells.length > 1));
    namesGuests ||= isName;
    namesPeople ||=
      (isName && PERSON.test(words)) || ['firstName', 'lastName', 'companions', 'rsvp', 'table'].includes(kind);
    const isValue =
      !isName && (/^(?:mesa|table) \d+$/.test(words) || isNamedFamily(cell) || (isCircle(cell) && words.includes(' ')));
    if ((kind !== 'unknown' || thing || MONEY.test(words)) && !isValue) score += 1;
  }
  return { score, namesGuests, listsThings: things && !(namesPeople && namesGuests) && score > 1 };
}

/** A first column called "Item", beside names and no prices, only numbers the rows. */
function numbersTheRows(cells: string[]): boolean {
  const [first, ...others] = cells.map(headerWords);
  return (
    first === 'item' &&
    others.some((words) => NAME.test(words.split(' ', 1)[0] ?? '')) &&
    !others.some((words) => MONEY.test(words))
  );
}

/** The index of the row that names the columns, if any does. */
export function findHeaderRow(rows: string[][]): number | undefined {
  const filled: { row: string[]; index: number; width: number }[] = [];
  for (let index = 0; index < rows.length && filled.length < ROWS_SEARCHED; index++) {
    const row = rows[index] ?? [];
    if (row.length > 0) filled.push({ row, index, width: row.filter(Boolean).length });
  }
  let best: { index: number; merit: number } | undefined;
  for (const [place, { row, index, width }] of filled.entries()) {
    const below = filled.slice(place + 1);
    const { score, namesGuests, listsThings } = scoreHeader(row);
    // Once rows of guests have begun, a later header belongs to a second table.
    if (best && best.merit >= 3 && score < 1) break;
    let merit = 0;
    if (width === 1) {
      const narrow = shareOf(below, (other) => other.width > 1) < 0.5;
      if (namesGuests && narrow && place < 6) merit = /^list/i.test(row.join('')) ? 1 : 1.5;
    } else if (namesGuests && score > 0) merit = score + 2;
    else if (score >= 2 && score >= width * 0.6 && !repeatsBelow(row, below)) merit = score;
    else if (row.every((cell) => cell === '' || isListHeading(cell)) && place < 6) merit = 2;
    if (listsThings) merit = Math.min(merit, 1.2);
    if (merit > (best?.merit ?? 0)) best = { index, merit };
  }
  return best?.index;
}

function repeatsBelow(row: string[], below: { row: string[] }[]): boolean {
  return shareOf(below, (other) => row.some((cell, index) => cell !== '' && other.row[index] === cell)) > 0.15;
}

/** For headers in words that we do not know: text above a column of phones or numbers. */
export function standsAboveData([first = [], ...rows]: string[][]): boolean {
  if (first.some(isData) || first.some(startsWithGivenName) || first.filter(Boolean).length < 2) return false;
  return first.some((cell, index) => {
    const values = rows.slice(0, 50).flatMap((row) => row[index] || []);
    return cell !== '' && !/\d/.test(cell) && values.length > 0 && shareOf(values, isData) >= 0.8;
  });
}

/** Headers, completed from a row above that spans them: "Acompanhante" over "Nome" and "Idade". */
export function headersAt(rows: string[][], index: number): string[] {
  const row = rows[index] ?? [];
  const above = rows[index - 1] ?? [];
  if (above.filter(Boolean).length < 2 || above.some(isData)) return row;
  let span = '';
  return Array.from({ length: Math.max(row.length, above.length) }, (_, column) => {
    span = above[column] || (row[column] ? span : '');
    const own = row[column] ?? '';
    const words = headerWords(span);
    const isList = isCircle(span) && row.filter((cell) => cell === own).length > 1;
    if (own && isList && readHeader(own).kind === 'name') return `${own} (${span})`;
    return own && !COMPANION.test(words) && !CHILDREN.test(words) ? own : `${span} ${own}`.trim();
  });
}

/** Where a table without a header starts: after a few narrower rows that an empty one sets apart, or else at 0. */
export function findFirstDataRow(rows: string[][]): number {
  const blank = rows.slice(0, 8).findIndex((row, index) => row.length === 0 && index > 0);
  const above = rows.slice(0, Math.max(blank, 0)).filter((row) => row.length > 0);
  const below = rows.slice(blank + 1, blank + 50).filter((row) => row.length > 0);
  const isTitle = (row: string[]): boolean =>
    shareOf(below, (other) => other.length > row.length) > 0.6 &&
    !row.some((cell) => isPhoneLike(cell) || startsWithGivenName(cell) || isListHeading(cell));
  return above.length > 0 && above.every(isTitle) ? blank + 1 : 0;
}
