import type { ErrorBody, Language } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { errors } from '@guestlist/messages/errors';

/** An expected failure of a request, worded once the caller's language is known. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly describe: (language: Language) => ErrorBody,
  ) {
    super(describe('en').message);
  }
}

/** `details` fill the message, and go into the answer too. */
export function failure(
  status: number,
  code: keyof typeof errors.en,
  details: Record<string, string | undefined> = {},
): HttpError {
  return new HttpError(status, (language) => ({
    ...details,
    code,
    message: translator(errors, language)(code, details),
  }));
}
