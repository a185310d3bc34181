import * as v from 'valibot';
import { producers } from '../model/roles';
import { operationSchema } from '../operations/operation';
import { outcomeSchema } from '../operations/outcome';
import { endpoint } from './endpoint';
import { linkPaths, linkSchema } from './links';

const VENUE_LINK = /* @__PURE__ */ new RegExp(`^(https?://[^\\s/?#@]+)${linkPaths.venue}#([\\w-]{1,100})$`);

/** The home server's address, and the secret. Undefined for any other text. */
export function venueLinkParts(url: string): { home: string; secret: string } | undefined {
  const [, home, secret] = VENUE_LINK.exec(url.trim()) ?? [];
  return home && secret ? { home, secret } : undefined;
}

/** Why a laptop and its home are not catching up. `unknown_link` is not a revocation: a restore may have lost the link. */
export const venueProblems = ['unreachable', 'other_release', 'unknown_link'] as const;
export type VenueProblem = (typeof venueProblems)[number];

const onLaptopSchema = v.object({
  home: v.string(),
  /** When it last had everything that home had. */
  caughtUpAt: v.number(),
  /** Operations that home has yet to take. */
  waiting: v.number(),
  problem: v.optional(v.picklist(venueProblems)),
});
export type OnLaptop = v.InferOutput<typeof onLaptopSchema>;

const atHomeSchema = v.object({
  /** Who made the venue link, if there is one. */
  madeBy: v.optional(v.string()),
  /** Only for whoever made it, since a laptop acts with their rights. */
  link: v.optional(linkSchema),
  /** The `deviceId` of each laptop that runs another release. The laptops themselves are among the door devices. */
  onOtherRelease: v.array(v.string()),
});
export type AtHome = v.InferOutput<typeof atHomeSchema>;

const setbackSchema = v.object({ by: v.string(), operation: operationSchema, outcome: outcomeSchema });
/** Work done at the venue that home refused, or where a later edit at home stayed. */
export type Setback = v.InferOutput<typeof setbackSchema>;

export const readVenue = endpoint({
  method: 'GET',
  path: '/events/:eventId/venue',
  summary: 'How the event stands between its home and the venue. The answer has `onLaptop` or `atHome`',
  access: producers,
  response: v.object({
    onLaptop: v.optional(onLaptopSchema),
    atHome: v.optional(atHomeSchema),
    setbacks: v.array(setbackSchema),
  }),
});

export const dismissSetback = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/venue/setbacks/:deviceOpId',
  summary: 'Stop showing a change that home did not take',
  access: producers,
});

export const enableVenueLink = endpoint({
  method: 'PUT',
  path: '/events/:eventId/links/venue',
  summary: "Make the link by which a laptop carries this event, with the caller's rights. It turns the door link on",
  access: producers,
  response: linkSchema,
});

export const disableVenueLink = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/links/venue',
  summary: 'Revoke the venue link. At its next contact a laptop hands its work in, and drops the event',
  access: producers,
});

export const carryEvent = endpoint({
  method: 'POST',
  path: '/venue/events',
  summary: "Bring another server's event to this one, by its venue link",
  access: 'administrator',
  body: v.object({ url: v.pipe(v.string(), v.maxLength(2000)) }),
  response: v.object({ eventId: v.string() }),
});

export const inviteProducersPhone = endpoint({
  method: 'POST',
  path: '/events/:eventId/venue/producer-links',
  summary: 'On a laptop: make a link that signs one phone in as a producer of this event, within ten minutes',
  access: producers,
  response: linkSchema,
});

export const finishAtVenue = endpoint({
  method: 'POST',
  path: '/events/:eventId/venue/finish',
  summary: 'On a laptop: send home what is left, and take the event off this server',
  access: producers,
});
