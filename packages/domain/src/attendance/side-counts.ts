import { everyoneIn, isListed, type Party } from '../model/party';
import { isInvited } from './invitation';
import { hasAttended, presenceOf } from './presence';

/** What rules need to know of a whole list beside its counters, since the server loads only the parties named. */
export interface SideCounts {
  /** Listed people who are in no counter. The limit on an event's size covers them too. */
  uncounted: number;
  /** How many have come to each of the other occasions, by its id. */
  attended: Record<string, number>;
}

export const noSideCounts: SideCounts = { uncounted: 0, attended: {} };

/** The same object if the party has no part in them, as in any event with one occasion and no waiting list. */
export function withSideCountsOf(counts: SideCounts, party: Party | undefined, sign: 1 | -1): SideCounts {
  if (!party) return counts;
  let { uncounted, attended } = counts;
  for (const person of everyoneIn(party)) {
    if (!isInvited(party, person) && isListed(person) && !hasAttended(person)) uncounted += sign;
    for (const id in person.occasions) {
      const { entries } = person.occasions[id] ?? {};
      if (entries && presenceOf({ entries }).standing.length > 0)
        attended = { ...attended, [id]: (attended[id] ?? 0) + sign };
    }
  }
  return uncounted === counts.uncounted && attended === counts.attended ? counts : { uncounted, attended };
}

export function sideCountsAfter(counts: SideCounts, before: Party | undefined, after: Party | undefined): SideCounts {
  return withSideCountsOf(withSideCountsOf(counts, before, -1), after, 1);
}
