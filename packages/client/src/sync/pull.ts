import type { Changes } from '@guestlist/domain';
import { joinPages } from '../replica/page-log';
import type { Replica } from '../replica/replica';

/** Pulls from the replica's cursor until it has caught up. */
export async function pullList(replica: Replica, fetchPage: (since?: string) => Promise<Changes>): Promise<void> {
  for (;;) {
    const { position } = replica;
    let changes = await fetchPage(position?.cursor);
    // On a reload the door keeps the list that it has until the new one is whole.
    const replacesList = changes.reset && position !== undefined && position.version > 0;
    while (replacesList && changes.more) {
      const next = await fetchPage(changes.cursor);
      changes = next.reset ? next : joinPages(changes, next);
    }
    const from = position?.complete ? position.version : undefined;
    if (replica.receive({ changes, after: position?.cursor, from }) && !changes.more) return;
  }
}
