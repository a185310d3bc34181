import {
  findAskedParty,
  isDue,
  sendingClosesAt,
  type FailedMessage,
  type SendProgress,
  type Setup,
} from '@guestlist/domain';
import { sql } from 'kysely';
import type { RsvpContext } from '../context';
import type { RsvpProvider } from '../providers/provider';
import { delayOf } from './pace';
import type { Queue } from './pauses';

const FAILURES_SHOWN = 100;

/** Failures that still matter: the guest has not since been reached another way, deleted, or given another address. */
async function failuresOf({ db, views, keys }: RsvpContext, queue: Queue): Promise<FailedMessage[]> {
  const rows = await db
    .selectFrom('rsvpMessages')
    .select(['id', 'partyId', 'kind', 'problem', 'errorCode', 'detail', 'phoneHash'])
    .where((row) => row.and(queue))
    .where(sql<boolean>`status in ('failed', 'unknown')`)
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const { list } = await views.read(queue.eventId);
  return rows.flatMap(({ id, partyId, kind, problem, errorCode, detail, phoneHash }) => {
    const party = findAskedParty(list, partyId);
    const matters = party && isDue(party, kind, false) && keys.partyHash(party, queue.channel) === phoneHash;
    return matters && problem
      ? [{ id, partyId, problem, code: errorCode ?? undefined, detail: detail ?? undefined }]
      : [];
  });
}

export async function progressOf(
  context: RsvpContext,
  provider: RsvpProvider,
  eventId: string,
  setup: Setup,
): Promise<SendProgress> {
  const { db } = context;
  const queue = { eventId, channel: provider.channel };
  const paused = await db
    .selectFrom('rsvpPauses')
    .selectAll()
    .where((row) => row.and(queue))
    .executeTakeFirst();
  const { rows } = await sql<{ waiting: number; asking: number; sent: number; delivered: number }>`
    select count(*) filter (where status in ('queued', 'sending'))::int as waiting,
      count(*) filter (where status = 'queued' and kind <> 'day_before')::int as asking,
      count(*) filter (where status in ('sent', 'delivered', 'read', 'replied'))::int as sent,
      count(*) filter (where status in ('delivered', 'read', 'replied'))::int as delivered
    from rsvp_messages where event_id = ${eventId} and channel = ${provider.channel}`.execute(db);
  const { waiting = 0, asking = 0, sent = 0, delivered = 0 } = rows[0] ?? {};
  const failures = await failuresOf(context, queue);
  const closesAt = sendingClosesAt(setup, asking > 0 ? 'invitation' : 'day_before');
  return {
    messages: { waiting, sent, delivered, failed: failures.length },
    unknown: failures.filter(({ problem }) => problem === 'unknown_outcome').length,
    pausedFor: paused?.problem,
    pauseDetail: paused?.detail ?? undefined,
    delay: await delayOf(context, provider, { eventId, own: waiting, closesAt }),
    failures: failures.slice(0, FAILURES_SHOWN),
  };
}
