import type { Operation, Outcome } from '@guestlist/domain';
import { failedWith } from '../api/api-error';
import { nextBatch } from '../api/next-batch';
import type { Replica } from '../replica/replica';

function noteSendFailed({ state }: Replica, sendFailed: boolean): void {
  if (state.getState().sendFailed !== sendFailed) state.setState({ sendFailed });
}

/** Sends the outbox in order until nothing is unsent. */
export async function pushOutbox(
  replica: Replica,
  send: (operations: Operation[]) => Promise<Outcome[]>,
): Promise<void> {
  for (;;) {
    const batch = nextBatch(replica.outbox.withProgress('unsent'));
    if (batch.length === 0) return noteSendFailed(replica, false);
    for (const item of batch) item.sentFrom = replica.confirmed.position?.cursor;
    const outcomes = await send(batch.map(({ operation }) => operation)).catch((error: unknown): Outcome[] => {
      if (failedWith(error, 413) && batch.length === 1) return [{ status: 'refused', refusal: { code: 'too_large' } }];
      noteSendFailed(replica, true);
      throw error;
    });
    replica.takeOutcomes(
      batch.map((item, index) => {
        const outcome = outcomes[index];
        if (!outcome) throw new Error('The server left an operation unanswered');
        return [item, outcome];
      }),
    );
  }
}
