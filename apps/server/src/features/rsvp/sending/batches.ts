import { letOthersIn } from '../../../base/long-work';
import type { RsvpContext } from '../context';
import type { Report } from '../providers/provider';
import { claim, type Batch } from './claim';
import { storeMessages } from './message-store';
import { applyReports, recordReports } from './reports';

function deliver({ provider }: RsvpContext, batch: Batch): Promise<Report[]> {
  return Promise.all(
    batch.guests.map(async (guest) => ({ ...(await provider.send(guest, batch)), messageId: guest.messageId })),
  );
}

/** Messages are committed as `sending` before they go, so one that a crash cuts short is never sent again unasked. */
export async function sendBatch(context: RsvpContext, eventId: string): Promise<void> {
  const batch = await context.writer.transact(eventId, async (transaction) => {
    const claimed = await claim(context, transaction);
    await storeMessages(transaction.db, claimed.messages);
    return claimed;
  });
  await letOthersIn();
  await recordReports(context, await deliver(context, batch));
}

/** The same steps in one commit, since a rehearsal reaches nobody and waits on no network. */
export function rehearseBatch(context: RsvpContext, eventId: string): Promise<void> {
  return context.writer.transact(eventId, async (transaction) => {
    const batch = await claim(context, transaction);
    await applyReports(context, transaction, batch.messages, await deliver(context, batch));
  });
}
