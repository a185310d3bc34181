import { walkInIntents } from '@guestlist/domain';
import { expect, test } from 'vitest';
import { openVenue } from './venue';

test('after a restore the devices bring every check-in back, and one on a lost walk-in waits for it', async () => {
  const { staff, submit, checkIn, pass, ids, world, entries, counts } = await openVenue();
  const [paula, rita, bruno] = [await staff('Paula', 'producer'), await staff('Rita'), await staff('Bruno')];
  await checkIn(rita.app, ids[0]);
  await pass();
  await world.server.backUp();
  const [walkIn, lateGuest] = [world.dice.id(), world.dice.id()];
  await submit(rita.app, walkInIntents({ id: walkIn, name: 'Ana', companions: [] }).slice(0, 1));
  await submit(paula.app, [
    { kind: 'party.add', party: { id: lateGuest, name: 'Rui', companions: [] }, origin: 'list' },
  ]);
  await checkIn(rita.app, ...ids.slice(1, 10));
  await pass();
  await checkIn(bruno.app, walkIn, lateGuest, ...ids.slice(10, 20));
  await pass();
  const before = await entries();

  rita.wire.state = 'offline';
  await world.server.restore();
  await world.server.start();
  await pass(10_000);
  expect(bruno.app.state).toMatchObject({ pending: 1, blocked: 1, counts: { present: 12 } });
  rita.wire.reconnect();
  await pass();
  expect(await entries()).toEqual(before);
  for (const { app } of [paula, rita, bruno]) {
    expect(app.state).toMatchObject({ pending: 0, notices: [], counts: await counts() });
  }
});

test('a merge made on the night outlives a restore, so the person still counts once', async () => {
  const { staff, submit, checkIn, pass, ids, world, counts } = await openVenue();
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  await world.server.backUp();
  await checkIn(rita.app, ids[1], ids[2]);
  await submit(paula.app, [{ kind: 'people.merge', keptId: ids[1], mergedId: ids[2] }]);
  await pass();
  await world.server.restore();
  await world.server.start();
  await pass(30_000);
  expect(await counts()).toMatchObject({ parties: ids.length - 1, present: 1 });
});

test('stream messages do not hide a restore from a device whose version has come round again', async () => {
  const { staff, checkIn, pass, ids, world } = await openVenue();
  const [rita, bruno] = [await staff('Rita'), await staff('Bruno')];
  await world.server.backUp();
  bruno.wire.state = 'offline';
  await checkIn(rita.app, ids[1]);
  await pass();
  rita.wire.loses = ({ url }) => url.includes('/guests');
  await world.server.restore();
  await world.server.start();
  bruno.wire.reconnect();
  for (const id of ids.slice(2, 6)) {
    await pass(4000);
    await checkIn(bruno.app, id);
  }
  rita.wire.loses = () => false;
  await pass(30_000);
  expect([rita, bruno].map(({ app }) => app.state.counts.present)).toEqual([5, 5]);
});

test('a phone whose shift has ended still brings its check-ins back, without loading the list', async () => {
  const { staff, checkIn, timeline, pass, ids, world, counts } = await openVenue();
  const { app, wire } = await staff('Rita');
  await world.server.backUp();
  await checkIn(app, ids[1], ids[2]);
  await timeline.wait(app.event.endShift());
  await world.server.restore();
  await world.server.start();
  wire.reconnect();
  await pass();
  expect((await counts()).present).toBe(2);
  expect(app.state).toMatchObject({ list: undefined, pending: 0 });
});

test('a check-in that is still waiting at the end of a shift is handed in, and stays held until it can apply', async () => {
  const { staff, submit, checkIn, timeline, pass, world, counts } = await openVenue();
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  await world.server.backUp();
  const id = world.dice.id();
  await submit(rita.app, walkInIntents({ id, name: 'Ana', companions: [] }).slice(0, 1));
  await pass();
  await checkIn(paula.app, id);
  await pass();
  rita.wire.state = 'offline';
  await world.server.restore();
  await world.server.start();
  await pass(10_000);
  expect(await timeline.wait(paula.app.event.endShift())).toEqual({ status: 'ended' });

  const [{ upTo }] = (await world.ask('GET', '/hand-ins')).handIns;
  const accept = () => world.ask('POST', `/hand-ins/${paula.user.id}`, { decision: 'accept', upTo });
  expect(await accept()).toEqual({ applied: 0, refused: 0, waiting: 1 });
  rita.wire.reconnect();
  await pass();
  expect(await accept()).toEqual({ applied: 1, refused: 0, waiting: 0 });
  expect((await counts()).present).toBe(1);
});

test("a door-link user whom the restore never heard of hands their night's work in", async () => {
  const { staff, checkIn, pass, ids, world, entries } = await openVenue();
  await world.server.backUp();
  const { app, user } = await staff('Rita', 'door');
  await checkIn(app, ids[1], ids[2]);
  await pass();
  const before = await entries();
  await world.server.restore();
  await world.server.start();
  await pass(10_000);
  await checkIn(app, ids[3]);
  await pass();
  expect(app.state).toMatchObject({ pending: 0, handedIn: 1, counts: { present: 3 } });

  const [{ upTo, ...held }] = (await world.ask('GET', '/hand-ins')).handIns;
  expect(held).toMatchObject({ displayName: 'Rita', checkIns: 3 });
  await world.ask('POST', `/hand-ins/${user.id}`, { decision: 'accept', upTo });
  expect(await entries()).toMatchObject([...before, { personId: ids[3], by: 'Rita' }]);
});

test('a walk-in counts again after a restore that lost their field, with a host that the server lacks', async () => {
  const { staff, submit, pass, world, counts } = await openVenue(5);
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  await world.server.backUp();
  const field = { id: world.dice.id(), label: 'Company', kind: 'text' as const, options: [], private: false };
  await submit(paula.app, [{ kind: 'field.add', field }]);
  await pass();
  const values = { [field.id]: 'Acme' };
  const companions = [{ id: world.dice.id(), values }];
  await submit(
    rita.app,
    walkInIntents({ id: world.dice.id(), name: 'Ana', hostId: world.dice.id(), values, companions }),
  );
  await pass();
  await world.server.restore();
  await world.server.start();
  await pass(30_000);
  expect(await counts()).toMatchObject({ walkIns: 2, present: 2 });
  expect(rita.app.state).toMatchObject({ pending: 0, notices: [] });
});
