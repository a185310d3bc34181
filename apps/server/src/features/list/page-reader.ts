import { joinPages, viewerKey, type Changes, type Viewer } from '@guestlist/domain';
import type { FastifyReply } from 'fastify';
import { SharedStart } from '../../base/http/shared-start';
import { placeOf } from '../../core/list/cursor';
import { pagerFor } from '../../core/list/page-for-link';
import { changesFor, PAGE_PARTIES, readChanges } from '../../core/list/read-changes';
import type { Services } from '../../core/services';

/** What a door may have to wait for. */
const PIECE_PARTIES = 200;
/** A page that other work has held up this long goes as it is, well before a device gives up on it. */
const LONGEST_PAGE_MS = 2000;
const LONG_PAGE_BYTES = 20_000;

interface Asked {
  eventId: string;
  viewer: Viewer;
  since: string | undefined;
}

/** A page with its parties as the start of its JSON, made once for all who share it. */
type WrittenPage = Omit<Changes, 'guests'> & { start: SharedStart };

function written({ guests, ...rest }: Changes): WrittenPage {
  return { ...rest, start: new SharedStart(`{"guests":${JSON.stringify(guests)},`) };
}

export async function answerWithPage(reply: FastifyReply, { start, ...rest }: WrittenPage): Promise<Buffer> {
  const end = JSON.stringify(rest).slice(1);
  reply.type('application/json; charset=utf-8');
  // Other cases are left to the plugin that compresses every answer. A link is charged for its page's full length.
  const takesGzip = reply.request.headers['accept-encoding']?.split(/, */).includes('gzip');
  if (!takesGzip || start.length < LONG_PAGE_BYTES || rest.role === 'client') return start.endingWith(end);
  reply.header('content-encoding', 'gzip');
  return start.gzipEndingWith(end);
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
