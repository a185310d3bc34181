import {
  findAskedParty,
  isDue,
  isListed,
  isRsvpOpen,
  readRsvpStatus,
  type FailedMessage,
  type RsvpStatus,
} from '@guestlist/domain';
import { sql } from 'kysely';
import { readSetup } from '../../core/events/event-store';
import type { Router } from '../../core/router';
import { noteOf } from './contacts/contact-store';
import type { RsvpContext } from './context';
import { delayOf } from './sending/pace';

const SHOWN = 100;

async function progressOf(
  { db, provider }: RsvpContext,
  eventId: string,
): Promise<Omit<RsvpStatus['messages'], 'failed'>> {
  const { rows } = await sql<{ waiting: number; sent: number; delivered: number }>`
    select count(*) filter (where status in ('queued', 'sending'))::int as waiting,
      count(*) filter (where status in ('sent', 'delivered', 'read', 'replied'))::int as sent,
      count(*) filter (where status in ('delivered', 'read', 'replied'))::int as delivered
    from rsvp_messages where event_id = ${eventId} and channel = ${provider.channel}`.execute(db);
  return rows[0] ?? { waiting: 0, sent: 0, delivered: 0 };
}

/** Failures that still matter: the guest has not since been reached another way, deleted, or given another phone. */
async function failuresOf({ db, views, keys }: RsvpContext, eventId: string): Promise<FailedMessage[]> {
  const rows = await db
    .selectFrom('rsvpMessages')
    .select(['id', 'partyId', 'kind', 'problem', 'errorCode', 'phoneHash'])
    .where('eventId', '=', eventId)
    .where(sql<boolean>`status in ('failed', 'unknown')`)
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  if (rows.length === 0) return [];
  const { list } = await views.read(eventId);
  return rows.flatMap(({ id, partyId, kind, problem, errorCode, phoneHash }) => {
    const party = findAskedParty(list, partyId);
    const matters = party?.phone && isDue(party, kind, false) && keys.phoneHash(party.phone) === phoneHash;
    return matters && problem ? [{ id, partyId, problem, code: errorCode ?? undefined }] : [];
  });
}

async function inboxOf({ db, views }: RsvpContext, eventId: string): Promise<RsvpStatus['inbox']> {
  const rows = await db
    .selectFrom('rsvpReplies')
    .select(['id', 'partyId', 'reason', 'form', 'text', 'rehearsal', 'at'])
    .where('eventId', '=', eventId)
    .where('settled', '=', false)
    .orderBy('at')
    .execute();
  if (rows.length === 0) return [];
  const { list } = await views.read(eventId);
  return rows.flatMap(({ reason, text, at, ...row }) => {
    const party = list.partyOf(row.partyId);
    return reason && party && isListed(party) ? [{ ...row, reason, text: text ?? undefined, at: at.getTime() }] : [];
  });
}

export function statusRoute(router: Router, context: RsvpContext): void {
  const { db, provider, settings, now } = context;
  router.serve(readRsvpStatus, async ({ eventId }) => {
    const progress = await progressOf(context, eventId);
    const failures = await failuresOf(context, eventId);
    const inbox = await inboxOf(context, eventId);
    const campaign = await db.selectFrom('rsvpCampaigns').selectAll().where('eventId', '=', eventId).executeTakeFirst();
    const contacts = await db
      .selectFrom('rsvpContacts')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('outcome', '=', 'no_answer')
      .orderBy('at', 'desc')
      .limit(SHOWN)
      .execute();
    return {
      provider: provider.channel,
      open: isRsvpOpen(await readSetup(db, eventId), now()),
      linksPage: settings.PUBLIC_URL !== undefined,
      messages: { ...progress, failed: failures.length },
      pausedFor: campaign?.pausedFor ?? undefined,
      delay: await delayOf(context, eventId, progress.waiting),
      failures: failures.slice(0, SHOWN),
      inbox: inbox.slice(0, SHOWN),
      inboxSize: inbox.length,
      notes: contacts.flatMap((contact) => noteOf(contact) ?? []),
    };
  });
}
