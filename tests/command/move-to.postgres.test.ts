import path from 'node:path';
import { generateGuests } from '@guestlist/domain/testing';
import { ApiUser, createScratchDatabase } from '@guestlist/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { Command, scratchFolder } from '../support/command';

test('a backup moves an embedded install to Postgres, sign-ins and cursors included', async () => {
  const scratch = scratchFolder();
  const embedded = { DATA_DIR: scratch.path };
  const postgres = { ...embedded, DATABASE_URL: await createScratchDatabase(process.env.TEST_DATABASE_URL) };
  const file = path.join(scratch.path, 'saved.gz');
  let server = await Command.serve(embedded);
  onTestFinished(async () => {
    await server.stop();
    scratch.remove();
  });
  const producer = await ApiUser.signUp(server.url, 'Paula', server.setupLink.hash.slice(1));
  const eventId = await producer.createEvent();
  const parties = generateGuests(300, 2);
  await producer.addGuests(eventId, parties);
  await producer.checkIn(eventId, parties[0].id);
  const { cursor, guests } = await producer.must<{ cursor: string; guests: [] }>('GET', `/events/${eventId}/guests`);
  await server.stop();

  expect((await new Command(['backup', file], embedded).finished).status).toBe(0);
  expect((await new Command(['restore', file], postgres).finished).status).toBe(0);
  server = await Command.serve(postgres);
  const moved = new ApiUser(server.url, producer.grant);
  expect(await moved.guests(eventId)).toEqual(guests);
  expect(await moved.must('GET', `/events/${eventId}/guests?since=${cursor}`)).toMatchObject({
    reset: false,
    guests: [],
  });
  expect((await new Command(['restore', file], postgres).finished).stderr).toMatch(/server is using this database/);
});
