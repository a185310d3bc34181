import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs one piece of long work, then rests half as long. A check-in needs several turns of the event loop, and with
 * no rest it would wait out a whole piece for each.
 */
export async function gently<Result>(work: () => Promise<Result>): Promise<Result> {
  const startedAt = performance.now();
  const result = await work();
  await restAfter(startedAt);
  return result;
}

const LONGEST_REST_MS = 50;
const restAfter = (startedAt: number): Promise<void> =>
  sleep(Math.min((performance.now() - startedAt) / 2, LONGEST_REST_MS));

/** Cuts long work into slices, and lets other requests run between them. */
export async function* slices<Item>(items: readonly Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    const startedAt = performance.now();
    yield items.slice(start, start + size);
    if (start + size < items.length) await restAfter(startedAt);
  }
}

export function byEvent<Item extends { eventId: string }>(items: readonly Item[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.eventId);
    if (group) group.push(item);
    else groups.set(item.eventId, [item]);
  }
  return groups;
}
