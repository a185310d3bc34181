import { isCounted, isWalkIn } from '../attendance/invitation';
import { presenceOf } from '../attendance/presence';
import type { EventList, IndexBuilder, ListIndex } from '../list/event-list';
import { everyoneIn, isListed, type Party, type Person } from '../model/party';
import { OrderedSet } from './ordered-set';
import { nameOrder, personLineOf, type PersonLine } from './person-line';
import { isAbsent, isNoShow } from './tallies';

interface Member {
  order: string;
  party: Party;
  person: Person;
}

type Roster = IndexBuilder<ListIndex & { members: OrderedSet<Member> }>;

/** Some of a list's people, kept in order as parties change. `orderOf` leaves a person out by giving nothing. */
function roster(orderOf: (party: Party, person: Person) => string | undefined): Roster {
  const membersIn = (party: Party | undefined): Member[] =>
    (party ? everyoneIn(party) : []).flatMap((person) => {
      const order = party && orderOf(party, person);
      if (!party || order === undefined) return [];
      // Ties go by party, guest first. The key stays unique while a merge moves someone between parties.
      return [{ order: order + party.id + (person === party ? '' : person.id), party, person }];
    });
  return (parties) => {
    const members = new OrderedSet([...parties].flatMap(membersIn));
    return {
      members,
      update(before, after) {
        for (const member of membersIn(before)) members.delete(member);
        for (const member of membersIn(after)) members.add(member);
      },
    };
  };
}

/** Paper marks have no time, and come last. */
function arrivalOrder(person: Person): string | undefined {
  const [arrival] = presenceOf(person).standing;
  return arrival && (arrival.paper ? '~' : String(arrival.at).padStart(15, '0'));
}

function doorOrder(person: Person): string | undefined {
  const order = arrivalOrder(person);
  return order === '~' ? undefined : order;
}

export const rosters = {
  /** Oldest first, like the next three. */
  doorArrivals: roster((_, person) => doorOrder(person)),
  walkIns: roster((party, person) => (isWalkIn(party, person) ? arrivalOrder(person) : undefined)),
  deletedButBilled: roster((_, person) => (isListed(person) ? undefined : arrivalOrder(person))),
  /** Arrivals that the producer is told of. */
  notable: roster((party, person) => (party.vip || isWalkIn(party, person) ? doorOrder(person) : undefined)),
  /** A to Z, like the next two. */
  absent: roster((party, person) => (isAbsent(party, person) ? nameOrder(party, person) : undefined)),
  noShows: roster((party, person) => (isNoShow(party, person) ? nameOrder(party, person) : undefined)),
  listed: roster((party, person) => (isCounted(party, person) ? nameOrder(party, person) : undefined)),
};

/** A roster's people, or a slice of them. A negative `start` counts from the end. */
export function linesOf(list: EventList, name: keyof typeof rosters, start?: number, end?: number): PersonLine[] {
  const members = list.index(rosters[name]).members.slice(start, end);
  return members.map(({ party, person }) => personLineOf(party, person, list.setup));
}
