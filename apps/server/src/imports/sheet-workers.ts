import { describeFailure } from '@guestlist/messages/sheets';
import { Piscina } from 'piscina';
import { HttpError } from '../http/http-error';
import { refusalFailure } from '../list/refusal-failure';
import { importFailure } from './import-failure';
import type { Failed, Tasks } from './worker-tasks';

const DEFAULT_CAPS = { memoryMb: 1536, seconds: 90 };

type Done<Name extends keyof Tasks> = Exclude<Awaited<ReturnType<Tasks[Name]>>, Failed>;

function failureOf(failed: Failed): HttpError {
  if ('refusal' in failed) return refusalFailure(failed.refusal);
  const { failure } = failed;
  const status = failure.limit === undefined ? 400 : 413;
  return new HttpError(status, (language) => ({ ...failure, message: describeFailure(failure, language) }));
}

/** Worker threads for files. One that passes a cap is ended, and only its own request fails. */
export class SheetWorkers {
  private readonly pool: Piscina;

  constructor(private readonly caps = DEFAULT_CAPS) {
    this.pool = new Piscina({
      filename: new URL('./sheet-worker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 60_000,
      recordTiming: false,
      resourceLimits: { maxOldGenerationSizeMb: caps.memoryMb },
    });
    // A worker's death also rejects its task, which is where it is reported.
    this.pool.on('error', () => undefined);
  }

  /** What a task cannot do is thrown as an `HttpError`. */
  async run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]): Promise<Done<Name>> {
    const signal = AbortSignal.timeout(this.caps.seconds * 1000);
    const result = (await this.pool.run({ name, input }, { signal }).catch((error: NodeJS.ErrnoException) => {
      if (signal.aborted) throw importFailure(413, 'too_slow', this.caps.seconds);
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? importFailure(413, 'too_heavy', this.caps.memoryMb) : error;
    })) as object;
    if ('failure' in result || 'refusal' in result) throw failureOf(result as Failed);
    return result as Done<Name>;
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
