import type { Changes, Link, SessionGrant } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { ApiUser, PASSWORD, startTestServer } from '../../testing';

const NEW_PASSWORD = 'seven paper lanterns';
let elapsed = 0;
const server = await startTestServer({}, { now: () => Date.now() + elapsed });
afterAll(() => server.stop());

const signIn = ({ login }, password) => server.nobody.send<SessionGrant>('POST', '/session', { login, password });
const anotherDevice = async (user) => new ApiUser(server.url, (await signIn(user, PASSWORD)).body);
const reset = (secret, password = NEW_PASSWORD) => server.nobody.send('POST', '/links/reset', { secret, password });

async function isSignedIn(device) {
  const { status } = await device.send('GET', '/events');
  const refresh = await server.nobody.send('POST', '/session/refresh', { refreshToken: device.grant.refreshToken });
  expect(refresh.status).toBe(status);
  return status === 200;
}

async function administrator() {
  const user = await server.signUp('Alda');
  await server.services.db.updateTable('users').set({ administrator: true }).where('id', '=', user.id).execute();
  return user;
}

test('a new name reaches devices by their cursor, on an event that the user has left too', async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const rita = await producer.hire(eventId, 'Rita');
  await rita.checkIn(eventId, (await producer.addGuest(eventId, 'Marina Costa')).id);
  await producer.must('DELETE', `/events/${eventId}/staff/${rita.id}`);
  const { cursor } = await producer.must<Changes>('GET', `/events/${eventId}/guests`);

  expect(await rita.must('PATCH', '/account', { displayName: ' Rita Leão ' })).toMatchObject({
    displayName: 'Rita Leão',
  });
  const { setup } = await producer.must<Changes>('GET', `/events/${eventId}/guests?since=${cursor}`);
  expect(setup?.staffNames).toEqual({ [producer.id]: 'Paula', [rita.id]: 'Rita Leão' });
});

test('a password changes only with the current one, and ends the other sessions', async () => {
  const desk = await server.signUp('Paula');
  const phone = await anotherDevice(desk);
  const change = (currentPassword) =>
    desk.send('PUT', '/account/password', { currentPassword, password: NEW_PASSWORD });

  expect(await change('a guess')).toMatchObject({ status: 400, body: { field: 'currentPassword' } });
  expect(await isSignedIn(phone)).toBe(true);
  expect((await change(PASSWORD)).status).toBe(204);
  expect([await isSignedIn(desk), await isSignedIn(phone)]).toEqual([true, false]);
  expect([(await signIn(desk, PASSWORD)).status, (await signIn(desk, NEW_PASSWORD)).status]).toEqual([401, 200]);

  for (let guess = 0; guess < 9; guess += 1) await change('a guess');
  expect((await change(NEW_PASSWORD)).status).toBe(429);
});

test("signing out other devices leaves this one, and other people's", async () => {
  const [desk, stranger] = [await server.signUp('Paula'), await server.signUp('Otto')];
  const phone = await anotherDevice(desk);
  expect(await desk.must('DELETE', '/account/other-sessions')).toEqual({ ended: 1 });
  expect(await Promise.all([desk, phone, stranger].map(isSignedIn))).toEqual([true, false, true]);
});

test('the administrator finds accounts, and nobody who came by a link', async () => {
  const [alda, user] = [await administrator(), await server.signUp('Zélia 100%')];
  await user.admitByLink(await user.createEvent(), 'door', 'Door 100%');
  expect(await alda.must('GET', '/accounts?q=%25')).toEqual({
    accounts: [
      {
        id: user.id,
        login: user.login,
        displayName: 'Zélia 100%',
        administrator: false,
        disabled: false,
        soleEvents: 1,
      },
    ],
    more: false,
  });
  expect((await user.send('GET', '/accounts')).status).toBe(403);
});

test('a reset link works once, for an hour, and ends every session', async () => {
  const [alda, user] = [await administrator(), await server.signUp('Rita')];
  const newLink = () => alda.must<Link>('POST', '/password-resets', { login: user.login });
  expect((await alda.send('POST', '/password-resets', { login: alda.login })).status).toBe(403);
  expect((await user.send('POST', '/password-resets', { login: alda.login })).status).toBe(403);
  expect((await reset((await alda.must('POST', '/invitations')).secret)).status).toBe(404);

  const replaced = await newLink();
  const { secret, url } = await newLink();
  expect(url).toBe(`${server.url}/manager/reset#${secret}`);
  expect((await reset(replaced.secret)).status).toBe(404);
  expect((await reset(secret, 'password')).body.code).toBe('common_password');
  expect(await reset(secret)).toMatchObject({ status: 200, body: { user: { id: user.id } } });
  expect((await reset(secret)).status).toBe(404);
  expect(await isSignedIn(user)).toBe(false);
  expect((await signIn(user, NEW_PASSWORD)).status).toBe(200);

  const late = await newLink();
  elapsed = 61 * 60_000;
  expect((await reset(late.secret)).body.code).toBe('link_invalid');
});
