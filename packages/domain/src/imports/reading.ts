import * as v from 'valibot';
import { fieldSchema } from '../model/setup';
import { idSchema } from '../model/values';
import { newPartySchema, newPersonSchema } from '../operations/person-input';
import { correctionsSchema, rememberedSchema } from './corrections';
import { accountLineSchema, questionOptionSchema, wordingSchema } from './explanation';
import { columnLayoutSchema, partyRuleSchema, seatRules, separators } from './layout';

export const readingWarningCodes = [
  'sheet_skipped',
  'sheet_hidden',
  'no_header',
  'names_doubtful',
  'text_skipped',
  'heading_skipped',
  'maybe_heading',
  'total_skipped',
  'total_differs',
  'other_table_skipped',
  'no_name',
  'name_borrowed',
  'joined_above',
  'name_split',
  'name_repeated',
  'repeat_skipped',
  'size_unknown',
  'bad_phone',
  'phone_ruined',
  'ninth_digit_added',
  'unknown_value',
  'bad_count',
  'count_differs',
  'party_split',
  'too_long',
] as const;
export type ReadingWarningCode = (typeof readingWarningCodes)[number];

/** A skipped row or a doubtful cell. Rows count from 1, as the spreadsheet shows them. */
export const readingWarningSchema = v.object({
  code: v.picklist(readingWarningCodes),
  sheet: v.string(),
  row: v.optional(v.number()),
  /** The column's header. */
  column: v.optional(v.string()),
  value: v.optional(v.string()),
});
export type ReadingWarning = v.InferOutput<typeof readingWarningSchema>;

export const readingQuestionCodes = [
  'sheet',
  'header_row',
  'name_column',
  'column_meaning',
  'fill_down',
  'parties',
  'seats',
  'rows_are_guests',
  'struck_rows',
  'hidden_rows',
  'repeated_rows',
  'one_or_two',
  'people_mentioned',
  'size_unknown',
  'count_differs',
  'bad_count',
  'total_differs',
  'names_doubtful',
  'no_name',
  'answer',
  'ninth_digit',
] as const;
export type ReadingQuestionCode = (typeof readingQuestionCodes)[number];

/** A close call about a file, on which the list depends. */
export const readingQuestionSchema = v.object({
  id: v.string(),
  code: v.picklist(readingQuestionCodes),
  sheet: v.string(),
  /** The column's header. */
  column: v.optional(v.string()),
  /** An example from the file. */
  value: v.optional(v.string()),
  /** The rows that it is about, if it is about rows. */
  rows: v.array(v.number()),
  /** The first is what this reading did. Once the corrections of any option are sent, the question is gone. */
  options: v.array(questionOptionSchema),
});
export type ReadingQuestion = v.InferOutput<typeof readingQuestionSchema>;

export const readColumnSchema = v.object({ ...columnLayoutSchema.entries, samples: v.array(v.string()) });
export type ReadColumn = v.InferOutput<typeof readColumnSchema>;

export const readSheetSchema = v.object({
  /** Empty for a text file. */
  name: v.string(),
  used: v.boolean(),
  hidden: v.boolean(),
  headerRow: v.optional(v.number()),
  /** How many people it gave: 0 unless used. */
  people: v.number(),
  lastRow: v.optional(v.number()),
  columns: v.array(readColumnSchema),
  parties: partyRuleSchema,
  seats: v.picklist(seatRules),
});
export type ReadSheet = v.InferOutput<typeof readSheetSchema>;

export const readFieldSchema = v.object({
  /** What `values` is keyed by. It means nothing outside this reading. */
  key: v.string(),
  ...v.pick(fieldSchema, ['label', 'kind', 'options', 'private']).entries,
});
export type ReadField = v.InferOutput<typeof readFieldSchema>;

const readEntries = {
  row: v.number(),
  /** Only in one of our own exports. */
  personId: v.optional(idSchema),
  /** Custom values by `ReadField.key`. */
  values: v.optional(v.record(v.string(), v.string())),
};

/** A property that the file does not state is missing. A companion without a name is an unnamed seat. */
export const readPersonSchema = v.object({ ...v.omit(newPersonSchema, ['id', 'values']).entries, ...readEntries });
export type ReadPerson = v.InferOutput<typeof readPersonSchema>;

export const readPartySchema = v.object({
  ...v.omit(newPartySchema, ['id', 'values', 'companions']).entries,
  ...readEntries,
  sheet: v.string(),
  hostName: v.optional(v.string()),
  /** Only in one of our own exports. It differs from `personId` when a filter left the party's guest out. */
  partyId: v.optional(idSchema),
  companions: v.array(readPersonSchema),
});
export type ReadParty = v.InferOutput<typeof readPartySchema>;

/** What a file says, before anything is written to an event. */
export const readingSchema = v.object({
  people: v.number(),
  parties: v.array(readPartySchema),
  sheets: v.array(readSheetSchema),
  fields: v.array(readFieldSchema),
  warnings: v.array(readingWarningSchema),
  /** False when the producer should look before the list is trusted. It then has a question, or found nobody. */
  sure: v.boolean(),
  /** At most three, the weightiest first. Empty when `sure`. */
  questions: v.array(readingQuestionSchema),
  /** Its lines add up to `people`. */
  account: v.array(accountLineSchema),
  wordings: v.array(wordingSchema),
  /** Only for a text file. */
  separator: v.optional(v.picklist(separators)),
  /** The corrections of an earlier file with the same headers that this reading used. */
  recalled: correctionsSchema,
  /** What to keep for the next file, once this one is imported. */
  remember: v.array(rememberedSchema),
});
export type Reading = v.InferOutput<typeof readingSchema>;

/** The producer's corrections to a reading. Whatever is left out stays as the reader proposed. */
export const readingChoicesSchema = v.object({
  corrections: v.optional(correctionsSchema),
  /** Refused, since to ignore it would import another list than its sender meant. */
  answers: v.optional(
    v.strictObject({}, 'Send the corrections of one of the options of a question, in place of answers'),
  ),
  sheets: v.optional(v.array(v.string())),
  columns: v.optional(
    v.array(v.object({ sheet: v.string(), ...v.pick(columnLayoutSchema, ['index', 'meaning']).entries })),
  ),
});
export type ReadingChoices = v.InferOutput<typeof readingChoicesSchema>;

const readingFailureCodes = [
  'empty_file',
  'pdf_file',
  'password_protected',
  'damaged_file',
  'not_a_spreadsheet',
  'file_too_large',
  'unpacked_too_large',
  'too_many_rows',
  'too_many_columns',
  'too_many_people',
] as const;

/** `limit` is in megabytes, rows, columns or people, as the code says. */
export const readingFailureSchema = v.object({ code: v.picklist(readingFailureCodes), limit: v.optional(v.number()) });
export type ReadingFailure = v.InferOutput<typeof readingFailureSchema>;
