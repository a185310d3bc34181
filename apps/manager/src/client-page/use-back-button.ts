import { useEffect, useEffectEvent } from 'react';

const SHEET = 'sheet';

function giveBackAStep(): void {
  if (history.state !== SHEET) history.pushState(SHEET, '');
}

/** While mounted, the browser's Back calls `onBack`, where it would have left the page for the chat. */
export function useBackButton(onBack: () => void): void {
  const tell = useEffectEvent(onBack);
  useEffect(() => {
    function onPopState(): void {
      giveBackAStep();
      tell();
    }
    giveBackAStep();
    addEventListener('popstate', onPopState);
    return () => removeEventListener('popstate', onPopState);
  }, []);
}
