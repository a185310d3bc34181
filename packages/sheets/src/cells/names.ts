import type { TableLayout } from '@guestlist/domain';
import { startsWithGivenName, startsWithSurname } from '../words/known-names';
import { startsLikeAPerson } from '../words/people-words';
import { containing, wordsOf } from '../words/words';
import { lacksSurname, ownWords, shareSurname, SUFFIX } from './couples';
import { takeAside } from './remarks';
import { MAX_SEATS, seatsIn, withoutRelation } from './seats';
import type { Mention } from './mention';

export interface NameHints extends Pick<TableLayout, 'comma' | 'split' | 'ifInDoubt'> {
  /** The head count that the row states. */
  size?: number;
  /** The cell is known to be a list, as in a companions column. */
  list?: boolean;
  /** Companions have columns of their own, so a doubtful cell is more likely one person. */
  companionsApart?: boolean;
}

export interface SplitNames {
  people: Mention[];
  doubtful: boolean;
}

// "com" and "with" must be in lower case, and a capital E between lower-case words is an initial.
const JOINT =
  /( ?[+&;/\n|,] ?(?:(?:e|y|and) )?| (?:e|y|and|E|Y|AND|And|com|con|with|mais|más|plus|Plus|[cw]\/) )(?![^()]{0,200}\))/;
const AND = /^ ?(?:e|y|and|&) ?$/i;
const COMPANY = containing('ltda, eireli, inc, llc, ltd, associados, advogados, associates, llp, plc, co$, s a$');
const MAY_HOLD_MORE =
  /[^\p{L}\p{M} .'’-]| (?:e|y|and|com|con|with|mais|más|plus|ok|confirm\S+|vai|x|mesa|table) | - | (?:ok|confirm\S+|vai)$|^-/iu;

/** True for most names, which need none of the work below. */
export function isOnePlainName(text: string): boolean {
  return !MAY_HOLD_MORE.test(text);
}

/** The people in "Lia e Rui Prado", "Carla + 2", "Dr. Téo e esposa" or "Nino; Bel". "Costa e Silva" stays whole. */
export function splitNames(text: string, hints: NameHints = {}): SplitNames {
  if (!hints.split && COMPANY.test(wordsOf(text))) return { people: [{ name: text }], doubtful: false };
  const [first = '', ...rest] = text.split(JOINT);
  if (rest.length > 2 * MAX_SEATS) return { people: [{ name: text }], doubtful: true };
  const filed = filedCouple(first.trim(), rest, hints);
  if (filed) return { people: filed, doubtful: false };
  const parts = [first.trim()];
  const jointHints = rest.length > 2 && !hints.list && hints.ifInDoubt !== 'one' ? { ...hints, list: true } : hints;
  let doubtful = false;
  let couple: string | undefined;
  for (let index = 0; index < rest.length; index += 2) {
    const joint = rest[index] ?? '';
    const right = rest[index + 1]?.trim() ?? '';
    const left = parts.at(-1) ?? '';
    if (right === '') continue;
    const guess = judgeJoint(left, joint.trim(), right, jointHints);
    const verdict =
      hints.ifInDoubt && !guess.sure ? { split: hints.ifInDoubt === 'two' && guess.split, sure: true } : guess;
    doubtful ||= !verdict.sure;
    if (verdict.split && parts.length === 1) couple = AND.exec(joint)?.[0];
    if (verdict.split) parts.push(right);
    else parts[parts.length - 1] = left + joint.replace(/ ?\n ?/, ' ') + right;
  }
  const people = parts.flatMap((part, index) => mentionsIn(part, index > 0 || hints.list === true));
  if (couple && !people[2]?.name) shareSurname(people, couple);
  return { people, doubtful };
}

/** "Alden, Vic & Joy" is two Aldens, given a sign that it is not three people. */
function filedCouple(surname: string, rest: string[], hints: NameHints): Mention[] | undefined {
  const { size } = hints;
  const list = hints.list ?? hints.comma === 'list';
  const surnameFirst = hints.comma === 'surnameFirst';
  const [comma = '', one = '', joint = '', other = ''] = rest;
  if (list || rest.length !== 4 || comma.trim() !== ',' || !AND.test(joint) || seatsIn(other)) return undefined;
  const counted = size === 2 && ownWords(surname).length === 1 && !SUFFIX.test(wordsOf(one));
  const known = startsWithSurname(surname) && size !== 3;
  if (!surnameFirst && !counted && !known) return undefined;
  return [one, other].map((part, place) => {
    const person = takeAside(part.trim());
    return place === 0 || lacksSurname(person.name) ? { ...person, name: `${person.name} ${surname}` } : person;
  });
}

function judgeJoint(left: string, joint: string, right: string, hints: NameHints): { split: boolean; sure: boolean } {
  const surely = (split: boolean): { split: boolean; sure: boolean } => ({ split, sure: true });
  if (
    joint === ',' &&
    (SUFFIX.test(wordsOf(right)) || isHonour(left, right) || /^\d+ ?(?:anos?|años?|years?|meses)/.test(right))
  ) {
    return surely(false);
  }
  if (hints.split || seatsIn(right)) return surely(true);
  const { size } = hints;
  if (/^[;+&|/]/.test(joint)) {
    // These marks also set a post or a firm beside a name: "Ivo Luz / Diretor".
    if (hints.list || startsLikeAPerson(right)) return surely(true);
    return size === undefined ? { split: true, sure: /^[;+&]/.test(joint) } : surely(size !== 1);
  }
  const [leftWords, rightWords] = [ownWords(left).length, ownWords(right).length];
  if (joint === ',') {
    if (hints.comma === 'surnameFirst' && !left.includes(',')) return surely(false);
    if (hints.list || hints.comma === 'list' || (size ?? 0) > 1) return surely(true);
    if (size !== 1 && startsWithGivenName(left) && !startsWithSurname(right)) {
      return { split: true, sure: startsLikeAPerson(right) };
    }
    // "Prado, Lia" is one person, filed by surname.
    if (leftWords === 1 || size === 1 || startsWithSurname(left) || /^d[aeo]s? /i.test(left)) {
      return { split: false, sure: size === 1 || startsWithSurname(left) || startsWithGivenName(right) };
    }
    return { split: true, sure: rightWords > 1 };
  }
  if (joint === '' && !hints.list && !startsWithGivenName(right)) {
    // A line break may only wrap a long name.
    const wrapped = rightWords === 1 || startsWithSurname(right) || /^\p{Ll}/u.test(right);
    return { split: size === undefined ? !wrapped : size > 1, sure: size !== undefined };
  }
  if (!/^[ey]$/i.test(joint)) return surely(true);
  if (joint !== joint.toLowerCase() && /\p{Ll}/u.test(left) && leftWords === 1 && !startsWithGivenName(right)) {
    return { split: false, sure: false };
  }
  if (isFamilyName(left) && rightWords === 1) return surely(false);
  // Portuguese and Spanish surnames can be joined by "e" or "y".
  if (leftWords < 2 || startsWithGivenName(right)) return surely(true);
  if (rightWords > 1 && (size ?? 0) > 1) return surely(true);
  if (startsWithSurname(right) || /^d[aeo]s? /i.test(right)) return surely(false);
  if (rightWords > 1) return surely(true);
  return { split: size === undefined ? !hints.companionsApart : size > 1, sure: size !== undefined };
}

/** Letters after a whole name, such as a degree: "Gwen Ashby, CFRE". */
function isHonour(name: string, letters: string): boolean {
  return /^(?:\p{Lu}\.?){2,5}$/u.test(letters) && /\p{Ll} /u.test(name) && !startsWithGivenName(letters);
}

function isFamilyName(text: string): boolean {
  return /^(?:familia|fam|flia) /.test(wordsOf(text));
}

function mentionsIn(text: string, isCompanion: boolean): Mention[] {
  if (text === '') return [];
  const { name, aside, band } = takeAside(text);
  const seats = isCompanion && !/^(?:sra|mrs)\.? \p{L}/iu.test(name) ? seatsIn(name) : undefined;
  if (!seats) return [{ name: isCompanion ? withoutRelation(name) : name, typed: name, aside, band }];
  // "esposa (Maria)"
  if (aside && seats.length === 1 && !band && /^\p{Lu}/u.test(aside)) return [{ name: aside }];
  return seats.map((seat) => ({ ...seat, band: band ?? seat.band }));
}
