import type { ColumnMeaning } from '@guestlist/domain';
import { readRsvp } from '../cells/answers';
import { splitNames } from '../cells/names';
import type { SheetLog } from '../sheet-log';
import { startsWithGivenName } from '../words/known-names';
import { isNamedFamily, isNameLike, isSameName } from '../words/people-words';
import { shareOf, wordsOf } from '../words/words';
import { withMeaning, type Column } from './column';
import { IDENTIFIER, MAYBE_COMPANION } from './header-words';

// What a column's values say when they are held against the name in the same row.

const ROWS_COMPARED = 100;

function pairsOf(name: Column, other: Column, rows: string[][]): [name: string, other: string][] {
  return rows.slice(0, ROWS_COMPARED).flatMap((row): [string, string][] => {
    const [own, value] = [row[name.index], row[other.index]];
    return own && value ? [[own.slice(0, 200), value.slice(0, 200)]] : [];
  });
}

/** Small numbers could be tables. They are head counts when they keep agreeing with the names beside them. */
export function countsThePeople(column: Column, name: Column, rows: string[][]): boolean {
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
  const again = ([own, other]: [string, string]): boolean => isSameName(own, other) || isSameName(other, own);
  return new Set(column.values).size >= column.values.length * 0.7 && shareOf(pairs, again) < 0.2;
}

/** The column repeats one person's name on the rows of everyone who comes with them, their own among them. */
export function namesTheLead(column: Column, name: Column, rows: string[][]): boolean {
  const pairs = pairsOf(name, column, rows);
  const leads = new Set(pairs.map(([, lead]) => lead));
  const listed = new Set(pairs.flatMap(([own, lead]) => (wordsOf(own) === wordsOf(lead) ? [lead] : [])));
  return leads.size < pairs.length && listed.size > leads.size / 2;
}

/** Names other people: some by a common first name, or by the guest's surname. */
function holdsOtherPeople(column: Column, name: Column, rows: string[][]): boolean {
  const isPerson = ([own, other]: [string, string]): boolean => {
    const surname = wordsOf(own).split(' ').slice(1).at(-1) ?? '';
    return other.split(/[,;/|] ?/).some((part) => startsWithGivenName(part) || wordsOf(part).endsWith(` ${surname}`));
  };
  return (
    shareOf(column.values, isNameLike) > 0.7 &&
    shareOf(pairsOf(name, column, rows), isPerson) >= 0.3 &&
    namesOthers(column, name, rows)
  );
}

/** "Vai com" or "Bringing" over people: companions, or hosts if they have rows of their own. */
export function settleUnknownCompanions(columns: Column[], rows: string[][]): void {
  const [name] = withMeaning(columns, 'name', 'firstName');
  if (!name) return;
  const members = withMeaning(columns, 'household').filter(({ clue }) => clue.kind === 'family');
  for (const column of [...unexplained(columns), ...members]) {
    if (!MAYBE_COMPANION.test(column.clue.words)) continue;
    const listed = new Set(name.values.map(wordsOf));
    if (shareOf(column.values.slice(0, ROWS_COMPARED), (value) => listed.has(wordsOf(value))) > 0.5)
      column.meaning = 'companionOf';
    else if (holdsOtherPeople(column, name, rows)) column.meaning = 'companions';
  }
}

/** A header in unknown words may still be over head counts. */
export function settleUnknownCounts(columns: Column[], rows: string[][]): void {
  const [name] = withMeaning(columns, 'name');
  if (!name || withMeaning(columns, 'partySize', 'adults', 'companionCount').length > 0) return;
  const count = unexplained(columns).find((column) => countsThePeople(column, name, rows));
  if (count) count.meaning = 'partySize';
}

/** A custom field that looks like people, a count, answers or keys could change the reading, so the producer is told. */
export function warnOfDoubtfulFields(columns: Column[], rows: string[][], log: SheetLog): void {
  const [name] = withMeaning(columns, 'name', 'firstName');
  if (!name || withMeaning(columns, 'personId').length > 0) return;
  const has = (...meanings: ColumnMeaning[]): boolean => withMeaning(columns, ...meanings).length > 0;
  const counted = has('partySize', 'adults', 'companionCount');
  for (const column of unexplained(columns)) {
    const { values } = column;
    const counts =
      !counted && !IDENTIFIER.test(column.clue.words) && shareOf(values, (value) => /^\d$/.test(value)) > 0.9;
    const people = holdsOtherPeople(column, name, rows);
    const answers = !has('rsvp') && shareOf(values, (value) => !/\d/.test(value) && readRsvp(value)) > 0.7;
    const parties = !has('household', 'label') && looksLikeKeys(values);
    if (counts || people || answers || parties) log.warn('column_doubtful', undefined, undefined, column);
  }
}

/** Codes that a few rows share. */
function looksLikeKeys(values: string[]): boolean {
  const keys = [...new Set(values)];
  const runs = values.filter((value, place) => value !== values[place - 1]);
  const few = keys.length < values.length && keys.length * 4 > values.length;
  // Plain numbers that come back further down are more likely amounts.
  const together = keys.length > 1 && runs.length === keys.length;
  return few && keys.every((key) => /\d/.test(key) && (together || /^(?=.*[a-z])[\w-]{4,}$/i.test(key)));
}

export function unexplained(columns: Column[]): Column[] {
  return withMeaning(columns, 'field').filter(
    ({ chosen, clue }) => !chosen && !clue.standIn && ['unknown', 'name', 'rsvp'].includes(clue.kind),
  );
}
