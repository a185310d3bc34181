import type { WebSocket } from '@fastify/websocket';

const PROBE_EVERY_MS = 30_000;
/** A device sends 15. */
const FRAMES_PER_MINUTE = 120;
const POLICY_VIOLATION = 1008;

/** A phone that walks out of range closes nothing, so its socket is found by a probe that gets no answer. */
export function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const probe = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, PROBE_EVERY_MS).unref();
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(probe));
}

/** Every ping is answered, the protocol's own too, and the request rates see none of them. */
export function closeWhenFlooded(socket: WebSocket): void {
  let frames = 0;
  const renewal = setInterval(() => (frames = 0), 60_000).unref();
  function count(): void {
    if (++frames > FRAMES_PER_MINUTE) socket.close(POLICY_VIOLATION, 'too_fast');
    // It has not taken the hint.
    if (frames > 10 * FRAMES_PER_MINUTE) socket.terminate();
  }
  for (const frame of ['message', 'ping', 'pong']) socket.on(frame, count);
  socket.once('close', () => clearInterval(renewal));
}
