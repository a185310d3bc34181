import { SAMPLE_SIZE, type Column } from '../columns/column';
import { isFamilySurname } from '../columns/read-header';
import { isSide } from '../words/people-words';
import { shareOf, wordsOf } from '../words/words';
import type { Entry, RowReader } from './entry';

const DITTO = /^(?:"|''|〃|idem|ditto|same|as above|mesm[ao]|acima)$/i;
const NO_KEY =
  /^(?:0|none|nenhuma?|ninguna?|sem (?:familia|grupo)|individual|avulso|solo|single|sozinh[ao]|outros?|others?)$/;

// Keys are folded words, so these cannot be one.
export const ABOVE = '<above>';
export const NEW = '<new>';

/** Decides how the household column works, asking where it could work either way. */
export function keyReader(entries: Entry[], reader: RowReader): (entry: Entry) => string | undefined {
  const surnames = reader.columns('lastName').filter(({ clue }) => isFamilySurname(clue));
  const column = [...reader.columns('household'), ...reader.columns('label'), ...surnames].find(
    ({ values }) => values.length > 0,
  );
  if (!column || reader.columns('personId').length > 0) return () => undefined;
  const textOf = (entry: Entry): string => entry.source.cells[column.index] ?? '';
  const keyOf = (entry: Entry): string | undefined => {
    const text = textOf(entry);
    if (DITTO.test(text)) return ABOVE;
    const words = wordsOf(text);
    if (
      !words ||
      NO_KEY.test(words) ||
      (column.clue.kind !== 'household' && column.meaning === 'household' && !column.chosen && isSide(text))
    )
      return undefined;
    // Ids may differ by case alone.
    return /\d/.test(words) && /\p{Ll}.*\p{Lu}|\d\p{Lu}.*\p{Ll}/u.test(text) ? `=${text}` : words;
  };
  const keys = entries.map(keyOf);
  const merges = entries.some(({ source }) => source.merged?.has(column.index));
  if (merges) return (entry) => keyOf(entry) && NEW;

  const hasBlanks = entries.some((entry) => textOf(entry) === '' && entry.people.length > 0);
  if (hasBlanks && reader.log.ask('blank_continues_party', blankMeansAbove(entries, keys, column), column)) {
    const apart = setApart(entries);
    return (entry) => ((textOf(entry) === '' && !apart.has(entry)) || keyOf(entry) === ABOVE ? ABOVE : NEW);
  }
  const filled = keys.filter(Boolean);
  const isId = column.clue.kind === 'household' || column.meaning === 'label';
  const repeats = new Set(filled).size < filled.length;
  return !repeats || isId || reader.log.ask('shared_value_is_party', !haveOwnSeats(entries, keys), column)
    ? keyOf
    : () => undefined;
}

/** Rows that share a key, but each count seats of their own, are parties already: the key is a side of the family. */
function haveOwnSeats(entries: Entry[], keys: (string | undefined)[]): boolean {
  const byKey = new Map<string, Entry[]>();
  entries.slice(0, SAMPLE_SIZE).forEach((entry, index) => {
    const key = keys[index];
    if (key) byKey.set(key, [...(byKey.get(key) ?? []), entry]);
  });
  const ownSeats = (group: Entry[]): boolean =>
    group.every(({ size }) => size) &&
    group.some(({ size }) => size !== group[0]?.size) &&
    group.some(({ size = 0, people }) => size > people.length);
  return (
    shareOf(
      [...byKey.values()].filter((group) => group.length > 1),
      ownSeats,
    ) > 0.5
  );
}

/** A list that writes the key on every member's row leaves it blank only for people who come alone. */
function blankMeansAbove(entries: Entry[], keys: (string | undefined)[], column: Column): boolean {
  const uses = new Map<string, number>();
  for (const key of keys) if (key) uses.set(key, (uses.get(key) ?? 0) + 1);
  const repeated = shareOf([...uses.values()], (count) => count > 1);
  if (repeated > 0.1 && keys.some((key, index) => key !== undefined && key === keys[index - 1])) return false;
  // Two families may share a surname, but not an id.
  const mayRepeat = column.clue.kind === 'household' ? 0 : 0.5;
  if (repeated > mayRepeat) return false;
  const blanks = entries.filter(({ source }) => !source.cells[column.index]);
  const ownCounts =
    shareOf(blanks, (entry) => entry.size !== undefined) > 0.5 && entries.some(({ size = 0 }) => size > 1);
  return keys[0] !== undefined && !ownCounts;
}

/** An empty row ends a household, unless the list is double-spaced or the surname carries on. */
function setApart(entries: Entry[]): Set<Entry> {
  if (shareOf(entries.slice(1), ({ source }) => source.afterBlank) > 0.8) return new Set();
  const surname = (entry: Entry | undefined): string | undefined =>
    wordsOf(entry?.people[0]?.name ?? '')
      .split(' ')
      .at(-1);
  return new Set(
    entries.filter((entry, index) => entry.source.afterBlank && surname(entry) !== surname(entries[index - 1])),
  );
}
