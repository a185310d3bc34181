import type { Person, Rsvp } from './party';

type Answering = Pick<Person, 'rsvp' | 'rehearsal'>;

/** The one way to read a person's RSVP. What a rehearsal set counts only within the rehearsal. */
export function rsvpOf({ rsvp, rehearsal }: Answering, rehearsing = false): Rsvp {
  return rehearsal && !rehearsing ? 'none' : rsvp;
}

/** What a rehearsal set, if it touched this person. */
export function rehearsedRsvpOf({ rsvp, rehearsal }: Answering): Rsvp | undefined {
  return rehearsal && rsvp;
}

export function hasDeclined(person: Answering): boolean {
  return rsvpOf(person) === 'declined';
}
