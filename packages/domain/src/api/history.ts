import * as v from 'valibot';
import { historyEntrySchema } from '../history/history-entry';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { endpoint } from './endpoint';

export const historyScopes = ['everything', 'list', 'deletions'] as const;
export type HistoryScope = (typeof historyScopes)[number];

export const readHistory = endpoint({
  method: 'GET',
  path: '/events/:eventId/history',
  summary: 'A page of who changed what and when, newest first',
  access: producers,
  query: v.object({
    /** The `next` of the page before. */
    before: v.optional(v.pipe(v.string(), v.regex(/^\d{1,9}\.-?\d{1,9}$/, 'Not a place in the history'))),
    /** `list` leaves attendance out. */
    scope: v.optional(v.picklist(historyScopes), 'everything'),
    /** Only what happened to this person's party. */
    personId: v.optional(idSchema),
  }),
  response: v.object({
    entries: v.array(historyEntrySchema),
    next: v.optional(v.string()),
    /** The history holds at least this version of the list. */
    version: v.number(),
  }),
});

export const listClientRemovals = endpoint({
  method: 'GET',
  path: '/events/:eventId/client-removals',
  summary: "The people deleted through the client's link who are still deleted, newest first",
  access: producers,
  response: v.object({ removals: v.array(v.object({ personId: v.string(), at: v.number() })) }),
});
