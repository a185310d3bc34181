import { recordWithoutErased, withoutErased, type ImportRecord, type Intent } from '@guestlist/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../base/database/tables';
import type { Erasing } from '../../core/list/erase-from-log';

/** Rewrites the chunks of imports' records that `which` picks. */
export async function eraseFromImports({ db, eventId, list }: Erasing, which: RawBuilder<unknown>): Promise<void> {
  type Chunk = { placeholder: number; position: number; records: ImportRecord[]; pending: Intent[] | null };
  const { rows } = await sql<Chunk>`
    select placeholder, position, records, pending from import_records where event_id = ${eventId} and ${which}
  `.execute(db);
  for (const { placeholder, position, ...chunk } of rows) {
    const records = JSON.stringify(chunk.records.map((record) => recordWithoutErased(list, record)));
    const pending = chunk.pending && JSON.stringify(chunk.pending.map((intent) => withoutErased(list, intent)));
    await sql`
      update import_records set records = ${records}::text::json, pending = ${pending}::text::json
      where event_id = ${eventId} and placeholder = ${placeholder} and position = ${position}`.execute(db);
  }
}

/** Stops stay: they hold only keyed hashes, and whoever asked for no more messages must get none. */
export async function dropMessages(db: Db, eventId: string, partyIds?: string[]): Promise<void> {
  for (const table of ['rsvpReplies', 'rsvpContacts', 'rsvpMessages'] as const) {
    const rows = db.deleteFrom(table).where('eventId', '=', eventId);
    await (partyIds ? rows.where('partyId', 'in', partyIds) : rows).execute();
  }
}

/** What a guest wrote, and what staff noted of a call, may name any of the party. */
export async function dropMessageTexts(db: Db, eventId: string, partyIds: string[]): Promise<void> {
  const own = sql<boolean>`event_id = ${eventId} and party_id = any(${partyIds}::uuid[])`;
  await db.updateTable('rsvpReplies').set({ text: null }).where(own).execute();
  await db.updateTable('rsvpContacts').set({ note: null }).where(own).execute();
}

/** A workbook cannot be erased from in part. */
export async function dropUploads(db: Db, eventId: string): Promise<void> {
  await db.deleteFrom('importUploads').where('eventId', '=', eventId).execute();
}
