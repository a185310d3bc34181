import { everyoneIn, isListed, type Party, type Person } from '../model/party';
import { hasAttended } from './presence';

/** False on the waiting list, and for someone who is invited only to other occasions than the one shown. */
export function isInvited(party: Party, person: Person): boolean {
  return !party.waiting && person.invited !== false;
}

/** Those who count at the occasion shown are the ones invited to it, and the ones who came anyway. */
export function isCounted(party: Party, person: Person): boolean {
  return isListed(person) && (isInvited(party, person) || hasAttended(person));
}

export function countedIn(party: Party): Person[] {
  return everyoneIn(party).filter((person) => isCounted(party, person));
}

/** Registered at the door, or let in with no invitation. */
export function isWalkIn(party: Party, person: Person): boolean {
  return isInvited(party, person) ? person.origin === 'walk_in' : hasAttended(person);
}
