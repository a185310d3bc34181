import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const listeners = new Set<(event: Event) => void>();

// `entry.ts` loads this first, so that it comes before the router's own, which changes screen without asking any.
addEventListener('popstate', (event) => [...listeners].at(-1)?.(event));

const currentEntry = (): [state: unknown, unused: string, url: string] => [history.state, '', location.href];

/** While `onBack` is given, the browser's Back button calls it and stays on the screen. The latest to ask gets it. */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  const path = usePathname();
  const isWanted = onBack !== undefined;
  const tell = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isWanted) return undefined;
    let entry = currentEntry();
    function listener(event: Event): void {
      // The address bar is only catching up with a move that the app has made.
      if (location.pathname.endsWith(path)) {
        entry = currentEntry();
        return;
      }
      event.stopImmediatePropagation();
      history.pushState(...entry);
      tell();
    }
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [isWanted, path]);
}
