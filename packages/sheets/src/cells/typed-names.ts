import { wordsOf } from '../words/words';
import { isOnePlainName, splitNames, type NameHints, type SplitNames } from './names';
import { takeAside, takeRemarks, type Remarks } from './remarks';

/** Longer text is no list of names, and is kept as one name to be shortened. */
export const MAX_LIST_LENGTH = 20_000;

export interface TypedNames extends SplitNames {
  remarks?: Remarks;
}

/** The one reader of names as people type them: in a cell, on a pasted line, or in the one-line add. */
export function readTypedNames(text: string, hints: NameHints = {}): TypedNames {
  const asItStands = { people: [{ name: text }], doubtful: false };
  if (isOnePlainName(text) || text.length > MAX_LIST_LENGTH) return asItStands;
  const { names, remarks } = takeRemarks(hints.split ? text.replace(/ [-–] (?=\p{Lu})/gu, '; ') : text);
  if (hints.split === false) {
    if (remarks.count) remarks.notes.push(text);
    return names
      ? { people: [takeAside(names)], remarks: { ...remarks, count: undefined }, doubtful: false }
      : asItStands;
  }
  const { people, doubtful } = splitNames(names, { ...hints, size: hints.size ?? remarks.count?.people });
  return /\p{L}/u.test(people[0]?.name ?? '') ? { people, remarks, doubtful } : asItStands;
}

/** Without the markup and the odd spaces that come with copied text. */
export function tidy(text: string): string {
  if (!/[^a-zÀ-ÿ .'-]| {2}|^ | $/i.test(text)) return text;
  const plain = /[<&]/.test(text) ? text.replace(/<\/?[a-z]{1,6}>|&nbsp;/gi, ' ').replaceAll('&amp;', '&') : text;
  return plain
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .normalize();
}

export function withSurname(name: string, surname: string): string {
  const hasIt = !surname || (name.includes(' ') && wordsOf(name).endsWith(` ${wordsOf(surname)}`));
  return hasIt ? name : `${name} ${surname}`;
}
