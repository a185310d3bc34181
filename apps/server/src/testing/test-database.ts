import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../base/database/database';
import { asDatabase } from '../base/database/embedded';
import { openPostgres } from '../base/database/postgres';
import { emptyPGlite } from './empty-pglite';

/** Makes an empty database on the Postgres at `serverUrl`, and returns its URL. */
export async function createScratchDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** An empty database: on the Postgres in TEST_DATABASE_URL if that is set, else PGlite in memory. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return openPostgres(await createScratchDatabase(serverUrl));
  return asDatabase(await emptyPGlite());
}
