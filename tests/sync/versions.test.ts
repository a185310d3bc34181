import { checkInIntents, PROTOCOL } from '@guestlist/domain';
import { startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startDevice, until } from '../support/device';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');

test('the server gives its protocol, and applies no part of an edit with a property that it does not know', async () => {
  expect(await server.nobody.must('GET', '/server')).toMatchObject({ protocol: PROTOCOL });
  const eventId = await producer.createEvent();
  const { id } = await producer.addGuest(eventId, 'Ana');
  const changes = { name: 'Bia', shoe: '38' };
  expect(await producer.apply(eventId, [{ kind: 'people.edit', personIds: [id], changes, seenVersion: 9 }])).toEqual([
    { status: 'refused', refusal: { code: 'invalid', field: 'changes.shoe' } },
  ]);
  expect(await producer.guests(eventId)).toMatchObject([{ name: 'Ana' }]);
});

test('a device that is newer than its server says so, and keeps its work until the server is updated', async () => {
  const eventId = await producer.createEvent();
  const { id } = await producer.addGuest(eventId, 'Ana');
  const realFetch = fetch;
  let isFirstRelease = true;
  vi.stubGlobal('fetch', (url: string, request?: RequestInit) =>
    isFirstRelease && url.endsWith('/server') ? Response.json({ product: 'guestlist' }) : realFetch(url, request),
  );
  onTestFinished(() => void vi.unstubAllGlobals());
  const door = (await startDevice(producer)).event(eventId);
  onTestFinished(door.watch());
  await until(door, ({ complete, serverOutdated }) => complete && serverOutdated);
  await door.submit(checkInIntents([{ id, entries: [] }]));
  await door.sync();
  expect(door.state.getState()).toMatchObject({ pending: 1, counts: { present: 1 } });
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ present: 0 });

  isFirstRelease = false;
  await door.sync();
  expect(door.state.getState()).toMatchObject({ pending: 0, serverOutdated: false });
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ present: 1 });
});
