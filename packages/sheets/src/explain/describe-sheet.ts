import type { MarkedRow, MarkedSheet, ReadSheet } from '@guestlist/domain';
import type { ResultSheet } from '../apply/apply-layout';
import { headCount } from '../apply/apply-sheet';
import { shorten } from '../words/shorten';

const ROWS_SAMPLED = 100;

export function describeSheet({ grid, layout, parties }: ResultSheet): ReadSheet {
  const { name, used, headerRow, firstRow, lastRow, tables } = layout;
  const rows = grid.rows.slice(firstRow - 1, firstRow + ROWS_SAMPLED);
  const samplesAt = (index: number): string[] =>
    [...new Set(rows.flatMap((cells) => cells[index] || []))].slice(0, 3).map((value) => shorten(value, 80));
  return {
    name,
    used,
    hidden: grid.hidden,
    headerRow: headerRow || undefined,
    lastRow,
    people: headCount(parties),
    columns: tables
      .flatMap(({ columns }) => columns)
      .sort((a, b) => a.index - b.index)
      .map((column) => ({ ...column, header: shorten(column.header, 200), samples: samplesAt(column.index) })),
    parties: tables[0]?.parties ?? { by: 'row' },
    seats: tables[0]?.seats ?? 'row',
  };
}

export function markSheet({ grid, layout: { name, headerRow, firstRow }, log }: ResultSheet): MarkedSheet {
  const rows = grid.rows.flatMap((cells, index): MarkedRow[] => {
    const row = index + 1;
    const role = row >= firstRow ? 'leftOut' : headerRow > 0 && row >= headerRow ? 'header' : 'text';
    return cells.length > 0 ? [{ row, cells, ...(log.fates.get(row) ?? { role, people: 0 }) }] : [];
  });
  return { name, rows };
}
