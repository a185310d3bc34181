import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { failure } from './http-error';

declare module 'fastify' {
  interface FastifyRequest {
    /** How many people were in the parties that this request rewrote. A link is charged for them. */
    peopleStored?: number;
  }
}

/** So many tries for each key in a period. It counts within one server process. */
export class Throttle {
  private readonly limiter: RateLimiterMemory;

  constructor(tries: number, seconds: number) {
    this.limiter = new RateLimiterMemory({ points: tries, duration: seconds });
  }

  /** Throws the 429 once the key's tries are spent. */
  async spend(key: string, reply: FastifyReply): Promise<void> {
    await this.limiter.consume(key).catch((refusal: unknown) => {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      reply.header('retry-after', Math.ceil(refusal.msBeforeNext / 1000));
      throw failure(429, 'too_fast');
    });
  }

  /** Takes more tries for work that was let in, even past the last. It is the next request that is refused. */
  async charge(key: string, tries: number): Promise<void> {
    if (tries >= 1) await this.limiter.penalty(key, Math.floor(tries));
  }

  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
