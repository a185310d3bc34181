import { useClient } from '@guestlist/client/react';
import { useEffect, useState } from 'react';

const LOOK_EVERY_MS = 1000;

/** True from `closesAt` on, by the server's clock. It looks often, since a sleeping phone fires no long timer on time. */
export function useClosed(closesAt: number): boolean {
  const { doorClock } = useClient();
  const [passed, setPassed] = useState(() => (doorClock.now() >= closesAt ? closesAt : undefined));
  useEffect(() => {
    const timer = setInterval(() => setPassed(doorClock.now() >= closesAt ? closesAt : undefined), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [doorClock, closesAt]);
  return passed !== undefined && passed >= closesAt;
}
