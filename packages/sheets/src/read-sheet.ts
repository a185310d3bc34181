import { limits, type ReadingChoices, type ReadParty } from '@guestlist/domain';
import { assignMeanings } from './columns/assign-meanings';
import { nameColumn, type Column } from './columns/column';
import { settleCounts } from './columns/count-question';
import { warnOfDoubtfulFields } from './columns/doubtful-fields';
import { splitBlocks, type Block } from './columns/side-by-side';
import { Unreadable, type Grid } from './files/grid';
import { buildParty } from './parties/build-party';
import { RowReader } from './parties/entry';
import { exportedColumns, readExportedEntry, unguardRow } from './parties/exported-rows';
import { foldFamilyRows } from './parties/family-rows';
import { fitLimits } from './parties/fit-limits';
import { groupEntries } from './parties/households';
import { readEntry } from './parties/read-entry';
import { findFirstDataRow, findHeaderRow, headersAt, scoreHeader, standsAboveData } from './rows/find-header';
import { keepGuestRows } from './rows/guest-rows';
import { keepGuestTables } from './rows/guest-tables';
import { fillMerged, rowSummary, sourceRows, type SourceRow } from './rows/source-rows';
import { fillWrittenOnce } from './rows/written-once';
import { SheetLog } from './sheet-log';

export interface SheetReading {
  name: string;
  hidden: boolean;
  headerRow?: number;
  /** Its header is that of a budget or the like. */
  listsThings: boolean;
  columns: Column[];
  parties: ReadParty[];
  log: SheetLog;
}

export function headCount(parties: ReadParty[]): number {
  return parties.reduce((sum, party) => sum + 1 + party.companions.length, 0);
}

export function checkHeadCount(people: number): void {
  if (people > limits.peoplePerEvent) throw new Unreadable({ code: 'too_many_people', limit: limits.peoplePerEvent });
}

/** Header, then column meanings, then the rows that are guests, then parties. */
export function readSheet(grid: Grid, country: string, choices: ReadingChoices): SheetReading {
  const log = new SheetLog(grid.name, choices.answers);
  const top = chooseHeader(grid, log);
  let headers = top === undefined ? [] : [...headersAt(grid.rows, top)];
  const firstRow = top === undefined ? findFirstDataRow(grid.rows) : top + 1;
  let rows = sourceRows(grid, firstRow);
  grid.rows.slice(0, top ?? firstRow).forEach((cells, index) => {
    if (cells.length > 0) log.warn('text_skipped', index + 1, rowSummary(cells));
  });

  const cellsOf = (some: SourceRow[]): string[][] => some.map(({ cells }) => cells);
  let columns = exportedColumns(headers, cellsOf(rows));
  if (columns && grid.plainText) {
    headers = unguardRow(headers);
    rows = rows.map((row) => ({ ...row, cells: unguardRow(row.cells) }));
    columns = exportedColumns(headers, cellsOf(rows));
  }
  if (!columns) {
    rows = keepGuestTables(rows, headers, log);
    // Totals and headings would blur the columns' values, but telling them apart takes the name column.
    const draft = assignMeanings(headers, cellsOf(rows), country);
    const start = rows.slice(0, 1000);
    const clean = splitBlocks(draft).length > 1 ? start : keepGuestRows(start, draft, new SheetLog('')).guests;
    columns = assignMeanings(headers, cellsOf([...clean, ...rows.slice(1000)]), country);
    if (!nameColumn(columns)) columns = draft;
  }
  for (const { sheet, index, meaning } of choices.columns ?? []) {
    const column = sheet === grid.name ? columns.find((other) => other.index === index) : undefined;
    if (column) Object.assign(column, { meaning, chosen: true });
  }
  settleCounts(columns, cellsOf(rows), log);
  warnOfDoubtfulFields(columns, cellsOf(rows), log);
  fillMerged(rows, columns);

  const blocks = splitBlocks(columns);
  const parties = blocks.flatMap((block) =>
    readBlock(blocks.length > 1 ? rowsOf(block, rows) : rows, block, country, log),
  );
  log.warnings.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  const { name, hidden } = grid;
  const headerRow = top === undefined ? undefined : top + 1;
  return { name, hidden, headerRow, listsThings: scoreHeader(headers).listsThings, columns, parties, log };
}

function chooseHeader({ rows }: Grid, log: SheetLog): number | undefined {
  const found = findHeaderRow(rows);
  if (found !== undefined) return found;
  const wide = rows.findIndex((cells) => cells.filter(Boolean).length > 1);
  // A plain list of names needs no header.
  if (wide < 0) return undefined;
  if (log.ask('first_row_is_header', standsAboveData(rows.slice(wide, wide + 50)))) return wide;
  log.warn('no_header');
  return undefined;
}

function rowsOf({ columns }: Block, rows: SourceRow[]): SourceRow[] {
  const own = new Set(columns.map(({ index }) => index));
  return rows
    .map((row) => ({ ...row, cells: row.cells.map((cell, index) => (own.has(index) ? cell : '')) }))
    .filter(({ cells }) => cells.some(Boolean));
}

function readBlock(rows: SourceRow[], { columns, section }: Block, country: string, log: SheetLog): ReadParty[] {
  const reader = new RowReader(columns, country, log);
  const { guests, total } = keepGuestRows(rows, columns, log, section);
  if (reader.columns('personId').length === 0) fillWrittenOnce(guests, columns, log);
  let people = 0;
  const entries = guests.map((row) => {
    const entry = readExportedEntry(row, reader) ?? readEntry(row, reader);
    checkHeadCount((people += entry.people.length));
    return entry;
  });
  people = 0;
  const parties = groupEntries(foldFamilyRows(entries, log), reader).flatMap((group) => {
    const party = buildParty(group, reader);
    if (!party) return [];
    checkHeadCount((people += headCount([party])));
    return fitLimits(party, log);
  });
  const companions = people - parties.length;
  if (total && ![people, parties.length, companions].includes(total.people)) {
    log.warn('total_differs', total.row, String(total.people));
  }
  return parties;
}
