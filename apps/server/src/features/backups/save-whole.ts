import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { tryLock } from 'fs-native-extensions';
import { syncPath } from '../../base/database/durable-files';
import { messageOf, OperatorError } from '../../base/operator-error';
import { startsAsBackup } from './read-backup';

const UNFINISHED = /^guestlist-.*\.unfinished$/;

/** Removes what killed backups left in a folder. One that is still being written holds a lock on its file. */
export async function removeAbandoned(folder: string): Promise<void> {
  const names = await fs.promises.readdir(folder).catch(() => []);
  for (const name of names.filter((each) => UNFINISHED.test(each))) {
    const file = path.join(folder, name);
    // It may be another user's, or have just been finished.
    const handle = await fs.promises.open(file, 'r+').catch(() => undefined);
    if (handle && tryLock(handle.fd)) fs.rmSync(file, { force: true });
    await handle?.close();
  }
}

async function mayReplace(file: string): Promise<boolean> {
  const existing = fs.statSync(file, { throwIfNoEntry: false });
  return !existing || (existing.isFile() && (existing.size === 0 || (await startsAsBackup(file))));
}

/** The file gets its name only once it is whole and on disk. It replaces nothing but an earlier backup. */
export async function saveWhole(file: string, write: (destination: Writable) => Promise<void>): Promise<void> {
  const folder = path.dirname(file);
  const unfinished = path.join(folder, `guestlist-${randomUUID()}.unfinished`);
  try {
    if (!(await mayReplace(file))) throw new Error('something that is not a backup has that name. Choose another.');
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    await removeAbandoned(folder);
    const descriptor = fs.openSync(unfinished, 'w', 0o600);
    tryLock(descriptor);
    await write(fs.createWriteStream(unfinished, { fd: descriptor }));
    syncPath(unfinished);
    fs.renameSync(unfinished, file);
  } catch (error) {
    if (fs.existsSync(unfinished)) fs.rmSync(unfinished);
    throw new OperatorError(`Cannot write the backup ${file}: ${messageOf(error)}`);
  }
}
