import { createHash } from 'node:crypto';
import * as v from 'valibot';

/**
 * A backup is gzipped lines of text. The first is this header, as JSON. Each later one is a table's name, a tab and one
 * row as JSON, with referenced tables first. The last is the seal. It owes nothing to any Postgres version's files.
 */
export const headerSchema = v.object({
  product: v.literal('guestlist'),
  format: v.number(),
  createdAt: v.string(),
  /** The migrations that the rows were written under. */
  migrations: v.array(v.string()),
});
export type BackupHeader = v.InferOutput<typeof headerSchema>;

export const BACKUP_FORMAT = 2;

/** Release 0.1.0 wrote format 1, which ends with its last row. */
export function isSealed({ format }: BackupHeader): boolean {
  return format > 1;
}

/** The line that proves a backup whole: the SHA-256 of all the text before it, as JSON. */
export class Seal {
  private readonly hash = createHash('sha256');

  cover(text: string): string {
    this.hash.update(text);
    return text;
  }

  line(): string {
    return JSON.stringify({ sha256: this.hash.digest('hex') });
  }
}

export function backupFileName(now: number): string {
  return `guestlist-${new Date(now).toISOString().slice(0, 19).replaceAll(':', '-')}.backup.gz`;
}

/** Undefined for a name that `backupFileName` did not make. */
export function timeInFileName(name: string): number | undefined {
  const [, day, time] = /^guestlist-([\d-]{10})T([\d-]{8})\.backup\.gz$/.exec(name) ?? [];
  return Date.parse(`${day}T${time?.replaceAll('-', ':')}Z`) || undefined;
}
