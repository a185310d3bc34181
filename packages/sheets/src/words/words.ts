import { fold } from '@guestlist/domain';

/** No header, answer or heading is longer, and the patterns below stay quick. */
const MAX_LENGTH = 240;
const REMEMBERED = 2000;

/** Text as the vocabularies see it: folded words and numbers with one space between them. */
export const wordsOf = remembering((text): string => {
  const start = text.slice(0, MAX_LENGTH);
  if (/^[a-z\d]+(?: [a-z\d]+)*$/i.test(start)) return start.toLowerCase();
  return fold(/[\uFF01-\uFF5E]/.test(start) ? start.normalize('NFKC') : start)
    .replace(/\((?:s|as?|os?|es|ren)\)|['’]s\b/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
});

const wordAtStart = remembering((start) => wordsOf(start).split(' ', 1)[0] ?? '');

/** Quicker than `wordsOf` on a long list, since first names repeat where whole names do not. */
export function firstWord(text: string): string {
  const end = text.indexOf(' ');
  return wordAtStart(end < 0 ? text : text.slice(0, end)) || wordAtStart(text);
}

/** "guestName" and "notAttending", as programs write them, with a space between the words. */
export function splitCamelCase(text: string): string {
  return text.slice(0, MAX_LENGTH).replace(/(\p{L}\p{Ll})(\p{Lu}\p{Ll}|ID)/gu, '$1 $2');
}

function either(lists: string[]): string {
  return lists
    .flatMap((list) => list.split(','))
    .map((pattern) => pattern.trim().replace(/\s+/g, ' '))
    .join('|');
}

// Each of these takes comma-separated patterns, and tests the result of `wordsOf`.

export function containing(...lists: string[]): RegExp {
  return new RegExp(`\\b(?:${either(lists)})\\b`);
}

export function startingWith(...lists: string[]): RegExp {
  return new RegExp(`^(?:${either(lists)})\\b`);
}

export function exactly(...lists: string[]): RegExp {
  return new RegExp(`^(?:${either(lists)})$`);
}

/** Tests that every word is in the lists. */
export function madeOf(...lists: string[]): { test(words: string): boolean } {
  const word = exactly(...lists);
  return { test: (words) => words !== '' && words.split(' ').every((each) => word.test(each)) };
}

export const LINKING_WORDS =
  'd[aeo]s?, del, of, the, l[ao]s?, el, e, y, and, [ao]s?, n[ao]s?, em, en, in, para, for, from';

export function shareOf<T>(values: readonly T[], test: (value: T) => unknown): number {
  return values.length === 0 ? 0 : values.filter((value) => test(value)).length / values.length;
}

/** Lists repeat their answers and counts thousands of times. The result must not be changed by its user. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined || results.has(text)) return known as Result;
    const result = read(text);
    if (results.size >= REMEMBERED) results.clear();
    if (text.length <= MAX_LENGTH) results.set(text, result);
    return result;
  };
}
