import assert from 'node:assert/strict';
import { everyoneIn, hasAttended, isListed, type Operation, type Party } from '@guestlist/domain';
import { recount } from './recount';
import type { App, Device } from './world/device';
import type { World } from './world/world';

const comparable = (parties: Iterable<Party>): unknown =>
  JSON.parse(JSON.stringify([...parties].sort((a, b) => (a.id < b.id ? -1 : 1))));

/** A restore takes back edits to the list, but nothing that says who exists or who came. */
const mustSurviveRestore = ({ kind }: Operation): boolean => kind === 'people.merge' || !kind.startsWith('people.');

/** Throws unless everything holds that must hold once the faults have stopped. Returns what the event came to. */
export async function verdict(world: World, apps: App[], devices: Device[], madeBeforeRestore: Set<Operation>) {
  const { guests, setup } = (await world.ask('GET', '/guests')) as { guests: Party[]; setup: unknown };
  const counts = await world.ask('GET', '/counts');
  const operations = world.server.services.db.selectFrom('operations').selectAll();
  const log = await operations.orderBy('version').orderBy('position').execute();

  for (const [index, { state }] of apps.entries()) {
    const { pending, complete, connection, storageFailed } = state;
    const healthy = { pending: 0, complete: true, connection: 'live', storageFailed: false };
    assert.deepEqual({ pending, complete, connection, storageFailed }, healthy, `App ${index} has not come to rest`);
    assert.deepEqual(comparable(state.list!.parties()), comparable(guests), `App ${index} differs from the server`);
    assert.deepEqual(JSON.parse(JSON.stringify(state.setup)), setup, `App ${index} differs from the server's setup`);
    assert.deepEqual(state.counts, counts, `App ${index} differs from the server's counters`);
  }

  const people = guests.flatMap(everyoneIn);
  const entryIds = people.flatMap(({ entries }) => entries.map(({ id }) => id));
  for (const { saved, noticesShown } of devices) {
    for (const operation of saved) {
      const { deviceOpId: id, kind } = operation;
      const isApplied = log.some((row) => row.id === id && row.outcome.status === 'applied');
      const isTakenBack = madeBeforeRestore.has(operation) && !mustSurviveRestore(operation);
      assert.ok(isApplied || isTakenBack || noticesShown.has(id), `Lost in silence: ${JSON.stringify(operation)}`);
      if (kind !== 'attendance') continue;
      assert.equal(entryIds.filter((each) => each === id).length, 1, `Not there once: ${JSON.stringify(operation)}`);
    }
  }
  const savedEntries = devices.flatMap(({ saved }) => saved).filter(({ kind }) => kind === 'attendance');
  assert.equal(entryIds.length, savedEntries.length, 'The log holds entries that no device said were saved');

  const { total, present, left, notArrived, walkIns } = counts;
  const applied = log.filter(({ outcome }) => outcome.status === 'applied');
  assert.deepEqual({ total, present, left, notArrived, walkIns }, recount(applied), 'The counters fail the recount');
  const attended = people.filter(isListed).filter(hasAttended).length;
  assert.equal(attended, present + left, 'The counters differ from the rows');
  return { counts, log: log.map(({ id, version, outcome, receivedAt }) => [id, version, outcome.status, receivedAt]) };
}
