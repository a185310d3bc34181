import type { ColumnMeaning } from '@guestlist/domain';
import { isYesNo } from '../cells/answers';
import { shareOf, wordsOf } from '../words/words';
import { settleUnknownCompanions, settleUnknownCounts } from './beside-names';
import { byRank, collectColumns, SAMPLE_SIZE, withMeaning, type Column } from './column';
import { settleCompanionDetails, settleFollowUps } from './follow-ups';
import { NOT_GUESTS } from './header-words';
import { judgeColumn } from './judge-column';
import { guessWithoutHeaders } from './names-by-values';
import { settleGroups, settleLeadIds, settleLeadNames, settleRowNumbers } from './party-keys';
import { settleNames } from './settle-names';

const ONE_COLUMN_EACH: ColumnMeaning[] = [
  'rsvp',
  'table',
  'partySize',
  'household',
  'label',
  'group',
  'band',
  'charge',
  'firstName',
];

/** One column for each that has a header or a value, with the meaning that fits it beside the others. */
export function assignMeanings(headers: string[], rows: string[][], country: string): Column[] {
  const columns = collectColumns(headers, rows);
  for (const column of columns) column.meaning = judgeColumn(column, country);
  dropSideNotes(columns, rows.length);
  settleNames(columns, rows, country);
  settleFollowUps(columns);
  settleCompanionDetails(columns);
  if (headers.length === 0) guessWithoutHeaders(columns);
  settleUnknownCompanions(columns, rows);
  settleUnknownCounts(columns, rows);
  settleLeadIds(columns);
  settleLeadNames(columns, rows);
  settleRowNumbers(columns, rows);
  settleGroups(columns, rows);
  settleStrayDetails(columns);
  for (const column of outranked(columns)) column.meaning = 'field';
  for (const column of withMeaning(columns, 'field')) if (column.values.length === 0) column.meaning = 'ignore';
  return columns;
}

/** A few cells past an empty column are a summary beside the list: their "Total" is nobody's head count. */
function dropSideNotes(columns: Column[], rowCount: number): void {
  const gap = columns.findIndex((column, place) => place > 0 && column.index > (columns[place - 1]?.index ?? 0) + 1);
  const beside = gap < 0 ? [] : columns.slice(gap);
  const sums = /\b(?:total|totais|totals|resumo|resumen|summary|legenda|confirmados|pendentes)\b/;
  const isSummary = beside.some(
    ({ header, clue, values }) =>
      NOT_GUESTS.test(clue.words) || [header, ...values.slice(0, 5)].some((text) => sums.test(wordsOf(text))),
  );
  if (!isSummary || beside.some(({ meaning }) => meaning === 'phone')) return;
  if (
    beside.length > 1 &&
    beside.every(({ clue }) => clue.kind !== 'unknown') &&
    beside.some(({ values }) => values.length >= rowCount)
  )
    return;
  if (beside.length === 1 && (beside[0]?.values.length ?? 0) >= Math.min(rowCount, SAMPLE_SIZE) * 0.8) return;
  for (const column of beside) column.meaning = 'ignore';
}

/** An answer, age or table for a companion whom no column names. */
function settleStrayDetails(columns: Column[]): void {
  const slots = new Set(withMeaning(columns, 'companions', 'childNames').map(({ clue }) => clue.slot));
  const answers = withMeaning(columns, 'rsvp').some(({ clue }) => !clue.slot);
  for (const column of withMeaning(columns, 'rsvp', 'band', 'table')) {
    const { slot, kind } = column.clue;
    if (!slot) continue;
    // Where guests give no answer of their own, "Partner attending" says whether there is a partner.
    if (column.meaning === 'rsvp' && !answers && shareOf(column.values, isYesNo) === 1) column.meaning = 'companions';
    else if (kind !== 'childNames' && !slots.has(slot)) column.meaning = 'field';
  }
}

/** The columns whose meaning another holds better. They become custom fields, so that nothing is lost. */
function outranked(columns: Column[]): Column[] {
  const phones = withMeaning(columns, 'phone');
  const losers = phones.some(({ clue, values }) => clue.kind === 'phone' && values.length > 0)
    ? phones.filter(({ header, clue }) => header !== '' && !['phone', 'maybePhone'].includes(clue.kind))
    : [];
  const counts = withMeaning(columns, 'adults', 'partySize', 'companionCount');
  const parts = counts.filter(({ meaning, clue }) => meaning === 'adults' && clue.rank === 0);
  if (parts.length < counts.length) losers.push(...parts);
  // Lists side by side each have their own columns.
  if (withMeaning(columns, 'name').length > 1) return losers;
  const rivals = columns.filter(({ meaning, clue }) => !clue.slot && !(meaning === 'rsvp' && clue.rank === 0));
  return [...losers, ...ONE_COLUMN_EACH.flatMap((meaning) => byRank(withMeaning(rivals, meaning)).slice(1))];
}
