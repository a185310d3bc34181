import { isOneSlip } from '../search/slips';
import { usualSound } from '../search/sounds';
import { isFiller, wordsOf } from '../search/words';

/** Longer names are compared by their start, which bounds the keys of one name. */
const MOST_WORDS = 6;

function nameWords(name: unknown): string[] {
  const words = typeof name === 'string' ? wordsOf(name) : [];
  return words.filter((word) => !isFiller(word)).slice(0, MOST_WORDS);
}

export function isFullName(name: unknown): boolean {
  return nameWords(name).length > 1;
}

/** Names that differ in one word, or in the order of their words, share one of these. */
export function likenessKeys(name: unknown): string[] {
  const words = nameWords(name);
  const without = (left: number): string =>
    words
      .filter((_, at) => at !== left)
      .sort()
      .join(' ');
  const abridged = words.map((word, at) => `${without(at)} ${word.charAt(0)}.`);
  const shortened = words.length > 1 ? words.map((_, at) => without(at)) : [];
  return words.length === 0 ? [] : [without(-1), ...abridged, ...shortened];
}

/** Whether one could be a correction of the other: a word respelled, added or moved. */
export function areNamesAlike(a: unknown, b: unknown): boolean {
  const [shorter = [], longer = []] = [nameWords(a), nameWords(b)].sort((x, y) => x.length - y.length);
  const unshared = shorter.filter((word) => !longer.includes(word));
  const [word] = unshared;
  if (word === undefined) return shorter.length > 0;
  const respells = (other: string): boolean =>
    !shorter.includes(other) && (isOneSlip(word, other) || usualSound(word) === usualSound(other));
  return unshared.length === 1 && shorter.length === longer.length && longer.some(respells);
}
