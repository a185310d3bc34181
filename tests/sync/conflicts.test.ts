import {
  checkOutIntents,
  deleteIntents,
  doorQuestions,
  editIntents,
  letInAnywayIntents,
  restoreIntents,
  undoIntents,
  walkInIntents,
} from '@guestlist/domain';
import { expect, test } from 'vitest';
import type { App } from '../simulation/world/device';
import { HOUR, MINUTE } from '../simulation/world/world';
import { noticesOf, openVenue, SEAT } from './venue';

const person = (app: App, id: string) => app.state.list!.person(id)!;

test.each([
  { earlier: 0, later: 0 },
  { earlier: HOUR, later: 0 },
  { earlier: 0, later: -HOUR },
])('of two offline check-ins the earlier stands though it syncs last, with clocks off by %o', async (errors) => {
  const { staff, checkIn, timeline, pass, ids, guests, entries } = await openVenue();
  const rita = await staff('Rita', 'receptionist', errors.earlier);
  const bruno = await staff('Bruno', 'receptionist', errors.later);
  for (const each of [rita, bruno]) {
    each.wire.state = 'offline';
    // After a restart, all that a phone has is its own clock and the error it measured.
    each.app.kill();
    timeline.skip(5 * MINUTE);
    each.app = await each.device.launch();
    await checkIn(each.app, ids[1]);
  }
  for (const { wire } of [bruno, rita]) {
    wire.reconnect();
    await pass();
  }
  expect(await entries()).toMatchObject([
    { by: 'Rita', stands: true },
    { by: 'Bruno', stands: false },
  ]);
  expect([rita, bruno].map(({ app }) => app.state.counts.present)).toEqual([1, 1]);
  expect(noticesOf(rita.app)).toEqual([]);
  expect(noticesOf(bruno.app)).toEqual([`${guests[1].name} · Already checked in at 19:05 by Rita`]);
});

test('a walk-in is registered, corrected and checked out, all offline', async () => {
  const { staff, submit, pass, counts, world } = await openVenue();
  const { app, wire } = await staff('Rita');
  const id = world.dice.id();
  wire.state = 'offline';
  await submit(app, walkInIntents({ id, name: 'Anna', companions: [] }));
  await submit(app, editIntents([id], { name: 'Ana' }, app.state.version));
  await submit(app, checkOutIntents([person(app, id)]));
  wire.reconnect();
  await pass();
  expect(await counts()).toMatchObject({ total: 62, present: 0, left: 1, walkIns: 1 });
  expect(app.state).toMatchObject({ pending: 0, notices: [] });
  expect(person(app, id).name).toBe('Ana');
});

test('a guest deleted while an offline phone checks them in comes back, marked for the producer', async () => {
  const { staff, submit, checkIn, pass, ids } = await openVenue();
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  rita.wire.state = 'offline';
  await checkIn(rita.app, ids[1]);
  await submit(paula.app, deleteIntents(paula.app.state.list!, [ids[1]]));
  await pass();
  rita.wire.reconnect();
  await pass();
  expect(paula.app.state.counts).toMatchObject({ total: 61, present: 1 });
  expect(doorQuestions(paula.app.state.list!)).toMatchObject([{ kind: 'revived', person: { id: ids[1] } }]);
  await submit(paula.app, restoreIntents([ids[1]]));
  expect(doorQuestions(paula.app.state.list!)).toEqual([]);
});

test.each([
  { answer: 'one person', present: 1 },
  { answer: 'two people', present: 2 },
])('two offline doors use one unnamed seat, and the producer says $answer', async ({ present }) => {
  const { staff, submit, checkIn, pass, counts, world } = await openVenue();
  const [paula, ...doors] = [await staff('Paula', 'producer'), await staff('Rita'), await staff('Bruno')];
  for (const { app, wire } of doors) {
    wire.state = 'offline';
    await checkIn(app, SEAT);
    await pass();
  }
  for (const { wire } of doors) wire.reconnect();
  await pass();
  const [{ second: entry }] = doorQuestions(paula.app.state.list!);
  const secondPersonId = present === 2 ? world.dice.id() : undefined;
  await submit(paula.app, [{ kind: 'seat.settle', personId: SEAT, entryId: entry.id, secondPersonId }]);
  await pass();
  expect(await counts()).toMatchObject({ present, walkIns: present - 1 });
  expect(doorQuestions(paula.app.state.list!)).toEqual([]);
});

test('an answer that another producer gave first takes no other work down with it', async () => {
  const { staff, submit, checkIn, pass, ids, world } = await openVenue();
  const [paula, pedro] = [await staff('Paula', 'producer'), await staff('Pedro', 'producer')];
  const spare = world.dice.id();
  await submit(paula.app, [{ kind: 'companion.add', guestId: ids[0], companion: { id: spare }, origin: 'list' }]);
  await checkIn(paula.app, SEAT);
  await submit(pedro.app, letInAnywayIntents(paula.app.state.list!.person(SEAT)!));
  await pass();
  const [{ second }] = doorQuestions(paula.app.state.list!);
  const answer = { kind: 'seat.settle', personId: SEAT, entryId: second.id } as const;
  paula.wire.state = 'offline';
  await submit(pedro.app, [answer]);
  await submit(paula.app, [{ ...answer, secondPersonId: spare }]);
  await submit(paula.app, editIntents([ids[0], spare], { table: '9' }, paula.app.state.version));
  await pass();
  paula.wire.reconnect();
  await pass();
  expect(paula.app.state.notices.flatMap(({ refusal }) => refusal?.code ?? [])).toEqual(['already_settled']);
  expect(pedro.app.state.list!.person(spare)!.table).toBe('9');
});

test('a wrong tap is undone after the real guest was let in elsewhere', async () => {
  const { staff, submit, checkIn, pass, ids, counts, entries } = await openVenue();
  const [rita, bruno] = [await staff('Rita'), await staff('Bruno')];
  await checkIn(rita.app, ids[1]);
  await pass();
  rita.wire.state = 'offline';
  await submit(bruno.app, letInAnywayIntents(person(bruno.app, ids[1])));
  await pass();
  await submit(rita.app, undoIntents(person(rita.app, ids[1])));
  rita.wire.reconnect();
  await pass();
  expect((await counts()).present).toBe(1);
  expect((await entries()).filter(({ stands }) => stands)).toMatchObject([{ by: 'Bruno' }]);
});

test('two producers edit different fields, and then the same field', async () => {
  const { staff, submit, pass, ids, guests } = await openVenue();
  const producers = [await staff('Paula', 'producer'), await staff('Bruno', 'producer')];
  async function editApart(...edits: object[]) {
    for (const { wire } of producers) wire.state = 'offline';
    for (const [index, { app }] of producers.entries()) {
      await submit(app, editIntents([ids[1]], edits[index], app.state.version));
      await pass();
    }
    for (const { wire } of producers.toReversed()) {
      wire.reconnect();
      await pass(12_000);
    }
    return producers.map(({ app }) => ({ ...app.state.list!.party(ids[1]), notices: noticesOf(app) }));
  }

  const both = { table: '9', notes: 'Vegan', notices: [] };
  expect(await editApart({ table: '9' }, { notes: 'Vegan' })).toMatchObject([both, both]);
  expect(await editApart({ table: '10' }, { table: '11' })).toMatchObject([
    { table: '11', notices: [`${guests[1].name} · Table: the later change made at 19:00 by Bruno was kept`] },
    { table: '11', notices: [] },
  ]);
});
