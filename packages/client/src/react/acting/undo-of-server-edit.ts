import type { Intent } from '@guestlist/domain';
import type { EventSync } from '../../sync/event-sync';
import { undoStackOf } from './undo-stack';

/** Call it before a request for which the server will apply `intents`. It returns what takes them back. */
export function undoOfServerEdit(event: EventSync, intents: readonly Intent[]): () => Promise<void> {
  const stack = undoStackOf(event);
  const step = stack.rehearse(intents);
  return async () => {
    await event.sync();
    await event.submit(stack.reversalOf(step).intents);
    await event.sync();
  };
}
