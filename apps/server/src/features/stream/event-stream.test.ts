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

test('only a reader that asks gets patches, and a link gets none of what it is not shown', async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const { companions } = await producer.addGuest(eventId, 'Turma', {}, Array(20).fill(undefined));
  const stream = new EventStream(eventId, server.services, () => Promise.resolve());
  const got = [];
  const sizesIn = ({ guests, patches = [] }) => ({
    whole: guests.map((party) => party.companions.length),
    patched: patches.map(({ party }) => party.companions.length),
  });
  const socket = { send: (frame) => got.push(sizesIn(JSON.parse(frame).at(-1).changes)) };
  stream.subscribers.add({ viewer: { role: 'receptionist' }, socket });
  stream.subscribers.add({ viewer: { role: 'receptionist' }, socket, takesPatches: true });
  stream.subscribers.add({ viewer: { role: 'client' }, socket, takesPatches: true });
  await stream.catchUp();
  await producer.checkIn(eventId, companions[7].id);
  await stream.catchUp();
  expect(got).toEqual([
    { whole: [20], patched: [] },
    { whole: [], patched: [1] },
    { whole: [], patched: [] },
  ]);
});
