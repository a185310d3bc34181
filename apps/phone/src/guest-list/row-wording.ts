import {
  hasNamesake,
  highlightParts,
  listedIn,
  type EventList,
  type GuestRow,
  type Language,
  type SearchMatch,
  type TextPart,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { fieldLabel } from '@guestlist/messages/refusals';
import { standingOf, type Standing } from '../check-in/standing';

/** All that a row says. */
export interface RowWording {
  partyId: string;
  name: TextPart[];
  companions: number;
  isVip: boolean;
  standing: Standing;
  /** Set while a change to the party has yet to reach the server. */
  pending: string | undefined;
  /** What matched outside the name, what tells namesakes apart, and who comes along. */
  details: TextPart[];
  table: string | undefined;
}

const plain = (text: string): TextPart => ({ text, matched: false });
const marked = ({ text, ranges }: SearchMatch): TextPart[] => highlightParts(text, ranges);

export function wordRow(
  { party, people, matches }: GuestRow,
  list: EventList,
  isPending: boolean,
  language: Language,
): RowWording {
  const inName = matches.find(({ field, personId }) => field === 'name' && personId === party.id);
  const elsewhere = matches.find((match) => match !== inName);
  const companions = people.filter(({ id }) => id !== party.id);
  const isPartOfParty = people.length < listedIn(party).length;
  const isNamesake = hasNamesake(list, party);
  const details: TextPart[] = [];
  if (elsewhere) {
    const label = elsewhere.field !== 'name' && fieldLabel(elsewhere.fieldId ?? elsewhere.field, list.setup, language);
    details.push(plain(label ? ` · ${label}: ` : ' · '), ...marked(elsewhere));
  }
  const others = [
    isNamesake && party.phone && `…${party.phone.slice(-4)}`,
    isNamesake && (party.label ?? party.group),
    !elsewhere && (isPartOfParty ? people : companions).flatMap(({ name }) => name ?? []).join(', '),
  ].filter(Boolean);
  if (others.length > 0) details.push(plain(` · ${others.join(' · ')}`));
  return {
    partyId: party.id,
    name: inName ? marked(inName) : [plain(party.name)],
    companions: companions.length,
    isVip: Boolean(party.vip),
    standing: standingOf(people, list.setup.timeZone, language),
    pending: isPending ? translator(phoneDoor, language)('pendingSync') : undefined,
    details,
    table: (people.find(({ id }) => id === matches[0]?.personId) ?? people[0])?.table,
  };
}
