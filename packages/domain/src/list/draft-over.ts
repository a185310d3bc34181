import { Draft } from '../operations/draft';
import type { EventList } from './event-list';
import { countsOf } from './list-counts';

export function draftOver(list: EventList): Draft {
  return new Draft({
    setup: list.setup,
    counts: countsOf(list),
    party: (id) => list.party(id),
    partyOf: (id) => list.partyOf(id),
  });
}
