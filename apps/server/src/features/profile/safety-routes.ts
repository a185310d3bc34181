import {
  beginSecondFactor,
  confirmSecondFactor,
  endSession,
  listAllSignIns,
  listOwnSignIns,
  listSessions,
  readSecondFactor,
  removeSecondFactor,
} from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { failure } from '../../base/http/http-error';
import { repeatChore } from '../../base/long-work';
import type { PasswordCheck } from '../../core/accounts/password-check';
import { confirmSecret, forgetSecondFactor, offerSecret } from '../../core/accounts/second-factor';
import { pruneSignIns, recentSignIns } from '../../core/accounts/sign-in-log';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

const PRUNE_EVERY_MS = 10 * 60_000;

/** The second factor, the list of sessions and the log of sign-ins. */
export function safetyRoutes(router: Router, { db, sessions, now }: Services, passwordCheck: PasswordCheck): void {
  router.serve(readSecondFactor, async ({ caller }) => {
    const factor = await db.selectFrom('secondFactors').selectAll().where('userId', '=', caller.id).executeTakeFirst();
    return { enabled: Boolean(factor?.secret), recoveryCodesLeft: factor?.recoveryHashes.length ?? 0 };
  });

  router.serve(beginSecondFactor, async ({ caller, body, reply, language }) => {
    await passwordCheck.confirm(caller, body.currentPassword, reply);
    const { login } = await db
      .selectFrom('users')
      .select('login')
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow();
    return offerSecret(db, caller.id, { issuer: vocabulary[language].product, label: login ?? caller.displayName });
  });

  router.serve(confirmSecondFactor, async ({ caller, body }) => ({
    recoveryCodes: await confirmSecret(db, caller.id, body.code, now()),
  }));

  router.serve(removeSecondFactor, async ({ caller, body, reply }) => {
    await passwordCheck.confirm(caller, body.currentPassword, reply);
    await forgetSecondFactor(db, caller.id);
  });

  router.serve(listSessions, async ({ caller }) => ({ sessions: await sessions.listFor(caller) }));

  router.serve(endSession, async ({ caller, params: { sessionId } }) => {
    const own = db.selectFrom('sessions').select('id').where('id', '=', sessionId).where('userId', '=', caller.id);
    if (!(await own.executeTakeFirst())) throw failure(404, 'not_found');
    await sessions.end(sessionId);
  });

  router.serve(listOwnSignIns, async ({ caller }) => ({ signIns: await recentSignIns(db, caller.id) }));
  router.serve(listAllSignIns, async () => ({ signIns: await recentSignIns(db) }));
  repeatChore(router.app, 'pruning the sign-in log', PRUNE_EVERY_MS, () => pruneSignIns(db, now()));
}
