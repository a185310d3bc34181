import { countsIndex } from '../attendance/counts';
import { Draft } from '../operations/draft';
import type { EventList } from './event-list';

export function draftOver(list: EventList): Draft {
  const { counts, sideCounts } = list.index(countsIndex);
  return new Draft({
    setup: list.setup,
    counts,
    sideCounts,
    party: (id) => list.party(id),
    partyOf: (id) => list.partyOf(id),
    hostedBy: (id) => list.hostedBy(id),
  });
}
