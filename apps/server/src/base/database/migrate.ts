import { sql } from 'kysely';
import { messageOf, OperatorError } from '../operator-error';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Any fixed number does. Processes that start together take turns on it. */
const MIGRATION_LOCK = 4_711_001;

export const MIGRATIONS_TABLE = 'migrations';
export const migrationNames = Object.keys(migrations).sort();

export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = sql`select from pg_tables where schemaname = current_schema() and tablename = ${MIGRATIONS_TABLE}`;
  if ((await table.execute(db)).rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export function refuseIfNewer(applied: readonly string[], what: string): void {
  if (applied.every((name) => name in migrations)) return;
  throw new OperatorError(`${what} was written by a newer release of guestlist. Upgrade to open it. It is unchanged.`);
}

/** Runs those of `wanted` that have not run. Kysely's migrator is not used, as it cannot join a restore's transaction. */
export async function runMigrations(transaction: Db, wanted: readonly string[]): Promise<void> {
  // Another process's turn may take minutes, and a restore may pause for a slow disk.
  await sql`set local lock_timeout = 0`.execute(transaction);
  await sql`set local idle_in_transaction_session_timeout = 0`.execute(transaction);
  await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(transaction);
  await sql`create table if not exists migrations (name text primary key)`.execute(transaction);
  const applied = await appliedMigrations(transaction);
  for (const name of wanted.filter((each) => !applied.includes(each))) {
    for (const step of migrations[name] ?? [])
      await (typeof step === 'string' ? sql.raw(step).execute(transaction) : step(transaction));
    await sql`insert into migrations values (${name})`.execute(transaction);
  }
}

/** Brings the schema up to date in one transaction. `beforeUpgrade` runs first if there is data at stake. */
export async function migrate(db: Db, beforeUpgrade?: () => Promise<unknown>): Promise<void> {
  const applied = await appliedMigrations(db);
  refuseIfNewer(applied, 'This database');
  if (applied.length === migrationNames.length) return;
  if (applied.length > 0) await beforeUpgrade?.();
  try {
    await db.transaction().execute((transaction) => runMigrations(transaction, migrationNames));
  } catch (error) {
    throw new OperatorError(`The database could not be upgraded, and is unchanged: ${messageOf(error)}`);
  }
}
