import type { EventList } from '../list/event-list';
import { peopleNamedBy, type Operation } from './operation';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * What happened at the door: attendance, seats, and anything about a walk-in. Devices hand it in again if the server
 * loses it. List edits are left out, so that restoring a backup can still take back a bad one. People added in the
 * last day are kept in, since last night's backup lacks them and their check-ins would have nobody to belong to.
 */
export function isDoorWork(operation: Operation, list: EventList): boolean {
  if (operation.kind === 'attendance' || operation.kind === 'seat.name' || operation.kind === 'seat.settle')
    return true;
  if ('origin' in operation)
    return (
      operation.origin === 'walk_in' || (operation.origin === 'list' && operation.at >= list.setup.startsAt - DAY_MS)
    );
  return peopleNamedBy(operation).some((id) => list.person(id)?.origin === 'walk_in');
}
