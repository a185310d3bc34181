import { randomUUID } from 'node:crypto';
import type { listSessions, OutputOf, SessionGrant } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Signals } from '../../base/database/signals';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { isRevoked, revokeSessions } from './revocations';
import { hasReachedItsEnd } from './session-end';
import { logSignIn, type Attempt } from './sign-in-log';
import type { Tokens } from './tokens';
import { publicUser, type UserRow } from './users';

const REFRESH_LIFE_MS = 30 * 24 * 60 * 60 * 1000;
/** A lapsed session's device still holds its lists, so the session stays for a while where it can be revoked. */
const KEEP_LAPSED_MS = 12 * REFRESH_LIFE_MS;
const ROLE_HINTS = { account: 'producer', door: 'receptionist', client: 'client' };

/**
 * A refresh token is its session's id and a generation, sealed. Each use raises the generation. The one before the
 * current is answered with the current again, so a lost reply or a second tab signs nobody out.
 */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly tokens: Tokens,
    private readonly signals: Signals,
    private readonly now: () => number,
  ) {}

  /** With an `attempt`, it goes into the log of sign-ins. */
  async start(user: UserRow, attempt?: Attempt): Promise<SessionGrant> {
    if (user.disabledAt) throw failure(403, 'account_disabled');
    const id = randomUUID();
    const startedAt = user.kind === 'account' ? new Date(this.now()) : null;
    const { device, address } = attempt ?? {};
    await this.db
      .deleteFrom('sessions')
      .where('expiresAt', '<', new Date(this.now() - KEEP_LAPSED_MS))
      .execute();
    await this.db
      .insertInto('sessions')
      .values({ id, userId: user.id, generation: 0, ...this.renewal(), startedAt, device, address })
      .execute();
    if (attempt) await logSignIn(this.db, { ...attempt, userId: user.id, accepted: true }, this.now());
    return this.grant(user, id, 0);
  }

  /** Undefined if the session has lapsed. It throws if the session was revoked. */
  async refresh(refreshToken: string): Promise<SessionGrant | undefined> {
    const [id, generation] = this.tokens.unseal('refresh', refreshToken)?.split('.') ?? [];
    if (id === undefined) return undefined;
    await this.lapseIfDue(id);
    const next = Number(generation) + 1;
    // The stored generation is lower than the token's only after the database was restored.
    const session = await this.db
      .updateTable('sessions')
      .set({ generation: sql`greatest(generation, ${next})`, ...this.renewal() })
      .where('id', '=', id)
      .where('expiresAt', '>', new Date(this.now()))
      .returning(['userId', 'generation'])
      .executeTakeFirst();
    // Two holders have been using one session, so it was copied.
    const wasCopied = session !== undefined && session.generation > next;
    if (wasCopied) await this.end(id);
    if (!session || wasCopied) {
      if (await isRevoked(this.db, id)) throw failure(401, 'not_signed_in', { reason: 'revoked' });
      return undefined;
    }
    const user = await this.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', session.userId)
      .executeTakeFirstOrThrow();
    return this.grant(user, id, next);
  }

  async end(sessionId: string): Promise<void> {
    await revokeSessions(this.db, { sessionId });
    this.signals.send('access');
  }

  /** The lapsed ones too, since revoking is the only way to wipe their devices' lists. */
  async listFor(caller: {
    id: string;
    sessionId: string;
  }): Promise<OutputOf<typeof listSessions.response>['sessions']> {
    const rows = await this.db
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', caller.id)
      .orderBy('renewedAt', 'desc')
      .execute();
    return rows
      .map(({ id, device, address, expiresAt, renewedAt }) => ({
        id,
        device,
        address,
        current: id === caller.sessionId,
        lapsed: expiresAt.getTime() <= this.now(),
        renewedAt: renewedAt.getTime(),
      }))
      .sort((one, other) => Number(other.current) - Number(one.current));
  }

  /** It lapses and is not revoked, so its device keeps its lists and its unsent work. */
  private async lapseIfDue(id: string): Promise<void> {
    const now = new Date(this.now());
    const session = await this.db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', id)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    if (!session || !(await hasReachedItsEnd(this.db, session, now.getTime()))) return;
    await this.db.updateTable('sessions').set({ expiresAt: now }).where('id', '=', id).execute();
  }

  private renewal(): { renewedAt: Date; expiresAt: Date } {
    return { renewedAt: new Date(this.now()), expiresAt: new Date(this.now() + REFRESH_LIFE_MS) };
  }

  private async grant(user: UserRow, sessionId: string, generation: number): Promise<SessionGrant> {
    return {
      token: await this.tokens.sign(user.id, sessionId, ROLE_HINTS[user.kind]),
      refreshToken: this.tokens.seal('refresh', `${sessionId}.${generation}`),
      user: publicUser(user),
    };
  }
}
