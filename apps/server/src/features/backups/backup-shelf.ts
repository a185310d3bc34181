import fs from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { backupReasons, type ShelvedBackup } from '@guestlist/domain';
import type { Database } from '../../base/database/database';
import { backupFileName } from './backup-format';
import { backupsIn, keepNewest } from './backup-folder';
import { removeAbandoned, saveWhole } from './save-whole';
import { writeBackup } from './write-backup';

type Reason = ShelvedBackup['reason'];

const DAY_MS = 24 * 60 * 60 * 1000;
const KEPT: Record<Reason, number> = { daily: 7, requested: 3, 'before-upgrade': 3, 'before-restore': 3, uploaded: 1 };

/** The backups that the program keeps under the data folder. */
export class BackupShelf {
  readonly folder: string;

  constructor(
    private readonly database: Database,
    dataDir: string,
  ) {
    this.folder = path.join(dataDir, 'backups');
  }

  /** Older backups go only once `change` has worked: it may read one, and failed tries must not push them out. */
  async add(reason: Reason, now: number, change?: () => Promise<void>): Promise<string> {
    const file = await this.put(reason, now, (destination) => writeBackup(this.database, now, destination));
    await change?.().catch((error: unknown) => {
      fs.rmSync(file);
      throw error;
    });
    await keepNewest(path.dirname(file), KEPT[reason], file);
    return file;
  }

  async addUpload(bytes: Buffer, now: number): Promise<ShelvedBackup> {
    const file = await this.put('uploaded', now, (destination) => pipeline([bytes], destination));
    await keepNewest(path.dirname(file), KEPT.uploaded, file);
    return { reason: 'uploaded', name: path.basename(file), at: now, bytes: bytes.length };
  }

  async addDailyIfDue(now: number): Promise<void> {
    const [newest] = await backupsIn(path.join(this.folder, 'daily'));
    if (!newest || newest.at <= now - DAY_MS) await this.add('daily', now);
  }

  /** Those that this server made, newest first. */
  async list(): Promise<ShelvedBackup[]> {
    const found = await Promise.all(
      backupReasons.filter((each) => each !== 'uploaded').map((each) => this.listOf(each)),
    );
    return found.flat().sort((one, other) => other.at - one.at);
  }

  /** Looked up, not joined, so that a request can name no other file. */
  async find(sought: { reason: string; name: string }): Promise<string | undefined> {
    const reason = backupReasons.find((each) => each === sought.reason);
    const backup = reason && (await this.listOf(reason)).find(({ name }) => name === sought.name);
    return backup && this.fileOf(backup);
  }

  fileOf({ reason, name }: Pick<ShelvedBackup, 'reason' | 'name'>): string {
    return path.join(this.folder, reason, name);
  }

  async tidy(): Promise<void> {
    for (const reason of backupReasons) await removeAbandoned(path.join(this.folder, reason));
    await keepNewest(path.join(this.folder, 'uploaded'), 0);
  }

  private async listOf(reason: Reason): Promise<ShelvedBackup[]> {
    return (await backupsIn(path.join(this.folder, reason))).map((backup) => ({ reason, ...backup }));
  }

  private async put(reason: Reason, now: number, write: (destination: Writable) => Promise<void>): Promise<string> {
    const file = this.fileOf({ reason, name: backupFileName(now) });
    // Names count whole seconds, and the one that has this name may be about to be restored.
    if (fs.existsSync(file)) return this.put(reason, now + 1000, write);
    await saveWhole(file, write);
    return file;
  }
}
