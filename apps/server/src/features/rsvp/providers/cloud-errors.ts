import type { SendProblem } from '@guestlist/domain';
import * as v from 'valibot';
import { detailOf, type Fault } from './provider';

const words = v.fallback(v.optional(v.string()), undefined);
export const cloudErrorSchema = v.object({
  code: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1)),
  error_subcode: v.optional(v.unknown()),
  title: words,
  message: words,
  error_data: v.fallback(v.optional(v.object({ details: words })), undefined),
});

/** With code 100, which is otherwise about one message: the sender's id names nothing. */
const NO_SUCH_OBJECT = 33;

/** Meta's error codes. Its HTTP statuses say little: a rate limit comes as 400, and a lasting fault as 500. */
const CODES: [SendProblem, number[]][] = [
  ['busy', [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004]],
  ['undeliverable', [130497, 131021, 131026, 131030]],
  ['held_back', [130472, 131049]],
  ['stopped', [131050]],
  ['credentials', [0, 3, 10, 190, 131005]],
  ['template', [132000, 132001, 132007, 132012, 132015, 132016]],
  ['account', [33, 368, 131031, 131037, 131042, 131045, 131048, 131063, 131064, 133010]],
];

function problemOf(code: number): SendProblem {
  if (code >= 200 && code <= 299) return 'credentials';
  return CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'refused';
}

export function cloudFault(error: v.InferOutput<typeof cloudErrorSchema>): Fault {
  return {
    problem: error.error_subcode === NO_SUCH_OBJECT ? 'account' : problemOf(error.code),
    errorCode: error.code,
    detail: detailOf(error.message ?? error.title, error.error_data?.details),
  };
}
