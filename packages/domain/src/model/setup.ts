import * as v from 'valibot';
import { zoneIfKnown } from '../text/time';
import { billingSchema } from './billing';
import { floorPlanSchema, pairSchema } from './floor-plan';
import { findHost, hostOf, hostSchema } from './host';
import { limits } from './limits';
import { lookSchema } from './look';
import { messageTextsSchema } from './message-texts';
import { charges, type Charge, type Person } from './party';
import { countSchema, filledTextSchema, idSchema, instantSchema, nameSchema, tableSchema } from './values';

export const languages = ['en', 'pt-BR'] as const;
export type Language = (typeof languages)[number];

function isTimeZone(timeZone: string): boolean {
  return zoneIfKnown(timeZone) !== undefined;
}

export const entranceSchema = filledTextSchema(limits.entranceLength);
export const entrancesSchema = v.pipe(v.array(entranceSchema), v.maxLength(limits.entrances));

export const eventDetailsSchema = v.object({
  name: nameSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  venue: v.optional(filledTextSchema(200)),
  /** What the main occasion is called beside the others. Without it, it has the event's name. */
  mainOccasionName: v.optional(nameSchema),
  timeZone: v.pipe(v.string(), v.maxLength(64), v.check(isTimeZone, 'Unknown time zone')),
  /** Phones without a country code are read as this country's. */
  country: v.pipe(v.string(), v.toUpperCase(), v.regex(/^[A-Z]{2}$/, 'Expected a two-letter country')),
  /** What guests are written to in. */
  language: v.picklist(languages),
  /** Their names. Read them through `entrancesOf`. */
  entrances: v.optional(entrancesSchema),
  archivedAt: v.optional(instantSchema),
  /** The client's link turns read-only at this time, or at `startsAt` if that is earlier. */
  clientClosesAt: v.optional(instantSchema),
  /** The client cannot take the list past this many people. */
  clientHeadCap: v.optional(countSchema),
  /** The client's link shows who has come. */
  clientSeesArrivals: v.optional(v.boolean()),
  /** The client's link shows the floor plan, and seats guests on it. */
  clientSeesPlan: v.optional(v.boolean()),
  /** Guests can change their answer until this time, or until `startsAt` if that is earlier. */
  rsvpClosesAt: v.optional(instantSchema),
  look: v.optional(lookSchema),
  messages: v.optional(messageTextsSchema),
  /** Guests are told their tables. */
  seatingPublished: v.optional(v.boolean()),
});
export type EventDetails = v.InferOutput<typeof eventDetailsSchema>;

/** A field is shown on the guest's row, shown in their party, only searchable, or not sent to receptionists. */
export const doorUses = ['row', 'party', 'search', 'none'] as const;
export type DoorUse = (typeof doorUses)[number];

export const fieldSchema = v.object({
  id: idSchema,
  label: filledTextSchema(limits.fieldLabelLength),
  kind: v.picklist(['text', 'number', 'choice']),
  options: v.array(filledTextSchema(limits.nameLength)),
  /** Its values never leave the server for anyone but a producer, whatever the next three say. */
  private: v.optional(v.boolean()),
  /** Until it is chosen, it is `party` without the values that look sensitive. Read it through `doorUseOf`. */
  door: v.optional(v.picklist(doorUses)),
  /** From hosts too. */
  hiddenFromClient: v.optional(v.boolean()),
  /** Guests are asked for it on their RSVP page. */
  asked: v.optional(v.boolean()),
});
export type Field = v.InferOutput<typeof fieldSchema>;

export const seatingTableSchema = v.object({ label: tableSchema, capacity: v.optional(countSchema) });
export type SeatingTable = v.InferOutput<typeof seatingTableSchema>;

export const occasionDetailsSchema = v.object({
  id: idSchema,
  ...v.pick(eventDetailsSchema, ['name', 'startsAt', 'venue']).entries,
  endsAt: v.optional(instantSchema),
  /** It invites the whole list, later additions too. Otherwise it invites the people chosen. */
  everyone: v.optional(v.boolean()),
  /** Guests are only told of it. It has no RSVP, tables, attendance or contract. */
  informationOnly: v.optional(v.boolean()),
});
export type OccasionDetails = v.InferOutput<typeof occasionDetailsSchema>;

/** What each occasion has of its own. The main occasion's is on the setup itself. */
const arrangements = {
  /** Tables that the producer declared. People may sit at others: see `tablesOf`. */
  tables: v.array(seatingTableSchema),
  /** Missing until something is placed. Read it through `roomOf`. */
  plan: v.optional(floorPlanSchema),
  billing: v.optional(billingSchema),
  /** The one term of the caterer's contract that receptionists are told. */
  headsContracted: v.optional(v.number()),
};

const charge = v.picklist(charges);
export const chargeRuleSchema = v.object({ adult: charge, teen: charge, child: charge, infant: charge });

const occasionSchema = v.object({
  ...occasionDetailsSchema.entries,
  ...arrangements,
  /** Its own caterer's rule. A band that it leaves out is charged as at the main occasion. */
  chargeRule: v.optional(v.partial(chargeRuleSchema)),
  /** It was made information-only after it had a list, which an offline door may still be using. */
  hadList: v.optional(v.literal(true)),
  deleted: v.optional(v.literal(true)),
});
export type Occasion = v.InferOutput<typeof occasionSchema>;

/** Everything about an event that is not a party. It is small, and syncs whole. */
export const setupSchema = v.object({
  ...eventDetailsSchema.entries,
  /** In display order. */
  fields: v.array(fieldSchema),
  chargeRule: chargeRuleSchema,
  ...arrangements,
  /** Those beside the main one, deleted ones included. Read them through `occasionsOf`. */
  occasions: v.optional(v.array(occasionSchema)),
  /** Never stored: on the setup that `listAt` gives, the occasion that it shows. */
  occasionId: v.optional(v.string()),
  /** Deleted ones included. Read them through `hostsOf` and `hostOf`. */
  hosts: v.optional(v.array(hostSchema)),
  /** Never stored: on the setup that a host is sent, that host. */
  hostId: v.optional(v.string()),
  /** They hold at every occasion, and only producers are sent them. Read them through `pairsOf`. */
  pairs: v.optional(v.array(pairSchema)),
  /** Each name that an entrance once had, with its present one. Read them through `presentEntranceName`. */
  renamedEntrances: v.optional(v.array(v.object({ from: entranceSchema, to: entranceSchema }))),
  /** Display names of all who have written to the list, hosts aside, by id. */
  staffNames: v.record(v.string(), v.string()),
  /** Set once everyone's personal data is being erased. The event takes none after that. */
  erasure: v.optional(v.picklist(['begun', 'done'])),
  /** Raised when devices must drop what they hold and load the list again. */
  reloads: v.number(),
});
export type Setup = v.InferOutput<typeof setupSchema>;

export const DEFAULT_DURATION_MS = 12 * 60 * 60 * 1000;

export type NewEvent = Pick<EventDetails, 'name' | 'startsAt'> & Partial<EventDetails>;

export function newSetup(event: NewEvent): Setup {
  const country = event.country ?? 'BR';
  return {
    ...event,
    endsAt: event.endsAt ?? event.startsAt + DEFAULT_DURATION_MS,
    timeZone: event.timeZone ?? 'America/Sao_Paulo',
    country,
    language: event.language ?? (country === 'BR' || country === 'PT' ? 'pt-BR' : 'en'),
    fields: [],
    tables: [],
    chargeRule: { adult: 'full', teen: 'full', child: 'half', infant: 'free' },
    staffNames: {},
    reloads: 0,
  };
}

/** The charge that overrides the rule for their band: their own, or that of the supplier whom they came with. */
export function fixedChargeOf(person: Person, guest: Person): Charge | undefined {
  return person.charge ?? (guest.charge === 'staff' && person.band !== 'infant' ? 'staff' : undefined);
}

export function chargeOf(person: Person, setup: Setup, guest: Person): Charge {
  return fixedChargeOf(person, guest) ?? setup.chargeRule[person.band];
}

export function staffName(setup: Setup, userId: string): string {
  return setup.staffNames[userId] ?? findHost(setup, userId)?.name ?? '';
}

/** When the client's link, or a host's, turns read-only. */
export function clientClosingTime(setup: Setup, link: { hostId?: string } = {}): number {
  return Math.min(setup.startsAt, hostOf(setup, link)?.closesAt ?? setup.clientClosesAt ?? Infinity);
}

/** Whether the client's link, or a host's, shows who has come. */
export function showsArrivals(setup: Setup, link: { hostId?: string }): boolean {
  return (link.hostId === undefined ? setup.clientSeesArrivals : hostOf(setup, link)?.seesArrivals) === true;
}
