import { randomUUID } from 'node:crypto';
import type { Author, Intent, Operation, Outcome } from '@guestlist/domain';
import { refusalFailure } from '../../base/http/refusal-failure';
import type { ListTransaction } from './list-transaction';

export function operationOf(intent: Intent, at: number): Operation {
  return { ...intent, deviceOpId: randomUUID(), at };
}

/** Takes changes that the server itself makes through the write path. One that is refused leaves the others standing. */
export async function tryIntents(
  transaction: ListTransaction,
  author: Author,
  intents: readonly Intent[],
  at = transaction.now,
): Promise<Outcome[]> {
  if (intents.length === 0) return [];
  return transaction.apply(intents.map((intent) => ({ author, operation: operationOf(intent, at) })));
}

/** The same, but a refusal throws, and so undoes the whole transaction. */
export async function applyIntents(...given: Parameters<typeof tryIntents>): Promise<void> {
  for (const outcome of await tryIntents(...given)) {
    if (outcome.status === 'refused') throw refusalFailure(outcome.refusal);
  }
}
