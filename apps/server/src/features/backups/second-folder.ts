import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Backups, Language } from '@guestlist/domain';
import type { Db } from '../../base/database/tables';
import { administrationFailure } from '../../core/server/administration-failure';
import { readSaved, writeSaved, type Saved } from '../../core/server/saved-settings';
import { backupsIn, keepNewest } from './backup-folder';
import type { BackupShelf } from './backup-shelf';
import { saveWhole } from './save-whole';

type Place = NonNullable<Saved['secondFolder']>;
type Problem = 'folder_missing' | 'folder_unwritable';

const COPIES_KEPT = 7;

/** Another disk, or a folder that is synced to the cloud, where the newest backups are copied. */
export class SecondFolder {
  private lastCopy: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Db,
    private readonly shelf: BackupShelf,
  ) {}

  /** It is saved only once a backup has been copied there. Windows' "Copy as path" adds the quotes. */
  async choose(typed: string): Promise<void> {
    const folder = typed.replace(/^"(.*)"$/, '$1');
    if (folder === '') return writeSaved(this.db, { secondFolder: undefined });
    if (!path.isAbsolute(folder)) throw administrationFailure(400, 'folder_incomplete', 'folder');
    const fromData = path.relative(path.dirname(this.shelf.folder), folder);
    if (!fromData.startsWith('..') && !path.isAbsolute(fromData))
      throw administrationFailure(400, 'folder_is_own', 'folder');
    const { subfolder = `guestlist-${randomBytes(3).toString('hex')}` } = (await readSaved(this.db)).secondFolder ?? {};
    const problem = await this.copyTo({ folder, subfolder });
    if (problem) throw administrationFailure(400, problem, 'folder');
    await writeSaved(this.db, { secondFolder: { folder, subfolder } });
  }

  /** Copies the newest backup if the folder lacks it, as when a USB drive is plugged in again, and says how it stands. */
  async catchUp(language: Language = 'en'): Promise<Backups['second']> {
    const place = (await readSaved(this.db)).secondFolder;
    if (!place) return undefined;
    const problem = await this.copyTo(place);
    const [newest] = await backupsIn(path.join(place.folder, place.subfolder));
    const message = problem && administrationFailure(409, problem).describe(language).message;
    return { folder: place.folder, newestAt: newest?.at, problem: message };
  }

  private copyTo({ folder, subfolder }: Place): Promise<Problem | undefined> {
    const copy = async (): Promise<Problem | undefined> => {
      // Never made here: with its drive unplugged, the copies would land on the same disk as the data.
      if (!(await fs.stat(folder).catch(() => undefined))?.isDirectory()) return 'folder_missing';
      const [newest] = await this.shelf.list();
      const own = path.join(folder, subfolder);
      const copies = await backupsIn(own);
      if (!newest || copies.some(({ name, bytes }) => name === newest.name && bytes === newest.bytes)) return undefined;
      const file = path.join(own, newest.name);
      await saveWhole(file, (destination) => pipeline(createReadStream(this.shelf.fileOf(newest)), destination));
      await keepNewest(own, COPIES_KEPT, file);
      return undefined;
    };
    const turn = this.lastCopy.then(copy).catch(() => 'folder_unwritable' as const);
    this.lastCopy = turn;
    return turn;
  }
}
