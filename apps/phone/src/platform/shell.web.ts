import { useLanguage } from '@guestlist/client/react';
import { serifFamily } from '@guestlist/theme';
import { useEffect } from 'react';
import { create } from 'zustand';

export const serifFont: string = `"${serifFamily}", Georgia, serif`;

const useIsOutdated = create(() => false);

async function keepAppOffline(workers: ServiceWorkerContainer): Promise<void> {
  let isInstalled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    useIsOutdated.setState(isInstalled);
    isInstalled = true;
  });
  await workers.register('/app/service-worker.js');
  const registration = await workers.ready;
  // An installed app is resumed for days without a navigation, which is when browsers look for a release.
  document.addEventListener('visibilitychange', () => void registration.update().catch(() => undefined));
}

export function useShell(): boolean {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  useEffect(() => {
    // Plain HTTP has no service workers. The shift screen says what that means.
    if ('serviceWorker' in navigator && !__DEV__) keepAppOffline(navigator.serviceWorker).catch(() => undefined);
  }, []);
  return true;
}

export function useNewRelease(): (() => void) | undefined {
  return useIsOutdated() ? () => location.reload() : undefined;
}
