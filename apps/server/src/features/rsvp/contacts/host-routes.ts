import {
  askedParty,
  chatUrl,
  hostOf,
  invitedIn,
  listHostInvitations,
  recordHostInvitation,
  senderAuthor,
  type Host,
  type Setup,
  type Viewer,
} from '@guestlist/domain';
import { messageWriter } from '@guestlist/messages/message-writer';
import { failure } from '../../../base/http/http-error';
import { readSetup } from '../../../core/events/event-store';
import { originFor } from '../../../core/links/origin';
import { loadPartiesHostedBy } from '../../../core/list/party-store';
import type { Router } from '../../../core/router';
import type { RsvpContext } from '../context';
import { endRehearsal } from '../rehearsal';
import { requireOpen } from '../sending/queue';
import { recordContact } from './record-contact';

/** A host sends their guests' invitations from their own WhatsApp. */
export function hostInvitationRoutes(router: Router, context: RsvpContext): void {
  const { db, keys, settings, writer } = context;

  /** The whole list's link is refused, since whoever holds a guest's link can answer for them. */
  async function requireHost(eventId: string, viewer: Viewer): Promise<{ setup: Setup; host: Host }> {
    const setup = await readSetup(db, eventId);
    const host = hostOf(setup, viewer);
    if (!host) throw failure(403, 'forbidden');
    await requireOpen(context, eventId, 'invitation');
    return { setup, host };
  }

  router.serve(listHostInvitations, async ({ eventId, viewer, request }) => {
    const { setup, host } = await requireHost(eventId, viewer);
    const write = messageWriter(setup, 'invitation', host.name);
    const chatUrls: Record<string, string> = {};
    for (const stored of await loadPartiesHostedBy(db, eventId, host.id)) {
      const party = askedParty(setup, stored);
      if (invitedIn(party).length === 0) continue;
      const { text } = write(party, keys.pageUrl(originFor(request, settings), eventId, party));
      chatUrls[party.id] = chatUrl(party.phone ?? '', text);
    }
    return { chatUrls };
  });

  router.serve(recordHostInvitation, async ({ eventId, viewer, params }) => {
    const { host } = await requireHost(eventId, viewer);
    await writer.transact(eventId, async (transaction) => {
      await transaction.load([params.partyId]);
      if (transaction.draft.party(params.partyId)?.hostId !== host.id) throw failure(404, 'not_found');
      const body = { holderId: host.id, kind: 'invitation', outcome: 'sent' } as const;
      await recordContact(context, transaction, { author: senderAuthor, params, body });
    });
    await endRehearsal(context, eventId);
  });
}
