import fs from 'node:fs';
import path from 'node:path';
import type { Database } from '../../base/database/database';
import { backupFileName } from './backup-format';
import { removeAbandoned, saveWhole } from './save-whole';
import { writeBackup } from './write-backup';

const DAY_MS = 24 * 60 * 60 * 1000;
const KEPT = { daily: 7, 'before-upgrade': 3, 'before-restore': 3 };

/** The backups that the program makes by itself, under the data folder. */
export class BackupShelf {
  constructor(
    private readonly database: Database,
    private readonly dataDir: string,
  ) {}

  /** Older backups go only once `change` has worked: it may read one, and failed tries must not push them out. */
  async add(reason: keyof typeof KEPT, now: number, change?: () => Promise<void>): Promise<string> {
    const file = path.join(this.folder(reason), backupFileName(now));
    await saveWhole(file, (destination) => writeBackup(this.database, now, destination));
    await change?.().catch((error: unknown) => {
      fs.rmSync(file);
      throw error;
    });
    for (const old of this.newestFirst(reason).slice(KEPT[reason])) fs.rmSync(path.join(this.folder(reason), old));
    return file;
  }

  async addDailyIfDue(now: number): Promise<void> {
    const [newest = ''] = this.newestFirst('daily');
    if (newest <= backupFileName(now - DAY_MS)) await this.add('daily', now);
  }

  async tidy(): Promise<void> {
    for (const reason of Object.keys(KEPT)) await removeAbandoned(this.folder(reason));
  }

  private folder(reason: string): string {
    return path.join(this.dataDir, 'backups', reason);
  }

  private newestFirst(reason: string): string[] {
    const names = fs.existsSync(this.folder(reason)) ? fs.readdirSync(this.folder(reason)) : [];
    return names
      .filter((name) => /^guestlist-.*\.gz$/.test(name))
      .sort()
      .reverse();
  }
}
