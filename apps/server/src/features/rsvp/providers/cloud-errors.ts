import type { SendProblem } from '@guestlist/domain';
import * as v from 'valibot';

export const errorCodeSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(2 ** 31 - 1));

/** Meta's error codes. Its HTTP statuses say little: a rate limit comes as 400, and a lasting fault as 500. */
const CODES: [SendProblem, number[]][] = [
  ['busy', [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004]],
  ['undeliverable', [130497, 131021, 131026, 131030]],
  ['held_back', [130472, 131049]],
  ['stopped', [131050]],
  ['credentials', [0, 3, 10, 190, 131005]],
  ['template', [132000, 132001, 132007, 132012, 132015, 132016]],
  ['account', [368, 131031, 131042, 131045, 131048]],
];

export function problemOf(code: number): SendProblem {
  if (code >= 200 && code <= 299) return 'credentials';
  return CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'refused';
}

/** Whether every other message would fail alike. */
export function haltsSending(problem: SendProblem | null | undefined): boolean {
  return problem === 'credentials' || problem === 'template' || problem === 'account';
}
