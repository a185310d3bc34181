import { afterAll, expect, test } from 'vitest';
import { setupLink } from '../../core/links/links';
import { ApiUser, PASSWORD, startTestServer } from '../../testing';

const HOUR = 3_600_000;
let skipped = 0;
const server = await startTestServer({ OPEN_SIGNUP: 'false' }, { now: () => Date.now() + skipped });
afterAll(() => server.stop());
const { nobody } = server;
const { secret: setupSecret } = await setupLink(server.services.db);
const administrator = await ApiUser.signUp(server.url, 'Paula', setupSecret);

const signIn = async () =>
  new ApiUser(server.url, await nobody.must('POST', '/session', { login: administrator.login, password: PASSWORD }));
const refresh = (refreshToken) => nobody.send('POST', '/session/refresh', { refreshToken });
const register = (login, invite) =>
  nobody.send('POST', '/accounts', { login, password: PASSWORD, displayName: 'Rita', invite });

test('the printed link makes the administrator, once; others need an invitation', async () => {
  expect(administrator.grant.user.administrator).toBe(true);
  expect((await register('second', setupSecret)).body.code).toBe('link_invalid');
  expect((await register('second')).body.code).toBe('invitation_required');
});

test('an invitation outlives a refused attempt, and gives the event’s role', async () => {
  const producer = await signIn();
  const eventId = await producer.createEvent();
  const { secret } = await producer.must('POST', `/events/${eventId}/invitations`);
  expect(await register(producer.login.toUpperCase(), secret)).toMatchObject({
    status: 409,
    body: { code: 'login_taken' },
  });
  const rita = new ApiUser(server.url, (await register('rita', secret)).body);
  expect(rita.grant.user.administrator).toBe(false);
  expect((await rita.must('GET', '/events')).events).toMatchObject([{ id: eventId, role: 'receptionist' }]);
});

test('a removed producer’s invitations end with their access, and the others’ stay', async () => {
  const eventId = await administrator.createEvent();
  const leaver = await administrator.hire(eventId, 'Otto', 'producer');
  const invite = (by) => by.must('POST', `/events/${eventId}/invitations`, { role: 'producer' });
  const [own, other] = [await invite(leaver), await invite(administrator)];
  await administrator.must('DELETE', `/events/${eventId}/staff/${leaver.id}`);
  expect((await leaver.send('POST', '/links/accept', own)).body.code).toBe('link_invalid');
  expect((await leaver.send('POST', '/links/accept', other)).status).toBe(200);
});

test('a wrong password and an unknown login get the same answer', async () => {
  const wrong = await nobody.send('POST', '/session', { login: administrator.login, password: 'not this one' });
  expect(wrong).toEqual({ status: 401, body: { code: 'wrong_credentials', message: 'Wrong login or password.' } });
  expect(await nobody.send('POST', '/session', { login: 'stranger', password: PASSWORD })).toEqual(wrong);
});

test('a refused password is not quoted back', async () => {
  const { body } = await nobody.send('POST', '/accounts', { login: 'x', password: 12_345_678, displayName: 'X' });
  expect(body).toMatchObject({ code: 'invalid', field: 'password' });
  expect(JSON.stringify(body)).not.toContain('12345678');
});

test('a token lasts an hour; a lost refresh reply signs nobody out; a stale copy ends the session', async () => {
  const user = await signIn();
  skipped += HOUR;
  expect((await user.send('GET', '/events')).status).toBe(401);
  const lost = await refresh(user.grant.refreshToken);
  const retried = await refresh(user.grant.refreshToken);
  expect(retried.body.refreshToken).toBe(lost.body.refreshToken);

  const current = new ApiUser(server.url, (await refresh(retried.body.refreshToken)).body);
  expect((await current.send('GET', '/events')).status).toBe(200);
  expect((await refresh(user.grant.refreshToken)).status).toBe(401);
  expect((await current.send('GET', '/events')).status).toBe(401);
});

test('a refresh token lasts thirty days', async () => {
  const [early, late] = [await signIn(), await signIn()];
  skipped += 29 * 24 * HOUR;
  expect((await refresh(early.grant.refreshToken)).status).toBe(200);
  skipped += 24 * HOUR;
  expect((await refresh(late.grant.refreshToken)).status).toBe(401);
});

test('a door link admits nobody after the event, and those it admitted lose the list', async () => {
  const producer = await signIn();
  const now = Date.now() + skipped;
  const eventId = await producer.createEvent({ startsAt: new Date(now), endsAt: new Date(now + HOUR / 2) });
  const temp = await producer.admitByLink(eventId, 'door', 'Tina');
  expect((await temp.send('GET', `/events/${eventId}/guests`)).status).toBe(200);
  expect((await temp.send('POST', '/events', { name: 'Mine', startsAt: new Date() })).status).toBe(403);
  const { secret } = await producer.must('PUT', `/events/${eventId}/links/door`);
  skipped += HOUR / 2;
  expect((await temp.send('GET', `/events/${eventId}/guests`)).status).toBe(404);
  await expect(server.nobody.must('POST', '/links/join', { secret, displayName: 'Late' })).rejects.toThrow(
    'link_invalid',
  );
});
