import * as v from 'valibot';
import { limits } from '../model/limits';
import { lookSchema } from '../model/look';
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

const text = v.optional(v.string());

const pageOccasionSchema = v.object({
  /** The main occasion has none. */
  id: text,
  name: v.string(),
  startsAt: v.number(),
  venue: text,
  /** Whether it takes answers. */
  open: v.boolean(),
  /** Who is invited to it. Nobody is listed for one that is for information only. */
  places: v.array(v.object({ personId: v.string(), rsvp: v.picklist(rsvps), table: text })),
});
export type PageOccasion = v.InferOutput<typeof pageOccasionSchema>;

const guestPageSchema = v.object({
  /** The time and place are the main occasion's, or the party's first if they are not invited to that. */
  event: v.object({
    name: v.string(),
    venue: text,
    startsAt: v.number(),
    timeZone: v.string(),
    language: v.picklist(languages),
  }),
  look: lookSchema,
  addressee: v.string(),
  open: v.boolean(),
  closesAt: v.number(),
  fields: v.array(fieldSchema),
  /** Those invited to any occasion. `rsvp` is the main one's. */
  people: v.array(
    v.object({
      id: v.string(),
      name: text,
      mayName: v.boolean(),
      rsvp: v.picklist(rsvps),
      values: v.record(v.string(), v.string()),
    }),
  ),
  /** Only this party's, in order of time. */
  occasions: v.array(pageOccasionSchema),
  /** A calendar file of the occasions that the party has not declined. */
  calendarPath: text,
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
  /** What `rsvp` answers for. Left out, it is the main occasion. */
  occasionId: v.optional(idSchema),
  /** What is left out stays as it is. */
  rsvp: v.optional(v.picklist(answers)),
  name: v.nullish(nameSchema),
  values: v.optional(v.record(idSchema, v.nullable(filledTextSchema(limits.valueLength)))),
});
export type PageAnswer = v.InferOutput<typeof pageAnswerSchema>;

/** For each person: their details, the main occasion and every other. */
const MOST_ANSWERS = (limits.companionsPerGuest + 1) * (limits.occasionsPerEvent + 2);

export const answerGuestPage = endpoint({
  method: 'PUT',
  path: '/rsvp/page',
  summary: 'Answer for the people of one invitation. A person is given once for each occasion answered',
  access: 'anyone',
  body: v.object({
    secret: secretSchema,
    people: v.pipe(v.array(pageAnswerSchema), v.nonEmpty(), v.maxLength(MOST_ANSWERS)),
  }),
  response: guestPageSchema,
});

export const downloadGuestCalendar = endpoint({
  method: 'GET',
  path: '/rsvp/calendar.ics',
  summary: "What a guest's page links to in `calendarPath`. It names no guest",
  access: 'anyone',
  query: v.object({ event: idSchema, occasions: v.string(), signature: secretSchema }),
  response: 'file',
});
