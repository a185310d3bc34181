import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { ApiUser, PASSWORD } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { Command, scratchFolder } from '../support/command';

const MB = 2 ** 20;
const scratch = scratchFolder();
const server = await Command.serve({
  DATA_DIR: scratch.path,
  LOG_LEVEL: 'info',
  NODE_OPTIONS: '--max-old-space-size=384',
});
afterAll(async () => {
  await server.stop();
  scratch.remove();
});
const producer = await ApiUser.signUp(server.url, 'Paula', server.setupLink.hash.slice(1));
const eventId = await producer.createEvent();
const event = `/events/${eventId}`;

test.each([
  ['an upload', `${event}/imports?name=list.csv`, 'application/octet-stream', 20],
  ['a webhook', '/rsvp/whatsapp', 'application/json', 3],
  ['any other body', `${event}/operations`, 'application/json', 1],
])('%s one byte past its limit is refused before it is read', async (_, path, type, megabytes) => {
  const headers = {
    authorization: `Bearer ${producer.grant.token}`,
    'content-type': type,
    'content-length': megabytes * MB + 1,
  };
  const sending = request(server.url + path, { method: 'POST', headers });
  sending.write('{');
  const [response] = await once(sending, 'response');
  const [answer] = await once(response, 'data');
  sending.destroy();
  expect([response.statusCode, JSON.parse(answer)]).toMatchObject([
    413,
    { code: 'too_large', limit: `${megabytes} MB` },
  ]);
});

test('a client that goes on sending a body that is too large still gets to read the refusal', async () => {
  const file = new Uint8Array(21 * MB);
  for (let attempt = 0; attempt < 20; attempt++) {
    expect((await producer.send('POST', `${event}/imports?name=list.csv`, file)).status).toBe(413);
  }
});

test('500 operations and 500 companions are taken, and one more of either is refused', async () => {
  const push = (count) => producer.send('POST', `${event}/operations`, { operations: Array(count).fill({}) });
  expect([(await push(500)).status, (await push(501)).status]).toEqual([200, 413]);
  await producer.addGuest(eventId, 'Acme', {}, Array(500).fill(undefined));
  await expect(producer.addGuest(eventId, 'Globex', {}, Array(501).fill(undefined))).rejects.toThrow(
    'too_many_companions',
  );
});

test('a file of 200,001 rows, or one that would make 200,001 people, is refused and changes nothing', async () => {
  const upload = (rows) => producer.send('POST', `${event}/imports?name=list.csv`, Buffer.from(rows.join('\n')));
  const { total } = await producer.must('GET', `${event}/counts`);
  const tooLong = await upload(['Name', ...Array(200_001).fill('Ana Lima')]);
  const seats = 200_001 - Number(total);
  const sizes = [...Array(Math.floor(seats / 500)).fill(500), seats % 500].filter(Boolean);
  const tooMany = await upload(['Name,People', ...sizes.map((size, place) => `Company ${place},${size}`)]);
  expect([tooLong.body.message, tooMany.body.message]).toEqual(Array(2).fill(expect.stringContaining('200,000')));
  expect(await producer.must('GET', `${event}/counts`)).toMatchObject({ total });
});

test("a new password closes the other devices' streams, and no secret or guest has reached the log", async () => {
  const grant = await new ApiUser(server.url).must('POST', '/session', { login: producer.login, password: PASSWORD });
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}${event}/stream`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: grant.token }));
  await once(socket, 'message');
  const closed = once(socket, 'close');
  const { secret } = await producer.must('PUT', `${event}/links/door`);
  const { id } = await producer.addGuest(eventId, 'Lia Prado', { phone: '+5551999990000' });
  await producer.checkIn(eventId, id, { deviceOpId: randomUUID() });
  await producer.send('GET', `${event}/search?q=Prado`);
  await producer.send('GET', `/no-such-page?q=Prado`);
  await producer.send('POST', '/links/join', { secret });
  await producer.must('PUT', '/account/password', { currentPassword: PASSWORD, password: 'another long phrase' });
  expect((await closed)[0]).toBe(4401);

  const log = server.stdout + server.stderr;
  expect(log).toContain('"level":30');
  const hidden = ['Prado', '999990000', PASSWORD, secret, grant.token, grant.refreshToken, producer.grant.token];
  expect(hidden.filter((text) => log.includes(text))).toEqual([]);
});
