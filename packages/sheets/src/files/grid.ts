import { limits, type ReadingFailure, type Separator } from '@guestlist/domain';

export interface Merge {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

/** One sheet as trimmed text. `rows[0]` is the spreadsheet's row 1, and rows may be short or empty. */
export interface Grid {
  name: string;
  hidden: boolean;
  rows: string[][];
  merges: Merge[];
  formatting: Formatting;
  /** Only for a text file. */
  separator?: Separator;
}

/** By row number, from 1. A look has the columns of the cells that show it. */
export interface Formatting {
  hidden: Set<number>;
  bold: Map<number, Set<number>>;
  struck: Map<number, Set<number>>;
}

export function noFormatting(): Formatting {
  return { hidden: new Set(), bold: new Map(), struck: new Map() };
}

export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

/** Unwinds a reading. `readGuestList` returns it as a result. */
export class Unreadable extends Error {
  readonly failure: ReadingFailure;

  constructor(failure: ReadingFailure) {
    super(failure.code);
    this.failure = failure;
  }
}

const MAX_COLUMNS = 2000;

/** A row with more filled cells is hardly a guest's, and such a file would take long to read. */
const MAX_FILLED_COLUMNS = 500;

export function checkFilledColumns(cellsInRow: number): void {
  if (cellsInRow > MAX_FILLED_COLUMNS) throw new Unreadable({ code: 'too_many_columns', limit: MAX_FILLED_COLUMNS });
}

export function checkSize(rows: number, columns: number): void {
  if (rows > limits.uploadRows) throw new Unreadable({ code: 'too_many_rows', limit: limits.uploadRows });
  if (columns > MAX_COLUMNS) throw new Unreadable({ code: 'too_many_columns', limit: MAX_COLUMNS });
}

/** A raw cell as text. Numbers keep every digit, and dates become ISO dates. */
export function cellText(value: unknown): string {
  if (typeof value === 'string') return (value.includes('\0') ? value.replaceAll('\0', '') : value).trim();
  if (typeof value === 'boolean') return String(value);
  if (typeof value === 'number') return String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
  return value instanceof Date && !Number.isNaN(value.getTime()) ? dateText(value) : '';
}

function dateText(date: Date): string {
  const iso = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  const time = iso.slice(11, 19).replace(/:00$/, '');
  // Spreadsheets store a time of day as a date at their epoch.
  if (date.getUTCFullYear() < 1900) return time;
  return time === '00:00' ? iso.slice(0, 10) : `${iso.slice(0, 10)} ${time}`;
}

export function rowText(cells: readonly unknown[]): string[] {
  const row: string[] = [];
  for (const cell of cells) row.push(cellText(cell));
  while (row.at(-1) === '') row.pop();
  return row;
}
