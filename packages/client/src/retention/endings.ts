import { newSetup, type ErasureSource } from '@guestlist/domain';
import type { DeviceStorage, StorageWrite } from '../platform';
import { keys } from '../replica/keys';

interface Retention {
  /** The user's own operations, sent or not. `nameless` ones still count people, and say nothing of them. */
  work: 'all' | 'nameless' | 'none';
  /** Notices of the user's own changes that the server refused. */
  refusals: boolean;
  /** Whether the device goes on showing why the list is gone, after a restart too. */
  reason: boolean;
}

/**
 * Every way that a list leaves a device, and what stays. The list, drafts and other notices never do. A sign-in that
 * merely lapsed is not here: the door goes on working with everything.
 */
export const keptAfter = {
  shift_ended: { work: 'all', refusals: true, reason: true },
  /** By the user, or by the server revoking the session. */
  signed_out: { work: 'all', refusals: false, reason: false },
  /** The user is no longer on the event, or their link was revoked. */
  removed: { work: 'all', refusals: false, reason: true },
  erased: { work: 'nameless', refusals: false, reason: false },
  deleted: { work: 'none', refusals: false, reason: true },
} as const satisfies Record<string, Retention>;

export type Ending = keyof typeof keptAfter;

/** Takes off the disk what does not outlast an ending, for one event or for all of a user's. */
export function wiping(ending: Ending, userId: string, eventId?: string): StorageWrite {
  const { work, refusals } = keptAfter[ending];
  const clear = [keys.list(userId, eventId), keys.drafts(userId, eventId)];
  if (!refusals) clear.push(keys.notices(userId, eventId));
  if (work === 'none') clear.push(keys.operations(userId, eventId), keys.receipt(userId, eventId ?? ''));
  if (eventId === undefined) clear.push(keys.events(userId), keys.ending(userId));
  return { clear };
}

/** Stands for an erased event's list on a device that has none. */
export function erasedEvent(): ErasureSource {
  return { setup: { ...newSetup({ name: '', startsAt: 0 }), erasure: 'done' }, partyOf: () => undefined };
}

export function savingEnding(ending: Ending | undefined, userId: string, eventId: string): StorageWrite {
  const key = keys.ending(userId, eventId);
  return ending ? { put: [[key, ending]] } : { remove: [key] };
}

export function endingIn(records: [key: string, value: string][]): Ending | undefined {
  return records[0]?.[1] as Ending | undefined;
}

export async function readEnding(storage: DeviceStorage, userId: string, eventId: string): Promise<Ending | undefined> {
  return endingIn(await storage.read(keys.ending(userId, eventId)));
}
