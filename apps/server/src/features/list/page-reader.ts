import { joinPages, viewerKey, type Changes, type Viewer } from '@guestlist/domain';
import { placeOf } from '../../core/list/cursor';
import { pagerFor } from '../../core/list/page-for-link';
import { changesFor, PAGE_PARTIES, readChanges } from '../../core/list/read-changes';
import type { Services } from '../../core/services';

/** What a door may have to wait for. */
const PIECE_PARTIES = 200;
/** A page that other work has held up this long goes as it is, well before a device gives up on it. */
const LONGEST_PAGE_MS = 2000;

interface Asked {
  eventId: string;
  viewer: Viewer;
  since: string | undefined;
}

/** A page with its parties as JSON, made once for all who share it. */
export type WrittenPage = Omit<Changes, 'guests'> & { guests: Buffer };

function written(page: Changes): WrittenPage {
  return { ...page, guests: Buffer.from(JSON.stringify(page.guests)) };
}

export function bodyOf({ guests, ...rest }: WrittenPage): Buffer {
  return Buffer.concat([Buffer.from(`${JSON.stringify(rest).slice(0, -1)},"guests":`), guests, Buffer.from('}')]);
}

/** Reads what devices pull. A few changes are read at once, and a long page in turns with other bulk work. */
export class PageReader {
  /** Devices that ask for the same page before its reading starts share it, so nobody gets one older than their request. */
  private readonly unstarted = new Map<string, Promise<WrittenPage>>();

  constructor(private readonly services: Pick<Services, 'db' | 'writer' | 'now'>) {}

  async read(asked: Asked): Promise<WrittenPage> {
    const { eventId, viewer, since } = asked;
    const place = placeOf(since, viewer);
    const recent = place && !place.after ? await this.readPiece(asked, PIECE_PARTIES) : undefined;
    if (recent && !recent.more) return written(recent);
    const key = `${eventId} ${viewerKey(viewer)} ${place ? since : ''}`;
    const page = this.unstarted.get(key) ?? this.readInTurns(asked, () => this.unstarted.delete(key));
    this.unstarted.set(key, page);
    return page;
  }

  private async readInTurns(asked: Asked, onStart: () => void): Promise<WrittenPage> {
    const { turns } = this.services.writer;
    const deadline = performance.now() + LONGEST_PAGE_MS;
    let room = PAGE_PARTIES;
    const extend = (page?: Changes): Promise<Changes> =>
      turns.take(`pull ${asked.eventId} ${asked.viewer.role}`, async () => {
        if (!page) onStart();
        const limit = turns.doorsAreOpen ? Math.min(room, PIECE_PARTIES) : room;
        room -= limit;
        const next = await this.readPiece({ ...asked, since: page?.cursor ?? asked.since }, limit);
        return page ? joinPages(page, next) : next;
      });
    let page = await extend();
    while (page.more && room > 0 && (turns.isEmpty || performance.now() < deadline)) page = await extend(page);
    return written(page);
  }

  private async readPiece({ eventId, viewer, since }: Asked, limit: number): Promise<Changes> {
    const { db, now } = this.services;
    const stored = await readChanges(db, eventId, placeOf(since, viewer), { limit, pager: pagerFor(viewer) });
    return changesFor(viewer, stored, now());
  }
}
