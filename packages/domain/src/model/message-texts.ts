import * as v from 'valibot';
import { emailSchema, filledTextSchema } from './values';

export const messageLengths = { sender: 80, subject: 150, text: 1500, line: 300 } as const;

const wordsSchema = v.object({
  /** Of the e-mail. */
  subject: v.optional(filledTextSchema(messageLengths.subject)),
  /** For e-mail and the producer's own WhatsApp. */
  text: v.optional(filledTextSchema(messageLengths.text)),
  /** All that a producer can word in one of Meta's templates. */
  line: v.optional(filledTextSchema(messageLengths.line)),
});
export type MessageWords = Required<v.InferOutput<typeof wordsSchema>>;

/** What the producer wrote for the guests. Whatever is missing has a default in the event's language. */
export const messageTextsSchema = v.object({
  sender: v.optional(filledTextSchema(messageLengths.sender)),
  replyTo: v.optional(emailSchema),
  invitation: v.optional(wordsSchema),
  reminder: v.optional(wordsSchema),
  day_before: v.optional(wordsSchema),
});
export type MessageTexts = v.InferOutput<typeof messageTextsSchema>;
