import { normalizePhone } from '@guestlist/domain';
import { isYesNo, readBandOrInitial, readCharge, readRsvp, readYesNo } from '../../cells/answers';
import { isPersonalLink } from '../../cells/personal-links';
import { guessOldMobile, isPhoneLike, isTaxId } from '../../cells/phones';
import { isNameLike, isSide } from '../../words/people-words';
import { containing, shareOf, wordsOf } from '../../words/words';
import * as H from '../headers/header-words';
import type { Evidence, Survey } from '../survey';
import { NEVER, type Profile } from './profile';
import {
  countIn,
  countingUp,
  isBandWord,
  isCount,
  isEmail,
  isTick,
  isWholeNumber,
  isWordAnswer,
  numbersTheRows,
} from './shapes';

// Columns that describe people without adding any.

const PHONES_DIALLED = 12;
/** Answers that could hardly be to any other question. */
const ABOUT_COMING = /confirm|attend|going|coming|declin|regret|recus|accept|asist|compare/i;
const DELIVERY =
  containing(`entregue, enviado, impresso, fisico, digital, virtual, online, papel, individual, printed, sent,
  entregado, cerimonia, festa, ceremony, reception, evening, email, whatsapp, correio`);
const OTHERS_ADDRESS = /\b(?:assist|secretari|emergenc|host|anfitri)/;

function phone(column: Profile, table: Survey): number {
  const { kind, words, rank } = column.clue;
  const { country } = table;
  if (kind === 'phone') {
    const isBuyers =
      rank === 0 &&
      table.columns.some(({ clue, values }) => clue.kind === 'phone' && clue.rank > 0 && values.length > 0);
    return isBuyers || column.share((value) => isYesNo(value) || isWordAnswer(value)) >= 0.8 ? NEVER : 5;
  }
  if (kind === 'maybePhone') return column.share(isPhoneLike) >= 0.2 ? 4 : NEVER;
  if (column.share(isPhoneLike) < 0.5) return NEVER;
  if (kind === 'countryCode' || kind === 'areaCode') return 5;
  if (H.SERIAL.test(words) || column.share(isTaxId) >= 0.6 || (kind !== 'none' && table.has('phone'))) return NEVER;
  const dials = shareOf(
    column.values.slice(0, PHONES_DIALLED),
    (value) => normalizePhone(value, country) ?? guessOldMobile(value, { country }),
  );
  return column.hint({ none: 0, unknown: 0, rowNumber: 0, name: 0, partySize: 0 }) + (dials >= 0.5 ? 3 : -3);
}

/** A companion's, a buyer's or an assistant's address is not where the invitation goes. */
function email(column: Profile): number {
  const { slot, words } = column.clue;
  return !slot && !H.BUYER.test(words) && !OTHERS_ADDRESS.test(words) && column.share(isEmail) >= 0.5 ? 4 : NEVER;
}

function countryCode(column: Profile, table: Survey): number {
  if (column.clue.kind === 'countryCode') return 4;
  const phones = [table.at(column.index - 1), table.at(column.index + 1)].find(
    (other) => other && other.share(isPhoneLike) > 0.5,
  );
  if (!phones || column.hint({ none: 0, unknown: 0 }) < 0 || column.share((value) => /^\+?\d{1,3}$/.test(value)) < 1)
    return NEVER;
  const whole = column.cells.flatMap((code, place) => (code ? `+${Number(code)} ${phones.cells[place]}` : []));
  const isCode = column.values.some((value) => value.length > 1);
  return isCode && shareOf(whole.slice(0, PHONES_DIALLED), (number) => normalizePhone(number, '')) >= 0.8 ? 3 : NEVER;
}

/** Two tables beside 20 seats, and one beside 10: how many were bought, and not where anyone sits. */
function countsTables({ cells }: Profile, { columns }: Survey): boolean {
  const seats = columns.find(({ clue }) => clue.kind === 'partySize');
  const each = cells.flatMap((cell, place) => (Number(cell) > 0 ? Number(seats?.cells[place]) / Number(cell) : []));
  return each.length > 2 && each.every((size) => size >= 6 && size === each[0]);
}

function seating(column: Profile, table: Survey): number {
  if (column.clue.kind === 'table' && countsTables(column, table)) return -0.5;
  // Under headings that name the tables, these numbers are the seats.
  if (table.sorted.skipped.some(({ section }) => section?.table) && countingUp(column) > 0.6) return NEVER;
  if (column.clue.kind === 'table')
    return column.share(isTick) > 0.6 ? NEVER : 4 + column.fill - (column.clue.words.split(' ').length > 3 ? 3 : 0);
  if (column.share((value) => /^(?:mesa|table) \S+$/i.test(value)) >= 0.7) return 3;
  const seatsEach = 1 / column.variety;
  if (column.share(isWholeNumber) < 0.9 || new Set(column.values).size < 3 || seatsEach < 3.5 || seatsEach > 14)
    return NEVER;
  // Tables are about equally full, where most parties are of one or two.
  const fullest = Math.max(
    ...[...new Set(column.values)].map((value) => column.values.filter((other) => other === value).length),
  );
  return column.hint({ none: 0.6, unknown: -0.6 }) - (fullest > 2 * seatsEach || column.values.includes('0') ? 2 : 0);
}

function rsvp(column: Profile, table: Survey): number {
  const { kind, rank, words } = column.clue;
  if (H.REGRETS.test(words) || H.OTHER_YEARS.test(words) || confirmedCount(column, table) > 0) return NEVER;
  const understood = column.share((value) => value.length < 90 && readRsvp(value));
  const plainly = column.share((value) => value.length < 40 && ABOUT_COMING.test(value) && readRsvp(value));
  const side = H.SIDE_EVENT.test(words) ? 1.6 : 0;
  if (kind === 'rsvp' || (kind === 'phone' && H.RSVP.test(words))) {
    const isFewWordings =
      column.share(isNameLike) > 0.8 && new Set(column.values).size <= 5 && (column.variety < 0.5 || rank === 3);
    if (understood < 0.5 && !(isFewWordings && rank > 1)) return NEVER;
    // The same mark on every row says little beside a column whose answers differ.
    const isOutdone =
      column.fill === 1 &&
      new Set(column.values).size === 1 &&
      table.columns.some((other) => other.clue.kind === 'rsvp' && new Set(other.values).size > 2);
    return (
      (isOutdone ? -1.5 : 2.8) +
      (rank === 3 ? 1.2 : 0) +
      Math.min(1.2, 3 * plainly) -
      side -
      (understood < 0.5 ? 2.4 : 0)
    );
  }
  if (kind === 'status')
    return understood >= 0.6 || column.share(isWordAnswer) >= 0.3
      ? 1.2 + rank + Math.min(1.2, 3 * plainly) - side
      : NEVER;
  if (kind === 'answered' || kind === 'charge') return column.share(isWordAnswer) >= 0.6 ? 1.5 : NEVER;
  if (understood < 0.8 || (kind === 'none' && column.fill < 0.25) || (column.values.length > 8 && column.variety > 0.6))
    return NEVER;
  if (plainly >= 0.25)
    return column.hint({ none: 3, unknown: 2.8, name: 2.8, partySize: 2.8, invitation: 2 }, -0.5) - side;
  // Of two bare columns of yes and no, the answers are likelier the one in which most say yes.
  if (column.share(isWholeNumber) > 0.5) return NEVER;
  return column.hint({
    none: 0.3 + column.share(readYesNo) / 2,
    unknown: column.header.endsWith('?') && table.columns.length < 4 ? -0.8 : -2,
  });
}

/** A number of people who said yes. Alone, under a header that asks how many, it is the head count itself. */
function confirmedCount(column: Profile, table: Survey): number {
  const { kind, rank } = column.clue;
  if ((kind !== 'rsvp' && kind !== 'partySize') || column.share(isCount) < 0.4) return NEVER;
  const numbers = column.values.map((value) => countIn(value) ?? 0);
  if (
    !numbers.some((number) => number > 1) ||
    numbers.some((number) => number > 50) ||
    /\b(?:maybe|declin|not|nao)/.test(column.clue.words)
  )
    return NEVER;
  if (kind === 'rsvp') return rank > 0 ? 3 : NEVER;
  const isInvited = ({ clue, values }: Profile): boolean =>
    clue.kind === 'partySize' && clue.rank > 0 && !clue.loose && values.length > 0;
  return rank === 0 && table.columns.some(isInvited) ? 4 : NEVER;
}

function group(column: Profile): number {
  const sides = column.share(isSide);
  if (column.share(isTick) > 0.6) return NEVER;
  if (column.clue.kind === 'group') return 2 + column.clue.rank / 10;
  if (column.clue.kind === 'family') return sides >= 0.5 || column.variety < 1 / 6 ? 1.5 : NEVER;
  return sides >= 0.7
    ? column.hint({ none: 1, unknown: 1, name: 1, invitation: 1, companionOf: 1, partySize: 1 })
    : NEVER;
}

/** How an invitation was sent, or what it is for, rather than whom it is to. */
export function describesInvitation(value: string): boolean {
  return isYesNo(value) || DELIVERY.test(wordsOf(value)) || isWordAnswer(value);
}

export const detailEvidence: Evidence = {
  phone,
  email,
  countryCode,
  areaCode: (column) => column.hint({ areaCode: 4 }),
  table: seating,
  rsvp,
  confirmedCount,
  regrets: (column) =>
    H.REGRETS.test(column.clue.words) && column.share(column.clue.words === 'no' ? isTick : isYesNo) > 0.8 ? 4 : NEVER,
  group,
  label: (column) =>
    column.hint({
      label: 4,
      invitation: column.share(isNameLike) >= 0.6 && column.share(describesInvitation) < 0.6 ? 3 : NEVER,
    }),
  band(column) {
    if (column.clue.kind === 'band') return column.share(readBandOrInitial) >= 0.6 ? 4 : NEVER;
    const isMeal = /\b(?:menus?|meals?|prato|cardapio|food)\b/.test(column.clue.words);
    return !isMeal && !column.clue.slot && column.share(isBandWord) >= 0.9 ? 3 : NEVER;
  },
  charge: (column) => (column.clue.kind === 'charge' && column.share(readCharge) >= 0.6 ? 4 : NEVER),
  vip: (column) =>
    column.clue.kind === 'vip' && column.share((value) => isYesNo(value) || /^vip$/i.test(value)) >= 0.6 ? 4 : NEVER,
  notes: (column) => column.hint({ notes: 4 }),
  authorisedBy: (column) => column.hint({ authorisedBy: 4 }),
  ignore: (column) =>
    column.share(isPersonalLink) > 0.5
      ? 9
      : numbersTheRows(column)
        ? column.hint({ rowNumber: 2, maybePhone: 2, none: column.values.length > 2 ? 2 : NEVER })
        : NEVER,
};
