import type { MailAccount, WhatsAppAccount } from '@guestlist/domain';
import { tableNames } from '../../base/database/own-tables';
import type { Db, Json } from '../../base/database/tables';

/** What belongs to this installation and not to its data. None of it goes into a backup, or comes out of one. */
export interface Saved {
  publicUrl?: string;
  network?: { open: boolean; address?: string };
  /** `apiOrigin` is where the token was meant to go. */
  whatsapp?: WhatsAppAccount & { apiOrigin: string };
  email?: MailAccount;
  /** The copies lie in `subfolder`, so that clearing out old ones never touches another installation's. */
  secondFolder?: { folder: string; subfolder: string };
  backupDownloadedAt?: number;
  probeMark?: string;
}

export const SETTINGS_TABLE = 'server_settings';

declare module '../../base/database/tables' {
  interface Tables {
    /** Each value is an object whose one key is the row's name. */
    serverSettings: { name: string; value: Json<Saved> };
  }
}

export async function readSaved(db: Db): Promise<Saved> {
  const rows = await db.selectFrom('serverSettings').select('value').execute();
  return Object.fromEntries(rows.flatMap(({ value }) => Object.entries(value)));
}

/** Changes only the keys that are given. An undefined value clears its key. */
export async function writeSaved(db: Db, changes: Saved): Promise<void> {
  for (const [name, setting] of Object.entries(changes) as [string, unknown][]) {
    const value = JSON.stringify({ [name]: setting });
    await db
      .insertInto('serverSettings')
      .values({ name, value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute();
  }
}

export async function keepingSettings(db: Db, restore: () => Promise<void>): Promise<void> {
  const saved = (await tableNames(db)).includes(SETTINGS_TABLE) ? await readSaved(db) : {};
  await restore();
  await db.deleteFrom('serverSettings').execute();
  await writeSaved(db, saved);
}
