import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

test('every commit is flushed to disk, and upkeep reclaims dead rows and then rests', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-'));
  const database = await openEmbedded(folder);
  onTestFinished(async () => {
    vi.useRealTimers();
    await database.close();
    fs.rmSync(folder, { recursive: true });
  });
  const { db } = database;
  await sql`create table marks (mark int)`.execute(db);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let mark = 0; mark < 200; mark++) await sql`insert into marks values (${mark})`.execute(db);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(200);

  const ask = async (query) => (await sql`select (${query})::text as answer`.execute(db)).rows[0].answer;
  const lastCheckpoint = () => ask(sql`select checkpoint_lsn from pg_control_checkpoint()`);
  await sql`delete from marks`.execute(db);
  const before = await lastCheckpoint();
  vi.advanceTimersToNextTimer();
  await expect.poll(lastCheckpoint, { timeout: 30_000 }).not.toBe(before);
  expect(await ask(sql`pg_relation_size('marks')`)).toBe('0');

  const logEnd = await ask(sql`pg_current_wal_insert_lsn()`);
  vi.advanceTimersToNextTimer();
  await new Promise((resolve) => setTimeout(resolve, 200));
  expect(await ask(sql`pg_current_wal_insert_lsn()`)).toBe(logEnd);
});
