import type { EventList } from '../list/event-list';
import { wasAddedAtDoor } from '../model/party';
import { occasionsWithLists } from '../occasions/occasions';
import { peopleNamedBy, type Operation } from './operation';

const DAY_MS = 24 * 60 * 60 * 1000;
const DOOR_KINDS = new Set<Operation['kind']>([
  'attendance',
  'seat.name',
  'seat.settle',
  'seat.unsettle',
  // Whenever it was made, since some device may send its merge again.
  'people.unmerge',
  'people.substitute',
  'people.reinstate',
]);

/**
 * What happened at the door: attendance, seats, substitutes and walk-ins. Devices hand it in again if the server
 * loses it. List edits are left out, so that restoring a backup can still take back a bad one. Additions, merges and
 * invitations of an occasion's last day are kept in, since last night's backup lacks them and the door's work rests on them.
 */
export function isDoorWork(operation: Operation, list: EventList): boolean {
  if (DOOR_KINDS.has(operation.kind)) return true;
  const isOfLastDay =
    operation.at >= list.setup.startsAt - DAY_MS ||
    occasionsWithLists(list.setup).some(
      ({ startsAt, endsAt }) => operation.at >= startsAt - DAY_MS && operation.at < endsAt,
    );
  if (operation.kind === 'occasion.add') return isOfLastDay || operation.at >= operation.occasion.startsAt - DAY_MS;
  if ('origin' in operation) return operation.origin === 'walk_in' || (operation.origin === 'list' && isOfLastDay);
  if ((operation.kind === 'people.merge' || operation.kind === 'occasion.invite') && isOfLastDay) return true;
  return peopleNamedBy(operation)
    .flatMap((id) => list.person(id) ?? [])
    .some(wasAddedAtDoor);
}
