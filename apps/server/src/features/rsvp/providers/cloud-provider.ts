import type { Language } from '@guestlist/domain';
import * as v from 'valibot';
import { messageOf } from '../../../base/operator-error';
import type { Settings } from '../../../base/settings';
import { cloudErrorSchema, cloudFault } from './cloud-errors';
import { detailOf, SEND_TIMEOUT_MS, type Letter, type Report, type RsvpProvider } from './provider';

const TEMPLATE_LANGUAGES: Record<Language, string> = { en: 'en_US', 'pt-BR': 'pt_BR' };
/** Failures before a connection was made, so the message cannot have gone. */
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

const acceptedSchema = v.object({
  messages: v.tuple([v.object({ id: v.string() })]),
  contacts: v.optional(v.array(v.object({ wa_id: v.optional(v.string()), user_id: v.optional(v.string()) })), []),
});
const refusedSchema = v.object({ error: cloudErrorSchema });
const audioSchema = v.object({ url: v.string(), mime_type: v.pipe(v.string(), v.regex(/^audio\/[ -~]+$/)) });
const unconnectedSchema = v.object({ cause: v.object({ code: v.picklist(NEVER_CONNECTED) }) });

function templateMessage(name: string, { messageId, kind, to, parameters, event }: Letter): object {
  const buttons = (kind === 'day_before' ? [] : ['yes', 'no']).map((word, index) => ({
    type: 'button',
    sub_type: 'quick_reply',
    index: String(index),
    parameters: [{ type: 'payload', payload: `${word}:${messageId}` }],
  }));
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    // With its "+": otherwise Meta may put the sender's country code before it.
    to,
    type: 'template',
    biz_opaque_callback_data: messageId,
    template: {
      name,
      language: { code: TEMPLATE_LANGUAGES[event.setup.language] },
      components: [{ type: 'body', parameters: parameters.map((text) => ({ type: 'text', text })) }, ...buttons],
    },
  };
}

function reportOf(answer: unknown): Report {
  if (v.is(refusedSchema, answer)) {
    const fault = cloudFault(answer.error);
    return { status: fault.problem === 'busy' ? 'queued' : 'failed', ...fault };
  }
  const { messages, contacts } = v.parse(acceptedSchema, answer);
  return { status: 'sent', providerMessageId: messages[0].id, waId: contacts[0]?.wa_id, userId: contacts[0]?.user_id };
}

/** Meta's own answers are JSON. Anything else comes from something in between, as in an outage. */
function answerIn(response: Response): Promise<unknown> {
  return response.json().catch(() => Promise.reject(new Error(`HTTP ${response.status}`)));
}

function reportOfSilence(error: unknown): Report & { problem: 'busy' | 'unknown_outcome' } {
  // Sends have no idempotency key, so one that may have arrived is never repeated unasked.
  return v.is(unconnectedSchema, error)
    ? { status: 'queued', problem: 'busy', detail: error.cause.code }
    : { status: 'unknown', problem: 'unknown_outcome', detail: detailOf(messageOf(error)) };
}

export function cloudProvider(settings: Settings): RsvpProvider | undefined {
  const { WHATSAPP_API_URL: api, WHATSAPP_TOKEN: token, WHATSAPP_PHONE_NUMBER_ID: numberId } = settings;
  const { WHATSAPP_TEMPLATE: invitation, WHATSAPP_MESSAGES_PER_SECOND: perSecond } = settings;
  if (!token || !numberId || !invitation) return undefined;
  const templates = {
    invitation,
    reminder: settings.WHATSAPP_TEMPLATE_REMINDER,
    day_before: settings.WHATSAPP_TEMPLATE_DAY_BEFORE,
  };

  const call = (url: string, body?: object): Promise<Response> =>
    fetch(url, {
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });

  return {
    channel: 'cloud',
    // Enough to keep up the rate when a send takes a quarter of a second.
    pace: { perSecond, perDay: settings.WHATSAPP_DAILY_LIMIT, atOnce: Math.ceil(perSecond / 4) },
    // The invitation's words will do for a reminder, but not for someone who has already answered.
    templateFor: (kind) => (templates[kind] ? kind : kind === 'reminder' ? 'invitation' : undefined),
    send: (letter) =>
      call(`${api}/${numberId}/messages`, templateMessage(templates[letter.kind] ?? invitation, letter))
        .then(answerIn)
        .then(reportOf)
        .catch(reportOfSilence),
    verify: () =>
      call(`${api}/${numberId}?fields=display_phone_number`)
        .then(answerIn)
        .then(
          (answer) => (v.is(refusedSchema, answer) ? cloudFault(answer.error) : undefined),
          (error: unknown) => ({ problem: 'busy', detail: reportOfSilence(error).detail }),
        ),
    async readAudio(audioId) {
      const media = await answerIn(await call(`${api}/${encodeURIComponent(audioId)}?phone_number_id=${numberId}`));
      if (!v.is(audioSchema, media)) return undefined;
      const file = await call(media.url);
      return file.ok ? { type: media.mime_type, bytes: Buffer.from(await file.arrayBuffer()) } : undefined;
    },
  };
}
