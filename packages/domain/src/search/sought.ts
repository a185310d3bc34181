import { isCounted } from '../attendance/invitation';
import { hasAttended } from '../attendance/presence';
import { listedIn, type Party, type Person } from '../model/party';
import { hasDeclined } from '../model/rsvp';

/** A family of up to this many arrives together. A company's table or a class comes one by one. */
const ARRIVE_TOGETHER = 6;

export function soughtFirst(party: Party, soughtId: string | undefined): Person[] {
  return listedIn(party).sort((a, b) => Number(b.id === soughtId) - Number(a.id === soughtId));
}

/**
 * Who is taken to be at the door when one of a party gives their name. Those who declined or are not invited are left
 * out, unless they are the one sought or nobody else is expected.
 */
export function expectedTogether(party: Party, soughtId: string | undefined): Person[] {
  const people = soughtFirst(party, soughtId);
  const isComing = (person: Person): boolean =>
    isCounted(party, person) && (!hasDeclined(person) || hasAttended(person));
  const coming = people.filter((person) => person.id === soughtId || isComing(person));
  const expected = coming.length > 0 ? coming : people;
  return people.length > ARRIVE_TOGETHER ? expected.slice(0, 1) : expected;
}
