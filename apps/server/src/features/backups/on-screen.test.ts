import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Backups, ShelvedBackup } from '@guestlist/domain';
import { expect, onTestFinished, test } from 'vitest';
import { ApiUser, PASSWORD, startTestServer } from '../../testing';
import { openTestDatabase } from '../../testing/test-database';

function newFolder() {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'João e '));
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function laptop() {
  const dataDir = newFolder();
  const server = await startTestServer(
    { LOG_LEVEL: 'silent' },
    { open: async () => ({ ...(await openTestDatabase()), dataDir }) },
  );
  onTestFinished(() => server.stop());
  return { server, dataDir, admin: await server.signUpAdministrator() };
}

const pathOf = (backup) => `/backups/${backup.reason}/${backup.name}`;
const backupsOf = (admin: ApiUser) => admin.must<Backups>('GET', '/backups');

async function restore(admin, backup) {
  await admin.must('POST', `${pathOf(backup)}/restore`, { currentPassword: PASSWORD });
  await expect.poll(async () => (await admin.send('GET', '/health')).status, { timeout: 20_000 }).toBe(200);
}

test('backups are copied to a second folder, which catches up after its drive was unplugged', async () => {
  const { admin, dataDir } = await laptop();
  const folder = path.join(newFolder(), 'drive');
  const refusal = async (typed) => (await admin.send('PUT', '/backups/second-folder', { folder: typed })).body?.code;
  expect([await refusal('drive'), await refusal(folder), await refusal(dataDir)]).toEqual([
    'folder_incomplete',
    'folder_missing',
    'folder_is_own',
  ]);
  fs.mkdirSync(folder);
  expect(await refusal(`"${folder}"`)).toBeUndefined();

  fs.renameSync(folder, `${folder}-unplugged`);
  await admin.must('POST', '/backups');
  expect((await backupsOf(admin)).second?.problem).toContain('plug that in');
  fs.renameSync(`${folder}-unplugged`, folder);
  const { second, backups } = await backupsOf(admin);
  expect(second).toEqual({ folder, newestAt: backups[0]?.at });
  expect(fs.readdirSync(folder, { recursive: true }).filter((name) => name.includes('.gz'))).toHaveLength(2);
});

test('a restore says what it replaces, needs the password, and can itself be taken back', async () => {
  const { admin } = await laptop();
  const [wedding] = [await admin.createEvent(), await admin.createEvent({ name: 'Untouched' })];
  await admin.addGuest(wedding, 'Marina Costa');
  await admin.must('POST', '/backups');
  await admin.addGuest(wedding, 'Rui Lima');
  const gala = await admin.createEvent({ name: 'Gala' });
  const [backup] = (await backupsOf(admin)).backups;
  const summary = await admin.must('GET', pathOf(backup));
  expect(summary).toMatchObject({ administrator: admin.login, unchangedEvents: 1 });
  expect(summary.changedEvents).toEqual([
    { id: gala, name: 'Gala', current: { people: 0, arrived: 0 } },
    {
      id: wedding,
      name: 'Casamento de Lia e Rui',
      current: { people: 2, arrived: 0 },
      restored: { people: 1, arrived: 0 },
    },
  ]);
  expect((await admin.send('POST', `${pathOf(backup)}/restore`, { currentPassword: 'guess' })).body.code).toBe(
    'wrong_password',
  );
  expect((await admin.send('GET', `/backups/daily/..%2Frequested%2F${backup?.name}`)).status).toBe(404);

  const total = async () => (await admin.must('GET', `/events/${wedding}/counts`)).total;
  await restore(admin, backup);
  expect(await total()).toBe(1);
  await restore(
    admin,
    (await backupsOf(admin)).backups.find(({ reason }) => reason === 'before-restore'),
  );
  expect(await total()).toBe(2);
});

test("on another computer a backup brings the data and its sign-ins, and none of the first one's settings", async () => {
  const [old, fresh] = [await laptop(), await laptop()];
  const eventId = await old.admin.createEvent();
  await old.admin.must('PUT', '/server/address', { url: 'old.example.com' });
  await old.admin.must('PUT', '/server/network', { open: true });
  await old.admin.must('PUT', '/backups/second-folder', { folder: newFolder() });
  const account = {
    host: '127.0.0.1',
    port: old.server.port,
    user: 'ana',
    password: 'mail-secret',
    from: 'ana@example.com',
  };
  await old.admin.must('PUT', '/server/email', { account });
  await fresh.admin.must('PUT', '/server/address', { url: 'new.example.com' });
  const file = new Uint8Array(await (await old.admin.fetch('GET', '/backup')).arrayBuffer());
  expect(gunzipSync(file).toString()).not.toContain('mail-secret');

  const upload = (bytes) => fresh.admin.must<ShelvedBackup>('POST', '/backups/uploads', bytes);
  const cut = pathOf(await upload(file.slice(0, -30)));
  expect((await fresh.admin.send('GET', cut)).body.code).toBe('backup_damaged');
  expect((await fresh.admin.send('POST', `${cut}/restore`, { currentPassword: PASSWORD })).body.code).toBe(
    'restore_failed',
  );
  await restore(fresh.admin, await upload(file));

  expect((await fresh.admin.send('GET', '/events')).status).toBe(401);
  const moved = new ApiUser(fresh.server.url, old.admin.grant);
  expect((await moved.must('PUT', `/events/${eventId}/links/door`)).url).toContain('https://new.example.com/');
  expect(await moved.must('GET', '/server/settings')).toMatchObject({ email: { isSet: false } });
  expect(await moved.must('GET', '/server/network')).toMatchObject({ open: false });
  expect((await backupsOf(moved)).second).toBeUndefined();
});
