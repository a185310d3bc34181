import type { EventList } from '../list/event-list';
import type { Pair } from '../model/floor-plan';
import { isListed } from '../model/party';

export interface PairOfParties extends Pair {
  partyIds: [string, string];
}

/**
 * The pairs that hold now. A pair keeps the ids that it was made with, so it follows a merge and the undoing of one,
 * and it comes back with someone who is restored.
 */
export function pairsOf(list: EventList): PairOfParties[] {
  function partyIdOf(personId: string): string | undefined {
    const person = list.person(personId);
    return person && isListed(person) && !person.erased ? list.partyOf(personId)?.id : undefined;
  }
  return (list.setup.pairs ?? []).flatMap((pair) => {
    const [one, other] = pair.personIds.map(partyIdOf);
    return one && other && one !== other ? [{ ...pair, partyIds: [one, other] }] : [];
  });
}
