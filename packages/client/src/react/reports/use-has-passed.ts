import { useEffect, useState } from 'react';
import { useClient } from '../client-context';

const LOOK_EVERY_MS = 1000;

/** True from `moment` on, by the server's clock. It looks often, since a sleeping phone fires no long timer on time. */
export function useHasPassed(moment: number): boolean {
  const { doorClock } = useClient();
  const [passed, setPassed] = useState(() => (doorClock.now() >= moment ? moment : undefined));
  useEffect(() => {
    const timer = setInterval(() => setPassed(doorClock.now() >= moment ? moment : undefined), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [doorClock, moment]);
  return passed !== undefined && passed >= moment;
}
