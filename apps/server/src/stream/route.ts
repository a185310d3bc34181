import { streamClose } from '@guestlist/domain';
import type { WebSocket } from '@fastify/websocket';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { StreamHub } from './hub';

const GREETING_WITHIN_MS = 10_000;
const PROBE_EVERY_MS = 30_000;
/** Signals can be lost, and tokens and door links run out, so every stream is looked over this often. */
export const SWEEP_EVERY_MS = 5000;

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
  const sweeper = setInterval(() => void hub.sweep(), SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    hub.close();
  });

  app.get<{ Params: { eventId: string } }>('/events/:eventId/stream', { websocket: true }, (socket, request) => {
    const deadline = setTimeout(() => socket.close(streamClose.signedOut), GREETING_WITHIN_MS).unref();
    dropWhenSilent(socket);
    socket.once('message', (data: Buffer) => {
      clearTimeout(deadline);
      void hub.greet(socket, request.params.eventId, data.toString());
    });
  });
}
