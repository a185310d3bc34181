import { randomUUID } from 'node:crypto';
import { noCounts, type Setup } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { newMark } from '../list/cursor';
import { admit } from './memberships';

export function insertEvent(db: Db, ownerId: string, setup: Setup, now: number): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    const id = randomUUID();
    await transaction
      .insertInto('events')
      .values({
        id,
        ownerId,
        version: 1,
        setupVersion: 1,
        setup: JSON.stringify(setup),
        counts: JSON.stringify(noCounts),
        endsAt: new Date(setup.endsAt),
        createdAt: new Date(now),
      })
      .execute();
    await transaction.insertInto('eventVersions').values({ eventId: id, version: 1, mark: newMark() }).execute();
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
    await transaction.deleteFrom('users').where('kind', '<>', 'account').where('id', 'in', members).execute();
    await transaction.deleteFrom('events').where('id', '=', eventId).execute();
    for (const table of ['parties', 'people', 'operations', 'eventVersions'] as const) {
      await transaction.deleteFrom(table).where('eventId', '=', eventId).execute();
    }
  });
}
