import { sql } from 'kysely';
import type { Db } from '../../base/database/tables';
import { SCOPES } from '../../core/list/logged-operations';

/** When each host's latest change arrived, by host id. */
export async function lastEdits(db: Db, eventId: string): Promise<Record<string, number>> {
  const { rows } = await sql<{ authorId: string; at: Date }>`
    select author_id, max(received_at) as at from operations
    where event_id = ${eventId} and ${SCOPES.list} and outcome->>'status' = 'applied'
      and author_id in (select host_id::text from memberships where event_id = ${eventId})
    group by author_id`.execute(db);
  return Object.fromEntries(rows.map(({ authorId, at }) => [authorId, at.getTime()]));
}
