import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ShelvedBackup } from '@guestlist/domain';
import { expect, onTestFinished, test } from 'vitest';
import { ApiUser, PASSWORD, startTestServer } from '../../testing';
import { createScratchDatabase } from '../../testing/test-database';

test('a setting saved through one process is followed by another, and a restore waits until it is alone', async () => {
  const DATA_DIR = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-'));
  const env = { DATA_DIR, DATABASE_URL: await createScratchDatabase(process.env.TEST_DATABASE_URL ?? '') };
  const [one, other] = [
    await startTestServer(env, { open: undefined }),
    await startTestServer(env, { open: undefined }),
  ];
  onTestFinished(async () => {
    await one.stop();
    fs.rmSync(DATA_DIR, { recursive: true });
  });
  const admin = await one.signUpAdministrator();
  const file = new Uint8Array(await (await admin.fetch('GET', '/backup')).arrayBuffer());
  const eventId = await admin.createEvent();
  await admin.must('PUT', '/server/address', { url: 'guests.example.com' });
  const doorLink = async () =>
    (await new ApiUser(other.url, admin.grant).must('PUT', `/events/${eventId}/links/door`)).url;
  await expect.poll(doorLink, { timeout: 20_000 }).toContain('https://guests.example.com/');

  const { name } = await admin.must<ShelvedBackup>('POST', '/backups/uploads', file);
  const restore = () => admin.send('POST', `/backups/uploaded/${name}/restore`, { currentPassword: PASSWORD });
  expect((await restore()).body.code).toBe('restore_shared');
  await other.stop();
  await expect.poll(() => one.services.database.isShared(), { timeout: 20_000 }).toBe(false);
  expect((await restore()).status).toBe(204);
  await expect.poll(() => admin.must('GET', '/events'), { timeout: 20_000 }).toEqual({ events: [] });
});
