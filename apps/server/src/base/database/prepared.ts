import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { SilenceGuard } from './silence';

const MARK = '/* prepared */';

/**
 * Put first in a statement that every check-in runs, so that Postgres plans it once for each connection. It must
 * search no table that can grow a thousandfold in a minute, such as a list's: the plan is kept until the next analyze.
 */
export const prepared = sql.raw(MARK);

/** Kysely sends every statement unnamed. This names those that ask for it. */
export function preparingPool(pool: pg.Pool, guard: SilenceGuard): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string): string | undefined {
    if (!text.startsWith(MARK)) return undefined;
    if (!names.has(text)) names.set(text, `guestlist_${names.size}`);
    return names.get(text);
  }
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        guard.watch(client, client.query({ name: nameOf(text), text, values }));
      return { query, release: (discard) => client.release(discard) } as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
