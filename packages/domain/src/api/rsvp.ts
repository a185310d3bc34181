import * as v from 'valibot';
import { limits } from '../model/limits';
import { producers } from '../model/roles';
import { filledTextSchema, idSchema, isoInstantSchema, textSchema } from '../model/values';
import { leftOutReasons, obstacles, sendWays } from '../rsvp/audience';
import { answers, messageKinds } from '../rsvp/stages';
import { endpoint } from './endpoint';

const kind = v.optional(v.picklist(messageKinds), 'invitation');
const channel = v.optional(v.picklist(sendWays), 'whatsapp');
/** Without it, the whole list. Either way, only those who are due the message get it. */
const partyIds = v.optional(v.array(idSchema));
const replyText = textSchema(limits.notesLength);
const personAnswer = v.object({ id: idSchema, rsvp: v.picklist(answers) });

/** Why a message did not go, or why sending has paused. */
// prettier-ignore
export const sendProblems = [
  'unknown_outcome', 'undeliverable', 'held_back', 'stopped', 'busy', 'refused', 'too_late',
  'credentials', 'template', 'account', 'restored', 'outage',
] as const;
export type SendProblem = (typeof sendProblems)[number];

/** Why a reply that was taken as an answer still needs the producer's eye. */
export const answerDoubts = ['by_person', 'number', 'reversed'] as const;
export type AnswerDoubt = (typeof answerDoubts)[number];

/** Why a reply waits for the producer. */
export const inboxReasons = [
  'unclear',
  'shared_phone',
  'untraced',
  'late',
  'stop',
  'no_place',
  ...answerDoubts,
] as const;
export type InboxReason = (typeof inboxReasons)[number];

export const replyForms = ['text', 'audio', 'reaction', 'other'] as const;
export type ReplyForm = (typeof replyForms)[number];

/** Given when the daily limit holds messages back: when the next of them goes, and about when the last does. */
const delaySchema = v.object({
  dailyLimit: v.number(),
  today: v.number(),
  resumesAt: v.number(),
  endsAt: v.number(),
  /** How many would have their turn only after sending has closed, and so will not go. */
  missed: v.number(),
});
export type SendDelay = v.InferOutput<typeof delaySchema>;

export const previewRsvp = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp/preview',
  summary: 'What a send would do now: the message, who gets it, and who is left out',
  access: producers,
  query: v.object({ kind }),
  response: v.object({
    message: v.string(),
    recipients: v.number(),
    skippedNoPhone: v.number(),
    skippedStopped: v.number(),
    /** Queued, failed, in someone's hands, or contacted too recently. */
    skippedBusy: v.number(),
    /** Every party that does not get it, by reason. */
    leftOut: v.array(v.object({ reason: v.picklist(leftOutReasons), parties: v.number() })),
    delay: v.optional(delaySchema),
  }),
});

/** A send, as it is looked at before it is made. `own` is the producer's own WhatsApp. */
export const sendEntries = { kind, channel: v.optional(v.picklist([...sendWays, 'own']), 'whatsapp') };

export const planRsvp = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/preview',
  summary: 'Whom a send to some parties, by some channel, would reach and leave out. It changes nothing',
  access: producers,
  body: v.object({ ...sendEntries, partyIds }),
  response: v.object({
    /** As the first recipient would get it. */
    message: v.string(),
    recipientIds: v.array(v.string()),
    leftOut: v.array(v.object({ reason: v.picklist(leftOutReasons), partyIds: v.array(v.string()) })),
    delay: v.optional(delaySchema),
  }),
});

export const readPendingRsvp = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp/pending',
  summary: 'Every party with someone yet to answer: how many are due a real message, and who is not and why',
  access: producers,
  response: v.object({
    due: v.object({ invitation: v.number(), reminder: v.number() }),
    leftOut: v.array(v.object({ reason: v.picklist(obstacles), partyIds: v.array(v.string()) })),
  }),
});

export const sendRsvp = endpoint({
  method: 'POST',
  path: '/rsvp/send',
  summary: 'Queue a message. The caller attests that these guests agreed to be written to',
  access: producers,
  body: v.object({ eventId: idSchema, kind, channel, partyIds }),
  /** By e-mail, `skippedNoPhone` counts those with no e-mail. */
  response: v.object({ queued: v.number(), skippedNoPhone: v.number(), rehearsal: v.boolean() }),
});

const problemSchema = v.object({
  id: v.string(),
  partyId: v.string(),
  problem: v.picklist(sendProblems),
  /** The error code of Meta or the mail server, and its own words. */
  code: v.optional(v.number()),
  detail: v.optional(v.string()),
});
export type FailedMessage = v.InferOutput<typeof problemSchema>;

const inboxItemSchema = v.object({
  id: v.string(),
  partyId: v.string(),
  reason: v.picklist(inboxReasons),
  form: v.picklist(replyForms),
  /** Left out when the reply may belong to another producer's event. */
  text: v.optional(v.string()),
  hasAudio: v.optional(v.boolean()),
  rehearsal: v.boolean(),
  at: v.number(),
});
export type InboxItem = v.InferOutput<typeof inboxItemSchema>;

const contactNoteSchema = v.object({
  partyId: v.string(),
  outcome: v.picklist(['opened', 'no_answer']),
  note: v.optional(v.string()),
  by: v.string(),
  at: v.number(),
});
export type ContactNote = v.InferOutput<typeof contactNoteSchema>;

const progressSchema = v.object({
  messages: v.object({ waiting: v.number(), sent: v.number(), delivered: v.number(), failed: v.number() }),
  /** How many of the failed may in fact have gone. */
  unknown: v.number(),
  pausedFor: v.optional(v.picklist(sendProblems)),
  pauseDetail: v.optional(v.string()),
  delay: v.optional(delaySchema),
  failures: v.array(problemSchema),
});
export type SendProgress = v.InferOutput<typeof progressSchema>;

export const readRsvpStatus = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp',
  summary: 'Progress of the sending, with up to 100 each of failures, inbox replies and contact notes',
  access: producers,
  response: v.object({
    provider: v.picklist(['rehearsal', 'cloud']),
    open: v.boolean(),
    /** Whether messages carry the link to the guest's page, which needs PUBLIC_URL. */
    linksPage: v.boolean(),
    /** The kinds of message that can still be sent. */
    kinds: v.array(v.picklist(messageKinds)),
    ...progressSchema.entries,
    /** The same of e-mail, where the server can send it. */
    email: v.optional(progressSchema),
    inbox: v.array(inboxItemSchema),
    inboxSize: v.number(),
    notes: v.array(contactNoteSchema),
  }),
});
export type RsvpStatus = v.InferOutput<typeof readRsvpStatus.response>;

export const retryRsvp = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/retry',
  summary:
    'Resume, and queue failed messages again. Those whose outcome is unknown go only with `unknown`, or by `messageId`',
  access: producers,
  body: v.object({ channel, messageId: v.optional(idSchema), unknown: v.optional(v.boolean()) }),
});

export const cancelRsvp = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/rsvp/queue',
  summary: 'Drop the messages that have not gone yet, of one channel or of all',
  access: producers,
  query: v.object({ channel: v.optional(v.picklist(sendWays)) }),
});

export const playRsvpReply = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/rehearsal',
  summary: "Play a guest's reply to a rehearsed invitation",
  access: producers,
  body: v.object({ partyId: idSchema, text: v.pipe(replyText, v.nonEmpty()) }),
});

export const endRsvpRehearsal = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/rsvp/rehearsal',
  summary: 'Return everyone in the rehearsal to pending',
  access: producers,
});

export const settleRsvpReply = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/inbox/:replyId',
  summary: 'Take a reply out of the inbox, recording what it meant for each person',
  access: producers,
  body: v.object({ people: v.array(personAnswer), stop: v.optional(v.boolean()) }),
});

export const reopenRsvpReply = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/inbox/:replyId/undo',
  summary: 'Put a settled reply back in the inbox. The answers on the list stay as they are',
  access: producers,
});

const contactSchema = v.object({
  partyId: v.string(),
  message: v.string(),
  chatUrl: v.string(),
  earlier: v.optional(contactNoteSchema),
});
export type Contact = v.InferOutput<typeof contactSchema>;

export const takeRsvpContact = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/contacts',
  summary: "Reserve the next guest to write to from one's own WhatsApp",
  access: producers,
  /** `holderId` tells devices apart, since two people may share a login. */
  body: v.object({ holderId: idSchema, kind, partyIds }),
  response: v.object({ contact: v.optional(contactSchema), remaining: v.number(), skippedNoPhone: v.number() }),
});

export const contactOutcomes = ['opened', 'sent', ...answers, 'no_answer', 'stop', 'skipped', 'released'] as const;
export type ContactOutcome = (typeof contactOutcomes)[number];

export const recordRsvpContact = endpoint({
  method: 'PUT',
  path: '/events/:eventId/rsvp/contacts/:partyId',
  summary: 'Record what came of writing to a guest. `opened` only keeps the reservation',
  access: producers,
  body: v.object({ holderId: idSchema, kind, outcome: v.picklist(contactOutcomes), note: v.optional(textSchema(500)) }),
});

export const undoRsvpContact = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/contacts/:partyId/undo',
  summary:
    'Forget what last came of writing to a guest, and reserve them again. The answers on the list stay as they are',
  access: producers,
  body: v.object({ holderId: idSchema }),
});

export const receiveRsvpReply = endpoint({
  method: 'POST',
  path: '/rsvp/inbound',
  summary: 'A reply for the local provider. The bearer token is RSVP_INBOUND_SECRET',
  access: 'anyone',
  body: v.object({
    from: v.pipe(v.string(), v.regex(/^\+?[\d ()-]{6,30}$/, 'Expected a phone with its country code')),
    text: replyText,
    messageId: filledTextSchema(256),
    timestamp: isoInstantSchema,
  }),
  response: v.object({ matched: v.boolean() }),
});

export const readRsvpInboundSecret = endpoint({
  method: 'GET',
  path: '/rsvp/inbound-secret',
  summary: 'The bearer token of `POST /rsvp/inbound`',
  access: 'administrator',
  response: v.object({ secret: v.string() }),
});

export const verifyWhatsAppWebhook = endpoint({
  method: 'GET',
  path: '/rsvp/whatsapp',
  summary: "Meta's handshake: answers with `hub.challenge` as plain text",
  access: 'anyone',
  query: v.object({ 'hub.mode': v.literal('subscribe'), 'hub.verify_token': v.string(), 'hub.challenge': v.string() }),
  response: 'file',
});

export const receiveWhatsAppWebhook = endpoint({
  method: 'POST',
  path: '/rsvp/whatsapp',
  summary: "Meta's replies and statuses, as JSON signed in `X-Hub-Signature-256`",
  access: 'anyone',
  body: v.unknown(),
  response: v.object({}),
});
