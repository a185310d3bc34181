import * as v from 'valibot';
import { partySchema, type Party } from '../model/party';
import { roles } from '../model/roles';
import { setupSchema } from '../model/setup';
import type { PartyPatch } from './party-patch';

/** One page of what changed in a list since a cursor: the answer to a pull, and the load of a stream message. */
export const changesSchema = v.object({
  /** Opaque. Send it as `since` to get what follows. */
  cursor: v.string(),
  more: v.boolean(),
  /** The list's version when this was read. The reader is at that version once `more` is false. */
  version: v.number(),
  /** This page starts the list afresh: whatever the reader held is void. */
  reset: v.boolean(),
  role: v.picklist(roles),
  /** Present on a reset, and when it changed. */
  setup: v.optional(setupSchema),
  guests: v.array(partySchema),
  /** Parties that were merged away, or that this role may no longer see. */
  removed: v.array(v.string()),
  /** The server's clock. */
  now: v.number(),
  /** On a pull: the user's proof for `POST /receipts/check` and, for door staff, `POST /hand-ins`. */
  receipt: v.optional(v.string()),
});
export type Changes = v.InferOutput<typeof changesSchema>;

export function changedParties({ guests, removed }: Changes): Map<string, Party | undefined> {
  const changed = new Map<string, Party | undefined>();
  for (const id of removed) changed.set(id, undefined);
  for (const party of guests) changed.set(party.id, party);
  return changed;
}

/** Two pages that follow one another, as one. */
export function joinPages(first: Changes, next: Changes): Changes {
  if (next.reset) return next;
  const replaced = changedParties(next);
  const guests = [...first.guests.filter(({ id }) => !replaced.has(id)), ...next.guests];
  const removed = first.reset ? [] : [...first.removed.filter((id) => !replaced.has(id)), ...next.removed];
  return { ...next, reset: first.reset, setup: next.setup ?? first.setup, guests, removed };
}

/** Changes that serve a reader who is at any of the cursors in `follows`. */
export interface LiveChanges extends Changes {
  follows: string[];
  /** Only for a reader that asked for them. These parties are not in `guests`. */
  patches?: PartyPatch[];
}

export interface ChangeMessage {
  /** `pull` says that too much changed to send: pull from the cursor. */
  type: 'attendance' | 'guest' | 'setup' | 'pull';
  /** The operation's id for attendance, the person's for a guest, else the event's. */
  id: string;
  personId?: string;
  action?: string;
  /** Missing for the main occasion. */
  occasionId?: string;
  at: string;
  /** A display name. */
  by: string;
  /** On the last message of a frame: the rows that the frame's messages changed. */
  changes?: LiveChanges;
}

/** Where a stream has got to. A device at the same cursor need not pull. */
export interface StreamPosition {
  now: number;
  cursor?: string;
}

export type StreamMessage =
  | ChangeMessage
  /** A producer is closing the statement: each door device should say at once where it stands. */
  | { type: 'roll_call'; changes?: undefined }
  | ({ type: 'ready' } & StreamPosition)
  /** The answer to `{type: 'ping'}`. */
  | ({ type: 'pong' } & StreamPosition);

/** WebSocket close codes: 4000 plus the HTTP status with the same meaning. */
export const streamClose = { signedOut: 4401, noAccess: 4404 } as const;
