import { noCounts, type Counts, type EventList, type Role, type Setup } from '@guestlist/domain';
import type { Notice } from './notices';

export interface ReplicaState {
  /** False until the device's storage has been read. */
  opened: boolean;
  /** Confirmed state with pending operations on top. It changes in place: watch `revision`. */
  list?: EventList;
  revision: number;
  setup?: Setup;
  counts: Counts;
  role?: Role;
  /** False while pages of the list have yet to come. */
  complete: boolean;
  /** The confirmed version: an edit's `seenVersion`. */
  version: number;
  /** When the list was last known to be current, in server time. */
  updatedAt?: number;
  /** Parties to mark "pending sync". */
  pendingParties: ReadonlySet<string>;
  /** Operations that the confirmed list does not hold yet. */
  pending: number;
  /** Of those, the ones that name someone the server does not have yet. */
  waiting: number;
  notices: readonly Notice[];
  /** The last read or write of the device's storage failed, so the list may not open offline. */
  storageFailed: boolean;
  /** `paused`: the live channel is down, and the device polls. */
  connection: 'connecting' | 'live' | 'paused';
  /** The server says that this user is no longer on the event. */
  accessEnded: boolean;
}

export function initialState(): ReplicaState {
  return {
    opened: false,
    revision: 0,
    counts: noCounts,
    complete: false,
    version: 0,
    pendingParties: new Set(),
    pending: 0,
    waiting: 0,
    notices: [],
    storageFailed: false,
    connection: 'connecting',
    accessEnded: false,
  };
}
