import { isNamedFamily } from '../words/people-words';
import { shareOf, wordsOf } from '../words/words';
import { namesListedGuests, namesTheLead } from './beside-names';
import { hasMeaning, nameColumn, SAMPLE_SIZE, withMeaning, type Column } from './column';
import { LEAD, TABLE } from './header-words';

// Columns that turn out to say which rows make one party.

/** "ID do titular" points to a row's own id, or else is a key that the party shares. */
export function settleLeadIds(columns: Column[]): void {
  const link = columns.find(({ clue, values }) => clue.kind === 'leadId' && values.length > 0);
  if (!link || hasMeaning(columns, 'household')) return;
  const ids = withMeaning(columns, 'field', 'ignore').find((column) => {
    const own = new Set(column.values);
    return (
      column !== link &&
      own.size === column.values.length &&
      shareOf(link.values.slice(0, 50), (id) => own.has(id)) > 0.7
    );
  });
  if (ids) {
    for (const roles of withMeaning(columns, 'companionOf')) roles.meaning = 'field';
    link.meaning = 'companionOf';
    link.idsAt = ids.index;
  } else if (new Set(link.values).size < link.values.length) link.meaning = 'household';
}

/** Whatever its header, a column may name each row's lead guest: on every row, or only on their companions'. */
export function settleLeadNames(columns: Column[], rows: string[][]): void {
  const name = nameColumn(columns);
  if (!name || hasMeaning(columns, 'label', 'companionOf')) return;
  const keys = withMeaning(columns, 'household');
  // A confirmation number that each person has for themselves joins nobody.
  if (keys.some(({ values }) => new Set(values).size < name.values.length)) return;
  const fields = withMeaning(columns, 'field').filter(
    ({ clue }) => !clue.slot && clue.kind !== 'firstName' && !TABLE.test(clue.words),
  );
  const onEveryRow = fields.find((column) => namesTheLead(column, name, rows));
  const link =
    onEveryRow ??
    fields.find(
      (column) =>
        LEAD.test(column.clue.words) &&
        namesListedGuests(column, name) &&
        rows.some((row) => row[name.index] && !row[column.index]),
    );
  if (!link) return;
  for (const key of keys) key.meaning = 'field';
  link.meaning = onEveryRow ? 'household' : 'companionOf';
}

/** A "Nº" that counts up, but repeats or skips some rows on its way, numbers the invitations. */
export function settleRowNumbers(columns: Column[], rows: string[][]): void {
  const name = nameColumn(columns);
  const column = columns.find(({ clue }) => clue.kind === 'rowNumber');
  if (!name || !column || hasMeaning(columns, 'household', 'label')) return;
  const cells = rows.slice(0, SAMPLE_SIZE).flatMap((row) => (row[name.index] ? [row[column.index] ?? ''] : []));
  const numbers = cells.filter(Boolean).map(Number);
  const last = numbers.at(-1) ?? 0;
  const countsUp = numbers.every((number, place) => [0, 1].includes(number - (numbers[place - 1] ?? 0)));
  // Rows that were added at the end without a number say nothing.
  const numbered = cells.findLastIndex(Boolean) + 1;
  if (countsUp && last > 1 && numbered - last >= Math.max(2, numbered * 0.15)) column.meaning = 'household';
}

/** "Group" may hold households, and "Family" may hold whole sides: the sizes and the values tell. */
export function settleGroups(columns: Column[], rows: string[][]): void {
  const names = withMeaning(columns, 'name', 'lastName');
  for (const column of withMeaning(columns, 'group', 'household')) {
    const { values, index, clue } = column;
    const meanSize = values.length / new Set(values.map(wordsOf)).size;
    if (column.meaning === 'household') {
      if (meanSize > 8 && clue.kind !== 'household') column.meaning = 'group';
    } else if (
      /^(?:grupo|group)(?: name)?$|^nome do grupo$/.test(clue.words) &&
      meanSize <= 6 &&
      !hasMeaning(columns, 'label', 'household', 'companions', 'companionCount')
    ) {
      const filled = rows.slice(0, SAMPLE_SIZE).filter((row) => row[index]);
      const namesItsPeople = (row: string[]): boolean => {
        const own = new Set(names.flatMap((name) => wordsOf(row[name.index] ?? '').split(' ')));
        return wordsOf(row[index] ?? '')
          .split(' ')
          .some((word) => word.length > 2 && own.has(word));
      };
      const isKey = (value = ''): boolean =>
        /^\p{L}{0,3}[- ]?\d+$|^(?=.*\d)[\w-]{8,}$/u.test(value) || isNamedFamily(value);
      if (shareOf(filled, (row) => isKey(row[index]) || namesItsPeople(row)) >= 0.5) column.meaning = 'household';
    }
  }
}
