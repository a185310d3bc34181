import { setTimeout as sleep } from 'node:timers/promises';
import {
  cancelRsvp,
  leftOutReasons,
  obstacles,
  previewRsvp,
  readPendingRsvp,
  retryRsvp,
  sendRsvp,
} from '@guestlist/domain';
import { invitationWriter } from '@guestlist/messages/invitation';
import { readSetup } from '../../../core/events/event-store';
import type { Router } from '../../../core/router';
import type { RsvpContext } from '../context';
import { audienceOf } from './audience';
import { delayOf } from './pace';
import { cancelQueued, enqueue, retry } from './queue';
import { Sender } from './sender';

/** A rehearsal of a usual list is over before its request is answered, so a reply can follow at once. */
const REHEARSAL_WAIT_MS = 2000;
const BUSY = ['queued', 'failed', 'unknown_outcome', 'in_hand', 'chat_opened', 'contacted_lately'] as const;

export function sendingRoutes(router: Router, context: RsvpContext): void {
  const { channel } = context.provider;
  const sender = new Sender(context);
  router.app.addHook('onListen', () => void sender.wake());
  router.app.addHook('onClose', () => sender.stop());

  router.serve(previewRsvp, async ({ eventId, query: { kind } }) => {
    const { recipients, leftOut } = await audienceOf(context, { eventId, kind, channel });
    const { PUBLIC_URL } = context.settings;
    const [first] = recipients;
    const write = invitationWriter(await readSetup(context.db, eventId), 'template');
    return {
      skippedNoPhone: leftOut.no_address.length,
      skippedStopped: leftOut.stopped.length,
      skippedBusy: BUSY.reduce((sum, reason) => sum + leftOut[reason].length, 0),
      leftOut: leftOutReasons
        .map((reason) => ({ reason, parties: leftOut[reason].length }))
        .filter(({ parties }) => parties > 0),
      recipients: recipients.length,
      message: first ? write(first, PUBLIC_URL && context.keys.pageUrl(PUBLIC_URL, eventId, first)).text : '',
      delay: await delayOf(context, eventId, recipients.length),
    };
  });

  router.serve(readPendingRsvp, async ({ eventId }) => {
    // A rehearsal reaches nobody, so without the Cloud API the real way is the producer's own WhatsApp.
    const round = { eventId, channel: channel === 'rehearsal' ? 'own' : channel } as const;
    const invitations = await audienceOf(context, { ...round, kind: 'invitation' });
    const reminders = await audienceOf(context, { ...round, kind: 'reminder' }, invitations.leftOut.already_invited);
    const leftOut = obstacles.map((reason) => ({
      reason,
      partyIds: [...invitations.leftOut[reason], ...reminders.leftOut[reason]].map(({ id }) => id),
    }));
    return {
      due: { invitation: invitations.recipients.length, reminder: reminders.recipients.length },
      leftOut: leftOut.filter(({ partyIds }) => partyIds.length > 0),
    };
  });

  router.serve(sendRsvp, async ({ eventId, author, body: { kind } }) => {
    const counts = await enqueue(context, { eventId, kind, author });
    const sending = sender.wake();
    const rehearsal = channel === 'rehearsal';
    if (rehearsal) await Promise.race([sending, sleep(REHEARSAL_WAIT_MS, undefined, { ref: false })]);
    return { ...counts, rehearsal };
  });

  router.serve(retryRsvp, async ({ eventId, body }) => {
    await retry(context, eventId, body.messageId);
    void sender.wake();
  });

  router.serve(cancelRsvp, ({ eventId }) => cancelQueued(context, eventId));
}
