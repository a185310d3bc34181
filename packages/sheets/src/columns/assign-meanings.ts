import { isBlank, readYesNo } from '../cells/answers';
import { isNamedFamily, isNameLike } from '../words/people-words';
import { exactly, shareOf, wordsOf } from '../words/words';
import { settleUnknownCompanions, settleUnknownCounts } from './beside-names';
import { byRank, withMeaning, type Column } from './column';
import { NAME, NOT_GUESTS } from './header-words';
import { judgeColumn } from './judge-column';
import { readHeader } from './read-header';
import { guessWithoutHeaders, settleNames } from './settle-names';

const SAMPLE_SIZE = 300;
const IF_SO = '(?:(?:se sim|caso sim|if (?:yes|so)|si si) )?';
const HOW_MANY_OF_THEM = exactly(`${IF_SO}(?:[cq]uant[ao]s|how many)`);
const WHO_THEY_ARE = exactly(`${IF_SO}(?:quem|quien(?:es)?|whom?)(?: (?:e|sao|sera|is it|are they|will it be))?`);

/** One column for each that has a header or a value, with the meaning that fits it beside the others. */
export function assignMeanings(headers: string[], rows: string[][], country: string): Column[] {
  const columns = collectColumns(headers, rows);
  for (const column of columns) column.meaning = judgeColumn(column, country);
  dropSideNotes(columns, rows.length);
  settleNames(columns, rows);
  settleFollowUps(columns);
  settleCompanionDetails(columns);
  if (headers.length === 0) guessWithoutHeaders(columns);
  settleUnknownCompanions(columns, rows);
  settleUnknownCounts(columns, rows);
  settleLeadIds(columns);
  settleRowNumbers(columns, rows);
  settleGroups(columns, rows);
  settleRivals(columns);
  for (const column of withMeaning(columns, 'field')) if (column.values.length === 0) column.meaning = 'ignore';
  return columns;
}

export function collectColumns(headers: string[], rows: string[][]): Column[] {
  const values = headers.map((): string[] => []);
  for (const row of rows) {
    row.forEach((cell, index) => {
      const sample = (values[index] ??= []);
      if (sample.length < SAMPLE_SIZE && !isBlank(cell)) sample.push(cell);
    });
  }
  return values
    .map((sample, index): Column => {
      const header = headers[index]?.replace(/\s+/g, ' ') ?? '';
      return { index, header, clue: readHeader(header), values: sample, meaning: 'field' };
    })
    .filter(({ header, values: sample }) => header !== '' || sample.length > 0);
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

/** After "Bringing anyone?", a bare "How many?" or "If so, what is the name?" is about them. */
function settleFollowUps(columns: Column[]): void {
  for (const [place, column] of columns.entries()) {
    const before = columns[place - 1];
    if (!before || withMeaning([before], 'companions', 'companionCount', 'children').length === 0) continue;
    const { words, standIn, kind } = column.clue;
    const aboutChildren = before.meaning === 'children';
    // One header may span several columns of companions.
    const spanned = column.header === '' && column.meaning === 'field' && column.index === before.index + 1;
    if (spanned && before.meaning === 'companions' && shareOf(column.values, isNameLike) >= 0.5) {
      column.meaning = 'companions';
    } else if (
      column.meaning === 'field' &&
      (WHO_THEY_ARE.test(words) ||
        (kind === 'name' && !standIn && NAME.test(words) && /\?|^(?:se|if|si) /i.test(column.header)))
    ) {
      column.meaning = aboutChildren ? 'childNames' : 'companions';
    } else if (column.meaning === 'partySize' && HOW_MANY_OF_THEM.test(words)) {
      column.meaning = aboutChildren ? 'children' : 'companionCount';
      // The yes is one of those counted, not one more.
      if (aboutChildren && shareOf(before.values, (value) => readYesNo(value) !== undefined) > 0.9)
        before.meaning = 'field';
    }
  }
}

/** An "Idade" after a child's name, or a second "Sobrenome" after a companion's, is about that person. */
function settleCompanionDetails(columns: Column[]): void {
  let person: Column | undefined;
  for (const column of columns) {
    const { clue, meaning } = column;
    if (meaning === 'companions' || meaning === 'childNames') person = column;
    if (!person?.clue.slot || clue.slot) continue;
    const repeated = columns.some(
      (other) =>
        other.clue.words === clue.words && (other.index < column.index || (other !== column && meaning === 'band')),
    );
    const isDetail = ['band', 'rsvp', 'lastName', 'field'].includes(meaning) && clue.words !== '';
    if (!isDetail || !(repeated || (meaning === 'band' && person.meaning === 'childNames'))) {
      if (meaning !== 'phone') person = undefined;
      continue;
    }
    column.clue = { ...clue, slot: person.clue.slot };
    if (meaning === 'lastName') column.meaning = 'companionLastName';
  }
}

/** "ID do titular" points to a row's own id, or else is a key that the party shares. */
function settleLeadIds(columns: Column[]): void {
  const link = columns.find(({ clue, values }) => clue.kind === 'leadId' && values.length > 0);
  if (!link || withMeaning(columns, 'household').length > 0) return;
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

/** A "Nº" that counts up, but repeats or skips some rows on its way, numbers the invitations. */
function settleRowNumbers(columns: Column[], rows: string[][]): void {
  const [name] = withMeaning(columns, 'name', 'firstName');
  const column = columns.find(({ clue }) => clue.kind === 'rowNumber');
  if (!name || !column || withMeaning(columns, 'household', 'label').length > 0) return;
  const cells = rows.slice(0, SAMPLE_SIZE).flatMap((row) => (row[name.index] ? [row[column.index] ?? ''] : []));
  const numbers = cells.filter(Boolean).map(Number);
  const last = numbers.at(-1) ?? 0;
  const countsUp = numbers.every((number, place) => [0, 1].includes(number - (numbers[place - 1] ?? 0)));
  // Rows that were added at the end without a number say nothing.
  const numbered = cells.findLastIndex(Boolean) + 1;
  if (countsUp && last > 1 && numbered - last >= Math.max(2, numbered * 0.15)) column.meaning = 'household';
}

/** "Group" may hold households, and "Family" may hold whole sides: the sizes and the values tell. */
function settleGroups(columns: Column[], rows: string[][]): void {
  const names = withMeaning(columns, 'name', 'lastName');
  for (const column of withMeaning(columns, 'group', 'household')) {
    const { values, index, clue } = column;
    const meanSize = values.length / new Set(values.map(wordsOf)).size;
    if (column.meaning === 'household') {
      if (meanSize > 8 && clue.kind !== 'household') column.meaning = 'group';
    } else if (
      /^(?:grupo|group)(?: name)?$|^nome do grupo$/.test(clue.words) &&
      meanSize <= 6 &&
      withMeaning(columns, 'label', 'household', 'companions', 'companionCount').length === 0
    ) {
      const filled = rows.slice(0, SAMPLE_SIZE).filter((row) => row[index]);
      const namesItsPeople = (row: string[]): boolean => {
        const own = new Set(names.flatMap((name) => wordsOf(row[name.index] ?? '').split(' ')));
        return wordsOf(row[index] ?? '')
          .split(' ')
          .some((word) => word.length > 2 && own.has(word));
      };
      const isKey = (value = ''): boolean => /^\p{L}{0,3}[- ]?\d+$/u.test(value) || isNamedFamily(value);
      if (shareOf(filled, (row) => isKey(row[index]) || namesItsPeople(row)) >= 0.5) column.meaning = 'household';
    }
  }
}

/** Where only one column can hold a meaning, the others become custom fields, so that nothing is lost. */
function settleRivals(columns: Column[]): void {
  const slots = new Set(withMeaning(columns, 'companions', 'childNames').map(({ clue }) => clue.slot));
  const answers = withMeaning(columns, 'rsvp').some(({ clue }) => !clue.slot);
  for (const column of withMeaning(columns, 'rsvp', 'band', 'table')) {
    const { slot, kind } = column.clue;
    // Where guests give no answer of their own, "Partner attending" says whether there is a partner.
    if (
      slot &&
      column.meaning === 'rsvp' &&
      !answers &&
      shareOf(column.values, (value) => readYesNo(value) !== undefined) === 1
    )
      column.meaning = 'companions';
    else if (slot && kind !== 'childNames' && !slots.has(slot)) column.meaning = 'field';
  }
  const counts = withMeaning(columns, 'adults', 'partySize', 'companionCount');
  const parts = counts.filter(({ meaning, clue }) => meaning === 'adults' && clue.rank === 0);
  if (parts.length < counts.length) for (const column of parts) column.meaning = 'field';
  if (withMeaning(columns, 'name').length > 1) return;
  for (const meaning of [
    'rsvp',
    'table',
    'partySize',
    'household',
    'label',
    'group',
    'band',
    'charge',
    'firstName',
  ] as const) {
    const rivals = withMeaning(columns, meaning).filter(
      ({ clue }) => !clue.slot && !(meaning === 'rsvp' && clue.rank === 0),
    );
    for (const column of byRank(rivals).slice(1)) column.meaning = 'field';
  }
}
