import { sql } from 'kysely';
import { migrationNames, MIGRATIONS_TABLE, runMigrations } from '../../base/database/migrate';
import { ownTables } from '../../base/database/own-tables';
import type { Db } from '../../base/database/tables';
import { messageOf, OperatorError } from '../../base/operator-error';
import { isSealed, type BackupHeader } from './backup-format';
import { checkListsAreWhole } from './check-lists';
import { readBackup } from './read-backup';

const CHARACTERS_PER_INSERT = 1_000_000;

async function insertRows(db: Db, lines: AsyncIterable<string>): Promise<void> {
  let batch = { table: '', rows: '' };
  async function flush(): Promise<void> {
    if (batch.rows === '') return;
    const table = sql.id(batch.table);
    const rows = sql`json_populate_recordset(null::${table}, ${`[${batch.rows}]`}::text::json)`;
    await sql`insert into ${table} overriding system value select * from ${rows}`.execute(db);
  }
  for await (const line of lines) {
    const table = line.slice(0, line.indexOf('\t'));
    const row = line.slice(table.length + 1);
    if (table === batch.table && batch.rows.length < CHARACTERS_PER_INSERT) batch.rows += `,${row}`;
    else {
      await flush();
      batch = { table, rows: row };
    }
  }
  await flush();
}

async function advanceSequences(db: Db): Promise<void> {
  const { rows } = await sql<{ owner: string; name: string; counter: string }>`
    select * from (
      select table_name as owner, column_name as name, pg_get_serial_sequence(quote_ident(table_name), column_name) as counter
      from information_schema.columns where table_schema = current_schema() offset 0
    ) as columns where counter is not null`.execute(db);
  for (const { owner, name, counter } of rows) {
    await sql`select setval(${counter}, max(${sql.id(name)})) from ${sql.id(owner)}`.execute(db);
  }
}

async function replaceTables(db: Db, header: BackupHeader, lines: AsyncIterable<string>): Promise<void> {
  const tables = [...(await ownTables(db)), MIGRATIONS_TABLE].map((name) => sql.id(name));
  await sql`drop table if exists ${sql.join(tables)} cascade`.execute(db);
  await runMigrations(db, header.migrations);
  await insertRows(db, lines);
  if (!isSealed(header)) await checkListsAreWhole(db);
  await advanceSequences(db);
  await runMigrations(db, migrationNames);
}

/** Runs around a restore, in its transaction, to carry over what a restore must not take back. */
export type CarryOver = (db: Db, restore: () => Promise<void>) => Promise<void>;

/** Replaces everything in the database with a backup, and upgrades it, in one transaction. */
export async function replaceWithBackup(db: Db, file: string, carryOver: CarryOver): Promise<BackupHeader> {
  try {
    const { header, rows } = await readBackup(file);
    await db
      .transaction()
      .execute((transaction) => carryOver(transaction, () => replaceTables(transaction, header, rows)));
    await sql`analyze`.execute(db);
    return header;
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot restore ${file}: ${messageOf(error)}. The database is unchanged.`);
  }
}
