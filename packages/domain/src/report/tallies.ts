import { isInvited, isWalkIn } from '../attendance/invitation';
import { presenceOf } from '../attendance/presence';
import type { EventList, ListIndex } from '../list/event-list';
import type { PeopleByCharge } from '../model/billing';
import { bands, charges, everyoneIn, isListed, type Band, type Charge, type Party, type Person } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { fixedChargeOf } from '../model/setup';

export const QUARTER_MS = 15 * 60_000;

export interface Tallies {
  /** People with a standing check-in, deleted or not. */
  attended: number;
  /** Of those who attended, the ones registered on the spot. */
  walkIns: number;
  /** Of those who attended, the ones deleted since. */
  deleted: number;
  /** Of those who attended, the ones known only from a paper mark, and so left out of the curve. */
  onPaper: number;
  cameAfterDeclining: number;
  /** Invited people who have not come, whatever they answered. */
  absent: number;
  /** Of the absent, the ones who confirmed. */
  noShows: number;
  absentAfterDeclining: number;
}

interface TalliesIndex extends ListIndex {
  tallies: Tallies;
  /** By band unless the person has a charge of their own, so that a new charge rule needs no recount. */
  billed: Map<Band | Charge, number>;
  /** Arrivals by the start of their quarter of an hour. Every zone's offset is a whole number of quarters. */
  quarters: Map<number, number>;
  /** Arrivals by the name of their entrance. */
  entrances: Map<string | undefined, number>;
}

export function isAbsent(party: Party, person: Person): boolean {
  return (
    isListed(person) &&
    isInvited(party, person) &&
    person.origin !== 'walk_in' &&
    presenceOf(person).status === 'not_arrived'
  );
}

export function isNoShow(party: Party, person: Person): boolean {
  return rsvpOf(person) === 'confirmed' && isAbsent(party, person);
}

function addTo<Key>(counts: Map<Key, number>, key: Key, change: number): void {
  const count = (counts.get(key) ?? 0) + change;
  if (count === 0) counts.delete(key);
  else counts.set(key, count);
}

export function talliesIndex(parties: Iterable<Party>): TalliesIndex {
  const tallies = {
    attended: 0,
    walkIns: 0,
    deleted: 0,
    onPaper: 0,
    cameAfterDeclining: 0,
    absent: 0,
    noShows: 0,
    absentAfterDeclining: 0,
  };
  const billed = new Map<Band | Charge, number>();
  const quarters = new Map<number, number>();
  const entrances = new Map<string | undefined, number>();
  function count(party: Party | undefined, sign: 1 | -1): void {
    if (!party) return;
    for (const person of everyoneIn(party)) {
      const answer = rsvpOf(person);
      if (isAbsent(party, person)) {
        tallies.absent += sign;
        if (answer === 'confirmed') tallies.noShows += sign;
        if (answer === 'declined') tallies.absentAfterDeclining += sign;
      }
      const [arrival] = presenceOf(person).standing;
      if (!arrival) continue;
      tallies.attended += sign;
      if (isWalkIn(party, person)) tallies.walkIns += sign;
      if (!isListed(person)) tallies.deleted += sign;
      if (answer === 'declined') tallies.cameAfterDeclining += sign;
      addTo(billed, fixedChargeOf(person, party) ?? person.band, sign);
      addTo(entrances, arrival.entrance, sign);
      if (arrival.paper) tallies.onPaper += sign;
      else addTo(quarters, arrival.at - (arrival.at % QUARTER_MS), sign);
    }
  }
  for (const party of parties) count(party, 1);
  return {
    tallies,
    billed,
    quarters,
    entrances,
    update(before, after) {
      count(before, -1);
      count(after, 1);
    },
  };
}

export function nobodyByCharge(): PeopleByCharge {
  return { full: 0, half: 0, free: 0, staff: 0 };
}

/** Suppliers eat at a price of their own, and take no head. */
export function equivalentHeads({ full, half }: PeopleByCharge): number {
  return full + half / 2;
}

export interface Heads {
  people: PeopleByCharge;
  used: number;
  /** Missing with no contract, and with one of 0 heads, which pays for whoever comes and so cannot run out. */
  contracted?: number;
  /** Whether the next paying person is an extra. */
  runOut: boolean;
}

/** Heads used against heads contracted. A receptionist's list holds enough for it, so the door is warned offline. */
export function headsOf(list: EventList): Heads {
  const { billed } = list.index(talliesIndex);
  const { chargeRule, headsContracted } = list.setup;
  const contracted = headsContracted === 0 ? undefined : headsContracted;
  const people = nobodyByCharge();
  for (const charge of charges) people[charge] += billed.get(charge) ?? 0;
  for (const band of bands) people[chargeRule[band]] += billed.get(band) ?? 0;
  const used = equivalentHeads(people);
  return { people, used, contracted, runOut: contracted !== undefined && used >= contracted };
}
