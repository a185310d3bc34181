import * as v from 'valibot';

/**
 * A backup is gzipped lines of text. The first is this header, as JSON. Each later one is a table's name, a tab and one
 * row as JSON, with referenced tables first. It owes nothing to any Postgres version's files.
 */
export const headerSchema = v.object({
  product: v.literal('guestlist'),
  format: v.number(),
  createdAt: v.string(),
  /** The migrations that the rows were written under. */
  migrations: v.array(v.string()),
});
export type BackupHeader = v.InferOutput<typeof headerSchema>;

export const BACKUP_FORMAT = 1;

export function backupFileName(now: number): string {
  return `guestlist-${new Date(now).toISOString().slice(0, 19).replaceAll(':', '-')}.backup.gz`;
}
