import { withoutErased, type ErasureSource, type EventList } from '@guestlist/domain';
import type { StorageWrite } from '../platform';
import { doorTimeIn, isMissingFrom } from './effects';
import type { Outbox, OutboxItem } from './outbox';
import { isPastKeeping, parseStored, saving } from './stored-operations';

/**
 * Door work that has landed and left the outbox. If the server is restored from an older backup, it all goes back in,
 * so that no check-in is lost. Each change returns the write that keeps the disk in step.
 */
export class KeptWork {
  private readonly byId = new Map<string, OutboxItem>();
  private resent = new WeakSet<OutboxItem>();

  constructor(private readonly outbox: Outbox) {}

  get size(): number {
    return this.byId.size;
  }

  find(deviceOpId: string): OutboxItem | undefined {
    return this.byId.get(deviceOpId);
  }

  /** Takes in stored operations. Those that a list at `version` holds stay here, and the others go to the outbox. */
  load(records: [key: string, value: string][], version: number, now: number): StorageWrite {
    const remove: string[] = [];
    for (const record of records) {
      const [key] = record;
      const id = key.slice(key.lastIndexOf(':') + 1);
      this.outbox.numberAfter(key);
      if (this.find(id) ?? this.outbox.find(id)) continue;
      const item: OutboxItem = { ...parseStored(record), progress: 'unsent' };
      if (isPastKeeping(item, now)) remove.push(key);
      else if ((item.recovery.landedVersion ?? Infinity) <= version) this.byId.set(id, item);
      else this.outbox.put(item);
    }
    return { remove };
  }

  /** Every operation on disk, here or in the outbox, in the order they were made. */
  withOutbox(): OutboxItem[] {
    const items = [...this.byId.values(), ...this.outbox.items()].filter(({ progress }) => progress !== 'saving');
    return items.sort((a, b) => (a.key < b.key ? -1 : 1));
  }

  /** Takes out of the outbox what the list holds at `version`. With no list, an acknowledgement is enough. */
  takeLanded(list: EventList | undefined, version: number): StorageWrite {
    const kept: OutboxItem[] = [];
    const finished: OutboxItem[] = [];
    for (const [item, landedVersion] of this.outbox.acknowledgedUpTo(list ? version : Infinity)) {
      const { operation, recovery } = item;
      // A restored server reaches the same version again, without the operation. Sending it once more settles that.
      if (list && !this.resent.has(item) && isMissingFrom(list, operation)) {
        this.resent.add(item);
        item.progress = 'unsent';
      } else if (recovery.keptFrom === undefined) finished.push(item);
      else {
        // Should it have to be sent again, it keeps the door time that the server gave it.
        item.operation = { ...operation, at: (list && doorTimeIn(list, operation)) ?? operation.at };
        item.recovery = { ...recovery, landedVersion, delivered: true, handedIn: undefined };
        this.byId.set(operation.deviceOpId, item);
        kept.push(item);
      }
    }
    this.outbox.remove(kept);
    return { ...saving(kept), ...this.outbox.remove(finished) };
  }

  /** For a list that starts afresh, and may lack any of the work. */
  resendAfterReset(): StorageWrite {
    const items = this.resend();
    for (const { recovery } of items) recovery.landedVersion = undefined;
    this.resent = new WeakSet();
    return saving(items);
  }

  /** Puts everything back in the outbox, unsent. What has landed does not count as pending meanwhile. */
  resend(): OutboxItem[] {
    const { outbox } = this;
    const [items, unsaved] = [this.withOutbox(), outbox.withProgress('saving')];
    this.byId.clear();
    outbox.remove(outbox.items());
    for (const item of items) item.progress = 'unsent';
    for (const item of [...items, ...unsaved]) outbox.put(item);
    return items;
  }

  /** Clears erased people's data, here and in the outbox. */
  forgetErased(list: ErasureSource): StorageWrite {
    const changed: OutboxItem[] = [];
    for (const item of [...this.byId.values(), ...this.outbox.items()]) {
      const operation = withoutErased(list, item.operation);
      if (operation !== item.operation) changed.push(Object.assign(item, { operation }));
    }
    return saving(changed);
  }
}
