import type { DeviceStorage } from '../platform';
import { keys } from '../replica/keys';
import { isUndelivered, type QueueRecord } from '../replica/queue';

/** The events on which a user has operations in storage, each with how many have yet to reach the server. */
export async function storedWork(storage: DeviceStorage, userId: string): Promise<Map<string, number>> {
  const prefix = keys.queue(userId);
  const counts = new Map<string, number>();
  for (const [key, value] of await storage.read(prefix).catch(() => [])) {
    const [eventId = ''] = key.slice(prefix.length).split('/');
    counts.set(eventId, (counts.get(eventId) ?? 0) + Number(isUndelivered(JSON.parse(value) as QueueRecord)));
  }
  return counts;
}
