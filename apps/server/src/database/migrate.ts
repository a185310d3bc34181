import { Migrator, sql } from 'kysely';
import { messageOf, OperatorError } from '../operator-error';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Brings the schema up to date in one transaction. Processes that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const steps = Object.entries(migrations).map(([name, statements]) => {
    const up = async (transaction: Db): Promise<void> => {
      for (const statement of statements) await sql.raw(statement).execute(transaction);
    };
    return [name, { up }] as const;
  });
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new OperatorError(`The database could not be upgraded, and is unchanged: ${messageOf(error)}`);
}
