import { recordRsvpContact, takeRsvpContact, undoRsvpContact } from '@guestlist/domain';
import type { Router } from '../../../core/router';
import { ROOM_FOR_IDS, type RsvpContext } from '../context';
import { endRehearsal } from '../rehearsal';
import { audienceOf } from '../sending/audience';
import { requireOpen } from '../sending/queue';
import { hostInvitationRoutes } from './host-routes';
import { recordContact } from './record-contact';
import { firstInLine, reserveContact } from './reserve-contact';
import { undoContact } from './undo-contact';

/** Sending from the producer's own WhatsApp: one guest at a time, each reserved for one device. */
export function contactRoutes(router: Router, context: RsvpContext): void {
  hostInvitationRoutes(router, context);

  router.serve(
    takeRsvpContact,
    async ({ eventId, body }) => {
      await requireOpen(context, eventId, body.kind);
      const round = { ...body, eventId, channel: 'own' as const };
      const { recipients, leftOut } = await audienceOf(context, round);
      const partyIds = await firstInLine(context, round, recipients);
      const contact = await context.writer.transact(eventId, (transaction) =>
        reserveContact(context, transaction, round, partyIds),
      );
      return { contact, remaining: recipients.length, skippedNoPhone: leftOut.no_address.length };
    },
    ROOM_FOR_IDS,
  );

  router.serve(undoRsvpContact, ({ eventId, params, body }) =>
    context.writer.transact(eventId, (transaction) => undoContact(transaction, params.partyId, body.holderId)),
  );

  router.serve(recordRsvpContact, async (request) => {
    await context.writer.transact(request.eventId, (transaction) => recordContact(context, transaction, request));
    if (request.body.outcome === 'sent') await endRehearsal(context, request.eventId);
  });
}
