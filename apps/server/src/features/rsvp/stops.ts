import { sql } from 'kysely';
import type { Db, Tables } from '../../base/database/tables';

/**
 * A stop that the guest sent binds the whole server. One that a producer recorded binds the events of that event's
 * owner, so that no producer can silence another. One played in a rehearsal binds only that rehearsal.
 */
export const EVERYONE = 'everyone';
export const rehearsalScope = (eventId: string): string => `rehearsal ${eventId}`;

export async function ownerScope(db: Db, eventId: string): Promise<string> {
  const event = await db.selectFrom('events').select('ownerId').where('id', '=', eventId).executeTakeFirst();
  return `owner ${event?.ownerId}`;
}

export function addStops(db: Db, scope: string, phoneHashes: readonly string[], at?: number): Promise<void> {
  const stops = [...new Set(phoneHashes)].map((phoneHash) => ({ phoneHash, scope, at: at ? new Date(at) : null }));
  return storeStops(db, stops);
}

/** Webhooks repeat and come in any order, so a stop asked for after `at` stays. */
export async function liftStops(db: Db, scope: string, phoneHashes: readonly string[], at: number): Promise<void> {
  if (phoneHashes.length === 0) return;
  await db
    .deleteFrom('rsvpStops')
    .where('scope', '=', scope)
    .where('phoneHash', 'in', phoneHashes)
    .where((is) => is.or([is('at', 'is', null), is('at', '<=', new Date(at))]))
    .execute();
}

export async function storeStops(db: Db, stops: Tables['rsvpStops'][]): Promise<void> {
  if (stops.length === 0) return;
  await db
    .insertInto('rsvpStops')
    .values(stops)
    .onConflict((conflict) =>
      conflict.columns(['scope', 'phoneHash']).doUpdateSet({ at: sql`greatest(rsvp_stops.at, excluded.at)` }),
    )
    .execute();
}

/** Hashes of the phones and e-mails that this event may not write to. */
export async function stoppedPhones(db: Db, eventId: string, rehearsing: boolean): Promise<Set<string>> {
  const scopes = [EVERYONE, await ownerScope(db, eventId), ...(rehearsing ? [rehearsalScope(eventId)] : [])];
  const rows = await db.selectFrom('rsvpStops').select('phoneHash').where('scope', 'in', scopes).execute();
  return new Set(rows.map(({ phoneHash }) => phoneHash));
}

export async function isStoppedByGuest(db: Db, phoneHash: string): Promise<boolean> {
  const stops = db.selectFrom('rsvpStops').select('scope');
  return (await stops.where((row) => row.and({ scope: EVERYONE, phoneHash })).executeTakeFirst()) !== undefined;
}
