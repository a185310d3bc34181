import { randomUUID } from 'node:crypto';
import { noticeText } from '@guestlist/client';
import { editIntents } from '@guestlist/domain';
import { startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDevice, until } from '../support/device';

const server = await startTestServer();
afterAll(() => server.stop());

test("a host's device follows its own parties past others' news, and is told who found no place", async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const hostId = randomUUID();
  await producer.apply(eventId, [{ kind: 'host.add', host: { id: hostId, name: 'Ana', quota: 3 } }]);
  const [kept, moved] = [
    await producer.addGuest(eventId, 'Lia', { hostId }),
    await producer.addGuest(eventId, 'Rui', { hostId }),
  ];
  const client = await startDevice(await producer.admitByLink(eventId, { hostId }));
  onTestFinished(() => client.close());
  const event = client.event(eventId);
  await event.sync();

  await producer.addGuest(eventId, 'Otto', { hostId });
  const companion = { id: randomUUID(), name: 'Theo' };
  await event.submit([{ kind: 'companion.add', guestId: kept.id, companion, origin: 'client' }]);
  const { notices, setup } = await until(event, (state) => state.notices.length > 0);
  expect(noticeText(notices[0], setup, 'en')).toMatch(/^Theo · The list is limited to 3 people/);

  event.watch();
  await until(event, (state) => state.counts.total === 3 && state.connection === 'live');
  await producer.checkIn(eventId, (await producer.addGuest(eventId, 'Stranger')).id);
  await producer.apply(eventId, editIntents([moved.id], { hostId: null }, 999));
  const { list } = await until(event, (state) => state.counts.total === 2);
  expect(new Set([...list.parties()].map(({ name }) => name))).toEqual(new Set(['Lia', 'Otto']));
});
