import { PassThrough } from 'node:stream';
import { downloadBackup, listBackups, makeBackup, setSecondFolder } from '@guestlist/domain';
import { repeatChore } from '../../base/long-work';
import { messageOf } from '../../base/operator-error';
import type { Router } from '../../core/router';
import { administrationFailure } from '../../core/server/administration-failure';
import { readSaved, writeSaved } from '../../core/server/saved-settings';
import type { Services } from '../../core/services';
import { backupFileName } from './backup-format';
import { BackupShelf } from './backup-shelf';
import { restoreRoutes, type Restore } from './restore-routes';
import { SecondFolder } from './second-folder';
import { writeBackup } from './write-backup';

const LOOK_EVERY_MS = 10 * 60_000;

export async function backupRoutes(router: Router, services: Services, restore: Restore): Promise<void> {
  const { database, db, settings, log, now } = services;
  const report = (error: unknown): void => log.error({ reason: messageOf(error) }, 'a backup failed');
  const shelf = new BackupShelf(database, database.dataDir ?? settings.DATA_DIR);
  const secondFolder = new SecondFolder(db, shelf);
  // Whoever runs a Postgres has their own means of backing it up.
  const automatic = database.dataDir !== undefined;
  restoreRoutes(router, services, shelf, restore);

  router.serve(downloadBackup, ({ reply }) => {
    const bytes = new PassThrough();
    writeBackup(database, now(), bytes).then(
      () => writeSaved(db, { backupDownloadedAt: now() }).catch(report),
      (error: Error) => report(bytes.destroy(error).errored),
    );
    reply.type('application/gzip').header('content-disposition', `attachment; filename="${backupFileName(now())}"`);
    return bytes;
  });

  router.serve(listBackups, async ({ language }) => ({
    automatic,
    folder: shelf.folder,
    backups: await shelf.list(),
    downloadedAt: (await readSaved(db)).backupDownloadedAt,
    second: await secondFolder.catchUp(language),
  }));

  async function addRequested(): Promise<void> {
    if (!automatic) throw administrationFailure(409, 'backups_elsewhere');
    await shelf.add('requested', now()).catch((error: unknown) => {
      report(error);
      throw administrationFailure(507, 'backup_failed');
    });
  }

  router.serve(makeBackup, async () => {
    await addRequested();
    await secondFolder.catchUp();
  });

  router.serve(setSecondFolder, async ({ body: { folder } }) => {
    if (!automatic || (await shelf.list()).length === 0) await addRequested();
    await secondFolder.choose(folder);
  });

  if (!automatic) return;
  await shelf.tidy();
  repeatChore(router.app, 'the daily backup', LOOK_EVERY_MS, async () => {
    await shelf.addDailyIfDue(now());
    await secondFolder.catchUp();
  });
}
