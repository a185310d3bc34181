import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@guestlist/client';
import { MemoryStorage } from '@guestlist/client/testing';
import { ApiUser, openTestDatabase, PASSWORD, startTestServer } from '@guestlist/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../../apps/server/src/app/restore-backup';
import { startDevice, until } from '../support/device';

const fixtures = new URL('fixtures/', import.meta.url);

test.each(fs.readdirSync(fixtures))('what %s stored opens whole, and its unsent work lands', async (name) => {
  const file = (each) => fileURLToPath(new URL(`${name}/${each}`, fixtures));
  const { at, eventId, login, guests, counts, pending } = JSON.parse(fs.readFileSync(file('expected.json'), 'utf8'));
  const elapsed = Date.now() - at;
  const now = () => Date.now() - elapsed;

  const database = await openTestDatabase();
  await restoreBackup(database.db, file('server.backup.gz'));
  const server = await startTestServer({}, { open: async () => database, now });
  onTestFinished(() => server.stop());
  const producer = new ApiUser(server.url, await server.nobody.must('POST', '/session', { login, password: PASSWORD }));
  expect(await producer.guests(eventId)).toMatchObject(guests);

  const storage = new MemoryStorage();
  await storage.write({ put: JSON.parse(fs.readFileSync(file('device.json'), 'utf8')) });
  const client = await startDevice(server.nobody, { storage, clock: { ...systemClock, wall: now } });
  onTestFinished(() => client.close());
  const event = client.event(eventId);
  expect(await until(event, ({ opened }) => opened)).toMatchObject({ complete: true, counts, pending });
  await event.sync();
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toEqual(counts);
});
