import path from 'node:path';
import { PassThrough, type Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { openDatabase } from '../../base/database/open-database';
import { isOurs, tableNames } from '../../base/database/own-tables';
import type { Db } from '../../base/database/tables';
import { OperatorError } from '../../base/operator-error';
import { readSettings } from '../../base/settings';
import { hasAdministrator } from '../../core/accounts/users';
import { presentLink, setupLink } from '../../core/links/links';
import { backupFileName, isSealed } from '../../features/backups/backup-format';
import { BackupShelf } from '../../features/backups/backup-shelf';
import { saveWhole } from '../../features/backups/save-whole';
import { writeBackup } from '../../features/backups/write-backup';
import { createResetLink } from '../../features/profile/reset-links';
import { restoreBackup } from '../restore-backup';
import { runOperatorTask, type OperatorTask } from './operator-channel';
import { originOf } from './origin';

/** Where to begin: the link that creates the administrator or, once there is one, the events. */
export async function startPage(db: Db, origin: string): Promise<string> {
  return (await hasAdministrator(db)) ? `${origin}/manager/` : presentLink(await setupLink(db), origin).url;
}

export const operatorTasks = {
  'start-page': async ({ database, origin, output }) => void output.end(await startPage(database.db, origin)),
  backup: ({ database, output }) => writeBackup(database, Date.now(), output),
  'reset-password': async ({ database, origin, argument, output }) => {
    const link = await createResetLink(database.db, argument.trim().toLowerCase(), origin, Date.now());
    if (!link) throw new OperatorError(`No account has the login "${argument}".`);
    output.end(link.url);
  },
} satisfies Record<string, OperatorTask>;

function runTask(name: keyof typeof operatorTasks, argument: string, output: Writable): Promise<void> {
  const settings = readSettings(process.env);
  return runOperatorTask(settings, [name, operatorTasks[name]], { origin: originOf(settings), argument, output });
}

export async function backup(given: string | undefined): Promise<void> {
  const file = path.resolve(given ?? backupFileName(Date.now()));
  await saveWhole(file, (output) => runTask('backup', '', output));
  console.log(`Saved ${file}`);
}

async function answerOf(name: keyof typeof operatorTasks, argument = ''): Promise<string> {
  const output = new PassThrough();
  await runTask(name, argument, output);
  return text(output);
}

export async function printStartPage(): Promise<void> {
  console.log(await answerOf('start-page'));
}

export async function resetPassword(login: string): Promise<void> {
  const link = await answerOf('reset-password', login);
  console.log(`This link sets a new password. It works once, within an hour:\n  ${link}`);
}

export async function restore(file: string): Promise<void> {
  const settings = readSettings(process.env);
  const database = await openDatabase(settings);
  async function replace(): Promise<void> {
    const header = await restoreBackup(database.db, file);
    console.log(`Restored the backup of ${header.createdAt}.`);
    if (!isSealed(header))
      console.log('It was made by 0.1.0, with no seal. Its lists add up; check that every event is there.');
  }
  try {
    if (await database.isShared()) throw new OperatorError('A guestlist server is using this database. Stop it first.');
    if (await isOurs(database.db)) {
      const kept = await new BackupShelf(database, settings.DATA_DIR).add('before-restore', Date.now(), replace);
      console.log(`What it replaced is in ${kept}`);
    } else if ((await tableNames(database.db)).length === 0) await replace();
    else throw new OperatorError("This database holds another program's tables. Restore into an empty one.");
  } finally {
    await database.close();
  }
}
