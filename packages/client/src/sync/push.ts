import { limits, peopleNamedBy, type Operation, type Outcome } from '@guestlist/domain';
import { failedWith } from '../api/api-error';
import type { OutboxItem } from '../outbox/outbox';
import type { Replica } from '../replica/replica';

/** A character takes at most three bytes, so this much always fits in a request. */
const BATCH_CHARACTERS = limits.requestBytes / 4;
/** The doors' check-ins wait while the server writes a batch. */
const BATCH_PEOPLE = 1000;

export function nextBatch(items: readonly OutboxItem[]): OutboxItem[] {
  const batch: OutboxItem[] = [];
  let [characters, people] = [0, 0];
  for (const item of items.slice(0, limits.operationsPerRequest)) {
    characters += JSON.stringify(item.operation).length;
    people += peopleNamedBy(item.operation).length;
    if ((characters > BATCH_CHARACTERS || people > BATCH_PEOPLE) && batch.length > 0) break;
    batch.push(item);
  }
  return batch;
}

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
