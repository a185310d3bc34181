import { listedIn, type Party, type Place } from '../model/party';
import { phoneKey } from './phone-key';
import { guestAuthor, invitedIn } from './stages';

function askAgain(people: Pick<Place, 'rsvp' | 'rehearsal' | 'edits'>[]): void {
  const isComing = people.some(({ rsvp }) => rsvp === 'confirmed');
  for (const person of people) {
    const wasDeclinedByIt = person.rsvp === 'declined' && !isComing && person.edits?.rsvp?.by === guestAuthor.id;
    if (person.rsvp !== 'sent' && !wasDeclinedByIt && !person.rehearsal) continue;
    person.rsvp = 'none';
    delete person.rehearsal;
  }
}

/**
 * The old number may have been a stranger's. Those who were only sent to it, and a party that it declined whole, are
 * pending again, at every occasion. A confirmation stands, so that the head count does not drop unseen: `isDue`
 * invites the new number.
 */
export function forgetOldPhone(party: Party, oldPhone: string | undefined): void {
  if (oldPhone === undefined || phoneKey(oldPhone) === phoneKey(party.phone ?? '')) return;
  askAgain(invitedIn(party));
  const elsewhere = listedIn(party).map(({ occasions = {} }) => occasions);
  for (const id of new Set(elsewhere.flatMap(Object.keys))) askAgain(elsewhere.flatMap((places) => places[id] ?? []));
}
