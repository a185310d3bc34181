import * as v from 'valibot';
import { doorStaff, producers } from '../model/roles';
import { nameSchema } from '../model/values';
import { secretSchema, sessionSchema } from './accounts';
import { endpoint } from './endpoint';

export const linkKinds = ['setup', 'invite', 'reset', 'door', 'client', 'host', 'venue', 'producer'] as const;
export type LinkKind = (typeof linkKinds)[number];

/** Where each kind of link opens. Its secret follows as the URL's fragment. */
export const linkPaths: Record<LinkKind, string> = {
  setup: '/manager/join',
  invite: '/manager/join',
  reset: '/manager/reset',
  door: '/app/join',
  client: '/manager/client',
  host: '/manager/client',
  venue: '/manager/venue',
  producer: '/app/join',
};

export const linkSchema = v.object({
  url: v.string(),
  secret: v.string(),
  /** False when the address works only on the server's own machine. */
  reachable: v.boolean(),
});
export type Link = v.InferOutput<typeof linkSchema>;

/** An event has at most one door link and one client link at a time. */
const standingLinkPath = '/events/:eventId/links/:kind';
export const standingLinkKindSchema = v.picklist(['door', 'client']);

export const readEventLink = endpoint({
  method: 'GET',
  path: standingLinkPath,
  summary: "The event's `door` or `client` link, if it is on",
  access: producers,
  response: v.object({
    link: v.optional(linkSchema),
    /** For a door link: the event has ended, so none works or can be made. */
    ended: v.optional(v.literal(true)),
  }),
});

export const enableEventLink = endpoint({
  method: 'PUT',
  path: standingLinkPath,
  summary: "Turn on the event's `door` or `client` link",
  access: producers,
  response: linkSchema,
});

export const disableEventLink = endpoint({
  method: 'DELETE',
  path: standingLinkPath,
  summary: 'Revoke the link for good, and end the access of all who came by it',
  access: producers,
});

export const inviteToEvent = endpoint({
  method: 'POST',
  path: '/events/:eventId/invitations',
  summary: 'Make a one-time link that creates an account on this event',
  access: producers,
  body: v.object({ role: v.optional(v.picklist(doorStaff), 'receptionist') }),
  response: linkSchema,
});

export const inviteToServer = endpoint({
  method: 'POST',
  path: '/invitations',
  summary: 'Make a one-time link that creates an account with no event',
  access: 'administrator',
  response: linkSchema,
});

const invitationSchema = v.object({
  id: v.string(),
  /** Missing for an invitation to no event. */
  role: v.optional(v.picklist(doorStaff)),
  madeBy: v.optional(v.string()),
  expiresAt: v.number(),
  /** Only for whoever made it. Anyone else could keep a copy, and come back by it after being removed. */
  link: v.optional(linkSchema),
});
export type OpenInvitation = v.InferOutput<typeof invitationSchema>;
const invitationsSchema = v.object({ invitations: v.array(invitationSchema) });

export const listEventInvitations = endpoint({
  method: 'GET',
  path: '/events/:eventId/invitations',
  summary: "The invitations to this event's staff that can still be used, newest first",
  access: producers,
  response: invitationsSchema,
});

export const cancelEventInvitation = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/invitations/:invitationId',
  summary: "Cancel an invitation to this event's staff",
  access: producers,
});

export const listServerInvitations = endpoint({
  method: 'GET',
  path: '/invitations',
  summary: 'The invitations to no event that can still be used, newest first',
  access: 'administrator',
  response: invitationsSchema,
});

export const cancelServerInvitation = endpoint({
  method: 'DELETE',
  path: '/invitations/:invitationId',
  summary: 'Cancel an invitation to no event',
  access: 'administrator',
});

export const describeLink = endpoint({
  method: 'POST',
  path: '/links/describe',
  summary: 'What a link is for. It changes nothing',
  access: 'anyone',
  body: v.object({ secret: secretSchema }),
  response: v.object({
    kind: v.picklist(linkKinds),
    eventId: v.optional(v.string()),
    eventName: v.optional(v.string()),
    role: v.optional(v.string()),
  }),
});

export const joinByLink = endpoint({
  method: 'POST',
  path: '/links/join',
  summary:
    "Start a session from a door link or a producer's link at the venue (with a name), the client's link or a host's",
  access: 'anyone',
  body: v.object({
    secret: secretSchema,
    displayName: v.optional(nameSchema),
    /** A token from an earlier join to this event, even one that has run out, to go on as the same user. */
    earlierToken: v.optional(secretSchema),
  }),
  response: sessionSchema,
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/links/accept',
  summary: 'Use an invitation with the account that is signed in',
  access: 'account',
  body: v.object({ secret: secretSchema }),
  response: v.object({ eventId: v.optional(v.string()) }),
});
