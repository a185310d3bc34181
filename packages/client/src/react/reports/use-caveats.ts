import {
  caveatsOf,
  doubtsIn,
  listDevices,
  listHandIns,
  namedApart,
  type Caveat,
  type DoorDevice,
  type LookAlikeWalkIn,
} from '@guestlist/domain';
import { useMemo } from 'react';
import { useEvent, useEventState, useFromList } from '../event-context';
import { useEndpoint } from '../use-endpoint';

const POLLING = { refetchInterval: 5000 };
const NO_DEVICES: DoorDevice[] = [];

function byNaturalName(a: DoorDevice, b: DoorDevice): number {
  return a.displayName.localeCompare(b.displayName, undefined, { numeric: true });
}

/** The door devices as last known, no two under one name. While the server is out of reach they are `stale`. */
export function useDoorDevices(polling = POLLING): { devices: DoorDevice[]; status: 'loading' | 'current' | 'stale' } {
  const { data, isError, isFetchedAfterMount } = useEndpoint(
    listDevices,
    { params: { eventId: useEvent().eventId } },
    polling,
  );
  const devices = useMemo(() => (data ? namedApart(data.devices).sort(byNaturalName) : NO_DEVICES), [data]);
  return { devices, status: isError ? 'stale' : isFetchedAfterMount ? 'current' : 'loading' };
}

/** Why the report is provisional, if it is. */
export function useCaveats(): { caveats: Caveat[]; lookAlikes: LookAlikeWalkIn[] } {
  const { devices, status } = useDoorDevices();
  const held = useEndpoint(listHandIns, { params: { eventId: useEvent().eventId } }, POLLING);
  const isBehind = useEventState((state) => !state.complete || state.connection === 'paused');
  const doubts = useFromList(doubtsIn);
  const caveats = caveatsOf({ devices, handIns: held.data?.handIns ?? [] }, doubts);
  const isBlind = isBehind || status === 'stale' || held.isError;
  if (isBlind) caveats.unshift({ kind: 'doors_unknown' });
  else if (status === 'loading' || !held.isFetchedAfterMount) caveats.unshift({ kind: 'doors_asked' });
  return { caveats, lookAlikes: doubts.lookAlikes };
}
