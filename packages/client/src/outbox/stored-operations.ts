import type { Operation } from '@guestlist/domain';
import type { DeviceStorage, StorageWrite } from '../platform';
import { keys } from '../replica/keys';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEEP_LANDED_MS = 7 * DAY_MS;
const KEEP_HANDED_IN_MS = 30 * DAY_MS;

/** What is noted on an operation in case the server loses it or its author loses access. These names are stored. */
export interface Recovery {
  /** Set on door work, which is kept after it lands. This is its event's end. */
  keptFrom?: number;
  /** Set while the confirmed list holds its effect. */
  landedVersion?: number;
  /** It has landed before. */
  delivered?: true;
  /** The server holds it for the producer to accept. */
  handedIn?: true;
  /** Its author has been told that this check-in was a repeat, and is not told again when the list is reloaded. */
  told?: true;
}

export interface StoredOperation {
  key: string;
  operation: Operation;
  recovery: Recovery;
}

export function parseStored([key, text]: [key: string, value: string]): StoredOperation {
  const { operation, ...recovery } = JSON.parse(text) as Recovery & { operation: Operation };
  return { key, operation, recovery };
}

export function saving(items: readonly StoredOperation[]): StorageWrite {
  return { put: items.map(({ key, operation, recovery }) => [key, JSON.stringify({ operation, ...recovery })]) };
}

/** Neither on the server's list nor held there for the producer. */
export function isPending({ recovery }: StoredOperation): boolean {
  return recovery.landedVersion === undefined && !recovery.handedIn;
}

/** An operation that never reached the server is kept for ever. */
export function isPastKeeping({ operation, recovery }: StoredOperation, now: number): boolean {
  const age = now - Math.max(recovery.keptFrom ?? 0, operation.at);
  return recovery.handedIn ? age > KEEP_HANDED_IN_MS : recovery.delivered === true && age > KEEP_LANDED_MS;
}

/** The events on which a user has operations in storage, each with how many are pending. */
export async function pendingByEvent(storage: DeviceStorage, userId: string): Promise<Map<string, number>> {
  const prefix = keys.operations(userId);
  const counts = new Map<string, number>();
  for (const stored of (await storage.read(prefix).catch(() => [])).map(parseStored)) {
    const [eventId = ''] = stored.key.slice(prefix.length).split('/');
    counts.set(eventId, (counts.get(eventId) ?? 0) + Number(isPending(stored)));
  }
  return counts;
}
