import { once } from 'node:events';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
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

test('a page may open sockets only to the host that it came from', async () => {
  async function connectSources(host) {
    const { headers } = await server.app.inject({ url: '/manager/', headers: { host } });
    return /connect-src ([^;]*)/.exec(String(headers['content-security-policy']))[1];
  }
  expect(await connectSources('laptop.test:3000')).toBe("'self' ws://laptop.test:3000 wss://laptop.test:3000");
  expect(await connectSources('laptop.test *')).toBe("'self'");
});

test.each(['send', 'ping'])('a stream that is flooded by %s is closed', async (way) => {
  const producer = await server.signUp('Paula');
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events/${await producer.createEvent()}/stream`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: producer.grant.token }));
  await once(socket, 'message');
  let answered = 0;
  const ping = () => socket[way]('{"type":"ping"}');
  socket.on(way === 'send' ? 'message' : 'pong', () => (++answered < 200 ? ping() : socket.close()));
  ping();
  expect((await once(socket, 'close'))[0]).toBe(1008);
  expect(answered).toBeGreaterThan(100);
});

test.each([
  ['{"password":"long enough","displayName":"Rita"}', 'Preencha "login".'],
  ['{"login":"rita","password":"short","displayName":"Rita"}', 'O campo "password" está curto demais. O mínimo é 8.'],
  ['{"login":"rita","password":"long enough","displayName":7}', 'O valor de "displayName" não é válido.'],
  ['7', 'O pedido não é válido.'],
  ['{"login', 'O pedido não é válido.'],
])('the refusal of %s is worded in Portuguese alone', async (body, message) => {
  const headers = { 'content-type': 'application/json', 'accept-language': 'pt-BR' };
  const response = await fetch(`${server.url}/accounts`, { method: 'POST', headers, body });
  expect(await response.json()).toMatchObject({ code: 'invalid', message, detail: expect.any(String) });
});

test('the OpenAPI document describes every route from its schemas', async () => {
  const { paths } = await server.nobody.must('GET', '/openapi.json');
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(server.router.endpoints.length);
  expect(paths['/attendance'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['eventId', 'personId', 'action', 'deviceOpId'],
    properties: { action: { enum: ['in', 'out', 'undo'] }, eventId: { format: 'uuid' } },
  });
});
