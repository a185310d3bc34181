import { fold } from '../text/fold';

// Listed by hand, since Hermes has no Unicode property classes. Letters of every script stay, and so do emoji.
const PUNCTUATION = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u02b9-\u02bf\u2000-\u206f]+/g;

/** Words that people add to a name or leave out of it without meaning someone else. */
const FILLERS = new Set(
  `da das de del della di do dos du e la las los van von der y and
   dr dra doutor doutora sr sra srta senhor senhora seu dona dom prof profa padre pastor tio tia vo vovo
   mr mrs ms miss`.split(/\s+/),
);

/** What is compared of a text: no case, accents, spaces or punctuation. */
export function keyOf(text: string): string {
  return piecesOf(text).join('');
}

/** The key of each run between spaces: "Ana Côrte-Real" gives "ana" and "cortereal". */
export function wordsOf(text: string): string[] {
  return text.split(/\s+/).map(keyOf).filter(Boolean);
}

/** Like `wordsOf`, but punctuation parts words too: "ana", "corte" and "real". */
export function piecesOf(text: string): string[] {
  // Greek's lower-case sigma depends on where a word ends, which a half-typed word cannot tell.
  return fold(text).replace(/ς/g, 'σ').split(PUNCTUATION).filter(Boolean);
}

export function isFiller(word: string): boolean {
  return FILLERS.has(word);
}
