import { tableLabel, type ListSection, type RowLayout, type TableLayout } from '@guestlist/domain';
import { undecorated } from '../../cells/remarks';
import { isCircle, isListHeading, isNamedFamily } from '../../words/people-words';
import type { Decider } from '../decider';

/** What a column's heading or a sheet's name says of everyone under it. */
export function sectionNamed(text: string): ListSection {
  if (!isListHeading(text) || /^(?:convidados|invitados|guests|lista.*|guests? list)$/i.test(text)) return {};
  return isCircle(text) ? { group: text } : { table: tableLabel(text) };
}

function headingIn(cells: string[]): ListSection {
  const text = undecorated(cells.find((cell) => /\p{L}/u.test(cell)) ?? '').replace(/:$/, '');
  if (/^(?:mesa|table)\b/i.test(text)) return { table: text };
  return isNamedFamily(text) ? { family: text } : { group: text || undefined };
}

/** The table with the producer's corrections to its rows, which come after all that was proposed. */
export function correctRows(table: TableLayout, cells: string[][], decider: Decider): TableLayout {
  const rows = new Map<number, RowLayout>();
  const set = (row: number, change: Partial<RowLayout>): unknown => rows.set(row, { ...rows.get(row), ...change, row });
  for (const each of table.rows) set(each.row, each);
  for (const { rows: numbers, role } of decider.pinned('rows')) {
    for (const row of numbers) {
      const proposed = rows.get(row);
      // A remark that is confirmed as no guest still heads nothing.
      const heads = role === 'heading' && proposed?.role !== 'text';
      set(row, {
        role,
        total: undefined,
        section: heads ? (proposed?.section ?? headingIn(cells[row - 1] ?? [])) : undefined,
      });
    }
  }
  for (const size of decider.pinned('sizes').flatMap(({ sizes }) => sizes)) {
    const isHere = size.nameColumn === undefined || table.columns.some(({ index }) => index === size.nameColumn);
    if (isHere) set(size.row, { size });
  }
  let { split } = table;
  for (const pin of decider.pinned('names')) {
    if (pin.rows) for (const row of pin.rows) set(row, { split: pin.split });
    else split = pin.split;
  }
  return { ...table, split, rows: [...rows.values()] };
}
