import type { Changes, Role } from '@guestlist/domain';
import type { StorageWrite } from '../platform';
import { LayeredList } from './layered-list';
import { PageLog } from './page-log';

const COMPACT_AFTER_PAGES = 500;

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

/** The list as the server last told it, in memory. Each change returns the write that keeps the disk in step. */
export class ConfirmedList {
  layers: LayeredList | undefined;
  position: Position | undefined;
  private readonly log: PageLog;

  constructor(readonly prefix: string) {
    this.log = new PageLog(prefix);
  }

  load(records: [key: string, value: string][]): StorageWrite {
    for (const changes of this.log.read(records)) this.lay(changes);
    return this.log.hasStrays || this.log.length > COMPACT_AFTER_PAGES ? this.snapshot() : {};
  }

  /** Versions repeat after a restore, so only a cursor proves that changes fit what is here. */
  fits(changes: Changes, follows: readonly (string | undefined)[]): boolean {
    return changes.reset || (this.position !== undefined && follows.includes(this.position.cursor));
  }

  take(changes: Changes): StorageWrite {
    const cursor = this.position?.cursor;
    this.lay(changes);
    return changes.reset || changes.cursor !== cursor ? this.log.append(changes, cursor) : {};
  }

  /** The whole list as one page, in place of all that is stored. */
  snapshot(): StorageWrite {
    const { layers, position } = this;
    if (!layers || !position?.complete) return {};
    const { cursor, role, version, updatedAt: now } = position;
    const rows = { setup: layers.confirmedSetup, guests: layers.confirmedParties(), removed: [] };
    return this.log.append({ cursor, role, version, now, ...rows, more: false, reset: true }, undefined);
  }

  forget(): void {
    this.layers = undefined;
    this.position = undefined;
  }

  private lay(changes: Changes): void {
    const { cursor, role, more, reset, setup, now } = changes;
    if (reset && setup) this.layers = new LayeredList(setup);
    if (!this.layers) throw new Error('A list must start with a reset');
    this.layers.confirm(changes);
    const lastComplete = reset ? 0 : (this.position?.version ?? 0);
    this.position = { cursor, role, complete: !more, version: more ? lastComplete : changes.version, updatedAt: now };
  }
}
