import type { Party } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { hasSomeoneToAsk, invitedIn, isDue, type MessageKind } from './stages';

/** Nobody hears from us twice in this time, unless someone in their party is pending again. */
const REST_MS = 20 * 60 * 60_000;

/** The local provider, the Cloud API, the producer's own WhatsApp, or a mail server. */
export type Channel = 'rehearsal' | 'cloud' | 'own' | 'email';

/** What a caller chooses between. `whatsapp` is the Cloud API, or a rehearsal on a server without it. */
export const sendWays = ['whatsapp', 'email'] as const;
export type SendWay = (typeof sendWays)[number];

export function wayOf(channel: Channel): SendWay {
  return channel === 'email' ? 'email' : 'whatsapp';
}

export function addressOf(party: Party, channel: Channel | SendWay): string | undefined {
  return channel === 'email' ? party.email : party.phone;
}

/** `unknown`: it may or may not have gone. `cancelled`: it was dropped unsent, or a retry took its place. */
export type MessageStatus =
  'queued' | 'sending' | 'unknown' | 'sent' | 'delivered' | 'read' | 'replied' | 'failed' | 'cancelled';

/** This kind of message is not meant for the party. */
export const notDueReasons = [
  'not_invited',
  'answered',
  'already_invited',
  'not_yet_invited',
  'not_confirmed',
  'already_told',
] as const;

/** Someone in the party has yet to answer, and this is what keeps the message from them. */
// prettier-ignore
export const obstacles = [
  'no_address', 'failed', 'unknown_outcome', 'chat_opened', 'others_declined', 'stopped', 'closed',
  'in_hand', 'queued', 'contacted_lately',
] as const;
export type Obstacle = (typeof obstacles)[number];

export const leftOutReasons = [...obstacles, ...notDueReasons] as const;
export type LeftOutReason = (typeof leftOutReasons)[number];

export interface SendRound {
  kind: MessageKind;
  channel: Channel;
  now: number;
  isOpen: boolean;
  /** The device that asks, whose own reservations do not stand in its way. */
  holderId?: string;
}

export interface PastMessage {
  kind: MessageKind;
  channel: Channel;
  status: MessageStatus;
  sentAt?: number;
  /** False once the address that it went to has been corrected. */
  toPresentAddress: boolean;
}

/** What is known of writing to one party, beyond the list. */
export interface Correspondence {
  /** Whether the round's channel has somewhere to write to. */
  hasAddress: boolean;
  askedToStop: boolean;
  messages: PastMessage[];
  /** The last time that someone took the party in hand, to write from their own WhatsApp. */
  contact?: { holderId: string | null; heldUntil?: number; outcome: string | null; at?: number };
}

export interface Audience {
  recipients: Party[];
  leftOut: Record<LeftOutReason, Party[]>;
}

export function hasGone(status: MessageStatus): boolean {
  return ['sent', 'delivered', 'read', 'replied'].includes(status);
}

function whyNotDue(
  party: Party,
  { kind, channel }: SendRound,
  messages: readonly PastMessage[],
): LeftOutReason | undefined {
  const rehearsing = channel === 'rehearsal';
  if (kind === 'day_before') {
    if (!isDue(party, kind, rehearsing)) return invitedIn(party).length > 0 ? 'not_confirmed' : 'not_invited';
    const isTold = messages.some((sent) => sent.kind === kind && sent.toPresentAddress && hasGone(sent.status));
    return isTold ? 'already_told' : undefined;
  }
  if (isDue(party, kind, rehearsing)) {
    if (kind === 'reminder' || hasSomeoneToAsk(party, rehearsing)) return undefined;
    // Their phone or e-mail was changed since. The new one is invited once, if the old one had been.
    const gone = messages.filter(({ status }) => hasGone(status));
    if (gone.length > 0 && !gone.some(({ toPresentAddress }) => toPresentAddress)) return undefined;
  }
  const states = invitedIn(party).map((person) => rsvpOf(person, rehearsing));
  if (states.length === 0) return 'not_invited';
  if (states.includes('sent')) return 'already_invited';
  if (!states.includes('none')) return 'answered';
  return hasSomeoneToAsk(party, rehearsing) ? 'not_yet_invited' : 'others_declined';
}

function obstacleIn(messages: readonly PastMessage[], round: SendRound): Obstacle | undefined {
  if (messages.some(({ status }) => status === 'queued' || status === 'sending')) return 'queued';
  const toThem = messages.filter(({ toPresentAddress }) => toPresentAddress);
  const alike = toThem.filter(({ kind }) => kind === round.kind);
  if (alike.some(({ status }) => status === 'unknown')) return 'unknown_outcome';
  if (alike.some(({ status, channel }) => status === 'failed' && channel === round.channel)) return 'failed';
  // A rehearsal may go straight from its invitations to its reminders.
  const recent = (round.channel === 'rehearsal' ? alike : toThem).filter(
    ({ sentAt = 0 }) => sentAt > round.now - REST_MS,
  );
  const isTooSoon = round.kind === 'reminder' && recent.some(({ status }) => hasGone(status) || status === 'unknown');
  return isTooSoon ? 'contacted_lately' : undefined;
}

function obstacleOf({ contact }: Correspondence, { kind, channel, now, holderId }: SendRound): Obstacle | undefined {
  if (!contact || channel === 'rehearsal') return undefined;
  const { heldUntil = 0, outcome, at = 0 } = contact;
  if (heldUntil > now && contact.holderId !== holderId) return 'in_hand';
  if (kind === 'day_before' || at <= now - REST_MS) return undefined;
  if (outcome === 'no_answer') return 'contacted_lately';
  return outcome === 'opened' && channel !== 'own' ? 'chat_opened' : undefined;
}

function whyLeftOut(party: Party, round: SendRound, known: Correspondence): LeftOutReason | undefined {
  const messages = known.messages.filter(
    ({ channel }) => (channel === 'rehearsal') === (round.channel === 'rehearsal'),
  );
  const notDue = whyNotDue(party, round, messages);
  if (notDue) return notDue;
  if (!round.isOpen) return 'closed';
  if (!known.hasAddress) return 'no_address';
  if (known.askedToStop) return 'stopped';
  return obstacleIn(messages, round) ?? obstacleOf(known, round);
}

/**
 * The one rule of who gets a message. Each party given is either a recipient or under exactly one reason why not.
 * The correspondence of a party that is not `isDue` makes no difference, so a caller need not load it.
 */
export function sortAudience(
  parties: Iterable<Party>,
  round: SendRound,
  correspondenceOf: (party: Party) => Correspondence,
): Audience {
  const recipients: Party[] = [];
  const leftOut = Object.fromEntries(
    leftOutReasons.map((reason): [string, Party[]] => [reason, []]),
  ) as Audience['leftOut'];
  for (const party of parties) {
    const reason = whyLeftOut(party, round, correspondenceOf(party));
    (reason ? leftOut[reason] : recipients).push(party);
  }
  return { recipients, leftOut };
}
