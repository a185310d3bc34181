import { inFull, rowFinder, rowsNamedIn } from '../../apply/linked-rows';
import { SUFFIX } from '../../cells/couples';
import { isSameName } from '../../words/people-words';
import { remembering, shareOf, wordsOf } from '../../words/words';
import { spread, type Profile } from './profile';
import { mayBeName } from './shapes';

const PARTICLE = /^(?:d[aeo]s?|del|van|von|and|the|guest|family|familia)$/;

/** The words after the first that could be surnames. */
export const surnamesIn = remembering((name) =>
  wordsOf(name)
    .split(' ')
    .slice(/^[^ ,]+,/.test(name) ? 0 : 1)
    .filter((word) => word.length > 1 && !PARTICLE.test(word) && !SUFFIX.test(word)),
);

export function areKin(one: string, other: string): boolean {
  const theirs = surnamesIn(other);
  return surnamesIn(one).some((surname) => theirs.includes(surname));
}

/** What a column's texts are to the name in the same row. Each number is a share of them. */
export interface Beside {
  /** The same person again. */
  again: number;
  /** Someone else with the same surname. */
  kin: number;
  /** Someone else who has a row of their own. */
  listed: number;
  /** It repeats one person's name on the rows of all who come with them, their own among them. */
  namesTheLead: boolean;
}

export function besideNames(column: Profile, names: string[]): Beside {
  const pairs = spread(
    column.cells.flatMap((text, place) => (text && names[place] ? { text, own: names[place], place } : [])),
  ).filter(({ text }) => mayBeName(text));
  if (pairs.length === 0) return { again: 0, kin: 0, listed: 0, namesTheLead: false };
  const isAgain = ({ text, own }: { text: string; own: string }): boolean =>
    isSameName(own, text) ||
    ` ${wordsOf(text)} `.includes(` ${wordsOf(own)} `) ||
    (wordsOf(text).split(' ', 1)[0] === wordsOf(own).split(' ', 1)[0] && areKin(own, text) && !/^\S+\./.test(own));
  const others = pairs.filter((pair) => !isAgain(pair));
  const leads = new Set(pairs.filter(isAgain).map(({ text }) => wordsOf(text)));
  const find = finderOf(names);
  const listed = others.filter(({ text, place }) => rowsNamedIn(text, find).some((row) => row !== place));
  const ledRows = listed.filter(({ text }) => wordsOf(column.cells[find(text) ?? -1] ?? '') === wordsOf(text));
  return {
    again: 1 - others.length / pairs.length,
    kin: shareOf(pairs, (pair) => !isAgain(pair) && areKin(pair.own, pair.text)),
    // A few first names may be found in the list by chance.
    listed:
      (listed.length >= pairs.length * 0.6
        ? listed
        : listed.filter(({ text }) => rowsNamedIn(text, inFull(find)).length > 0)
      ).length / pairs.length,
    // The few hosts who invite everyone are no households, and neither is a copy of the name with a slip in it.
    namesTheLead:
      leads.size >= pairs.length * 0.15 && others.length >= pairs.length * 0.1 && ledRows.length > others.length / 2,
  };
}

const finders = new WeakMap<string[], ReturnType<typeof rowFinder>>();

function finderOf(names: string[]): ReturnType<typeof rowFinder> {
  const finder = finders.get(names) ?? rowFinder(names);
  finders.set(names, finder);
  return finder;
}
