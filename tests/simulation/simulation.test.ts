import { MemoryStorage } from '@guestlist/client/testing';
import { everyoneIn, rules, type Changes, type Party } from '@guestlist/domain';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { VenueOutbox } from '../../apps/server/src/features/venue/laptop/outbox';
import { KeptWork } from '../../packages/client/src/outbox/kept-work';
import { ReplicaDisk } from '../../packages/client/src/replica/replica-disk';
import { generators } from './generators';
import { simulate } from './simulate';
import type { PromiseName } from './verdict';
import { openWorldDatabase, VirtualServer } from './world/virtual-server';

const database = await openWorldDatabase();
const laptopDatabase = await openWorldDatabase();
afterAll(() => Promise.all([database.close(), laptopDatabase.close()]));
afterEach(() => vi.restoreAllMocks());

const KINDS = rules.map(({ kind }) => kind).sort();
const FEWEST_SEEDS = 6;
const MOST_SEEDS = 20;

test('every kind of operation has a generator', () => {
  expect(Object.keys(generators).sort(), 'Add one to tests/simulation/generators.ts').toEqual(KINDS);
});

test('nothing is lost or doubled, over nights that see every kind, an import, an erasure and a revoked link', async () => {
  const unseen = new Set<string>([...KINDS, 'imported', 'erased', 'revoked']);
  for (let seed = 1; seed <= FEWEST_SEEDS || (unseen.size > 0 && seed <= MOST_SEEDS); seed++) {
    const { broken, log, ...others } = await simulate(database, seed);
    expect(broken, `npm run simulate -- --from ${seed} --seeds 1`).toEqual({});
    for (const { kind, status } of log) if (status === 'applied') unseen.delete(kind);
    for (const [what, count] of Object.entries(others)) if (count) unseen.delete(what);
  }
  expect([...unseen]).toEqual([]);
}, 400_000);

test('nothing is lost or doubled when half of the doors use a laptop at the venue', async () => {
  for (const seed of [1, 18, 61]) {
    const { broken } = await simulate(database, seed, laptopDatabase);
    expect(broken, `npm run simulate -- --laptop --from ${seed} --seeds 1`).toEqual({});
  }
});

test('a seed always plays out the same', async () => {
  expect(await simulate(database, 1)).toEqual(await simulate(database, 1));
});

/** A planted bug must break the very promise that it is against. A crash does not count, and fails the test. */
async function expectToBreak(promise: PromiseName, secondDatabase?: typeof database) {
  const broken: string[] = [];
  for (let seed = 1; seed <= FEWEST_SEEDS && !broken.includes(promise); seed++) {
    broken.push(...Object.keys((await simulate(database, seed, secondDatabase)).broken));
  }
  expect(broken).toContain(promise);
}

test('it catches a planted cursor on the time of the last update', async () => {
  const updatedAt = (party: Party) =>
    Math.max(
      ...everyoneIn(party).flatMap(({ createdAt, deletedAt = 0, entries, edits = {} }) => [
        createdAt,
        deletedAt,
        ...[...entries, ...Object.values(edits)].map(({ at }) => at),
      ]),
    );
  const lastSyncs = new Map<string, number>();
  // oxlint-disable-next-line typescript/unbound-method -- It is called on the instance below.
  const { answer } = VirtualServer.prototype;
  vi.spyOn(VirtualServer.prototype, 'answer').mockImplementation(async function (this: VirtualServer, request) {
    const reply = await answer.call(this, request);
    if (reply?.status !== 200 || !request.url.includes('/guests')) return reply;
    const changes = JSON.parse(reply.body) as Changes;
    const lastSync = changes.reset ? 0 : (lastSyncs.get(request.headers.authorization!) ?? 0);
    lastSyncs.set(request.headers.authorization!, changes.now);
    const guests = changes.guests.filter((party) => updatedAt(party) > lastSync);
    return { ...reply, body: JSON.stringify({ ...changes, guests }) };
  });
  await expectToBreak('devices agree with the server');
});

test('it catches planted devices that send nothing again after a restore', async () => {
  vi.spyOn(KeptWork.prototype, 'resendAfterReset').mockReturnValue({});
  await expectToBreak('each check-in is there once');
});

test('it catches a planted laptop that sends nothing again after home is restored', async () => {
  vi.spyOn(VenueOutbox.prototype, 'resendAll').mockResolvedValue();
  await expectToBreak('each check-in is there once', laptopDatabase);
});

test('it catches a planted device that says "saved" and stores nothing', async () => {
  vi.spyOn(ReplicaDisk.prototype, 'save').mockResolvedValue(true);
  await expectToBreak('no change is lost in silence');
});

test('it catches a planted disk that gives back wrong tables, though every count is right', async () => {
  // oxlint-disable-next-line typescript/unbound-method -- It is called on the instance below.
  const { read } = MemoryStorage.prototype;
  vi.spyOn(MemoryStorage.prototype, 'read').mockImplementation(async function (this: MemoryStorage, prefix) {
    const records = await read.call(this, prefix);
    return records.map(([key, text]) => [
      key,
      key.includes('/list/') ? text.replaceAll('"table":"', '"table":"0') : text,
    ]);
  });
  await expectToBreak('devices reopen offline with the same list');
});
