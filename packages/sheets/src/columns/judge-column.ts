import { normalizePhone, type ColumnMeaning } from '@guestlist/domain';
import { isYesNo, readBand, readBandOrInitial, readCharge, readRole, readRsvp, readYesNo } from '../cells/answers';
import { readCount } from '../cells/counts';
import { guessOldMobile, isPhoneLike, isTaxId } from '../cells/phones';
import { isNamedFamily, isNameLike, isSide } from '../words/people-words';
import { containing, shareOf, wordsOf } from '../words/words';
import type { Column } from './column';
import { INVITATION, PERSON, RSVP, SEATS, SERIAL } from './header-words';

const DELIVERY =
  containing(`entregue, enviado, impresso, fisico, digital, virtual, online, papel, individual, printed, sent,
  entregado, cerimonia, festa, ceremony, reception, evening, email, whatsapp, correio`);

function mostly(values: string[], test: (value: string) => unknown, share = 0.6): boolean {
  return shareOf(values, test) >= share;
}

function isCount(text: string): boolean {
  return (readCount(text)?.people ?? Infinity) <= 500;
}

function isWordAnswer(text: string): boolean {
  return !isYesNo(text) && text.length < 60 && readRsvp(text) !== undefined;
}

function isSequence(values: string[]): boolean {
  const follows = (place: number): boolean => place === 0 || Number(values[place]) === Number(values[place - 1]) + 1;
  return values.length > 1 && Number(values[0]) <= 1 && shareOf([...values.keys()], follows) >= 0.9;
}

/** A column's meaning from its header and its values, without regard to the other columns. */
export function judgeColumn({ clue, values, header }: Column, country: string): ColumnMeaning {
  const { kind, words } = clue;
  const emptyOr = (test: (value: string) => unknown, share?: number): boolean =>
    values.length === 0 || mostly(values, test, share);
  const byValues = (): ColumnMeaning =>
    !SERIAL.test(words) && holdsPhones(values, country) ? 'phone' : judgeValues(values);
  if (!clue.slot && holdsRoles(values) && kind !== 'name') return 'companionOf';
  switch (kind) {
    case 'name':
      if (mostly(values, isCount)) return SEATS.test(words) ? 'partySize' : 'field';
      if (mostly(values, (value) => /^\d+$/.test(value))) return 'field';
      if (/^guest\b/.test(words) && mostly(values, isYesNo, 0.3)) return 'companions';
      return mostly(values, isYesNo) || (mostly(values, isSide) && !clue.words.includes('nome')) ? byValues() : 'name';
    case 'companions':
      return mostly(values, (value) => /^\+?\d+$/.test(value), 0.8) ? 'companionCount' : 'companions';
    case 'childNames':
      if (mostly(values, (value) => isYesNo(value) && !/\d/.test(value))) {
        return /^(?:e |is |es )?(?:crianca|child|kid|nino|menor|bebe|baby)$/.test(words) ? 'band' : 'children';
      }
      return mostly(values, (value) => isCount(value) || isYesNo(value)) ? 'children' : 'childNames';
    case 'partySize':
      if (emptyOr((value) => isCount(value) || /^(?:x$|\d\d? \D)/i.test(value), 0.5)) return kind;
      return PERSON.test(words) && mostly(values, isNameLike) ? 'name' : byValues();
    case 'adults':
      if (emptyOr((value) => isCount(value) || isYesNo(value))) return kind;
      return mostly(values, isNameLike) ? 'name' : 'field';
    case 'phone':
      if (RSVP.test(words) && mostly(values, readRsvp, 0.8)) return 'rsvp';
      return mostly(values, isYesNo, 0.8) ? 'field' : kind;
    case 'maybePhone':
      if (mostly(values, isPhoneLike, 0.2)) return 'phone';
      return isSequence(values) ? 'ignore' : 'field';
    case 'countryCode':
    case 'areaCode':
      return mostly(values, isPhoneLike) ? 'phone' : kind;
    case 'rsvp':
      return emptyOr((value) => readRsvp(value) ?? isCount(value), 0.5) ? kind : 'field';
    case 'status':
      return emptyOr(readRsvp) || mostly(values, isWordAnswer, 0.3) ? 'rsvp' : 'field';
    case 'answered':
      return mostly(values, isWordAnswer) ? 'rsvp' : 'field';
    case 'band':
      return emptyOr(readBandOrInitial) ? kind : 'field';
    case 'charge':
      if (emptyOr(readCharge)) return kind;
      return mostly(values, isWordAnswer) ? 'rsvp' : 'field';
    case 'vip':
      return emptyOr((value) => isYesNo(value) || /^vip$/i.test(value)) ? kind : 'field';
    case 'family':
    case 'invitation':
      return judgeFamily(values, kind === 'invitation', header);
    case 'rowNumber':
      if (isSequence(values)) return 'ignore';
      // "No" over ticks is the column for refusals.
      if (words === 'no' && mostly(values, readYesNo, 1)) return 'rsvp';
      return mostly(values, isPhoneLike) ? byValues() : 'field';
    case 'leadId':
      return 'field';
    case 'unknown':
      return header === '' && isSequence(values) && values.length > 2 ? 'ignore' : byValues();
    case 'field':
      // A date who has a name is somebody's companion.
      if (/^date(?: name| plus one|$)/.test(words) && mostly(values, (value) => !/(?<!\+)\d/.test(value), 1))
        return 'companions';
      // "Tipo de convite": casal or individual.
      if (
        INVITATION.test(words) &&
        mostly(values, (value) => readCount(value)?.includesGuest) &&
        !mostly(values, isYesNo, 1)
      )
        return 'partySize';
      if (!/^(?:tipo|type|(?:guest|ticket) type|tipo de (?:convidado|invitado))$/.test(words)) return kind;
      return holdsBands(values) ? 'band' : kind;
    case 'group':
      return holdsBands(values) ? 'band' : kind;
    default:
      return kind;
  }
}

function holdsBands(values: string[]): boolean {
  return mostly(values, (value) => !/\d/.test(value) && value.length < 14 && readBand(value), 0.9);
}

function holdsRoles(values: string[]): boolean {
  const roles = new Set(values.map(readRole));
  return (
    roles.has('companion') && roles.has('guest') && mostly(values, (value) => readRole(value) ?? readBand(value), 0.9)
  );
}

function judgeFamily(values: string[], invitation: boolean, header: string): ColumnMeaning {
  if (mostly(values, (value) => /^\d+$/.test(value), 0.9)) {
    // Keys count up or are many; sizes wander among a few small numbers.
    const numbers = values.map(Number);
    const rising = numbers.every((number, index) => [0, 1].includes(number - (numbers[index - 1] ?? number)));
    return rising || Math.max(...numbers) > 10 || !(invitation || /party/i.test(header)) ? 'household' : 'partySize';
  }
  if (mostly(values, (value) => isYesNo(value) || DELIVERY.test(wordsOf(value)) || isWordAnswer(value))) return 'field';
  // One invitation may well be addressed to "Tios de Bauru".
  if (mostly(values, isSide, invitation ? 0.9 : 0.5) && !mostly(values, isNamedFamily, 0.25)) return 'group';
  return invitation && mostly(values, isNameLike) ? 'label' : 'household';
}

function holdsPhones(values: string[], country: string): boolean {
  const some = values.slice(0, 40);
  const isPhone = (value: string): unknown =>
    isPhoneLike(value) && (normalizePhone(value, country) ?? guessOldMobile(value, { country }));
  return mostly(some, isPhone, 0.5) && !mostly(some, isTaxId);
}

/** For a column whose header says nothing. Only values that can hardly be anything else count. */
function judgeValues(values: string[]): ColumnMeaning {
  if (mostly(values, (value) => /^(?:mesa|table) \S+$/i.test(value), 0.7)) return 'table';
  if (
    mostly(values, (value) => readRsvp(value) && value.length < 60, 0.9) &&
    mostly(values, (value) => /confirm|attend|going|declin|regret|recus/i.test(value), 0.3)
  )
    return 'rsvp';
  if (holdsBands(values)) return 'band';
  if (mostly(values, (value) => /\p{L}{3}/u.test(value) && isCount(value), 0.8)) return 'partySize';
  if (mostly(values, (value) => /^\+\d\d?$/.test(value) && value !== '+55', 0.8)) return 'companionCount';
  if (mostly(values, isSide, 0.7)) return 'group';
  return mostly(values, isNamedFamily, 0.7) ? 'household' : 'field';
}
