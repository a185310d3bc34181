import { jobLineTexts } from '@guestlist/messages/job-line';
import { HttpError } from '../http/http-error';
import { WorkerPool, type Caps, type RunTask, type TaskSet } from './worker-pool';

/** The two workers' heaps. With the server's own, they stay within 1.5 GB. */
export const WORKER_MEMORY_MB = { small: 144, large: 720 };
/** A job that waits may hold an upload of 20 MB, and its user waits for all those ahead. */
const MOST_LARGE_JOBS = 4;

export interface Job<Tasks extends TaskSet, Result> {
  eventId: string;
  isLarge: boolean;
  caps: Caps;
  /** It gathers its input only now, so that a waiting job holds little. A small one that runs out of memory is done again. */
  work(run: RunTask<Tasks>): Promise<Result>;
}

/** Jobs that have one worker in turn. */
class Line {
  /** The first is the running job's. */
  readonly eventIds: string[] = [];
  private free: Promise<unknown> = Promise.resolve();

  constructor(readonly pool: WorkerPool) {}

  join<Tasks extends TaskSet, Result>(job: Job<Tasks, Result>): Promise<Result> {
    this.eventIds.push(job.eventId);
    const done = this.free.then(() => job.work(this.pool.runner(job.caps))).finally(() => this.eventIds.shift());
    this.free = done.catch(() => undefined);
    return done;
  }
}

/** Work on files. Large jobs go one at a time, which bounds the server's memory, and small ones pass in their own line. */
export class JobLines {
  private readonly small: Line;
  private readonly large: Line;

  constructor(script: URL, memoryMb = WORKER_MEMORY_MB) {
    this.small = new Line(new WorkerPool(script, memoryMb.small));
    this.large = new Line(new WorkerPool(script, memoryMb.large, true));
  }

  async do<Tasks extends TaskSet, Result>(job: Job<Tasks, Result>): Promise<Result> {
    try {
      if (!job.isLarge) return await this.small.join(job);
    } catch (error) {
      // A short file can hold a long list.
      if (!(error instanceof HttpError) || error.describe('en').code !== 'too_heavy') throw error;
    }
    if (this.large.eventIds.length >= MOST_LARGE_JOBS) {
      throw new HttpError(503, (language) => ({ code: 'busy', message: jobLineTexts[language].busy }));
    }
    return this.large.join(job);
  }

  /** How many large jobs are ahead of this event's last. */
  aheadOf(eventId: string): number {
    return Math.max(this.large.eventIds.lastIndexOf(eventId), 0);
  }

  async close(): Promise<void> {
    await Promise.all([this.small.pool.close(), this.large.pool.close()]);
  }
}
