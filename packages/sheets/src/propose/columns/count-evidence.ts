import { isYesNo, readRsvp } from '../../cells/answers';
import { readCount } from '../../cells/counts';
import { shareOf } from '../../words/words';
import * as H from '../headers/header-words';
import type { Evidence, Survey } from '../survey';
import { companionPoints } from './people-evidence';
import { NEVER, type Profile } from './profile';
import { countIn, countingUp, isCount, isTick, isWholeNumber } from './shapes';

// Columns that count people. Whether their counts agree with the names is judged later, on the result.

function numbersIn({ values }: Profile): number[] {
  return values.flatMap((value) => countIn(value) ?? []);
}

/** Parties are mostly small and of a few sizes. Ids, tables and amounts are not. At most 0. */
function shapePoints(column: Profile): number {
  const numbers = numbersIn(column);
  // A handful of parties may all differ in size by chance.
  const allDiffer = numbers.length > 7 && new Set(numbers).size > numbers.length * 0.9;
  const isSerial = allDiffer || (numbers.length > 4 && countingUp(column) > 0.85);
  return (isSerial ? -6 : 0) - 3 * shareOf(numbers, (number) => number > 15);
}

/** Many rows, nearly all filled: mostly ones and twos, and fewer of each larger number. Tables and grades are not so. */
function isShapedLikeParties(column: Profile): boolean {
  const numbers = numbersIn(column);
  const [zeros = 0, ones = 0, twos = 0] = [0, 1, 2].map((size) => shareOf(numbers, (number) => number === size));
  return (
    numbers.length >= 25 &&
    column.fill > 0.9 &&
    zeros === 0 &&
    twos >= 0.2 &&
    new Set(numbers).size > 2 &&
    ones + twos >= 0.75
  );
}

/** For numbers under a header that says nothing. */
function barePoints(column: Profile): number {
  const numbers = numbersIn(column);
  if (
    column.share(isWholeNumber) < 0.9 ||
    H.SERIAL.test(column.clue.words) ||
    (numbers.length > 2 && countingUp(column) === 1)
  )
    return NEVER;
  const small = shareOf(numbers, (number) => number <= 4);
  const isSorted = numbers.length > 4 && numbers.every((number, place) => number >= (numbers[place - 1] ?? 0));
  return (isShapedLikeParties(column) ? 0.8 : -1) - 5 * Math.max(0, 0.8 - small) - (isSorted ? 1.5 : 0);
}

/** That the column counts a row's people, with or without the guest. */
function countPoints(column: Profile): number {
  const { kind, words, rank, loose } = column.clue;
  // "Tipo de convite": casal or individual.
  if (column.share((value) => readCount(value)?.includesGuest) >= 0.9 && column.share(isYesNo) < 1) return 2;
  if (column.share((value) => isCount(value) || /^(?:x$|\d\d? \D)/i.test(value)) < 0.5) return NEVER;
  const shape = shapePoints(column);
  const namesSeats = H.SEATS.test(words);
  if (kind === 'partySize')
    return (
      shape +
      (loose && !namesSeats && !/\b(?:party|guest)\b/.test(words)
        ? -1
        : rank === 0
          ? 1.8
          : 3 + rank / 2 - (loose ? 1.5 : 0))
    );
  if (kind === 'family' || kind === 'invitation')
    return shape + barePoints(column) + (H.INVITATION.test(words) || /party/.test(words) ? 3 : 0);
  if (!['unknown', 'none', 'rowNumber', 'maybePhone', 'name'].includes(kind)) return NEVER;
  return (
    shape + (column.share((value) => /\d \p{L}{3}/u.test(value) && isCount(value)) >= 0.8 ? 3 : barePoints(column))
  );
}

/** Above 0 where the values suggest that the guest is not counted: nobody is invited as a party of none. */
function leavesGuestOut(column: Profile, table: Survey): number {
  const answers = table.columns.filter(({ clue }) => clue.kind === 'rsvp' || clue.kind === 'status');
  // Someone who has not said yes may well be counted as none.
  const cells = column.cells.filter(
    (_, place) =>
      table.names[place] &&
      (answers.length === 0 || answers.some((each) => readRsvp(each.cells[place] ?? '') === 'confirmed')),
  );
  const zeros = shareOf(cells, (cell) => countIn(cell) === 0);
  const blanks = shareOf(cells, (cell) => cell === '');
  const ones = shareOf(numbersIn(column), (number) => number === 1);
  if (column.clue.rank === 0) return -1;
  if (zeros >= 0.15) return 3;
  if (blanks >= 0.4 && ones >= 0.6) return 2.4;
  return zeros > 0.03 ? 1 : blanks < 0.1 && cells.length > 7 ? -1.5 : 0;
}

/** How much likelier the header makes it that the count includes the guest. */
function withGuest({ clue: { kind, words } }: Profile): number {
  if (kind === 'unknown' || kind === 'none') return 0.4;
  if (H.INCLUDING_YOU.test(words)) return 9;
  return H.SURELY_WITH_GUEST.test(words) ? 4 : 2;
}

function partySize(column: Profile, table: Survey): number {
  const { kind } = column.clue;
  // A count of "companions" in which nobody comes alone may be of the whole party.
  if (kind === 'companions' || kind === 'companionCount') {
    const least = Math.min(...numbersIn(column));
    return (
      companionCount(column, table) -
      (column.fill > 0.95 &&
      column.values.length > 7 &&
      least === 1 &&
      shareOf(numbersIn(column), (number) => number > 1) > 0.3
        ? 1
        : 3.5)
    );
  }
  const points = countPoints(column);
  return points < -9 ? NEVER : points - Math.max(0, leavesGuestOut(column, table) - withGuest(column));
}

function companionCount(column: Profile, table: Survey): number {
  const { kind, words } = column.clue;
  if (kind === 'companionCount' || (kind === 'companions' && column.share(isWholeNumber) >= 0.8)) {
    // Under "Extra", numbers by which nobody comes alone or in a pair may be of anything.
    const isOdd = !H.SURELY_COMPANION.test(words) && column.values.length > 2 && Math.min(...numbersIn(column)) > 2;
    return (isOdd ? -0.5 : companionPoints(column)) + shapePoints(column);
  }
  if (column.share((value) => /^\+\d$/.test(value)) >= 0.8 && kind !== 'countryCode') return 3;
  const points = countPoints(column);
  if (points < -9) return NEVER;
  // Under other words, ones and zeros are a yes and a no.
  const isFlag = !H.PERSON.test(words) && numbersIn(column).every((number) => number < 2);
  return (
    points - Math.max(0, withGuest(column) - leavesGuestOut(column, table)) - (isFlag ? (points < 0 ? 2 : 1.2) : 0)
  );
}

/** Beside a count of children, a count that is not called a total may be of the adults alone. */
function adults(column: Profile, table: Survey): number {
  const { kind, rank, words } = column.clue;
  if (kind === 'adults') {
    if (column.share((value) => isCount(value) || isYesNo(value)) < 0.6) return NEVER;
    return (rank === 0 && table.has('partySize', 'companionCount') ? -2 : 4) + shapePoints(column);
  }
  const children = table.columns.find((other) => other.clue.kind.startsWith('child') && childCount(other) > 0);
  if (kind !== 'partySize' || !children || table.has('adults') || /\btotal\b/.test(words)) return NEVER;
  const hasNoRoom = column.cells.some((cell, place) => {
    const [all = 0, young = 0] = [countIn(cell), countIn(children.cells[place] ?? '')];
    return all > 0 && young >= all && young + all > 2;
  });
  return partySize(column, table) + (hasNoRoom ? 2 : -1);
}

/** "Child?" says what the row's person is. "Children" counts whom they bring. */
function asksIfChild({ clue }: Profile): boolean {
  return /^(?:(?:e|eh|is|es)(?: a)? )?(?:crianca|child|kid|nin[ao]|menor|bebe|baby|infant)(?: (?:under|menor de|ate) \d+.*)?$/.test(
    clue.words,
  );
}

function childCount(column: Profile): number {
  if (!column.clue.kind.startsWith('child') || column.share((value) => isCount(value) || isYesNo(value)) < 0.6)
    return NEVER;
  if (asksIfChild(column) && column.share(isYesNo) === 1) return NEVER;
  // A yes does not say how many.
  return companionPoints(column) + shapePoints(column) - (column.share(isTick) > 0.8 && !column.clue.loose ? 3 : 0);
}

function isSecondCount(column: Profile, { columns }: Survey): boolean {
  if (column.values.length < 3) return false;
  const counts = (each: Profile): boolean =>
    each.clue.kind === 'partySize' && each.clue.rank > 0 && countPoints(each) > 1;
  return column.fill < 0.5 && counts(column) && columns.some((other) => other.fill > 0.8 && counts(other));
}

export const countEvidence: Evidence = {
  partySize,
  companionCount,
  adults,
  // A second count that only some rows have may be of their children.
  children: (column, table) => (isSecondCount(column, table) ? -1 : childCount(column)),
  isChild: (column) => (asksIfChild(column) && column.share(isYesNo) === 1 ? 4 : NEVER),
};

/** "Acompanhantes" beside "Adultos" and "Crianças" may count the same people again, with or without the guest. */
export function sumsOthers(total: Profile, parts: Profile[]): boolean {
  const countAt = ({ cells }: Profile, place: number): number => countIn(cells[place] ?? '') ?? 0;
  const filled = [...total.cells.keys()].filter((place) => countAt(total, place) > 0);
  const excess = (place: number): number =>
    parts.reduce((sum, part) => sum + countAt(part, place), -countAt(total, place));
  const agreeing = parts.some(({ clue }) => clue.kind === 'adults') ? [0, 1] : [0];
  return parts.length > 1 && agreeing.some((guest) => shareOf(filled, (place) => excess(place) === guest) >= 0.8);
}
