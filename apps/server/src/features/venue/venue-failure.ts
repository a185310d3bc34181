import { translator } from '@guestlist/messages';
import { venueErrors } from '@guestlist/messages/venue-errors';
import { HttpError } from '../../base/http/http-error';

export function venueFailure(status: number, code: keyof typeof venueErrors.en): HttpError {
  return new HttpError(status, (language) => ({ code, message: translator(venueErrors, language)(code) }));
}
