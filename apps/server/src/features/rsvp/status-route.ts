import { isListed, isRsvpOpen, maySend, messageKinds, readRsvpStatus, type RsvpStatus } from '@guestlist/domain';
import { readSetup } from '../../core/events/event-store';
import type { Router } from '../../core/router';
import { noteOf } from './contacts/contact-store';
import type { RsvpContext } from './context';
import { progressOf } from './sending/progress';

const SHOWN = 100;

async function inboxOf({ db, views }: RsvpContext, eventId: string): Promise<RsvpStatus['inbox']> {
  const rows = await db
    .selectFrom('rsvpReplies')
    .select(['id', 'partyId', 'reason', 'form', 'text', 'rehearsal', 'at', 'audioId'])
    .where('eventId', '=', eventId)
    .where('settled', '=', false)
    .orderBy('at')
    .execute();
  if (rows.length === 0) return [];
  const { list } = await views.read(eventId);
  return rows.flatMap(({ reason, text, at, audioId, ...row }) => {
    const party = list.partyOf(row.partyId);
    return reason && party && isListed(party)
      ? [{ ...row, reason, text: text ?? undefined, hasAudio: audioId ? true : undefined, at: at.getTime() }]
      : [];
  });
}

export function statusRoute(router: Router, context: RsvpContext): void {
  const { db, providers, settings, now } = context;
  router.serve(readRsvpStatus, async ({ eventId }) => {
    const { whatsapp, email } = providers();
    const setup = await readSetup(db, eventId);
    const inbox = await inboxOf(context, eventId);
    const contacts = await db
      .selectFrom('rsvpContacts')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('outcome', '=', 'no_answer')
      .orderBy('at', 'desc')
      .limit(SHOWN)
      .execute();
    return {
      provider: whatsapp.channel === 'cloud' ? ('cloud' as const) : ('rehearsal' as const),
      open: isRsvpOpen(setup, now()),
      kinds: messageKinds.filter((kind) => maySend(setup, kind, now())),
      linksPage: settings.PUBLIC_URL !== undefined,
      ...(await progressOf(context, whatsapp, eventId, setup)),
      email: email && (await progressOf(context, email, eventId, setup)),
      inbox: inbox.slice(0, SHOWN),
      inboxSize: inbox.length,
      notes: contacts.flatMap((contact) => noteOf(contact) ?? []),
    };
  });
}
