import { CamelCasePlugin, Kysely, type Dialect } from 'kysely';
import type { Signals } from './signals';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  signals: Signals;
  close(): Promise<void>;
}

export function connect(dialect: Dialect): Db {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });
}
