import { sql } from 'kysely';
import { tableNames } from '../../base/database/own-tables';
import type { Db } from '../../base/database/tables';
import { slices } from '../../base/long-work';
import { storeStops } from './stops';

const STOPS_PER_INSERT = 1000;

/** A restore takes back no message. So requests to stop stay, and a queue that may have gone out since is paused. */
export async function sparingGuests(db: Db, restore: () => Promise<void>): Promise<void> {
  const hasStops = (await tableNames(db)).includes('rsvp_stops');
  const stops = hasStops ? await db.selectFrom('rsvpStops').select(['phoneHash', 'scope']).execute() : [];
  await restore();
  for await (const slice of slices(stops, STOPS_PER_INSERT)) await storeStops(db, slice);
  await sql`
    insert into rsvp_pauses (event_id, channel, problem)
    select distinct event_id, channel, 'restored' from rsvp_messages where channel in ('cloud', 'email') and status = 'queued'
    on conflict (event_id, channel) do update set problem = 'restored', detail = null`.execute(db);
}
