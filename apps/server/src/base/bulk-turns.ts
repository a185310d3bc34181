import { setTimeout as pause } from 'node:timers/promises';
import { letOthersIn } from './long-work';

/** Doors count as open for this long after a check-in. */
const DOORS_OPEN_MS = 60_000;
/** While they are, bulk work rests this many times as long as it ran, and so takes a third of the time at most. */
const REST_RATIO = 2;
const LONGEST_REST_MS = 500;
/** A turn that lasts longer is waiting for a lock or the network, and the next may start beside it. */
const LONGEST_TURN_MS = 1000;

/**
 * The line in which bulk work waits, a short piece at a time. A process has one thread, and the embedded database one
 * connection, so any work holds up every door. Check-ins never join the line, and so wait for one piece at most.
 */
export class BulkTurns {
  private free: Promise<unknown> = Promise.resolve();
  private readonly lastOf = new Map<string, Promise<unknown>>();
  private checkInAt = -Infinity;
  private pieces = 0;

  get isEmpty(): boolean {
    return this.pieces === 0;
  }

  get doorsAreOpen(): boolean {
    return performance.now() - this.checkInAt < DOORS_OPEN_MS;
  }

  noteCheckIn(): void {
    this.checkInAt = performance.now();
  }

  /** An owner has one place in the line, however much they ask for at once. While doors are open, their next piece also waits `restMs`. */
  take<Result>(owner: string, piece: () => Promise<Result>, restMs = 0): Promise<Result> {
    this.pieces++;
    const done = (this.lastOf.get(owner) ?? Promise.resolve())
      .then(() => this.joinLine(piece))
      .finally(() => this.pieces--);
    const rest = async (): Promise<void> => {
      if (restMs > 0 && this.doorsAreOpen) await pause(restMs);
      if (this.lastOf.get(owner) === rested) this.lastOf.delete(owner);
    };
    const rested = done.then(rest, rest);
    this.lastOf.set(owner, rested);
    return done;
  }

  private joinLine<Result>(piece: () => Promise<Result>): Promise<Result> {
    const started = this.free.then(() => performance.now());
    const done = started.then(piece);
    this.free = started.then(async (startedAt) => {
      await Promise.race([done.catch(() => undefined), pause(LONGEST_TURN_MS, undefined, { ref: false })]);
      const rest = Math.min((performance.now() - startedAt) * REST_RATIO, LONGEST_REST_MS);
      await (this.doorsAreOpen ? pause(rest) : letOthersIn());
    });
    return done;
  }
}
