import { changedParties, countsOf, EventList, limits, viewerKey, type Setup, type Viewer } from '@guestlist/domain';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../base/database/tables';
import { letOthersIn } from '../../base/long-work';
import type { Place } from './cursor';
import { pagerFor } from './page-for-link';
import { changesFor, readChanges } from './read-changes';

/** The door waits for one page at most. */
const PAGE_PARTIES = 1000;
const VERY_LONG_PEOPLE = 75_000;

export interface ListView {
  /** Shared with other requests, and changed in place by later reads: use it before awaiting anything. */
  list: EventList;
  version: number;
}

type Held = ListView & { place: Place };

/** Whole lists in memory, for search and reports. They are disposable, and caught up by cursor on every read. */
export class ListViews {
  private readonly held = new LRUCache<string, Promise<Held | undefined>>({
    max: 32,
    maxSize: limits.peoplePerEvent + 1,
    ttl: 15 * 60_000,
    ttlAutopurge: true,
  });

  constructor(private readonly db: Db) {}

  /** The list as this viewer may see it. */
  read(eventId: string, viewer: Viewer = { role: 'producer' }): Promise<ListView> {
    // Hosts are many and their lists short: keeping them would push out the views that are costly to build.
    if (viewer.hostId !== undefined) return this.catchUp(eventId, viewer, undefined);
    const key = `${eventId} ${viewerKey(viewer)}`;
    const previous = this.held.get(key) ?? Promise.resolve(undefined);
    const current = previous.then((held) => this.catchUp(eventId, viewer, held));
    const kept: Promise<Held | undefined> = current.then(
      (held) => {
        // Only now is its size known. Together, the views hold about as many people as the largest event may.
        const size = Math.min(countsOf(held.list).total, limits.peoplePerEvent) + 1;
        if (this.held.peek(key) === kept) this.held.set(key, current, { size });
        return held;
      },
      () => undefined,
    );
    this.held.set(key, kept, { size: 1 });
    return current;
  }

  /** For a list too long to be worth holding: each party as JSON, which takes a fraction of a view's memory. */
  async readIfVeryLong(eventId: string): Promise<{ setup: Setup; version: number; parties: string[] } | undefined> {
    const event = await this.db.selectFrom('events').select('counts').where('id', '=', eventId).executeTakeFirst();
    if (!event || event.counts.total <= VERY_LONG_PEOPLE) return undefined;
    const parties = new Map<string, string>();
    for (let place: Place | undefined; ; await letOthersIn()) {
      const stored = await readChanges(this.db, eventId, place, { limit: PAGE_PARTIES });
      if (stored.reset) parties.clear();
      for (const [id, party] of changedParties(changesFor({ role: 'producer' }, stored, 0))) {
        if (party) parties.set(id, JSON.stringify(party));
        else parties.delete(id);
      }
      ({ place } = stored);
      if (!place.after) return { setup: stored.setup, version: place.version, parties: [...parties.values()] };
    }
  }

  private async catchUp(eventId: string, viewer: Viewer, held: Held | undefined): Promise<Held> {
    const stored = await readChanges(this.db, eventId, held?.place, { limit: PAGE_PARTIES, pager: pagerFor(viewer) });
    const changes = changesFor(viewer, stored, 0);
    const setup = changes.setup ?? held?.list.setup ?? stored.setup;
    const list = held && !changes.reset ? held.list : new EventList(setup);
    list.setup = setup;
    list.put(changedParties(changes));
    const next = { list, version: changes.version, place: stored.place };
    if (!changes.more) return next;
    await letOthersIn();
    return this.catchUp(eventId, viewer, next);
  }
}
