import type { Answer, ApiError } from '@guestlist/client';
import { useEndpoint, useEvent, useEventState, useLanguage } from '@guestlist/client/react';
import { clockTime, readVenue } from '@guestlist/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { dateAndTime } from '../events/event-time';

/** A whole list, or a whole night, on a weak connection. */
export const LONG_EXCHANGE_MS = 5 * 60_000;
const HALF_A_DAY_MS = 12 * 60 * 60 * 1000;

/** How the event stands between home and the venue. `VenueBanners` keeps it fresh. */
export function useVenue(refetchInterval: number | false = false): UseQueryResult<Answer<typeof readVenue>, ApiError> {
  const enabled = useEventState((state) => state.role === 'producer' && !state.accessEnded);
  return useEndpoint(readVenue, { params: { eventId: useEvent().eventId } }, { enabled, refetchInterval });
}

/** Words a time of contact. An old one gets its date, so that last week's list cannot pass for today's. */
export function useContactTime(): (at: number) => string {
  const timeZone = useEventState((state) => state.setup?.timeZone ?? 'UTC');
  const language = useLanguage();
  const { dataUpdatedAt } = useVenue();
  return (at) => (dataUpdatedAt - at < HALF_A_DAY_MS ? clockTime(at, timeZone) : dateAndTime(at, timeZone, language));
}
