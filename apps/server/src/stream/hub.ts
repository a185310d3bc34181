import { roles, streamClose, type StreamMessage } from '@guestlist/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Signal } from '../database/signals';
import { HttpError } from '../http/http-error';
import { messageOf } from '../operator-error';
import type { Services } from '../services';
import { EventStream, type Subscriber } from './event-stream';
import { pullFrame } from './frames';

/** Signals can be lost, and tokens and door links run out, so every stream is looked over this often. */
const SWEEP_EVERY_MS = 5000;
const TRY_AGAIN_LATER = 1013;

export function send(socket: WebSocket, message: StreamMessage | StreamMessage[]): void {
  socket.send(JSON.stringify(message));
}

export function closeFor(socket: WebSocket, error: unknown): void {
  if (!(error instanceof HttpError)) socket.close(TRY_AGAIN_LATER);
  else socket.close(error.status === 401 ? streamClose.signedOut : streamClose.noAccess);
}

/** This process's open streams, by event. */
export class StreamHub {
  private readonly streams = new Map<string, EventStream>();
  private readonly stopListening: () => void;
  private readonly sweeper = setInterval(() => this.hear('missed'), SWEEP_EVERY_MS).unref();
  private accessChecked: Promise<unknown> = Promise.resolve();

  constructor(private readonly services: Services) {
    this.stopListening = services.signals.listen((signal) => this.hear(signal));
  }

  /** Throws what a request with this token would get. */
  async subscribe(socket: WebSocket, eventId: string, token: string): Promise<EventStream> {
    const { access } = this.services;
    const bearer = await access.bearerOf(token);
    const { role } = await access.authorise(bearer, roles, eventId);
    if (!role || socket.readyState !== socket.OPEN) throw new Error('The socket closed before it was ready');
    const stream = this.streams.get(eventId) ?? new EventStream(eventId, this.services);
    const subscriber = { socket, bearer, role };
    this.streams.set(eventId, stream);
    stream.subscribers.add(subscriber);
    socket.once('close', () => this.leave(stream, subscriber));
    if (!stream.place) await stream.catchUp();
    return stream;
  }

  close(): void {
    clearInterval(this.sweeper);
    this.stopListening();
  }

  private leave(stream: EventStream, subscriber: Subscriber): void {
    const wasLast = stream.subscribers.delete(subscriber) && stream.subscribers.size === 0;
    if (wasLast) this.streams.delete(stream.eventId);
  }

  private hear(signal: Signal): void {
    if (signal === 'access' || signal === 'missed') this.accessChecked = this.checkAccess();
    if (signal === 'access') return;
    // Someone who was just removed must not get the change that follows.
    this.accessChecked
      .then(() => (signal === 'missed' ? this.catchUpAll() : this.streams.get(signal.slice('list:'.length))?.catchUp()))
      .catch((error: unknown) => this.services.log.warn({ reason: messageOf(error) }, 'a stream could not catch up'));
  }

  private async catchUpAll(): Promise<void> {
    if (this.streams.size === 0) return;
    const heads = await this.services.db
      .selectFrom('events')
      .innerJoin('eventVersions as head', (join) =>
        join.onRef('head.eventId', '=', 'events.id').onRef('head.version', '=', 'events.version'),
      )
      .select(['events.id', 'head.mark'])
      .where('events.id', 'in', [...this.streams.keys()])
      .execute();
    for (const { id, mark } of heads) {
      const stream = this.streams.get(id);
      if (stream?.place?.mark !== mark) await stream?.catchUp();
    }
  }

  private checkAccess(): Promise<unknown> {
    const streams = [...this.streams.values()];
    return Promise.all(streams.flatMap((stream) => [...stream.subscribers].map((each) => this.check(stream, each))));
  }

  private async check(stream: EventStream, subscriber: Subscriber): Promise<void> {
    const { access, now } = this.services;
    try {
      const { role = subscriber.role } = await access.authorise(subscriber.bearer, roles, stream.eventId);
      if (role !== subscriber.role) send(subscriber.socket, pullFrame(stream.eventId, now()));
      subscriber.role = role;
    } catch (error) {
      this.leave(stream, subscriber);
      closeFor(subscriber.socket, error);
    }
  }
}
