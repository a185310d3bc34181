import { afterAll, expect, test } from 'vitest';
import { MockWhatsApp, RsvpDesk, startTestServer } from '../../../testing';

const PATIENT = { timeout: 30_000 };
const HOUR_MS = 3_600_000;
const meta = await MockWhatsApp.start();
const templates = { WHATSAPP_TEMPLATE_REMINDER: 'event_reminder', WHATSAPP_TEMPLATE_DAY_BEFORE: 'event_day_before' };
const server = await startTestServer({ ...meta.settings, ...templates, PUBLIC_URL: 'https://guests.example.com' });
meta.serverUrl = server.url;
afterAll(async () => {
  await meta.stop();
  await server.stop();
});
const paula = await server.signUp('Paula');

async function deskOf(count, producer = paula) {
  const desk = await RsvpDesk.open(producer);
  const guests = [];
  for (let place = 0; place < count; place++) guests.push(await desk.invite(`Guest ${place}`));
  return { desk, guests };
}
const until = (desk, status) => expect.poll(() => desk.status(), PATIENT).toMatchObject(status);
const edit = (desk, changes) => desk.producer.apply(desk.eventId, [{ kind: 'event.edit', changes }]);
const reply = ({ phone }, text, parts?) =>
  meta.post([{ messages: [meta.message(meta.sentTo(phone)[0], text, parts)] }]);
async function invited(count) {
  const opened = await deskOf(count);
  await opened.desk.send();
  await until(opened.desk, { messages: { delivered: count } });
  return opened;
}

test('an outage pauses the queue after a few unknown outcomes, and those go again together', async () => {
  const { desk, guests } = await deskOf(15);
  meta.isDown = true;
  await desk.send();
  await until(desk, { pausedFor: 'outage', pauseDetail: 'HTTP 502' });
  const { unknown, messages } = await desk.status();
  expect(unknown).toBeLessThanOrEqual(7);
  expect(messages.waiting).toBe(15 - unknown);

  meta.isDown = false;
  await desk.call('POST', '/retry', { unknown: true });
  await until(desk, { messages: { sent: 15, failed: 0, waiting: 0 } });
  expect(guests.map(({ phone }) => meta.sentTo(phone).length)).toEqual(guests.map(() => 1));
});

test.each([131064, 131063, 131037, 133010, 33])(
  "error %i pauses the queue in Meta's words, and fails no guest",
  async (refuse) => {
    const { desk, guests } = await deskOf(1);
    meta.fates.set(guests[0].phone, [{ refuse }]);
    await desk.send();
    await until(desk, {
      pausedFor: 'account',
      pauseDetail: `(#${refuse}): Some details`,
      messages: { failed: 0, waiting: 1 },
    });
  },
);

test('an error that we do not know pauses the queue when it keeps coming', async () => {
  const { desk, guests } = await deskOf(12);
  for (const { phone } of guests) meta.fates.set(phone, [{ refuse: 139999 }]);
  await desk.send();
  await until(desk, { pausedFor: 'refused' });
  expect((await desk.status()).messages.waiting).toBeGreaterThanOrEqual(5);
});

test('a message that Meta took and then lost goes once more, however often the loss is reported', async () => {
  const { desk, guests } = await deskOf(1);
  meta.fates.set(guests[0].phone, [{ failLater: 131000 }]);
  await desk.send();
  await until(desk, { messages: { delivered: 1 } });
  await meta.post([{ statuses: [meta.status(meta.sentTo(guests[0].phone)[0], 'failed', 131000)] }]);
  expect((await desk.status()).messages).toEqual({ waiting: 0, sent: 1, delivered: 1, failed: 0 });
  expect([meta.sentTo(guests[0].phone).length, await desk.answers(guests[0])]).toEqual([2, ['sent']]);
});

test('those whom the daily limit keeps past the deadline are announced, and then shown as failed', async () => {
  let ahead = 0;
  const limited = await startTestServer(
    { ...meta.settings, ...templates, WHATSAPP_DAILY_LIMIT: '2' },
    { now: () => Date.now() + ahead },
  );
  try {
    const { desk } = await deskOf(5, await limited.signUp('Otto'));
    await edit(desk, { rsvpClosesAt: Date.now() + 30 * HOUR_MS });
    expect((await desk.call('GET', '/preview')).delay).toMatchObject({ today: 2, missed: 1 });
    await edit(desk, { rsvpClosesAt: Date.now() + 10 * HOUR_MS });
    await desk.send();
    await until(desk, { messages: { sent: 2 }, delay: { missed: 3 } });
    ahead = 25 * HOUR_MS;
    const { grant } = desk.producer;
    Object.assign(grant, await limited.nobody.must('POST', '/session/refresh', { refreshToken: grant.refreshToken }));
    // Wakes the sender, as its timer would.
    await desk.send('day_before');
    await until(desk, { messages: { sent: 2, failed: 3, waiting: 0 } });
    expect((await desk.status()).failures[0].problem).toBe('too_late');
  } finally {
    await limited.stop();
  }
});

test('a stop can be seen, and is lifted by whoever made it', async () => {
  const { desk, guests } = await invited(3);
  const [setting, typed, recorded] = guests;
  const prefer = (value, secondsAgo) =>
    meta.post([
      {
        user_preferences: [
          { value, wa_id: meta.sentTo(setting.phone)[0].waId, timestamp: Math.floor(Date.now() / 1000) - secondsAgo },
        ],
      },
    ]);
  const stops = async () =>
    Object.fromEntries((await desk.call('GET', '/stops')).stops.map(({ partyId, by }) => [partyId, by]));
  await prefer('stop', 10);
  await prefer('resume', 20);
  await reply(typed, 'SAIR');
  await desk.call('PUT', `/contacts/${recorded.id}`, { holderId: recorded.id, outcome: 'stop' });
  expect(await stops()).toEqual({ [setting.id]: 'guest', [typed.id]: 'guest', [recorded.id]: 'producer' });
  await expect(desk.call('DELETE', `/stops/${typed.id}`)).rejects.toThrow(/stopped_by_guest/);

  await prefer('resume', 0);
  await reply(typed, 'Voltar');
  await desk.call('DELETE', `/stops/${recorded.id}`);
  expect(await stops()).toEqual({});
});

test('an edited reply keeps its text, and a voice note can be heard', async () => {
  const { desk, guests } = await invited(2);
  await reply(guests[0], '', {
    type: 'edit',
    edit: { original_message_id: 'wamid.1', message: { type: 'text', text: { body: 'vou com a Lia' } } },
  });
  meta.media.set('900', Buffer.from('OggS'));
  await reply(guests[1], '', { type: 'audio', audio: { id: '900', voice: true } });
  const { inbox } = await desk.status();
  expect(inbox.find(({ form }) => form === 'text').text).toBe('vou com a Lia');
  const listen = () =>
    paula.fetch('GET', `/events/${desk.eventId}/rsvp/inbox/${inbox.find(({ hasAudio }) => hasAudio).id}/audio`);
  const heard = await listen();
  expect([heard.headers.get('content-type'), await heard.text()]).toEqual(['audio/ogg', 'OggS']);
  meta.media.clear();
  expect((await (await listen()).json()).code).toBe('audio_gone');
});

test('a reply from a phone invited to two events of one producer shows in both, and answers for neither', async () => {
  const { desk, guests } = await invited(1);
  const other = await RsvpDesk.open(paula);
  await other.invite('Guest 0', [], guests[0].phone);
  await other.send();
  await until(other, { messages: { delivered: 1 } });
  await reply(guests[0], 'sim');
  for (const each of [desk, other])
    expect((await each.status()).inbox).toMatchObject([{ text: 'sim', reason: 'shared_phone' }]);
  expect(await desk.answers(guests[0])).toEqual(['sent']);
});

test("the day-before template carries the producer's line as previewed, once, to those coming, after answers close", async () => {
  const { desk, guests } = await invited(2);
  await reply(guests[0], 'sim');
  await paula.apply(desk.eventId, [
    { kind: 'people.edit', personIds: [guests[0].id], changes: { table: '7' }, seenVersion: 0 },
  ]);
  const messages = { sender: 'Lia e Rui', day_before: { line: 'Beijos, {remetente}.\nMesa {mesa}.' } };
  await edit(desk, { messages, seatingPublished: true, rsvpClosesAt: Date.now() - 1 });
  const plan = await desk.call('POST', '/preview', { kind: 'day_before' });
  expect(plan).toMatchObject({
    recipientIds: [guests[0].id],
    leftOut: [{ reason: 'not_confirmed', partyIds: [guests[1].id] }],
  });

  await desk.send('day_before');
  await until(desk, { messages: { delivered: 3 } });
  const { template, parameters } = meta.sentTo(guests[0].phone)[1];
  expect([template, parameters[3]]).toEqual([
    'event_day_before',
    expect.stringMatching(/^Beijos, Lia e Rui\. Mesa 7\. .* https:/),
  ]);
  for (const parameter of parameters) expect(plan.message).toContain(parameter);
  expect(await desk.send('day_before')).toMatchObject({ queued: 0 });
});

test('a chat that was opened and left holds a guest back by name, and only for 20 hours', async () => {
  const { desk, guests } = await deskOf(1);
  const { id } = guests[0];
  await desk.call('POST', '/contacts', { holderId: id });
  for (const outcome of ['opened', 'released']) await desk.call('PUT', `/contacts/${id}`, { holderId: id, outcome });
  expect((await desk.call('POST', '/preview', {})).leftOut).toEqual([{ reason: 'chat_opened', partyIds: [id] }]);
  const at = new Date(Date.now() - 21 * HOUR_MS);
  await server.services.db.updateTable('rsvpContacts').set({ at }).where('partyId', '=', id).execute();
  expect((await desk.call('POST', '/preview', {})).recipientIds).toEqual([id]);
});
