import type { ColumnMeaning } from '@guestlist/domain';
import { readRsvp } from '../cells/answers';
import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { isListHeading, isNameLike, isSide } from '../words/people-words';
import { shareOf } from '../words/words';
import { namesOthers, namesTheLead } from './beside-names';
import { byRank, withMeaning, type Column } from './column';
import { HALF_OF_A_COUPLE, NAME } from './header-words';
import { headerWords, isFamilySurname } from './read-header';

function peopleScore({ values }: Column): number {
  const distinct = new Set(values).size / (values.length || 1);
  const names = shareOf(values, (value) => isNameLike(value) && !isSide(value) && !readRsvp(value));
  return names < 0.5 ? 0 : names * distinct + shareOf(values, startsWithGivenName) + Math.min(values.length, 20) / 20;
}

function mayNameGuests({ clue, values }: Column): boolean {
  if (['unknown', 'maybePhone', 'rsvp'].includes(clue.kind)) return true;
  return NAME.test(clue.words) && shareOf(values, startsWithGivenName) > 0.2;
}

/** Picks the column that names the guest, among several or from none. */
export function settleNames(columns: Column[], rows: string[][], country: string): void {
  const all = withMeaning(columns, 'name', 'firstName', 'middleName', 'lastName');
  const own = all.filter(({ clue, values }) => !clue.standIn && values.length > 0);
  if (withMeaning(own, 'name', 'firstName').length > 0) {
    for (const column of all) {
      // In Portugal, "apelido" is the surname.
      const surname =
        column.clue.words === 'apelido' && (country === 'PT' || shareOf(column.values, startsWithSurname) >= 0.4);
      if (column.clue.standIn) column.meaning = surname ? 'lastName' : 'field';
      // "Assistant's name" beside a first name.
      else if (column.meaning === 'name' && column.clue.rank < 2 && withMeaning(own, 'firstName').length > 0)
        column.meaning = 'field';
    }
  }
  if (withMeaning(columns, 'firstName').length > 0 && withMeaning(columns, 'lastName').length === 0) {
    const surname = columns.find(({ clue }) => clue.words === 'family name' || isFamilySurname(clue));
    if (surname) surname.meaning = 'lastName';
  }
  settleSecondFirstNames(columns, rows);
  const [first] = withMeaning(columns, 'firstName');
  for (const column of withMeaning(columns, 'name')) {
    if (first && first.index < column.index && isBroughtBy(first, column, rows)) column.meaning = 'companions';
  }
  const names = byRank(withMeaning(columns, 'name'));
  // Whatever its header, a column that is half empty beside a full one names somebody else.
  const best = names.find(({ values }) => names.every((other) => values.length * 2 > other.values.length)) ?? names[0];
  const others = names.filter((column) => column !== best);
  for (const column of others)
    column.meaning = followsCompanions(column, columns) ? 'companions' : otherNameColumn(column, best ?? column, rows);
  if (withMeaning(columns, 'name', 'firstName').length === 0) findNamesByValues(columns);
}

/** "Guest first name" after "First name" is whom they bring. Either way, a second person's surname is not the guest's. */
function settleSecondFirstNames(columns: Column[], rows: string[][]): void {
  const [first, ...later] = withMeaning(columns, 'firstName').filter(({ clue }) => !clue.standIn);
  const whose = ({ clue }: Column): string => clue.words.replace(/\b(?:first|last|given|names?|surname)\b| /g, '');
  for (const column of later) {
    if (!first || whose(column) === whose(first)) continue;
    const brought = isBroughtBy(first, column, rows);
    const [other = column] = brought ? [] : byRank([first, column]).slice(1);
    const slot = brought ? `companion ${whose(column)}` : undefined;
    for (const part of withMeaning(columns, 'firstName', 'middleName', 'lastName')) {
      if (whose(part) !== whose(other)) continue;
      part.clue = { ...part.clue, slot };
      part.meaning =
        !brought || part.meaning === 'middleName' ? 'field' : part === column ? 'companions' : 'companionLastName';
    }
  }
}

/** "Name, Guest name": the second is whom they bring. */
function isBroughtBy(left: Column, right: Column, rows: string[][]): boolean {
  return (
    /\b(?:guest|convidad[ao]|invitad[ao])\b/.test(right.clue.words) &&
    right.values.length <= left.values.length &&
    namesOthers(right, left, rows)
  );
}

function findNamesByValues(columns: Column[]): void {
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
  const couple = columns.filter(
    ({ clue, values }) => HALF_OF_A_COUPLE.test(clue.words) && shareOf(values, isNameLike) > 0.7,
  );
  if (couple.length === 2) {
    couple.forEach((column, place) => (column.meaning = place === 0 ? 'name' : 'companions'));
    return;
  }
  const [chosen] = withMeaning(columns, 'field')
    .filter((column) => mayNameGuests(column) && peopleScore(column) > 0)
    .sort((a, b) => peopleScore(b) - b.index / 4 - (peopleScore(a) - a.index / 4))
    .filter(
      (column) =>
        withMeaning(columns, 'label', 'household').length === 0 || shareOf(column.values, startsWithGivenName) > 0.2,
    );
  const fallback = withMeaning(columns, 'label', 'household', 'lastName', 'group').find(
    ({ values }) => shareOf(values, (value) => isNameLike(value) && !isSide(value)) > 0.5,
  );
  const column = chosen ?? fallback ?? (columns.length === 1 ? columns[0] : undefined);
  if (column && column.meaning !== 'phone') column.meaning = 'name';
}

/** A bare "Nome" after "Leva acompanhante?" is the companion's, unless it opens a second list with the same columns. */
function followsCompanions({ index, clue }: Column, columns: Column[]): boolean {
  const last = withMeaning(columns, 'companions', 'companionCount').at(-1)?.index ?? Infinity;
  return (
    last < index &&
    index - last <= 2 &&
    /^(?:nome|name|nombre)(?: completo)?$/.test(clue.words) &&
    columns.some((other) => other.index === index - 1)
  );
}

function otherNameColumn(column: Column, best: Column, rows: string[][]): ColumnMeaning {
  // The same header again starts a second list beside the first.
  const bare = ({ header }: Column): string => headerWords(header.replace(/\(.{4,}\)$/, ''));
  if (bare(column) === bare(best) || (isListHeading(column.header) && isListHeading(best.header))) return 'name';
  const plural = /\b(?:guests|convidados|invitados|nomes|names|nombres|integrantes|membros|members|todos|everyone)\b/;
  if (plural.test(column.clue.words)) return 'companions';
  const [left, right] = column.index < best.index ? [column, best] : [best, column];
  const rightMeaning = namesTheLead(left, right, rows)
    ? 'name'
    : isBroughtBy(left, right, rows)
      ? 'companions'
      : undefined;
  if (rightMeaning) {
    left.meaning = rightMeaning === 'name' ? 'household' : 'name';
    right.meaning = rightMeaning;
    return column.meaning;
  }
  if (plural.test(best.clue.words) && column.index < best.index) return 'label';
  return 'field';
}

/** Surnames, companions and answers, told by their values and their place beside the name. */
export function guessWithoutHeaders(columns: Column[]): void {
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
