import { readCompanions } from '../cells/companions';
import { readCount } from '../cells/counts';
import type { SheetLog } from '../sheet-log';
import { isSameName } from '../words/people-words';
import { shareOf } from '../words/words';
import { hasMeaning, nameColumn, SAMPLE_SIZE, withMeaning, type Column } from './column';
import { INCLUDING_YOU, SURELY_WITH_GUEST } from './header-words';

/** Asks whether a count such as "Qtd" includes the guest, assuming what its values suggest. */
export function settleCounts(columns: Column[], rows: string[][], log: SheetLog): void {
  const [names] = withMeaning(columns, 'companions');
  if (names) names.repeatsGuest = repeatsGuest(names, columns, rows);
  for (const column of withMeaning(columns, 'partySize')) {
    const { words } = column.clue;
    if (column.chosen || column.values.length === 0 || INCLUDING_YOU.test(words) || SURELY_WITH_GUEST.test(words))
      continue;
    const compared = rows.slice(0, SAMPLE_SIZE).flatMap((row) => {
      const count = readCount(row[column.index] ?? '')?.people;
      const cell = row[names?.index ?? -1];
      const named = cell ? readCompanions(cell.slice(0, 2000)).people.length : 0;
      return count !== undefined && named > 0 && !names?.repeatsGuest ? [count === named] : [];
    });
    // Nobody is invited as a party of none, though someone who declined may be counted so.
    const zeros =
      shareOf(column.values, (value) => value === '0') >= 0.2 && !hasMeaning(columns, 'rsvp') && column.clue.rank > 0;
    const excludes = compared.length > 0 ? shareOf(compared, Boolean) > 0.6 : zeros;
    if (!log.ask('count_includes_guest', !excludes, column)) column.meaning = 'companionCount';
  }
  settleChildren(columns, rows, log);
  const total = withMeaning(columns, 'companionCount').find((column) => sumsOthers(column, columns, rows));
  if (total) total.sumsOthers = true;
}

function countAt(row: string[], { index }: Column): number {
  return readCount(row[index] ?? '')?.people ?? 0;
}

/** "Acompanhantes" beside "Adultos" and "Crianças" may count the same people again, with or without the guest. */
function sumsOthers(total: Column, columns: Column[], rows: string[][]): boolean {
  const parts = withMeaning(columns, 'adults', 'children', 'companionCount').filter((column) => column !== total);
  if (parts.length < 2) return false;
  const filled = rows.slice(0, SAMPLE_SIZE).filter((row) => countAt(row, total) > 0);
  const excess = (row: string[]): number => parts.reduce((sum, part) => sum + countAt(row, part), -countAt(row, total));
  const agreeing = hasMeaning(parts, 'adults') ? [0, 1] : [0];
  return agreeing.some((guest) => shareOf(filled, (row) => excess(row) === guest) >= 0.8);
}

/** Beside a count of children, a count that is not called a total may be of the adults alone. */
function settleChildren(columns: Column[], rows: string[][], log: SheetLog): void {
  const [size] = withMeaning(columns, 'partySize');
  const [children] = withMeaning(columns, 'children');
  if (!size || size.chosen || !children?.values.length || hasMeaning(columns, 'adults')) return;
  if (/\btotal\b/.test(size.clue.words)) return;
  const noRoom = rows
    .slice(0, SAMPLE_SIZE)
    .some(
      (row) =>
        countAt(row, size) > 0 &&
        countAt(row, children) >= countAt(row, size) &&
        countAt(row, children) + countAt(row, size) > 2,
    );
  if (!log.ask('count_includes_children', !noRoom, size)) size.meaning = 'adults';
}

/** One son may bear his father's name. When most rows repeat it, the column lists the guest too. */
function repeatsGuest(names: Column, columns: Column[], rows: string[][]): boolean {
  const guest = nameColumn(columns);
  const filled = rows.slice(0, SAMPLE_SIZE).filter((row) => row[names.index]);
  const repeats = (row: string[]): boolean =>
    readCompanions(row[names.index]?.slice(0, 2000) ?? '').people.some(({ name }) =>
      isSameName(row[guest?.index ?? -1], name),
    );
  return filled.length > 1 && shareOf(filled, repeats) > 0.6;
}
