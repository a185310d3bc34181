import { walkInIntents } from '@guestlist/domain';
import { expect, test, vi } from 'vitest';
import { revokeSessions } from '../../apps/server/src/core/accounts/revocations';
import { admit } from '../../apps/server/src/core/events/memberships';
import { App, type Device } from '../simulation/world/device';
import { openVenue } from './venue';

const onDisk = ({ disk }: Device) => [...disk.records.values()].join();

/** A phone with the list, one walk-in that has landed and one that is unsent. It is offline. */
async function phoneWithWork(role: 'producer' | 'receptionist' | 'door' = 'receptionist') {
  const venue = await openVenue(5);
  const { world, submit, pass } = venue;
  const phone = await venue.staff('Rita', role);
  const walkIn = (name: string) => submit(phone.app, walkInIntents({ id: world.dice.id(), name, companions: [] }));
  await walkIn('Landed Walker');
  await pass();
  phone.wire.state = 'offline';
  await walkIn('Unsent Walker');
  const names = { list: venue.guests[1].name, landed: 'Landed Walker', unsent: 'Unsent Walker' };
  const kept = () => Object.keys(names).filter((key) => onDisk(phone.device).includes(names[key]));
  const lapse = () =>
    world.server.services.db
      .updateTable('sessions')
      .set({ expiresAt: new Date(world.timeline.now - 1) })
      .execute();
  return { ...venue, ...phone, kept, lapse };
}

type Phone = Awaited<ReturnType<typeof phoneWithWork>>;

const situations: Record<string, (phone: Phone) => unknown> = {
  'on screen': () => undefined,
  'not open': ({ app, device }) => (app.kill(), new App(device)),
  'on screen, with a lapsed sign-in': ({ lapse }) => lapse(),
  'left by someone who signed out': ({ app, timeline }) => timeline.wait(app.client.signOut()),
};

for (const [situation, arrange] of Object.entries(situations)) {
  test.each([
    ['removal', ({ world, user }: Phone) => world.ask('DELETE', `/staff/${user.id}`), ['landed', 'unsent']],
    ['erasure', ({ world }: Phone) => world.ask('POST', '/erasure'), []],
    ['deletion', ({ world }: Phone) => world.ask('DELETE', ''), []],
  ])(`%s reaches an event that is ${situation}`, async (ending, end, stays) => {
    const phone = await phoneWithWork();
    const { world, wire, pass, counts } = phone;
    await arrange(phone);
    await pass();
    await end(phone);
    wire.state = 'up';
    await pass(70_000);
    expect(phone.kept()).toEqual(stays);
    if (ending === 'deletion') return;
    const [held] = (await world.ask('GET', '/hand-ins')).handIns;
    expect((await counts()).walkIns + (held?.walkIns ?? 0)).toBe(2);
  });
}

test('erasing one person reaches a list that is not open', async () => {
  const { staff, guests, world, pass } = await openVenue(5);
  const { app, device } = await staff('Rita');
  app.kill();
  await world.timeline.wait(new App(device).client.ready);
  await pass();
  await world.ask('POST', `/people/${guests[1].id}/erasure`);
  await pass(20_000);
  expect(guests.map(({ name }) => onDisk(device).includes(name))).toEqual([true, false, true, true, true]);
});

test.each(['in use', 'lapsed'])(
  'revoking a session that is %s wipes the list and keeps earlier work',
  async (state) => {
    const { app, user, wire, world, timeline, pass, kept, lapse, counts } = await phoneWithWork('producer');
    if (state === 'lapsed') await lapse();
    await counts();
    await revokeSessions(world.server.services.db, { userId: user.id });
    wire.reconnect();
    await pass();
    expect(app.client.session.state.getState()).toMatchObject({ user: undefined, revoked: true });
    expect(kept()).toEqual(['landed', 'unsent']);
    await timeline.wait(app.client.session.begin(await world.signIn(user)));
    await pass();
    expect((await counts()).walkIns).toBe(2);
  },
);

test("a signed-out producer's work is handed in once they are off the event", async () => {
  const { app, user, wire, world, timeline, pass } = await phoneWithWork('producer');
  await timeline.wait(app.client.signOut());
  await world.ask('DELETE', `/staff/${user.id}`);
  wire.reconnect();
  await pass();
  expect((await world.ask('GET', '/hand-ins')).handIns).toMatchObject([{ displayName: 'Rita', walkIns: 1 }]);
});

test('unsent work outlasts a restore that loses its event', async () => {
  const { world, wire, pass, kept } = await phoneWithWork();
  await world.server.services.db.deleteFrom('events').execute();
  wire.reconnect();
  await pass(30_000);
  expect(kept()).toEqual(['landed', 'unsent']);
});

test('someone who is put back on the event is no longer told that their access has ended', async () => {
  const { app, user, device, wire, world, pass } = await phoneWithWork();
  app.kill();
  await world.ask('DELETE', `/staff/${user.id}`);
  wire.state = 'up';
  const reopened = new App(device);
  await pass();
  expect(reopened.state.ending).toBe('removed');
  await admit(world.server.services.db, world.eventId, user.id, 'receptionist');
  await pass(20_000);
  expect(reopened.state).toMatchObject({ ending: undefined, list: undefined });
});

test('a stored list opens offline once storage can be read again, and is among the events', async () => {
  const { app, device, timeline, world } = await phoneWithWork();
  app.kill();
  const reopened = new App(device);
  await timeline.wait(reopened.client.ready);
  const reading = vi.spyOn(device.disk, 'read').mockRejectedValue(new Error('The connection was lost'));
  await timeline.wait(reopened.event.sync());
  expect(reopened.state).toMatchObject({ list: undefined, storageFailed: true });
  reading.mockRestore();
  await timeline.wait(reopened.event.sync());
  expect(reopened.state).toMatchObject({ complete: true, pending: 2, counts: { walkIns: 2 } });
  expect(reopened.client.directory.state.getState().events).toMatchObject([{ id: world.eventId }]);
});

test.each(['on screen', 'not open'])(
  "deletion takes a link user's own edits from an event that is %s",
  async (where) => {
    const { staff, submit, world, pass } = await openVenue(5);
    const startsAt = world.timeline.now + 3_600_000;
    await submit((await staff('Paula', 'producer')).app, [{ kind: 'event.edit', changes: { startsAt } }]);
    const device = world.newDevice();
    const app = await device.launch(await world.joinByLink('client'));
    const { wire } = device;
    await pass();
    wire.state = 'offline';
    const party = { id: world.dice.id(), name: 'Unsent Cousin', companions: [] };
    await submit(app, [{ kind: 'party.add', party, origin: 'client' }]);
    await situations[where]({ app, device } as Phone);
    await pass();
    expect(onDisk(device)).toContain(party.name);
    await world.ask('DELETE', '');
    wire.state = 'up';
    await pass(70_000);
    expect(onDisk(device)).not.toContain(party.name);
  },
);
