import * as v from 'valibot';
import { importTallySchema } from '../imports/preview';
import { operationSchema } from '../operations/operation';
import { replacedValueSchema } from './replaced-values';

const authored = {
  id: v.string(),
  at: v.number(),
  /** A display name. Empty for a guest's own answer. */
  by: v.string(),
};

const operationEntrySchema = v.object({
  type: v.literal('operation'),
  ...authored,
  operation: operationSchema,
  /** Whom it is about. In one party's history, this and `replaced` hold that party's people only. */
  personIds: v.array(v.string()),
  replaced: v.array(replacedValueSchema),
});
export type OperationEntry = v.InferOutput<typeof operationEntrySchema>;

const importEntrySchema = v.object({
  type: v.literal('import'),
  ...authored,
  /** Empty for pasted text. */
  fileName: v.string(),
  tally: importTallySchema,
  undoneAt: v.optional(v.number()),
});
export type ImportEntry = v.InferOutput<typeof importEntrySchema>;

export const historyEntrySchema = v.variant('type', [operationEntrySchema, importEntrySchema]);
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
