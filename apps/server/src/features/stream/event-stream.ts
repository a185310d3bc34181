import { viewerKey, type Viewer } from '@guestlist/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Bearer } from '../../core/accounts/tokens';
import type { Place } from '../../core/list/cursor';
import { readChanges } from '../../core/list/read-changes';
import type { Services } from '../../core/services';
import { frameFor, readNews } from './frames';

/** A reader this far behind is cut off, and catches up by cursor when it returns. */
const MOST_UNSENT_BYTES = 8 * 1024 * 1024;

export interface Subscriber {
  socket: WebSocket;
  bearer: Bearer;
  viewer: Viewer;
}

/** Follows one event by cursor, as a device would, and passes what it reads to this process's sockets. */
export class EventStream {
  readonly subscribers = new Set<Subscriber>();
  place: Place | undefined;
  private free: Promise<unknown> = Promise.resolve();
  private nextRead: Promise<unknown> | undefined;

  constructor(
    readonly eventId: string,
    private readonly services: Pick<Services, 'db' | 'now'>,
    private readonly restAfterFrame: () => Promise<void>,
  ) {}

  /** Reads once more after the read under way and its rest, however many commits ask meanwhile. */
  async catchUp(): Promise<void> {
    this.nextRead ??= this.free.then(() => {
      this.nextRead = undefined;
      const reading = this.read();
      this.free = reading.then((wasSent) => (wasSent ? this.restAfterFrame() : undefined)).catch(() => undefined);
      return reading;
    });
    await this.nextRead;
  }

  /** True if there was a frame to send. */
  private async read(): Promise<boolean> {
    const { eventId, place: from } = this;
    const { db, now } = this.services;
    const news = from && (await readNews(db, eventId, from));
    const { place } = news?.stored ?? (await readChanges(db, eventId, undefined, { limit: 0 }));
    this.place = { ...place, after: undefined };
    if (!news || place.mark === from?.mark) return false;
    const frames = new Map<string, string>();
    for (const { socket, viewer } of this.subscribers) {
      const key = viewerKey(viewer);
      const frame = frames.get(key) ?? JSON.stringify(frameFor(viewer, eventId, news, now()));
      frames.set(key, frame);
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(frame);
    }
    return true;
  }
}
