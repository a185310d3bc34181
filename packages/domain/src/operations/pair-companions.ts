import { isListed, listedIn, type Party, type Person } from '../model/party';
import { hasAttendedAnyOccasion } from '../occasions/places';
import { fold } from '../text/fold';

interface Seat {
  person: Person;
  name: string | undefined;
  isUsed: boolean;
}

type Match = (a: Seat, b: Seat) => boolean;

const haveOneName: Match = (a, b) => a.name !== undefined && a.name === b.name;
/** With no name to go by, two check-ins stay two people. */
const mayBeOneSeat: Match = (a, b) =>
  (a.name === undefined || b.name === undefined) && a.person.band === b.person.band && !(a.isUsed && b.isUsed);
const areBothUnnamed: Match = (a, b) => a.name === b.name && mayBeOneSeat(a, b);

function seatsOf(people: Person[]): Set<Seat> {
  return new Set(
    people
      .filter((person) => isListed(person) && !person.erased)
      .map((person) => ({ person, name: person.name && fold(person.name), isUsed: hasAttendedAnyOccasion(person) })),
  );
}

/**
 * Of a merged guest's companions, those whom the kept party has already, each with their double. Two rows of
 * "Marcos +1" are one invitation. Where the kept person is a companion, the party's unnamed seats are someone else's.
 */
export function pairCompanions(party: Party, keptId: string, merged: Party): { kept: Person; merged: Person }[] {
  const unpaired = seatsOf(listedIn(party).filter(({ id }) => id !== keptId));
  const arriving = seatsOf(merged.companions);
  const pairs = [];
  for (const matches of keptId === party.id ? [haveOneName, areBothUnnamed, mayBeOneSeat] : [haveOneName]) {
    for (const seat of arriving) {
      const double = [...unpaired].find((other) => matches(seat, other));
      if (!double) continue;
      unpaired.delete(double);
      arriving.delete(seat);
      pairs.push({ kept: double.person, merged: seat.person });
    }
  }
  return pairs;
}
