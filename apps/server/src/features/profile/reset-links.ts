import type { Link } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { userWithLogin } from '../../core/accounts/users';
import { insertLink, presentLink } from '../../core/links/links';

const RESET_LIFE_MS = 60 * 60 * 1000;

export async function revokeResetLinks(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('links').where('kind', '=', 'reset').where('userId', '=', userId).execute();
}

/** A link that sets an account's password, in place of any earlier one. Undefined if no account has the login. */
export async function createResetLink(db: Db, login: string, origin: string, now: number): Promise<Link | undefined> {
  const user = await userWithLogin(db, login);
  if (!user) return undefined;
  await revokeResetLinks(db, user.id);
  const link = await insertLink(db, { kind: 'reset', userId: user.id, expiresAt: new Date(now + RESET_LIFE_MS) });
  return presentLink(link, origin);
}
