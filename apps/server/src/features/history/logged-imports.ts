import { everyoneIn, type ImportEntry, type Setup } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import type { HistoryQuery, Moment } from '../../core/list/logged-operations';

/** An import comes before the operations of the commit that published it. */
const POSITION = -1;

/** The people whom an import adds are staged, not written by operations, so it is one entry. A party gets those that added its people. */
export async function importEntries(
  db: Db,
  { eventId, scope, before, party }: HistoryQuery,
  { staffNames }: Setup,
): Promise<(Moment & { entry: ImportEntry })[]> {
  if (scope === 'deletions') return [];
  const added = party && everyoneIn(party).filter(({ origin }) => origin === 'import');
  const imports = await db
    .selectFrom('imports')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('version')
    .execute();
  return imports
    .filter(({ version }) => (version - before.version || POSITION - before.position) < 0)
    .filter(({ createdAt }) => added?.some((person) => person.createdAt === createdAt.getTime()) ?? true)
    .map(({ id, version, createdAt, authorId, authorName, fileName, tally, undoneAt }) => {
      const authored = { id, at: createdAt.getTime(), by: staffNames[authorId] ?? authorName };
      const entry = { type: 'import', ...authored, fileName, tally, undoneAt: undoneAt?.getTime() } as const;
      return { version, position: POSITION, entry };
    });
}
