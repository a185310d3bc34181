import { changeName, changePassword, makeResetLink, resetPassword, signOutOthers } from '@guestlist/domain';
import { failure } from '../../base/http/http-error';
import { PasswordCheck } from '../../core/accounts/password-check';
import { hashPassword } from '../../core/accounts/passwords';
import { forgetSecondFactor } from '../../core/accounts/second-factor';
import { attemptBy } from '../../core/accounts/sign-in-log';
import { publicUser, userWithLogin } from '../../core/accounts/users';
import { readLink, useUpLink } from '../../core/links/links';
import { originFor } from '../../core/links/origin';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { revokeSessions } from '../../core/accounts/revocations';
import { replacePassword } from './credentials';
import { renameUser } from './rename';
import { createResetLink } from './reset-links';
import { safetyRoutes } from './safety-routes';

export function profileRoutes(router: Router, services: Services): void {
  const { db, sessions, settings, signals, now } = services;
  const passwordCheck = new PasswordCheck(db);
  safetyRoutes(router, services, passwordCheck);

  router.serve(changeName, async ({ caller, body }) =>
    publicUser(await renameUser(services, caller.id, body.displayName)),
  );

  router.serve(changePassword, async ({ caller, reply, body: { currentPassword, password } }) => {
    await passwordCheck.confirm(caller, currentPassword, reply);
    const passwordHash = await hashPassword(password);
    await db
      .transaction()
      .execute((transaction) => replacePassword(transaction, caller.id, passwordHash, caller.sessionId));
    signals.send('access');
  });

  router.serve(signOutOthers, async ({ caller }) => {
    const expiries = await revokeSessions(db, { userId: caller.id, except: caller.sessionId });
    signals.send('access');
    return { ended: expiries.filter((expiry) => expiry.getTime() > now()).length };
  });

  router.serve(makeResetLink, async ({ caller, request, body: { login } }) => {
    // A borrowed session must not be enough to take the account: one's own password changes only with the current one.
    const account = await userWithLogin(db, login);
    if (account?.id === caller.id) throw failure(403, 'forbidden');
    if (account?.disabledAt) throw failure(409, 'account_disabled');
    const link = await createResetLink(db, login, originFor(request, settings), now());
    if (!link) throw failure(404, 'not_found');
    return link;
  });

  router.serve(resetPassword, async ({ request, body: { secret, password } }) => {
    // Checked before the costly hash, so that a stranger cannot keep the server busy.
    await readLink(db, secret, ['reset'], now());
    const passwordHash = await hashPassword(password);
    const user = await db.transaction().execute(async (transaction) => {
      const { userId } = await useUpLink(transaction, secret, ['reset'], now());
      if (userId === null) throw failure(404, 'link_invalid');
      // Whoever can make such a link is trusted with the account, and it is the way back for someone who lost the phone.
      await forgetSecondFactor(transaction, userId);
      return replacePassword(transaction, userId, passwordHash);
    });
    signals.send('access');
    return sessions.start(user, attemptBy(request, 'reset_link'));
  });
}
