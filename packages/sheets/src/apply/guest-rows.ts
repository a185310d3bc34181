import type { ColumnMeaning, ReadingWarningCode, RowRole, TableLayout } from '@guestlist/domain';
import { isBlank } from '../cells/answers';
import { isPhoneLike } from '../cells/phones';
import type { SheetLog, SkippedRole } from './sheet-log';
import { rowSummary, type SourceRow } from './source-rows';

/** What formulas and checkboxes show in a template's spare rows. */
const UNUSED_CELL = /^(?:0|false|falso)$/i;
/** A merged cell of one of these holds for each of its rows. */
const OF_EACH_ROW = new Set<ColumnMeaning>([
  'table',
  'group',
  'hostId',
  'rsvp',
  'band',
  'charge',
  'field',
  'lastName',
  'vip',
]);

const WARNINGS: Partial<Record<RowRole, ReadingWarningCode>> = {
  header: 'text_skipped',
  text: 'text_skipped',
  heading: 'heading_skipped',
  total: 'total_skipped',
  otherTable: 'other_table_skipped',
  repeated: 'repeat_skipped',
};

export function isSpareRow(cells: string[], columns: { index: number }[]): boolean {
  return columns.every(({ index }) => isBlank(cells[index] ?? '') || UNUSED_CELL.test(cells[index] ?? ''));
}

/** The rows that hold guests, each under its heading. The others are counted out. */
export function guestRows(rows: SourceRow[], table: TableLayout, log: SheetLog): SourceRow[] {
  const exceptions = new Map(table.rows.map((each) => [each.row, each]));
  const used = table.columns.filter(({ meaning }) => meaning !== 'ignore');
  const guests: SourceRow[] = [];
  let { section } = table;
  let afterBreak = true;
  const skip = ({ number, cells }: SourceRow, role: SkippedRole): void => {
    log.countRow(number, role);
    const code = WARNINGS[role];
    if (code) log.warn(code, number, rowSummary(cells));
  };
  for (const row of rows) {
    const { role, split, size, section: opened } = exceptions.get(row.number) ?? {};
    if (row.afterBlank && section.family) section = { ...section, family: undefined };
    if (row.afterBlank && section.rsvp && !afterBreak) section = { ...section, rsvp: undefined };
    // A family sits within the table, group or answer above it. Any other heading starts afresh.
    if (opened) section = { ...(opened.family ? section : table.section), ...opened };
    if (role && role !== 'guest' && role !== 'companion') {
      skip(row, role);
      afterBreak ||= row.afterBlank || role === 'heading' || role === 'total' || role === 'header';
    } else if (isSpareRow(row.cells, used) || (used.length === 1 && joinPhoneLine(guests.at(-1), row))) {
      skip(row, 'nameless');
    } else {
      const { number, cells, merged } = row;
      guests.push({ number, cells, merged, section, role, split, size, afterBlank: row.afterBlank || afterBreak });
      afterBreak = false;
    }
  }
  fillDown(guests, table);
  // Someone's last row takes the place of their first.
  const places = new Map<number, number>();
  for (const { row, role, againAt } of table.rows) {
    if (role === 'repeated' && againAt) places.set(againAt, places.get(row) ?? row);
  }
  const placeOf = ({ number }: SourceRow): number => places.get(number) ?? number;
  return places.size > 0 && table.parties.by === 'row' ? guests.sort((a, b) => placeOf(a) - placeOf(b)) : guests;
}

/** A typed list may put each phone on the line under its name. */
function joinPhoneLine(above: SourceRow | undefined, { number, cells }: SourceRow): boolean {
  const phone = cells.at(-1) ?? '';
  if (above?.number !== number - 1 || !isPhoneLike(phone) || isPhoneLike(above.cells.at(-1) ?? '')) return false;
  above.cells = above.cells.with(-1, `${above.cells.at(-1)} - ${phone}`);
  return true;
}

function fillDown(rows: SourceRow[], { columns, parties }: TableLayout): void {
  const hasMerges = rows.some(({ merged }) => merged);
  for (const { index, meaning, fillDown: always } of columns) {
    if (!always && !(hasMerges && OF_EACH_ROW.has(meaning))) continue;
    for (const [place, row] of rows.entries()) {
      const above = rows[place - 1]?.cells[index];
      if (!above || row.cells[index] || !(always || row.merged?.has(index))) continue;
      if (parties.column === index) row.merged = new Set(row.merged).add(index);
      row.cells = Array.from({ length: Math.max(row.cells.length, index + 1) }, (_, at) =>
        at === index ? above : (row.cells[at] ?? ''),
      );
    }
  }
}
