import {
  answers,
  doorUseOf,
  hasAttended,
  hasNamesake,
  highlightParts,
  hostOf,
  isCounted,
  isShownAtDoor,
  listedIn,
  presenceOf,
  rsvpOf,
  type EventList,
  type GuestRow,
  type Language,
  type Person,
  type SearchMatch,
  type Setup,
  type Status,
  type TextPart,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { fieldLabel } from '@guestlist/messages/refusals';
import { phoneHosts } from '@guestlist/messages/phone-hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { wordNames, wordStatus, type StatusWording } from '../check-in/status-wording';
import { wordUninvited } from '../check-in/uninvited';
import type { RowTarget } from './door-state';

/** All that a row says. */
export interface RowWording {
  target: RowTarget;
  /** The check-in control, which is about one person. */
  control: { label: string; status: Status };
  name: TextPart[];
  companions: number;
  isVip: boolean;
  /** The name of a companion who was sought by it. The status and the table are then theirs alone. */
  companion: TextPart[] | undefined;
  status: StatusWording;
  /** Set while a change to the party has yet to reach the server. */
  pending: string | undefined;
  /** What matched outside the name, what tells namesakes apart, the RSVP, and who comes along. */
  details: TextPart[];
  table: string | undefined;
}

const plain = (text: string): TextPart => ({ text, matched: false });
const marked = ({ text, ranges }: SearchMatch): TextPart[] => highlightParts(text, ranges);

/** Of a field that is not for showing, only what was typed. */
function wordMatch(match: SearchMatch, { fields }: Setup): TextPart[] {
  const field = fields.find(({ id }) => id === match.fieldId);
  return marked(match).map((part) => (part.matched || !field || isShownAtDoor(field) ? part : plain('…')));
}

export function targetOf({ party, sought }: GuestRow): RowTarget {
  return { partyId: party.id, soughtId: sought?.id, personId: (sought ?? party).id };
}

/** Once some have come, only who declined still matters. Where all declined, the status has said so. */
function wordAnswers(people: readonly Person[], language: Language): string {
  const said = (people.some(hasAttended) ? (['declined'] as const) : answers).flatMap((answer) => {
    const count = people.filter((person) => rsvpOf(person) === answer && !hasAttended(person)).length;
    if (count === people.length)
      return answer === 'confirmed' ? translator(vocabulary, language)('rsvp.confirmed') : [];
    return count > 0 ? translator(phoneDoor, language)(answer, { count }) : [];
  });
  return said.join(', ');
}

export function wordRow(row: GuestRow, list: EventList, isPending: boolean, language: Language): RowWording {
  const t = translator(phoneDoor, language);
  const { party, people, matches, sought = party } = row;
  const inName = matches.find(({ field, personId }) => field === 'name' && personId === party.id);
  const elsewhere = matches.find((match) => match !== inName);
  const counted = people.filter((person) => isCounted(party, person));
  const companions = (counted.length > 0 ? counted : people).filter(({ id }) => id !== party.id);
  const isPartOfParty = people.length < listedIn(party).length;
  const isNamesake = hasNamesake(list, party);
  const host = isNamesake && elsewhere?.field !== 'hostId' && hostOf(list.setup, party);
  const isCompanionSought = sought !== party && elsewhere?.field === 'name' && elsewhere.personId === sought.id;
  const spokenOf = isCompanionSought || counted.length === 0 ? [sought] : counted;
  const uninvited = wordUninvited(list, party, sought, language);
  const details: TextPart[] = [];
  if (elsewhere && !isCompanionSought) {
    const label = elsewhere.field !== 'name' && fieldLabel(elsewhere.fieldId ?? elsewhere.field, list.setup, language);
    details.push(plain(label ? ` · ${label}: ` : ' · '), ...wordMatch(elsewhere, list.setup));
  }
  const others = [
    ...list.setup.fields.map(
      (field) => doorUseOf(field) === 'row' && field.id !== elsewhere?.fieldId && sought.values[field.id],
    ),
    isNamesake && party.phone && `…${party.phone.slice(-4)}`,
    isNamesake && (party.label ?? party.group),
    host && translator(phoneHosts, language)('guestOf', { name: host.name }),
    !uninvited && wordAnswers(spokenOf, language),
    !elsewhere && (isPartOfParty ? people : companions).flatMap(({ name }) => name ?? []).join(', '),
  ].filter(Boolean);
  if (others.length > 0) details.push(plain(` · ${others.join(' · ')}`));
  return {
    target: targetOf(row),
    control: { label: `${t('checkInNamed')} ${wordNames([sought], language)}`, status: presenceOf(sought).status },
    name: inName ? marked(inName) : [plain(party.name)],
    companions: companions.length,
    isVip: Boolean(party.vip),
    companion: isCompanionSought ? [...marked(elsewhere), plain(' · ')] : undefined,
    status: uninvited ?? wordStatus(spokenOf, list.setup.timeZone, language),
    pending: isPending ? t('pendingSync') : undefined,
    details,
    table: sought.table,
  };
}
