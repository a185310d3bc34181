import { createAccount, PROTOCOL, refreshSession, serverInfo, signIn, signOut } from '@guestlist/domain';
import { failure } from '../../base/http/http-error';
import { Throttle } from '../../base/http/throttle';
import { PasswordGuard } from '../../core/accounts/password-guard';
import { hashPassword, passwordMatches } from '../../core/accounts/passwords';
import { passSecondFactor } from '../../core/accounts/second-factor';
import { attemptBy, logSignIn, type Attempt } from '../../core/accounts/sign-in-log';
import { hasAdministrator, insertUser, userWithLogin } from '../../core/accounts/users';
import { admit } from '../../core/events/memberships';
import { readLink, useUpLink } from '../../core/links/links';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

const OPEN_SIGNUPS_PER_MINUTE = 600;

export function accountRoutes(router: Router, { db, sessions, settings, tokens, now }: Services): void {
  const guard = new PasswordGuard(tokens);
  const openSignups = new Throttle(OPEN_SIGNUPS_PER_MINUTE, 60);

  router.serve(serverInfo, async () => ({
    product: 'guestlist' as const,
    protocol: PROTOCOL,
    openSignup: settings.OPEN_SIGNUP,
    hasAdministrator: await hasAdministrator(db),
    hasNativeApp: Boolean(settings.IOS_APP_ID ?? settings.ANDROID_APP_ID) || undefined,
  }));

  router.serve(createAccount, async ({ request, reply, body: { login, password, displayName, invite } }) => {
    if (!invite && !settings.OPEN_SIGNUP) throw failure(403, 'invitation_required');
    // Checked before the costly hash, so that a stranger cannot keep the server busy.
    if (invite) await readLink(db, invite, ['setup', 'invite'], now());
    else await openSignups.spend(request.ip, reply);
    const passwordHash = await hashPassword(password);
    const { user, eventId } = await db.transaction().execute(async (transaction) => {
      const link = invite ? await useUpLink(transaction, invite, ['setup', 'invite'], now()) : undefined;
      const created = await insertUser(transaction, {
        kind: 'account',
        login,
        passwordHash,
        displayName,
        administrator: link?.kind === 'setup',
        createdAt: new Date(now()),
      });
      if (!created) throw failure(409, 'login_taken', { field: 'login' });
      if (link?.eventId && link.role) await admit(transaction, link.eventId, created.id, link.role);
      return { user: created, eventId: link?.eventId ?? undefined };
    });
    guard.recognise(login, request, reply);
    return { ...(await sessions.start(user, attemptBy(request, 'new_account'))), eventId };
  });

  router.serve(signIn, async ({ request, reply, body: { login, password, code } }) => {
    const user = await userWithLogin(db, login);
    const matches = await guard.attempt(login, request, reply, () => passwordMatches(user?.passwordHash, password));
    async function refuse(way: Attempt['way'], error: Error): Promise<never> {
      await logSignIn(db, { ...attemptBy(request, way), userId: user?.id, accepted: false }, now());
      throw error;
    }
    if (!user || !matches) return refuse('password', failure(401, 'wrong_credentials'));
    if (user.disabledAt) return refuse('disabled', failure(403, 'account_disabled'));
    const passed = await passSecondFactor(db, user.id, code, now());
    if (typeof passed === 'string') return sessions.start(user, attemptBy(request, passed));
    const error = failure(passed.refusal === 'codes_paused' ? 429 : 401, passed.refusal, { field: 'code' });
    // Being asked for the code is a step of every such sign-in, and no refusal to log.
    if (passed.refusal === 'code_required') throw error;
    return refuse('code', error);
  });

  router.serve(refreshSession, async ({ body }) => {
    const grant = await sessions.refresh(body.refreshToken);
    if (!grant) throw failure(401, 'not_signed_in');
    return grant;
  });

  router.serve(signOut, ({ caller }) => sessions.end(caller.sessionId));
}
