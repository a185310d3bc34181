import * as v from 'valibot';
import type { DoorDevice, HeldWork } from '../api/sync';
import { doorQuestions } from '../attendance/door-questions';
import { lookAlikeWalkIns, type LookAlikeWalkIn } from '../duplicates';
import type { EventList } from '../list/event-list';
import type { Intent } from '../operations/operation';
import { namedApart } from './device-names';

/** A reason why the figures may yet change. While there is one, report and statement are provisional. */
export const caveatSchema = v.variant('kind', [
  v.object({
    kind: v.literal('device'),
    deviceId: v.string(),
    userId: v.string(),
    displayName: v.string(),
    heardAt: v.number(),
    waiting: v.number(),
  }),
  v.object({ kind: v.literal('hand_in'), displayName: v.string(), operations: v.number() }),
  v.object({ kind: v.literal('look_alikes'), count: v.number() }),
  v.object({ kind: v.literal('disputed_seats'), count: v.number() }),
  /** The reader is offline, and cannot know where the doors stand. */
  v.object({ kind: v.literal('doors_unknown') }),
  /** The reader has asked where the doors stand, and has no answer yet. */
  v.object({ kind: v.literal('doors_asked') }),
]);
export type Caveat = v.InferOutput<typeof caveatSchema>;

export interface Doors {
  devices: readonly DoorDevice[];
  handIns: readonly HeldWork[];
}

interface Doubts {
  lookAlikes: LookAlikeWalkIn[];
  disputedSeats: number;
}

function unreviewedLookAlikes(list: EventList): LookAlikeWalkIn[] {
  const distinctFrom = list.setup.billing?.distinctFrom ?? {};
  return lookAlikeWalkIns(list).flatMap((found) => {
    const ruledOut = distinctFrom[found.walkIn.person.id] ?? [];
    const resembles = found.resembles.filter(({ person }) => !ruledOut.includes(person.id));
    return resembles.length > 0 ? [{ ...found, resembles }] : [];
  });
}

/** The walk-in is that other person: their check-ins fold into one head. */
export function samePersonIntents({ walkIn }: LookAlikeWalkIn, personId: string): Intent[] {
  return [{ kind: 'people.merge', keptId: personId, mergedId: walkIn.person.id }];
}

export function differentPeopleIntents({ walkIn, resembles }: LookAlikeWalkIn): Intent[] {
  const otherIds = resembles.map(({ person }) => person.id);
  return [{ kind: 'look-alike.dismiss', walkInId: walkIn.person.id, otherIds }];
}

/** The producer's open questions whose answers change the bill. Someone revived is billed whether kept or not. */
export function doubtsIn(list: EventList): Doubts {
  const disputedSeats = doorQuestions(list).filter(({ kind }) => kind === 'disputed_seat').length;
  return { lookAlikes: unreviewedLookAlikes(list), disputedSeats };
}

export function caveatsOf(doors: Doors, { lookAlikes, disputedSeats }: Doubts): Caveat[] {
  const caveats: Caveat[] = [];
  for (const { mayHoldWork, deviceId, userId, displayName, heardAt, waiting } of namedApart(doors.devices)) {
    if (mayHoldWork) caveats.push({ kind: 'device', deviceId, userId, displayName, heardAt, waiting });
  }
  for (const { displayName, operations } of doors.handIns) caveats.push({ kind: 'hand_in', displayName, operations });
  if (lookAlikes.length > 0) caveats.push({ kind: 'look_alikes', count: lookAlikes.length });
  if (disputedSeats > 0) caveats.push({ kind: 'disputed_seats', count: disputedSeats });
  return caveats;
}

/** Devices on shift that have not reported since a roll call, less those that are caveats already. */
export function unansweredDevices(devices: readonly DoorDevice[], askedAt: number): DoorDevice[] {
  return devices.filter(({ state, heardAt, mayHoldWork }) => state === 'on_shift' && heardAt < askedAt && !mayHoldWork);
}
