import type { Operation } from '@guestlist/domain';
import type { StorageWrite } from '../platform';
import { sortable } from './keys';

/** What is stored of an operation. */
export interface QueueRecord {
  operation: Operation;
  /** Set once the stored list holds its effect. Only door work is kept past that. */
  landedVersion?: number;
  /** The list was reloaded since it was made, so the person it names may have yet to come back. */
  survivedReload?: true;
  /** The author has been told that this check-in was a repeat. */
  told?: true;
}

export interface QueueItem extends QueueRecord {
  key: string;
  /**
   * Held in memory only. An acknowledgement that the list has not caught up with is forgotten at any break in
   * contact, since the database may have been restored meanwhile. Sending again is harmless.
   */
  progress: 'saving' | 'unsent' | 'waiting' | { acknowledgedAt: number };
}

/** A user's operations on one event, in the order they made them. */
export class Queue {
  /** By `deviceOpId`. */
  readonly open = new Map<string, QueueItem>();
  readonly landed = new Map<string, QueueItem>();
  private lastNumber = 0;

  constructor(readonly prefix: string) {}

  /** Takes in stored records that it does not hold yet. `version` is how far the list has got. */
  load(records: [key: string, value: string][], version: number): void {
    for (const [key, value] of records) {
      const item: QueueItem = { ...(JSON.parse(value) as QueueRecord), key, progress: 'unsent' };
      const id = item.operation.deviceOpId;
      this.lastNumber = Math.max(this.lastNumber, parseInt(key.slice(this.prefix.length), 10));
      if (this.find(id)) continue;
      const isInList = item.landedVersion !== undefined && item.landedVersion <= version;
      (isInList ? this.landed : this.open).set(id, item);
    }
  }

  find(deviceOpId: string): QueueItem | undefined {
    return this.open.get(deviceOpId) ?? this.landed.get(deviceOpId);
  }

  add(operation: Operation): QueueItem {
    const key = `${this.prefix}${sortable(++this.lastNumber)}-${operation.deviceOpId}`;
    const item: QueueItem = { operation, key, progress: 'saving' };
    this.open.set(operation.deviceOpId, item);
    return item;
  }

  withProgress(progress: 'unsent' | 'waiting'): QueueItem[] {
    return [...this.open.values()].filter((item) => item.progress === progress);
  }

  forgetAcknowledgements(): void {
    for (const item of this.open.values()) if (typeof item.progress === 'object') item.progress = 'unsent';
  }

  /** Closes the operations whose effect a list at `version` holds. */
  land(version: number, isKept: (operation: Operation) => boolean): StorageWrite {
    const kept: QueueItem[] = [];
    const remove: string[] = [];
    for (const [id, item] of this.open) {
      if (typeof item.progress !== 'object' || item.progress.acknowledgedAt > version) continue;
      this.open.delete(id);
      item.landedVersion = item.progress.acknowledgedAt;
      if (isKept(item.operation)) kept.push(item);
      else remove.push(item.key);
    }
    for (const item of kept) this.landed.set(item.operation.deviceOpId, item);
    return { ...saving(kept), remove };
  }

  /** Queues everything again, in its first order, because the server may have lost it. */
  reopen(): StorageWrite {
    const items = [...this.landed.values(), ...this.open.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
    this.landed.clear();
    this.open.clear();
    for (const item of items) {
      delete item.landedVersion;
      item.survivedReload = true;
      if (item.progress !== 'saving') item.progress = 'unsent';
      this.open.set(item.operation.deviceOpId, item);
    }
    return saving(items);
  }

  drop(items: readonly QueueItem[]): StorageWrite {
    for (const { operation } of items) {
      this.open.delete(operation.deviceOpId);
      this.landed.delete(operation.deviceOpId);
    }
    return { remove: items.map(({ key }) => key) };
  }
}

export function saving(items: readonly QueueItem[]): StorageWrite {
  return {
    put: items.map(({ key, operation, landedVersion, survivedReload, told }) => {
      const record: QueueRecord = { operation, landedVersion, survivedReload, told };
      return [key, JSON.stringify(record)];
    }),
  };
}
