import { createHash, randomUUID } from 'node:crypto';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Throttle } from '../../base/http/throttle';
import type { Tokens } from './tokens';

const PERIOD_SECONDS = 5 * 60;
const FAILURES_PER_LOGIN = 10;
const FAILURES_PER_ADDRESS = 1000;
const COOKIE_LIFE_SECONDS = 365 * 24 * 60 * 60;

/**
 * Limits wrong passwords for each login from each address. A device that has signed in with that login before carries
 * a cookie that gives it a count of its own, so a stranger on the venue's Wi-Fi cannot lock it out.
 */
export class PasswordGuard {
  private readonly byLogin = new Throttle(FAILURES_PER_LOGIN, PERIOD_SECONDS);
  private readonly byAddress = new Throttle(FAILURES_PER_ADDRESS, PERIOD_SECONDS);
  /** Tries of one count run in turn, so that a burst of guesses is counted and a burst of right passwords is not. */
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(private readonly tokens: Tokens) {}

  /** Runs `check` unless the tries are spent, in which case it throws the 429. */
  async attempt(
    login: string,
    request: FastifyRequest,
    reply: FastifyReply,
    check: () => Promise<boolean>,
  ): Promise<boolean> {
    const proof = parseCookie(request.headers.cookie ?? '')[cookieName(login)];
    const device = proof && this.tokens.unseal(`device:${login}`, proof);
    const origin = device || request.ip;
    const key = `${origin} ${login}`;
    const run = async (): Promise<boolean> => {
      await this.byLogin.spend(key, reply);
      await this.byAddress.spend(origin, reply);
      if (!(await check())) return false;
      await Promise.all([this.byLogin.refund(key), this.byAddress.refund(origin)]);
      if (!device) this.recognise(login, request, reply);
      return true;
    };
    const turn = (this.turns.get(key) ?? Promise.resolve()).then(run, run);
    this.turns.set(key, turn);
    return turn.finally(() => this.turns.get(key) === turn && this.turns.delete(key));
  }

  recognise(login: string, request: FastifyRequest, reply: FastifyReply): void {
    const cookie = stringifySetCookie(cookieName(login), this.tokens.seal(`device:${login}`, randomUUID()), {
      path: '/session',
      httpOnly: true,
      sameSite: 'strict',
      secure: request.protocol === 'https',
      maxAge: COOKIE_LIFE_SECONDS,
    });
    reply.header('set-cookie', cookie);
  }
}

function cookieName(login: string): string {
  return `device-${createHash('sha256').update(login).digest('hex').slice(0, 8)}`;
}
