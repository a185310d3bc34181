import { randomUUID } from 'node:crypto';
import type { User } from '@guestlist/domain';
import type { Db, Tables } from '../../base/database/tables';

export type UserRow = Tables['users'];

export function publicUser({ id, displayName, kind, login, administrator }: UserRow): User {
  return { id, displayName, kind, login: login ?? undefined, administrator };
}

/** Undefined if the login is taken. */
export function insertUser(
  db: Db,
  user: Pick<UserRow, 'kind' | 'displayName' | 'createdAt'> & Partial<UserRow>,
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), administrator: false, ...user })
    .onConflict((conflict) => conflict.column('login').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function userWithLogin(db: Db, login: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('login', '=', login).executeTakeFirst();
}

export function findAdministrator(db: Db): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('administrator', '=', true).executeTakeFirst();
}

export async function hasAdministrator(db: Db): Promise<boolean> {
  return (await findAdministrator(db)) !== undefined;
}
