import * as v from 'valibot';
import { countSchema } from '../model/values';
import {
  answerMeanings,
  columnMeanings,
  ownerSchema,
  partyRuleSchema,
  rowSizeSchema,
  seatRules,
  separators,
} from './layout';

const sheet = v.string();
const rows = v.array(countSchema);

/** Rows that are struck through, hidden, or about someone whom a later row names again. */
export const rowMarks = ['struck', 'hidden', 'repeated'] as const;
export type RowMark = (typeof rowMarks)[number];

/** One thing that the producer says of a file. The reader obeys it, and proposes only the rest. */
export const correctionSchema = v.variant('kind', [
  v.object({ kind: v.literal('separator'), separator: v.picklist(separators) }),
  v.object({ kind: v.literal('sheet'), sheet, used: v.boolean() }),
  /** 0 for no header. */
  v.object({ kind: v.literal('headerRow'), sheet, row: countSchema }),
  /** Where the list ends; 0 for the end of the sheet. */
  v.object({ kind: v.literal('lastRow'), sheet, row: countSchema }),
  v.object({
    kind: v.literal('column'),
    sheet,
    column: countSchema,
    meaning: v.picklist(columnMeanings),
    person: v.optional(ownerSchema),
  }),
  v.object({ kind: v.literal('fillDown'), sheet, column: countSchema, fill: v.boolean() }),
  v.object({ kind: v.literal('parties'), sheet, rule: partyRuleSchema }),
  v.object({ kind: v.literal('seats'), sheet, rule: v.picklist(seatRules) }),
  /** A `companion` joins the party above. */
  v.object({ kind: v.literal('rows'), sheet, rows, role: v.picklist(['guest', 'companion', 'heading', 'leftOut']) }),
  /** One name or several in the name cell: of these rows, or else of all. */
  v.object({ kind: v.literal('names'), sheet, rows: v.optional(rows), split: v.boolean() }),
  v.object({ kind: v.literal('sizes'), sheet, sizes: v.array(rowSizeSchema) }),
  /** The producer has seen this sign of a misreading, and it needs no more asking about. */
  v.object({ kind: v.literal('accept'), sheet, doubt: v.picklist(['total_differs', 'names_doubtful', 'no_name']) }),
  v.object({ kind: v.literal('marked'), sheet, mark: v.picklist(rowMarks), keep: v.boolean() }),
  v.object({ kind: v.literal('answer'), wording: v.string(), meaning: v.picklist(answerMeanings) }),
  v.object({ kind: v.literal('ninthDigit'), add: v.boolean() }),
]);
export type Correction = v.InferOutput<typeof correctionSchema>;

/** In the order made: of two about the same thing, the later holds. */
export const correctionsSchema = v.array(correctionSchema);

/** Corrections kept for the next file with the same headers. */
export const rememberedSchema = v.object({
  /** A digest of the header row, at most 64 characters. A newer entry replaces one with the same digest. */
  headers: v.string(),
  corrections: correctionsSchema,
});
export type Remembered = v.InferOutput<typeof rememberedSchema>;

/** Row numbers mean nothing in another file, and rows may be struck or hidden there for another reason. */
export function carriesOver(correction: Correction): boolean {
  if (correction.kind === 'names') return correction.rows === undefined;
  if (correction.kind === 'marked') return correction.mark === 'repeated';
  return !['rows', 'lastRow', 'sizes', 'accept'].includes(correction.kind);
}
