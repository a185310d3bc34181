import { sql } from 'kysely';
import { appliedMigrations, migrationNames, MIGRATIONS_TABLE } from './migrate';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Each comes after those that it refers to. The catalogue loses this order in a `pg_dump`. */
const DECLARED = Object.values(migrations)
  .flat()
  .filter((step) => typeof step === 'string')
  .flatMap((statement) => /^create table (\w+)/.exec(statement)?.[1] ?? []);

/** Every table in the schema, whoever made it. */
export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class where relkind = 'r' and relnamespace = current_schema()::regnamespace
  `.execute(db);
  return rows.map(({ name }) => name);
}

/** The tables of our data. Any others are another program's, unless a newer release may have made them. */
export async function ownTables(db: Db): Promise<string[]> {
  const present = (await tableNames(db)).filter((name) => name !== MIGRATIONS_TABLE);
  const isNewer = (await appliedMigrations(db)).length > migrationNames.length;
  return [...new Set([...DECLARED.filter((name) => present.includes(name)), ...(isNewer ? present : [])])];
}

/** Other programs also call a table `migrations`, so its rows have to say so. */
export async function isOurs(db: Db): Promise<boolean> {
  return (await appliedMigrations(db)).some((name) => name in migrations);
}
