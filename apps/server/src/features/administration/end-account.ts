import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { revokeSessions } from '../../core/accounts/revocations';
import { admit } from '../../core/events/memberships';

/** A query for the events that a user produces with no other producer who can sign in. */
export function soleEventsOf(userId: string | RawBuilder<unknown>): RawBuilder<{ eventId: string }> {
  return sql`
    select own.event_id from memberships as own
    where own.user_id = ${userId} and own.role = 'producer' and own.ended_at is null and not exists (
      select from memberships as other join users as colleague on colleague.id = other.user_id
      where other.event_id = own.event_id and other.user_id <> own.user_id
        and other.role = 'producer' and other.ended_at is null and colleague.disabled_at is null)`;
}

/** With a time, it shuts every way in that the account has or has given out. Call it in a transaction. */
export async function setDisabled(db: Db, userId: string, disabledAt: Date | null): Promise<void> {
  const account = db.updateTable('users').set({ disabledAt }).where('id', '=', userId).where('login', 'is not', null);
  if (!(await account.returning('id').executeTakeFirst())) throw failure(404, 'not_found');
  if (!disabledAt) return;
  await revokeSessions(db, { userId });
  await db.deleteFrom('links').where('userId', '=', userId).execute();
}

/**
 * The row stays, emptied. By it a device learns that its user was removed, and not lost in a restore; and the events
 * that the user created keep the requests to stop that were recorded under their id. Call it in a transaction.
 */
export async function removeAccount(db: Db, userId: string, heirId: string, now: Date): Promise<void> {
  // The lock keeps a co-producer from leaving meanwhile, and so leaving an event with nobody.
  const theirs = db.selectFrom('memberships').select('eventId').where('userId', '=', userId);
  await db.selectFrom('events').select('id').where('id', 'in', theirs).orderBy('id').forNoKeyUpdate().execute();
  await setDisabled(db, userId, now);
  for (const { eventId } of (await soleEventsOf(userId).execute(db)).rows) await admit(db, eventId, heirId, 'producer');
  await db.updateTable('memberships').set({ endedAt: now }).where('userId', '=', userId).execute();
  for (const table of ['importLayouts', 'secondFactors', 'signIns'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db
    .updateTable('users')
    .set({ login: null, passwordHash: null, displayName: '' })
    .where('id', '=', userId)
    .execute();
}
