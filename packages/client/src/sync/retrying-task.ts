import type { Clock } from '../platform';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** 2, 4, 8 and up to 60 seconds. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
}

/** Work that runs one at a time, and is tried again for ever when it fails. */
export class RetryingTask {
  stopped = false;
  private running: Promise<void> | undefined;
  private wanted = false;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly work: () => Promise<void>,
  ) {}

  /** Runs now, or once more after the run under way. Resolves when it is idle, whether or not it succeeded. */
  run(): Promise<void> {
    this.wanted = true;
    this.running ??= Promise.resolve().then(() => this.loop());
    return this.running;
  }

  async idle(): Promise<void> {
    await this.running;
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async loop(): Promise<void> {
    while (this.wanted && !this.stopped) {
      this.wanted = false;
      this.cancelRetry?.();
      try {
        await this.work();
        this.failures = 0;
      } catch {
        if (!this.stopped) this.cancelRetry = this.clock.after(backoffMs(++this.failures), () => void this.run());
      }
    }
    this.running = undefined;
  }
}
