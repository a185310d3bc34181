import type { Clock, Network } from './platform';

export const systemClock: Clock = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};

/** `fetch` and `WebSocket`, as browsers and React Native have them. */
export function standardNetwork(onReconnect: Network['onReconnect'], Socket: typeof WebSocket = WebSocket): Network {
  return {
    fetch: (url, init) => fetch(url, init),
    openSocket(url, handlers) {
      const socket = new Socket(url);
      socket.addEventListener('open', () => handlers.opened());
      socket.addEventListener('message', ({ data }) => handlers.received(String(data)));
      socket.addEventListener('close', ({ code }) => handlers.closed(code));
      // An error is always followed by a close.
      socket.addEventListener('error', () => undefined);
      return socket;
    },
    onReconnect,
  };
}
