import { undoImportIntents, type Author } from '@guestlist/domain';
import { sql } from 'kysely';
import { letOthersIn } from '../../../base/long-work';
import { tryIntents } from '../../../core/list/apply-intents';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { Services } from '../../../core/services';
import { emptiedSetup } from './emptied-setup';
import { findImport, type ImportRow } from './past-imports';

function authorOf(row: ImportRow): Author {
  return { id: row.undoneById ?? row.authorId, displayName: row.undoneByName ?? row.authorName, role: 'producer' };
}

async function updateImport(
  { db }: ListTransaction,
  row: ImportRow,
  changes: { spared: number } | { unfinished: false },
): Promise<void> {
  await db.updateTable('imports').set(changes).where('eventId', '=', row.eventId).where('id', '=', row.id).execute();
}

function firstChunk({ eventId, placeholder }: ImportRow, which = sql`true`): ReturnType<typeof sql<boolean>> {
  const own = sql`event_id = ${eventId} and placeholder = ${placeholder}`;
  return sql<boolean>`${own} and position = (select min(position) from import_records where ${own} and ${which})`;
}

/** Applies the next chunk of an import's edits. False if none was left. */
export async function applyNextEdits(transaction: ListTransaction, row: ImportRow): Promise<boolean> {
  const { db } = transaction;
  const next = firstChunk(row, sql`pending is not null`);
  const chunk = await db.selectFrom('importRecords').select('pending').where(next).executeTakeFirst();
  if (!chunk?.pending) return false;
  // They are dated from when the import read the list, so an edit made since then stays.
  await tryIntents(transaction, authorOf(row), chunk.pending, row.createdAt.getTime());
  await db.updateTable('importRecords').set({ pending: null }).where(next).execute();
  return true;
}

async function undoNextChunk(transaction: ListTransaction, row: ImportRow, undoneAt: Date): Promise<boolean> {
  const { db, draft, version } = transaction;
  const chunk = await db.deleteFrom('importRecords').where(firstChunk(row)).returning('records').executeTakeFirst();
  if (!chunk) return false;
  await transaction.load(chunk.records.map(({ personId }) => personId));
  const { intents, spared } = undoImportIntents(draft, chunk.records, version);
  await tryIntents(transaction, authorOf(row), intents, undoneAt.getTime());
  if (spared > 0) await updateImport(transaction, row, { spared: row.spared + spared });
  return true;
}

/**
 * Carries a published import, or an undo, through to its end in short transactions. Each takes its chunk under the
 * event's lock, so any process may call this at any time: after a crash, or while another is at it.
 */
export async function finishImport(
  services: Services,
  started: ImportRow,
  onStep?: () => Promise<void>,
): Promise<void> {
  const { eventId, id, undoneAt } = started;
  const step = (work: (transaction: ListTransaction, row: ImportRow) => Promise<boolean>): Promise<boolean> =>
    services.writer.transact(eventId, async (transaction) => {
      const row = await findImport(transaction.db, eventId, id);
      // An undo that began meanwhile takes over.
      return row?.unfinished && !row.undoneAt === !undoneAt ? work(transaction, row) : false;
    });
  while (
    await step((transaction, row) =>
      undoneAt ? undoNextChunk(transaction, row, undoneAt) : applyNextEdits(transaction, row),
    )
  ) {
    await onStep?.();
    await letOthersIn();
  }
  const intents = await emptiedSetup(services, started);
  await step(async (transaction, row) => {
    await tryIntents(transaction, authorOf(row), intents);
    await updateImport(transaction, row, { unfinished: false });
    return false;
  });
}
