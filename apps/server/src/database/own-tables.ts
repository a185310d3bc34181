import { sql } from 'kysely';
import type { Db } from './tables';

/** The schema's tables in the order they were created, which puts each after those it refers to. */
export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`.execute(db);
  return rows.map(({ name }) => name);
}
