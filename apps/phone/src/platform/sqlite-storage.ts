import { reopeningStorage, type DeviceStorage, type StorageConnection } from '@guestlist/client';
import { open, type SQLBatchTuple } from '@op-engineering/op-sqlite';

/** Keys are ASCII, so this sorts after anything that can follow a prefix. */
const LAST = '\uffff';

async function connect(name: string): Promise<StorageConnection> {
  const db = open({ name });
  db.executeSync('pragma journal_mode = wal');
  db.executeSync('pragma synchronous = full');
  db.executeSync('create table if not exists records (key text primary key, value text not null)');
  return {
    close: () => db.close(),
    async read(prefix) {
      const query = 'select key, value from records where key between ? and ? order by key';
      const { rows } = await db.execute(query, [prefix, prefix + LAST]);
      return rows.map(({ key, value }): [string, string] => [key as string, value as string]);
    },
    async write({ clear = [], remove = [], put = [] }) {
      const batch = [
        ...clear.map((prefix): SQLBatchTuple => [
          'delete from records where key between ? and ?',
          [prefix, prefix + LAST],
        ]),
        ...remove.map((key): SQLBatchTuple => ['delete from records where key = ?', [key]]),
        ...put.map(([key, value]): SQLBatchTuple => ['insert or replace into records values (?, ?)', [key, value]]),
      ];
      if (batch.length > 0) await db.executeBatch(batch);
    },
  };
}

export function sqliteStorage(name: string): DeviceStorage {
  return reopeningStorage(() => connect(name));
}
