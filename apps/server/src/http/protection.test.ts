import { afterAll, expect, test } from 'vitest';
import { PASSWORD, startTestServer } from '../testing';

const server = await startTestServer({ REQUESTS_PER_MINUTE: '20' });
afterAll(() => server.stop());

function signIn(login, password, headers = {}) {
  const body = JSON.stringify({ login, password });
  return fetch(`${server.url}/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
}
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, (_, place) => send(place))))
    .map(({ status }) => status)
    .sort((a, b) => a - b);
const times = (count, status) => Array(count).fill(status);

test('guessing is cut off, whatever proxy headers claim, but not a device that has signed in before', async () => {
  const { login } = await server.signUp('Rita');
  const [cookie] = (await signIn(login, PASSWORD)).headers.get('set-cookie').split(';');
  const guess = (who) => (place) => signIn(who, 'a wrong guess', { 'x-forwarded-for': `203.0.113.${place}` });
  expect(await statusesOf(15, guess(login))).toEqual([...times(10, 401), ...times(5, 429)]);
  expect(await statusesOf(15, guess('no such login'))).toEqual([...times(10, 401), ...times(5, 429)]);
  expect((await signIn(login, PASSWORD)).status).toBe(429);
  expect((await signIn(login, PASSWORD, { cookie })).status).toBe(200);
  expect((await signIn((await server.signUp('Otto')).login, PASSWORD)).status).toBe(200);
});

test('many devices may sign in at once with one right password', async () => {
  const { login } = await server.signUp('Rita');
  expect(await statusesOf(15, () => signIn(login, PASSWORD))).toEqual(times(15, 200));
});

test('fifty devices behind one address are not throttled, and one that floods is', async () => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const { secret } = await producer.must('PUT', `/events/${eventId}/links/door`);
  const rush = async (place) => {
    const { token } = await server.nobody.must<{ token: string }>('POST', '/links/join', {
      secret,
      displayName: `Door ${place}`,
    });
    return statusesOf(5, () =>
      fetch(`${server.url}/events/${eventId}/counts`, { headers: { authorization: `Bearer ${token}` } }),
    );
  };
  expect((await Promise.all(Array.from({ length: 50 }, (_, place) => rush(place)))).flat()).toEqual(times(250, 200));
  expect(await statusesOf(20, () => producer.fetch('GET', '/events'))).toEqual([...times(18, 200), ...times(2, 429)]);
});

test('a very common password is refused', async () => {
  const answer = await server.nobody.send('POST', '/accounts', {
    login: 'lax',
    password: 'Password',
    displayName: 'Lax',
  });
  expect(answer).toMatchObject({ status: 400, body: { code: 'common_password', field: 'password' } });
});

test('answers carry security headers, and are not cached', async () => {
  const { headers } = await server.nobody.fetch('GET', '/server');
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'none';/);
  const page = await server.nobody.fetch('GET', '/manager/');
  expect(page.headers.get('content-security-policy')).toMatch(/script-src 'self';/);
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

test('the OpenAPI document describes every route from its schemas', async () => {
  const { paths } = await server.nobody.must('GET', '/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.router.endpoints.length);
  expect(paths['/attendance'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['eventId', 'personId', 'action', 'deviceOpId'],
    properties: { action: { enum: ['in', 'out', 'undo'] }, eventId: { format: 'uuid' } },
  });
});
