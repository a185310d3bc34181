import { finished } from 'node:stream';
import { BACKUP_UPLOAD_BYTES, restoreShelvedBackup, summariseRestore, uploadBackup } from '@guestlist/domain';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { messageOf } from '../../base/operator-error';
import { PasswordCheck } from '../../core/accounts/password-check';
import type { Router } from '../../core/router';
import { administrationFailure } from '../../core/server/administration-failure';
import type { Services } from '../../core/services';
import type { BackupShelf } from './backup-shelf';
import { restoreSummary } from './restore-summary';

export type Restore = (db: Db, file: string) => Promise<unknown>;

export function restoreRoutes(router: Router, services: Services, shelf: BackupShelf, restore: Restore): void {
  const { access, database, db, log, now, signals } = services;
  const passwordCheck = new PasswordCheck(db);
  let isRestoring = false;

  // Devices keep what is refused and send it again. Work accepted meanwhile would be in neither the old data nor the new.
  router.app.addHook('preHandler', (_, __, done) => done(isRestoring ? failure(503, 'unavailable') : undefined));

  async function fileOf(params: { reason: string; name: string }): Promise<string> {
    const file = await shelf.find(params);
    if (!file) throw failure(404, 'not_found');
    return file;
  }

  /** The router would ask only after reading the body, and nobody else may fill the memory with one so large. */
  async function authoriseFirst({ bearer }: FastifyRequest): Promise<void> {
    if (bearer) await access.authorise(bearer, uploadBackup.access);
  }
  router.serve(uploadBackup, ({ body }) => shelf.addUpload(body, now()), {
    bodyLimit: BACKUP_UPLOAD_BYTES,
    preParsing: authoriseFirst,
  });

  router.serve(summariseRestore, async ({ params }) => restoreSummary(db, await fileOf(params)));

  router.serve(restoreShelvedBackup, async ({ caller, params, body, reply }) => {
    await passwordCheck.confirm(caller, body.currentPassword, reply);
    const file = await fileOf(params);
    // Other processes would go on with the old signing secret.
    if (await database.isShared()) throw administrationFailure(409, 'restore_shared');
    if (isRestoring) throw failure(503, 'unavailable');
    isRestoring = true;
    let isReplaced = false;
    try {
      await shelf.add('before-restore', now(), async () => {
        await restore(db, file);
        isReplaced = true;
      });
    } catch (error) {
      log.error({ reason: messageOf(error) }, 'a restore failed');
      isRestoring = isReplaced;
      if (!isRestoring) throw administrationFailure(409, 'restore_failed');
    }
    log.warn({ userId: caller.id, backup: params.name }, 'backup restored');
    finished(reply.raw, () => signals.deliver('restored'));
  });
}
