import { readRsvp } from '../cells/answers';
import type { SheetLog } from '../sheet-log';
import { shareOf } from '../words/words';
import { holdsOtherPeople, unexplained } from './beside-names';
import { hasMeaning, nameColumn, type Column } from './column';
import { IDENTIFIER } from './header-words';

/** A custom field that looks like people, a count, answers or keys could change the reading, so the producer is told. */
export function warnOfDoubtfulFields(columns: Column[], rows: string[][], log: SheetLog): void {
  const name = nameColumn(columns);
  if (!name || hasMeaning(columns, 'personId')) return;
  const counted = hasMeaning(columns, 'partySize', 'adults', 'companionCount');
  for (const column of unexplained(columns)) {
    const { values } = column;
    const counts =
      !counted && !IDENTIFIER.test(column.clue.words) && shareOf(values, (value) => /^\d$/.test(value)) > 0.9;
    const people = holdsOtherPeople(column, name, rows);
    const answers =
      !hasMeaning(columns, 'rsvp') && shareOf(values, (value) => !/\d/.test(value) && readRsvp(value)) > 0.7;
    const parties = !hasMeaning(columns, 'household', 'label') && looksLikeKeys(values);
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
