import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { ApiUser, PASSWORD, startTestServer } from '../../../testing';
import { MockWhatsApp } from '../../../testing/mock-whatsapp';
import { RsvpDesk } from '../../../testing/rsvp-desk';
import { openTestDatabase } from '../../../testing/test-database';
import { BackupShelf } from '../../backups/backup-shelf';
import { restoreBackup } from '../../../app/restore-backup';
import { RsvpKeys } from '../keys';
import { Sender } from './sender';

const PATIENT = { timeout: 30_000 };
const DAY_MS = 86_400_000;
let skew = 0;
const now = () => Date.now() + skew;
const meta = await MockWhatsApp.start(now);
const database = await openTestDatabase();
const settings = { ...meta.settings, WHATSAPP_DAILY_LIMIT: '10', WHATSAPP_MESSAGES_PER_SECOND: '6' };
const start = (env: Record<string, string> = settings) =>
  startTestServer(env, { now, open: async () => ({ ...database, close: async () => {} }) });
let servers = [await start(), await start()];
const stopAll = () => Promise.all(servers.map((server) => server.stop()));
afterAll(async () => {
  await stopAll();
  await meta.stop();
  await database.close();
});
const producer = await servers[0].signUp('Paula');

/** Stops both servers, lets time pass, starts two more, and signs in again. */
async function restartAfter(ms, meanwhile?) {
  await stopAll();
  await meanwhile?.();
  skew += ms;
  servers = [await start(), await start()];
  const grant = await servers[0].nobody.must('POST', '/session', { login: producer.login, password: PASSWORD });
  Object.assign(producer, new ApiUser(servers[0].url, grant as never));
}

/** On a fresh day, invites two more guests than the daily limit lets through. */
async function sendPastLimit() {
  meta.serverUrl = undefined;
  await restartAfter(DAY_MS);
  const desk = await RsvpDesk.open(producer, { startsAt: new Date(now() + 9 * DAY_MS).toISOString() });
  for (let place = 0; place < 12; place++) await desk.invite(`Guest ${place}`);
  await desk.send();
  await expect.poll(async () => (await desk.status()).messages, PATIENT).toMatchObject({ sent: 10, waiting: 2 });
  return desk;
}

test('two servers keep to the rate and the daily limit, across restarts, and write to nobody twice', async () => {
  const desk = await RsvpDesk.open(producer);
  const guests = [];
  for (let place = 0; place < 14; place++) guests.push(await desk.invite(`Guest ${place}`));
  expect((await desk.call('GET', '/preview')).delay).toMatchObject({ today: 10, dailyLimit: 10 });
  const send = ({ url }) => new ApiUser(url, producer.grant).must('POST', '/rsvp/send', { eventId: desk.eventId });
  await Promise.all(servers.map(send));
  await expect.poll(async () => (await desk.status()).messages, PATIENT).toMatchObject({ sent: 10, waiting: 4 });
  const times = await database.db.selectFrom('rsvpMessages').select('sentAt').orderBy('sentAt').execute();
  expect(+times[6].sentAt - +times[0].sentAt).toBeGreaterThanOrEqual(1000);
  expect((await desk.status()).delay).toMatchObject({ today: 0, resumesAt: +times[0].sentAt + DAY_MS });

  const [deleted, answered] = guests.filter(({ phone }) => meta.sentTo(phone).length === 0);
  await producer.apply(desk.eventId, [
    { kind: 'people.delete', personIds: [deleted.id] },
    { kind: 'rsvp.record', personIds: [answered.id], rsvp: 'declined' },
  ]);
  expect(await desk.send('reminder')).toMatchObject({ queued: 0 });
  await restartAfter(DAY_MS);
  await expect.poll(async () => (await desk.status()).messages, PATIENT).toMatchObject({ sent: 12, waiting: 0 });
  expect(new Set(meta.accepted.map(({ to }) => to)).size).toBe(meta.accepted.length);

  expect(await desk.send('reminder')).toMatchObject({ queued: 10 });
  expect(await desk.send('reminder')).toMatchObject({ queued: 0 });
  await expect.poll(async () => (await desk.status()).messages, PATIENT).toMatchObject({ sent: 20, waiting: 2 });
  await restartAfter(40 * DAY_MS);
  await expect.poll(async () => (await desk.status()).messages.waiting, PATIENT).toBe(0);
  expect(meta.accepted).toHaveLength(20);
});

test('a message that a crash cut short is not sent again, and its status settles it', async () => {
  const desk = await RsvpDesk.open(producer, { startsAt: new Date(now() + 9 * DAY_MS).toISOString() });
  const guest = await desk.invite('Marina');
  await desk.send();
  await expect.poll(() => desk.answers(guest), PATIENT).toEqual(['sent']);
  await sql`update rsvp_messages set status = 'sending', provider_message_id = null where party_id = ${guest.id}`.execute(
    database.db,
  );
  await producer.apply(desk.eventId, [{ kind: 'rsvp.record', personIds: [guest.id], rsvp: 'none' }]);

  await restartAfter(120_000);
  await expect
    .poll(async () => (await desk.status()).failures, PATIENT)
    .toMatchObject([{ problem: 'unknown_outcome' }]);
  expect(await desk.send()).toMatchObject({ queued: 0 });
  meta.serverUrl = servers[1].url;
  await meta.post([{ statuses: [meta.status(meta.sentTo(guest.phone)[0], 'delivered')] }]);
  expect(await desk.answers(guest)).toEqual(['sent']);
  expect(meta.sentTo(guest.phone)).toHaveLength(1);
});

test('a restore pauses a queue that has gone out since, and keeps a request to stop', async () => {
  const desk = await sendPastLimit();
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'guestlist-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const backup = await new BackupShelf(database, folder).add('daily', now());
  await restartAfter(DAY_MS);
  await expect.poll(async () => (await desk.status()).messages.sent, PATIENT).toBe(12);
  meta.serverUrl = servers[0].url;
  await meta.post([{ messages: [meta.message(meta.accepted.at(-1), 'SAIR')] }]);

  await restartAfter(0, () => restoreBackup(database.db, backup));
  expect(await desk.status()).toMatchObject({ pausedFor: 'restored', messages: { waiting: 2 } });
  await desk.call('DELETE', '/queue');
  expect(await desk.call('GET', '/preview')).toMatchObject({ recipients: 1, skippedStopped: 1 });
});

test("with the Cloud API turned off, the guests left in its queue are offered to one's own WhatsApp", async () => {
  const desk = await sendPastLimit();
  const plain = await start({});
  onTestFinished(() => plain.stop());
  const own = new ApiUser(plain.url, producer.grant);
  const taken = await own.must('POST', `/events/${desk.eventId}/rsvp/contacts`, { holderId: randomUUID() });
  await desk.call('DELETE', '/queue');
  expect(taken.remaining).toBe(2);
});

test('with nothing to send, the job opens no transaction', async () => {
  const { services } = servers[0];
  const transact = vi.spyOn(services.writer, 'transact');
  const sender = new Sender(
    { ...services, keys: new RsvpKeys('key'), providers: () => ({ whatsapp: { channel: 'cloud' } }) },
    'whatsapp',
  );
  await sender.wake();
  await sender.stop();
  expect(transact).not.toHaveBeenCalled();
});
