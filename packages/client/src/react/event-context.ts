import type { EventList } from '@guestlist/domain';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { ReplicaState } from '../replica/replica-state';
import type { EventSync } from '../sync/event-sync';
import { useClient } from './client-context';

export const EventContext = createContext<EventSync | undefined>(undefined);

/** Opens an event and keeps it live while the component is mounted. Give the result to `EventContext`. */
export function useWatchedEvent(eventId: string): EventSync {
  const event = useClient().event(eventId);
  useEffect(() => event.watch(), [event]);
  return event;
}

export function useEvent(): EventSync {
  const event = useContext(EventContext);
  if (!event) throw new Error('No EventContext above this component');
  return event;
}

/** Renders again when the selected value changes. The selector must not build a new object. */
export function useEventState<Selected>(select: (state: ReplicaState) => Selected): Selected {
  return useStore(useEvent().state, select);
}

/**
 * Something worked out from the list, again whenever the list or `derive` changes: keep `derive` stable with
 * `useCallback`. Use it only below a screen that has waited for `state.list`.
 */
export function useFromList<Derived>(derive: (list: EventList) => Derived): Derived {
  const list = useEventState((state) => state.list);
  const revision = useEventState((state) => state.revision);
  // The list changes in place, so its revision stands in for it.
  const snapshot = useMemo(() => ({ list, revision }), [list, revision]);
  return useMemo(() => {
    if (!snapshot.list) throw new Error('The list is not on this device yet');
    return derive(snapshot.list);
  }, [snapshot, derive]);
}
