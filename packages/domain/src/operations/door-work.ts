import type { EventList } from '../list/event-list';
import { peopleNamedBy, type Operation } from './operation';

/**
 * What happened at the door: attendance, seats, and anything about a walk-in. Devices hand it in again if the server
 * loses it. List edits are left out, so that restoring a backup can still take back a bad one.
 */
export function isDoorWork(operation: Operation, list: EventList): boolean {
  if (operation.kind === 'attendance' || operation.kind === 'seat.name' || operation.kind === 'seat.settle')
    return true;
  if ('origin' in operation) return operation.origin === 'walk_in';
  return peopleNamedBy(operation).some((id) => list.person(id)?.origin === 'walk_in');
}
