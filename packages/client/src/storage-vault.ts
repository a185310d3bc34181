import type { DeviceStorage, Vault } from './platform';

const KEY = 'session';

/** For platforms that have no safer place for tokens than their ordinary storage. */
export function storageVault(storage: DeviceStorage): Vault {
  return {
    get: async () => (await storage.read(KEY))[0]?.[1] ?? null,
    set: (value) => storage.write(value === null ? { remove: [KEY] } : { put: [[KEY, value]] }),
  };
}
