import { joinPages, type Changes } from '@guestlist/domain';
import type { Replica } from '../replica/replica';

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
    while (isTakenWhole && changes.more) changes = joinPages(changes, await fetchPage(changes.cursor));
    if (!isWanted()) return;
    const wasTaken = replica.receive(changes, [position?.cursor]);
    // If not, the stream moved the list on meanwhile, and may have taken it further than this answer.
    const isCurrent = wasTaken ? !changes.more : (confirmed.position?.version ?? 0) >= changes.version;
    if (isCurrent) return;
  }
}
