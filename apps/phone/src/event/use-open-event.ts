import { useEvent, useEventState, useFromList } from '@guestlist/client/react';
import { isListed, type EventList, type Party, type Setup } from '@guestlist/domain';
import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

/** For screens under the event's layout, which waits for the list. It changes in place: draw from `useFromList`. */
export function useList(): EventList {
  const list = useEventState((state) => state.list);
  if (!list) throw new Error('The list is not on this device yet');
  return list;
}

export function useSetup(): Setup {
  const { setup } = useList();
  return useEventState((state) => state.setup) ?? setup;
}

export function useIsProducer(): boolean {
  return useEventState((state) => state.role === 'producer');
}

/** The event's guest list. Its other screens lie below this path. */
export function useEventPath(): string {
  return `/events/${useEvent().eventId}`;
}

/** The party, unless it was deleted. */
export function useListedParty(partyId = ''): Party | undefined {
  const party = useFromList(useCallback((list: EventList) => list.partyOf(partyId), [partyId]));
  return party && isListed(party) ? party : undefined;
}

export function useRoutedParty(): Party | undefined {
  return useListedParty(useLocalSearchParams<{ partyId: string }>().partyId);
}
