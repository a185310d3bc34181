import { isYesNo, readBand, readRsvp } from '../../cells/answers';
import { readCount } from '../../cells/counts';
import { startsWithGivenName, startsWithSurname } from '../../words/known-names';
import { isNameLike, isSide, startsLikeAPerson } from '../../words/people-words';
import { remembering, shareOf, wordsOf } from '../../words/words';
import type { Profile } from './profile';

// What values look like, whatever stands above them.

export function countIn(text: string): number | undefined {
  return readCount(/^\d+(?= ?\()/.exec(text)?.[0] ?? text)?.people;
}

export function isCount(text: string): boolean {
  return (countIn(text) ?? Infinity) <= 500;
}

export function isWholeNumber(text: string): boolean {
  return /^\d+(?:[.,]0+)?$/.test(text);
}

export function isTick(text: string): boolean {
  return isYesNo(text) && !/\d/.test(text);
}

export function isEmail(text: string): boolean {
  return /\S@\S/.test(text);
}

export function isOneWord(text: string): boolean {
  return !text.includes(' ');
}

export function isWordAnswer(text: string): boolean {
  return !isYesNo(text) && text.length < 60 && readRsvp(text) !== undefined;
}

export function isBandWord(text: string): boolean {
  return !/\d/.test(text) && text.length < 14 && readBand(text) !== undefined;
}

/** Could be what someone is called: not a code, an address, an answer, a side of the family or a sentence. */
export const mayBeName = remembering(
  (text) =>
    isNameLike(text.replace(/^\d+\W+|[+(]*\d[\d ().-]{7,}/g, '')) &&
    !/_|:\/\/|\w\.(?:com|org|png|jpe?g)\b|(?: \p{Ll}+){6}/u.test(text) &&
    !isYesNo(text) &&
    (startsLikeAPerson(text) || (!isSide(text) && !readRsvp(text))),
);

/** One of its first words is a title, a common first name or a common surname. */
export const hasKnownName = remembering(
  (text) =>
    startsLikeAPerson(text) ||
    wordsOf(text)
      .split(' ', 4)
      .some((word) => startsWithGivenName(word) || startsWithSurname(word)),
);

export function hasShapeOfFullName(text: string): boolean {
  return /^\p{Lu}\S* (?:\S+ ){0,4}\p{Lu}\S+$/u.test(text);
}

/** The share of values that are one more than the one before. */
export function countingUp({ values }: Profile): number {
  return shareOf([...values.keys()].slice(1), (place) => Number(values[place]) === Number(values[place - 1]) + 1);
}

export function numbersTheRows(column: Profile): boolean {
  return Number(column.values[0]) <= 1 && countingUp(column) >= 0.9 && column.fill > 0.85;
}

/** Filled from the top without a gap, as a list of its own is. */
export function isPacked({ cells, values }: Profile): boolean {
  return cells.findLastIndex(Boolean) < values.length * 1.1;
}
