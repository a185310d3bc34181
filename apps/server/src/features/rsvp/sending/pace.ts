import type { Channel, SendDelay } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { DAY_MS, PARTIES_PER_TRANSACTION, type RsvpContext } from '../context';
import type { RsvpProvider } from '../providers/provider';

const SECOND_MS = 1000;
/** A crash leaves a whole batch in doubt, so real ones are small. */
const REAL_BATCH = 25;

/** A provider's limits are on the account, so they are counted over all events and all server processes. */
async function sentSince(db: Db, channel: Channel, since: number): Promise<{ count: number; first: Date | null }> {
  const { rows } = await sql<{ count: number; first: Date | null }>`
    select count(*)::int, min(sent_at) as first from rsvp_messages
    where channel = ${sql.lit(channel)} and sent_at > ${new Date(since)}`.execute(db);
  return rows[0] ?? { count: 0, first: null };
}

/** How many messages may go now. When none may, `waitMs` says for how long. */
export async function allowance(
  db: Db,
  { channel, pace }: RsvpProvider,
  now: number,
): Promise<{ count: number; waitMs: number }> {
  let count = channel === 'rehearsal' ? PARTIES_PER_TRANSACTION : REAL_BATCH;
  for (const [limit, period] of [
    [pace.perSecond, SECOND_MS],
    [pace.perDay, DAY_MS],
  ] as const) {
    if (limit === undefined) continue;
    const sent = await sentSince(db, channel, now - period);
    if (sent.count >= limit) return { count: 0, waitMs: (sent.first?.getTime() ?? now) + period - now };
    count = Math.min(count, limit - sent.count);
  }
  return { count, waitMs: 0 };
}

/** What the daily limit does to `own` messages of one event, which wait behind those that others have queued. */
export async function delayOf(
  { db, now: clock }: RsvpContext,
  { channel, pace: { perDay: dailyLimit } }: RsvpProvider,
  { eventId, own, closesAt }: { eventId: string; own: number; closesAt: number },
): Promise<SendDelay | undefined> {
  if (dailyLimit === undefined || own === 0) return undefined;
  const now = clock();
  const sent = await sentSince(db, channel, now - DAY_MS);
  const { rows } = await sql<{ count: number }>`
    select count(*)::int from rsvp_messages
    where status = 'queued' and channel = ${channel} and event_id <> ${eventId}
      and event_id not in (select event_id from rsvp_pauses where channel = ${channel})
      and due_at <= coalesce(
        (select max(due_at) from rsvp_messages where event_id = ${eventId} and channel = ${channel} and status = 'queued'),
        ${new Date(now)})`.execute(db);
  const ahead = rows[0]?.count ?? 0;
  const room = Math.max(0, dailyLimit - sent.count);
  if (ahead + own <= room) return undefined;
  const dayOf = (place: number): number => Math.max(1, Math.ceil((place - room) / dailyLimit));
  const dayBegan = sent.first?.getTime() ?? now;
  const daysLeft = Math.max(0, Math.ceil((closesAt - dayBegan) / DAY_MS) - 1);
  return {
    dailyLimit,
    today: Math.max(0, room - ahead),
    resumesAt: dayBegan + dayOf(ahead + 1) * DAY_MS,
    endsAt: now + dayOf(ahead + own) * DAY_MS,
    missed: Math.min(own, Math.max(0, ahead + own - room - daysLeft * dailyLimit)),
  };
}
