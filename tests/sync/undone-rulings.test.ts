import { checkOutIntents, doorQuestions, reversalOf, twoPeopleIntents } from '@guestlist/domain';
import { expect, test } from 'vitest';
import { openVenue, SEAT } from './venue';

/** Paula rules, and Pedro undoes it while offline. After a restore, the devices come back one at a time. */
async function openDesk() {
  const venue = await openVenue();
  const { staff, submit, pass, world, counts } = venue;
  const team = {
    paula: await staff('Paula', 'producer'),
    pedro: await staff('Pedro', 'producer'),
    rita: await staff('Rita'),
  };
  const { paula, pedro } = team;
  await world.server.backUp();
  return {
    ...venue,
    ...team,
    ruleAndUndo: async (ruling, meanwhile = async () => {}) => {
      const before = await counts();
      await submit(paula.app, ruling);
      await pass();
      expect((await counts()).total).not.toBe(before.total);
      await meanwhile();
      pedro.wire.state = 'offline';
      const line = { operation: paula.device.saved.at(-1)!, replaced: [] };
      await submit(pedro.app, reversalOf(pedro.app.state.list!, line, 0).intents);
      expect(pedro.app.state.counts.total).toBe(before.total);
      pedro.wire.reconnect();
      await pass();
    },
    expectSameAfterRestore: async (order: string) => {
      const before = await counts();
      for (const { wire } of Object.values(team)) wire.state = 'offline';
      await world.server.restore();
      await world.server.start();
      for (const name of order.split(' ')) {
        team[name].wire.reconnect();
        await pass(20_000);
      }
      expect(await counts()).toEqual(before);
      for (const { app } of Object.values(team)) expect(app.state).toMatchObject({ pending: 0, counts: before });
    },
  };
}

const ORDERS = ['paula pedro rita', 'paula rita pedro', 'pedro paula rita', 'rita pedro paula'];

test.each(ORDERS)('an undone merge stays undone after a restore: %s', async (order) => {
  const { ruleAndUndo, expectSameAfterRestore, checkIn, pass, ids, rita } = await openDesk();
  await ruleAndUndo([{ kind: 'people.merge', keptId: ids[1], mergedId: ids[2] }]);
  await checkIn(rita.app, ids[2]);
  await pass();
  await expectSameAfterRestore(order);
  expect([ids[1], ids[2]].map((id) => rita.app.state.list!.party(id)?.entries.length)).toEqual([0, 1]);
});

test.each(ORDERS)('an undone "two people" stays undone after a restore: %s', async (order) => {
  const { ruleAndUndo, expectSameAfterRestore, checkIn, submit, pass, world, paula, rita } = await openDesk();
  rita.wire.state = 'offline';
  for (const { app } of [paula, rita]) await checkIn(app, SEAT);
  rita.wire.reconnect();
  await pass();
  const secondId = world.dice.id();
  await ruleAndUndo(
    twoPeopleIntents(doorQuestions(paula.app.state.list!), () => secondId),
    () => submit(rita.app, checkOutIntents([rita.app.state.list!.person(secondId)!])),
  );
  await expectSameAfterRestore(order);
  expect(doorQuestions(paula.app.state.list!)).toHaveLength(1);
});
