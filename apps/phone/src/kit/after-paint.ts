import { useEffect, useState, type ReactNode } from 'react';

/** A hidden page paints nothing, and waits only this long. */
const LONGEST_WAIT_MS = 500;

/** Does the work once what is being drawn has reached the screen. Returns the way to call it off. */
export function afterPaint(work: () => void): () => void {
  let timer = setTimeout(run, LONGEST_WAIT_MS);
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(run);
  });
  function cancel(): void {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  }
  function run(): void {
    cancel();
    work();
  }
  return cancel;
}

/** False for a component's first frame, so that what can wait does not hold up the rest of its screen. */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return isPainted;
}

export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}
