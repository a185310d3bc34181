import type { Language } from '@guestlist/domain';
import * as v from 'valibot';
import { errorCodeSchema, problemOf } from './cloud-errors';
import type { Addressee, Report, RsvpProvider } from './provider';

export const SEND_TIMEOUT_MS = 20_000;
const TEMPLATE_LANGUAGES: Record<Language, string> = { en: 'en_US', 'pt-BR': 'pt_BR' };
/** Failures before a connection was made, so the message cannot have gone. */
const NEVER_CONNECTED = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

const acceptedSchema = v.object({
  messages: v.tuple([v.object({ id: v.string() })]),
  contacts: v.optional(v.array(v.object({ wa_id: v.optional(v.string()), user_id: v.optional(v.string()) })), []),
});
const refusedSchema = v.object({ error: v.object({ code: errorCodeSchema }) });
const unconnectedSchema = v.object({ cause: v.object({ code: v.picklist(NEVER_CONNECTED) }) });

export interface CloudAccount {
  apiUrl: string;
  token: string;
  phoneNumberId: string;
  template: string;
}

function templateMessage(name: string, { messageId, phone, parameters }: Addressee, language: Language): object {
  const buttons = ['yes', 'no'].map((word, index) => ({
    type: 'button',
    sub_type: 'quick_reply',
    index: String(index),
    parameters: [{ type: 'payload', payload: `${word}:${messageId}` }],
  }));
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    // With its "+": otherwise Meta may put the sender's country code before it.
    to: phone,
    type: 'template',
    biz_opaque_callback_data: messageId,
    template: {
      name,
      language: { code: TEMPLATE_LANGUAGES[language] },
      components: [{ type: 'body', parameters: parameters.map((text) => ({ type: 'text', text })) }, ...buttons],
    },
  };
}

function reportOf(answer: unknown): Report {
  if (v.is(refusedSchema, answer)) {
    const problem = problemOf(answer.error.code);
    return { status: problem === 'busy' ? 'queued' : 'failed', problem, errorCode: answer.error.code };
  }
  const { messages, contacts } = v.parse(acceptedSchema, answer);
  return { status: 'sent', providerMessageId: messages[0].id, waId: contacts[0]?.wa_id, userId: contacts[0]?.user_id };
}

export function cloudProvider({ apiUrl, token, phoneNumberId, template }: CloudAccount): RsvpProvider {
  return {
    channel: 'cloud',
    async send(guest, { language }) {
      try {
        const response = await fetch(`${apiUrl}/${phoneNumberId}/messages`, {
          method: 'POST',
          headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
          body: JSON.stringify(templateMessage(template, guest, language)),
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        });
        return reportOf(await response.json());
      } catch (error) {
        // Sends have no idempotency key, so one that may have arrived is never repeated unasked.
        return v.is(unconnectedSchema, error)
          ? { status: 'queued', problem: 'busy' }
          : { status: 'unknown', problem: 'unknown_outcome' };
      }
    },
  };
}
