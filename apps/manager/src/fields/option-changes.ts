import { editIntents, everyoneIn, type EventList, type Field, type Intent } from '@guestlist/domain';

/** For each option that `kept` leaves out and someone has, the ids of those people, deleted or not. */
export function holdersOfDropped(list: EventList, field: Field, kept: readonly string[]): Map<string, string[]> {
  const holders = new Map<string, string[]>();
  for (const person of [...list.parties()].flatMap(everyoneIn)) {
    const value = person.values[field.id];
    if (value === undefined || kept.includes(value)) continue;
    const ids = holders.get(value) ?? [];
    holders.set(value, ids);
    ids.push(person.id);
  }
  return holders;
}

/** Gives the holders of each dropped option its successor. One with none, or an empty one, is cleared. */
export function successionIntents(
  field: Field,
  holders: ReadonlyMap<string, string[]>,
  successors: ReadonlyMap<string, string>,
  seenVersion: number,
): Intent[] {
  return [...holders].flatMap(([option, ids]) =>
    editIntents(ids, { values: { [field.id]: successors.get(option) || null } }, seenVersion),
  );
}
