import * as v from 'valibot';
import { countsSchema } from '../attendance/counts';
import { changesSchema } from '../list/changes';
import { doorStaff, roles } from '../model/roles';
import { entranceSchema } from '../model/setup';
import { idSchema, isoInstantSchema } from '../model/values';
import { outcomeSchema } from '../operations/outcome';
import { endpoint } from './endpoint';

/** Left out, it is the main occasion. */
export const occasionQuery = { occasion: v.optional(idSchema) };

export const pullChanges = endpoint({
  method: 'GET',
  path: '/events/:eventId/guests',
  summary: 'A page of what changed since a cursor, or of the whole list',
  access: roles,
  query: v.object({ since: v.optional(v.pipe(v.string(), v.maxLength(200))) }),
  response: changesSchema,
});

export const pushOperations = endpoint({
  method: 'POST',
  path: '/events/:eventId/operations',
  summary: 'Apply operations in order. Each has its own outcome, and a refusal blocks no other',
  access: roles,
  // Each is checked by itself against `operationSchema`, so that one bad operation cannot hold up a queue.
  body: v.object({ operations: v.array(v.unknown()) }),
  response: v.object({ outcomes: v.array(outcomeSchema) }),
});

export const postAttendance = endpoint({
  method: 'POST',
  path: '/attendance',
  summary: 'Check one person in or out. A repeated check-in is logged, and answered 409 `already_checked_in`',
  access: doorStaff,
  body: v.object({
    eventId: idSchema,
    personId: idSchema,
    action: v.picklist(['in', 'out', 'undo']),
    deviceOpId: idSchema,
    at: v.nullish(isoInstantSchema),
    undoes: v.optional(idSchema),
    entrance: v.optional(entranceSchema),
    occasionId: v.optional(idSchema),
  }),
  response: v.object({ version: v.number() }),
});

export const listAttendance = endpoint({
  method: 'GET',
  path: '/events/:eventId/attendance',
  summary: "An occasion's whole attendance log, oldest first",
  access: doorStaff,
  query: v.object(occasionQuery),
  response: v.object({
    entries: v.array(
      v.object({
        deviceOpId: v.string(),
        personId: v.string(),
        action: v.picklist(['in', 'out', 'undo']),
        at: v.string(),
        by: v.string(),
        stands: v.boolean(),
        undoes: v.optional(v.string()),
        entrance: v.optional(v.string()),
        paper: v.optional(v.boolean()),
      }),
    ),
  }),
});

export const readCounts = endpoint({
  method: 'GET',
  path: '/events/:eventId/counts',
  summary: "An occasion's counters",
  access: doorStaff,
  query: v.object(occasionQuery),
  response: countsSchema,
});
