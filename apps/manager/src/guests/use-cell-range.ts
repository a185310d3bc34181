import type { NamedPerson } from '@guestlist/domain';
import { useMemo, useRef, useState, type RefObject } from 'react';
import type { CellKeyboardEvent, CellMouseEvent, DataGridHandle } from 'react-data-grid';
import type { Sheet } from './use-steady-cursor';

/** The grid's own indexes, in which the first column is the check box. */
interface Place {
  rowIdx: number;
  idx: number;
}

const STEPS: Record<string, Place | undefined> = {
  ArrowUp: { rowIdx: -1, idx: 0 },
  ArrowDown: { rowIdx: 1, idx: 0 },
  ArrowLeft: { rowIdx: 0, idx: -1 },
  ArrowRight: { rowIdx: 0, idx: 1 },
};

interface CellRange {
  /** Missing while only the cursor's cell is chosen. */
  range?: Sheet;
  onMove: (position: { rowIdx: number; row?: NamedPerson; column?: { idx: number } }) => void;
  onMouseDown: (cell: unknown, press: CellMouseEvent) => void;
  onKeyDown: (key: CellKeyboardEvent) => void;
}

function between<Item>(items: Item[], one: number, other: number): Item[] {
  return items.slice(Math.min(one, other), Math.max(one, other) + 1);
}

function placeUnder({ target }: MouseEvent): Place | undefined {
  const cell = target instanceof Element ? target.closest('[role="gridcell"]') : null;
  if (!cell) return undefined;
  // These count from 1, and the titles are the first row.
  const rowIdx = Number(cell.parentElement?.getAttribute('aria-rowindex')) - 2;
  return { rowIdx, idx: Number(cell.getAttribute('aria-colindex')) - 1 };
}

/** A block of cells, chosen by dragging, with Shift, or with Ctrl+A. It is dropped when the rows are rearranged. */
export function useCellRange(grid: RefObject<DataGridHandle | null>, { rows, columns }: Sheet): CellRange {
  const cursor = useRef<Place>(undefined);
  const [chosen, setChosen] = useState<Sheet & { from: Place; to: Place }>();
  const corners = chosen?.rows === rows && chosen.columns === columns ? chosen : undefined;
  const range = useMemo(
    () =>
      corners && {
        rows: between(corners.rows, corners.from.rowIdx, corners.to.rowIdx),
        columns: between(corners.columns, corners.from.idx - 1, corners.to.idx - 1),
      },
    [corners],
  );

  function reach(to: Place | undefined, from = cursor.current): void {
    if (from && to && rows[to.rowIdx] && columns[to.idx - 1]) setChosen({ rows, columns, from, to });
  }

  return {
    range,
    onMove({ rowIdx, row, column }) {
      cursor.current = row && column?.idx ? { rowIdx, idx: column.idx } : undefined;
      setChosen(undefined);
    },
    onMouseDown(_, press) {
      const place = placeUnder(press.nativeEvent);
      if (press.button !== 0 || !place?.idx) return;
      if (press.shiftKey && cursor.current) {
        press.preventGridDefault();
        press.preventDefault();
        return reach(place);
      }
      setChosen(undefined);
      const follow = (moving: MouseEvent): void => reach(placeUnder(moving));
      addEventListener('mouseover', follow);
      addEventListener('mouseup', () => removeEventListener('mouseover', follow), { once: true });
    },
    onKeyDown(key) {
      const step = key.shiftKey ? STEPS[key.key] : undefined;
      const end = corners?.to ?? cursor.current;
      if (step && end) {
        const to = { rowIdx: end.rowIdx + step.rowIdx, idx: end.idx + step.idx };
        reach(to);
        grid.current?.scrollToCell(to);
      } else if ((key.ctrlKey || key.metaKey) && key.key.toLowerCase() === 'a') {
        reach({ rowIdx: rows.length - 1, idx: columns.length }, { rowIdx: 0, idx: 1 });
      } else return;
      key.preventGridDefault();
      key.preventDefault();
    },
  };
}
