import { setTimeout as sleep } from 'node:timers/promises';
import { cancelRsvp, retryRsvp, sendRsvp } from '@guestlist/domain';
import type { Router } from '../../../core/router';
import { providerOf, ROOM_FOR_IDS, type RsvpContext } from '../context';
import { requireTemplate } from './letters';
import { cancelQueued, enqueue, retry } from './queue';
import { Sender } from './sender';

/** A rehearsal of a usual list is over before its request is answered, so a reply can follow at once. */
const REHEARSAL_WAIT_MS = 2000;

export function sendingRoutes(router: Router, context: RsvpContext): void {
  // One each, so that a slow mail server holds up no WhatsApp message.
  const senders = { whatsapp: new Sender(context, 'whatsapp'), email: new Sender(context, 'email') };
  for (const sender of Object.values(senders)) {
    router.app.addHook('onListen', () => void sender.wake());
    router.app.addHook('onClose', () => sender.stop());
  }

  router.serve(
    sendRsvp,
    async ({ author, body }) => {
      const provider = providerOf(context, body.channel);
      requireTemplate(provider, body.kind);
      const counts = await enqueue(context, { ...body, channel: provider.channel }, author);
      const sending = senders[body.channel].wake();
      const rehearsal = provider.channel === 'rehearsal';
      if (rehearsal) await Promise.race([sending, sleep(REHEARSAL_WAIT_MS, undefined, { ref: false })]);
      return { ...counts, rehearsal };
    },
    ROOM_FOR_IDS,
  );

  router.serve(retryRsvp, async ({ eventId, body }) => {
    await retry(context, { eventId, channel: providerOf(context, body.channel).channel }, body);
    void senders[body.channel].wake();
  });

  router.serve(cancelRsvp, ({ eventId, query }) =>
    cancelQueued(context, { eventId, ...(query.channel && { channel: providerOf(context, query.channel).channel }) }),
  );
}
