import { existsSync } from 'node:fs';
import path from 'node:path';
import { generateGuests } from '@guestlist/domain/testing';
import { ApiUser } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';
import { freePort } from '../../scripts/free-port';
import { Command, scratchFolder } from '../support/command';

const scratch = scratchFolder();
const settings = { DATA_DIR: path.join(scratch.path, 'data'), PORT: String(await freePort()) };
const unusedFolder = path.join(scratch.path, 'unused');
let server = await Command.serve(settings);
afterAll(async () => {
  await server.stop();
  scratch.remove();
});

test('after kill -9 in mid-rush and a restart, everything acknowledged is there', async () => {
  const producer = await ApiUser.signUp(server.url, 'Paula', server.setupLink.hash.slice(1));
  const eventId = await producer.createEvent();
  const parties = generateGuests(900, 5);
  await producer.addGuests(eventId, parties);

  const waiting = parties.map(({ id }) => id);
  const acknowledged = [];
  async function workOneDoor() {
    for (const id of waiting.splice(0, 50)) {
      if ((await producer.checkIn(eventId, id)).status === 200) acknowledged.push(id);
      if (acknowledged.length === 150) server.process.kill('SIGKILL');
    }
  }
  const doors = await Promise.allSettled(Array.from({ length: 8 }, workOneDoor));
  expect(doors.map(({ status }) => status)).toContain('rejected');
  await server.finished;

  server = await Command.serve(settings);
  expect(server.setupLink).toBeUndefined();
  const { entries } = await producer.must('GET', `/events/${eventId}/attendance`);
  expect(entries.map(({ personId }) => personId)).toEqual(expect.arrayContaining(acknowledged));
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({
    total: 900,
    present: entries.length,
  });
});

test.each([
  ['a port in use', { PORT: settings.PORT, DATA_DIR: unusedFolder }, /^Port \d+ is in use\..*\n$/],
  [
    'a data folder in use',
    { DATA_DIR: settings.DATA_DIR },
    /^The data folder .* is in use by another guestlist\..*\n$/,
  ],
  [
    'an unreachable Postgres',
    { DATA_DIR: unusedFolder, DATABASE_URL: `postgres://user:hunter2@127.0.0.1:${await freePort()}/guests` },
    /^Cannot use the Postgres in DATABASE_URL: connect ECONNREFUSED 127.0.0.1:\d+\n$/,
  ],
  ['a setting that makes no sense', { PORT: 'eighty', DATA_DIR: unusedFolder }, /^PORT must be a whole number\.\n$/],
])('%s gets one line, and nothing is written', async (_, given, message) => {
  const { status, stderr } = await new Command(['serve'], given).finished;
  expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringMatching(message) });
  expect(existsSync(unusedFolder)).toBe(false);
});
