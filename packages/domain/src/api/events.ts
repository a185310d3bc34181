import * as v from 'valibot';
import { countsSchema } from '../attendance/counts';
import { doorStaff, producers, roles } from '../model/roles';
import { eventDetailsSchema } from '../model/setup';
import { idSchema, isoInstantSchema, nameSchema, textSchema } from '../model/values';
import { loginSchema } from './accounts';
import { endpoint } from './endpoint';

const { timeZone, country, language } = eventDetailsSchema.entries;

const eventSummarySchema = v.object({
  id: v.string(),
  role: v.picklist(roles),
  ...v.pick(eventDetailsSchema, ['name', 'startsAt', 'endsAt', 'venue', 'timeZone', 'archivedAt']).entries,
  counts: countsSchema,
  /** The caller produces it, it ended six months ago or more, and it still holds guests' data. */
  erasureDue: v.optional(v.literal(true)),
});
export type EventSummary = v.InferOutput<typeof eventSummarySchema>;

export const listEvents = endpoint({
  method: 'GET',
  path: '/events',
  summary: 'The events where the caller is a producer or receptionist, by date',
  access: 'signed-in',
  response: v.object({ events: v.array(eventSummarySchema) }),
});

export const readAnswerCounts = endpoint({
  method: 'GET',
  path: '/events/:eventId/answers',
  summary: 'How many people are invited to the main occasion, and what they have answered',
  access: producers,
  response: v.object({ invited: v.number(), confirmed: v.number(), declined: v.number(), awaited: v.number() }),
});

export const copiedParts = ['contract', 'look', 'texts', 'staff'] as const;
export type CopiedPart = (typeof copiedParts)[number];

export const createEvent = endpoint({
  method: 'POST',
  path: '/events',
  summary: 'Create an event, with the caller as its producer',
  access: 'account',
  body: v.object({
    name: nameSchema,
    startsAt: isoInstantSchema,
    endsAt: v.optional(isoInstantSchema),
    venue: v.nullish(textSchema(200)),
    timeZone: v.nullish(timeZone),
    country: v.nullish(country),
    language: v.optional(language),
    /** An event of the caller's whose fields, tables and charge rule the new one starts with. */
    copyOf: v.optional(idSchema),
    /** What else to take from `copyOf`. Of the staff, only those with an account are taken. */
    copy: v.optional(v.array(v.picklist(copiedParts))),
  }),
  response: v.object({ id: v.string() }),
});

export const deleteEvent = endpoint({
  method: 'DELETE',
  path: '/events/:eventId',
  summary: 'Delete an event and everything in it, for good',
  access: producers,
});

const staffMemberSchema = v.object({
  userId: v.string(),
  displayName: v.string(),
  /** Missing for someone who joined by the door link. */
  login: v.optional(v.string()),
  role: v.picklist(doorStaff),
  /** They made the event and still produce it, so nobody else may remove them or change their role. */
  creator: v.boolean(),
  /** The administrator has disabled their account. */
  disabled: v.boolean(),
});
export type StaffMember = v.InferOutput<typeof staffMemberSchema>;

export const listStaff = endpoint({
  method: 'GET',
  path: '/events/:eventId/staff',
  summary: 'Producers and receptionists',
  access: producers,
  response: v.object({ staff: v.array(staffMemberSchema) }),
});

export const addStaff = endpoint({
  method: 'POST',
  path: '/events/:eventId/staff',
  summary: 'Add an account as a receptionist or co-producer. For someone on the staff, a `role` changes theirs',
  access: producers,
  body: v.object({ login: loginSchema, role: v.optional(v.picklist(doorStaff)) }),
  response: staffMemberSchema,
});

export const changeRole = endpoint({
  method: 'PATCH',
  path: '/events/:eventId/staff/:userId',
  summary: "Change another person's role",
  access: producers,
  body: v.object({ role: v.picklist(doorStaff) }),
  response: staffMemberSchema,
});

export const removeStaff = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/staff/:userId',
  summary: "End someone's access at once",
  access: producers,
});
