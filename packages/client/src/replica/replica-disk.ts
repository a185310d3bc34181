import type { Platform, StorageWrite } from '../platform';

/** Storing a whole list is costly, and a full disk stays full for a while. */
const REPAIR_EVERY_MS = 30_000;

/** A replica's writes, and whether any has been lost. */
export class ReplicaDisk {
  private failedAt: number | undefined;
  /** Left on disk, a finished operation would show again at the next start. */
  private readonly lostRemovals = new Set<string>();

  constructor(
    private readonly platform: Pick<Platform, 'storage' | 'clock'>,
    private readonly report: (failed: boolean) => void,
  ) {}

  async read(...prefixes: string[]): Promise<[key: string, value: string][][]> {
    try {
      return await Promise.all(prefixes.map((prefix) => this.platform.storage.read(prefix)));
    } catch {
      this.fail();
      return [];
    }
  }

  /** Stores the writes as one. */
  async save(...writes: StorageWrite[]): Promise<boolean> {
    const clear = writes.flatMap((write) => write.clear ?? []);
    const remove = writes.flatMap((write) => write.remove ?? []);
    const removed = new Set(remove);
    const put = writes.flatMap((write) => write.put ?? []).filter(([key]) => !removed.has(key));
    if (clear.length + remove.length + put.length === 0) return true;
    try {
      await this.platform.storage.write({ clear, remove, put });
      return true;
    } catch {
      for (const key of remove) this.lostRemovals.add(key);
      this.fail();
      return false;
    }
  }

  /** After a lost write, a small one that fits proves nothing: only storing everything afresh ends the failure. */
  async repair(everything: () => StorageWrite[]): Promise<void> {
    const now = this.platform.clock.monotonic();
    if (this.failedAt === undefined || now - this.failedAt < REPAIR_EVERY_MS) return;
    this.failedAt = undefined;
    const writes = everything();
    for (const [key] of writes.flatMap(({ put = [] }) => put)) this.lostRemovals.delete(key);
    const remove = [...this.lostRemovals];
    this.lostRemovals.clear();
    if ((await this.save(...writes, { remove })) && this.failedAt === undefined) this.report(false);
  }

  private fail(): void {
    this.failedAt ??= this.platform.clock.monotonic();
    this.report(true);
  }
}
