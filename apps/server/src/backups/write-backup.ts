import { randomBytes } from 'node:crypto';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { appliedMigrations, MIGRATIONS_TABLE } from '../database/migrate';
import { tableNames } from '../database/own-tables';
import type { Db } from '../database/tables';
import { BACKUP_FORMAT, type BackupHeader } from './backup-format';

const ROWS_PER_FETCH = 1000;

/**
 * Cursors declared `with hold` keep one snapshot after their transaction ends. So the embedded database's only
 * connection is free for the door while the rows are written out.
 */
async function* backupLines(db: Db, now: number): AsyncGenerator<string> {
  const tag = randomBytes(4).toString('hex');
  const cursorOf = (table: string): ReturnType<typeof sql.id> => sql.id(`backup_${tag}_${table}`);
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  const { tables, migrations } = await snapshot.execute(async (transaction) => {
    const names = (await tableNames(transaction)).filter((name) => name !== MIGRATIONS_TABLE);
    for (const name of names) {
      const rows = sql`select row_to_json(stored)::text as line from ${sql.id(name)} as stored`;
      await sql`declare ${cursorOf(name)} cursor with hold for ${rows}`.execute(transaction);
    }
    return { tables: names, migrations: await appliedMigrations(transaction) };
  });
  try {
    const createdAt = new Date(now).toISOString();
    yield `${JSON.stringify({ product: 'guestlist', format: BACKUP_FORMAT, createdAt, migrations } satisfies BackupHeader)}\n`;
    for (const table of tables) {
      for (;;) {
        const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_PER_FETCH)} from ${cursorOf(table)}`.execute(
          db,
        );
        if (rows.length === 0) break;
        yield rows.map(({ line }) => `${table}\t${line}\n`).join('');
        await nextTurn();
      }
    }
  } finally {
    for (const table of tables) await sql`close ${cursorOf(table)}`.execute(db);
  }
}

export function writeBackup(database: Database, now: number, destination: Writable): Promise<void> {
  return database.onOneConnection(async (db) => {
    const lines = backupLines(db, now);
    // Waiting for the generator to end keeps its cursors from outliving the connection.
    await pipeline(lines, createGzip(), destination).finally(() => lines.return(undefined));
  });
}
