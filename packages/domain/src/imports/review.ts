import * as v from 'valibot';
import { countSchema } from '../model/values';
import { accountLineSchema, markedRowSchema } from './explanation';
import { absenteeSchema, importPreviewSchema, plannedPersonSchema } from './preview';
import { readingSchema, readingWarningSchema } from './reading';

// A review is a preview cut to what one screen shows: the totals of the whole file, and one page of its rows.

/** `changes` are the rows that would change the list, and `conflicts` those that meet an edit made on it. */
export const rowFilters = ['all', 'changes', 'conflicts', 'deleted', 'warnings'] as const;
export type RowFilter = (typeof rowFilters)[number];

/** Which rows to show. What is left out is chosen for the producer: a revised file opens on its changes. */
export const sheetViewSchema = v.object({
  sheet: v.optional(v.string()),
  /** A `RowFilter`, or the id of a line of the account or of a question. */
  show: v.optional(v.string()),
  /** From 0. */
  page: v.optional(countSchema),
  /** In place of `page`: the page that has this row. */
  row: v.optional(countSchema),
});
export type SheetView = v.InferOutput<typeof sheetViewSchema>;

const reviewedPersonSchema = v.object({
  ...plannedPersonSchema.entries,
  /** For a companion: their guest's name and row. */
  guest: v.optional(v.object({ name: v.string(), row: v.number() })),
  /** For a guest: the file lacks companions that the list has. */
  hasFewer: v.optional(v.literal(true)),
});
export type ReviewedPerson = v.InferOutput<typeof reviewedPersonSchema>;

const reviewedRowSchema = v.object({
  ...markedRowSchema.entries,
  people: v.array(reviewedPersonSchema),
  dropped: v.array(absenteeSchema),
  warnings: v.array(readingWarningSchema),
});
export type ReviewedRow = v.InferOutput<typeof reviewedRowSchema>;

const sheetPageSchema = v.object({
  sheet: v.string(),
  show: v.string(),
  page: v.number(),
  pages: v.number(),
  rows: v.array(reviewedRowSchema),
  /** Some of the file's people are on the list already. */
  isRevision: v.boolean(),
  /** How many of the sheet's rows each filter shows. */
  counts: v.record(v.picklist(rowFilters), v.number()),
});
export type SheetPage = v.InferOutput<typeof sheetPageSchema>;

const reviewedLineSchema = v.object({ ...v.omit(accountLineSchema, ['rows']).entries, id: v.string() });
export type ReviewedLine = v.InferOutput<typeof reviewedLineSchema>;

/** A review names at most this many doubts, and as many missing people. */
export const MOST_REVIEWED = 2000;

export const importReviewSchema = v.object({
  /** Its `warnings` are only those about no single row. */
  ...v.omit(importPreviewSchema, ['parties']).entries,
  ...v.pick(readingSchema, ['wordings', 'separator', 'recalled']).entries,
  account: v.array(reviewedLineSchema),
  counts: v.object({ parties: v.number(), doubts: v.number(), missing: v.number() }),
  /** The ids of the companions whom the file dropped from their parties, and who may be removed. */
  dropped: v.array(v.string()),
  page: sheetPageSchema,
});
export type ImportReview = v.InferOutput<typeof importReviewSchema>;
