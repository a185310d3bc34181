import type { FastifyReply } from 'fastify';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { Throttle } from '../../base/http/throttle';
import type { Caller } from './access';
import { passwordMatches } from './passwords';

const WRONG_PASSWORDS = 10;
const PERIOD_SECONDS = 5 * 60;

/** For what a borrowed session must not be enough to do. */
export class PasswordCheck {
  private readonly guesses = new Throttle(WRONG_PASSWORDS, PERIOD_SECONDS);

  constructor(private readonly db: Db) {}

  async confirm({ id, sessionId }: Caller, password: string, reply: FastifyReply): Promise<void> {
    // Counted by session, so that whoever stole one cannot stop the owner from shutting them out.
    await this.guesses.spend(sessionId, reply);
    const user = await this.db.selectFrom('users').select('passwordHash').where('id', '=', id).executeTakeFirst();
    if (!(await passwordMatches(user?.passwordHash, password))) {
      throw failure(400, 'wrong_password', { field: 'currentPassword' });
    }
    await this.guesses.refund(sessionId);
  }
}
