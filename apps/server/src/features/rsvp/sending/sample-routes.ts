import { askedParty, sampleMessage, sendTestMessage, type Channel, type OutputOf } from '@guestlist/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { failure } from '../../../base/http/http-error';
import { readSetup } from '../../../core/events/event-store';
import { loadPartiesOf } from '../../../core/list/party-store';
import type { Router } from '../../../core/router';
import { providerOf, rsvpFailure, type RsvpContext } from '../context';
import { mailHtml } from '../mail/mail-html';
import type { Letter } from '../providers/provider';
import { isStoppedByGuest } from '../stops';
import { letterWriter, requireTemplate, textAsRead } from './letters';

/** A test passes by the queue and its limits, so it has one of its own. */
const TESTS = { points: 20, duration: 3600 };

/** Trying a message on one real guest: on screen, or sent to oneself. */
export function sampleRoutes(router: Router, context: RsvpContext): void {
  const { db, keys } = context;
  const tests = new RateLimiterMemory(TESTS);

  async function letterFor(
    eventId: string,
    { partyId, kind, messages }: OutputOf<typeof sampleMessage.body>,
    channel: Channel,
    to: string,
  ): Promise<Letter> {
    const stored = await readSetup(db, eventId);
    const setup = { ...stored, messages: messages ?? stored.messages };
    const [party] = await loadPartiesOf(db, eventId, [partyId]);
    if (!party) throw failure(404, 'not_found');
    const write = await letterWriter(context, { db, eventId, setup }, channel);
    return write(askedParty(setup, party), kind, { to });
  }

  router.serve(sampleMessage, async ({ eventId, body }) => {
    const provider = body.channel === 'whatsapp' ? context.providers().whatsapp : undefined;
    requireTemplate(provider, body.kind);
    // Addressed to nobody, so that the producer is not handed the link that unsubscribes the guest.
    const letter = await letterFor(eventId, body, body.channel === 'email' ? 'email' : 'own', '');
    const { sender, replyTo } = letter.event;
    const mail = body.channel === 'email' ? { subject: letter.subject, html: mailHtml(letter), replyTo } : undefined;
    return { text: textAsRead(letter, provider), sender, mail };
  });

  router.serve(sendTestMessage, async ({ eventId, author, body }) => {
    const provider = providerOf(context, body.channel);
    if (provider.channel === 'rehearsal') throw rsvpFailure(409, 'whatsapp_off');
    requireTemplate(provider, body.kind);
    await tests.consume(author.id).catch(() => Promise.reject(rsvpFailure(429, 'too_many_tests')));
    if (await isStoppedByGuest(db, keys.addressHash(body.to, body.channel))) throw rsvpFailure(409, 'stopped_by_guest');
    const report = await provider.send(await letterFor(eventId, body, provider.channel, body.to));
    if (report.status !== 'sent') throw rsvpFailure(409, 'test_failed', report.detail ?? '');
  });
}
