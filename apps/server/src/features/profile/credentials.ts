import type { Db } from '../../base/database/tables';
import { revokeSessions } from '../../core/accounts/revocations';
import type { UserRow } from '../../core/accounts/users';
import { revokeResetLinks } from './reset-links';

/** Stores a new password, and shuts every way in that was opened under the old one. Call it in a transaction. */
export async function replacePassword(
  db: Db,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<UserRow> {
  await revokeResetLinks(db, userId);
  await revokeSessions(db, { userId, except: keptSessionId });
  return db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
