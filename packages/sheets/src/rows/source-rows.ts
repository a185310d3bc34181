import type { Rsvp } from '@guestlist/domain';
import { withMeaning, type Column } from '../columns/column';
import type { Grid } from '../files/grid';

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

/** The filled rows from index `start` on, with what the sheet's merges say of each. */
export function sourceRows({ rows, merges }: Grid, start: number): SourceRow[] {
  const byIndex: (SourceRow | undefined)[] = rows.map((cells, index) =>
    index >= start && cells.length > 0
      ? { number: index + 1, cells, afterBlank: rows[index - 1]?.length === 0 }
      : undefined,
  );
  for (const { top, left, bottom, right } of merges) {
    const first = byIndex[top];
    if (!first) continue;
    if (right > left && first.cells.filter(Boolean).length === 1) first.spans = true;
    for (let index = top + 1; index <= bottom && index < rows.length; index++) {
      const row = byIndex[index];
      if (row) (row.merged ??= new Set()).add(left);
    }
  }
  return byIndex.filter((row) => row !== undefined);
}

/** Copies a merged cell into each of its rows, in the columns that describe a person. */
export function fillMerged(rows: SourceRow[], columns: Column[]): void {
  const personal = withMeaning(columns, 'table', 'group', 'rsvp', 'band', 'charge', 'field', 'lastName', 'vip');
  for (const [place, row] of rows.entries()) {
    if (!row.merged) continue;
    row.cells = row.cells.slice();
    for (const { index } of personal) {
      if (row.merged.has(index)) row.cells[index] = rows[place - 1]?.cells[index] ?? '';
    }
  }
}
