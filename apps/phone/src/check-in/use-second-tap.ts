import { useCallback, useRef } from 'react';
import { DOUBLE_TAP_MS } from '../kit';

/** Whether a tap repeats the last one on the same target. It would be refused as a second check-in, and alarm its author. */
export function useSecondTap(): (target: string) => boolean {
  const last = useRef({ target: '', at: 0 });
  return useCallback((target) => {
    const before = last.current;
    last.current = { target, at: performance.now() };
    return before.target === target && last.current.at - before.at < DOUBLE_TAP_MS;
  }, []);
}
