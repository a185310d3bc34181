import { noticeText } from '@guestlist/client';
import { checkInIntents, editIntents, everyoneIn, letInAnywayIntents } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDevice, until } from '../support/device';

const server = await startTestServer();
afterAll(() => server.stop());
const producer = await server.signUp('Paula');

async function openLive(user, eventId, parts?) {
  const client = await startDevice(user, parts);
  onTestFinished(() => client.close());
  const event = client.event(eventId);
  event.watch();
  await until(event, (state) => state.complete && state.connection === 'live');
  return event;
}

test('a check-in shows at once, lands, and reaches another device by the stream', async () => {
  const eventId = await producer.createEvent();
  const { id } = await producer.addGuest(eventId, 'Marina Costa', {}, ['Lia Costa', undefined]);
  const door = await openLive(await producer.hire(eventId, 'Rita'), eventId);
  const desk = await openLive(producer, eventId);

  const saved = door.submit(checkInIntents(everyoneIn(door.state.getState().list.party(id))));
  expect(door.state.getState()).toMatchObject({ counts: { present: 3 }, pendingParties: new Set([id]) });
  expect((await saved).status).toBe('saved');
  expect((await until(door, (state) => state.pending === 0)).counts.present).toBe(3);
  const { list } = await until(desk, (state) => state.counts.present === 3);

  await desk.submit(letInAnywayIntents(list.person(id)));
  expect((await until(desk, (state) => state.pending === 0)).notices).toEqual([]);
});

test('a list of several pages arrives whole, and opens again from the device', async () => {
  const eventId = await producer.createEvent();
  await producer.addGuests(eventId, generateGuests(5000, 1));
  const first = await startDevice(producer);
  await first.event(eventId).sync();
  first.close();

  const network = { ...first.platform.network, fetch: () => Promise.reject(new Error('offline')) };
  const restarted = await startDevice(producer, { storage: first.platform.storage, network });
  onTestFinished(() => restarted.close());
  const state = await until(restarted.event(eventId), ({ opened }) => opened);
  expect(state).toMatchObject({ complete: true, counts: { total: 5000 } });
});

test('a bulk edit of several pages lands whole, with what others did meanwhile', async () => {
  const eventId = await producer.createEvent();
  await producer.addGuests(eventId, generateGuests(5000, 1));
  const merged = await producer.addGuest(eventId, 'Hugo Reis');
  const kept = await producer.addGuest(eventId, 'Hugo dos Reis');
  const desk = await openLive(producer, eventId);
  const { list, version } = desk.state.getState();
  const ids = [...list.parties()].map(({ id }) => id).filter((id) => id !== merged.id);

  await Promise.all([
    desk.submit(editIntents(ids, { table: 'Garden' }, version)),
    producer.apply(eventId, [{ kind: 'people.merge', keptId: kept.id, mergedId: merged.id }]),
    producer.checkIn(eventId, ids[0]),
  ]);
  await until(desk, ({ pending, counts }) => pending === 0 && counts.present === 1 && counts.total === 5001);
  expect(list.party(merged.id)).toBeUndefined();
  expect(new Set([...list.parties()].map(({ table }) => table))).toEqual(new Set(['Garden']));
});

test('a device that checked someone in second is told who was first', async () => {
  const eventId = await producer.createEvent();
  const { id } = await producer.addGuest(eventId, 'Hugo Reis');
  const client = await startDevice(await producer.hire(eventId, 'Rita'));
  onTestFinished(() => client.close());
  const door = client.event(eventId);
  await door.sync();
  await producer.checkIn(eventId, id, { at: '2025-03-01T22:05:00Z' });

  await door.submit(checkInIntents([door.state.getState().list.person(id)]));
  const { notices, setup, counts } = await until(door, (state) => state.pending === 0);
  expect(counts.present).toBe(1);
  expect(notices.map((notice) => noticeText(notice, setup, 'en'))).toEqual([
    'Hugo Reis · Already checked in at 19:05 by Paula',
  ]);
});

/** A live device that records the frames and the pulls that it gets. `alter` may rewrite a frame on its way. */
async function openWatched(user, eventId, alter = (frame) => frame) {
  const probe = await startDevice(user);
  probe.close();
  const real = probe.platform.network;
  const seen = { frames: [], pulls: 0 };
  const network = {
    ...real,
    fetch(url, init) {
      if (url.includes('/guests')) seen.pulls++;
      return real.fetch(url, init);
    },
    openSocket: (url, listener) =>
      real.openSocket(url, {
        ...listener,
        received(frame) {
          if (frame.includes('"changes"')) seen.frames.push(frame);
          listener.received(alter(frame));
        },
      }),
  };
  return { event: await openLive(user, eventId, { network }), seen };
}

test('a check-in in a party of 500 comes in a frame like that of a couple, and a patch that does not fit is pulled', async () => {
  const eventId = await producer.createEvent();
  const couple = await producer.addGuest(eventId, 'Marina Costa', {}, [undefined]);
  const large = await producer.addGuest(eventId, 'Turma', {}, Array(499).fill(undefined));
  const { event, seen } = await openWatched(producer, eventId);
  const misled = await openWatched(producer, eventId, (frame) =>
    JSON.stringify(JSON.parse(frame), (key, value) => (key === 'party' ? { ...value, companions: [] } : value)),
  );
  const { pulls } = seen;

  for (const [place, { id }] of [couple.companions[0], large.companions[300], large].entries()) {
    await producer.checkIn(eventId, id);
    for (const each of [event, misled.event]) await until(each, ({ counts }) => counts.present === place + 1);
  }
  expect(seen.pulls).toBe(pulls);
  expect(seen.frames.map(({ length }) => length < seen.frames[0].length * 1.5)).toEqual([true, true, true]);
  const stored = (await producer.guests(eventId)).find(({ id }) => id === large.id);
  for (const each of [event, misled.event]) expect(each.state.getState().list.party(large.id)).toEqual(stored);
});
