import type { Changes } from '@guestlist/domain';
import type { Replica } from '../replica/replica';

function joinPages(first: Changes, next: Changes): Changes {
  const replaced = new Set([...next.removed, ...next.guests.map(({ id }) => id)]);
  const guests = [...first.guests.filter(({ id }) => !replaced.has(id)), ...next.guests];
  const removed = [...first.removed.filter((id) => !replaced.has(id)), ...next.removed];
  return { ...next, reset: first.reset, setup: next.setup ?? first.setup, guests, removed };
}

/** Pulls from the replica's cursor until it has caught up, or `isWanted` turns false. */
export async function pullList(
  replica: Replica,
  fetchPage: (since?: string) => Promise<Changes>,
  isWanted: () => boolean,
): Promise<void> {
  const { confirmed } = replica;
  while (isWanted()) {
    const { position } = confirmed;
    let changes = await fetchPage(position?.cursor);
    // On a reload the door keeps the list that it has until the new one is whole. A long outbox is laid on top only once.
    const isTakenWhole = (changes.reset || replica.outbox.isLong) && position !== undefined && position.version > 0;
    while (isTakenWhole && changes.more) {
      const next = await fetchPage(changes.cursor);
      changes = next.reset ? next : joinPages(changes, next);
    }
    if (!isWanted()) return;
    const wasTaken = replica.receive(changes, [position?.cursor]);
    // If not, the stream moved the list on meanwhile, and may have taken it further than this answer.
    const isCurrent = wasTaken ? !changes.more : (confirmed.position?.version ?? 0) >= changes.version;
    if (isCurrent) return;
  }
}
