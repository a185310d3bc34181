import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { isTitle } from '../words/people-words';
import { exactly, wordsOf } from '../words/words';
import { takeAside } from './remarks';
import type { Mention } from './mention';

export const SUFFIX =
  exactly(`jr, sr, jnr, snr, junior, filho, neto, ii, iii, iv, phd, ph d, md, m d, esq, dds, cpa, rn, mba, ret,
  (?:(?:[cdkmo]be|[kq]c|dl|jp|mp|fr[cs]\\w?) ?)+`);

interface NameParts {
  titles: string[];
  own: string[];
  /** As typed, with its comma. */
  suffix: string;
}

function partsOf(text: string): NameParts {
  const { name } = takeAside(text);
  const [, start = name, suffix = ''] = /^(\S+ .*?)(,? \S+)$/.exec(name) ?? [];
  const hasSuffix = SUFFIX.test(wordsOf(suffix));
  const words = (hasSuffix ? start : name).split(' ').filter(Boolean);
  const first = words.findIndex((word) => !isTitle(word));
  const titles = first < 0 ? words : words.slice(0, first);
  return { titles, own: words.slice(titles.length), suffix: hasSuffix ? suffix : '' };
}

/** A name's words, without its titles and suffix. */
export function ownWords(name: string): string[] {
  return partsOf(name).own;
}

export function lacksSurname(name: string): boolean {
  return ownWords(name).slice(1).every(startsWithGivenName);
}

/** "Tess and Owen Alder" are both Alders, and "Mr. and Mrs. Owen Alder Jr." are Mr. Owen Alder Jr. and Mrs. Alder. */
export function shareSurname([first, second]: Mention[], joint: string): void {
  if (!first?.name || !second?.name) return;
  const { titles, own, suffix } = partsOf(second.name);
  const words = ownWords(first.name).length;
  if (words === 0 && own.length > 0 && titles.length > 0) {
    first.name = `${first.name} ${own.join(' ')}${suffix}`;
    second.name = `${titles.join(' ')} ${own.at(-1)}`;
  } else if (words === 1) {
    // In "Dr. Hugh & Mrs. Fenwick", her one word is the surname of both.
    const isWife = wordsOf(titles.join()) === 'mrs' && !startsWithSurname(ownWords(first.name).join());
    const start = surnameStart(own, isWife, /&|and/i.test(joint));
    if (start >= 0) first.name = `${first.name} ${own.slice(start).join(' ')}`;
  }
}

function surnameStart(own: string[], isWife: boolean, isEnglish: boolean): number {
  if (own.length === 1) return isWife && !startsWithGivenName(own[0] ?? '') ? 0 : -1;
  const start = own.findIndex((word, index) => index > 0 && !startsWithGivenName(word));
  // "Maria Clara" is one first name. In English such pairs end in a short one: "Mary Ann".
  return start < 0 && isEnglish && (own.at(-1)?.length ?? 0) > 5 ? own.length - 1 : start;
}
