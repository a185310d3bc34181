import { unansweredDevices } from '@guestlist/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { MINUTE } from '../simulation/world/world';
import { openVenue } from './venue';

test('the producer sees a device get ready, hold work, fall silent, be written off, return and end', async () => {
  const { staff, checkIn, timeline, pass, ids, world } = await openVenue();
  const { app, wire, user } = await staff('Rita', 'door');
  const seen = async () => (await world.ask('GET', '/devices')).devices[0];
  expect(await seen()).toMatchObject({
    displayName: 'Rita',
    readyOffline: true,
    state: 'on_shift',
    mayHoldWork: false,
  });

  wire.loses = ({ url }) => url.endsWith('/operations');
  await checkIn(app, ids[1], ids[2]);
  await pass(16_000);
  expect(await seen()).toMatchObject({ waiting: 2, silent: false, mayHoldWork: true });

  wire.state = 'offline';
  await pass(MINUTE);
  const { deviceId, heardAt } = await seen();
  await world.server.stop();
  await world.server.start();
  expect(await seen()).toMatchObject({ waiting: 2, silent: true, heardAt });
  await world.ask('POST', `/devices/${deviceId}/users/${user.id}/write-off`);
  expect(await seen()).toMatchObject({ state: 'written_off', mayHoldWork: false });

  wire.loses = () => false;
  wire.reconnect();
  await pass();
  expect(await seen()).toMatchObject({ deviceId, state: 'on_shift', waiting: 0, mayHoldWork: false });
  await timeline.wait(app.event.endShift());
  await pass(2 * MINUTE);
  expect(await seen()).toMatchObject({ state: 'ended_shift', silent: false, mayHoldWork: false });
});

test('an idle device is heard from with no write to the database', async () => {
  const { staff, timeline, pass, world } = await openVenue();
  await staff('Rita');
  const rowVersions = async () => (await sql`select xmin::text from devices`.execute(world.server.services.db)).rows;
  const before = await rowVersions();
  await pass(5 * MINUTE);
  const [{ heardAt }] = (await world.ask('GET', '/devices')).devices;
  expect(timeline.now - heardAt).toBeLessThanOrEqual(15_000);
  expect(await rowVersions()).toEqual(before);
});

test("the producer's own phone, put away with nothing to send, holds back only another producer's report", async () => {
  const { staff, pass, world } = await openVenue();
  const { wire, user } = await staff('Bruno', 'producer');
  wire.state = 'offline';
  await pass(MINUTE);
  expect(await world.server.services.devices.list(world.eventId, user.id)).toMatchObject([
    { silent: true, mayHoldWork: false },
  ]);
  expect((await world.ask('GET', '/devices')).devices).toMatchObject([{ mayHoldWork: true }]);
});

test('a roll call is answered at once, except by a phone that lost its signal a moment ago', async () => {
  const { staff, pass, world } = await openVenue();
  await staff('Rita');
  (await staff('Beto')).wire.state = 'offline';
  await pass();
  const { askedAt } = await world.ask('POST', '/devices/roll-call');
  await pass(1000);
  const { devices } = await world.ask('GET', '/devices');
  expect(unansweredDevices(devices, askedAt)).toMatchObject([{ displayName: 'Beto', silent: false }]);
});
