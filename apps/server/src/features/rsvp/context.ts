import type { SendWay } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { rsvpErrors } from '@guestlist/messages/rsvp-errors';
import { HttpError } from '../../base/http/http-error';
import type { Services } from '../../core/services';
import type { RsvpKeys } from './keys';
import type { RsvpProvider } from './providers/provider';
import type { Providers } from './providers/providers';

export interface RsvpContext extends Services {
  keys: RsvpKeys;
  /** Those of the present settings. Ask at each use: they can change while the server runs. */
  providers: () => Providers;
}

export const DAY_MS = 24 * 60 * 60_000;
/** Long work takes the event's lock for this many parties at a time, so that the door gets its turn. */
export const PARTIES_PER_TRANSACTION = 100;
/** Options of a route that may be sent the id of every party in the largest event. */
export const ROOM_FOR_IDS = { bodyLimit: 8 * 2 ** 20 };

export function rsvpFailure(status: number, code: keyof typeof rsvpErrors.en, detail?: string): HttpError {
  return new HttpError(status, (language) => ({ code, message: translator(rsvpErrors, language)(code, { detail }) }));
}

export function providerOf({ providers }: RsvpContext, way: SendWay): RsvpProvider {
  const provider = providers()[way];
  if (!provider) throw rsvpFailure(409, 'email_off');
  return provider;
}
