import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ScratchPostgres } from '../../../../../scripts/postgres';
import { ApiUser, startTestServer } from '../../testing';
import { openPostgres } from './postgres';

const PATIENCE_MS = 2000;
const postgres = await ScratchPostgres.start();
afterAll(() => postgres.stop());

/** A way to Postgres on which the connection that next commits a check-in goes silent, and stays open. */
async function failingNetwork() {
  let onSilence;
  const sockets = [];
  const proxy = createServer((near) => {
    const far = connect(Number(new URL(postgres.url).port), '127.0.0.1');
    sockets.push(near, far);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    let sent = '';
    far.pipe(near);
    near.on('data', (bytes) => {
      sent += bytes.toString();
      if (!onSilence || !/"attendance".*commit/s.test(sent)) return void far.write(bytes);
      far.unpipe(near);
      near.pause();
      onSilence();
      onSilence = undefined;
    });
  });
  await new Promise((resolve) => proxy.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    proxy.close();
  });
  return {
    url: Object.assign(new URL(postgres.url), { port: proxy.address().port }).href,
    silence: new Promise((resolve) => (onSilence = resolve)),
  };
}

async function serve(url) {
  const server = await startTestServer({ LOG_LEVEL: 'silent' }, { open: () => openPostgres(url, PATIENCE_MS) });
  onTestFinished(() => server.stop());
  return server;
}

test('a connection that goes silent before its commit holds up neither another process nor its own', async () => {
  const network = await failingNetwork();
  const [unlucky, other] = [await serve(network.url), await serve(postgres.url)];
  const producer = await unlucky.signUp('Paula');
  const eventId = await producer.createEvent();
  const [ana, bia] = [await producer.addGuest(eventId, 'Ana'), await producer.addGuest(eventId, 'Bia')];

  const lost = producer.checkIn(eventId, ana.id);
  await network.silence;
  expect((await new ApiUser(other.url, producer.grant).checkIn(eventId, bia.id)).status).toBe(200);
  expect((await lost).status).toBe(500);
  expect((await producer.checkIn(eventId, ana.id)).status).toBe(200);
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ present: 2 });
});

test('a query that Postgres is working on is not taken for silence', async () => {
  const database = await openPostgres(postgres.url, PATIENCE_MS);
  onTestFinished(() => database.close());
  const { rows } = await sql`select 1 as answer from pg_sleep(${(1.5 * PATIENCE_MS) / 1000})`.execute(database.db);
  expect(rows).toEqual([{ answer: 1 }]);
});

test('sslmode means what it does to psql', async () => {
  const certificate = await postgres.serveTls();
  async function isEncrypted(query) {
    const database = await openPostgres(`${postgres.url}?${query}`);
    const { rows } = await sql`select ssl from pg_stat_ssl where pid = pg_backend_pid()`.execute(database.db);
    await database.close();
    return rows[0].ssl;
  }
  expect(await isEncrypted('sslmode=require')).toBe(true);
  expect(await isEncrypted(`sslmode=verify-ca&sslrootcert=${certificate}`)).toBe(true);
  expect(await isEncrypted('sslmode=disable')).toBe(false);
  await expect(isEncrypted('sslmode=verify-full')).rejects.toThrow(/self.signed/);
});
