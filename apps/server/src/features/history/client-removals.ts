import type { ReplacedValue } from '@guestlist/domain';
import { sql } from 'kysely';
import { SCOPES } from '../../core/list/logged-operations';
import type { Services } from '../../core/services';

/** Newest first. Companions who went with their guest are left out, since they return with the guest. */
export async function clientRemovals(
  { db, views }: Pick<Services, 'db' | 'views'>,
  eventId: string,
): Promise<{ personId: string; at: number }[]> {
  const { rows } = await sql<{ replaced: ReplacedValue[] }>`
    select replaced from operations
    where event_id = ${eventId} and ${SCOPES.deletions}
      and author_id in (select coalesce(host_id, user_id)::text from memberships where event_id = ${eventId} and role = 'client')
    order by version desc, position desc`.execute(db);
  const { list } = await views.read(eventId);
  return rows
    .flatMap(({ replaced }) => replaced)
    .flatMap(({ personId, to: at }) => {
      const party = list.partyOf(personId);
      const stands = typeof at === 'number' && list.person(personId)?.deletedAt === at;
      return stands && (party?.id === personId || party?.deletedAt !== at) ? [{ personId, at }] : [];
    });
}
