import * as v from 'valibot';
import { limits } from '../model/limits';
import { rsvps } from '../model/party';
import { producers } from '../model/roles';
import { fieldSchema, languages } from '../model/setup';
import { filledTextSchema, idSchema, nameSchema } from '../model/values';
import { answers } from '../rsvp/stages';
import { secretSchema } from './accounts';
import { endpoint } from './endpoint';

export const readGuestPageLink = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp/pages/:partyId',
  summary: "The link to a guest's personal page",
  access: producers,
  response: v.object({ url: v.string() }),
});

const guestPageSchema = v.object({
  event: v.object({
    name: v.string(),
    venue: v.optional(v.string()),
    startsAt: v.number(),
    timeZone: v.string(),
    language: v.picklist(languages),
  }),
  addressee: v.string(),
  open: v.boolean(),
  closesAt: v.number(),
  fields: v.array(fieldSchema),
  people: v.array(
    v.object({
      id: v.string(),
      name: v.optional(v.string()),
      mayName: v.boolean(),
      rsvp: v.picklist(rsvps),
      values: v.record(v.string(), v.string()),
    }),
  ),
});
export type GuestPage = v.InferOutput<typeof guestPageSchema>;

export const readGuestPage = endpoint({
  method: 'POST',
  path: '/rsvp/page',
  summary: "A guest's personal page. It changes nothing",
  access: 'anyone',
  body: v.object({ secret: secretSchema }),
  response: guestPageSchema,
});

const pageAnswerSchema = v.object({
  id: idSchema,
  /** What is left out stays as it is. */
  rsvp: v.optional(v.picklist(answers)),
  name: v.nullish(nameSchema),
  values: v.optional(v.record(idSchema, v.nullable(filledTextSchema(limits.valueLength)))),
});
export type PageAnswer = v.InferOutput<typeof pageAnswerSchema>;

export const answerGuestPage = endpoint({
  method: 'PUT',
  path: '/rsvp/page',
  summary: 'Answer for the people of one invitation',
  access: 'anyone',
  body: v.object({
    secret: secretSchema,
    people: v.pipe(v.array(pageAnswerSchema), v.nonEmpty(), v.maxLength(limits.companionsPerGuest + 1)),
  }),
  response: guestPageSchema,
});
