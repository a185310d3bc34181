import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import type { MessageRow } from '../tables';

export async function loadMessages(db: Db, ids: readonly string[]): Promise<MessageRow[]> {
  const { rows } = await sql<MessageRow>`
    select message.* from unnest(${[...new Set(ids)]}::uuid[]) as asked,
      lateral (select * from rsvp_messages where id = asked offset 0) as message`.execute(db);
  return rows;
}

export async function storeMessages(db: Db, rows: readonly MessageRow[]): Promise<void> {
  if (rows.length === 0) return;
  // An upsert always goes by the primary key, where a joined update may be planned as a scan of a table that just grew.
  await sql`
    insert into rsvp_messages
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
      id uuid, "eventId" uuid, "partyId" uuid, kind text, channel text, status text, problem text, "errorCode" int,
      attempts int, "phoneHash" text, "waHash" text, "userHash" text, "providerMessageId" text,
      "dueAt" timestamptz, "sentAt" timestamptz, detail text)
    where exists (select from rsvp_messages where id = given.id offset 0)
    on conflict (id) do update set
      status = excluded.status, problem = excluded.problem, error_code = excluded.error_code,
      attempts = excluded.attempts, phone_hash = excluded.phone_hash, wa_hash = excluded.wa_hash,
      user_hash = excluded.user_hash, provider_message_id = excluded.provider_message_id,
      due_at = excluded.due_at, sent_at = excluded.sent_at, detail = excluded.detail`.execute(db);
}

type NewMessage = Pick<MessageRow, 'partyId' | 'kind' | 'channel' | 'phoneHash' | 'dueAt'> & { attempts?: number };

export async function insertQueued(
  { db, eventId }: { db: Db; eventId: string },
  messages: NewMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const rows = messages.map((message) => ({ ...message, id: randomUUID() }));
  await sql`
    insert into rsvp_messages (id, event_id, party_id, kind, channel, status, phone_hash, due_at, attempts)
    select id, ${eventId}, "partyId", kind, channel, 'queued', "phoneHash", "dueAt", coalesce(attempts, 0)
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
      id uuid, "partyId" uuid, kind text, channel text, "phoneHash" text, "dueAt" timestamptz, attempts int)`.execute(
    db,
  );
}
