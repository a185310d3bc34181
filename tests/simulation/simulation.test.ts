import { everyoneIn, type Changes, type Party } from '@guestlist/domain';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { KeptWork } from '../../packages/client/src/outbox/kept-work';
import { ReplicaDisk } from '../../packages/client/src/replica/replica-disk';
import { simulate } from './simulate';
import { openWorldDatabase, VirtualServer } from './world/virtual-server';

const database = await openWorldDatabase();
afterAll(() => database.close());
afterEach(() => vi.restoreAllMocks());

test.each([2, 3, 152, 254, 299, 445])('seed %i loses nothing and doubles nothing', async (seed) => {
  expect((await simulate(database, seed)).log.length).toBeGreaterThan(50);
});

test('a seed always plays out the same', async () => {
  expect(await simulate(database, 1)).toEqual(await simulate(database, 1));
});

async function simulateSeveral() {
  for (const seed of [1, 2, 3, 4]) await simulate(database, seed);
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
  await expect(simulateSeveral()).rejects.toThrow(/^Seed \d failed/);
});

test('it catches planted devices that send nothing again after a restore', async () => {
  vi.spyOn(KeptWork.prototype, 'resendAfterReset').mockReturnValue({});
  await expect(simulateSeveral()).rejects.toThrow(/^Seed \d failed/);
});

test('it catches a planted device that says "saved" and stores nothing', async () => {
  vi.spyOn(ReplicaDisk.prototype, 'save').mockResolvedValue(true);
  await expect(simulateSeveral()).rejects.toThrow(/^Seed \d failed/);
});
