import { sql } from 'kysely';
import { endLinkAccess } from '../../../core/links/links';
import type { Services } from '../../../core/services';
import type { CarriedEvent } from '../tables';
import { openDoorLink, updateCarried } from './carried-events';
import { timesAfterStep, type Timed } from './clock-step';
import { VenueOutbox } from './outbox';

const CLOSE_ENOUGH_MS = 1000;

/** What must be added to the machine's clock, given home's time in an answer. The known offset stays while it fits. */
export function offsetFrom(known: number, homeTime: number, machineTime: number, roundTripMs: number): number {
  const least = homeTime - machineTime;
  const fitting = Math.round(Math.min(Math.max(known, least), least + roundTripMs));
  return Math.abs(fitting - known) > CLOSE_ENOUGH_MS ? fitting : known;
}

/** Sets the server's clock by home's. Phones take their door time from it, so both sides' times compare. */
export async function followClock({ writer, clock }: Services, carried: CarriedEvent, offset: number): Promise<void> {
  const { eventId, clockOffset } = carried;
  if (offset === clockOffset) return;
  await writer.transact(eventId, async ({ db }) => {
    await new VenueOutbox(db, eventId).fill();
    const { rows } = await sql<Timed & { id: string }>`
      select id, at, (extract(epoch from received_at) * 1000)::float8 as received_at
      from venue_outbox as item join operations using (event_id, id)
      where event_id = ${eventId} and progress = 'unsent' order by item.version, item.position`.execute(db);
    const [from, to] = [carried.caughtUpAt.getTime(), clock.machine() + clockOffset];
    const corrected = timesAfterStep(rows, { from, to, correction: offset - clockOffset, offset });
    await sql`
      update venue_outbox as item set at = given.at
      from json_to_recordset(${JSON.stringify(corrected)}::text::json) as given (id uuid, at float8)
      where event_id = ${eventId} and item.id = given.id`.execute(db);
    await updateCarried(db, eventId, { clockOffset: offset });
    clock.offset = offset;
  });
}

/** The laptop's door link is home's. When home revokes or replaces it, those who came by it lose access here too. */
export async function followDoorLink({ db, signals, now }: Services, eventId: string, secret?: string): Promise<void> {
  const links = db.selectFrom('links').select('secret').where('eventId', '=', eventId);
  const own = await links.where('kind', '=', 'door').executeTakeFirst();
  if (own?.secret === secret) return;
  await db.transaction().execute(async (transaction) => {
    await endLinkAccess(transaction, eventId, 'door', now());
    await openDoorLink(transaction, eventId, secret);
  });
  signals.send('access');
}
