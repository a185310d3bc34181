import { randomUUID } from 'node:crypto';
import { newSetup, noCounts, type Setup } from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import { sql, type Updateable } from 'kysely';
import type { Db, Tables } from '../../../base/database/tables';
import { insertUser } from '../../../core/accounts/users';
import { holdWork } from '../../../core/doors/hand-in-store';
import { insertEventRows } from '../../../core/events/event-store';
import { insertLink } from '../../../core/links/links';
import type { Services } from '../../../core/services';
import type { CarriedEvent } from '../tables';
import { inHomesTerms } from './in-homes-terms';
import { VenueOutbox } from './outbox';

const WIPED = [
  'parties',
  'people',
  'operations',
  'pictures',
  'links',
  'devices',
  'homeParties',
  'homePulls',
  'venueOutbox',
  'venueSetbacks',
] as const;

export function readCarried(db: Db, eventId: string): Promise<CarriedEvent | undefined> {
  return db.selectFrom('carriedEvents').selectAll().where('eventId', '=', eventId).executeTakeFirst();
}

export async function updateCarried(db: Db, eventId: string, to: Updateable<Tables['carriedEvents']>): Promise<void> {
  await db.updateTable('carriedEvents').set(to).where('eventId', '=', eventId).execute();
}

/** Home's accounts stay at home. On the laptop, its administrator produces whatever it carries. */
export async function admitAdministrators(db: Db): Promise<void> {
  await sql`
    insert into memberships (event_id, user_id, role)
    select event_id, users.id, 'producer' from carried_events, users where stage = 'carried' and administrator
    on conflict (event_id, user_id) do update set role = 'producer', ended_at = null`.execute(db);
}

export async function openDoorLink(db: Db, eventId: string, secret: string | undefined): Promise<void> {
  if (secret) await insertLink(db, { secret, kind: 'door', eventId, role: 'receptionist' });
}

type Arrival = Pick<CarriedEvent, 'eventId' | 'home' | 'secret' | 'receipt' | 'clockOffset' | 'caughtUpAt'>;

/** Makes the rows of an event that is not on the laptop, or no longer. Its list follows in the same transaction. */
export async function beginCarrying(db: Db, arrival: Arrival, setup: Setup, doorSecret?: string): Promise<void> {
  const { eventId, caughtUpAt } = arrival;
  const row = { ...arrival, stage: 'carried' as const, settledVersion: 0 };
  if (await readCarried(db, eventId)) await updateCarried(db, eventId, row);
  else {
    // An event needs an owner, and the laptop may have no administrator yet. Nobody can sign in as this one.
    const ownerId = randomUUID();
    const displayName = venueTexts[setup.language].laptop;
    await insertUser(db, { id: ownerId, kind: 'door', displayName, createdAt: caughtUpAt });
    await insertEventRows(db, { id: eventId, ownerId, setup }, caughtUpAt.getTime());
    await db.deleteFrom('deletedEvents').where('id', '=', eventId).execute();
    await db
      .insertInto('carriedEvents')
      .values({ ...row, laptopId: randomUUID() })
      .execute();
  }
  await admitAdministrators(db);
  await openDoorLink(db, eventId, doorSecret);
}

/**
 * Wipes the list and ends everyone's access. The laptop's work becomes hand-ins, to be passed on, and so does whatever
 * phones bring later: the event's row stays for that alone. Work that home has applied goes too, unless home is known
 * to have it still.
 */
export async function takeOff(services: Services, eventId: string, { homeIsCaughtUp = false } = {}): Promise<void> {
  await services.writer.transact(eventId, async (transaction) => {
    const { db, draft, now } = transaction;
    const outbox = new VenueOutbox(db, eventId);
    await outbox.fill();
    const work = await outbox.items(homeIsCaughtUp ? undefined : ['unsent', 'blocked', 'applied']);
    for (const item of work) item.operation = await inHomesTerms(db, eventId, item.operation);
    for (const table of WIPED) await db.deleteFrom(table).where('eventId', '=', eventId).execute();
    await holdWork(transaction, work);
    const { name, startsAt, endsAt, reloads } = draft.setup;
    const emptied = {
      setup: JSON.stringify({ ...newSetup({ name, startsAt, endsAt }), reloads }),
      counts: JSON.stringify(noCounts),
    };
    await db.updateTable('events').set(emptied).where('id', '=', eventId).execute();
    const members = db.updateTable('memberships').where('eventId', '=', eventId).where('endedAt', 'is', null);
    await members.set({ endedAt: new Date(now) }).execute();
    await updateCarried(db, eventId, { stage: 'leaving', seen: null, pulled: null, homeSetup: null });
  });
  services.signals.send('access');
}
