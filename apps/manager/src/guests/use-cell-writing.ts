import { useEvent, useTexts } from '@guestlist/client/react';
import type { NamedPerson } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import Papa from 'papaparse';
import { complain } from '../kit/toast';
import { cellsIn } from './clipboard-cells';
import { isEditable, type GuestColumn } from './columns';
import { freshRow } from './shown-people';
import { useListActions } from './use-list-actions';
import type { Sheet } from './use-steady-cursor';

interface Typed {
  row: NamedPerson | undefined;
  column: GuestColumn | undefined;
  text: string;
}

interface CellWriting {
  textOf: (column: GuestColumn, row: NamedPerson) => string;
  /** All of the cells are written, or none. */
  write: (cells: Typed[]) => void;
  fill: (block: Sheet, text: string) => void;
  copy: (block: Sheet) => string;
  /** One value fills the block. Several are laid out from its first cell. */
  paste: (block: Sheet, copied: string) => void;
}

/** Reading and writing the cells of `sheet` as text. `onEdit` hears whose parties are about to change. */
export function useCellWriting({ rows, columns }: Sheet, onEdit: (partyIds: Set<string>) => void): CellWriting {
  const t = useTexts(guestTexts);
  const { state } = useEvent();
  const actions = useListActions();

  function fresh(row: NamedPerson): NamedPerson {
    const { list } = state.getState();
    return list ? freshRow(list, row) : row;
  }
  const textOf: CellWriting['textOf'] = (column, row) => column.text(fresh(row));

  function write(cells: Typed[]): void {
    const edits = [];
    for (const { row, column, text } of cells) {
      if (!row || !column || text === textOf(column, row)) continue;
      if (!column.read || !isEditable(column, fresh(row))) {
        if (text.trim() === '') continue;
        return complain(t('notTypable', { field: column.label, name: row.person.name ?? row.party.name }));
      }
      const changes = column.read(text);
      if (typeof changes === 'string') return complain(changes);
      edits.push({ rows: [row] as const, changes });
    }
    if (edits.length === 0) return;
    onEdit(new Set(edits.map((edit) => edit.rows[0].party.id)));
    // One cell shows its own change, under the cursor.
    void actions.edit(edits, cells.length === 1 ? null : undefined);
  }

  const fill: CellWriting['fill'] = (block, text) =>
    write(block.rows.flatMap((row) => block.columns.map((column) => ({ row, column, text }))));

  function copy(block: Sheet): string {
    const shownIn = (column: GuestColumn, row: NamedPerson): string =>
      column.ofParty && row.person.id !== row.party.id ? '' : textOf(column, row);
    const lines = block.rows.map((row) => block.columns.map((column) => shownIn(column, row)));
    return Papa.unparse(lines, { delimiter: '\t' });
  }

  function paste(block: Sheet, copied: string): void {
    const lines = cellsIn(copied);
    const [only = '', second] = lines.flat();
    if (second === undefined) return fill(block, only);
    const below = rows.slice(rows.findIndex((row) => row === block.rows[0]));
    const beside = columns.slice(columns.findIndex((column) => column === block.columns[0]));
    const cells = lines.flatMap((line, down) =>
      line.map((text, across) => ({ row: below[down], column: beside[across], text })),
    );
    if (cells.some(({ row, column, text }) => !row || (!column && text !== ''))) complain(t('pastedTooMany'));
    else write(cells);
  }

  return { textOf, write, fill, copy, paste };
}
