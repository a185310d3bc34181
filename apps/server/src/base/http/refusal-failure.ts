import type { Refusal, RefusalCode } from '@guestlist/domain';
import { refusalText } from '@guestlist/messages/refusals';
import { HttpError } from './http-error';

const STATUSES: Partial<Record<RefusalCode, number>> = {
  invalid: 400,
  ends_before_start: 400,
  forbidden: 403,
  unknown_person: 404,
  unknown_occasion: 404,
};

/** For routes that stand for a single operation. */
export function refusalFailure(refusal: Refusal): HttpError {
  const status = STATUSES[refusal.code] ?? 409;
  return new HttpError(status, (language) => ({ ...refusal, message: refusalText(refusal, language) }));
}
