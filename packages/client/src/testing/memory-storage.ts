import type { DeviceStorage, StorageWrite } from '../platform';

/** A device's disk for tests. Pass the same one to a new client to restart the device. */
export class MemoryStorage implements DeviceStorage {
  readonly records = new Map<string, string>();
  /** While true, every write fails. */
  full = false;

  async read(prefix: string): Promise<[string, string][]> {
    return [...this.records].filter(([key]) => key.startsWith(prefix)).sort(([a], [b]) => (a < b ? -1 : 1));
  }

  async write({ clear = [], remove = [], put = [] }: StorageWrite): Promise<void> {
    if (this.full) throw new Error('The disk is full');
    for (const prefix of clear)
      for (const key of this.records.keys()) if (key.startsWith(prefix)) this.records.delete(key);
    for (const key of remove) this.records.delete(key);
    for (const [key, value] of put) this.records.set(key, value);
  }
}
