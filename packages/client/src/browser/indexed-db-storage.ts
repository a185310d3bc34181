import { openDB, type IDBPDatabase } from 'idb';
import type { DeviceStorage } from '../platform';

const STORE = 'records';

function startingWith(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function indexedDbStorage(name: string): DeviceStorage {
  let connection: Promise<IDBPDatabase> | undefined;

  function connect(): Promise<IDBPDatabase> {
    // Safari closes the connection of a page left in the background, so it is opened again on demand.
    const forget = (): void => (connection = undefined);
    connection ??= Promise.resolve()
      .then(() => openDB(name, 1, { upgrade: (db) => void db.createObjectStore(STORE), terminated: forget }))
      .catch((error: unknown) => {
        forget();
        throw error;
      });
    return connection;
  }

  return {
    async read(prefix) {
      const { store } = (await connect()).transaction(STORE);
      const range = startingWith(prefix);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [key as string, values[index] as string]);
    },
    async write({ clear = [], remove = [], put = [] }) {
      const { store, done } = (await connect()).transaction(STORE, 'readwrite', { durability: 'strict' });
      await Promise.all([
        ...clear.map((prefix) => store.delete(startingWith(prefix))),
        ...remove.map((key) => store.delete(key)),
        ...put.map(([key, value]) => store.put(value, key)),
        done,
      ]);
    },
  };
}
