import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

/** 192 random bits as 32 characters that are safe in a URL. */
export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

/** A secret made on first use. It lies in the database, so that every server process has the same one. */
export async function generatedSecret(db: Db, name: string): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name, value: newSecret() + newSecret() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}
