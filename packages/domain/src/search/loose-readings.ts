import { DOUBT_COST, slotsWithAll } from './match-names';
import type { NameWord } from './name-lexicon';
import type { Reading } from './readings';
import { usualSound } from './sounds';
import { FULL_CHANGE, spellingDistance } from './spelling-distance';
import { emptyTerm, Fit, misspellingCost, type Term } from './terms';
import type { WordIndex } from './word-index';

const MOST_WORDS = 4;
const SHORTEST_WORD = 3;
const MOST_LETTERS_APART = 3;
const ALLOWED_FOR_A_LETTER = 4;
const MOST_ALLOWED = 2 * FULL_CHANGE;

/**
 * The query with one word taken loosely: "romildo costa" may mean Romualdo Costa. That word is compared only with the
 * names that have all the other words, which keeps the guesses few and quick.
 */
export function looseReadings(index: WordIndex, typed: Reading): Reading[] {
  const { terms } = typed;
  if (terms.length < 2 || terms.length > MOST_WORDS) return [];
  return terms.flatMap((term) => {
    const others = terms.filter((other) => other !== term);
    if (term.text.length < SHORTEST_WORD || /\d/.test(term.text)) return [];
    if (!others.some(({ text }) => text.length >= SHORTEST_WORD)) return [];
    const certain = terms.map((other) => (other === term ? term : wholeWordsOf(other)));
    const slots = slotsWithAll(
      certain.filter((other) => other !== term),
      index.names.length,
    );
    const loose = looseTerm(index, term.text, slots);
    if (loose.words.length === 0) return [];
    return [{ ...typed, terms: certain.map((each) => (each === term ? loose : each)), doubt: 1 }];
  });
}

function wholeWordsOf({ text, words, fits, costs }: Term): Term {
  const whole = { ...emptyTerm(text, fits.length), costs };
  for (const word of words) {
    const fit = fits[word.id];
    if (fit !== Fit.whole && fit !== Fit.sound) continue;
    whole.words.push(word);
    whole.fits[word.id] = fit;
  }
  return whole;
}

function looseTerm({ lexicon, names }: WordIndex, text: string, slots: readonly number[]): Term {
  const size = lexicon.spellings.words.length;
  const term = emptyTerm(text, size);
  const isWeighed = new Uint8Array(size);
  const sound = usualSound(text);

  function weigh(word: NameWord): void {
    isWeighed[word.id] = 1;
    const itsSound = lexicon.usualSounds[word.id] ?? '';
    if (word.text.length < SHORTEST_WORD || Math.abs(itsSound.length - sound.length) >= MOST_LETTERS_APART) return;
    const limit = Math.min(ALLOWED_FOR_A_LETTER * Math.max(text.length, word.text.length), MOST_ALLOWED);
    const bySound = spellingDistance(sound, itsSound, limit + FULL_CHANGE / 2);
    if (bySound === Infinity) return;
    const distance = Math.min(bySound + 1, spellingDistance(text, word.text, limit));
    if (distance > limit) return;
    term.words.push(word);
    term.fits[word.id] = Fit.faint;
    // The reading's doubt is this same misspelling, and is not paid for twice.
    term.costs[word.id] = misspellingCost(distance) - DOUBT_COST;
  }

  for (const slot of slots) {
    for (const { words } of names[slot] ?? []) for (const word of words) if (!isWeighed[word.id]) weigh(word);
  }
  return term;
}
