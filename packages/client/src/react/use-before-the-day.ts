import { dayStartOf } from '@guestlist/domain';
import { useMemo } from 'react';
import { useEventState } from './event-context';
import { useHasPassed } from './reports/use-has-passed';

/** True while answers matter more than arrivals: until the day of the occasion shown, or its first check-in. */
export function useIsBeforeTheDay(): boolean {
  const setup = useEventState((state) => state.setup);
  const hasArrivals = useEventState(({ counts }) => counts.present + counts.left > 0);
  const dayStart = useMemo(() => (setup ? dayStartOf(setup.startsAt, setup.timeZone) : 0), [setup]);
  return !useHasPassed(dayStart) && !hasArrivals;
}
