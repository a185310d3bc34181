import type { SessionGrant } from '@guestlist/domain';
import { URI } from 'otpauth';
import { afterAll, expect, test } from 'vitest';
import { pruneSignIns } from '../../core/accounts/sign-in-log';
import { ApiUser, PASSWORD, startTestServer } from '../../testing';
import { createResetLink } from './reset-links';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
let now = Date.now();
const server = await startTestServer({}, { now: () => now });
afterAll(() => server.stop());

const signIn = (user, code?, password = PASSWORD) =>
  server.nobody.send('POST', '/session', { login: user.login, password, code });
const outcome = async (user, code?, password?) => (await signIn(user, code, password)).body.code ?? 'in';
const refresh = (grant) => server.nobody.send('POST', '/session/refresh', { refreshToken: grant.refreshToken });

async function enrolled(user: ApiUser) {
  const { uri } = await user.must<{ uri: string }>('POST', '/account/second-factor', { currentPassword: PASSWORD });
  const code = () => URI.parse(uri).generate({ timestamp: now });
  expect(await outcome(user)).toBe('in');
  const { recoveryCodes } = await user.must<{ recoveryCodes: string[] }>('PUT', '/account/second-factor', {
    code: code(),
  });
  now += MINUTE;
  return { user, code, recoveryCodes };
}

test('with a second factor the password is not enough, and each code works once', async () => {
  const { user, code, recoveryCodes } = await enrolled(await server.signUp('Paula'));
  expect(await outcome(user)).toBe('code_required');
  expect(await outcome(user, code(), 'a wrong guess')).toBe('wrong_credentials');
  expect(await outcome(user, '12345é')).toBe('wrong_code');
  expect(new Set(await Promise.all([outcome(user, code()), outcome(user, code())]))).toEqual(
    new Set(['in', 'wrong_code']),
  );
  const handwritten = recoveryCodes[0]?.toLowerCase().replaceAll('-', ' ');
  expect([await outcome(user, handwritten), await outcome(user, handwritten)]).toEqual(['in', 'wrong_code']);
  expect(await user.must('GET', '/account/second-factor')).toEqual({ enabled: true, recoveryCodesLeft: 9 });

  for (const path of ['/account/second-factor', '/account/second-factor/removal']) {
    expect((await user.send('POST', path, { currentPassword: 'guess' })).body.code).toBe('wrong_password');
  }
  await user.must('POST', '/account/second-factor/removal', { currentPassword: PASSWORD });
  expect(await outcome(user)).toBe('in');
});

test('wrong codes pause the codes for longer each time, and a recovery code still works', async () => {
  const { user, code, recoveryCodes } = await enrolled(await server.signUp('Paula'));
  for (let round = 0; round < 2; round++) {
    for (let guess = 0; guess < 10; guess++) expect(await outcome(user, 'guess')).toBe('wrong_code');
    expect(await outcome(user, code())).toBe('codes_paused');
    now += 6 * MINUTE;
  }
  expect([await outcome(user, code()), await outcome(user, recoveryCodes[3])]).toEqual(['codes_paused', 'in']);
});

test('a reset link lets in an administrator who has lost phone, codes and password', async () => {
  const { user } = await enrolled(await server.signUpAdministrator());
  const link = await createResetLink(server.services.db, user.login, server.url, now);
  await server.nobody.must('POST', '/links/reset', { secret: link?.secret, password: 'seven paper lanterns' });
  expect(await outcome(user, undefined, 'seven paper lanterns')).toBe('in');
});

test("a session ended from the list is revoked, and nobody can end another's", async () => {
  const [user, stranger] = [await server.signUp('Paula'), await server.signUp('Sara')];
  const phone = new ApiUser(server.url, (await signIn(user)).body as SessionGrant);
  const { sessions } = await user.must<{ sessions: { id: string }[] }>('GET', '/account/sessions');
  expect(sessions).toMatchObject([{ current: true }, { current: false, address: '127.0.0.1', renewedAt: now }]);
  expect((await stranger.send('DELETE', `/account/sessions/${sessions[1]?.id}`)).status).toBe(404);
  await user.must('DELETE', `/account/sessions/${sessions[1]?.id}`);
  expect((await phone.send('GET', '/events')).status).toBe(401);
  expect((await refresh(phone.grant)).body.reason).toBe('revoked');
});

test.each([
  [
    'no event then',
    [
      [10, 10.5],
      [70, 70.5],
    ],
    60,
  ],
  ['a party on that night', [[59.9, 60.25]], 61.25],
  [
    'a weekend of parties',
    [
      [60.5, 61],
      [62, 62.5],
    ],
    63.5,
  ],
  ['an event that never ends', [[59, 200]], 90],
])('a session in constant use, with %s, lapses and is not revoked', async (_, events, lastDay) => {
  const start = now;
  const user = await server.signUp('Paula');
  for (const days of events) {
    const [startsAt, endsAt] = days.map((day) => new Date(start + day * DAY).toISOString());
    await user.createEvent({ startsAt, endsAt });
  }
  let grant: unknown = user.grant;
  for (const age of [20 * DAY, 40 * DAY, (lastDay - 25) * DAY, lastDay * DAY - HOUR].sort((a, b) => a - b)) {
    now = start + age;
    const answer = await refresh(grant);
    expect(answer.status).toBe(200);
    grant = answer.body;
  }
  now += HOUR;
  const { status, body } = await refresh(grant);
  expect([status, body.reason]).toEqual([401, undefined]);
});

test('sign-ins and refusals are logged, without what was typed, and are forgotten in time', async () => {
  const [admin, user] = [await server.signUpAdministrator(), await server.signUp('Paula')];
  await signIn(user, undefined, 'a wrong guess');
  await signIn(user);
  await signIn({ login: 'my password by mistake' });
  expect((await user.must('GET', '/account/sign-ins')).signIns).toMatchObject([
    { accepted: true, way: 'password', at: now },
    { accepted: false, way: 'password' },
    { accepted: true, way: 'new_account' },
  ]);
  const { signIns } = await admin.must<{ signIns: object[] }>('GET', '/sign-ins');
  expect(signIns.slice(0, 2)).toMatchObject([{ login: null, accepted: false }, { login: user.login }]);
  await pruneSignIns(server.services.db, now + 181 * DAY);
  expect(await admin.must('GET', '/sign-ins')).toEqual({ signIns: [] });
});
