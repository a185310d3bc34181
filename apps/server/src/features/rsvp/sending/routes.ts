import { setTimeout as sleep } from 'node:timers/promises';
import { cancelRsvp, previewRsvp, retryRsvp, sendRsvp } from '@guestlist/domain';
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

export function sendingRoutes(router: Router, context: RsvpContext): void {
  const { channel } = context.provider;
  const sender = new Sender(context);
  router.app.addHook('onListen', () => void sender.wake());
  router.app.addHook('onClose', () => sender.stop());

  router.serve(previewRsvp, async ({ eventId, query: { kind } }) => {
    const { recipients, ...skipped } = await audienceOf(context, { eventId, kind, channel });
    const { PUBLIC_URL } = context.settings;
    const [first] = recipients;
    const write = invitationWriter(await readSetup(context.db, eventId), 'template');
    return {
      ...skipped,
      recipients: recipients.length,
      message: first ? write(first, PUBLIC_URL && context.keys.pageUrl(PUBLIC_URL, eventId, first)).text : '',
      delay: await delayOf(context, eventId, recipients.length),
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
