import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { generateGuests } from '@guestlist/domain/testing';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { restoreBackup } from '../../app/restore-backup';
import { appliedMigrations, migrate, migrationNames, runMigrations } from '../../base/database/migrate';
import { ownTables, tableNames } from '../../base/database/own-tables';
import { setupLink } from '../../core/links/links';
import { ApiUser, openTestDatabase, startTestServer } from '../../testing';
import { BackupShelf } from './backup-shelf';
import { saveWhole } from './save-whole';
import { writeBackup } from './write-backup';

const folder = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-'));
const server = await startTestServer();
afterAll(async () => {
  await server.stop();
  fs.rmSync(folder, { recursive: true });
});
const { db, database } = server.services;
const administrator = await ApiUser.signUp(server.url, 'Paula', (await setupLink(db)).secret);
const eventId = await administrator.createEvent();
await administrator.addGuests(eventId, generateGuests(2500, 3));
const hostId = randomUUID();
await administrator.apply(eventId, [{ kind: 'host.add', host: { id: hostId, name: 'Ana' } }]);
const host = await administrator.admitByLink(eventId, { hostId });
const odd = await administrator.addGuest(eventId, 'Zoë "Łuk" \\ 🎉', { hostId, notes: 'one\ntwo\tthree\u2028four' });
await administrator.checkIn(eventId, odd.id);
const backup = Buffer.from(await (await administrator.fetch('GET', '/backup')).arrayBuffer());

const daysOn = (shelf) => fs.readdirSync(path.join(folder, 'backups', shelf)).map((name) => name.slice(18, 20));

function fileOf(bytes) {
  const file = path.join(folder, 'given.gz');
  fs.writeFileSync(file, bytes);
  return file;
}

test('a restore brings back the list as it was, and a cursor from after the backup starts afresh', async () => {
  const before = await administrator.guests(eventId);
  await administrator.addGuest(eventId, 'Added later');
  const { cursor } = await administrator.must<{ cursor: string }>('GET', `/events/${eventId}/guests`);
  await restoreBackup(db, fileOf(backup));
  expect(await administrator.guests(eventId)).toEqual(before);
  expect(await host.guests(eventId)).toMatchObject([{ id: odd.id }]);

  for (const name of ['Another', 'And another']) await administrator.addGuest(eventId, name);
  expect((await administrator.must('GET', `/events/${eventId}/guests?since=${cursor}`)).reset).toBe(true);
});

test('a backup has all of our tables, in whatever order they were made, and leaves any others alone', async () => {
  expect([...(await ownTables(db)), 'migrations'].sort()).toEqual((await tableNames(db)).sort());
  // As after a `pg_dump`, `users` is now newer than the tables that refer to it.
  await sql`alter table users rename to theirs`.execute(db);
  await sql`create table users as table theirs`.execute(db);
  await restoreBackup(db, fileOf(Buffer.from(await (await administrator.fetch('GET', '/backup')).arrayBuffer())));
  expect(await tableNames(db)).toContain('theirs');
});

const released = fs.readFileSync(
  new URL('../../../../../tests/formats/fixtures/0.1.0/server.backup.gz', import.meta.url),
);
const withLines = (bytes, change) =>
  gzipSync(`${change(gunzipSync(bytes).toString().trimEnd().split('\n')).join('\n')}\n`);
const cutAt = (table) => (lines) => lines.slice(0, lines.findIndex((line) => line.startsWith(table)) + 1);

test.each([
  ['cut at a line and zipped again', withLines(backup, cutAt('parties')), /not whole/],
  ['only its header', withLines(backup, (lines) => lines.slice(0, 1)), /not whole/],
  ['without its seal', withLines(backup, (lines) => lines.slice(0, -1)), /not whole/],
  ['without one row', withLines(backup, (lines) => lines.toSpliced(100, 1)), /not whole/],
  ['changed by a letter', withLines(backup, (lines) => lines.map((line) => line.replace('Zoë', 'Zoe'))), /not whole/],
  ...['events', 'parties', 'operations'].map((table) => [
    `from 0.1.0 and cut in its ${table}`,
    withLines(released, cutAt(table)),
    /missing from 1 of its 1 lists/,
  ]),
  ['cut short', backup.subarray(0, -2000), /unexpected end of file/],
  ['not gzip', Buffer.from('Name,Phone'), /incorrect header check/],
  ['of something else', gzipSync('Name,Phone'), /not a guestlist backup/],
  ['from a newer release', gzipSync(gunzipSync(backup).toString().replace('"001-', '"999-')), /newer release/],
])('a file that is %s is refused, and changes nothing', async (_, bytes, message) => {
  const before = await administrator.must('GET', `/events/${eventId}/counts`);
  await expect(restoreBackup(db, fileOf(bytes))).rejects.toThrow(message);
  expect(await administrator.must('GET', `/events/${eventId}/counts`)).toEqual(before);
});

test('a backup replaces an earlier backup, and no other file', async () => {
  const save = (file) => saveWhole(file, (destination) => writeBackup(database, Date.now(), destination));
  const file = fileOf('The only copy of the contract');
  await expect(save(file)).rejects.toThrow('not a backup has that name');
  expect(fs.readFileSync(file, 'utf8')).toBe('The only copy of the contract');
  await save(fileOf(released));
  expect((await restoreBackup(db, file)).format).toBe(2);
});

test('the next backup removes what a killed one left, and spares one that is under way', async () => {
  const place = fs.mkdtempSync(path.join(folder, 'place-'));
  for (const name of ['guestlist-killed.unfinished', 'thesis.unfinished']) fs.writeFileSync(path.join(place, name), '');
  const write = (destination) => pipeline([backup], destination);
  await saveWhole(path.join(place, 'slow.gz'), async (destination) => {
    await saveWhole(path.join(place, 'quick.gz'), write);
    await write(destination);
  });
  expect(fs.readdirSync(place)).toEqual(['quick.gz', 'slow.gz', 'thesis.unfinished']);
});

test('one daily backup is made a day, and seven are kept', async () => {
  const shelf = new BackupShelf(database, folder);
  for (let halfDay = 0; halfDay < 18; halfDay++) await shelf.addDailyIfDue(Date.UTC(2030, 0, 1, 12 * halfDay));
  expect(daysOn('daily')).toEqual(['03', '04', '05', '06', '07', '08', '09']);
});

test('failed restores push no backup off the shelf, and the oldest on it can be restored', async () => {
  const shelf = new BackupShelf(database, folder);
  const add = (day, change?) => shelf.add('before-restore', Date.UTC(2030, 0, day), change);
  const oldest = await add(1);
  for (const day of [2, 3]) await add(day);
  await expect(add(4, () => restoreBackup(db, `${oldest}.mistyped`))).rejects.toThrow('ENOENT');
  await add(5, () => restoreBackup(db, oldest));
  expect(daysOn('before-restore')).toEqual(['02', '03', '05']);
});

test('an older database is backed up before its upgrade, and a newer one is refused', async () => {
  const older = await openTestDatabase();
  onTestFinished(() => older.close());
  await older.db.transaction().execute((transaction) => runMigrations(transaction, migrationNames.slice(0, 1)));
  const beforeUpgrade = vi.fn(() => new BackupShelf(older, folder).add('before-upgrade', Date.now()));
  await migrate(older.db, beforeUpgrade);
  const header = await restoreBackup(older.db, await beforeUpgrade.mock.results[0].value);
  expect(header.migrations).toEqual(migrationNames.slice(0, 1));
  expect(await appliedMigrations(older.db)).toEqual(migrationNames);

  await sql`insert into migrations values ('999-from-the-future')`.execute(older.db);
  await expect(migrate(older.db)).rejects.toThrow('written by a newer release');
});
