import type { Db } from '../../base/database/tables';
import type { UserRow } from '../../core/accounts/users';
import { revokeResetLinks } from './reset-links';

/** Returns how many it ended. Send the `access` signal after the commit, to close their streams. */
export async function endSessionsOf(db: Db, userId: string, keptSessionId?: string): Promise<number> {
  const sessions = db.deleteFrom('sessions').where('userId', '=', userId);
  const ending = keptSessionId === undefined ? sessions : sessions.where('id', '<>', keptSessionId);
  return (await ending.returning('id').execute()).length;
}

/** Stores a new password, and shuts every way in that was opened under the old one. Call it in a transaction. */
export async function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<UserRow> {
  await revokeResetLinks(db, userId);
  await endSessionsOf(db, userId, keptSessionId);
  return db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
