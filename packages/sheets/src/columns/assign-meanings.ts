import type { ColumnMeaning } from '@guestlist/domain';
import { isBlank, readRsvp } from '../cells/answers';
import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { isListHeading, isNamedFamily, isNameLike, isSide } from '../words/people-words';
import { shareOf, wordsOf } from '../words/words';
import { byRank, withMeaning, type Column } from './column';
import { judgeColumn } from './judge-column';
import { readHeader } from './read-header';

const SAMPLE_SIZE = 300;

/** One column for each that has a header or a value, with the meaning that fits it beside the others. */
export function assignMeanings(headers: string[], rows: string[][], country: string): Column[] {
  const columns = collectColumns(headers, rows);
  for (const column of columns) column.meaning = judgeColumn(column, country);
  dropSideNotes(columns, rows.length);
  settleNames(columns);
  if (headers.length === 0) guessWithoutHeaders(columns);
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
  const isSummary = beside.some(({ header, values }) =>
    [header, ...values.slice(0, 5)].some((text) => sums.test(wordsOf(text))),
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

function peopleScore({ values }: Column): number {
  const distinct = new Set(values).size / (values.length || 1);
  const names = shareOf(values, (value) => isNameLike(value) && !isSide(value) && !readRsvp(value));
  return names < 0.5 ? 0 : names * distinct + shareOf(values, startsWithGivenName) + Math.min(values.length, 20) / 20;
}

function settleNames(columns: Column[]): void {
  const all = withMeaning(columns, 'name', 'firstName', 'middleName', 'lastName');
  const own = all.filter(({ clue, values }) => !clue.standIn && values.length > 0);
  if (withMeaning(own, 'name', 'firstName').length > 0) {
    for (const column of all) {
      // In Portugal, "apelido" is the surname.
      const surname = column.clue.words === 'apelido' && shareOf(column.values, startsWithSurname) >= 0.4;
      if (column.clue.standIn) column.meaning = surname ? 'lastName' : 'field';
      // "Assistant's name" beside a first name.
      else if (column.meaning === 'name' && column.clue.rank < 2 && withMeaning(own, 'firstName').length > 0)
        column.meaning = 'field';
    }
  }
  for (const column of columns) {
    const besideFirstName =
      withMeaning(columns, 'firstName').length > 0 && withMeaning(columns, 'lastName').length === 0;
    if (column.clue.words === 'family name' && besideFirstName) column.meaning = 'lastName';
  }
  const [best, ...others] = byRank(withMeaning(columns, 'name'));
  for (const column of others) column.meaning = otherNameColumn(column, best ?? column);
  // "Bringing anyone?", then "If so, what is their name?"
  for (const [place, column] of columns.entries()) {
    const asks =
      all.includes(column) &&
      column.meaning === 'field' &&
      !column.clue.standIn &&
      /\?|^(?:se|if|si) /i.test(column.header);
    if (asks && ['companions', 'companionCount'].includes(columns[place - 1]?.meaning ?? ''))
      column.meaning = 'companions';
  }
  if (withMeaning(columns, 'name', 'firstName').length > 0) return;

  const lists = columns.filter(
    ({ header, meaning, values }) =>
      meaning !== 'phone' &&
      isListHeading(header) &&
      shareOf(values, isNameLike) > 0.7 &&
      shareOf(values, isSide) < 0.5,
  );
  if (lists.length > 1) {
    for (const column of lists) column.meaning = 'name';
    return;
  }
  const [chosen] = [
    ...withMeaning(columns, 'field')
      .filter((column) => ['unknown', 'maybePhone'].includes(column.clue.kind) && peopleScore(column) > 0)
      .sort((a, b) => peopleScore(b) - b.index / 4 - (peopleScore(a) - a.index / 4)),
  ].filter(
    (column) =>
      withMeaning(columns, 'label', 'household').length === 0 || shareOf(column.values, startsWithGivenName) > 0.2,
  );
  const fallback = withMeaning(columns, 'label', 'household', 'lastName', 'group').find(
    ({ values }) => shareOf(values, (value) => isNameLike(value) && !isSide(value)) > 0.5,
  );
  const column = chosen ?? fallback ?? (columns.length === 1 ? columns[0] : undefined);
  if (column && column.meaning !== 'phone') column.meaning = 'name';
}

function otherNameColumn(column: Column, best: Column): ColumnMeaning {
  // The same header again starts a second list beside the first.
  if (column.clue.words === best.clue.words || (isListHeading(column.header) && isListHeading(best.header)))
    return 'name';
  const plural = /\b(?:guests|convidados|invitados|nomes|names|nombres|integrantes|membros|members)\b/;
  const sparse = column.values.length < best.values.length;
  if (plural.test(column.clue.words) || (sparse && /\bguest\b/.test(column.clue.words))) return 'companions';
  if (/\bguest\b/.test(best.clue.words) && best.values.length < column.values.length && column.index < best.index) {
    // "Name, Guest name": the second is whom they bring.
    best.meaning = 'companions';
    return 'name';
  }
  if (plural.test(best.clue.words) && column.index < best.index) return 'label';
  return 'field';
}

function guessWithoutHeaders(columns: Column[]): void {
  const [name] = withMeaning(columns, 'name');
  if (!name) return;
  const oneWord = ({ values }: Column): number => shareOf(values, (value) => !value.includes(' '));
  for (const column of withMeaning(columns, 'field')) {
    const { values } = column;
    if (shareOf(values, (value) => !/\d/.test(value) && value.length < 20 && readRsvp(value)) >= 0.9)
      column.meaning = 'rsvp';
    else if (shareOf(values, isNameLike) < 0.9 || column.index < name.index) continue;
    else if (shareOf(values, startsWithGivenName) >= 0.4) column.meaning = 'companions';
    else if (column.index === name.index + 1 && oneWord(name) > 0.6) column.meaning = 'lastName';
  }
  const [surname] = columns;
  if (
    surname &&
    surname.index === name.index - 1 &&
    oneWord(name) > 0.6 &&
    shareOf(surname.values, startsWithSurname) > 0.4
  ) {
    surname.meaning = 'lastName';
  }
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
  for (const column of withMeaning(columns, 'rsvp', 'band', 'table')) {
    const { slot, kind } = column.clue;
    if (slot && kind !== 'childNames' && !slots.has(slot)) column.meaning = 'field';
  }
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
