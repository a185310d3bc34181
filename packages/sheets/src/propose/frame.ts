import type { ColumnMeaning, RowLayout, SheetLayout } from '@guestlist/domain';
import { unguardRow } from '../apply/exported-rows';
import { sourceRows, type SourceRow } from '../apply/source-rows';
import type { Grid } from '../files/grid';
import { nameScores } from './columns/name-column';
import { Profile, sampleSize } from './columns/profile';
import { findSideNotes } from './columns/side-notes';
import { exportedMeanings } from './headers/export-headers';
import { readHeaders } from './headers/header-context';
import { findFirstDataRow, headersAt } from './headers/header-row';
import { findLaterTables } from './rows/later-tables';

/** What a sheet looks like under one choice of header row. */
export interface Frame extends Pick<SheetLayout, 'headerRow' | 'firstRow' | 'lastRow' | 'moves'> {
  /** Repeated headers, and tables of other things. */
  skipped: RowLayout[];
  /** The other rows. */
  rows: SourceRow[];
  columns: Profile[];
  sideNotes: Profile[];
  /** Points for naming the guests, for each column that is no side note. */
  nameScores: Map<Profile, number>;
  /** Only for one of our own exports. */
  exported?: ColumnMeaning[];
}

export function frameOf(grid: Grid, headerRow: number, lastRow: number | undefined): Frame {
  const { headers, firstRow } = headerRow
    ? headersAt(grid.rows, headerRow)
    : { headers: [], firstRow: findFirstDataRow(grid.rows) };
  let rows = sourceRows(grid, { firstRow, lastRow, moves: [] });
  const exported = exportedMeanings(headers, rows);
  const { moves, skipped } = exported ? { moves: [], skipped: [] } : findLaterTables(rows, headers);
  if (skipped.length > 0) {
    const numbers = new Set(skipped.map(({ row }) => row));
    rows = sourceRows(grid, { firstRow, lastRow, moves }).filter(({ number }) => !numbers.has(number));
  }
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), headers.length);
  const exact = exported && grid.separator ? unguardRow(headers) : headers;
  const titles = Array.from(
    { length: width },
    (_, index) => (exported ? exact[index] : headers[index]?.replace(/\s+/g, ' ')) ?? '',
  );
  const columns = readHeaders(titles)
    .map((clue, index) => new Profile(index, titles[index] ?? '', clue, rows, sampleSize(width)))
    .filter(({ header, values }) => header !== '' || values.length > 0);
  const sideNotes = findSideNotes(columns);
  const scores = nameScores(exported ? [] : columns.filter((column) => !sideNotes.includes(column)));
  return { headerRow, firstRow, lastRow, moves, skipped, rows, columns, sideNotes, nameScores: scores, exported };
}
