import type { ColumnMeaning } from '@guestlist/domain';
import { readRsvp } from '../cells/answers';
import type { SheetLog } from '../sheet-log';
import { shareOf } from '../words/words';
import { holdsOtherPeople, unexplained } from './beside-names';
import { withMeaning, type Column } from './column';
import { IDENTIFIER } from './header-words';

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
