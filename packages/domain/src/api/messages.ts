import * as v from 'valibot';
import { messageTextsSchema } from '../model/message-texts';
import { producers } from '../model/roles';
import { e164Schema, emailSchema, idSchema } from '../model/values';
import { sendWays } from '../rsvp/audience';
import { endpoint } from './endpoint';
import { sendEntries } from './rsvp';

/** `messages` stands in for the event's own, so that a wording can be tried before it is saved. */
const sampleEntries = { ...sendEntries, partyId: idSchema, messages: v.optional(messageTextsSchema) };

export const sampleMessage = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/sample',
  summary: 'A message exactly as one party would get it. It changes nothing',
  access: producers,
  body: v.object(sampleEntries),
  response: v.object({
    text: v.string(),
    sender: v.string(),
    mail: v.optional(v.object({ subject: v.string(), html: v.string(), replyTo: v.optional(v.string()) })),
  }),
});
export type MessageSample = v.InferOutput<typeof sampleMessage.response>;

export const sendTestMessage = endpoint({
  method: 'POST',
  path: '/events/:eventId/rsvp/test',
  summary: "Send one party's message to oneself, at once. Nothing is recorded for the party",
  access: producers,
  body: v.variant('channel', [
    v.object({ ...sampleEntries, channel: v.literal('whatsapp'), to: e164Schema }),
    v.object({ ...sampleEntries, channel: v.literal('email'), to: emailSchema }),
  ]),
});

const stopSchema = v.object({
  partyId: v.string(),
  channel: v.picklist(sendWays),
  by: v.picklist(['guest', 'producer']),
});
export type Stop = v.InferOutput<typeof stopSchema>;

export const readStops = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp/stops',
  summary: 'The parties who are not to be written to, and who recorded that',
  access: producers,
  response: v.object({ stops: v.array(stopSchema) }),
});

export const liftStop = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/rsvp/stops/:partyId',
  summary: 'Lift a stop that a producer recorded. One that the guest sent, only they can lift',
  access: producers,
});

export const readVoiceNote = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp/inbox/:replyId/audio',
  summary: 'A voice note, fetched from Meta',
  access: producers,
  response: 'file',
});

const unsubscribing = { path: '/rsvp/unsubscribe/:token', access: 'anyone', response: 'file' } as const;

export const readUnsubscribePage = endpoint({
  ...unsubscribing,
  method: 'GET',
  summary: 'A page that offers to stop the e-mails to one address. It changes nothing',
});

export const unsubscribe = endpoint({
  ...unsubscribing,
  method: 'POST',
  summary: 'Stop the e-mails to one address (RFC 8058), or with `undo` allow them again',
  query: v.object({ undo: v.optional(v.literal('true')) }),
});
