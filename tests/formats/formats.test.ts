import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { systemClock } from '@guestlist/client';
import { MemoryStorage } from '@guestlist/client/testing';
import { ApiUser, openTestDatabase, PASSWORD, startTestServer } from '@guestlist/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../../apps/server/src/app/restore-backup';
import { scratchFolder } from '../support/command';
import { startDevice, until } from '../support/device';

const fixtures = new URL('fixtures/', import.meta.url);

/** A server restored from a release's backup, and that release's device. `retype` edits the text of both first. */
async function reopen(name, retype = (text) => text) {
  const file = (each) => fileURLToPath(new URL(`${name}/${each}`, fixtures));
  const { at, eventId, login, guests, counts, pending } = JSON.parse(fs.readFileSync(file('expected.json'), 'utf8'));
  const elapsed = Date.now() - at;
  const now = () => Date.now() - elapsed;

  const database = await openTestDatabase();
  const scratch = scratchFolder();
  onTestFinished(() => scratch.remove());
  const backup = `${scratch.path}/backup.gz`;
  fs.writeFileSync(backup, gzipSync(retype(gunzipSync(fs.readFileSync(file('server.backup.gz'))).toString())));
  await restoreBackup(database.db, backup);
  const server = await startTestServer({}, { open: async () => database, now });
  onTestFinished(() => server.stop());
  const producer = new ApiUser(server.url, await server.nobody.must('POST', '/session', { login, password: PASSWORD }));

  const restored = await producer.guests(eventId);
  const storage = new MemoryStorage();
  await storage.write({ put: JSON.parse(retype(fs.readFileSync(file('device.json'), 'utf8'))) });
  const client = await startDevice(server.nobody, { storage, clock: { ...systemClock, wall: now } });
  onTestFinished(() => client.close());
  return { producer, eventId, storage, restored, event: client.event(eventId), guests, counts, pending };
}

test.each(fs.readdirSync(fixtures))('what %s stored opens whole, and its unsent work lands', async (name) => {
  const { producer, eventId, event, restored, guests, counts, pending } = await reopen(name);
  expect(restored).toMatchObject(guests);
  expect(await until(event, ({ opened }) => opened)).toMatchObject({ complete: true, counts, pending });
  await event.sync();
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toEqual(counts);
});

test.each([
  ['a field with a sensitive label', 'Vegan', (text) => text.replaceAll('Diet', 'Endereço')],
  ['a field with sensitive values', '529.982.247-25', (text) => text.replaceAll('Vegan', '529.982.247-25')],
  [
    "a door link's phones",
    '+5551990889931',
    (text) => text.replace(/^users\s.*Rita.*$/m, (row) => row.replace('"account"', '"door"')),
  ],
])('after an upgrade from 0.1.0 the door drops %s, and loses no work', async (_, value, retype) => {
  const { producer, eventId, event, storage, restored, counts } = await reopen('0.1.0', retype);
  const isOnDevice = () => JSON.stringify([...storage.records]).includes(value);
  expect(isOnDevice()).toBe(true);
  await event.sync();
  await expect.poll(isOnDevice).toBe(false);
  expect(JSON.stringify(restored)).toContain(value);
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toEqual(counts);
});
