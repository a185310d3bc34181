import { isYesNo } from '../../cells/answers';
import { isPhoneLike } from '../../cells/phones';
import type { Formatting } from '../../files/grid';
import { startsWithGivenName } from '../../words/known-names';
import { isCircle, isListHeading, isNamedFamily, startsLikeAPerson } from '../../words/people-words';
import { remembering, shareOf } from '../../words/words';
import { CHILDREN, COMPANION, MONEY, NAME, NOT_GUESTS, PERSON } from './header-words';
import { headerWords, readHeader } from './read-header';

export const ROWS_SEARCHED = 60;
const ROWS_COMPARED = 25;

export const isData = remembering(
  (cell) =>
    isPhoneLike(cell) ||
    /^[\d.,/: -]+$|\S@\S+\.\w|^https?:|^\d{4}-\d\d-\d\d|^\d\d?\/\d\d?\/\d/.test(cell.slice(0, 200)),
);

/** A line that a programmer left in the file: "# check these names". */
export function isComment([first = '']: string[]): boolean {
  return /^# (?!of |de )\p{L}+\S* \S+ \S+ \S/iu.test(first);
}

function isSomeone(cell: string): boolean {
  return (
    startsWithGivenName(cell) &&
    !/[?_]|^will (?:you|attend|be)|^mark (?:if|as)/i.test(cell) &&
    readHeader(cell).kind === 'unknown'
  );
}

export interface HeaderScore {
  /** Cells that read as headers, less those that read as data. */
  score: number;
  namesGuests: boolean;
  listsThings: boolean;
}

/** What a row's words alone say. */
export function scoreHeader(row: string[]): HeaderScore {
  const cells = row.filter(Boolean);
  let score = 0;
  let namesGuests = false;
  let namesPeople = false;
  let things = false;
  for (const cell of cells) {
    if (isData(cell) || isSomeone(cell)) {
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
      !isName &&
      (/^(?:mesa|table) \d+$/.test(words) ||
        isNamedFamily(cell) ||
        isYesNo(cell) ||
        (isCircle(cell) && words.includes(' ')));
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

/** Above 0 where a cell is of another kind than those under it, whatever its words; below 0 where it is one of them. */
function contrast(cell: string, below: string[]): number {
  if (isData(cell) || isSomeone(cell)) return -0.5;
  if (below.length === 0) return 0;
  if (below.includes(cell) || (isYesNo(cell) && below.every(isYesNo))) return -1;
  if (!/\d/.test(cell) && shareOf(below, (value) => isData(value) || /\d/.test(value)) >= 0.8) return 1.2;
  if (shareOf(below, isYesNo) >= 0.8) return 1;
  const isOneWord = !cell.includes(' ');
  if (isOneWord && shareOf(below, (value) => value.includes(' ')) >= 0.8) return 0.6;
  if (/^\p{Ll}/u.test(cell) && shareOf(below, (value) => /^\p{Lu}/u.test(value)) >= 0.9) return 0.6;
  if (below.length >= 6 && new Set(below).size <= below.length / 3) return 0.6;
  return shareOf(below, startsLikeAPerson) >= 0.6 ? 0.3 : 0;
}

/** The rows that could name the columns, best first. A score above 0 beats having no header. */
export function headerCandidates(
  rows: string[][],
  bold?: Formatting['bold'],
  least = 0,
): { row: number; score: number }[] {
  const filled: { cells: string[]; row: number; width: number }[] = [];
  for (let index = 0; index < rows.length && filled.length < ROWS_SEARCHED; index++) {
    const cells = rows[index] ?? [];
    if (cells.length > 0 && !isComment(cells))
      filled.push({ cells, row: index + 1, width: cells.filter(Boolean).length });
  }
  const candidates: { row: number; score: number }[] = [];
  let guestsAbove = 0;
  for (const [place, { cells, row, width }] of filled.entries()) {
    const words = scoreHeader(cells);
    // Once rows of guests have begun, a later header belongs to a second table.
    if (words.score < 1 && candidates.some(({ score }) => score >= 3)) break;
    const isRepeat = (other: string[]): boolean =>
      words.namesGuests && shareOf(other.filter(Boolean), (cell) => cells.includes(cell)) > 0.7;
    const below = filled.slice(place + 1, place + 1 + ROWS_COMPARED).filter((other) => !isRepeat(other.cells));
    const wide = below.filter((other) => other.width > 1);
    const isNarrow = wide.length * 2 <= below.length;
    const compared = isNarrow ? below : wide;
    const shape = cells.reduce(
      (sum, cell, index) =>
        sum +
        (cell
          ? contrast(
              cell,
              compared.flatMap((other) => other.cells[index] || []),
            )
          : 0),
      0,
    );
    const look = bold?.has(row) && !bold.has(below[0]?.row ?? 0) ? 1 : 0;
    let score = -9;
    if (width > 1) {
      const covered = Math.min(1, cells.length / Math.max(1, wide[0]?.cells.length ?? 0));
      const lists = place < 6 && cells.every((cell) => cell === '' || isListHeading(cell));
      score =
        (words.score + shape + look + (lists ? 2 : 0)) * covered + (words.namesGuests && words.score > 0 ? 2 : -1);
      if (words.listsThings) score = Math.min(score, 2.9);
      else if (!words.namesGuests && rows[row]?.length === 0) score = Math.min(score, 2.5);
    } else if (isNarrow && place < 6 && words.namesGuests) score = /^list/i.test(cells.join('')) ? 2 : 2.9;
    else if (
      isNarrow &&
      (place === 0 || (place === 1 && rows[row - 2]?.length === 0)) &&
      !isListHeading(cells.join(''))
    )
      score = 2 * (shape + look) - 2.2;
    score -= Math.min(guestsAbove, words.namesGuests ? 2 : 9);
    // A template explains its columns in the row under the header.
    const above = candidates.at(-1);
    if (above?.row === row - 1 && above.score >= 4 && (filled[place - 1]?.width ?? 0) >= width)
      score = Math.min(score, above.score - 2);
    if (score > least) candidates.push({ row, score });
    if (width > 1 && score < 0 && width >= (wide[0]?.width ?? 0)) guestsAbove += 1;
  }
  return candidates.sort((a, b) => b.score - a.score);
}

/** The headers at a row, completed from a row above that spans them, or one below that divides them. */
export function headersAt(rows: string[][], row: number): { headers: string[]; firstRow: number } {
  const [above = [], own = [], under = []] = [rows[row - 2], rows[row - 1], rows[row]];
  if (divides(under, own, rows.slice(row + 1, row + ROWS_COMPARED)))
    return { headers: joined(own, under), firstRow: row + 2 };
  const isSpanned = above.filter(Boolean).length > 1 && !above.some(isData);
  return { headers: isSpanned ? joined(above, own) : [...own], firstRow: row + 1 };
}

/** "Sí" and "No" under "Confirmación": short words that the rows below do not repeat. */
function divides(under: string[], header: string[], below: string[][]): boolean {
  return (
    under.filter(Boolean).length > 1 &&
    !under[header.findIndex(Boolean)] &&
    under.some((cell, index) => cell && !header[index] && under[index - 1]) &&
    under.every(
      (cell, index) =>
        !cell ||
        (/\p{L}/u.test(cell) && !isData(cell) && !isSomeone(cell) && !below.some((other) => other[index] === cell)),
    )
  );
}

/** "Acompanhante" over "Nome" and "Idade". */
function joined(above: string[], row: string[]): string[] {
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

/** Where a table without a header starts: after a few narrower rows that an empty one sets apart, or else at row 1. */
export function findFirstDataRow(rows: string[][]): number {
  const blank = rows.slice(0, 8).findIndex((row, index) => row.length === 0 && index > 0);
  const above = rows.slice(0, Math.max(blank, 0)).filter((row) => row.length > 0);
  const below = rows.slice(blank + 1, blank + 50).filter((row) => row.length > 0);
  const isTitle = (row: string[]): boolean =>
    shareOf(below, (other) => other.length > row.length) > 0.6 &&
    !row.some((cell) => isPhoneLike(cell) || startsWithGivenName(cell) || isListHeading(cell));
  return above.length > 0 && above.every(isTitle) ? blank + 2 : 1;
}
