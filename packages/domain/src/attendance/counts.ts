import * as v from 'valibot';
import type { ListIndex } from '../list/event-list';
import { changedPart } from '../model/changed-part';
import { isListed, type Party } from '../model/party';
import { hasDeclined } from '../model/rsvp';
import { countedIn, isInvited, isWalkIn } from './invitation';
import { presenceOf } from './presence';
import { noSideCounts, sideCountsAfter, withSideCountsOf, type SideCounts } from './side-counts';

/** People, guests and companions alike, without the deleted and the uninvited. `present + left + notArrived = total`. */
export const countsSchema = v.object({
  total: v.number(),
  present: v.number(),
  left: v.number(),
  notArrived: v.number(),
  /** How many of `notArrived` declined. */
  declined: v.number(),
  walkIns: v.number(),
  parties: v.number(),
});
export type Counts = v.InferOutput<typeof countsSchema>;

export const noCounts: Counts = { total: 0, present: 0, left: 0, notArrived: 0, declined: 0, walkIns: 0, parties: 0 };

function tally(counts: Counts, party: Party, sign: 1 | -1): void {
  const people = countedIn(party);
  if (people.length > 0) counts.parties += sign;
  for (const person of people) {
    const { status } = presenceOf(person);
    counts.total += sign;
    counts[status === 'not_arrived' ? 'notArrived' : status] += sign;
    if (status === 'not_arrived' && hasDeclined(person)) counts.declined += sign;
    if (isWalkIn(party, person)) counts.walkIns += sign;
  }
}

export function countsAfter(counts: Counts, before: Party | undefined, after: Party | undefined): Counts {
  const next = { ...counts };
  // While the guest is on the list and invited, the party counts either way, and so do its unchanged companions.
  const isSteady = before && after && [before, after].every((party) => isListed(party) && isInvited(party, party));
  const [was, is] = isSteady ? changedPart(before, after) : [before, after];
  if (was) tally(next, was, -1);
  if (is) tally(next, is, 1);
  return next;
}

export function countsIndex(parties: Iterable<Party>): ListIndex & { counts: Counts; sideCounts: SideCounts } {
  const counts = { ...noCounts };
  let sideCounts = noSideCounts;
  for (const party of parties) {
    tally(counts, party, 1);
    sideCounts = withSideCountsOf(sideCounts, party, 1);
  }
  return {
    counts,
    sideCounts,
    update(before, after) {
      this.counts = countsAfter(this.counts, before, after);
      this.sideCounts = sideCountsAfter(this.sideCounts, before, after);
    },
  };
}
