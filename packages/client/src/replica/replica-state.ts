import { countsOf, noCounts, type Counts, type EventList, type Role, type Setup } from '@guestlist/domain';
import type { Outbox } from '../outbox/outbox';
import { isPending } from '../outbox/stored-operations';
import type { Ending } from '../retention/endings';
import type { ConfirmedList } from './confirmed-list';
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
  /** Operations that the confirmed list does not hold yet, apart from those handed in. */
  pending: number;
  /** Of those, the ones that name someone the server does not have yet. */
  blocked: number;
  /** Operations that the server holds for the producer to accept, because their author could no longer get in. */
  handedIn: number;
  notices: readonly Notice[];
  /** The last read or write of the device's storage failed, so the list may not open offline. */
  storageFailed: boolean;
  /** The server runs an older release than this device, which keeps its changes until that is mended. */
  serverOutdated: boolean;
  /** `paused`: the live channel is down, and the device polls. */
  connection: 'connecting' | 'live' | 'paused';
  /** The last try to send the outbox failed. */
  sendFailed: boolean;
  /** Why the list was wiped. */
  ending?: Ending;
  /** The user is no longer on the event, or it was deleted. */
  accessEnded: boolean;
  /** The user ended their shift, so the list was wiped. Only `startShift` loads it again. */
  shiftEnded: boolean;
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
    blocked: 0,
    handedIn: 0,
    notices: [],
    storageFailed: false,
    serverOutdated: false,
    connection: 'connecting',
    sendFailed: false,
    accessEnded: false,
    shiftEnded: false,
  };
}

/** How many changes are not getting through. One that is merely on its way does not count. */
export function stuckChanges({ pending, sendFailed, connection }: ReplicaState): number {
  return sendFailed || connection === 'paused' ? pending : 0;
}

export function stateOf(
  { layers, position }: ConfirmedList,
  outbox: Outbox,
  ending: Ending | undefined,
): Partial<ReplicaState> {
  const items = outbox.items();
  const pending = items.filter(isPending);
  return {
    ending,
    accessEnded: ending === 'removed' || ending === 'deleted',
    shiftEnded: ending === 'shift_ended',
    list: layers?.list,
    setup: layers?.list.setup,
    counts: layers ? countsOf(layers.list) : noCounts,
    role: position?.role,
    complete: position?.complete ?? false,
    version: position?.version ?? 0,
    updatedAt: position?.updatedAt,
    pendingParties: layers?.pendingParties ?? new Set(),
    pending: pending.length,
    blocked: pending.filter(({ progress }) => progress === 'blocked').length,
    handedIn: items.filter(({ recovery }) => recovery.handedIn).length,
  };
}
