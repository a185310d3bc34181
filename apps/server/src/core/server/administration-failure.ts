import { translator } from '@guestlist/messages';
import { administrationErrors } from '@guestlist/messages/administration-errors';
import { HttpError } from '../../base/http/http-error';

/** Worded apart from the common errors, which every device loads. */
export function administrationFailure(
  status: number,
  code: keyof typeof administrationErrors.en,
  field?: string,
): HttpError {
  return new HttpError(status, (language) => ({
    code,
    field,
    message: translator(administrationErrors, language)(code),
  }));
}
