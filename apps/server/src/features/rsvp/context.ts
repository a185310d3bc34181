import { translator } from '@guestlist/messages';
import { rsvpErrors } from '@guestlist/messages/rsvp-errors';
import { HttpError } from '../../base/http/http-error';
import type { Services } from '../../core/services';
import type { RsvpKeys } from './keys';
import type { RsvpProvider } from './providers/provider';

export interface RsvpContext extends Services {
  keys: RsvpKeys;
  provider: RsvpProvider;
}

export const DAY_MS = 24 * 60 * 60_000;
/** Long work takes the event's lock for this many parties at a time, so that the door gets its turn. */
export const PARTIES_PER_TRANSACTION = 100;

export function rsvpFailure(status: number, code: keyof typeof rsvpErrors.en): HttpError {
  return new HttpError(status, (language) => ({ code, message: translator(rsvpErrors, language)(code) }));
}
