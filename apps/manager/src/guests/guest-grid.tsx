import 'react-data-grid/lib/styles.css';
import { useTexts } from '@guestlist/client/react';
import type { NamedPerson } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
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
import { CellEditor, NameCell, TextCell, type GridRow } from './cells';
import { isEditable, type GuestColumn } from './columns';
import styles from './guests.module.css';
import type { View } from './shown-people';
import { useCellRange } from './use-cell-range';
import { useCellWriting } from './use-cell-writing';
import { useSteadyCursor, type Sheet } from './use-steady-cursor';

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
  /** Hears of the rows that an edit made here is about to change. */
  onEdit: (personIds: string[]) => void;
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
  onEdit,
  ...sheet
}: Props): ReactElement {
  const t = useTexts(guestTexts);
  const grid = useRef<DataGridHandle>(null);
  const { rows, columns, setEditing, onMove } = useSteadyCursor(grid, sheet);
  const { range, ...choosing } = useCellRange(grid, { rows, columns });
  const { textOf, write, fill, copy, paste } = useCellWriting({ rows, columns }, (partyIds) =>
    onEdit(rows.filter(({ party }) => partyIds.has(party.id)).map(keyOf)),
  );
  const gridColumns = useMemo(() => {
    const inRange = new Set(range?.rows);
    const cellClass = (row: GridRow): string | undefined => (inRange.has(row) ? styles.inRange : undefined);
    const own = columns.map((column) => ({
      ...gridColumn(column, onOpen, setEditing),
      cellClass: range?.columns.includes(column) ? cellClass : undefined,
    }));
    return [SelectColumn, ...own];
  }, [columns, range, onOpen, setEditing]);
  // The grid's first column is the check box.
  const columnAt = (idx: number): GuestColumn | undefined => columns[idx - 1];

  const blockAt = (row: NamedPerson, idx: number): Sheet =>
    range ?? { rows: [row], columns: columns.filter((column) => column === columnAt(idx)) };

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
      if (clears) fill(blockAt(row, idx), '');
      return choosing.onKeyDown(key);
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
        onActivePositionChange={(position) => {
          onMove(position);
          choosing.onMove(position);
        }}
        onCellMouseDown={choosing.onMouseDown}
        onCellKeyDown={onKeyDown}
        onRowsChange={(changed, { indexes, column }) =>
          write(
            indexes.flatMap((index) => {
              const row = changed[index];
              return row?.typed === undefined ? [] : [{ row, column: columnAt(column.idx), text: row.typed }];
            }),
          )
        }
        onFill={({ columnKey, sourceRow, targetRow }) => {
          const column = columns.find(({ key }) => key === columnKey);
          return { ...targetRow, typed: column && textOf(column, sourceRow) };
        }}
        onCellCopy={({ row, column }, copying) => {
          copying.clipboardData.setData('text/plain', copy(blockAt(row, column.idx)));
          copying.preventDefault();
        }}
        onCellPaste={({ row, column }, pasting) => {
          paste(blockAt(row, column.idx), pasting.clipboardData.getData('text/plain'));
          return row;
        }}
      />
    </RowsContext>
  );
});
