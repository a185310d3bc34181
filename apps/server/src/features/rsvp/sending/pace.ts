import type { SendDelay } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { DAY_MS, PARTIES_PER_TRANSACTION, type RsvpContext } from '../context';

const SECOND_MS = 1000;

/** Meta's limits are on the account, so they are counted over all events and all server processes. */
async function sentSince(db: Db, since: number): Promise<{ count: number; first: Date | null }> {
  const { rows } = await sql<{ count: number; first: Date | null }>`
    select count(*)::int, min(sent_at) as first from rsvp_messages
    where channel = 'cloud' and sent_at > ${new Date(since)}`.execute(db);
  return rows[0] ?? { count: 0, first: null };
}

/** How many messages may go now. When none may, `waitMs` says for how long. */
export async function allowance(context: RsvpContext, db: Db): Promise<{ count: number; waitMs: number }> {
  if (context.provider.channel === 'rehearsal') return { count: PARTIES_PER_TRANSACTION, waitMs: 0 };
  const { WHATSAPP_DAILY_LIMIT, WHATSAPP_MESSAGES_PER_SECOND } = context.settings;
  const now = context.now();
  let count = PARTIES_PER_TRANSACTION;
  for (const [limit, period] of [
    [WHATSAPP_MESSAGES_PER_SECOND, SECOND_MS],
    [WHATSAPP_DAILY_LIMIT, DAY_MS],
  ] as const) {
    const sent = await sentSince(db, now - period);
    if (sent.count >= limit) return { count: 0, waitMs: (sent.first?.getTime() ?? now) + period - now };
    count = Math.min(count, limit - sent.count);
  }
  return { count, waitMs: 0 };
}

/** What the daily limit does to `own` messages of one event, which wait behind those that others have queued. */
export async function delayOf(context: RsvpContext, eventId: string, own: number): Promise<SendDelay | undefined> {
  if (context.provider.channel === 'rehearsal' || own === 0) return undefined;
  const { db, settings } = context;
  const dailyLimit = settings.WHATSAPP_DAILY_LIMIT;
  const now = context.now();
  const sent = await sentSince(db, now - DAY_MS);
  const { rows } = await sql<{ count: number }>`
    select count(*)::int from rsvp_messages join rsvp_campaigns using (event_id)
    where status = 'queued' and channel = 'cloud' and paused_for is null and event_id <> ${eventId}
      and due_at <= coalesce(
        (select max(due_at) from rsvp_messages where event_id = ${eventId} and channel = 'cloud' and status = 'queued'),
        ${new Date(now)})`.execute(db);
  const ahead = rows[0]?.count ?? 0;
  const room = Math.max(0, dailyLimit - sent.count);
  if (ahead + own <= room) return undefined;
  const dayOf = (place: number): number => Math.max(1, Math.ceil((place - room) / dailyLimit));
  return {
    dailyLimit,
    today: Math.max(0, room - ahead),
    resumesAt: (sent.first?.getTime() ?? now) + dayOf(ahead + 1) * DAY_MS,
    endsAt: now + dayOf(ahead + own) * DAY_MS,
  };
}
