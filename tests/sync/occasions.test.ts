import { checkInIntents, deleteIntents, intentsAt, inviteIntents, walkInIntents } from '@guestlist/domain';
import { expect, test } from 'vitest';
import { noticesOf, openVenue } from './venue';

/** A dinner to which the first three guests are invited, made after the last backup. */
async function openDinner() {
  const venue = await openVenue();
  const { staff, submit, pass, ids, world, timeline } = venue;
  const [paula, rita] = [await staff('Paula', 'producer'), await staff('Rita')];
  await world.server.backUp();
  const dinner = world.dice.id();
  const occasion = { id: dinner, name: 'Dinner', startsAt: timeline.now };
  await submit(paula.app, [{ kind: 'occasion.add', occasion }, ...inviteIntents(dinner, ids.slice(0, 3), true)]);
  await pass();
  const arrival = (id: string) => intentsAt(dinner, checkInIntents([{ id, entries: [] }]));
  return { ...venue, paula, rita, dinner, arrival, atDinner: () => world.ask('GET', `/counts?occasion=${dinner}`) };
}

test("an occasion's night outlives a restore, and its check-ins wait for the occasion to come back", async () => {
  const { paula, rita, dinner, arrival, atDinner, submit, pass, ids, world, counts } = await openDinner();
  const walkIn = intentsAt(dinner, walkInIntents({ id: world.dice.id(), name: 'Ana', companions: [] }));
  const main = await counts();
  await submit(rita.app, [...arrival(ids[1]), ...walkIn]);
  await pass();
  paula.wire.state = 'offline';
  await world.server.restore();
  await world.server.start();
  await pass(10_000);
  expect(rita.app.state).toMatchObject({ blocked: 3, notices: [] });
  paula.wire.reconnect();
  await pass(10_000);
  expect(await atDinner()).toMatchObject({ total: 4, present: 2, walkIns: 1 });
  expect(await counts()).toEqual(main);
});

test('of two doors at an occasion the later is told, and a producer who has seen the check-in can delete', async () => {
  const { paula, rita, arrival, atDinner, submit, pass, ids } = await openDinner();
  rita.wire.state = 'offline';
  await submit(paula.app, arrival(ids[1]));
  await pass();
  await submit(rita.app, arrival(ids[1]));
  rita.wire.reconnect();
  await pass();
  expect(noticesOf(rita.app)).toEqual([expect.stringMatching(/Already checked in .* by Paula/)]);
  await submit(paula.app, deleteIntents(paula.app.state.list!, [ids[1]]));
  await pass();
  expect(await atDinner()).toMatchObject({ total: 2, present: 0 });
});
