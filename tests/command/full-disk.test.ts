import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateGuests } from '@guestlist/domain/testing';
import { ApiUser } from '@guestlist/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { Command, scratchFolder } from '../support/command';

test('a full disk is named, stops no read, acknowledges nothing and loses nothing', async () => {
  const scratch = scratchFolder();
  const FULL_DISK = path.join(scratch.path, 'full');
  const NODE_OPTIONS = `--import ${new URL('../support/filling-disk.js', import.meta.url).href}`;
  let server = await Command.serve({ DATA_DIR: scratch.path, FULL_DISK, NODE_OPTIONS });
  onTestFinished(async () => {
    await server.stop();
    scratch.remove();
  });
  const producer = await ApiUser.signUp(server.url, 'Paula', server.setupLink.hash.slice(1));
  const eventId = await producer.createEvent();
  await producer.addGuests(eventId, generateGuests(100, 1));

  writeFileSync(FULL_DISK, '/database/base/');
  await expect(producer.addGuests(eventId, generateGuests(500, 2))).rejects.toThrow(/507.*disk is full/);
  for (const read of ['guests', 'counts', 'search?q=ana', 'history', 'report', 'staff']) {
    await producer.must('GET', `/events/${eventId}/${read}`);
  }
  await expect(producer.must('GET', '/health')).rejects.toThrow(/507.*disk is full/);
  rmSync(FULL_DISK);
  await producer.must('GET', '/health');

  writeFileSync(FULL_DISK, '/database/pg_wal/');
  await expect(producer.addGuest(eventId, 'Never acknowledged')).rejects.toThrow('fetch failed');
  expect(await server.finished).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^[^\n]*disk is full[^\n]*\n$/),
  });

  rmSync(FULL_DISK);
  server = await Command.serve({ DATA_DIR: scratch.path });
  const counts = await new ApiUser(server.url, producer.grant).must('GET', `/events/${eventId}/counts`);
  expect(counts).toMatchObject({ total: 100 });
});
