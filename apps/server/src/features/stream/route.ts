import { setTimeout as sleep } from 'node:timers/promises';
import { streamClose } from '@guestlist/domain';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { StreamHub } from './hub';
import { closeWhenFlooded, dropWhenSilent } from './socket-guards';

const GREETING_WITHIN_MS = 10_000;
/** A device stores and redraws for each frame, so a rush comes in few. A lone change goes at once. */
const BETWEEN_FRAMES_MS = 50;
/** Signals can be lost, and tokens and door links run out, so every stream is looked over this often. */
export const SWEEP_EVERY_MS = 5000;

export function streamRoute({ app }: Router, services: Services): void {
  const hub = new StreamHub(services, () => sleep(BETWEEN_FRAMES_MS, undefined, { ref: false }));
  const sweeper = setInterval(() => void hub.sweep(), SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    hub.close();
  });

  app.get<{ Params: { eventId: string } }>('/events/:eventId/stream', { websocket: true }, (socket, request) => {
    const deadline = setTimeout(() => socket.close(streamClose.signedOut), GREETING_WITHIN_MS).unref();
    dropWhenSilent(socket);
    closeWhenFlooded(socket);
    socket.once('message', (data: Buffer) => {
      clearTimeout(deadline);
      void hub.greet(socket, request.params.eventId, data.toString());
    });
  });
}
