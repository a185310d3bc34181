import * as v from 'valibot';
import { limits } from '../model/limits';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { endpoint } from './endpoint';
import { linkSchema } from './links';

const hostLinkPath = '/events/:eventId/hosts/:hostId/link';

export const enableHostLink = endpoint({
  method: 'PUT',
  path: hostLinkPath,
  summary: "Turn on a host's link",
  access: producers,
  response: linkSchema,
});

export const disableHostLink = endpoint({
  method: 'DELETE',
  path: hostLinkPath,
  summary: "Revoke a host's link for good, and end the access of all who came by it",
  access: producers,
});

export const enableHostLinks = endpoint({
  method: 'POST',
  path: '/events/:eventId/host-links',
  summary: "Turn on several hosts' links",
  access: producers,
  body: v.object({ hostIds: v.pipe(v.array(idSchema), v.nonEmpty(), v.maxLength(limits.hostsPerEvent)) }),
});

export const listHostLinks = endpoint({
  method: 'GET',
  path: '/events/:eventId/host-links',
  summary: 'The links that are on, and when each host last changed their list, by host id',
  access: producers,
  response: v.object({ links: v.record(v.string(), linkSchema), editedAt: v.record(v.string(), v.number()) }),
});

export const exportHostLinks = endpoint({
  method: 'GET',
  path: '/events/:eventId/host-links.xlsx',
  summary: 'The hosts with their quotas, phones and links, as a workbook',
  access: producers,
  response: 'file',
});

export const listHostInvitations = endpoint({
  method: 'GET',
  path: '/events/:eventId/rsvp/host-invitations',
  summary: "For a host's link only: a WhatsApp link with each of their guests' personal invitations, by party id",
  access: ['client'],
  response: v.object({ chatUrls: v.record(v.string(), v.string()) }),
});

export const recordHostInvitation = endpoint({
  method: 'PUT',
  path: '/events/:eventId/rsvp/host-invitations/:partyId',
  summary: "For a host's link only: say that this guest's invitation was sent",
  access: ['client'],
});
