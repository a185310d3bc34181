import { idSchema, roles, streamClose, viewerKey, type StreamMessage, type StreamPosition } from '@guestlist/domain';
import type { WebSocket } from '@fastify/websocket';
import * as v from 'valibot';
import type { Signal } from '../../base/database/signals';
import { HttpError } from '../../base/http/http-error';
import { messageOf } from '../../base/operator-error';
import { cursorFor } from '../../core/list/cursor';
import type { Services } from '../../core/services';
import { EventStream, type Subscriber } from './event-stream';
import { pullFrame } from './frames';

const TRY_AGAIN_LATER = 1013;
const greetingSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ token: v.string(), patches: v.optional(v.boolean()) }),
);

function send(socket: WebSocket, message: StreamMessage | StreamMessage[]): void {
  socket.send(JSON.stringify(message));
}

function closeFor(socket: WebSocket, error: unknown): void {
  if (!(error instanceof HttpError)) socket.close(TRY_AGAIN_LATER);
  else socket.close(error.status === 401 ? streamClose.signedOut : streamClose.noAccess);
}

/** This process's open streams, by event. */
export class StreamHub {
  /** Resolves once the last signal has been acted on. */
  settled: Promise<void> = Promise.resolve();
  private readonly streams = new Map<string, EventStream>();
  private readonly stopListening: () => void;
  private accessChecked: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly restAfterFrame: () => Promise<void>,
  ) {
    this.stopListening = services.signals.listen((signal) => this.hear(signal));
  }

  /** Answers a socket's first message: it is subscribed, or closed as a request with its token would be refused. */
  async greet(socket: WebSocket, eventId: string, text: string): Promise<void> {
    const greeting = v.safeParse(greetingSchema, text);
    if (!greeting.success) return socket.close(streamClose.signedOut);
    if (!v.is(idSchema, eventId)) return socket.close(streamClose.noAccess);
    await this.subscribe(socket, eventId.toLowerCase(), greeting.output).catch((error: unknown) =>
      closeFor(socket, error),
    );
  }

  /** Checks every subscriber's access, and every event's version. */
  sweep(): Promise<void> {
    this.hear('missed');
    return this.settled;
  }

  close(): void {
    this.stopListening();
  }

  private async subscribe(
    socket: WebSocket,
    eventId: string,
    { token, patches }: v.InferOutput<typeof greetingSchema>,
  ): Promise<void> {
    const { access, now } = this.services;
    const bearer = await access.bearerOf(token);
    const { viewer } = await access.authorise(bearer, roles, eventId);
    if (!viewer || socket.readyState !== socket.OPEN) return;
    const stream = this.streams.get(eventId) ?? new EventStream(eventId, this.services, this.restAfterFrame);
    const subscriber = { socket, bearer, viewer, takesPatches: patches };
    this.streams.set(eventId, stream);
    stream.subscribers.add(subscriber);
    socket.once('close', () => this.leave(stream, subscriber));
    if (!stream.place) await stream.catchUp();
    const position = (): StreamPosition => ({
      now: now(),
      cursor: stream.place && cursorFor(subscriber.viewer, stream.place),
    });
    socket.on('message', () => {
      stream.sendWithheld(subscriber);
      send(socket, { type: 'pong', ...position() });
    });
    send(socket, { type: 'ready', ...position() });
  }

  private leave(stream: EventStream, subscriber: Subscriber): void {
    const wasLast = stream.subscribers.delete(subscriber) && stream.subscribers.size === 0;
    if (wasLast) this.streams.delete(stream.eventId);
  }

  private callRoll(eventId: string): void {
    for (const { socket, viewer } of this.streams.get(eventId)?.subscribers ?? []) {
      if (viewer.role !== 'client') send(socket, { type: 'roll_call' });
    }
  }

  private hear(signal: Signal): void {
    if (signal.startsWith('roll-call:')) this.callRoll(signal.slice('roll-call:'.length));
    if (signal === 'access' || signal === 'missed') this.accessChecked = this.checkAccess();
    if (signal !== 'missed' && !signal.startsWith('list:')) return;
    // Someone who was just removed must not get the change that follows.
    this.settled = this.accessChecked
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
      const { viewer = subscriber.viewer } = await access.authorise(subscriber.bearer, roles, stream.eventId);
      if (viewerKey(viewer) !== viewerKey(subscriber.viewer)) send(subscriber.socket, pullFrame(stream.eventId, now()));
      subscriber.viewer = viewer;
    } catch (error) {
      this.leave(stream, subscriber);
      closeFor(subscriber.socket, error);
    }
  }
}
