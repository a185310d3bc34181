import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { EventStream } from './event-stream';

const server = await startTestServer();
afterAll(() => server.stop());

test('a lone change goes at once, and those made in the rest after it share one frame', async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const [lia, rui, ana] = await Promise.all(['Lia', 'Rui', 'Ana'].map((name) => producer.addGuest(eventId, name)));
  let endRest;
  const stream = new EventStream(eventId, server.services, () => new Promise((resolve) => (endRest = resolve)));
  const frames = [];
  const send = (frame) => frames.push(JSON.parse(frame).map(({ personId }) => personId));
  stream.subscribers.add({ viewer: { role: 'receptionist' }, socket: { send } });
  await stream.catchUp();

  await producer.checkIn(eventId, lia.id);
  await stream.catchUp();
  const reads = [];
  for (const { id } of [rui, ana]) {
    await producer.checkIn(eventId, id);
    reads.push(stream.catchUp());
  }
  expect(frames).toEqual([[lia.id]]);
  endRest();
  await Promise.all(reads);
  expect(frames).toEqual([[lia.id], [rui.id, ana.id]]);
});
