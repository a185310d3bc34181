import { differInGender, GENERATIONS } from '../duplicates/likeness';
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

/**
 * - `respelled`: one name written another way, with a word added, moved or spelled as it sounds;
 * - `slip`: a letter apart, which is a typing mistake or another name (Marta, Maria);
 * - `relative`: close in the way that a family's names are (Paula, Paulo; Marcos Reis, Marcos Reis Filho).
 */
export type NameLikeness = 'respelled' | 'slip' | 'relative';

/** Undefined for names that are not alike. */
export function compareNames(a: unknown, b: unknown): NameLikeness | undefined {
  const [shorter = [], longer = []] = [nameWords(a), nameWords(b)].sort((x, y) => x.length - y.length);
  const [word, ...unshared] = shorter.filter((each) => !longer.includes(each));
  const added = longer.filter((each) => !shorter.includes(each));
  if (shorter.length === 0 || unshared.length > 0) return undefined;
  const hasGeneration = added.some((each) => GENERATIONS.has(each));
  if (word === undefined) return hasGeneration || differInTitle(a, b) ? 'relative' : 'respelled';
  const [other] = added;
  if (other === undefined || shorter.length !== longer.length) return undefined;
  if (differInGender(word, other) || (hasGeneration && GENERATIONS.has(word))) return 'relative';
  if (usualSound(word) === usualSound(other)) return 'respelled';
  return isOneSlip(word, other) ? 'slip' : undefined;
}

/** "Sr. Prado" and "Sra. Prado". */
function differInTitle(a: unknown, b: unknown): boolean {
  const [first = '', second = ''] = [a, b].map((name) => wordsOf(String(name))[0]);
  return first !== second && isFiller(first) && isFiller(second);
}
