import { letOthersIn } from '../../../base/long-work';
import type { RsvpContext } from '../context';
import { SEND_TIMEOUT_MS, type Letter, type Report, type RsvpProvider } from '../providers/provider';
import { claim } from './claim';
import { storeMessages } from './message-store';
import { pause, type OutcomeWatch } from './pauses';
import { applyReports, recordReports } from './reports';

async function send(provider: RsvpProvider, letter: Letter): Promise<Report> {
  return { ...(await provider.send(letter)), messageId: letter.messageId };
}

/** Sends a few at a time, and one at a time after a mishap, so that an outage leaves few messages in doubt. */
async function deliver(
  { now }: RsvpContext,
  provider: RsvpProvider,
  letters: Letter[],
  watch: OutcomeWatch,
): Promise<Report[]> {
  const waiting = [...letters];
  const reports: Report[] = [];
  // A batch that took much longer would be taken for one whose process had died.
  const lastStart = now() + SEND_TIMEOUT_MS / 2;

  async function work(isFirst: boolean): Promise<void> {
    while (!watch.reasonToPause && (isFirst || !watch.isInDoubt) && now() < lastStart) {
      const letter = waiting.shift();
      if (!letter) return;
      const report = await send(provider, letter);
      reports.push(report);
      watch.note(report);
      await letOthersIn();
    }
  }
  await Promise.all(Array.from({ length: provider.pace.atOnce }, (_, place) => work(place === 0)));
  return [...reports, ...waiting.map(({ messageId }): Report => ({ messageId, status: 'untried' }))];
}

/** Messages are committed as `sending` before they go, so one that a crash cuts short is never sent again unasked. */
export async function sendBatch(
  context: RsvpContext,
  eventId: string,
  provider: RsvpProvider,
  watch: OutcomeWatch,
): Promise<void> {
  const { letters } = await context.writer.transact(eventId, async (transaction) => {
    const claimed = await claim(context, transaction, provider);
    await storeMessages(transaction.db, claimed.messages);
    return claimed;
  });
  await letOthersIn();
  await recordReports(context, await deliver(context, provider, letters, watch));
  if (watch.reasonToPause) await pause(context.db, { eventId, channel: provider.channel }, watch.reasonToPause);
}

/** The same steps in one commit, since a rehearsal reaches nobody and waits on no network. */
export function rehearseBatch(context: RsvpContext, eventId: string, provider: RsvpProvider): Promise<void> {
  return context.writer.transact(eventId, async (transaction) => {
    const { letters, messages } = await claim(context, transaction, provider);
    await applyReports(
      context,
      transaction,
      messages,
      await Promise.all(letters.map((letter) => send(provider, letter))),
    );
  });
}
