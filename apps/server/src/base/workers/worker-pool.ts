import type { ReadingFailure, Refusal } from '@guestlist/domain';
import { describeFailure } from '@guestlist/messages/sheets';
import { Piscina } from 'piscina';
import { HttpError } from '../http/http-error';
import { refusalFailure } from '../http/refusal-failure';

/** Tasks make short-lived objects by the million, and with little room for them they spend their time collecting. */
const YOUNG_SHARE = 1 / 12;

export interface Caps {
  /** A task that leaves something in the worker for its next run. */
  keepsWorker?: string;
  seconds: number;
  /** What the request is told when its task passes that, or its worker's memory. */
  failure(code: 'too_slow' | 'too_heavy', limit: number): HttpError;
}

/** What a task returns when it cannot be done. An error would lose its details on the way out of the worker. */
export type Failed = { failure: ReadingFailure } | { refusal: Refusal };

export type TaskSet = Record<string, (input: never) => Promise<object>>;

/** What a task cannot do is thrown as an `HttpError`. */
export type RunTask<Tasks extends TaskSet> = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<Exclude<Awaited<ReturnType<Tasks[Name]>>, Failed>>;

function failureOf(failed: Failed): HttpError {
  if ('refusal' in failed) return refusalFailure(failed.refusal);
  const { failure } = failed;
  const status = failure.limit === undefined ? 400 : 413;
  return new HttpError(status, (language) => ({ ...failure, message: describeFailure(failure, language) }));
}

/** One worker thread, started when it is needed. If it passes a cap it is ended, and only its own request fails. */
export class WorkerPool {
  private pool: Piscina | undefined;

  constructor(
    private readonly script: URL,
    private readonly memoryMb: number,
    /** Only ending a worker gives back the memory that a large task took. */
    private readonly endsAfterTask = false,
  ) {}

  private start(): Piscina {
    const { script, memoryMb } = this;
    const pool = new Piscina({
      filename: script.href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 60_000,
      recordTiming: false,
      resourceLimits: { maxOldGenerationSizeMb: memoryMb, maxYoungGenerationSizeMb: memoryMb * YOUNG_SHARE },
    });
    // A worker's death also rejects its task, which is where it is reported.
    pool.on('error', () => undefined);
    return pool;
  }

  runner<Tasks extends TaskSet>(caps: Caps): RunTask<Tasks> {
    return async (name, input) => {
      const signal = AbortSignal.timeout(caps.seconds * 1000);
      this.pool ??= this.start();
      const result = (await this.pool.run({ name, input }, { signal }).catch((error: NodeJS.ErrnoException) => {
        if (signal.aborted) throw caps.failure('too_slow', caps.seconds);
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? caps.failure('too_heavy', this.memoryMb) : error;
      })) as object;
      if (this.endsAfterTask && name !== caps.keepsWorker) await this.close();
      if ('failure' in result || 'refusal' in result) throw failureOf(result as Failed);
      return result as never;
    };
  }

  async close(): Promise<void> {
    const { pool } = this;
    this.pool = undefined;
    await pool?.destroy();
  }
}
