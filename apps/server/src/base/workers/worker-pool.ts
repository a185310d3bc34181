import type { ReadingFailure, Refusal } from '@guestlist/domain';
import { describeFailure } from '@guestlist/messages/sheets';
import { Piscina } from 'piscina';
import { HttpError } from '../http/http-error';
import { refusalFailure } from '../http/refusal-failure';

/** Tasks make short-lived objects by the million, and with less room they spend a third of their time collecting. */
const YOUNG_MEMORY_MB = 96;

export interface Caps {
  memoryMb: number;
  seconds: number;
  /** What the request is told when its task passes one. */
  failure(code: 'too_slow' | 'too_heavy', limit: number): HttpError;
}

/** What a task returns when it cannot be done. An error would lose its details on the way out of the worker. */
export type Failed = { failure: ReadingFailure } | { refusal: Refusal };

type Task = (input: never) => Promise<object>;
type Done<Run extends Task> = Exclude<Awaited<ReturnType<Run>>, Failed>;

function failureOf(failed: Failed): HttpError {
  if ('refusal' in failed) return refusalFailure(failed.refusal);
  const { failure } = failed;
  const status = failure.limit === undefined ? 400 : 413;
  return new HttpError(status, (language) => ({ ...failure, message: describeFailure(failure, language) }));
}

/** Worker threads for files. One that passes a cap is ended, and only its own request fails. */
export class WorkerPool<Tasks extends Record<string, Task>> {
  private readonly pool: Piscina;

  constructor(
    script: URL,
    private readonly caps: Caps,
  ) {
    this.pool = new Piscina({
      filename: script.href,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 60_000,
      recordTiming: false,
      resourceLimits: { maxOldGenerationSizeMb: caps.memoryMb, maxYoungGenerationSizeMb: YOUNG_MEMORY_MB },
    });
    // A worker's death also rejects its task, which is where it is reported.
    this.pool.on('error', () => undefined);
  }

  /** What a task cannot do is thrown as an `HttpError`. */
  async run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]): Promise<Done<Tasks[Name]>> {
    const signal = AbortSignal.timeout(this.caps.seconds * 1000);
    const result = (await this.pool.run({ name, input }, { signal }).catch((error: NodeJS.ErrnoException) => {
      if (signal.aborted) throw this.caps.failure('too_slow', this.caps.seconds);
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? this.caps.failure('too_heavy', this.caps.memoryMb) : error;
    })) as object;
    if ('failure' in result || 'refusal' in result) throw failureOf(result as Failed);
    return result as Done<Tasks[Name]>;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
