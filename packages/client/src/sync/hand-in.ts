import { handIn, type DeviceReport } from '@guestlist/domain';
import { failedWith } from '../api/api-error';
import { nextBatch } from '../api/next-batch';
import { KeptWork } from '../outbox/kept-work';
import { Outbox, type OutboxItem } from '../outbox/outbox';
import { readReceipts, type Receipt } from '../outbox/receipt';
import { isPending, saving } from '../outbox/stored-operations';
import type { StorageWrite } from '../platform';
import { keys } from '../replica/keys';
import { readEnding, wiping } from '../retention/endings';
import type { DeviceStatus } from './device-status';
import type { SyncContext } from './sync-context';

interface HandIn {
  receipt: Receipt;
  items: readonly OutboxItem[];
  /** Called after each batch that the server has taken. */
  record(write: StorageWrite): unknown;
  /** The device's status afterwards. */
  deviceStatus(): DeviceStatus;
}

/**
 * Leaves operations with the server, under their author's name, for the producer to accept. The server passes over
 * those that it has, so landed ones go too: it may have lost them. False if it takes nothing more for this event.
 */
export async function handInWork(context: SyncContext, work: HandIn): Promise<boolean> {
  const { secret, role } = work.receipt;
  if (role === 'client') return false;
  const send = (body: { operations: unknown[]; device?: DeviceReport }): Promise<void> =>
    context.session.callAs(undefined, handIn, { body: { secret, ...body } });
  try {
    for (let remaining = work.items; remaining.length > 0;) {
      const batch = nextBatch(remaining);
      await send({ operations: batch.map(({ operation }) => operation) });
      const held = batch.filter(isPending);
      for (const item of held) item.recovery.handedIn = true;
      await work.record(saving(held));
      remaining = remaining.slice(batch.length);
    }
    await send({ operations: [], device: { deviceId: await context.deviceId(), ...work.deviceStatus() } });
    return true;
  } catch (error) {
    if (failedWith(error, 404, 413)) return false;
    throw error;
  }
}

/**
 * Hands in what people who have signed out left on this device: someone who came by a door link can never sign in
 * again. A producer's work needs a producer's rights, so it waits for them, unless they are off the event.
 */
export async function handInLeftBehind(context: SyncContext): Promise<void> {
  const { session, doorClock } = context;
  const { storage } = context.platform;
  for (const receipt of await readReceipts(storage)) {
    const { userId, eventId, role } = receipt;
    if (await session.isSignedIn(userId)) continue;
    // In case storage failed at the sign-out.
    await storage.write(wiping('signed_out', userId, eventId));
    const mayReturn = role === 'producer' && (await readEnding(storage, userId, eventId)) !== 'removed';
    const outbox = new Outbox(keys.operations(userId, eventId));
    await storage.write(new KeptWork(outbox).load(await storage.read(outbox.prefix), 0, doorClock.now()));
    const items = outbox.items();
    await handInWork(context, {
      receipt,
      items: mayReturn ? [] : items,
      record: (write) => storage.write(write),
      deviceStatus() {
        const waiting = items.filter(isPending).length;
        return { readyOffline: false, waiting, state: waiting > 0 ? 'on_shift' : 'ended_shift' };
      },
    });
    const isSpent = items.length === 0 && !(await session.isSignedIn(userId));
    if (isSpent) await storage.write({ remove: [keys.receipt(userId, eventId)] });
  }
}
