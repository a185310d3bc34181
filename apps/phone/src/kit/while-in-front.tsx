import type { ReactNode } from 'react';

/** On a phone a covered screen shows again as soon as a swipe back begins, so it stays current. */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return children;
}
