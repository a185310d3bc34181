import { useEventState } from '@guestlist/client/react';
import { useQuery } from '@tanstack/react-query';
import type * as RoomMap from './room-map';

/** The browser build fetches what draws the room after the list is shown, and only for an event that has a plan. */
export function useRoomMap(): typeof RoomMap | undefined {
  const hasPlan = useEventState((state) => state.setup?.plan !== undefined);
  const { data } = useQuery({
    queryKey: ['room-map'],
    queryFn: () => import('./room-map'),
    enabled: hasPlan,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });
  return hasPlan ? data : undefined;
}
