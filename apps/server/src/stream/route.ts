import { idSchema, streamClose } from '@guestlist/domain';
import type { WebSocket } from '@fastify/websocket';
import * as v from 'valibot';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { closeFor, send, StreamHub } from './hub';

const GREETING_WITHIN_MS = 10_000;
const PROBE_EVERY_MS = 30_000;
const greetingSchema = v.pipe(v.string(), v.parseJson(), v.object({ token: v.string() }));

/** A phone that walks out of range closes nothing, so its socket is found by a probe that gets no answer. */
function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const probe = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, PROBE_EVERY_MS).unref();
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(probe));
}

export function streamRoute({ app }: Router, services: Services): void {
  const hub = new StreamHub(services);
  app.addHook('onClose', async () => hub.close());

  async function greet(socket: WebSocket, eventId: string, text: string): Promise<void> {
    const greeting = v.safeParse(greetingSchema, text);
    if (!greeting.success) return socket.close(streamClose.signedOut);
    if (!v.is(idSchema, eventId)) return socket.close(streamClose.noAccess);
    const stream = await hub.subscribe(socket, eventId.toLowerCase(), greeting.output.token);
    socket.on('message', () =>
      send(socket, { type: 'pong', now: services.now(), version: stream.place?.version ?? 0 }),
    );
    send(socket, { type: 'ready' });
  }

  app.get<{ Params: { eventId: string } }>('/events/:eventId/stream', { websocket: true }, (socket, request) => {
    const deadline = setTimeout(() => socket.close(streamClose.signedOut), GREETING_WITHIN_MS).unref();
    dropWhenSilent(socket);
    socket.once('message', (data: Buffer) => {
      clearTimeout(deadline);
      greet(socket, request.params.eventId, data.toString()).catch((error: unknown) => closeFor(socket, error));
    });
  });
}
