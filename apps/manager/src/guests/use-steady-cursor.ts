import type { NamedPerson } from '@guestlist/domain';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { DataGridHandle } from 'react-data-grid';
import type { GuestColumn } from './columns';

export interface Sheet {
  rows: NamedPerson[];
  columns: GuestColumn[];
}

interface SteadyCursor extends Sheet {
  setEditing: (isEditing: boolean) => void;
  onMove: (position: { rowIdx: number; row?: NamedPerson; column?: { key: string; idx: number } }) => void;
}

/**
 * The grid's cursor is a pair of indexes, so a live change above it would send the next keys to someone else.
 * This holds the sheet still while a cell is being typed in, and otherwise moves the cursor with its person.
 */
export function useSteadyCursor(grid: RefObject<DataGridHandle | null>, latest: Sheet): SteadyCursor {
  const [isEditing, setEditing] = useState(false);
  const [{ rows, columns }, setSheet] = useState(latest);
  if (!isEditing && (rows !== latest.rows || columns !== latest.columns)) setSheet(latest);
  const cursor = useRef<{ personId: string; key: string; rowIdx: number; idx: number }>(undefined);

  useLayoutEffect(() => {
    const was = cursor.current;
    const element = grid.current?.element;
    if (!was || !element) return;
    // If the person is gone this is -1, the row of titles, where typing changes nobody.
    const rowIdx = rows.findIndex(({ person }) => person.id === was.personId);
    // The grid's first column is the check box.
    const idx = columns.findIndex(({ key }) => key === was.key) + 1;
    if (rowIdx === was.rowIdx && idx === was.idx) return;
    const { scrollTop, scrollLeft } = element;
    const shouldFocus = document.activeElement === document.body || element.contains(document.activeElement);
    grid.current?.setActivePosition({ idx, rowIdx }, { shouldFocus });
    // Focusing scrolls to the cursor, which the user may have scrolled away from.
    queueMicrotask(() => element.scrollTo(scrollLeft, scrollTop));
  }, [grid, rows, columns]);

  return {
    rows,
    columns,
    setEditing,
    onMove({ rowIdx, row, column }) {
      cursor.current = row && column && { personId: row.person.id, key: column.key, rowIdx, idx: column.idx };
    },
  };
}
