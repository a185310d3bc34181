import type { Services } from '../../../core/services';
import { finishImport } from './finish-import';
import { StagedBatch } from './staged-batch';

const BATCH_IDLE_MS = 10 * 60_000;
const UPLOAD_KEPT_MS = 24 * 60 * 60_000;

/** Finishes or clears what a crash left of imports, and drops old uploads. Any process may run it at any time. */
export async function sweepImports(services: Services): Promise<void> {
  const { db, now } = services;
  for (const row of await db.selectFrom('imports').selectAll().where('unfinished', '=', true).execute()) {
    await finishImport(services, row);
  }
  const hidden = db.selectFrom('stagedBatches').select(['eventId', 'placeholder']).where('version', 'is', null);
  for (const { eventId, placeholder } of await hidden
    .where('createdAt', '<', new Date(now() - BATCH_IDLE_MS))
    .execute()) {
    await new StagedBatch(eventId, placeholder).discard(db);
  }
  await db
    .deleteFrom('importUploads')
    .where('createdAt', '<', new Date(now() - UPLOAD_KEPT_MS))
    .execute();
}
