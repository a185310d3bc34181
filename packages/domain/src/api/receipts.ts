import * as v from 'valibot';
import { secretSchema } from './accounts';
import { endpoint } from './endpoint';

export const RECEIPTS_PER_CHECK = 100;

const receiptStatusSchema = v.object({
  eventId: v.string(),
  userId: v.string(),
  /** `removed`: the user is no longer on the event. `deleted`: a producer deleted the event. */
  access: v.picklist(['open', 'removed', 'deleted']),
  /** All the event's guests have been erased. */
  erased: v.boolean(),
  /** Rises when data must leave devices, as when one person is erased. */
  reloads: v.number(),
});
export type ReceiptStatus = v.InferOutput<typeof receiptStatusSchema>;

export const checkReceipts = endpoint({
  method: 'POST',
  path: '/receipts/check',
  summary: 'Whether a device may still keep the lists that these receipts came with',
  access: 'anyone',
  body: v.object({ receipts: v.pipe(v.array(secretSchema), v.maxLength(RECEIPTS_PER_CHECK)) }),
  /** A receipt that this server did not seal is left out. */
  response: v.object({ statuses: v.array(receiptStatusSchema) }),
});
