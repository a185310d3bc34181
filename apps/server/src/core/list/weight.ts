import { peopleNamedBy, type ListSource, type Operation, type Party } from '@guestlist/domain';

/** Passing over someone whom an operation leaves alone costs this share of changing them. */
const BYSTANDER = 1 / 200;
/** One that names nobody changes the setup, which is copied and compared whole. */
const SETUP_CHANGE = 5;
const HEAVY = 100;

/** Roughly what an operation costs, in people changed. Without the list, its parties are taken to be small. */
export function weightOf(operation: Operation, list?: ListSource): number {
  const named = peopleNamedBy(operation);
  const parties = new Set(list && named.map((id) => list.partyOf(id)));
  return (named.length || SETUP_CHANGE) + Math.floor(peopleIn(parties) * BYSTANDER);
}

export function peopleIn(parties: Iterable<Party | undefined>): number {
  return [...parties].reduce((sum, party) => sum + (party ? party.companions.length + 1 : 0), 0);
}

/** As many of the first items as weigh no more than `most` together, and at least one. */
export function firstWithin<Item>(items: readonly Item[], most: number, weigh: (item: Item) => number): Item[] {
  let weight = 0;
  const firstLeftOut = items.findIndex((item) => (weight += weigh(item)) > most);
  return items.slice(0, firstLeftOut === -1 ? items.length : Math.max(firstLeftOut, 1));
}

/** One operation cannot be cut into pieces. After a heavy one, a link waits a millisecond for each person. */
export function linkRestMs(weight: number): number {
  return weight > HEAVY ? weight : 0;
}
