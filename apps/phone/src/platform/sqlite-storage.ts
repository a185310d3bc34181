import type { DeviceStorage } from '@guestlist/client';
import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';

/** Keys are ASCII, so this sorts after anything that can follow a prefix. */
const LAST = '\uffff';

function connect(name: string): DB {
  const db = open({ name });
  db.executeSync('pragma journal_mode = wal');
  db.executeSync('pragma synchronous = full');
  db.executeSync('create table if not exists records (key text primary key, value text not null)');
  return db;
}

export function sqliteStorage(name: string): DeviceStorage {
  let db: DB | undefined;
  let last: Promise<unknown> = Promise.resolve();

  /** op-sqlite queues batches but not reads, which would overtake them. */
  function inTurn<Result>(work: (db: DB) => Promise<Result>): Promise<Result> {
    const result = last.then(() => work((db ??= connect(name))));
    last = result.catch(() => undefined);
    return result;
  }

  return {
    read: (prefix) =>
      inTurn(async (db) => {
        const query = 'select key, value from records where key between ? and ? order by key';
        const { rows } = await db.execute(query, [prefix, prefix + LAST]);
        return rows.map(({ key, value }): [string, string] => [key as string, value as string]);
      }),
    write: ({ clear = [], remove = [], put = [] }) =>
      inTurn(async (db) => {
        const batch = [
          ...clear.map((prefix): SQLBatchTuple => [
            'delete from records where key between ? and ?',
            [prefix, prefix + LAST],
          ]),
          ...remove.map((key): SQLBatchTuple => ['delete from records where key = ?', [key]]),
          ...put.map(([key, value]): SQLBatchTuple => ['insert or replace into records values (?, ?)', [key, value]]),
        ];
        if (batch.length > 0) await db.executeBatch(batch);
      }),
  };
}
