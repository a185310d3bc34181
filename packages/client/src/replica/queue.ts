import { everyoneIn, peopleNamedBy, withoutErased, type EventList, type Operation } from '@guestlist/domain';
import type { StorageWrite } from '../platform';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEEP_DELIVERED_MS = 7 * DAY_MS;
const KEEP_HANDED_IN_MS = 30 * DAY_MS;
const LONG_QUEUE_PEOPLE = 500;

/** What is stored of an operation. */
export interface QueueRecord {
  operation: Operation;
  /** Door work is kept after it lands, in case the server loses it. This is its event's end. */
  keptFrom?: number;
  /** Set while the confirmed list holds its effect. */
  landedVersion?: number;
  /** It has landed before. */
  delivered?: true;
  /** The server holds it for the producer to accept. */
  handedIn?: true;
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
  /** The list's cursor when it was last sent. */
  sentFrom?: string;
  /** The list reached the version of its acknowledgement without showing it, so it was sent once more. */
  doubted?: boolean;
}

export function isUndelivered({ landedVersion, handedIn }: QueueRecord): boolean {
  return landedVersion === undefined && !handedIn;
}

function entryTimeIn(list: EventList | undefined, { deviceOpId }: Operation, personId: string): number | undefined {
  const party = list?.partyOf(personId);
  const entries = party ? everyoneIn(party).flatMap((person) => person.entries) : [];
  return entries.find(({ id }) => id === deviceOpId)?.at;
}

function peopleAddedBy(operation: Operation): readonly string[] {
  if (operation.kind === 'party.add') return peopleNamedBy(operation);
  if (operation.kind === 'companion.add') return [operation.companion.id];
  return operation.kind === 'seat.settle' && operation.secondPersonId ? [operation.secondPersonId] : [];
}

function isMissingFrom(list: EventList, operation: Operation): boolean {
  if (operation.kind === 'attendance') return entryTimeIn(list, operation, operation.personId) === undefined;
  if (operation.kind === 'people.merge') return list.person(operation.keptId) !== list.person(operation.mergedId);
  return peopleAddedBy(operation).some((id) => !list.partyOf(id));
}

/** A user's operations on one event, in the order they made them. */
export class Queue {
  /** By `deviceOpId`. */
  readonly open = new Map<string, QueueItem>();
  readonly landed = new Map<string, QueueItem>();
  private lastNumber = 0;

  constructor(readonly prefix: string) {}

  /** As after a bulk edit. Laying such a queue over the list again at every change would stall the screen. */
  get isLong(): boolean {
    let people = 0;
    for (const { operation } of this.open.values()) {
      people += peopleNamedBy(operation).length;
      if (people > LONG_QUEUE_PEOPLE) return true;
    }
    return false;
  }

  /** Takes in stored records that it does not hold yet, and drops those past keeping. The list is at `version`. */
  load(records: [key: string, value: string][], version: number, now: number): StorageWrite {
    const remove: string[] = [];
    for (const [key, value] of records) {
      const [number = '', id = ''] = key.slice(this.prefix.length).split(':');
      this.lastNumber = Math.max(this.lastNumber, Number(number));
      if (this.find(id)) continue;
      const item: QueueItem = { ...(JSON.parse(value) as QueueRecord), key, progress: 'unsent' };
      const age = now - Math.max(item.keptFrom ?? 0, item.operation.at);
      if (item.handedIn ? age > KEEP_HANDED_IN_MS : item.delivered && age > KEEP_DELIVERED_MS) remove.push(key);
      else ((item.landedVersion ?? Infinity) <= version ? this.landed : this.open).set(id, item);
    }
    return { remove };
  }

  find(deviceOpId: string): QueueItem | undefined {
    return this.open.get(deviceOpId) ?? this.landed.get(deviceOpId);
  }

  /** All that is on disk, open or landed, in its first order. */
  saved(): QueueItem[] {
    const items = [...this.landed.values(), ...this.open.values()].filter(({ progress }) => progress !== 'saving');
    return items.sort((a, b) => (a.key < b.key ? -1 : 1));
  }

  add(operation: Operation, keptFrom: number | undefined): QueueItem {
    const key = `${this.prefix}${String(++this.lastNumber).padStart(10, '0')}:${operation.deviceOpId}`;
    const item: QueueItem = { operation, keptFrom, key, progress: 'saving' };
    this.open.set(operation.deviceOpId, item);
    return item;
  }

  withProgress(progress: 'saving' | 'unsent' | 'waiting'): QueueItem[] {
    return [...this.open.values()].filter((item) => item.progress === progress);
  }

  forgetAcknowledgements(): void {
    for (const item of this.open.values()) if (typeof item.progress === 'object') item.progress = 'unsent';
  }

  /** For a device with no list, which has no cursor to tell it that the server lost something. */
  retryEverything(): void {
    for (const item of this.relist()) item.progress = 'unsent';
  }

  /** Closes the operations that the confirmed list holds at `version`. With no list, an acknowledgement is enough. */
  land(list: EventList | undefined, version: number): StorageWrite {
    const kept: QueueItem[] = [];
    const remove: string[] = [];
    for (const [id, item] of this.open) {
      const { progress, operation } = item;
      if (typeof progress !== 'object' || (list && progress.acknowledgedAt > version)) continue;
      if (list && !item.doubted && isMissingFrom(list, operation)) {
        Object.assign(item, { progress: 'unsent', doubted: true });
        continue;
      }
      this.open.delete(id);
      if (item.keptFrom === undefined) {
        remove.push(item.key);
        continue;
      }
      // Should it have to be sent again, it keeps the door time that the server gave it.
      const at = operation.kind === 'attendance' ? entryTimeIn(list, operation, operation.personId) : undefined;
      item.operation = { ...operation, at: at ?? operation.at };
      Object.assign(item, { landedVersion: progress.acknowledgedAt, delivered: true, handedIn: undefined });
      this.landed.set(id, item);
      kept.push(item);
    }
    return { ...saving(kept), remove };
  }

  /** Queues everything again, because the server may have lost it. */
  reopen(): StorageWrite {
    const saved = this.relist();
    for (const item of saved) Object.assign(item, { landedVersion: undefined, progress: 'unsent', doubted: false });
    return saving(saved);
  }

  forgetErased(list: EventList): StorageWrite {
    const changed: QueueItem[] = [];
    for (const item of [...this.landed.values(), ...this.open.values()]) {
      const operation = withoutErased(list, item.operation);
      if (operation !== item.operation) changed.push(Object.assign(item, { operation }));
    }
    return saving(changed);
  }

  /** The open operations that name someone whom only this refused one would have added. */
  dependingOn(refused: Operation, exists: (personId: string) => boolean): QueueItem[] {
    // Settling a seat may name a free seat, which is there whatever comes of it.
    const newIn = (operation: Operation): string[] => peopleAddedBy(operation).filter((id) => !exists(id));
    const neverAdded = new Set(newIn(refused));
    if (neverAdded.size === 0) return [];
    return [...this.open.values()].filter(({ operation }) => {
      if (operation === refused || !peopleNamedBy(operation).some((id) => neverAdded.has(id))) return false;
      for (const id of newIn(operation)) neverAdded.add(id);
      return true;
    });
  }

  drop(items: readonly QueueItem[]): StorageWrite {
    for (const { operation } of items) {
      this.open.delete(operation.deviceOpId);
      this.landed.delete(operation.deviceOpId);
    }
    return { remove: items.map(({ key }) => key) };
  }

  /** Makes every item open, in its first order, and returns those on disk. */
  private relist(): QueueItem[] {
    const [saved, unsaved] = [this.saved(), this.withProgress('saving')];
    this.landed.clear();
    this.open.clear();
    for (const item of [...saved, ...unsaved]) this.open.set(item.operation.deviceOpId, item);
    return saved;
  }
}

export function saving(items: readonly QueueItem[]): StorageWrite {
  return {
    put: items.map(({ key, operation, keptFrom, landedVersion, delivered, handedIn, told }) => {
      const record: QueueRecord = { operation, keptFrom, landedVersion, delivered, handedIn, told };
      return [key, JSON.stringify(record)];
    }),
  };
}
