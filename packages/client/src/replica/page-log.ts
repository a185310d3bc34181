import type { Changes, Party, Role, Setup } from '@guestlist/domain';
import type { StorageWrite } from '../platform';
import { sortable } from './keys';

/** Changes, with what they follow: a cursor exactly, or any complete list at version `from` or later. */
export interface Page {
  changes: Changes;
  after?: string;
  from?: number;
}

/** How far a device's confirmed list has got. */
export interface Position {
  cursor: string;
  role: Role;
  /** False while a pull has pages to go. */
  complete: boolean;
  /** The version at which the list was last complete. */
  version: number;
  /** Server time of the last page. */
  updatedAt: number;
}

export function follows(position: Position | undefined, { changes, after, from }: Page): boolean {
  if (changes.reset) return true;
  if (!position) return false;
  if (after === position.cursor) return true;
  const spansPosition = from !== undefined && from <= position.version && position.version <= changes.version;
  return spansPosition && position.complete && changes.role === position.role;
}

export function positionAfter(position: Position | undefined, changes: Changes): Position {
  const { cursor, role, more, reset, now } = changes;
  const lastComplete = reset ? 0 : (position?.version ?? 0);
  return { cursor, role, complete: !more, version: more ? lastComplete : changes.version, updatedAt: now };
}

/** Two successive pages as one. */
export function joinPages(first: Changes, next: Changes): Changes {
  const replaced = new Set([...next.removed, ...next.guests.map(({ id }) => id)]);
  const guests = [...first.guests.filter(({ id }) => !replaced.has(id)), ...next.guests];
  return { ...next, reset: first.reset, setup: next.setup ?? first.setup, guests };
}

export function snapshotOf(position: Position, setup: Setup, guests: Party[]): Page {
  const { cursor, role, version, updatedAt } = position;
  return { changes: { cursor, role, version, now: updatedAt, setup, guests, removed: [], more: false, reset: true } };
}

/**
 * The confirmed list on disk: the pages as they arrived, each holding its rows and its cursor together. Appending is
 * quick at any list size. A page that does not follow those before it is skipped on reading, so two tabs, or a write
 * that failed, can leave the stored list behind but never with a hole.
 */
export class PageLog {
  length = 0;

  constructor(readonly prefix: string) {}

  append(page: Page): StorageWrite {
    const { reset, version } = page.changes;
    if (reset) this.length = 0;
    const key = `${this.prefix}${sortable(version)}-${sortable(this.length++)}`;
    return { clear: reset ? [this.prefix] : [], put: [[key, JSON.stringify(page)]] };
  }
}
