import { randomUUID } from 'node:crypto';
import type { Author, Intent } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { rsvpErrors } from '@guestlist/messages/rsvp-errors';
import { HttpError } from '../http/http-error';
import type { ListTransaction } from '../list/list-transaction';
import { refusalFailure } from '../list/refusal-failure';
import type { Services } from '../services';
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

/** Applies intents through the write path. A refusal throws, and so undoes the whole transaction. */
export async function applyIntents(
  transaction: ListTransaction,
  author: Author,
  intents: readonly Intent[],
  at = transaction.now,
): Promise<void> {
  if (intents.length === 0) return;
  const operations = intents.map((intent) => ({ author, operation: { ...intent, deviceOpId: randomUUID(), at } }));
  for (const outcome of await transaction.apply(operations)) {
    if (outcome.status === 'refused') throw refusalFailure(outcome.refusal);
  }
}
