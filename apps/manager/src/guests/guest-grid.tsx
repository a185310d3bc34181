import 'react-data-grid/lib/styles.css';
import { useEvent, useTexts } from '@guestlist/client/react';
import type { NamedPerson } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import Papa from 'papaparse';
import { createContext, memo, useContext, useMemo, useRef, type ReactElement } from 'react';
import {
  DataGrid,
  renderCheckbox,
  Row,
  SelectColumn,
  type CellKeyboardEvent,
  type CellKeyDownArgs,
  type Column,
  type DataGridHandle,
  type RenderCheckboxProps,
  type Renderers,
} from 'react-data-grid';
import { complain } from '../kit/toast';
import { CellEditor, NameCell, TextCell, type GridRow } from './cells';
import { isEditable, type GuestColumn } from './columns';
import styles from './guests.module.css';
import { freshRow, type View } from './shown-people';
import { useListActions } from './use-list-actions';
import { useSteadyCursor } from './use-steady-cursor';

const ROW_HEIGHT = 30;
const RowsContext = createContext<readonly NamedPerson[]>([]);
const keyOf = ({ person }: NamedPerson): string => person.id;

interface Props {
  rows: NamedPerson[];
  columns: GuestColumn[];
  sort: View['sort'];
  selected: ReadonlySet<string>;
  onSort: (changes: Pick<View, 'sort'>) => void;
  onSelect: (personIds: ReadonlySet<string>) => void;
  onOpen: (partyId: string) => void;
}

interface Typed {
  row: NamedPerson | undefined;
  column: GuestColumn | undefined;
  text: string;
}

function PlacedName({
  row,
  rowIdx,
  onOpen,
}: {
  row: NamedPerson;
  rowIdx: number;
  onOpen: Props['onOpen'];
}): ReactElement {
  const above = useContext(RowsContext)[rowIdx - 1];
  return <NameCell row={row} continuesParty={above?.party.id === row.party.id} onOpen={onOpen} />;
}

function SelectBox(props: RenderCheckboxProps): ReactElement {
  const t = useTexts(guestTexts);
  return renderCheckbox({ ...props, 'aria-label': t(props.indeterminate === undefined ? 'select' : 'selectAll') });
}

const renderers: Renderers<GridRow, unknown> = {
  renderCheckbox: (props) => <SelectBox {...props} />,
  // Keyed by place and not by person, so that a new search rewrites the rows on screen rather than building others.
  renderRow: (_, props) => <Row key={props.rowIdx} {...props} />,
};

function gridColumn(column: GuestColumn, onOpen: Props['onOpen'], onEditing: (is: boolean) => void): Column<GridRow> {
  const { key, label, width } = column;
  return {
    key,
    name: label,
    // On a phone, the frozen names must leave room for the rest.
    width: Math.min(width, innerWidth / 2),
    frozen: key === 'name',
    resizable: true,
    sortable: true,
    headerCellClass: 'caps',
    editable: (row) => isEditable(column, row),
    editorOptions: { closeOnExternalRowChange: false },
    renderCell: ({ row, rowIdx }) =>
      key === 'name' ? (
        <PlacedName row={row} rowIdx={rowIdx} onOpen={onOpen} />
      ) : (
        <TextCell row={row} column={column} />
      ),
    renderEditCell: (props) => <CellEditor {...props} of={column} onEditing={onEditing} />,
  };
}

export const GuestGrid = memo(function GuestGrid({
  sort,
  selected,
  onSort,
  onSelect,
  onOpen,
  ...sheet
}: Props): ReactElement {
  const t = useTexts(guestTexts);
  const event = useEvent();
  const actions = useListActions();
  const grid = useRef<DataGridHandle>(null);
  const { rows, columns, setEditing, onMove } = useSteadyCursor(grid, sheet);
  const gridColumns = useMemo(
    () => [SelectColumn, ...columns.map((column) => gridColumn(column, onOpen, setEditing))],
    [columns, onOpen, setEditing],
  );
  // The grid's first column is the check box.
  const columnAt = (idx: number): GuestColumn | undefined => columns[idx - 1];

  function textOf(column: GuestColumn | undefined, row: NamedPerson): string | undefined {
    const { list } = event.state.getState();
    return list && column?.text(freshRow(list, row));
  }

  /** All of the cells are written, or none. */
  function write(cells: Typed[]): void {
    const edits = [];
    for (const { row, column, text } of cells) {
      if (!row || !column || text === textOf(column, row)) continue;
      if (!column.read || !isEditable(column, row)) {
        if (text.trim() === '') continue;
        return complain(t('notTypable', { field: column.label, name: row.person.name ?? row.party.name }));
      }
      const changes = column.read(text);
      if (typeof changes === 'string') return complain(changes);
      edits.push({ rows: [row], changes });
    }
    if (edits.length > 0) void actions.edit(edits, null);
  }

  function onKeyDown(cell: CellKeyDownArgs<GridRow>, key: CellKeyboardEvent): void {
    if (!cell.column || !cell.row) return;
    const { row, rowIdx } = cell;
    const { idx } = cell.column;
    const column = columnAt(idx);
    if (cell.mode === 'ACTIVE') {
      const opens = key.key === 'Enter' && (key.ctrlKey || key.metaKey);
      const clears = key.key === 'Delete' || key.key === 'Backspace';
      if (opens || clears || ((key.ctrlKey || key.metaKey) && /^[zy]$/i.test(key.key))) key.preventGridDefault();
      if (opens) onOpen(row.party.id);
      if (clears) write([{ row, column, text: '' }]);
      return;
    }
    if (key.key !== 'Enter' && key.key !== 'Tab') return;
    const reading = row.typed === undefined ? undefined : column?.read?.(row.typed);
    if (key.key === 'Tab' && typeof reading !== 'string') return;
    key.preventGridDefault();
    key.preventDefault();
    if (typeof reading !== 'string') {
      // Moving on saves the cell too.
      if (rowIdx + 1 < rows.length) grid.current?.setActivePosition({ idx, rowIdx: rowIdx + 1 }, { shouldFocus: true });
      else cell.onClose(true, true);
    } else if (key.target instanceof HTMLTextAreaElement) {
      // The editor stays open, with what was typed.
      key.target.setCustomValidity(reading);
      key.target.reportValidity();
    }
  }

  return (
    <RowsContext value={rows}>
      <DataGrid<GridRow, unknown, string>
        ref={grid}
        className={styles.grid}
        aria-label={t('grid')}
        columns={gridColumns}
        rows={rows}
        rowKeyGetter={keyOf}
        rowHeight={ROW_HEIGHT}
        renderers={renderers}
        selectedRows={selected}
        onSelectedRowsChange={onSelect}
        sortColumns={sort ? [{ columnKey: sort.key, direction: sort.descending ? 'DESC' : 'ASC' }] : []}
        onSortColumnsChange={(sorts) => {
          const last = sorts.at(-1);
          onSort({ sort: last && { key: last.columnKey, descending: last.direction === 'DESC' } });
        }}
        onActivePositionChange={onMove}
        onCellKeyDown={onKeyDown}
        onRowsChange={(changed, { indexes, column }) =>
          write(
            indexes.flatMap((index) => {
              const row = changed[index];
              return row?.typed === undefined ? [] : [{ row, column: columnAt(column.idx), text: row.typed }];
            }),
          )
        }
        onFill={({ columnKey, sourceRow, targetRow }) => ({
          ...targetRow,
          typed: textOf(
            columns.find(({ key }) => key === columnKey),
            sourceRow,
          ),
        })}
        onCellCopy={({ row, column }, copying) => {
          const text = textOf(columnAt(column.idx), row) ?? '';
          copying.clipboardData.setData('text/plain', Papa.unparse([[text]], { delimiter: '\t' }));
          copying.preventDefault();
        }}
        onCellPaste={({ row, column }, pasting) => {
          const top = rows.indexOf(row);
          const { data } = Papa.parse<string[]>(pasting.clipboardData.getData('text/plain').replace(/\r?\n$/, ''), {
            delimiter: '\t',
          });
          const overruns = data.some((line) =>
            line.some((text, across) => text !== '' && !columnAt(column.idx + across)),
          );
          if (overruns || top + data.length > rows.length) complain(t('pastedTooMany'));
          else
            write(
              data.flatMap((line, down) =>
                line.map((text, across) => ({ row: rows[top + down], column: columnAt(column.idx + across), text })),
              ),
            );
          return row;
        }}
      />
    </RowsContext>
  );
});
