import type { VenueProblem } from '@guestlist/domain';
import { messageOf } from '../../../base/operator-error';
import type { Services } from '../../../core/services';
import { readCarried } from './carried-events';
import { Exchange } from './exchange';
import { problemOf, type Outside } from './home-line';

/** It never waits longer after a failure, so that a minute of signal is not missed. */
export const REST_MS = 2000;

/** Keeps one carried event in step with its home, one exchange at a time. */
export class Courier {
  /** Why the last exchange failed. */
  problem: VenueProblem | undefined;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private cancelRest: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly outside: Outside,
    private readonly eventId: string,
  ) {
    this.rest(0);
  }

  /** Runs work between two exchanges. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => undefined);
    return turn;
  }

  /** Call it in a turn. */
  async exchange(): Promise<VenueProblem | undefined> {
    const { services, outside, eventId } = this;
    try {
      const carried = await readCarried(services.db, eventId);
      if (carried) await new Exchange(services, outside, carried).run();
      this.problem = undefined;
    } catch (error) {
      const problem = problemOf(error);
      if (!problem && !this.isStopped)
        services.log.error({ eventId, reason: messageOf(error) }, 'no exchange with home');
      this.problem = problem ?? 'unreachable';
    }
    return this.problem;
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRest?.();
  }

  private rest(ms: number): void {
    if (this.isStopped) return;
    const again = (): void => void this.inTurn(() => this.exchange()).then(() => this.rest(REST_MS));
    this.cancelRest = this.outside.clock.after(ms, again);
  }
}
