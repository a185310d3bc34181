import {
  everyoneIn,
  findOccasion,
  isUndone,
  peopleNamedBy,
  withEachLog,
  type EventList,
  type Operation,
} from '@guestlist/domain';
import type { OutboxItem } from './outbox';

function peopleAddedBy(operation: Operation): readonly string[] {
  if (operation.kind === 'party.add') return peopleNamedBy(operation);
  if (operation.kind === 'companion.add') return [operation.companion.id];
  return operation.kind === 'seat.settle' && operation.secondPersonId ? [operation.secondPersonId] : [];
}

/** The door time that the list has for a check-in, check-out or undo. */
export function doorTimeIn(list: EventList, operation: Operation): number | undefined {
  const party = operation.kind === 'attendance' ? list.partyOf(operation.personId) : undefined;
  const entries = party
    ? everyoneIn(party)
        .flatMap(withEachLog)
        .flatMap((person) => person.entries)
    : [];
  return entries.find(({ id }) => id === operation.deviceOpId)?.at;
}

/** False for an edit too, since a later one may have replaced it. */
export function isMissingFrom(list: EventList, operation: Operation): boolean {
  if (operation.kind === 'attendance') return doorTimeIn(list, operation) === undefined;
  if (operation.kind === 'people.merge') {
    const kept = list.person(operation.keptId);
    return kept !== list.person(operation.mergedId) && !isUndone(kept, operation.deviceOpId);
  }
  if (operation.kind === 'people.unmerge') return !isUndone(list.person(operation.keptId), operation.mergeId);
  if (operation.kind === 'seat.unsettle') return !isUndone(list.person(operation.personId), operation.settlementId);
  if (operation.kind === 'occasion.add') return !findOccasion(list.setup, operation.occasion.id);
  return peopleAddedBy(operation).some((id) => !list.partyOf(id));
}

/** The items that name someone whom only the refused operation would have added. */
export function dependingOn(
  refused: Operation,
  items: readonly OutboxItem[],
  exists: (personId: string) => boolean,
): OutboxItem[] {
  // Settling a seat may name a free seat, which is there whatever comes of it.
  const newIn = (operation: Operation): string[] => peopleAddedBy(operation).filter((id) => !exists(id));
  const neverAdded = new Set(newIn(refused));
  if (neverAdded.size === 0) return [];
  return items.filter(({ operation }) => {
    if (operation === refused || !peopleNamedBy(operation).some((id) => neverAdded.has(id))) return false;
    for (const id of newIn(operation)) neverAdded.add(id);
    return true;
  });
}
