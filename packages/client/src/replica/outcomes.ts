import { mayYetApply, type Outcome } from '@guestlist/domain';
import { dependingOn } from '../outbox/effects';
import type { Outbox, OutboxItem } from '../outbox/outbox';
import type { StorageWrite } from '../platform';
import type { LayeredList } from './layered-list';
import type { NoticeBoard } from './notice-board';
import { refusalNotice, remarkNotice } from './notices';

/** Marks each operation acknowledged or blocked, or drops it with a notice, as the server's outcome says. */
export function actOnOutcomes(
  answers: [OutboxItem, Outcome][],
  layers: LayeredList | undefined,
  outbox: Outbox,
  board: NoticeBoard,
): StorageWrite[] {
  const writes: StorageWrite[] = [];
  const list = layers?.list;
  const exists = (personId: string): boolean => layers?.isConfirmed(personId) ?? false;
  for (const [item, outcome] of answers) {
    const { operation } = item;
    if (outcome.status === 'applied') {
      item.progress = { acknowledged: outcome.version };
      // A repeated check-in is noticed from the rows instead, and an edit sent again was remarked on the first time.
      const remarks = item.recovery.delivered ? [] : (outcome.remarks ?? []);
      for (const remark of remarks.filter(({ code }) => code !== 'already_checked_in')) {
        writes.push(board.add(remarkNotice(list, operation.deviceOpId, remark)));
      }
    } else if (mayYetApply(outcome)) item.progress = 'blocked';
    else {
      const dependants = outcome.refusal.code === 'id_taken' ? [] : dependingOn(operation, outbox.items(), exists);
      writes.push(outbox.remove([item, ...dependants]));
      writes.push(board.add(refusalNotice(list, operation, outcome.refusal)));
      for (const each of dependants) {
        writes.push(board.add(refusalNotice(list, each.operation, { code: 'unknown_person' })));
      }
    }
  }
  return writes;
}
