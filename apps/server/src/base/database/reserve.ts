import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

const RESERVE_BYTES = 4 * 2 ** 20;
const PORTION_BYTES = 64 * 2 ** 10;

/** Disk space kept in a file, to be given back a portion at a time when the disk is full. */
export class Reserve {
  constructor(private readonly file: string) {}

  /** On a disk that is still full it takes what it can get. The bytes are random, since some disks compress. */
  async refill(): Promise<void> {
    const missing = RESERVE_BYTES - this.size();
    if (missing > 0) await fs.promises.appendFile(this.file, randomBytes(missing)).catch(() => undefined);
  }

  /** False when none is left. */
  release(): boolean {
    const size = this.size();
    if (size > 0) fs.truncateSync(this.file, Math.max(size - PORTION_BYTES, 0));
    return size > 0;
  }

  private size(): number {
    return fs.statSync(this.file, { throwIfNoEntry: false })?.size ?? 0;
  }
}
