import { idSchema, instantSchema, limits, type ReplyForm } from '@guestlist/domain';
import * as v from 'valibot';
import { slices } from '../../../base/long-work';
import { cloudErrorSchema, cloudFault } from './cloud-errors';
import type { Reply, Report, RsvpListener } from './provider';

/** Meta adds fields and types without notice, so what does not fit is passed over and never fails the batch. */
const loosely = <Schema extends v.GenericSchema>(schema: Schema) => v.fallback(v.optional(schema), undefined);
const each = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.pipe(
    v.fallback(v.array(loosely(schema)), []),
    v.transform((items) => items.filter((item) => item !== undefined)),
  );

const storable = v.pipe(
  v.string(),
  v.transform((text) => Buffer.from(text.slice(0, limits.notesLength).replaceAll('\0', '')).toString()),
);
const text = loosely(storable);
const seconds = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform((value) => Number(value) * 1000),
  instantSchema,
);
const written = loosely(v.object({ body: text }));
const choice = loosely(v.object({ title: text }));
const captioned = loosely(v.object({ caption: text }));

const messageSchema = v.object({
  id: storable,
  type: v.string(),
  timestamp: seconds,
  from: text,
  from_user_id: text,
  context: loosely(v.object({ id: text })),
  text: written,
  edit: loosely(v.object({ message: v.object({ text: written, image: captioned, video: captioned }) })),
  audio: loosely(v.object({ id: text })),
  button: loosely(v.object({ payload: text, text })),
  interactive: loosely(v.object({ button_reply: choice, list_reply: choice })),
  reaction: loosely(v.object({ message_id: text, emoji: text })),
  image: captioned,
  video: captioned,
  document: captioned,
});

const statusSchema = v.object({
  id: storable,
  status: v.picklist(['sent', 'delivered', 'read', 'failed']),
  biz_opaque_callback_data: loosely(idSchema),
  recipient_id: text,
  recipient_user_id: text,
  errors: each(cloudErrorSchema),
});

const valueSchema = v.object({
  metadata: v.object({ phone_number_id: v.string() }),
  messages: each(messageSchema),
  statuses: each(statusSchema),
  user_preferences: each(
    v.object({ value: v.picklist(['stop', 'resume']), wa_id: text, user_id: text, timestamp: loosely(seconds) }),
  ),
});

const webhookSchema = v.fallback(
  v.object({ entry: each(v.object({ changes: each(v.object({ value: valueSchema })) })) }),
  { entry: [] },
);

function tapOf(payload = ''): Reply['tapped'] {
  const [word, messageId] = payload.split(':');
  if (!v.is(idSchema, messageId) || (word !== 'yes' && word !== 'no')) return undefined;
  return { messageId, answer: word === 'yes' ? 'confirmed' : 'declined' };
}

function replyOf(message: v.InferOutput<typeof messageSchema>): Reply[] {
  const { type, button, interactive, reaction } = message;
  if (type === 'system' || (reaction && !reaction.emoji)) return [];
  const content = message.edit?.message ?? message;
  const words = content.text?.body ?? button?.text ?? (interactive?.button_reply ?? interactive?.list_reply)?.title;
  const form: ReplyForm = words !== undefined ? 'text' : type === 'audio' || type === 'reaction' ? type : 'other';
  return [
    {
      providerMessageId: message.id,
      at: message.timestamp,
      form,
      text: words ?? reaction?.emoji ?? (content.image ?? content.video ?? message.document)?.caption,
      audioId: message.audio?.id,
      from: message.from,
      userId: message.from_user_id,
      tapped: tapOf(button?.payload),
      quotes: reaction?.message_id ?? message.context?.id,
    },
  ];
}

function reportOf(status: v.InferOutput<typeof statusSchema>): Report {
  const [error] = status.errors;
  return {
    status: status.status,
    messageId: status.biz_opaque_callback_data,
    providerMessageId: status.id,
    ...(error && cloudFault(error)),
    waId: status.recipient_id,
    userId: status.recipient_user_id,
  };
}

/** Hands on all that a webhook holds for our number. One Meta app may serve several numbers. */
export async function readWebhook(body: unknown, phoneNumberId: string, listener: RsvpListener): Promise<void> {
  const values = v
    .parse(webhookSchema, body)
    .entry.flatMap(({ changes }) => changes.map(({ value }) => value))
    .filter(({ metadata }) => metadata.phone_number_id === phoneNumberId);
  // Statuses go first: they may bring the ids that a reply in the same batch is matched by.
  await listener.onReports(values.flatMap(({ statuses }) => statuses.map(reportOf)));
  for (const wish of values.flatMap((value) => value.user_preferences)) {
    await listener.onPreference({ from: wish.wa_id, userId: wish.user_id, at: wish.timestamp }, wish.value);
  }
  const replies = values.flatMap(({ messages }) => messages.flatMap(replyOf));
  for await (const [reply] of slices(replies, 1)) if (reply) await listener.onReply(reply);
}
