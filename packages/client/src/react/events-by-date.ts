import type { EventSummary } from '@guestlist/domain';
import { useState } from 'react';
import { useClient } from './client-context';

/** Parts the events that are not archived: the next one first, and then, apart, the past ones from the latest. */
export function useEventsByDate(events: readonly EventSummary[] = []): Record<'upcoming' | 'past', EventSummary[]> {
  const { doorClock } = useClient();
  const [now] = useState(() => doorClock.now());
  const inOrder = events.filter(({ archivedAt }) => archivedAt === undefined).sort((a, b) => a.startsAt - b.startsAt);
  return {
    upcoming: inOrder.filter(({ endsAt }) => endsAt > now),
    past: inOrder.filter(({ endsAt }) => endsAt <= now).reverse(),
  };
}
