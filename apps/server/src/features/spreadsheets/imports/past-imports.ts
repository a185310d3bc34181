import { setImmediate as nextTurn } from 'node:timers/promises';
import type { PastImport } from '@guestlist/domain';
import { sql, type Selectable } from 'kysely';
import type { Db, Tables } from '../../../base/database/tables';
import type { PlanInput } from './tasks';

const CHUNKS_PER_READ = 8;

export type ImportRow = Selectable<Tables['imports']>;

/** Oldest first. */
export function importsOf(db: Db, eventId: string): Promise<ImportRow[]> {
  return db.selectFrom('imports').selectAll().where('eventId', '=', eventId).orderBy('version').execute();
}

export function findImport(db: Db, eventId: string, id: string): Promise<ImportRow | undefined> {
  return db.selectFrom('imports').selectAll().where('eventId', '=', eventId).where('id', '=', id).executeTakeFirst();
}

export function describeImport({
  id,
  fileName,
  authorName,
  createdAt,
  tally,
  undoneAt,
  spared,
}: ImportRow): PastImport {
  return { id, fileName, by: authorName, at: createdAt.getTime(), ...tally, undoneAt: undoneAt?.getTime(), spared };
}

/** Rises with every import and every undo. A plan made at one revision holds at no other. */
export function revisionOf(imports: readonly Pick<ImportRow, 'undoneAt'>[]): number {
  return imports.length + imports.filter(({ undoneAt }) => undoneAt).length;
}

async function recordsOf(db: Db, { eventId, placeholder }: ImportRow): Promise<string[]> {
  const packed: string[] = [];
  for (;;) {
    const chunks = await db
      .selectFrom('importRecords')
      .select(sql<string>`records::text`.as('text'))
      .where('eventId', '=', eventId)
      .where('placeholder', '=', placeholder)
      .where('position', '>=', packed.length)
      .orderBy('position')
      .limit(CHUNKS_PER_READ)
      .execute();
    packed.push(...chunks.map(({ text }) => text));
    if (chunks.length < CHUNKS_PER_READ) return packed;
    await nextTurn();
  }
}

export async function readHistory(db: Db, eventId: string, imports: ImportRow[]): Promise<PlanInput['history']> {
  const standing = imports.filter(({ undoneAt }) => !undoneAt);
  const records: string[] = [];
  for (const each of standing) records.push(...(await recordsOf(db, each)));
  const exported = await db
    .selectFrom('listExports')
    .select('version')
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  return {
    records,
    fields: standing.flatMap(({ fields }) => fields),
    undoTimes: imports.flatMap(({ undoneAt }) => undoneAt?.getTime() ?? []),
    exportedVersion: exported?.version,
  };
}
