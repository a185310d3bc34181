import { invitedIn, rsvpIntents, rsvpOf, senderAuthor, type Person, type Rsvp } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../database/tables';
import type { ListTransaction } from '../../list/list-transaction';
import { applyIntents, PARTIES_PER_TRANSACTION, type RsvpContext } from '../context';
import { haltsSending } from '../providers/cloud-errors';
import type { Report } from '../providers/provider';
import { byEvent, slices } from '../slices';
import { addStops, EVERYONE } from '../stops';
import type { MessageRow, MessageStatus } from '../tables';

const MOST_ATTEMPTS = 6;
const GONE: MessageStatus[] = ['sent', 'delivered', 'read', 'replied'];

/** The statuses that each report may replace. Reports repeat and come in any order, and none moves a message back. */
const REPLACES: Record<Report['status'], MessageStatus[]> = {
  queued: ['sending'],
  unknown: ['sending'],
  sent: ['sending', 'unknown', 'cancelled'],
  failed: ['sending', 'unknown', 'sent'],
  delivered: ['queued', 'sending', 'unknown', 'sent', 'failed', 'cancelled'],
  read: ['queued', 'sending', 'unknown', 'sent', 'failed', 'cancelled', 'delivered'],
};

export async function storeMessages(db: Db, rows: readonly MessageRow[]): Promise<void> {
  if (rows.length === 0) return;
  // An upsert always goes by the primary key, where a joined update may be planned as a scan of a table that just grew.
  await sql`
    insert into rsvp_messages
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given (
      id uuid, "eventId" uuid, "partyId" uuid, kind text, channel text, status text, problem text, "errorCode" int,
      attempts int, "phoneHash" text, "waHash" text, "userHash" text, "providerMessageId" text,
      "dueAt" timestamptz, "sentAt" timestamptz)
    where exists (select from rsvp_messages where id = given.id offset 0)
    on conflict (id) do update set
      status = excluded.status, problem = excluded.problem, error_code = excluded.error_code,
      attempts = excluded.attempts, phone_hash = excluded.phone_hash, wa_hash = excluded.wa_hash,
      user_hash = excluded.user_hash, provider_message_id = excluded.provider_message_id,
      due_at = excluded.due_at, sent_at = excluded.sent_at`.execute(db);
}

function advanced({ keys, now }: RsvpContext, before: MessageRow, report: Report): MessageRow {
  const { status, problem = null, errorCode = null } = report;
  const row = { ...before };
  if (status !== 'failed') row.providerMessageId ??= report.providerMessageId ?? null;
  if (report.waId) row.waHash ??= keys.phoneHash(report.waId);
  if (report.userId) row.userHash ??= keys.userHash(report.userId);
  // Meta may report an earlier try's failure again, and a repeated "sent" may trail the failure that led to a retry.
  const isOfAnotherTry =
    status === 'failed' && (row.providerMessageId ?? report.providerMessageId) !== report.providerMessageId;
  const isOutdated = status === 'sent' && row.status === 'cancelled' && row.problem !== 'unknown_outcome';
  if (isOfAnotherTry || isOutdated || !REPLACES[status].includes(row.status)) return row;

  if (status === 'queued' && row.attempts < MOST_ATTEMPTS) {
    return { ...row, status, sentAt: null, dueAt: new Date(now() + 1000 * 4 ** (row.attempts - 1)) };
  }
  if (status !== 'queued' && status !== 'failed') return { ...row, status, problem, errorCode };
  // What Meta refused outright reached nobody, and does not count against the daily limit.
  const sentAt = report.providerMessageId || problem === 'held_back' ? row.sentAt : null;
  return { ...row, status: 'failed', problem: problem ?? 'refused', errorCode, sentAt };
}

async function applyReports(context: RsvpContext, transaction: ListTransaction, reports: Report[]): Promise<void> {
  const { db, eventId, draft } = transaction;
  const { rows: stored } = await sql<MessageRow>`
    select message.* from unnest(${[...new Set(reports.map(({ messageId }) => messageId))]}::uuid[]) as asked,
      lateral (select * from rsvp_messages where id = asked offset 0) as message`.execute(db);
  const rows = new Map(stored.map((row) => [row.id, row]));
  for (const report of reports) {
    const row = rows.get(report.messageId ?? '');
    if (row) rows.set(row.id, advanced(context, row, report));
  }
  await storeMessages(db, [...rows.values()]);

  const changed = stored.flatMap((before) => {
    const after = rows.get(before.id) ?? before;
    return after.status === before.status ? [] : [{ ...after, hadGone: GONE.includes(before.status) }];
  });
  const gone = changed.filter((row) => !row.hadGone && GONE.includes(row.status));
  const failed = changed.filter(({ status }) => status === 'failed');
  const bounced = failed.filter((row) => row.hadGone && row.kind === 'invitation');
  await transaction.load([...gone, ...bounced].map(({ partyId }) => partyId));
  const rehearsing = stored[0]?.channel === 'rehearsal';
  const peopleAt = (rsvp: Rsvp, messages: MessageRow[]): Person[] =>
    messages
      .flatMap(({ partyId }) => draft.party(partyId) ?? [])
      .flatMap(invitedIn)
      .filter((person) => rsvpOf(person, rehearsing) === rsvp);
  await applyIntents(transaction, senderAuthor, [
    ...rsvpIntents(peopleAt('none', gone), 'sent', rehearsing),
    ...rsvpIntents(peopleAt('sent', bounced), 'none'),
  ]);

  const stops = failed.filter(({ problem }) => problem === 'stopped').map(({ phoneHash }) => phoneHash);
  await addStops(db, EVERYONE, stops);
  const pausedFor = failed.find(({ problem }) => haltsSending(problem))?.problem;
  if (pausedFor) await db.updateTable('rsvpCampaigns').set({ pausedFor }).where('eventId', '=', eventId).execute();
}

/** Records what became of messages, and marks their guests as sent, or as pending again, in the same commit. */
export async function recordReports(context: RsvpContext, reports: readonly Report[]): Promise<void> {
  for await (const slice of slices(reports, PARTIES_PER_TRANSACTION)) {
    const asked = slice.map(({ messageId, providerMessageId }, place) => ({ place, messageId, providerMessageId }));
    const { rows } = await sql<{ place: number; id: string; eventId: string }>`
      select place, found.*
      from json_to_recordset(${JSON.stringify(asked)}::text::json) as asked (place int, "messageId" uuid, "providerMessageId" text),
      lateral (
        select id, event_id from rsvp_messages where id = "messageId"
        union all
        select id, event_id from rsvp_messages where "messageId" is null and provider_message_id = "providerMessageId"
        limit 1
      ) as found order by place`.execute(context.db);
    for (const [eventId, found] of byEvent(rows)) {
      const known = found.map(({ place, id }) => ({ ...(slice[place] as Report), messageId: id }));
      await context.writer.transact(eventId, (transaction) => applyReports(context, transaction, known));
    }
  }
}
