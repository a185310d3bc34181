import { nameColumn, withMeaning, type Column } from '../columns/column';
import { FAMILY } from '../columns/header-words';
import type { SheetLog } from '../sheet-log';
import { shareOf } from '../words/words';
import { fillMerged, type SourceRow } from './source-rows';

/** A table, group or surname that is written once, left of the names it heads, reads like a merged cell. */
export function fillWrittenOnce(guests: SourceRow[], columns: Column[], log: SheetLog): void {
  const name = nameColumn(columns);
  for (const column of withMeaning(columns, 'table', 'group', 'lastName')) {
    const { index, meaning } = column;
    if (!name || index > name.index || !guests[0]?.cells[index]) continue;
    // People without a surname are common, so only a "Family name" is taken to head its members.
    if (meaning === 'lastName' && !FAMILY.test(column.clue.words)) continue;
    const blanks = guests.filter((row) => !row.cells[index] && row.cells[name.index]);
    const values = guests.flatMap((row) => row.cells[index] || []);
    const repeats = shareOf([...values.keys()], (place) => values[place] === values[place - 1]);
    if (values.length < 2 || blanks.length < guests.length * 0.5 || repeats > 0.1) continue;
    if (!log.ask(meaning === 'lastName' ? 'blank_continues_party' : 'blank_repeats_above', true, column)) continue;
    for (const row of blanks) row.merged = new Set([...(row.merged ?? []), index]);
    fillMerged(guests, [column]);
  }
}
