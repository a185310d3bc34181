import type { Db } from '../base/database/tables';
import { keepingSettings } from '../core/server/saved-settings';
import type { BackupHeader } from '../features/backups/backup-format';
import { replaceWithBackup } from '../features/backups/replace-with-backup';
import { sparingGuests } from '../features/rsvp/across-restore';

/** Restores a backup, keeping what other features need to outlive it. */
export function restoreBackup(db: Db, file: string): Promise<BackupHeader> {
  return replaceWithBackup(db, file, (transaction, restore) =>
    sparingGuests(transaction, () => keepingSettings(transaction, restore)),
  );
}
