import { v4 as uuid } from 'uuid';
import type { Platform, TabNews, Tabs } from '../platform';
import { standardNetwork, systemClock } from '../standard-platform';
import { storageVault } from '../storage-vault';
import { indexedDbStorage } from './indexed-db-storage';

export { indexedDbStorage };

function onReconnect(listener: () => void): () => void {
  const onVisible = (): void => {
    if (document.visibilityState === 'visible') listener();
  };
  window.addEventListener('online', listener);
  document.addEventListener('visibilitychange', onVisible);
  return () => {
    window.removeEventListener('online', listener);
    document.removeEventListener('visibilitychange', onVisible);
  };
}

function browserTabs(name: string): Tabs {
  const channel = new BroadcastChannel(name);
  return {
    announce: (news) => channel.postMessage(news),
    listen(listener) {
      const onMessage = ({ data }: MessageEvent<TabNews>): void => listener(data);
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
  };
}

/** Pages that use one `name` share a sign-in and an outbox: the manager and the app do. */
export function browserPlatform(name = 'guestlist'): Platform {
  const storage = indexedDbStorage(name);
  return {
    storage,
    vault: storageVault(storage),
    network: standardNetwork(onReconnect),
    clock: systemClock,
    tabs: browserTabs(name),
    // `crypto.randomUUID` is missing on plain HTTP, and the library then uses `getRandomValues`.
    newId: () => uuid(),
  };
}
