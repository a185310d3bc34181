import type { NameLexicon, NameWord } from './name-lexicon';
import { givenNamesOf } from './nicknames';
import { isOneSlip, SHORTEST_WITH_SLIP, startsWithSlip } from './slips';
import { soundsOf } from './sounds';
import { spellingDistance } from './spelling-distance';
import { isFiller } from './words';

/** How a typed word fits a word of the list, best first. Past `inside`, the word is only similar. */
export const Fit = { whole: 1, start: 2, inside: 3, sound: 4, nickname: 5, slip: 6, faint: 7 } as const;

/** A typed word, and the words of names that it fits. */
export interface Term {
  text: string;
  words: NameWord[];
  /** By word id: a `Fit`, or zero. */
  fits: Uint8Array;
  /** By word id: how unlikely it is that the typed word meant this one. */
  costs: Uint8Array;
}

export function emptyTerm(text: string, lexiconSize: number): Term {
  return { text, words: [], fits: new Uint8Array(lexiconSize), costs: new Uint8Array(lexiconSize) };
}

const Cost = { start: 16, sound: 16, misspelling: 22, nickname: 24, inside: 30, soundStart: 48, faint: 56 } as const;

export function misspellingCost(distance: number): number {
  return Math.min(Cost.misspelling + Math.round(1.5 * distance), Cost.faint);
}

/** A first word was typed to its end, so the less of the name it leaves out, the likelier the name. */
function literalCost(fit: number, lettersLeft: number, position: Position): number {
  if (fit === Fit.whole) return 0;
  if (fit === Fit.start) return Cost.start + (position === 'first' && lettersLeft > 1 ? 1 : 0);
  return position === 'only' ? Cost.faint : Math.min(Cost.inside + 8 * lettersLeft, Cost.faint);
}

type Offer = (word: NameWord, fit: number, cost: number) => void;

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
  const term = emptyTerm(text, spellings.words.length);

  function offer(word: NameWord, fit: number, cost: number): void {
    if (fit === 0 || word.holders.length === 0) return;
    const known = term.fits[word.id] as number;
    if (!known) term.words.push(word);
    // Beside another word, "cida" in Aparecida says more as a nickname than as four letters inside a name.
    const mayGiveWay = known === Fit.inside ? position !== 'only' || fit === Fit.sound : known > Fit.sound;
    if (known && !(mayGiveWay && cost < (term.costs[word.id] as number))) return;
    term.fits[word.id] = fit;
    term.costs[word.id] = cost;
  }

  const startsOnly = position === 'later' && text.length < SHORTEST_INSIDE;
  for (const word of startsOnly ? spellings.startingWith(text) : spellings.containing(text)) {
    const fit = literalFit(word.text, text, position);
    offer(word, fit, literalCost(fit, word.text.length - text.length, position));
  }
  if (text.length < 2 || /\d/.test(text)) return term;
  offerSimilar(lexicon, text, offer);
  const initial = spellings.get(text.charAt(0));
  if (initial && position !== 'only' && !isFiller(initial.text)) offer(initial, Fit.faint, Cost.faint);
  return term;
}

/** Offers the best fits first. */
function offerSimilar(lexicon: NameLexicon, text: string, offer: Offer): void {
  const offerAll = (words: readonly NameWord[] | undefined, fit: number, cost: number): void =>
    words?.forEach((word) => offer(word, fit, cost));
  const sounds = soundsOf(text);
  for (const sound of text.length > 2 ? sounds : []) {
    for (const word of lexicon.sounds.get(sound)?.holders ?? []) {
      offer(word, Fit.sound, Math.min(Cost.sound - 1 + spellingDistance(text, word.text), Cost.nickname - 1));
    }
  }

  const givenNames = givenNamesOf(text, sounds[0] ?? '');
  for (const given of givenNames) offerAll(lexicon.sounds.get(given)?.holders, Fit.nickname, Cost.nickname);
  for (const sound of sounds) offerAll(lexicon.nicknames.get(sound), Fit.nickname, Cost.nickname);

  if (text.length >= SHORTEST_WITH_SLIP) {
    for (const word of lexicon.spellings.near(text)) {
      if (isOneSlip(text, word.text)) offer(word, Fit.slip, misspellingCost(spellingDistance(text, word.text)));
      else if (text.length >= SHORTEST_FAINT && startsWithSlip(word.text, text)) offer(word, Fit.faint, Cost.faint);
    }
    for (const sound of sounds) {
      if (sound.length < SHORTEST_INSIDE) continue;
      for (const { holders } of lexicon.sounds.startingWith(sound)) offerAll(holders, Fit.faint, Cost.soundStart);
      if (sound.length < SHORTEST_FAINT) continue;
      for (const other of lexicon.sounds.near(sound)) {
        if (!isOneSlip(sound, other.text)) continue;
        offerAll(other.holders, Fit.faint, misspellingCost(1 + spellingDistance(sound, other.text)));
      }
    }
  }
  // Two nicknames of one name: Zé and Zeca.
  if (text.length > 2) for (const given of givenNames) offerAll(lexicon.nicknames.get(given), Fit.faint, Cost.faint);
}
