import * as v from 'valibot';
import { fieldSchema } from '../model/setup';
import { idSchema } from '../model/values';
import { readingChoicesSchema, readingSchema } from './reading';

export const importChoicesSchema = v.object({
  ...readingChoicesSchema.entries,
  /** Reads the file without the corrections that were remembered for its headers. */
  afresh: v.optional(v.boolean()),
  /** Whether each doubtful match is the same person, by `Doubt.id`. */
  matches: v.optional(v.record(v.string(), v.boolean())),
  /** Lets the file replace values that were changed on the list. */
  preferFile: v.optional(v.boolean()),
  /** Brings back the people who were deleted from the list. */
  addDeleted: v.optional(v.boolean()),
  /** Whether each column among the preview's `occasions` is taken as one, or stays a custom field. */
  occasions: v.optional(v.array(v.object({ column: v.string(), used: v.boolean() }))),
  /** Those to delete among the people whom the file does not have, by id. */
  remove: v.optional(v.array(idSchema)),
});
export type ImportChoices = v.InferOutput<typeof importChoicesSchema>;

const text = v.optional(v.string());
const cell = v.nullable(v.union([v.string(), v.literal(true)]));
const cellChangeSchema = v.object({ field: v.string(), from: cell, to: cell });

/** Enough of someone to tell them from a namesake. */
const sketchSchema = v.object({
  name: text,
  phone: text,
  table: text,
  companionOf: text,
  came: v.optional(v.literal(true)),
});
export type Sketch = v.InferOutput<typeof sketchSchema>;

/** Someone on the list whom the file does not have. */
export const absenteeSchema = v.object({
  ...sketchSchema.entries,
  id: v.string(),
  /** False for whoever came, and for the guest of anyone who came or is in the file. */
  removable: v.boolean(),
  removed: v.boolean(),
});
export type Absentee = v.InferOutput<typeof absenteeSchema>;

const doubtSchema = v.object({
  id: v.string(),
  reason: v.picklist([
    'same_name',
    'same_row',
    'other_phone',
    'namesake',
    'same_phone',
    'similar_name',
    'same_companion',
    'other_party',
    'same_seat',
  ]),
  sheet: v.string(),
  row: v.number(),
  inFile: sketchSchema,
  onList: sketchSchema,
  /** The answer that this plan used. */
  same: v.boolean(),
});
export type Doubt = v.InferOutput<typeof doubtSchema>;

export const fates = ['added', 'updated', 'unchanged', 'deleted'] as const;
/** `deleted`: they were deleted from the list, and stay so. */
export type Fate = (typeof fates)[number];

export const plannedPersonSchema = v.object({
  row: v.number(),
  fate: v.picklist(fates),
  /** By property or custom field id, as they will be on the list. */
  cells: v.record(v.string(), v.union([v.string(), v.literal(true)])),
  changes: v.optional(v.array(cellChangeSchema)),
  /** Changes that meet an edit of the list. They are among `changes` only if the file is preferred. */
  conflicts: v.optional(v.array(cellChangeSchema)),
  /** Their personal data was erased, so the file's is not taken. */
  erased: v.optional(v.literal(true)),
});
export type PlannedPerson = v.InferOutput<typeof plannedPersonSchema>;

/** The guest comes first. */
const plannedPartySchema = v.object({
  sheet: v.string(),
  people: v.array(plannedPersonSchema),
  /** Its companions on the list whom the file no longer has. */
  dropped: v.optional(v.array(absenteeSchema)),
});
export type PlannedParty = v.InferOutput<typeof plannedPartySchema>;

/** People, guests and companions alike. */
export const importTallySchema = v.object({
  added: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  deleted: v.number(),
  /** Not in the file, and deleted on request. */
  removed: v.optional(v.number()),
});
export type ImportTally = v.InferOutput<typeof importTallySchema>;

export const importPreviewSchema = v.object({
  ...v.pick(readingSchema, ['people', 'sheets', 'warnings', 'questions', 'sure']).entries,
  tally: importTallySchema,
  /** Values on which the file and an edit of the list disagree, whichever of the two is used. */
  conflicts: v.number(),
  /** The head count of the list afterwards. */
  total: v.number(),
  /** The custom fields that the file fills. */
  fields: v.array(v.object({ ...fieldSchema.entries, isNew: v.boolean() })),
  /** The columns that could be occasions. People's `cells` have the `used` ones under `cellKey`. */
  occasions: v.array(
    v.object({ column: v.string(), name: v.string(), cellKey: v.string(), isNew: v.boolean(), used: v.boolean() }),
  ),
  parties: v.array(plannedPartySchema),
  doubts: v.array(doubtSchema),
  /** On the list and not in the file. They stay, unless they are among `remove`. */
  missing: v.array(absenteeSchema),
});
export type ImportPreview = v.InferOutput<typeof importPreviewSchema>;
