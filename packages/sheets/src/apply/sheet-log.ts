import type {
  AccountCode,
  ColumnLayout,
  ReadingWarning,
  ReadingWarningCode,
  RowRole,
  RowSize,
} from '@guestlist/domain';
import { shorten, SHOWN_LENGTH } from '../words/shorten';

/** People who were added, or rows that were taken away, for one reason. */
export interface Tally {
  code: AccountCode;
  column?: ColumnLayout;
  people: number;
  rows: number[];
}

export const sizeDoubtCodes = ['people_mentioned', 'size_unknown', 'count_differs', 'bad_count'] as const;

/** A row whose head count may be wrong. */
export interface DoubtfulSize extends Omit<RowSize, 'people'> {
  code: (typeof sizeDoubtCodes)[number];
  text: string;
  column?: ColumnLayout;
  /** As it was read. */
  people: number;
  /** What each other reading would add, or take away. */
  more: number[];
  /** Those of the added who are named. Any who are on the list already add nothing. */
  names?: string[];
}

export type SkippedRole = Exclude<RowRole, 'guest' | 'companion'>;

/** What happened to each row of one sheet, and what the producer should know about it. */
export class SheetLog {
  readonly sheet: string;
  readonly warnings: ReadingWarning[] = [];
  readonly tallies: Tally[] = [];
  /** By row number. */
  readonly fates = new Map<number, { role: RowRole; people: number }>();
  /** Name cells that could hold one person or two, with how each was read. */
  readonly doubtfulNames: { row: number; text: string; split: boolean }[] = [];
  readonly doubtfulSizes: DoubtfulSize[] = [];
  /** For each party that names several people and also counts them: the count less the names. */
  readonly countGaps: number[] = [];

  constructor(sheet: string) {
    this.sheet = sheet;
  }

  warn(code: ReadingWarningCode, row?: number, value?: string, column?: ColumnLayout): void {
    this.warnings.push({
      code,
      sheet: this.sheet,
      row,
      column: column && shorten(column.header, SHOWN_LENGTH),
      value: value && shorten(value, SHOWN_LENGTH),
    });
  }

  /** A row counts as one person, who is taken away again if it gave nobody. */
  countRow(row: number, role: RowRole): void {
    this.#tally('rows', row, 1);
    const fate = this.fates.get(row);
    if (role === 'guest' || role === 'companion') this.fates.set(row, { role, people: (fate?.people ?? 0) + 1 });
    else {
      this.#tally(role, row, -1);
      if (!fate) this.fates.set(row, { role, people: 0 });
    }
  }

  /** Anyone whom a counted row gives after its first person. */
  countExtra(row: number, code: AccountCode, column: ColumnLayout | undefined): void {
    this.#tally(code, row, 1, column);
    const fate = this.fates.get(row);
    if (fate) fate.people += 1;
  }

  #tally(code: AccountCode, row: number, people: number, column?: ColumnLayout): void {
    let tally = this.tallies.find((each) => each.code === code && each.column === column);
    if (!tally) this.tallies.push((tally = { code, column, people: 0, rows: [] }));
    tally.people += people;
    if (tally.rows.at(-1) !== row) tally.rows.push(row);
  }
}
