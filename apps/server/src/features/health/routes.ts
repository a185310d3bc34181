import { statfs } from 'node:fs/promises';
import { health } from '@guestlist/domain';
import { sql } from 'kysely';
import { POSTGRES_DISK_FULL } from '../../base/http/handle-errors';
import { failure } from '../../base/http/http-error';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

/** With less room than this, the embedded database stops when its log needs another file. */
const LOG_FILE_BYTES = 16 * 2 ** 20;

async function hasRoom(folder: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize >= LOG_FILE_BYTES;
}

export function healthRoutes(router: Router, { db, database: { dataDir } }: Services): void {
  let wasFull = false;
  router.app.addHook('onError', async (_, __, error) => {
    wasFull ||= error.code === POSTGRES_DISK_FULL;
  });

  router.serve(health, async () => {
    if (dataDir !== undefined && !(await hasRoom(dataDir))) throw failure(507, 'disk_full');
    // Postgres does not tell how much room it has. Once a write has not fitted, only one that fits shows that it is well.
    if (wasFull) {
      await sql`create temporary table trial on commit drop as select generate_series(1, 30000)`.execute(db);
      wasFull = false;
    } else await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  });
}
