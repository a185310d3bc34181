import type { ColumnMeaning } from '@guestlist/domain';
import { isBlank } from '../cells/answers';
import { readHeader, type HeaderClue } from './read-header';

/** How many rows or values a guess is made from. */
export const SAMPLE_SIZE = 300;

export interface Column {
  index: number;
  /** Empty where the file has none. */
  header: string;
  clue: HeaderClue;
  /** The first filled cells, from which the meaning is judged. */
  values: string[];
  meaning: ColumnMeaning;
  /** The producer set the meaning. */
  chosen?: boolean;
  /** A companions column that lists the whole party, guest included. */
  repeatsGuest?: boolean;
  /** A count of companions that the other counts break down. */
  sumsOthers?: boolean;
  /** A "companion of" column that holds ids, not names: the index of the column with each person's own. */
  idsAt?: number;
}

export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

export function titleOf(column: Column): string {
  return column.header || columnLetter(column.index);
}

export function withMeaning(columns: readonly Column[], ...meanings: ColumnMeaning[]): Column[] {
  return columns.filter(({ meaning }) => meanings.includes(meaning));
}

/** The leftmost column that names the guest, whole or by first name. */
export function nameColumn(columns: readonly Column[]): Column | undefined {
  return withMeaning(columns, 'name', 'firstName')[0];
}

export function hasMeaning(columns: readonly Column[], ...meanings: ColumnMeaning[]): boolean {
  return withMeaning(columns, ...meanings).length > 0;
}

/** Best first; the leftmost among equals. */
export function byRank(columns: readonly Column[]): Column[] {
  const rank = (column: Column): number => (column.chosen ? 9 : column.values.length === 0 ? -1 : column.clue.rank);
  return columns.toSorted((a, b) => rank(b) - rank(a));
}

export function collectColumns(headers: string[], rows: string[][]): Column[] {
  const values = headers.map((): string[] => []);
  for (const row of rows) {
    row.forEach((cell, index) => {
      const sample = (values[index] ??= []);
      if (sample.length < SAMPLE_SIZE && !isBlank(cell)) sample.push(cell);
    });
  }
  return values
    .map((sample, index): Column => {
      const header = headers[index]?.replace(/\s+/g, ' ') ?? '';
      return { index, header, clue: readHeader(header), values: sample, meaning: 'field' };
    })
    .filter(({ header, values: sample }) => header !== '' || sample.length > 0);
}

/** Those that could name every row's guest: a column that is half empty beside a full one names somebody else. */
export function wellFilled(columns: readonly Column[]): Column[] {
  return columns.filter(({ values }) => columns.every((other) => values.length * 2 > other.values.length));
}
