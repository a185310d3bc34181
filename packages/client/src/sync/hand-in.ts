import { handIn, type DeviceReport } from '@guestlist/domain';
import { failedWith } from '../api/api-error';
import type { StorageWrite } from '../platform';
import { keys } from '../replica/keys';
import { isUndelivered, Queue, saving, type QueueItem } from '../replica/queue';
import { readReceipts, type Receipt } from '../replica/receipt';
import { nextBatch } from './push';
import type { SyncContext } from './sync-context';

interface Parcel {
  receipt: Receipt;
  items: readonly QueueItem[];
  /** Called after each batch that the server has taken. */
  record(write: StorageWrite): unknown;
  /** Where the device stands afterwards. */
  standing(): Omit<DeviceReport, 'deviceId'>;
}

/**
 * Leaves operations with the server, under their author's name, for the producer to accept. The server passes over
 * those that it has, so landed ones go too: it may have lost them. False if it takes nothing more for this event.
 */
export async function handInParcel(context: SyncContext, parcel: Parcel): Promise<boolean> {
  const { secret } = parcel.receipt;
  const send = (body: { operations: unknown[]; device?: DeviceReport }): Promise<void> =>
    context.session.callAs(undefined, handIn, { body: { secret, ...body } });
  try {
    for (let rest = parcel.items; rest.length > 0;) {
      const batch = nextBatch(rest);
      await send({ operations: batch.map(({ operation }) => operation) });
      const held = batch.filter(isUndelivered);
      for (const item of held) item.handedIn = true;
      await parcel.record(saving(held));
      rest = rest.slice(batch.length);
    }
    await send({ operations: [], device: { deviceId: await context.deviceId(), ...parcel.standing() } });
    return true;
  } catch (error) {
    if (failedWith(error, 404, 413)) return false;
    throw error;
  }
}

/**
 * Hands in what people who have signed out left on this device: someone who came by a door link can never sign in
 * again. A producer's work needs a producer's rights, so it waits for them.
 */
export async function handInLeftBehind(context: SyncContext): Promise<void> {
  const { session, doorClock } = context;
  const { storage } = context.platform;
  for (const receipt of await readReceipts(storage)) {
    const { userId, eventId, role } = receipt;
    if (await session.isSignedIn(userId)) continue;
    const queue = new Queue(keys.queue(userId, eventId));
    await storage.write(queue.load(await storage.read(queue.prefix), 0, doorClock.now()));
    const items = queue.saved();
    await handInParcel(context, {
      receipt,
      items: role === 'producer' ? [] : items,
      record: (write) => storage.write(write),
      standing() {
        const waiting = items.filter(isUndelivered).length;
        return { readyOffline: false, waiting, state: waiting > 0 ? 'on_shift' : 'ended_shift' };
      },
    });
    const isSpent = items.length === 0 && !(await session.isSignedIn(userId));
    if (isSpent) await storage.write({ remove: [keys.receipt(userId, eventId)] });
  }
}
