import type { ListSection, RowLayout, SheetLayout } from '@guestlist/domain';
import type { Grid } from '../files/grid';

export interface SourceRow extends Pick<RowLayout, 'role' | 'split' | 'size'> {
  /** As the spreadsheet shows it. */
  number: number;
  cells: string[];
  afterBlank: boolean;
  /** Columns in which the cell is merged with the one above. */
  merged?: Set<number>;
  /** Its one cell is merged across columns. */
  spans?: boolean;
  section?: ListSection;
}

export type Region = Pick<SheetLayout, 'firstRow' | 'lastRow' | 'moves'>;

export function rowSummary(cells: string[]): string {
  return cells.filter(Boolean).join(' · ');
}

/** The region's filled rows, with what the sheet's merges say of each. */
export function sourceRows({ rows, merges }: Grid, { firstRow, lastRow, moves }: Region): SourceRow[] {
  const orders = new Map(moves.map(({ row, places }) => [row, places]));
  let places: number[] | undefined;
  const byIndex = rows.slice(0, lastRow).map((cells, index): SourceRow | undefined => {
    const number = index + 1;
    if (orders.has(number)) places = orders.get(number);
    if (number < firstRow || cells.length === 0) return undefined;
    return { number, cells: places ? moved(cells, places) : cells, afterBlank: rows[index - 1]?.length === 0 };
  });
  for (const { top, left, bottom, right } of merges) {
    const first = byIndex[top];
    if (!first || first.cells !== rows[top]) continue;
    if (right > left && first.cells.filter(Boolean).length === 1) first.spans = true;
    for (let index = top + 1; index <= bottom && index < byIndex.length; index++) {
      const row = byIndex[index];
      if (row) (row.merged ??= new Set()).add(left);
    }
  }
  return byIndex.filter((row) => row !== undefined);
}

function moved(cells: string[], places: number[]): string[] {
  const row = Array.from({ length: Math.max(...places) + 1 }, () => '');
  cells.forEach((cell, index) => (row[places[index] ?? row.length] = cell));
  return row;
}

/** The rows of one of several lists that stand side by side, with the other lists' cells emptied. */
export function rowsWithin(rows: SourceRow[], columns: { index: number }[]): SourceRow[] {
  const own = new Set(columns.map(({ index }) => index));
  return rows
    .filter(({ cells }) => columns.some(({ index }) => cells[index]))
    .map((row) => ({ ...row, cells: row.cells.map((cell, index) => (own.has(index) ? cell : '')) }));
}
