import { limits, type ReadParty, type SheetLayout } from '@guestlist/domain';
import { Unreadable, type Grid } from '../files/grid';
import { buildParty } from './build-party';
import { RowReader, type CellSettings, type Entry, type EntryPerson } from './entry';
import { readExportedEntry, unguardRow } from './exported-rows';
import { foldFamilyRows } from './family-rows';
import { fitLimits } from './fit-limits';
import { groupEntries } from './group-rows';
import { guestRows } from './guest-rows';
import { readEntry } from './read-entry';
import { SheetLog } from './sheet-log';
import { rowSummary, rowsWithin, sourceRows, type SourceRow } from './source-rows';

export interface AppliedSheet {
  parties: ReadParty[];
  log: SheetLog;
}

export function headCount(parties: ReadParty[]): number {
  return parties.reduce((sum, party) => sum + 1 + party.companions.length, 0);
}

export function checkHeadCount(people: number): void {
  if (people > limits.peoplePerEvent) throw new Unreadable({ code: 'too_many_people', limit: limits.peoplePerEvent });
}

/** Reads a sheet as its layout says. Nothing here or below it looks at what a header means. */
export function applySheet(grid: Grid, layout: SheetLayout, settings: CellSettings): AppliedSheet {
  const { headerRow, firstRow, exported, tables } = layout;
  const log = new SheetLog(grid.name);
  grid.rows.slice(0, (headerRow || firstRow) - 1).forEach((cells, index) => {
    if (cells.length > 0) log.warn('text_skipped', index + 1, rowSummary(cells));
  });
  const rows = sourceRows(grid, layout);
  if (exported && grid.separator) for (const row of rows) row.cells = unguardRow(row.cells);
  const parties = tables.flatMap((table) =>
    readTable(tables.length > 1 ? rowsWithin(rows, table.columns) : rows, new RowReader(table, settings, log)),
  );
  log.warnings.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { parties, log };
}

function readTable(rows: SourceRow[], reader: RowReader): ReadParty[] {
  const { table, log } = reader;
  let named = 0;
  const entries = guestRows(rows, table, log).map((row) => {
    const entry = readExportedEntry(row, reader) ?? readEntry(row, reader);
    checkHeadCount((named += entry.people.length));
    return entry;
  });
  let people = 0;
  const parties = groupEntries(foldFamilyRows(entries, reader), reader).flatMap((group) => {
    const built = buildParty(group, reader);
    countPeople(group, built?.people ?? [], built?.party.row, log);
    if (!built) return [];
    checkHeadCount((people += built.people.length));
    return reader.settings.headsOnly && built.people.length <= limits.companionsPerGuest
      ? built.party
      : fitLimits(built.party, log);
  });
  for (const { row, total } of table.rows) {
    if (total !== undefined && ![people, parties.length, people - parties.length].includes(total)) {
      log.warn('total_differs', row, String(total));
    }
  }
  return parties;
}

/** Books each person of a party to their row, or to the cell and the rule that added them. */
function countPeople(entries: Entry[], people: EntryPerson[], guestRow: number | undefined, log: SheetLog): void {
  const counted = new Set<number>();
  for (const { row, rule, column } of people) {
    if (counted.has(row)) log.countExtra(row, rule, column);
    else log.countRow(row, row === guestRow ? 'guest' : 'companion');
    counted.add(row);
  }
  for (const { source } of entries) if (!counted.has(source.number)) log.countRow(source.number, 'nameless');
}
