import { splitNames } from '../cells/names';
import { startsWithGivenName } from '../words/known-names';
import { isNamedFamily, isNameLike, isSameName, surnameOf } from '../words/people-words';
import { shareOf, wordsOf } from '../words/words';
import { hasMeaning, nameColumn, withMeaning, type Column } from './column';
import { COMES_WITH, MAYBE_COMPANION } from './header-words';
import type { HeaderKind } from './read-header';

// What a column's values say when they are held against the name in the same row.

const ROWS_COMPARED = 100;
/** A custom field with such a header is one for want of a better reading. */
const UNSETTLED = new Set<HeaderKind>(['unknown', 'name', 'firstName', 'rsvp', 'partySize', 'rowNumber']);

function pairsOf(name: Column, other: Column, rows: string[][]): [name: string, other: string][] {
  return rows.slice(0, ROWS_COMPARED).flatMap((row): [string, string][] => {
    const [own, value] = [row[name.index], row[other.index]];
    return own && value ? [[own.slice(0, 200), value.slice(0, 200)]] : [];
  });
}

/** Small numbers could be tables. They are head counts when they keep agreeing with the names beside them. */
function countsThePeople(column: Column, name: Column, rows: string[][]): boolean {
  if (!column.values.every((value) => /^\d\d?$/.test(value))) return false;
  const pairs = pairsOf(name, column, rows);
  const agreeing = pairs.filter(([text, count]) => {
    const { people } = splitNames(text);
    return isNamedFamily(text) || people.some(({ vague }) => vague)
      ? Number(count) > 1
      : Number(count) === people.length;
  });
  return agreeing.length >= pairs.length * 0.75 && agreeing.some(([, count]) => Number(count) > 1);
}

/** Each row names somebody new, who is not the guest again. */
export function namesOthers(column: Column, name: Column, rows: string[][]): boolean {
  const pairs = pairsOf(name, column, rows);
  const again = ([own, other]: [string, string]): boolean =>
    isSameName(own, other) || ` ${wordsOf(other)} `.includes(` ${wordsOf(own)} `);
  return new Set(column.values).size >= column.values.length * 0.7 && shareOf(pairs, again) < 0.2;
}

/** The column repeats one person's name on the rows of everyone who comes with them, their own among them. */
export function namesTheLead(column: Column, name: Column, rows: string[][]): boolean {
  const pairs = pairsOf(name, column, rows);
  const leads = new Set(pairs.flatMap(([own, lead]) => (isSameName(lead, own) ? wordsOf(lead) : [])));
  const followers = pairs.filter(([own, lead]) => !isSameName(lead, own));
  // The few hosts who invite everyone are no households, and neither is a copy of the name with a slip in it.
  const smallParties = leads.size >= pairs.length * 0.15 && followers.length >= pairs.length * 0.1;
  return smallParties && followers.some(([, lead]) => leads.has(wordsOf(lead)));
}

export function namesListedGuests(column: Column, name: Column): boolean {
  const listed = new Set(name.values.map(wordsOf));
  return shareOf(column.values.slice(0, ROWS_COMPARED), (value) => listed.has(wordsOf(value))) > 0.5;
}

/** Names other people: some by a common first name, or by the guest's surname. */
export function holdsOtherPeople(column: Column, name: Column, rows: string[][]): boolean {
  const isPerson = ([own, other]: [string, string]): boolean => {
    const surname = surnameOf(own) ?? '';
    return other.split(/[,;/|] ?/).some((part) => startsWithGivenName(part) || wordsOf(part).endsWith(` ${surname}`));
  };
  return (
    shareOf(column.values, isNameLike) > 0.7 &&
    shareOf(pairsOf(name, column, rows), isPerson) >= 0.3 &&
    namesOthers(column, name, rows)
  );
}

/** Under "Viene con", capitalised words are people even where no name is a common one. */
function comesWithNames({ clue, values }: Column): boolean {
  return COMES_WITH.test(clue.words) && shareOf(values, (value) => /^\p{Lu}/u.test(value) && isNameLike(value)) > 0.7;
}

/** "Vai com" or "Bringing" over people: companions, or hosts if they have rows of their own. */
export function settleUnknownCompanions(columns: Column[], rows: string[][]): void {
  const name = nameColumn(columns);
  if (!name) return;
  const members = withMeaning(columns, 'household').filter(({ clue }) => clue.kind === 'family');
  for (const column of [...unexplained(columns), ...members]) {
    if (!MAYBE_COMPANION.test(column.clue.words)) continue;
    if (namesListedGuests(column, name)) column.meaning = 'companionOf';
    else if (holdsOtherPeople(column, name, rows) || comesWithNames(column)) column.meaning = 'companions';
  }
}

/** A header in unknown words may still be over head counts. */
export function settleUnknownCounts(columns: Column[], rows: string[][]): void {
  const [name] = withMeaning(columns, 'name');
  if (!name || hasMeaning(columns, 'partySize', 'adults', 'companionCount')) return;
  const count = unexplained(columns).find((column) => countsThePeople(column, name, rows));
  if (count) count.meaning = 'partySize';
}

export function unexplained(columns: Column[]): Column[] {
  return withMeaning(columns, 'field').filter(
    ({ chosen, clue }) => !chosen && !clue.standIn && UNSETTLED.has(clue.kind),
  );
}
