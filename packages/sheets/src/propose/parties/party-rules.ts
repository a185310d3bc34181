import type { PartyRule } from '@guestlist/domain';
import { rowFinder, rowsNamedIn } from '../../apply/linked-rows';
import { isYesNo, readBand, readRole, readYesNo } from '../../cells/answers';
import { isNamedFamily, isSide } from '../../words/people-words';
import { shareOf, wordsOf } from '../../words/words';
import { describesInvitation } from '../columns/detail-evidence';
import { NEVER, type Profile } from '../columns/profile';
import { countIn, countingUp, isTick, isWholeNumber, isWordAnswer } from '../columns/shapes';
import * as H from '../headers/header-words';
import { isFamilySurname } from '../headers/read-header';
import type { Survey } from '../survey';
import { cohesionOf, type Cohesion } from './cohesion';

// Points for each way of making parties. Above 0, it beats a party for each row.

export interface ScoredRule {
  rule: PartyRule;
  score: number;
}

const BARE_GROUP = /^(?:(?:guest|rsvp) )?(?:grupo|group)(?: name)?$|^nom(?:br)?e d(?:o|el) grupo$/;

export function partyRulesFor(table: Survey): ScoredRule[] {
  const filled = table.columns.filter(({ values }) => values.length > 0);
  return [
    { rule: { by: 'gap' as const }, score: byGap(table) },
    ...filled.flatMap((column): ScoredRule[] => {
      const rule = (by: PartyRule['by']): PartyRule => ({ by, column: column.index });
      if (column === table.name) return [{ rule: rule('run'), score: byRepeatedGuest(column, table) }];
      return [
        byKey(column, table),
        { rule: rule('opener'), score: byOpener(column, table) },
        { rule: rule('follower'), score: byFollower(column) },
        byLink(column, table),
      ];
    }),
  ].filter(({ score }) => score > -4);
}

function isNumberedParty(text: string): boolean {
  const words = wordsOf(text);
  return /^\p{L}+ \d+$/u.test(words) && (H.FAMILY.test(words) || H.COMPANION.test(words));
}

function headerPoints(column: Profile): number {
  const { kind, words } = column.clue;
  if (
    column.clue.slot ||
    (kind === 'invitation' && column.share(describesInvitation) >= 0.6 && column.share(isWholeNumber) < 0.9)
  )
    return NEVER;
  // "Pareja 3" says what it is, whatever stands above it.
  if (kind === 'field' && column.share(isNumberedParty) > 0.8) return 0;
  if (kind === 'group') return BARE_GROUP.test(words) ? -0.3 : -2;
  // "Wedding party" and "Party bus" are about other things.
  const family = column.clue.loose ? -0.5 : 2.5;
  return column.hint({
    household: 4,
    family,
    invitation: family,
    label: 2.5,
    leadId: 2.5,
    rowNumber: -0.5,
    maybePhone: -2,
    unknown: -1.8,
    none: -1.8,
    name: -2.5,
    companionOf: -2,
  });
}

/** A side of the family or a table holds more people than a party does. At most 0. */
function sizePoints({ joined, groups }: Cohesion): number {
  const rows = joined.reduce((sum, group) => sum + group.length, 0);
  const mean = rows / joined.length;
  return -1.2 * Math.max(0, Math.min(mean, 12) - 4) - (groups.length === 1 && rows > 3 ? 3 : 0);
}

function byKey(column: Profile, table: Survey): ScoredRule {
  const rule: PartyRule = { by: 'key', column: column.index };
  const header = column === table.surname && !isFamilySurname(column.clue) ? NEVER : headerPoints(column);
  if (
    header === NEVER ||
    column.share((value) => isTick(value) || isWordAnswer(value) || /^\d{1,4}[-/]\d\d?[-/]\d/.test(value)) > 0.6
  )
    return { rule, score: NEVER };
  // A guest's name beside their companions only is a link: as a key, it would leave the guest out.
  if (table.beside(column).listed > 0.9) return { rule, score: NEVER };
  const cohesion = cohesionOf(rule, table);
  const { joined, together, kinship } = cohesion;
  if (joined.length === 0) return { rule, score: header > 2 ? 0.1 : NEVER };
  if (column.clue.kind === 'household')
    return {
      rule,
      score: header + Math.max(sizePoints(cohesion), H.ORDER.test(column.clue.words) ? -2 : -6) + kinship,
    };
  const namesItsPeople = shareOf(joined, (group) => {
    const key = column.cells[group[0] ?? 0] ?? '';
    const own = new Set(group.slice(0, 12).flatMap((place) => wordsOf(table.names[place] ?? '').split(' ')));
    return (
      isNamedFamily(key) ||
      wordsOf(key)
        .split(/[ \d]+/)
        .some((word) => word.length > 2 && (own.has(word) || own.has(word.replace(/s$/, ''))))
    );
  });
  const numbers = column.values.map(Number);
  const countsUp = numbers.every((number, place) => [0, 1].includes(number - (numbers[place - 1] ?? number)));
  const isCode = column.share((value) => /^(?=.*\d)(?=.*[a-z])[\w-]{2,}$/i.test(value)) > 0.8;
  // A few small numbers that keep coming back are sizes or classes.
  const wanders = column.share(isWholeNumber) > 0.9 && !countsUp && Math.max(...numbers) <= 10;
  const sides = shareOf(joined, ([place = 0]) => isSide(column.cells[place] ?? ''));
  const trust = joined.length / (joined.length + 1);
  const values =
    2.5 * kinship +
    (1 + 2 * trust) * namesItsPeople +
    (together > 0.85
      ? trust + Math.min(2, joined.length / 12)
      : header < 0 && together < 0.5 && !isCode
        ? -1.5 * trust
        : 0) +
    (countsUp || isCode ? 1 : 0);
  // A key that is written once heads the rows under it, and may well come again for another family.
  const isWrittenOnce = column.fill < 0.7 && together < 0.3 && byOpener(column, table) > 2;
  return {
    rule,
    score: isWrittenOnce
      ? 0
      : header +
        values +
        sizePoints(cohesion) -
        (wanders ? 3 : 0) -
        8 * Math.max(0, sides - 0.5) -
        ownSeats(joined, table),
  };
}

/** Rows that share a key, but each count seats of their own, are parties already. */
function ownSeats(joined: number[][], table: Survey): number {
  const count = table.columns.find(({ clue }) => clue.kind === 'partySize' && clue.rank > 0);
  const differ = (group: number[]): boolean => {
    const sizes = group.map((place) => countIn(count?.cells[place] ?? '') ?? 0);
    return sizes.every(Boolean) && new Set(sizes).size > 1;
  };
  return count && shareOf(joined, differ) > 0.5 ? 8 : 0;
}

function byOpener(column: Profile, table: Survey): number {
  const { cells, clue, values } = column;
  const isFlag = column.share(isYesNo) === 1 && H.LEAD.test(clue.words);
  if (!cells[0] || (isFlag ? readYesNo(cells[0]) !== true : column.fill > 0.9 || column.share(isTick) > 0.6))
    return NEVER;
  const cohesion = cohesionOf({ by: 'opener', column: column.index }, table);
  const { joined, kinship } = cohesion;
  if (joined.length === 0) return NEVER;
  const size = sizePoints(cohesion);
  if (isFlag) return 2.5 + kinship + size;
  // A count on the first row that is the number of rows up to the next count.
  const counted = shareOf(joined, (group) => countIn(cells[group[0] ?? 0] ?? '') === group.length);
  if (counted >= 0.7 && joined.length > 1) return 1 + Math.min(joined.length, 4) / 2 + kinship;
  // A list that writes the key on every member's row leaves it blank only for people who come alone.
  const repeatsNext = shareOf(
    [...cells.keys()].filter((place) => cells[place]),
    (place) => cells[place] === cells[place - 1],
  );
  if (repeatsNext > 0.08 || column.variety < (clue.kind === 'household' || clue.kind === 'leadId' ? 1 : 0.6))
    return NEVER;
  const count = table.columns.find((other) => other.clue.kind === 'partySize');
  const haveOwnCounts =
    count &&
    count.values.some((value) => (countIn(value) ?? 0) > 1) &&
    shareOf(
      joined.flatMap((group) => group.slice(1)),
      (place) => count.cells[place],
    ) > 0.5;
  // Rows that were added at the end without a key say nothing.
  const isOnlyAtEnd = values.length > 1 && joined[0]?.[0] === cells.findLastIndex(Boolean);
  const isNumbered = countingUp(column) > 0.9 && !isOnlyAtEnd;
  const isLeft = column.index < (table.name?.index ?? 0);
  const header =
    column === table.surname ? (H.FAMILY.test(clue.words) && isLeft ? 4 : NEVER) : Math.min(headerPoints(column), 2.5);
  const isFew = isOnlyAtEnd || joined.length < cohesion.groups.length * 0.15;
  return (
    header +
    (isLeft ? 0.5 : -1.5) +
    (isNumbered ? 2 : 0) +
    column.share(isNamedFamily) * 2 +
    3 * kinship +
    size -
    (haveOwnCounts ? 4 : 0) -
    (isFew ? 2 : 0)
  );
}

function byFollower(column: Profile): number {
  const roles = new Set(column.values.map(readRole));
  if (
    !column.clue.slot &&
    roles.has('companion') &&
    roles.has('guest') &&
    column.share((value) => readRole(value) ?? readBand(value)) >= 0.9
  )
    return 3;
  return column.clue.kind === 'companionOf' && column.share(isYesNo) > 0.9 ? 3 : NEVER;
}

/** A party's lead names nobody, or is named back. Where every row names yet another, these are wishes for the seating. */
function chainsEveryone({ cells, fill }: Profile, { names }: Survey): boolean {
  if (fill < 0.9 || cells.length < 8) return false;
  const find = rowFinder(names);
  const links = cells.map((text) => rowsNamedIn(text, find));
  const leadsOn = (place: number): boolean | undefined =>
    links[place]?.some(
      (other) => links[other]?.length && !links[other].includes(place) && !links[other].includes(other),
    );
  return shareOf([...links.keys()], leadsOn) > 0.6;
}

function byLink(column: Profile, table: Survey): ScoredRule {
  const rule: PartyRule = { by: 'link', column: column.index };
  const { kind, words } = column.clue;
  if (kind === 'leadId' || (kind === 'companions' && H.SERIAL.test(words))) {
    const ids = table.columns.find((other) => {
      const own = new Set(other.values);
      return other !== column && other.variety === 1 && column.share((id) => own.has(id)) > 0.7;
    });
    return { rule: { ...rule, ids: ids?.index }, score: ids ? 6 : NEVER };
  }
  const isAboutLead = H.LEAD.test(words) || H.MAYBE_COMPANION.test(words);
  const header = H.TABLE.test(words)
    ? NEVER
    : column.hint(
        { companionOf: 1, companions: 1, unknown: -2, none: -2, name: -2, partySize: -2 },
        isAboutLead ? -2 : NEVER,
      );
  if (header === NEVER) return { rule, score: NEVER };
  const { listed, kin, again, namesTheLead } = table.beside(column);
  if (namesTheLead) return { rule: { ...rule, by: 'key' }, score: 4 };
  if (chainsEveryone(column, table)) return { rule, score: NEVER };
  // A few companions may just have namesakes among the guests, the more surely where each row is counted.
  if (listed < (table.has('partySize', 'adults') ? 0.5 : 0.05) || again > 0.5 || column.variety < 0.2)
    return { rule, score: NEVER };
  return {
    rule,
    score: header + (isAboutLead ? 1 : 0) + listed * (5 + 2 * kin) - 2,
  };
}

/** An office's list writes the employee again beside each person whom they bring. */
function byRepeatedGuest(column: Profile, table: Survey): number {
  const again = [...table.names.keys()].filter(
    (place) => table.names[place] && table.names[place] === table.names[place - 1],
  );
  const brought = table.columns.find(
    ({ clue, cells, index }) =>
      index !== column.index &&
      /^(?:companions|name)$/.test(clue.kind) &&
      again.every(
        (place) =>
          /\p{L}{3}/u.test(cells[place] ?? '') && !isYesNo(cells[place] ?? '') && cells[place] !== cells[place - 1],
      ),
  );
  return again.length === 0 || !brought || table.surname ? NEVER : H.HOST.test(column.clue.words) ? 3 : 0.5;
}

function byGap(table: Survey): number {
  const cohesion = cohesionOf({ by: 'gap' }, table);
  if (cohesion.joined.length < 3 || table.sorted.skipped.some(({ role }) => role === 'heading')) return NEVER;
  return -0.7 + 3 * cohesion.kinship + sizePoints(cohesion);
}
