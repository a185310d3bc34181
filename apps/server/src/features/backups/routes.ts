import { PassThrough } from 'node:stream';
import { downloadBackup } from '@guestlist/domain';
import { repeatChore } from '../../base/long-work';
import { messageOf } from '../../base/operator-error';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { backupFileName } from './backup-format';
import { BackupShelf } from './backup-shelf';
import { writeBackup } from './write-backup';

const LOOK_EVERY_MS = 10 * 60_000;

export async function backupRoutes(router: Router, { database, log, now }: Services): Promise<void> {
  const report = (error: unknown): void => log.error({ reason: messageOf(error) }, 'a backup failed');

  router.serve(downloadBackup, ({ reply }) => {
    const bytes = new PassThrough();
    writeBackup(database, now(), bytes).catch((error: Error) => report(bytes.destroy(error).errored));
    reply.type('application/gzip').header('content-disposition', `attachment; filename="${backupFileName(now())}"`);
    return bytes;
  });

  // Whoever runs a Postgres has their own means of backing it up.
  if (database.dataDir === undefined) return;
  const shelf = new BackupShelf(database, database.dataDir);
  await shelf.tidy();
  repeatChore(router.app, 'the daily backup', LOOK_EVERY_MS, () => shelf.addDailyIfDue(now()));
}
