import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';
import type { Signals } from './signals';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  signals: Signals;
  /** Where the embedded database lies. */
  dataDir?: string;
  /** For work that needs one session throughout. Unlike a transaction, it lets other queries run meanwhile. */
  onOneConnection<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Whether another guestlist process is connected. */
  isShared(): Promise<boolean>;
  close(): Promise<void>;
}

export function connect(dialect: Dialect): Db {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
