import * as v from 'valibot';
import type { ListIndex } from '../list/event-list';
import { listedIn, type Party } from '../model/party';
import { presenceOf } from './presence';

/** People, guests and companions alike, without the deleted. `present + left + notArrived = total`. */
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
  const people = listedIn(party);
  if (people.length > 0) counts.parties += sign;
  for (const person of people) {
    const { status } = presenceOf(person);
    counts.total += sign;
    counts[status === 'not_arrived' ? 'notArrived' : status] += sign;
    if (status === 'not_arrived' && person.rsvp === 'declined' && !person.rehearsal) counts.declined += sign;
    if (person.origin === 'walk_in') counts.walkIns += sign;
  }
}

export function countsAfter(counts: Counts, before: Party | undefined, after: Party | undefined): Counts {
  const next = { ...counts };
  if (before) tally(next, before, -1);
  if (after) tally(next, after, 1);
  return next;
}

export function countsIndex(parties: Iterable<Party>): ListIndex & { counts: Counts } {
  const counts = { ...noCounts };
  for (const party of parties) tally(counts, party, 1);
  return {
    counts,
    update(before, after) {
      this.counts = countsAfter(this.counts, before, after);
    },
  };
}
