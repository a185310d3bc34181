import { deleteIntents, walkInIntents } from '@guestlist/domain';
import { expect, test } from 'vitest';
import type { Device } from '../simulation/world/device';
import { HOUR, type World } from '../simulation/world/world';
import { openVenue } from './venue';

const DAY = 24 * HOUR;
const holdsList = ({ disk }: Device) => [...disk.records.keys()].some((key) => key.includes('/list/'));
const handIns = async (world: World) => (await world.ask('GET', '/hand-ins')).handIns;
const decide = (world: World, { userId, upTo }, decision: string) =>
  world.ask('POST', `/hand-ins/${userId}`, { decision, upTo });

test("a temporary receptionist's offline work reaches the producer next morning, with its door times", async () => {
  const { staff, checkIn, submit, timeline, pass, ids, world, entries, counts } = await openVenue();
  const { app, device, wire } = await staff('Rita', 'door');
  await checkIn(app, ids[0]);
  await pass();
  wire.state = 'offline';
  await checkIn(app, ids[1], ids[2]);
  await submit(app, walkInIntents({ id: world.dice.id(), name: 'Ana', companions: [] }));
  app.kill();
  timeline.skip(14 * HOUR);
  wire.reconnect();
  const reopened = await device.launch();
  await pass();
  expect(reopened.state).toMatchObject({ accessEnded: true, list: undefined, pending: 0, handedIn: 4 });
  expect(holdsList(device)).toBe(false);
  expect((await counts()).present).toBe(1);
  expect((await world.ask('GET', '/devices')).devices).toMatchObject([{ state: 'ended_shift', mayHoldWork: false }]);

  const [held] = await handIns(world);
  expect(held).toMatchObject({ displayName: 'Rita', operations: 4, checkIns: 3, walkIns: 1 });
  expect(await decide(world, held, 'accept')).toEqual({ applied: 4, refused: 0, waiting: 0 });
  expect((await entries()).map(({ by, at }) => `${by} ${at.slice(11, 16)}`)).toEqual(Array(4).fill('Rita 22:00'));
  wire.reconnect();
  await pass();
  expect(await handIns(world)).toEqual([]);
});

test("a removed producer's work is accepted with a receptionist's rights, and rejected work stays out", async () => {
  const { staff, checkIn, submit, pass, ids, world, counts } = await openVenue();
  const [bruno, rita] = [await staff('Bruno', 'producer'), await staff('Rita')];
  for (const [index, { app, wire, user }] of [bruno, rita].entries()) {
    wire.state = 'offline';
    await checkIn(app, ids[index]);
    if (app === bruno.app) await submit(app, deleteIntents(app.state.list!, [ids[9]]));
    await world.ask('DELETE', `/staff/${user.id}`);
    wire.reconnect();
    await pass();
  }
  const [first, second] = await handIns(world);
  expect(await decide(world, first, 'accept')).toEqual({ applied: 1, refused: 1, waiting: 0 });
  await decide(world, second, 'reject');
  rita.wire.reconnect();
  await pass();
  expect(await handIns(world)).toEqual([]);
  expect(await counts()).toMatchObject({ total: 61, present: 1 });
});

test('a receipt reads nothing, cannot be altered, and runs out 30 days after access did', async () => {
  const { staff, checkIn, timeline, pass, ids, world } = await openVenue();
  const { app, device, wire } = await staff('Rita', 'door');
  const [[, stored]] = await device.disk.read('receipts/');
  const { secret } = JSON.parse(stored);
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${secret}` };
  const post = (given: string) =>
    world.server.answer({ method: 'POST', url: '/hand-ins', headers, body: `{"secret":"${given}","operations":[]}` });
  expect(await post(secret)).toEqual({ status: 204, body: '' });
  expect((await post(`a${secret}`))?.status).toBe(404);
  const read = await world.server.answer({ method: 'GET', url: `/events/${world.eventId}/guests`, headers });
  expect(read?.status).toBe(401);

  wire.state = 'offline';
  await checkIn(app, ids[1]);
  timeline.skip(30 * DAY + 11 * HOUR);
  expect((await post(secret))?.status).toBe(204);
  timeline.skip(HOUR);
  wire.reconnect();
  await pass();
  expect(await handIns(world)).toEqual([]);
  expect(app.state).toMatchObject({ pending: 1, handedIn: 0 });
});

test('an expired sign-in keeps the list and the queue, which goes out at the next sign-in', async () => {
  const { staff, checkIn, timeline, pass, ids, world, entries } = await openVenue();
  const { app, user, wire } = await staff('Bruno', 'producer');
  wire.state = 'offline';
  await checkIn(app, ids[1]);
  timeline.skip(31 * DAY);
  wire.reconnect();
  await pass();
  expect(app.client.session.state.getState().expired).toBe(true);
  expect(app.state).toMatchObject({ complete: true, pending: 1 });
  await timeline.wait(app.client.session.begin(await world.signIn(user)));
  await pass();
  expect(await entries()).toMatchObject([{ by: 'Bruno' }]);
});

test("work queued at sign-out never goes out under the next user's name", async () => {
  const { staff, checkIn, timeline, pass, ids, world, entries } = await openVenue();
  const { app, device, wire, user } = await staff('Rita');
  wire.state = 'offline';
  await checkIn(app, ids[1]);
  expect(await timeline.wait(app.client.unsentWork())).toEqual(new Map([[world.eventId, 1]]));
  await timeline.wait(app.client.signOut());
  expect(holdsList(device)).toBe(false);

  await timeline.wait(app.client.session.begin(await world.signIn(await world.hire('Bruno'))));
  wire.reconnect();
  app.show();
  await pass();
  expect(app.state).toMatchObject({ complete: true, pending: 0, counts: { present: 0 } });
  expect(await handIns(world)).toMatchObject([{ displayName: 'Rita', checkIns: 1 }]);

  await timeline.wait(app.client.session.begin(await world.signIn(user)));
  await pass();
  expect(await entries()).toMatchObject([{ by: 'Rita' }]);
  expect(await handIns(world)).toEqual([]);
});

test('ending a shift wipes the list only once everything is delivered', async () => {
  const { staff, checkIn, timeline, pass, ids, counts } = await openVenue();
  const { app, device, wire } = await staff('Rita');
  wire.state = 'silent';
  await checkIn(app, ids[1], ids[2]);
  expect(await timeline.wait(app.event.endShift())).toEqual({ status: 'unsent', unsent: 2 });
  expect(app.state.counts.present).toBe(2);

  wire.state = 'up';
  expect(await timeline.wait(app.event.endShift())).toEqual({ status: 'ended' });
  wire.reconnect();
  await pass(30_000);
  expect((await counts()).present).toBe(2);
  expect(app.state).toMatchObject({ shiftEnded: true, list: undefined, pending: 0 });
  expect(holdsList(device)).toBe(false);

  app.show();
  await pass();
  expect(app.state).toMatchObject({ shiftEnded: false, pending: 0, counts: { present: 2 } });
});

test("two tabs share a queue: a closed tab's work goes out once, and signing out reaches both", async () => {
  const { staff, checkIn, timeline, pass, ids, entries } = await openVenue();
  const { app: first, device, wire } = await staff('Rita');
  const second = await device.launch();
  wire.state = 'offline';
  await checkIn(first, ids[1]);
  await checkIn(second, ids[2]);
  await pass();
  expect([first, second].map(({ state }) => state.pending)).toEqual([2, 2]);
  first.kill();
  wire.state = 'up';
  await pass(30_000);
  expect(await entries()).toHaveLength(2);

  const third = await device.launch();
  await timeline.wait(third.client.signOut());
  await pass();
  expect(second.isSignedIn).toBe(false);
  expect(holdsList(device)).toBe(false);
});
