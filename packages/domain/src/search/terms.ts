import type { NameLexicon, NameWord } from './name-lexicon';
import { givenNamesOf } from './nicknames';
import { isOneSlip, SHORTEST_WITH_SLIP, startsWithSlip } from './slips';
import { soundsOf } from './sounds';
import { isFiller } from './words';

/** How a typed word fits a word of the list, best first. Past `inside`, the word is only similar. */
export const Fit = { whole: 1, start: 2, inside: 3, sound: 4, nickname: 5, slip: 6, soundStart: 7, faint: 8 } as const;

/** A typed word, and the words of names that it fits. */
export interface Term {
  text: string;
  words: NameWord[];
  /** By word id: a `Fit`, or zero. */
  fits: Uint8Array;
}

const SHORTEST_INSIDE = 3;
const SHORTEST_FAINT = 5;

/** Which of a query's words this is. */
export type Position = 'only' | 'first' | 'later';

/**
 * How `typed` is found letter for letter in `word`, or zero. One or two letters beside other words are a word's start
 * ("maria s"), or the end of the word before ("ia silva"), and nothing else.
 */
export function literalFit(word: string, typed: string, position: Position): number {
  if (word.startsWith(typed)) return word.length === typed.length ? Fit.whole : Fit.start;
  if (position === 'only' || typed.length >= SHORTEST_INSIDE) return word.includes(typed) ? Fit.inside : 0;
  return position === 'first' && word.endsWith(typed) ? Fit.inside : 0;
}

export function readTerm(lexicon: NameLexicon, text: string, position: Position): Term {
  const { spellings } = lexicon;
  const term: Term = { text, words: [], fits: new Uint8Array(spellings.words.length) };

  function offer(word: NameWord, fit: number): void {
    if (fit === 0 || word.holders.length === 0) return;
    const known = term.fits[word.id];
    if (!known) term.words.push(word);
    // Beside another word, "cida" in Aparecida says more as a nickname than as four letters inside a name.
    if (!known || (known === Fit.inside && position !== 'only' && fit <= Fit.slip)) term.fits[word.id] = fit;
  }

  const startsOnly = position === 'later' && text.length < SHORTEST_INSIDE;
  for (const word of startsOnly ? spellings.startingWith(text) : spellings.containing(text)) {
    offer(word, literalFit(word.text, text, position));
  }
  if (text.length < 2 || /\d/.test(text)) return term;
  offerSimilar(lexicon, text, offer);
  const initial = spellings.get(text.charAt(0));
  if (initial && position !== 'only' && !isFiller(initial.text)) offer(initial, Fit.faint);
  return term;
}

/** Offers the best fits first. */
function offerSimilar(lexicon: NameLexicon, text: string, offer: (word: NameWord, fit: number) => void): void {
  const offerAll = (words: readonly NameWord[] | undefined, fit: number): void => words?.forEach((w) => offer(w, fit));
  const sounds = soundsOf(text);
  if (text.length > 2) for (const sound of sounds) offerAll(lexicon.sounds.get(sound)?.holders, Fit.sound);

  const givenNames = givenNamesOf(text, sounds[0] ?? '');
  for (const given of givenNames) offerAll(lexicon.sounds.get(given)?.holders, Fit.nickname);
  for (const sound of sounds) offerAll(lexicon.nicknames.get(sound), Fit.nickname);

  if (text.length >= SHORTEST_WITH_SLIP) {
    const near = lexicon.spellings.near(text);
    for (const word of near) if (isOneSlip(text, word.text)) offer(word, Fit.slip);
    for (const sound of sounds) {
      if (sound.length < SHORTEST_INSIDE) continue;
      for (const { holders } of lexicon.sounds.startingWith(sound)) offerAll(holders, Fit.soundStart);
    }
    if (text.length >= SHORTEST_FAINT)
      for (const word of near) if (startsWithSlip(word.text, text)) offer(word, Fit.faint);
    for (const sound of sounds) {
      if (sound.length < SHORTEST_FAINT) continue;
      for (const other of lexicon.sounds.near(sound))
        if (isOneSlip(sound, other.text)) offerAll(other.holders, Fit.faint);
    }
  }
  // Two nicknames of one name: Zé and Zeca.
  if (text.length > 2) for (const given of givenNames) offerAll(lexicon.nicknames.get(given), Fit.faint);
}
