import { randomUUID } from 'node:crypto';
import {
  answerIntents,
  askedParty,
  endRsvpRehearsal,
  intentsAt,
  invitedIn,
  playRsvpReply,
  readVoiceNote,
  reopenRsvpReply,
  settleRsvpReply,
} from '@guestlist/domain';
import { failure } from '../../../base/http/http-error';
import { applyIntents } from '../../../core/list/apply-intents';
import type { Router } from '../../../core/router';
import { rsvpFailure, type RsvpContext } from '../context';
import { endRehearsal } from '../rehearsal';
import { addStops, ownerScope, rehearsalScope } from '../stops';
import { fileReply } from './file-reply';
import { openInvitations } from './match-reply';

export function inboxRoutes(router: Router, context: RsvpContext): void {
  router.serve(settleRsvpReply, ({ eventId, author, params, body }) =>
    context.writer.transact(eventId, async (transaction) => {
      const { db, draft } = transaction;
      const replies = db.selectFrom('rsvpReplies').selectAll().where('eventId', '=', eventId);
      const reply = await replies.where('id', '=', params.replyId).executeTakeFirst();
      if (!reply) throw failure(404, 'not_found');
      if (reply.settled) throw rsvpFailure(409, 'already_settled');
      await db.updateTable('rsvpReplies').set({ settled: true }).where('id', '=', reply.id).execute();

      await transaction.load([reply.partyId]);
      const stored = draft.partyOf(reply.partyId);
      const party = stored && askedParty(draft.setup, stored);
      const members = new Set(party && invitedIn(party).map(({ id }) => id));
      if (body.people.some(({ id }) => !members.has(id))) throw failure(404, 'not_found');
      const intents = answerIntents(body.people, reply.rehearsal);
      await applyIntents(transaction, author, intentsAt(party?.askedAt?.id, intents));
      if (body.stop && party?.phone) {
        const scope = reply.rehearsal ? rehearsalScope(eventId) : await ownerScope(db, eventId);
        await addStops(db, scope, [context.keys.phoneHash(party.phone)]);
      }
    }),
  );

  router.serve(reopenRsvpReply, async ({ eventId, params }) => {
    const reopened = await context.db
      .updateTable('rsvpReplies')
      .set({ settled: false })
      .where((row) => row.and({ eventId, id: params.replyId }))
      .where('reason', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!reopened) throw failure(404, 'not_found');
  });

  router.serve(readVoiceNote, async ({ eventId, params, reply }) => {
    const replies = context.db.selectFrom('rsvpReplies').select('audioId');
    const found = await replies.where((row) => row.and({ eventId, id: params.replyId })).executeTakeFirst();
    if (!found?.audioId) throw failure(404, 'not_found');
    const audio = await context
      .providers()
      .whatsapp.readAudio?.(found.audioId)
      .catch(() => undefined);
    if (!audio) throw rsvpFailure(409, 'audio_gone');
    reply.type(audio.type);
    return audio.bytes;
  });

  router.serve(playRsvpReply, async ({ eventId, body: { partyId, text } }) => {
    const messages = await context.db
      .selectFrom('rsvpMessages')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('partyId', '=', partyId)
      .where('channel', '=', 'rehearsal')
      .where('status', 'in', ['sent', 'replied'])
      .execute();
    const [invitation] = await openInvitations(context, messages);
    if (!invitation) throw rsvpFailure(409, 'not_rehearsed');
    await fileReply(context, { providerMessageId: randomUUID(), at: context.now(), form: 'text', text }, invitation);
  });

  router.serve(endRsvpRehearsal, ({ eventId }) => endRehearsal(context, eventId));
}
