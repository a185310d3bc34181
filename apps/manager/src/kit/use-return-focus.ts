import { useEffect, useState } from 'react';

/** Mantine gives the keyboard back only when a dialog is closed, and ours are unmounted instead. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}
