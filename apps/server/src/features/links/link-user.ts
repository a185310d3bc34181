import { isRevoked } from '../../core/accounts/revocations';
import type { Bearer } from '../../core/accounts/tokens';
import { insertUser, type UserRow } from '../../core/accounts/users';
import type { LinkRow } from '../../core/links/links';
import type { Db } from '../../base/database/tables';

type Joiner = Pick<UserRow, 'kind' | 'displayName' | 'createdAt'>;

async function earlierUser(db: Db, link: LinkRow, joiner: Joiner, earlier: Bearer): Promise<UserRow | undefined> {
  if (await isRevoked(db, earlier.sessionId)) return undefined;
  const user = await db.selectFrom('users').selectAll().where('id', '=', earlier.userId).executeTakeFirst();
  // A restore loses those who joined after its backup.
  if (!user) return insertUser(db, { ...joiner, id: earlier.userId });
  const memberships = db.selectFrom('memberships').select('hostId').where('eventId', '=', link.eventId);
  const wasOnEvent = await memberships.where('userId', '=', user.id).executeTakeFirst();
  return wasOnEvent?.hostId === link.hostId && user.kind === joiner.kind ? user : undefined;
}

/**
 * The user for someone who joins by a link. With an earlier token from the same kind of link to the same event and host, they
 * are the same user again, so the work on their device is still theirs and the staff list names them once.
 */
export async function linkUser(db: Db, link: LinkRow, joiner: Joiner, earlier?: Bearer): Promise<UserRow> {
  const user = (earlier && (await earlierUser(db, link, joiner, earlier))) ?? (await insertUser(db, joiner));
  if (!user) throw new Error('A user without a login cannot clash with another');
  return user;
}
