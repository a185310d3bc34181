import {
  forwardWork,
  greetHome,
  handInFromVenue,
  LAPTOP_USER_ID,
  pullFromHome,
  type Commit,
  type DeviceReport,
} from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import type { Db } from '../../../base/database/tables';
import { failure } from '../../../base/http/http-error';
import { RELEASE } from '../../../base/release';
import { countHeld, holdWork } from '../../../core/doors/hand-in-store';
import { readSetup } from '../../../core/events/event-store';
import { placeOf } from '../../../core/list/cursor';
import { changesFor, readChanges } from '../../../core/list/read-changes';
import { picturesNamedBy } from '../../../core/pictures/picture-store';
import type { Router } from '../../../core/router';
import type { Services } from '../../../core/services';
import { venueFailure } from '../venue-failure';
import { accessOf, admitLaptop } from './laptop-access';
import { applyVenueWork, checkWork, returnedWork } from './venue-work';

const AS_PRODUCER = { role: 'producer' } as const;
/** A laptop names its authors, so a limit for each author would bound nothing. */
const MOST_HELD_PER_EVENT = 100_000;

function headOf(db: Db, eventId: string): Promise<Commit> {
  const commits = db.selectFrom('eventVersions').select(['version', 'mark']).where('eventId', '=', eventId);
  return commits.orderBy('version', 'desc').limit(1).executeTakeFirstOrThrow();
}

/** A laptop must learn of a restore before it sends more, so that its work goes again in the order it was done. */
async function refuseIfRestored(db: Db, eventId: string, seen: Commit | undefined): Promise<void> {
  if (!seen) return;
  const commits = db.selectFrom('eventVersions').select('version');
  const found = await commits.where((row) => row.and({ eventId, ...seen })).executeTakeFirst();
  if (!found) throw venueFailure(409, 'home_restored');
}

/** Home's side of the exchange with a laptop. */
export function exchangeRoutes(router: Router, services: Services): void {
  const { db, writer, devices, now } = services;

  async function hearLaptop(eventId: string, device: DeviceReport, release: string): Promise<void> {
    const displayName = venueTexts[(await readSetup(db, eventId)).language].laptop;
    await devices.hear({ eventId, userId: LAPTOP_USER_ID, displayName }, device);
    const laptop = { eventId, id: device.deviceId, release };
    const laptops = db.selectFrom('venueLaptops').select('id');
    if (await laptops.where((row) => row.and(laptop)).executeTakeFirst()) return;
    await db
      .insertInto('venueLaptops')
      .values(laptop)
      .onConflict((conflict) => conflict.columns(['eventId', 'id']).doUpdateSet({ release }))
      .execute();
  }

  router.serve(greetHome, async ({ body }) => {
    const found = await accessOf(services, body);
    const answer = { access: found.access, release: RELEASE, now: now() };
    if ('eventId' in found && body.device) await hearLaptop(found.eventId, body.device, body.release);
    if (found.access !== 'open') return answer;
    const { eventId: id, receipt } = found;
    const links = db.selectFrom('links').select('secret').where('eventId', '=', id);
    const door = await links.where('kind', '=', 'door').executeTakeFirst();
    return { ...answer, event: { id, receipt, head: await headOf(db, id), doorSecret: door?.secret } };
  });

  router.serve(forwardWork, async ({ body }) => {
    const { eventId } = await admitLaptop(services, body, 'open');
    await refuseIfRestored(db, eventId, body.seen);
    const outcomes = await writer.transact(eventId, (transaction) => applyVenueWork(transaction, body.work));
    return { outcomes, head: await headOf(db, eventId) };
  });

  router.serve(pullFromHome, async ({ body }) => {
    const { eventId } = await admitLaptop(services, body, 'open');
    await refuseIfRestored(db, eventId, body.seen);
    const stored = await readChanges(db, eventId, placeOf(body.since, AS_PRODUCER));
    const { version, mark } = stored.place;
    const page = { changes: changesFor(AS_PRODUCER, stored, now()), head: { version, mark } };
    if (page.changes.more) return { ...page, returned: [], pictures: [] };
    // A list starts afresh after an erasure, and the laptop's log is then replaced by what is left of it here.
    const known = stored.reset ? undefined : body.known;
    const span = { after: known?.after ?? 0, upTo: version, known: known?.operations };
    return { ...page, returned: await returnedWork(db, eventId, span), pictures: await picturesNamedBy(db, eventId) };
  });

  router.serve(handInFromVenue, async ({ body }) => {
    const { eventId, maker } = await admitLaptop(services, body, 'open', 'ended');
    if ((await countHeld(db, { eventId })) >= MOST_HELD_PER_EVENT) {
      throw failure(413, 'too_large', { limit: `${MOST_HELD_PER_EVENT} operations` });
    }
    await writer.transact(eventId, async (transaction) => {
      const work = (await checkWork(transaction, body.work)).filter((each) => 'operation' in each);
      // Once the link's maker is off the event, a laptop has no producer's rights to pass on.
      if (!maker) for (const each of work) each.author = { ...each.author, role: 'receptionist' };
      await holdWork(transaction, work);
    });
  });
}
