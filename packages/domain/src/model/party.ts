import * as v from 'valibot';
import { editStampsSchema } from './values';

export const bands = ['adult', 'teen', 'child', 'infant'] as const;
export const charges = ['full', 'half', 'free', 'staff'] as const;
export const rsvps = ['none', 'sent', 'confirmed', 'declined'] as const;
export const origins = ['list', 'walk_in', 'client', 'import'] as const;
export type Band = (typeof bands)[number];
export type Charge = (typeof charges)[number];
export type Rsvp = (typeof rsvps)[number];
export type Origin = (typeof origins)[number];

const flag = v.optional(v.literal(true));
const text = v.optional(v.string());

/** One line of the attendance log. It is never changed once written. */
export const entrySchema = v.object({
  /** The `deviceOpId` of the operation that wrote it. */
  id: v.string(),
  action: v.picklist(['in', 'out', 'undo']),
  /** Door time. For a paper mark, the time it was typed in. */
  at: v.number(),
  /** A user's id; `Setup.staffNames` has the name. */
  by: v.string(),
  /** The name that its entrance had at the time. */
  entrance: text,
  /** The last entry that the device had seen for this person. */
  seen: text,
  undoes: text,
  /** The id that it was addressed to, if that is a merged person's. It goes with them should the merge be undone. */
  alias: text,
  /** Copied from a paper list, so `at` is not a door time. */
  paper: flag,
  /** On a check-in: the list version that wrote it, which tells whether a closed statement counted it. */
  version: v.optional(v.number()),
});
export type Entry = v.InferOutput<typeof entrySchema>;

/** A person's place at one occasion: what they have once for each. The main occasion's is on the person itself. */
const placeEntries = {
  /** Set only where it departs from the occasion's default. Read it through `isInvited`. */
  invited: v.optional(v.boolean()),
  table: text,
  rsvp: v.picklist(rsvps),
  /** `rsvp` came from the local provider, which delivers nothing. Read both through `rsvpOf`. */
  rehearsal: flag,
  /** Repeated check-ins of an unnamed seat that the producer ruled to be one person. */
  settledEntries: v.optional(v.array(v.string())),
  /** In (`at`, `id`) order. */
  entries: v.array(entrySchema),
  /** On a person, it also has the stamps of what they have only once, such as their name. */
  edits: v.optional(editStampsSchema),
};
export const placeSchema = v.partial(v.object(placeEntries));
export type Place = v.InferOutput<typeof placeSchema>;

const personEntries = {
  id: v.string(),
  /** Missing on an unnamed seat. */
  name: text,
  ...placeEntries,
  /** Their places at the other occasions, by occasion id. Read them through `listAt` or `partyAt`. */
  occasions: v.optional(v.record(v.string(), placeSchema)),
  band: v.picklist(bands),
  /** Set only to override the event's rule for the band: see `chargeOf`. */
  charge: v.optional(v.picklist(charges)),
  origin: v.picklist(origins),
  /** Registered at the door on one of their host's free places, and so no walk-in. */
  onFreePlace: flag,
  authorisedBy: text,
  /** Custom values by field id. */
  values: v.record(v.string(), v.string()),
  createdBy: v.string(),
  createdAt: v.number(),
  deletedAt: v.optional(v.number()),
  /** A check-in brought them back after a deletion, and the producer has not reviewed that yet. */
  revivedAt: v.optional(v.number()),
  /** Their personal data was erased, and none may be written again. */
  erased: flag,
  /** Ids of people merged into this one. */
  aliases: v.optional(v.array(v.string())),
  /** The names that doors gave this seat, unnamed or given up, first one first. */
  doorNames: v.optional(v.array(v.object({ name: v.string(), by: v.string() }))),
  /** When an edit gave a name to this seat, which had none. */
  namedAt: v.optional(v.number()),
  /** Ids of undone merges and seat answers, and of check-ins that an undo took away. See `isUndone`. */
  undoneRulings: v.optional(v.array(v.string())),
  /** Those who held this seat before, first one first. `id` is that of the substitution that replaced them, and `by` its author. */
  inPlaceOf: v.optional(v.array(v.object({ id: v.string(), name: v.string(), by: text }))),
  /** Their own details, by that id, kept for an undo. `declined` is the occasion that they had declined, or "main". */
  setAside: v.optional(
    v.record(
      v.string(),
      v.object({
        details: v.record(v.string(), v.unknown()),
        values: v.record(v.string(), v.string()),
        declined: text,
        /** The occasions whose invitation they had been sent and had not answered. */
        sent: v.optional(v.array(v.string())),
      }),
    ),
  ),
};

const partyEntries = {
  phone: text,
  email: text,
  notes: text,
  /** As on the invitation: "Família Prado". */
  label: text,
  group: text,
  vip: flag,
  /** On the waiting list: invited to nothing yet. Read it through `isInvited`. */
  waiting: v.optional(v.boolean()),
  /** When one of its people was last erased. */
  lastErasureAt: v.optional(v.number()),
};

const mergeChanges = v.array(
  v.object({ path: v.array(v.string()), from: v.optional(v.unknown()), to: v.optional(v.unknown()) }),
);

/** What it takes to undo one person's merge into another. */
const mergeSchema = v.object({
  /** The `deviceOpId` of the merge. */
  id: v.string(),
  /** The merged person as they were. */
  was: v.object({ ...personEntries, ...partyEntries }),
  /** What it changed in the kept person. */
  changes: mergeChanges,
  /** If they were a companion: their guest's id. */
  companionOf: text,
  /** If they were a guest: their companions, and the party that they joined, with what changed in it. */
  asGuest: v.optional(v.object({ companionIds: v.array(v.string()), partyId: v.string(), changes: mergeChanges })),
});
export type Merge = v.InferOutput<typeof mergeSchema>;

/** Each key of a person or a party has its row in `properties.ts`. */
export const personSchema = v.object({ ...personEntries, merges: v.optional(v.array(mergeSchema)) });
export type Person = v.InferOutput<typeof personSchema>;

/** A guest with their companions: the unit that is stored, locked and synced. Its id is the guest's. */
export const partySchema = v.object({
  ...personSchema.entries,
  name: v.string(),
  ...partyEntries,
  /** Who brings them. Read it through `hostOf`. */
  hostId: text,
  /** The version at which it left each earlier host, whose devices must then drop it. */
  formerHosts: v.optional(v.record(v.string(), v.number())),
  companions: v.array(personSchema),
  /** The list version that last changed it. */
  version: v.number(),
  /** The last version at which the client could see it change, where that is not `version`. */
  clientVersion: v.optional(v.number()),
});
export type Party = v.InferOutput<typeof partySchema>;

export function isListed(person: Person): boolean {
  return person.deletedAt === undefined;
}

export function wasAddedAtDoor({ origin, onFreePlace }: Person): boolean {
  return origin === 'walk_in' || onFreePlace === true;
}

/** Whose seat a substitute took. */
export function earlierHolders({ inPlaceOf }: Person): string | undefined {
  return inPlaceOf?.map(({ name }) => name).join(', ');
}

/** The guest and every companion, deleted or not. */
export function everyoneIn(party: Party): Person[] {
  return [party, ...party.companions];
}

export function listedIn(party: Party): Person[] {
  return everyoneIn(party).filter(isListed);
}

/** Every id that leads to this party, those of merged people included. */
export function personIdsIn(party: Party): string[] {
  return everyoneIn(party).flatMap((person) => [person.id, ...(person.aliases ?? [])]);
}

export function findPerson(party: Party, personId: string): Person | undefined {
  return everyoneIn(party).find((person) => person.id === personId || person.aliases?.includes(personId));
}
