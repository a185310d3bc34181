import { isBlank } from '../cells/answers';
import { isPhoneLike } from '../cells/phones';
import { hasBullet } from '../cells/remarks';
import { SAMPLE_SIZE, withMeaning, type Column } from '../columns/column';
import type { SheetLog } from '../sheet-log';
import { shareOf } from '../words/words';
import { judgeRow, type RowSetting } from './not-guests';
import { rowSummary, type Section, type SourceRow } from './source-rows';

/** What formulas and checkboxes show in a template's spare rows. */
const UNUSED_CELL = /^(?:0|false|falso)$/i;

/** The rows that hold guests, each with its section, and the last grand total that the file states. */
export function keepGuestRows(
  rows: SourceRow[],
  columns: Column[],
  log: SheetLog,
  opening: Section = {},
): { guests: SourceRow[]; total?: { row: number; people: number } } {
  const names = withMeaning(columns, 'name', 'firstName', 'lastName').sort(
    (a, b) => Number(a.meaning === 'lastName') - Number(b.meaning === 'lastName'),
  );
  const [personId] = withMeaning(columns, 'personId');
  const nameAt = (row: SourceRow | undefined): number | undefined =>
    names.find(({ index }) => row?.cells[index])?.index;
  const nameOf = (row: SourceRow | undefined): string => row?.cells[nameAt(row) ?? -1] ?? '';
  const filledIn = (row: SourceRow): number[] =>
    columns
      .filter(({ index, meaning }) => meaning !== 'ignore' && !isBlank(row.cells[index] ?? ''))
      .map(({ index }) => index);
  const sample = rows.slice(0, SAMPLE_SIZE);
  const wideRows = sample.filter((row) => filledIn(row).length > 1);
  const wide = wideRows.length > 0 && wideRows.length >= sample.length / 2;
  const usual = {
    bulleted: shareOf(sample, (row) => hasBullet(nameOf(row))) >= 0.4,
    wide,
    upperCase: shareOf(wide ? wideRows : sample, (row) => !/\p{Ll}/u.test(nameOf(row))) >= 0.5,
    counted: withMeaning(columns, 'partySize', 'adults').some(({ index }) => wideRows.every((row) => row.cells[index])),
  };
  const holdsPeople = new Set(
    withMeaning(columns, 'companions', 'childNames', 'label', 'household').map(({ index }) => index),
  );

  const guests: SourceRow[] = [];
  const totals: { row: number; people: number }[] = [];
  let section = opening;
  let skipping = false;
  let afterBreak = false;
  let hasHeadings = false;
  for (const [place, row] of rows.entries()) {
    if (personId && row.cells[personId.index]) {
      guests.push(row);
      continue;
    }
    const filled = filledIn(row);
    // A heading or a total may sit in a column that is dropped, such as the row numbers.
    const at = nameAt(row) ?? filled[0] ?? row.cells.findIndex((cell) => /\p{L}/u.test(cell));
    if (at < 0 || (filled.length === 0 && at > (names[0]?.index ?? 0))) continue;
    if (filled.length > 0 && filled.every((index) => UNUSED_CELL.test(row.cells[index] ?? ''))) continue;
    const setting: RowSetting = {
      usual,
      text: row.cells[at] ?? '',
      inNameColumn: nameAt(row) !== undefined,
      others: filled.filter((index) => index !== at).map((index) => row.cells[index] ?? ''),
      afterBlank: row.afterBlank || afterBreak || place === 0,
      amongHeadings: hasHeadings,
      opensTable: guests.length === 0,
      spans: row.spans === true,
      next: rows[place + 1]?.afterBlank ? '' : nameOf(rows[place + 1]),
    };
    const above = guests.at(-1);
    if (columns.length === 1 && above?.number === row.number - 1 && isPhoneLike(setting.text)) {
      // A typed list may put each phone on the line under its name.
      above.cells = above.cells.with(at, `${above.cells[at]} - ${setting.text}`);
      continue;
    }
    const verdict = judgeRow(setting);
    const summary = (): string => rowSummary(row.cells);
    if (row.afterBlank && section.family) section = { ...section, family: undefined };
    if (row.afterBlank && section.rsvp && !afterBreak) section = { ...section, rsvp: undefined };
    skipping = verdict.kind === 'otherTable' || (skipping && !(verdict.kind === 'heading' && row.afterBlank));
    const startsParty =
      !setting.inNameColumn &&
      holdsPeople.has(at) &&
      verdict.kind === 'heading' &&
      !verdict.table &&
      !row.spans &&
      !verdict.group;
    if (skipping) log.warn('other_table_skipped', row.number, summary());
    else if (verdict.kind === 'total') {
      log.warn('total_skipped', row.number, summary());
      if (verdict.total !== undefined) totals.push({ row: row.number, people: verdict.total });
    } else if (verdict.kind === 'heading' && !startsParty) {
      log.warn('heading_skipped', row.number, summary());
      // A family sits within the table, group or answer above it. Any other heading starts afresh.
      section = verdict.family ? { ...section, family: verdict.family } : verdict;
    } else if (verdict.kind === 'text') log.warn('text_skipped', row.number, summary());
    else {
      // Where every other row has its count, one with nothing but a name stands out.
      if (verdict.kind === 'maybeHeading' && (hasHeadings || row.afterBlank || usual.counted))
        log.warn('maybe_heading', row.number, summary());
      const { number, cells, merged } = row;
      guests.push({ number, cells, merged, section, afterBlank: setting.afterBlank });
    }
    hasHeadings ||= verdict.kind === 'heading';
    afterBreak = guests.at(-1)?.number !== row.number;
  }
  return { guests, total: totals.length === 1 ? totals[0] : undefined };
}
