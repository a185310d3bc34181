import { randomBytes } from 'node:crypto';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../../base/database/database';
import { appliedMigrations } from '../../base/database/migrate';
import { ownTables } from '../../base/database/own-tables';
import type { Db } from '../../base/database/tables';
import { SETTINGS_TABLE } from '../../core/server/saved-settings';
import { BACKUP_FORMAT, Seal, type BackupHeader } from './backup-format';

const PAGES_PER_READ = 20;

/** A copy's rows as JSON, some of its pages at a time. */
async function* rowsOf(db: Db, copy: string): AsyncGenerator<string[]> {
  const size = sql<{
    pages: number;
  }>`select (pg_relation_size(${copy}::text) / current_setting('block_size')::int)::int as pages`;
  const pages = (await size.execute(db)).rows[0]?.pages ?? 0;
  for (let page = 0; page < pages; page += PAGES_PER_READ) {
    const { rows } = await sql<{ line: string }>`
      select row_to_json(stored)::text as line from ${sql.id(copy)} as stored
      where ctid >= ${`(${page},0)`}::text::tid and ctid < ${`(${page + PAGES_PER_READ},0)`}::text::tid`.execute(db);
    yield rows.map(({ line }) => line);
    await nextTurn();
  }
}

/** A page holds dozens of pictures, since their bytes are stored apart. So they are read one by one. */
async function* picturesOf(db: Db, copy: string): AsyncGenerator<string[]> {
  const places = await sql<{ place: string }>`select ctid::text as place from ${sql.id(copy)}`.execute(db);
  for (const { place } of places.rows) {
    const { rows } = await sql<{ line: string }>`
      select row_to_json(stored)::text as line from ${sql.id(copy)} as stored where ctid = ${place}::text::tid`.execute(
      db,
    );
    yield rows.map(({ line }) => line);
    await nextTurn();
  }
}

/**
 * One snapshot is copied to temporary tables, which is quick. So the embedded database's only connection is free for
 * the door while the rows are written out.
 */
async function* backupLines(db: Db, now: number): AsyncGenerator<string> {
  const tag = randomBytes(4).toString('hex');
  const copyOf = (table: string): string => `backup_${tag}_${table}`;
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  const { tables, migrations } = await snapshot.execute(async (transaction) => {
    const names = (await ownTables(transaction)).filter((name) => name !== SETTINGS_TABLE);
    for (const name of names) {
      await sql`create temporary table ${sql.id(copyOf(name))} as table ${sql.id(name)}`.execute(transaction);
    }
    return { tables: names, migrations: await appliedMigrations(transaction) };
  });
  try {
    const createdAt = new Date(now).toISOString();
    const header: BackupHeader = { product: 'guestlist', format: BACKUP_FORMAT, createdAt, migrations };
    const seal = new Seal();
    yield seal.cover(`${JSON.stringify(header)}\n`);
    for (const table of tables) {
      const read = table === 'pictures' ? picturesOf : rowsOf;
      for await (const rows of read(db, copyOf(table))) {
        yield seal.cover(rows.map((row) => `${table}\t${row}\n`).join(''));
      }
    }
    yield `${seal.line()}\n`;
  } finally {
    for (const table of tables) await sql`drop table ${sql.id(copyOf(table))}`.execute(db);
  }
}

export function writeBackup(database: Database, now: number, destination: Writable): Promise<void> {
  return database.onOneConnection(async (db) => {
    const lines = backupLines(db, now);
    // Waiting for the generator to end keeps its copies from outliving the connection.
    await pipeline(lines, createGzip(), destination).finally(() => lines.return(undefined));
  });
}
