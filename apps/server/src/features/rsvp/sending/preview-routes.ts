import {
  isListed,
  leftOutReasons,
  obstacles,
  planRsvp,
  previewRsvp,
  readPendingRsvp,
  sendingClosesAt,
  type Audience,
  type OutputOf,
  type Party,
  type SendDelay,
} from '@guestlist/domain';
import { readSetup } from '../../../core/events/event-store';
import type { Router } from '../../../core/router';
import { providerOf, ROOM_FOR_IDS, type RsvpContext } from '../context';
import { audienceOf } from './audience';
import { letterWriter, requireTemplate, textAsRead } from './letters';
import { delayOf } from './pace';

const BUSY = ['queued', 'failed', 'unknown_outcome', 'in_hand', 'chat_opened', 'contacted_lately'] as const;

const idsOf = (parties: Party[]): string[] => parties.filter(isListed).map(({ id }) => id);

async function plan(
  context: RsvpContext,
  eventId: string,
  { kind, channel: way, partyIds }: OutputOf<typeof planRsvp.body>,
): Promise<Audience & { message: string; delay?: SendDelay }> {
  const { db } = context;
  const provider = way === 'own' ? undefined : providerOf(context, way);
  const channel = provider?.channel ?? 'own';
  requireTemplate(provider, kind);
  const { recipients, leftOut } = await audienceOf(context, { eventId, kind, channel, partyIds });
  const setup = await readSetup(db, eventId);
  const write = await letterWriter(context, { db, eventId, setup }, channel);
  const closesAt = sendingClosesAt(setup, kind);
  return {
    recipients,
    leftOut,
    message: recipients[0] ? textAsRead(write(recipients[0], kind), provider) : '',
    delay: provider && (await delayOf(context, provider, { eventId, own: recipients.length, closesAt })),
  };
}

/** Who would get a message and who would not, before anything is sent. */
export function previewRoutes(router: Router, context: RsvpContext): void {
  router.serve(
    planRsvp,
    async ({ eventId, body }) => {
      const { recipients, leftOut, message, delay } = await plan(context, eventId, body);
      const groups = leftOutReasons.map((reason) => ({ reason, partyIds: idsOf(leftOut[reason]) }));
      return {
        message,
        delay,
        recipientIds: idsOf(recipients),
        leftOut: groups.filter(({ partyIds }) => partyIds.length > 0),
      };
    },
    ROOM_FOR_IDS,
  );

  router.serve(previewRsvp, async ({ eventId, query: { kind } }) => {
    const { recipients, leftOut, message, delay } = await plan(context, eventId, { kind, channel: 'whatsapp' });
    return {
      skippedNoPhone: leftOut.no_address.length,
      skippedStopped: leftOut.stopped.length,
      skippedBusy: BUSY.reduce((sum, reason) => sum + leftOut[reason].length, 0),
      leftOut: leftOutReasons
        .map((reason) => ({ reason, parties: leftOut[reason].length }))
        .filter(({ parties }) => parties > 0),
      recipients: recipients.length,
      message,
      delay,
    };
  });

  router.serve(readPendingRsvp, async ({ eventId }) => {
    const { whatsapp, email } = context.providers();
    const due = { invitation: 0, reminder: 0 };
    const kept = obstacles.map((reason) => ({ reason, partyIds: [] as string[] }));
    // A rehearsal reaches nobody, so without the Cloud API the real way is the producer's own WhatsApp.
    const channel = whatsapp.channel === 'rehearsal' ? 'own' : whatsapp.channel;

    async function count(round: Parameters<typeof audienceOf>[1] & { kind: keyof typeof due }): Promise<void> {
      if (round.partyIds?.length === 0) return;
      const { recipients, leftOut } = await audienceOf(context, round);
      due[round.kind] += recipients.length;
      // Those with no phone are judged again by their e-mail.
      if (email && round.channel !== 'email')
        await count({ ...round, channel: 'email', partyIds: idsOf(leftOut.no_address.splice(0)) });
      for (const group of kept) group.partyIds = group.partyIds.concat(idsOf(leftOut[group.reason]));
      if (round.kind === 'invitation')
        await count({ ...round, kind: 'reminder', partyIds: idsOf(leftOut.already_invited) });
    }
    await count({ eventId, channel, kind: 'invitation' });
    return { due, leftOut: kept.filter(({ partyIds }) => partyIds.length > 0) };
  });
}
