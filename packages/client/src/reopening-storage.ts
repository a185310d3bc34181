import type { DeviceStorage } from './platform';

export interface StorageConnection extends DeviceStorage {
  close(): void;
}

/**
 * Storage whose connection can die without a word, as Safari's does after a spell in the background. Whatever fails is
 * tried once more on a new connection. A write waits for all that came before it, so a retry keeps its place.
 */
export function reopeningStorage(open: () => Promise<StorageConnection>): DeviceStorage {
  let connection: Promise<StorageConnection> | undefined;
  let writesDone: Promise<unknown> = Promise.resolve();
  let allDone: Promise<unknown> = writesDone;

  async function attempt<Result>(work: (storage: DeviceStorage) => Promise<Result>): Promise<Result> {
    const used = (connection ??= open());
    try {
      return await work(await used);
    } catch (error) {
      if (connection === used) connection = undefined;
      await used.then((dead) => dead.close()).catch(() => undefined);
      throw error;
    }
  }

  function after<Result>(turn: Promise<unknown>, work: (storage: DeviceStorage) => Promise<Result>): Promise<Result> {
    const result = turn.then(() => attempt(work).catch(() => attempt(work)));
    allDone = Promise.allSettled([allDone, result]).then(() => undefined);
    return result;
  }

  return {
    read: (prefix) => after(writesDone, (storage) => storage.read(prefix)),
    write(write) {
      const result = after(allDone, (storage) => storage.write(write));
      writesDone = allDone;
      return result;
    },
  };
}
