import { translator } from '@guestlist/messages';
import { importErrors } from '@guestlist/messages/import-errors';
import { HttpError } from '../../../base/http/http-error';

export function importFailure(status: number, code: keyof typeof importErrors.en.failure, limit?: number): HttpError {
  return new HttpError(status, (language) => ({
    code,
    limit,
    message: translator(importErrors, language)(`failure.${code}`, { limit }),
  }));
}
