import { randomUUID } from 'node:crypto';
import { ERASED_NAME, noCounts, spanOf, type Setup } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { newMark } from '../list/cursor';
import { admit } from './memberships';

declare module '../../base/database/tables' {
  interface Tables {
    /** Tells an event that was deleted from one that a restore lost, whose unsent work devices must keep. */
    deletedEvents: { id: string };
  }
}

/** An event with nobody on its list or its staff. */
export async function insertEventRows(
  db: Db,
  { id, ownerId, setup }: { id: string; ownerId: string; setup: Setup },
  now: number,
): Promise<void> {
  await db
    .insertInto('events')
    .values({
      id,
      ownerId,
      version: 1,
      setupVersion: 1,
      setup: JSON.stringify(setup),
      counts: JSON.stringify(noCounts),
      endsAt: new Date(spanOf(setup).endsAt),
      createdAt: new Date(now),
    })
    .execute();
  await db.insertInto('eventVersions').values({ eventId: id, version: 1, mark: newMark() }).execute();
}

export function insertEvent(db: Db, ownerId: string, setup: Setup, now: number): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    const id = randomUUID();
    await insertEventRows(transaction, { id, ownerId, setup }, now);
    await admit(transaction, id, ownerId, 'producer');
    return id;
  });
}

export async function readSetup(db: Db, eventId: string): Promise<Setup> {
  const event = await db.selectFrom('events').select('setup').where('id', '=', eventId).executeTakeFirst();
  if (!event) throw failure(404, 'not_found');
  return event.setup;
}

export async function removeEvent(db: Db, eventId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const members = transaction.selectFrom('memberships').select('userId').where('eventId', '=', eventId);
    // Those who came by a link stay signed in, with no name, so that their devices hear 404 and wipe the list.
    const linkUsers = transaction.updateTable('users').where('kind', '<>', 'account').where('id', 'in', members);
    await linkUsers.set({ displayName: ERASED_NAME }).execute();
    await transaction
      .insertInto('deletedEvents')
      .values({ id: eventId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction.deleteFrom('events').where('id', '=', eventId).execute();
    for (const table of ['parties', 'people', 'operations', 'eventVersions'] as const) {
      await transaction.deleteFrom(table).where('eventId', '=', eventId).execute();
    }
  });
}
