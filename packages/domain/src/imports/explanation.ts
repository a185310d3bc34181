import * as v from 'valibot';
import { correctionsSchema } from './corrections';
import { answerMeanings, rolesWithoutPeople, rowRoles } from './layout';

// What a reading says of itself, so that the producer can check it.

/** `rows` counts every filled row under the header. The next five add people, and the rest take rows away. */
export const accountCodes = [
  'rows',
  'namesInCell',
  'seatsInCell',
  'namesInColumn',
  'seatsInColumn',
  'seatsAdded',
  ...rolesWithoutPeople,
] as const;
export type AccountCode = (typeof accountCodes)[number];

export const accountLineSchema = v.object({
  code: v.picklist(accountCodes),
  sheet: v.string(),
  /** The column's header. */
  column: v.optional(v.string()),
  /** Negative for rows that are no guests. */
  people: v.number(),
  rows: v.array(v.number()),
  /** What switches the line off. Empty where nothing can, as for rows without a name. */
  off: correctionsSchema,
});
export type AccountLine = v.InferOutput<typeof accountLineSchema>;

/** One way in which the file words an answer. An `answer` correction with this `wording` changes its meaning. */
export const wordingSchema = v.object({
  wording: v.string(),
  meaning: v.picklist(answerMeanings),
  /** False where it was not understood, and so counts as no answer. */
  known: v.boolean(),
  /** How many cells have it. */
  count: v.number(),
});
export type Wording = v.InferOutput<typeof wordingSchema>;

/** An answer to a question, with the list that it gives. */
export const questionOptionSchema = v.object({
  corrections: correctionsSchema,
  /** The header of its column, where the options are about different ones. */
  column: v.optional(v.string()),
  people: v.number(),
  parties: v.number(),
  confirmed: v.number(),
  declined: v.number(),
  seated: v.number(),
});
export type QuestionOption = v.InferOutput<typeof questionOptionSchema>;

export const markedRowSchema = v.object({
  row: v.number(),
  cells: v.array(v.string()),
  role: v.picklist(rowRoles),
  /** How many people it gave. */
  people: v.number(),
});
export type MarkedRow = v.InferOutput<typeof markedRowSchema>;

/** A sheet's filled rows, each with what it became. Its columns are in the `ReadSheet` of the same name. */
export const markedSheetSchema = v.object({ name: v.string(), rows: v.array(markedRowSchema) });
export type MarkedSheet = v.InferOutput<typeof markedSheetSchema>;
