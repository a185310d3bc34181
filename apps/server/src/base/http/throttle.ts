import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { failure } from './http-error';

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

  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
