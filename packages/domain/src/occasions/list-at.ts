import { isInvited } from '../attendance/invitation';
import { EventList, type ListIndex } from '../list/event-list';
import type { Party, Person } from '../model/party';
import type { Occasion, Setup } from '../model/setup';
import { findOccasion, occasionsWithLists } from './occasions';
import { partyAt, personAt, setupAt } from './projection';

class OccasionList extends EventList {
  wholeSetup: Setup;

  constructor(
    readonly whole: EventList,
    readonly occasion: Occasion,
  ) {
    super(setupAt(whole.setup, occasion));
    this.wholeSetup = whole.setup;
    this.put(new Map(Array.from(whole.parties(), (party) => [party.id, partyAt(party, occasion)])));
  }
}

function occasionListsIndex(): ListIndex & { lists: Map<string, OccasionList> } {
  const lists = new Map<string, OccasionList>();
  return {
    lists,
    update(before, after) {
      const { id = '' } = after ?? before ?? {};
      for (const list of lists.values()) list.put(new Map([[id, after && partyAt(after, list.occasion)]]));
    },
  };
}

/**
 * The list at an occasion, in the shape of an event that has no other. Everyone is in it: see `isInvited`. It is built on
 * first use and then follows the event's list party by party. With no id it is the event's list itself. Ask again after
 * each change, since a large one starts it afresh.
 */
export function listAt(list: EventList, occasionId: string | undefined): EventList {
  const whole = list instanceof OccasionList ? list.whole : list;
  const occasion = findOccasion(whole.setup, occasionId);
  if (occasionId === undefined) return whole;
  if (!occasion) throw new Error('The event has no such occasion');
  const { lists } = whole.index(occasionListsIndex);
  const held = lists.get(occasionId);
  const shown = held && held.occasion.everyone === occasion.everyone ? held : new OccasionList(whole, occasion);
  lists.set(occasionId, shown);
  if (shown.wholeSetup !== whole.setup) [shown.wholeSetup, shown.setup] = [whole.setup, setupAt(whole.setup, occasion)];
  return shown;
}

/** The names of the occasions that someone is invited to, whichever one `list` shows. */
export function occasionsInviting(list: EventList, party: Party, person: Person): string[] {
  const whole = listAt(list, undefined);
  const stored = whole.person(person.id) ?? person;
  return occasionsWithLists(whole.setup).flatMap(({ id, name }) => {
    const occasion = findOccasion(whole.setup, id);
    return isInvited(party, occasion ? personAt(stored, occasion) : stored) ? name : [];
  });
}
