import { peopleNamedBy, type Operation } from '@guestlist/domain';
import type { StorageWrite } from '../platform';
import type { Recovery, StoredOperation } from './stored-operations';

const LONG_OUTBOX_PEOPLE = 500;

export interface OutboxItem extends StoredOperation {
  /**
   * Held in memory only. `blocked` means that it names someone whom the server does not have yet. `acknowledged` is
   * the version at which the server applied it.
   */
  progress: 'saving' | 'unsent' | 'blocked' | { acknowledged: number };
  /** The list's cursor when it was last sent. */
  sentFrom?: string;
}

/**
 * A user's operations on one event that the confirmed list does not hold yet, in the order they made them. Each is
 * saved, sent and acknowledged, and leaves when it lands: when the list reaches the version of its acknowledgement.
 */
export class Outbox {
  private readonly byId = new Map<string, OutboxItem>();
  private lastNumber = 0;

  constructor(readonly prefix: string) {}

  get size(): number {
    return this.byId.size;
  }

  /** As after a bulk edit. Laying so much over the list again at every change would stall the screen. */
  get isLong(): boolean {
    let people = 0;
    for (const { operation } of this.byId.values()) {
      people += peopleNamedBy(operation).length;
      if (people > LONG_OUTBOX_PEOPLE) return true;
    }
    return false;
  }

  items(): OutboxItem[] {
    return [...this.byId.values()];
  }

  find(deviceOpId: string): OutboxItem | undefined {
    return this.byId.get(deviceOpId);
  }

  withProgress(progress: 'saving' | 'unsent' | 'blocked'): OutboxItem[] {
    return this.items().filter((item) => item.progress === progress);
  }

  add(operation: Operation, recovery: Recovery): OutboxItem {
    const key = `${this.prefix}${String(++this.lastNumber).padStart(10, '0')}:${operation.deviceOpId}`;
    const item: OutboxItem = { key, operation, recovery, progress: 'saving' };
    this.put(item);
    return item;
  }

  /** Puts an operation that already has its key at the end. */
  put(item: OutboxItem): void {
    this.byId.set(item.operation.deviceOpId, item);
  }

  /** Makes new keys sort after one that is in storage. */
  numberAfter(key: string): void {
    this.lastNumber = Math.max(this.lastNumber, Number.parseInt(key.slice(this.prefix.length), 10));
  }

  /** The operations that a list at `version` should hold, each with the version that applied it. */
  acknowledgedUpTo(version: number): [item: OutboxItem, version: number][] {
    return this.items().flatMap((item): [OutboxItem, number][] => {
      const { progress } = item;
      return typeof progress === 'object' && progress.acknowledged <= version ? [[item, progress.acknowledged]] : [];
    });
  }

  /** For a break in contact, during which the database may have been restored. Sending again is harmless. */
  forgetAcknowledgements(): void {
    for (const [item] of this.acknowledgedUpTo(Infinity)) item.progress = 'unsent';
  }

  remove(items: readonly OutboxItem[]): StorageWrite {
    for (const { operation } of items) this.byId.delete(operation.deviceOpId);
    return { remove: items.map(({ key }) => key) };
  }
}
