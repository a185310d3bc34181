import { ApiError, Http, type Answer, type Call, type HttpPlatform } from '@guestlist/client/http';
import { downloadPicture, type Endpoint, type InputOf, type LaptopPass, type VenueProblem } from '@guestlist/domain';
import { RELEASE } from '../../../base/release';

/** The network and the timers, which the simulation replaces. */
export type Outside = HttpPlatform;

/** A batch has to get up a weak connection. */
const BATCH_TIMEOUT_MS = 30_000;

/** An exchange that stopped for a reason which the producer is told. */
export class Stalled extends Error {
  constructor(readonly problem: VenueProblem) {
    super(problem);
  }
}

/** Undefined for a fault of this server's own. */
export function problemOf(error: unknown): VenueProblem | undefined {
  if (error instanceof Stalled) return error.problem;
  if (!(error instanceof ApiError)) return undefined;
  // A release that carries no events has no such routes.
  if (error.code === 'other_release' || error.code === 'not_found') return 'other_release';
  return error.code === 'unknown_link' ? error.code : 'unreachable';
}

/** A laptop's requests to one event's home. */
export class HomeLine {
  private readonly http: Http;

  constructor(
    outside: Outside,
    private readonly link: { home: string; secret: string; receipt?: string },
  ) {
    this.http = new Http(outside, link.home, () => 'en');
  }

  ask<E extends Endpoint>(endpoint: E, given: Omit<InputOf<E['body']>, keyof LaptopPass>): Promise<Answer<E>> {
    const { secret, receipt } = this.link;
    const body = { secret, receipt, release: RELEASE, ...given };
    const timeoutMs = 'work' in given ? BATCH_TIMEOUT_MS : undefined;
    return this.http.send(endpoint, { body, timeoutMs } as unknown as Call<E>);
  }

  async picture(pictureId: string): Promise<Uint8Array> {
    const file = await this.http.send(downloadPicture, { params: { pictureId } });
    return new Uint8Array(await file.arrayBuffer());
  }
}
