import { checkInIntents, deleteIntents, findGuests, walkInIntents } from '@guestlist/domain';
import { expect, test } from 'vitest';
import { HOUR } from '../simulation/world/world';
import { noticesOf, openVenue } from './venue';

test('reopened offline two hours later, everything works, and on reconnect each operation lands once', async () => {
  const { staff, checkIn, timeline, pass, ids, guests, entries } = await openVenue();
  const { app, device, wire } = await staff('Rita');
  wire.state = 'offline';
  await checkIn(app, ids[1]);
  app.kill();
  timeline.skip(2 * HOUR);

  const reopened = await device.launch();
  expect(reopened.state).toMatchObject({ complete: true, pendingParties: new Set([ids[1]]), counts: { present: 1 } });
  expect(findGuests(reopened.state.list!, { query: guests[2].name }).partyIds()).toContain(ids[2]);
  await checkIn(reopened, ids[2]);

  wire.faults = { ...wire.faults, duplicate: 1 };
  wire.reconnect();
  await pass();
  expect(reopened.state).toMatchObject({ pending: 0, pendingParties: new Set(), counts: { present: 2 } });
  expect((await entries()).map(({ personId, at }) => [personId, at.slice(11, 16)])).toEqual([
    [ids[1], '22:00'],
    [ids[2], '00:00'],
  ]);
});

test('with a silent server a tap shows at once, live pauses within 10 s, and polling takes over at 15 s', async () => {
  const { staff, checkIn, pass, ids } = await openVenue();
  const [rita, bruno] = [await staff('Rita'), await staff('Bruno')];
  rita.wire.state = 'silent';
  rita.wire.streamsBlocked = true;
  void rita.app.submit(checkInIntents([rita.app.state.list!.person(ids[1])!]));
  expect(rita.app.state.counts.present).toBe(1);
  await pass(10_000);
  expect(rita.app.state).toMatchObject({ connection: 'paused', pending: 1 });

  rita.wire.state = 'up';
  await pass(30_000);
  expect(rita.app.state).toMatchObject({ connection: 'paused', pending: 0 });
  for (const id of ids.slice(2, 5)) {
    await checkIn(bruno.app, id);
    await pass(15_500);
    expect(rita.app.state.counts).toEqual(bruno.app.state.counts);
  }
});

test('a failed send is tried again after 2, 4, 8 and up to 60 seconds', async () => {
  const { staff, checkIn, pass, ids, timeline } = await openVenue();
  const { app, wire } = await staff('Rita');
  const tries: number[] = [];
  wire.loses = ({ url }) => !/\/(operations|server)$/.test(url) || tries.push(timeline.now) > 0;
  await checkIn(app, ids[1]);
  await pass(240_000);
  const waits = tries.slice(1).map((at, index) => (at - tries[index] - 8000) / 1000);
  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test("A's stream drops, B checks in 50, and A shows 50 on its return", async () => {
  const { staff, checkIn, pass, ids } = await openVenue();
  const [a, b] = [await staff('Rita'), await staff('Bruno')];
  a.wire.state = 'silent';
  await checkIn(b.app, ...ids.slice(0, 50));
  await pass();
  expect(a.app.state.counts.present).toBe(0);
  a.wire.state = 'up';
  await pass(12_000);
  expect(a.app.state).toMatchObject({ connection: 'live', counts: { present: 50 } });
});

test('of thirty queued operations the third is refused, the others land, and the refusal stays', async () => {
  const { staff, checkIn, submit, pass, ids, guests, counts } = await openVenue();
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  paula.wire.state = 'offline';
  await checkIn(rita.app, ids[59]);
  await checkIn(paula.app, ids[0], ids[1]);
  await submit(paula.app, deleteIntents(paula.app.state.list!, [ids[59]]));
  await checkIn(paula.app, ...ids.slice(2, 29));
  expect(paula.app.state.pending).toBe(30);
  paula.wire.reconnect();
  await pass();
  expect(await counts()).toMatchObject({ total: 61, present: 30 });

  paula.app.kill();
  const reopened = await paula.device.launch();
  expect(reopened.state.pending).toBe(0);
  expect(noticesOf(reopened)).toEqual([`${guests[59].name} · This person has checked in, so they were not deleted.`]);
  reopened.event.dismiss(reopened.state.notices[0].id);
  expect(noticesOf(reopened)).toEqual([]);
});

test('what depends on a refused walk-in is refused with it, and does not wait for ever', async () => {
  const { staff, submit, pass, world } = await openVenue();
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  const field = { id: world.dice.id(), label: 'Empresa', kind: 'choice' as const, options: ['Acme', 'Beta'] };
  await submit(paula.app, [{ kind: 'field.add', field }]);
  await pass();
  rita.wire.state = 'offline';
  await submit(paula.app, [{ kind: 'field.edit', fieldId: field.id, changes: { options: ['Beta'] } }]);
  const walkIn = { id: world.dice.id(), name: 'Ana', companions: [], values: { [field.id]: 'Acme' } };
  await submit(rita.app, walkInIntents(walkIn));
  await pass();
  rita.wire.reconnect();
  await pass();
  expect(rita.app.state).toMatchObject({ pending: 0, counts: { walkIns: 0 } });
  expect(noticesOf(rita.app)[0]).toBe('Ana · "Empresa" must be one of its options.');
});

test('a first sync cut halfway never passes for a whole list, and resumes where it stopped', async () => {
  const { world, pass } = await openVenue(2500);
  const device = world.newDevice();
  device.wire.streamsBlocked = true;
  device.wire.loses = ({ url }) => url.includes('since=');
  const app = await device.launch(await world.signIn(await world.hire('Rita')));
  await pass();
  expect(app.state).toMatchObject({ complete: false, counts: { parties: 2000 } });
  expect((await world.ask('GET', '/devices')).devices).toMatchObject([{ readyOffline: false }]);
  app.kill();

  device.wire.loses = ({ url }) => url.endsWith('/guests');
  const reopened = await device.launch();
  expect(reopened.state).toMatchObject({ complete: false, counts: { parties: 2000 } });
  await pass();
  expect(reopened.state).toMatchObject({ complete: true, counts: { parties: 2500 } });
});

test('a full disk is said, nothing is claimed saved, and the list is stored again once there is room', async () => {
  const { staff, checkIn, timeline, pass, ids, counts } = await openVenue();
  const [rita, bruno] = [await staff('Rita'), await staff('Bruno')];
  rita.device.disk.full = true;
  const submission = await timeline.wait(rita.app.submit(checkInIntents([rita.app.state.list!.person(ids[1])!])));
  expect(submission).toEqual({ status: 'not_saved' });
  expect(rita.app.state).toMatchObject({ storageFailed: true, pending: 0, counts: { present: 0 } });
  await checkIn(bruno.app, ids[2]);
  await pass();
  expect((await counts()).present).toBe(1);

  rita.device.disk.full = false;
  await pass(40_000);
  expect(rita.app.state.storageFailed).toBe(false);
  rita.app.kill();
  rita.wire.state = 'offline';
  expect((await rita.device.launch()).state.counts.present).toBe(1);
});
