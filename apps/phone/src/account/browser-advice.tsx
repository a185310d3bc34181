import type { ReactNode } from 'react';

/** In a browser, says whether this is the right one to work in. */
export function BrowserAdvice(): ReactNode {
  return null;
}
