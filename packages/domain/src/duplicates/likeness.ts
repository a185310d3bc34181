import { givenNamesOf } from '../search/nicknames';
import { isOneSlip, SHORTEST_WITH_SLIP } from '../search/slips';
import { soundsOf } from '../search/sounds';
import { isFiller, wordsOf } from '../search/words';

export const GENERATIONS = new Set(['junior', 'jr', 'filho', 'filha', 'neto', 'neta', 'sobrinho', 'ii', 'iii']);

/** The words that tell a name from another: "Dra. Ana de Souza" gives "ana" and "souza". */
export function tellingWords(name: string): string[] {
  const words = wordsOf(name);
  const telling = words.filter((word) => !isFiller(word));
  return telling.length > 0 ? telling : words;
}

/** Paulo and Paula, or Daniel and Daniela, are one letter apart and two people. */
export function differInGender(a: string, b: string): boolean {
  return a.replace(/[ao]$/, '') === b.replace(/[ao]$/, '');
}

interface Traits {
  sounds: string[];
  givenNames: string[];
}

/** Judges whether two words or names may be one person's. It remembers what it works out of each word. */
export class Likeness {
  private readonly traits = new Map<string, Traits>();

  /** Two words that are both established in a list (Maria, Marina) are not slips for each other. */
  constructor(private readonly isEstablished: (word: string) => boolean) {}

  /** Words that are alike share one of these. */
  keysOf(word: string): string[] {
    const { sounds, givenNames } = this.traitsOf(word);
    const shortened =
      word.length >= SHORTEST_WITH_SLIP ? Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1)) : [];
    return [word, ...sounds, ...givenNames, ...shortened];
  }

  words(a: string, b: string): boolean {
    if (a === b) return true;
    if (/\d/.test(a + b)) return false;
    if (this.soundsLike(a, b, 'sounds') || this.areNameAndNickname(a, b)) return true;
    return isOneSlip(a, b) && !differInGender(a, b) && !(this.isEstablished(a) && this.isEstablished(b));
  }

  areNameAndNickname(a: string, b: string): boolean {
    if (this.soundsLike(a, b, 'sounds')) return false;
    return this.soundsLike(a, b, 'givenNames') || this.soundsLike(b, a, 'givenNames');
  }

  /** The first words are alike, and the shorter name's other words are in the longer one, in order. */
  names(a: readonly string[], b: readonly string[]): boolean {
    const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
    if (!this.words(a[0] ?? '', b[0] ?? '') || (shorter.length === 1 && longer.length > 1)) return false;
    let found = 1;
    for (const word of longer.slice(1)) {
      const wanted = shorter[found];
      if (wanted !== undefined && this.words(wanted, word)) found++;
      else if (GENERATIONS.has(word)) return false;
    }
    return found === shorter.length;
  }

  private soundsLike(word: string, other: string, trait: keyof Traits): boolean {
    const sounds = this.traitsOf(other)[trait];
    return this.traitsOf(word).sounds.some((sound) => sounds.includes(sound));
  }

  private traitsOf(word: string): Traits {
    let traits = this.traits.get(word);
    if (!traits) {
      const sounds = soundsOf(word);
      this.traits.set(word, (traits = { sounds, givenNames: givenNamesOf(word, sounds[0] ?? '') }));
    }
    return traits;
  }
}

/** A word used this often in a list is taken to be spelt as meant. */
export const ESTABLISHED_USES = 3;
