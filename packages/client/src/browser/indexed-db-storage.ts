import { openDB } from 'idb';
import type { DeviceStorage } from '../platform';
import { reopeningStorage, type StorageConnection } from '../reopening-storage';

const STORE = 'records';

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

async function connect(name: string): Promise<StorageConnection> {
  const db = await openDB(name, 1, { upgrade: (fresh) => void fresh.createObjectStore(STORE) });
  return {
    close: () => db.close(),
    async read(prefix) {
      const { store } = db.transaction(STORE);
      const range = startingWith(prefix);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [key as string, values[index] as string]);
    },
    async write({ clear = [], remove = [], put = [] }) {
      const { store, done } = db.transaction(STORE, 'readwrite', { durability: 'strict' });
      await Promise.all([
        ...clear.map((prefix) => store.delete(startingWith(prefix))),
        ...remove.map((key) => store.delete(key)),
        ...put.map(([key, value]) => store.put(value, key)),
        done,
      ]);
    },
  };
}

export function indexedDbStorage(name: string): DeviceStorage {
  return reopeningStorage(() => connect(name));
}
