import { viewerKey } from '@guestlist/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Bearer } from '../../core/accounts/tokens';
import type { Place } from '../../core/list/cursor';
import { readChanges } from '../../core/list/read-changes';
import type { Services } from '../../core/services';
import { canWait, frameFor, readNews, type News, type Reader } from './frames';

/** A reader this far behind is cut off, and catches up by cursor when it returns. */
const MOST_UNSENT_BYTES = 8 * 1024 * 1024;

export interface Subscriber extends Reader {
  socket: WebSocket;
  bearer: Bearer;
  /** News with nothing in it for them, kept for their next frame or heartbeat. */
  withheld?: News;
}

function sendFrame(socket: WebSocket, frame: string): void {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(frame);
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

  sendWithheld(subscriber: Subscriber): void {
    const { socket, withheld } = subscriber;
    subscriber.withheld = undefined;
    if (withheld) sendFrame(socket, JSON.stringify(frameFor(subscriber, this.eventId, withheld, this.services.now())));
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
    for (const subscriber of this.subscribers) {
      const { socket, viewer, withheld } = subscriber;
      if (viewer.hostId !== undefined) {
        subscriber.withheld = { ...news, follows: [...(withheld?.follows ?? []), ...news.follows] };
        if (!canWait(viewer, subscriber.withheld)) this.sendWithheld(subscriber);
        continue;
      }
      const key = `${viewerKey(viewer)} ${subscriber.takesPatches}`;
      const frame = frames.get(key) ?? JSON.stringify(frameFor(subscriber, eventId, news, now()));
      frames.set(key, frame);
      sendFrame(socket, frame);
    }
    return true;
  }
}
