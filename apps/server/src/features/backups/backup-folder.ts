import fs from 'node:fs/promises';
import path from 'node:path';
import type { ShelvedBackup } from '@guestlist/domain';
import { timeInFileName } from './backup-format';

/** Newest first. A folder that is not there has none. */
export async function backupsIn(folder: string): Promise<Omit<ShelvedBackup, 'reason'>[]> {
  const found = [];
  for (const name of await fs.readdir(folder).catch(() => [])) {
    const at = timeInFileName(name);
    const file = at && (await fs.stat(path.join(folder, name)).catch(() => undefined));
    if (at && file) found.push({ name, at, bytes: file.size });
  }
  return found.sort((one, other) => other.at - one.at);
}

/** `justMade` stays whatever its date, since a laptop's clock may have been set back. */
export async function keepNewest(folder: string, count: number, justMade?: string): Promise<void> {
  const others = (await backupsIn(folder))
    .map(({ name }) => path.join(folder, name))
    .filter((file) => file !== justMade);
  for (const file of others.slice(justMade ? count - 1 : count)) await fs.rm(file, { force: true });
}
