import type { Party } from '../model/party';
import { phoneKey } from './phone-key';
import { guestAuthor, invitedIn } from './stages';

/**
 * The old number may have been a stranger's. Those who were only sent to it, and a party that it declined whole, are
 * pending again. A confirmation stands, so that the head count does not drop unseen: `isDue` invites the new number.
 */
export function forgetOldPhone(party: Party, oldPhone: string | undefined): void {
  if (oldPhone === undefined || phoneKey(oldPhone) === phoneKey(party.phone ?? '')) return;
  const people = invitedIn(party);
  const isComing = people.some(({ rsvp }) => rsvp === 'confirmed');
  for (const person of people) {
    const wasDeclinedByIt = person.rsvp === 'declined' && !isComing && person.edits?.rsvp?.by === guestAuthor.id;
    if (person.rsvp !== 'sent' && !wasDeclinedByIt && !person.rehearsal) continue;
    person.rsvp = 'none';
    delete person.rehearsal;
  }
}
