import { createHmac } from 'node:crypto';
import {
  limits,
  readRsvpInboundSecret,
  receiveRsvpReply,
  receiveWhatsAppWebhook,
  verifyWhatsAppWebhook,
} from '@guestlist/domain';
import type { FastifyRequest } from 'fastify';
import { generatedSecret } from '../../../base/database/secrets';
import { failure } from '../../../base/http/http-error';
import { isSameSecret } from '../../../base/same-secret';
import type { Router } from '../../../core/router';
import { rsvpFailure, type RsvpContext } from '../context';
import { keepBytes } from '../keep-bytes';
import { readWebhook } from '../providers/cloud-webhook';
import type { RsvpListener } from '../providers/provider';
import { groupedReports } from '../sending/grouped-reports';
import { obeyWish, receiveReply } from './receive-reply';

export async function localInboundRoutes(router: Router, context: RsvpContext): Promise<void> {
  const secret = context.settings.RSVP_INBOUND_SECRET ?? (await generatedSecret(context.db, 'rsvp-inbound'));
  router.serve(readRsvpInboundSecret, () => ({ secret }));

  async function checkBearer({ headers }: FastifyRequest): Promise<void> {
    const given = headers.authorization?.replace(/^Bearer /i, '') ?? '';
    if (!isSameSecret(given, secret)) throw rsvpFailure(401, 'wrong_secret');
  }
  router.serve(
    receiveRsvpReply,
    async ({ body: { from, text, messageId, timestamp } }) => {
      const reply = { from, text, providerMessageId: messageId, at: timestamp, form: 'text' as const };
      return { matched: await receiveReply(context, reply, ['rehearsal', 'own', 'cloud']) };
    },
    { preParsing: checkBearer },
  );
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw failure(400, 'invalid', { detail: 'the body is not JSON' });
  }
}

export function webhookRoutes(router: Router, context: RsvpContext): void {
  const listener: RsvpListener = {
    onReply: (reply) => receiveReply(context, reply, ['cloud']),
    onReports: groupedReports(context),
    onPreference: (sender, wish) => obeyWish(context, sender, wish),
  };

  router.serve(verifyWhatsAppWebhook, ({ query, reply }) => {
    const { WHATSAPP_VERIFY_TOKEN } = context.settings;
    if (!WHATSAPP_VERIFY_TOKEN) throw rsvpFailure(404, 'whatsapp_off');
    if (!isSameSecret(query['hub.verify_token'], WHATSAPP_VERIFY_TOKEN)) throw rsvpFailure(403, 'wrong_secret');
    reply.type('text/plain');
    return Buffer.from(query['hub.challenge']);
  });

  router.serve(
    receiveWhatsAppWebhook,
    async ({ request: { body, headers } }) => {
      const { WHATSAPP_APP_SECRET, WHATSAPP_PHONE_NUMBER_ID } = context.settings;
      if (!WHATSAPP_APP_SECRET || !WHATSAPP_PHONE_NUMBER_ID) throw rsvpFailure(404, 'whatsapp_off');
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const signature = `sha256=${createHmac('sha256', WHATSAPP_APP_SECRET).update(bytes).digest('hex')}`;
      if (!isSameSecret(String(headers['x-hub-signature-256']), signature)) throw rsvpFailure(401, 'wrong_secret');
      // The 200 follows the commit, so whatever fails here Meta sends again.
      await readWebhook(parseJson(bytes), WHATSAPP_PHONE_NUMBER_ID, listener);
      return {};
    },
    // The signature is of the bytes as they came: Meta escapes "não", and parsing would lose that.
    { bodyLimit: limits.webhookBytes, preParsing: keepBytes },
  );
}
