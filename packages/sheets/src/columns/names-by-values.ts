import { readRsvp } from '../cells/answers';
import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { isListHeading, isNameLike, isSide } from '../words/people-words';
import { shareOf } from '../words/words';
import { hasMeaning, wellFilled, withMeaning, type Column } from './column';
import { HALF_OF_A_COUPLE, NAME } from './header-words';

// Where no header names the guest, the values must.

function hasShapeOfFullName(text: string): boolean {
  return /^\p{Lu}.* \p{Lu}\S+$/u.test(text.slice(0, 200)) && !startsWithSurname(text);
}

function peopleScore({ values }: Column): number {
  const distinct = new Set(values).size / (values.length || 1);
  const names = shareOf(values, (value) => isNameLike(value) && !isSide(value) && !readRsvp(value));
  const personal = Math.max(shareOf(values, startsWithGivenName), shareOf(values, hasShapeOfFullName) * distinct * 0.6);
  return names < 0.5 ? 0 : names * distinct + personal + Math.min(values.length, 20) / 20;
}

function mayNameGuests({ clue, values }: Column): boolean {
  if (['unknown', 'maybePhone', 'rsvp'].includes(clue.kind)) return true;
  return NAME.test(clue.words) && shareOf(values, startsWithGivenName) > 0.2;
}

export function findNamesByValues(columns: Column[]): void {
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
  const candidates = withMeaning(columns, 'field').filter((column) => mayNameGuests(column) && peopleScore(column) > 0);
  const [chosen] = wellFilled(candidates)
    .sort((a, b) => peopleScore(b) - b.index / 4 - (peopleScore(a) - a.index / 4))
    .filter(
      (column) => !hasMeaning(columns, 'label', 'household') || shareOf(column.values, startsWithGivenName) > 0.2,
    );
  const fallback = withMeaning(columns, 'label', 'household', 'lastName', 'group').find(
    ({ values }) => shareOf(values, (value) => isNameLike(value) && !isSide(value)) > 0.5,
  );
  const column = chosen ?? fallback ?? (columns.length === 1 ? columns[0] : undefined);
  if (column && column.meaning !== 'phone') column.meaning = 'name';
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
