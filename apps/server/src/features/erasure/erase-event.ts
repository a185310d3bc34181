import { ERASED_NAME, erasedHost } from '@guestlist/domain';
import { sql } from 'kysely';
import { slices } from '../../base/long-work';
import { eraseFromHandIns, eraseFromHistory, type Erasing } from '../../core/list/erase-from-log';
import type { ListTransaction } from '../../core/list/list-transaction';
import type { Services } from '../../core/services';
import { eraseIn, makeDevicesReload } from './erase-person';
import { dropMessages, dropUploads, eraseFromImports } from './erase-traces';

const ROWS_PER_STEP = 500;

const erasingIn = ({ db, eventId, draft }: ListTransaction): Erasing => ({ db, eventId, list: draft });

/**
 * It goes in short transactions, so that other events' doors do not wait. The first stops personal data coming in, so
 * the rest have only to deal with the rows that were there, and all of it may be run again.
 */
export async function eraseWholeEvent({ db, writer }: Services, eventId: string): Promise<void> {
  async function inSteps<Key>(
    keys: Key[],
    size: number,
    work: (step: ListTransaction, keys: Key[]) => Promise<void>,
  ): Promise<void> {
    for await (const slice of slices(keys, size)) await writer.transact(eventId, (step) => work(step, slice));
  }

  async function idsIn(table: 'parties' | 'operations'): Promise<string[]> {
    return (await db.selectFrom(table).select('id').where('eventId', '=', eventId).execute()).map(({ id }) => id);
  }

  await writer.transact(eventId, async (step) => {
    step.draft.setup = { ...step.draft.setup, hosts: step.draft.setup.hosts?.map(erasedHost), erasure: 'begun' };
    step.markChanged();
    await eraseFromHandIns(erasingIn(step));
  });
  await inSteps(await idsIn('parties'), ROWS_PER_STEP, async (step, ids) => {
    await step.load(ids);
    for (const party of ids.flatMap((id) => step.draft.party(id) ?? [])) eraseIn(step, party, () => true);
  });
  await inSteps(await idsIn('operations'), ROWS_PER_STEP, (step, ids) =>
    eraseFromHistory(erasingIn(step), sql`id = any(${ids}::uuid[])`),
  );
  const chunks = db.selectFrom('importRecords').select('position').distinct().where('eventId', '=', eventId);
  await inSteps(await chunks.execute(), 1, (step, [chunk]) =>
    eraseFromImports(erasingIn(step), sql`position = ${chunk?.position}`),
  );
  await writer.transact(eventId, async (step) => {
    await dropUploads(step.db, eventId);
    await dropMessages(step.db, eventId);
    await step.db.updateTable('imports').set({ fileName: ERASED_NAME }).where('eventId', '=', eventId).execute();
    step.draft.setup = { ...step.draft.setup, pairs: undefined, erasure: 'done' };
    makeDevicesReload(step);
  });
}
