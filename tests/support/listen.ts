import type { ApiUser } from '@guestlist/server/testing';
import { WebSocket } from 'ws';

/** Opens an event's stream as a user, and keeps all that it says as text. */
export async function listen(user: ApiUser, eventId: string) {
  const socket = new WebSocket(`${user.url.replace('http', 'ws')}/events/${eventId}/stream`);
  let heard = '';
  socket.on('open', () => socket.send(JSON.stringify({ token: user.grant?.token })));
  socket.on('message', (data: Buffer) => (heard += data.toString()));
  await new Promise((resolve) => socket.once('message', resolve).once('close', resolve));
  return { heard: () => heard, isOpen: () => socket.readyState === socket.OPEN };
}
