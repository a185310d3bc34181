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

export function addStops(db: Db, scope: string, phoneHashes: readonly string[]): Promise<void> {
  const stops = phoneHashes.map((phoneHash) => ({ phoneHash, scope }));
  return storeStops(db, stops);
}

export async function storeStops(db: Db, stops: Tables['rsvpStops'][]): Promise<void> {
  if (stops.length === 0) return;
  await db
    .insertInto('rsvpStops')
    .values(stops)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Hashes of the phones that this event may not write to. */
export async function stoppedPhones(db: Db, eventId: string, rehearsing: boolean): Promise<Set<string>> {
  const scopes = [EVERYONE, await ownerScope(db, eventId), ...(rehearsing ? [rehearsalScope(eventId)] : [])];
  const rows = await db.selectFrom('rsvpStops').select('phoneHash').where('scope', 'in', scopes).execute();
  return new Set(rows.map(({ phoneHash }) => phoneHash));
}
