import { isInvited } from '../attendance/invitation';
import { isListed, listedIn, type Party, type Person, type Rsvp } from '../model/party';
import type { Author } from '../model/roles';
import { rehearsedRsvpOf, rsvpOf } from '../model/rsvp';
import type { Field, Setup } from '../model/setup';

export const answers = ['confirmed', 'declined'] as const;
export type Answer = (typeof answers)[number];

export const messageKinds = ['invitation', 'reminder', 'day_before'] as const;
export type MessageKind = (typeof messageKinds)[number];

/** The authors of what a guest answered, and of what the sending job records. Neither has an account. */
export const guestAuthor: Author = { id: 'guest', displayName: '', role: 'guest' };
export const senderAuthor: Author = { id: 'rsvp', displayName: '', role: 'guest' };

/** Walk-ins and the waiting list have no part in the RSVP. */
export function invitedIn(party: Party): Person[] {
  return isListed(party)
    ? listedIn(party).filter((person) => isInvited(party, person) && person.origin !== 'walk_in')
    : [];
}

export function isAnswer(rsvp: Rsvp): rsvp is Answer {
  return rsvp === 'confirmed' || rsvp === 'declined';
}

/**
 * A pending guest is asked. So is a pending companion, unless the party has an invitation still unanswered, whose
 * reminder will do, or has declined whole.
 */
export function hasSomeoneToAsk(party: Party, rehearsing: boolean): boolean {
  const people = invitedIn(party);
  const has = (rsvp: Rsvp): boolean => people.some((person) => rsvpOf(person, rehearsing) === rsvp);
  if (people.includes(party) && rsvpOf(party, rehearsing) === 'none') return true;
  return has('none') && !has('sent') && (has('confirmed') || !has('declined'));
}

/** Such an answer may be a stranger's, and the link that it came by has ended. */
function answeredBeforeAddressChanged(party: Party): boolean {
  const changedAt = Math.max(party.edits?.phone?.version ?? 0, party.edits?.email?.version ?? 0);
  return invitedIn(party).some(
    ({ rsvp, edits }) => isAnswer(rsvp) && edits?.rsvp?.by === guestAuthor.id && edits.rsvp.version < changedAt,
  );
}

function sentBeforeEmailChanged(party: Party): boolean {
  const changedAt = party.edits?.email?.version ?? 0;
  return invitedIn(party).some((person) => rsvpOf(person) === 'sent' && (person.edits?.rsvp?.version ?? 0) < changedAt);
}

/** Whether the list calls for a message. `sortAudience` adds what has been sent already. */
export function isDue(party: Party, kind: MessageKind, rehearsing: boolean): boolean {
  if (kind === 'day_before') return invitedIn(party).some((person) => rsvpOf(person, rehearsing) === 'confirmed');
  if (kind === 'invitation') {
    const hasNewAddress = answeredBeforeAddressChanged(party) || sentBeforeEmailChanged(party);
    return hasSomeoneToAsk(party, rehearsing) || (!rehearsing && hasNewAddress);
  }
  return invitedIn(party).some((person) => (rehearsing ? rehearsedRsvpOf(person) : rsvpOf(person)) === 'sent');
}

export function rsvpClosingTime(setup: Setup): number {
  return Math.min(setup.startsAt, setup.rsvpClosesAt ?? Infinity);
}

export function isRsvpOpen(setup: Setup, now: number): boolean {
  return now < rsvpClosingTime(setup) && setup.archivedAt === undefined;
}

export function askedFields(setup: Setup): Field[] {
  return setup.fields.filter((field) => field.asked && !field.private);
}

/** The day-before message asks nothing, so it can go after the answers have closed. */
export function sendingClosesAt(setup: Setup, kind: MessageKind): number {
  return kind === 'day_before' ? setup.startsAt : rsvpClosingTime(setup);
}

export function maySend(setup: Setup, kind: MessageKind, now: number): boolean {
  return now < sendingClosesAt(setup, kind) && setup.archivedAt === undefined;
}
