import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { messageOf } from './operator-error';

/** Goes between pieces of long work. The embedded database never yields, and a check-in takes several turns of the loop. */
export function letOthersIn(): Promise<void> {
  return pause(5);
}

/** Cuts long work into slices, and lets other requests run between them. */
export async function* slices<Item>(items: readonly Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await letOthersIn();
    yield items.slice(start, start + size);
  }
}

/** Does a chore at intervals, one run at a time, until the app closes. Returns a way to run it now. */
export function repeatChore(
  app: FastifyInstance,
  name: string,
  everyMs: number,
  chore: () => Promise<void>,
): () => void {
  let running = Promise.resolve();
  function run(): void {
    running = running
      .then(chore)
      .catch((error: unknown) => app.log.error({ reason: messageOf(error) }, `${name} failed`));
  }
  const timer = setInterval(run, everyMs).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
  return run;
}
