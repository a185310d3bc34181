import { readFileSync } from 'node:fs';
import { invitationTexts } from '@guestlist/messages/invitation';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../base/settings';
import { startTestServer } from '../../testing';
import { MockWhatsApp } from '../../testing/mock-whatsapp';
import { freshPhone, RsvpDesk } from '../../testing/rsvp-desk';

const PATIENT = { timeout: 30_000 };
const meta = await MockWhatsApp.start();
const server = await startTestServer(meta.settings);
meta.serverUrl = server.url;
afterAll(async () => {
  await meta.stop();
  await server.stop();
});
const [paula, otto] = [await server.signUp('Paula'), await server.signUp('Otto')];

async function drained(desk) {
  await expect.poll(async () => (await desk.status()).messages.waiting, PATIENT).toBe(0);
  await meta.settled();
  return desk.status();
}
const sendAll = (desk) => desk.send().then(() => drained(desk));
const messageTo = ({ phone }, place = 0) => meta.sentTo(phone)[place];
const reply = (guest, text, parts?) => meta.post([{ messages: [meta.message(messageTo(guest), text, parts)] }]);
const tap = (message, button) => ({ type: 'button', button: { payload: message.payloads[button], text: 'Label' } });
const secondsFromNow = (seconds) => ({ timestamp: String(Math.floor(Date.now() / 1000) + seconds) });
const problems = ({ failures }) => Object.fromEntries(failures.map(({ partyId, problem }) => [partyId, problem]));

test('a partial set of settings names what is missing', () => {
  expect(() => readSettings({ ...meta.settings, WHATSAPP_APP_SECRET: '' })).toThrow(/WHATSAPP_APP_SECRET must be set/);
});

test('the documented template is the one that producers are shown', () => {
  const manual = readFileSync(new URL('../../../../../docs/operator/whatsapp.md', import.meta.url), 'utf8');
  for (const { template } of Object.values(invitationTexts)) {
    for (const text of Object.values(template)) expect(manual).toContain(text);
  }
});

test('the webhook answers the handshake, and takes only what is signed, however large or odd', async () => {
  const shake = (token) =>
    fetch(`${server.url}/rsvp/whatsapp?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=42`);
  expect(await (await shake('verify token')).text()).toBe('42');
  expect((await shake('other')).status).toBe(403);
  expect(await meta.post([{}], 'other secret', 1)).toBe(401);
  expect(await meta.post([{ padding: 'x'.repeat(2_000_000), messages: [null, { type: 7 }] }])).toBe(200);
});

test('invitations go once, and replies in every form find their party', async () => {
  const desk = await RsvpDesk.open(paula, { venue: 'Solar\ndas     Flores' });
  const marina = await desk.invite('Marina', ['Lia']);
  const mexico = await desk.invite('Lupe', [], '+522221234567');
  const argentina = await desk.invite('Tincho', [], '+5491123456789');
  const [tapper, quoter, hidden] = [await desk.invite('Tap'), await desk.invite('Quote'), await desk.invite('Hidden')];
  const deleted = await desk.invite('Deleted');
  await paula.apply(desk.eventId, [{ kind: 'people.delete', personIds: [deleted.id] }]);
  meta.fates.set(marina.phone, [{ statusFirst: true }]);
  await Promise.all([desk.send(), desk.send()]);
  expect((await drained(desk)).messages).toEqual({ waiting: 0, sent: 6, delivered: 6, failed: 0 });
  expect(await desk.send()).toMatchObject({ queued: 0, rehearsal: false });
  expect([meta.sentTo(marina.phone).length, meta.sentTo(deleted.phone).length]).toEqual([1, 0]);
  expect(await desk.answers(marina)).toEqual(['sent', 'sent']);
  expect(messageTo(argentina).waId).toBe('5491123456789');

  const nameless = { from: undefined, from_user_id: undefined };
  const batch = [
    meta.message(messageTo(marina), 'Não!', { from_user_id: undefined }),
    meta.message(messageTo(marina), 'sim', secondsFromNow(-20)),
    meta.message(messageTo(mexico), 'yes', { from_user_id: undefined }),
    meta.message(messageTo(argentina), '1', { from: '541123456789', from_user_id: undefined }),
    meta.message(messageTo(tapper), '', { ...nameless, ...tap(messageTo(tapper), 1) }),
    meta.message(messageTo(quoter), 'sim', { ...nameless, context: { id: messageTo(quoter).id } }),
    meta.message(messageTo(hidden), 'sim', { from: undefined }),
  ];
  await meta.post([{ messages: batch.slice(0, 3) }, { messages: batch.slice(3) }]);
  const answers = await Promise.all(
    [marina, mexico, argentina, tapper, quoter, hidden].map((each) => desk.answers(each)),
  );
  expect(answers.join(' ')).toBe('declined,declined confirmed confirmed declined confirmed confirmed');

  await paula.apply(desk.eventId, [{ kind: 'rsvp.record', personIds: [marina.id], rsvp: 'confirmed' }]);
  await meta.post([{ messages: [...batch, meta.message(messageTo(marina), 'não', secondsFromNow(-10))] }]);
  expect(await desk.answers(marina)).toEqual(['confirmed', 'declined']);
});

test('what is not a plain yes or no waits in the inbox, to be settled person by person', async () => {
  const desk = await RsvpDesk.open(paula);
  const marina = await desk.invite('Marina', ['Lia']);
  await sendAll(desk);
  await reply(marina, 'sim, mas só eu', secondsFromNow(-4));
  await reply(marina, '', { type: 'audio', audio: { voice: true }, ...secondsFromNow(-3) });
  await reply(marina, '', {
    type: 'reaction',
    reaction: { message_id: messageTo(marina).id, emoji: '👍' },
    ...secondsFromNow(-2),
  });
  await reply(marina, '', { type: 'reaction', reaction: { message_id: messageTo(marina).id } });
  await reply(marina, '', { type: 'hologram' });
  const { inbox } = await desk.status();
  expect(inbox.map(({ form, text }) => text ?? form)).toEqual(['sim, mas só eu', 'audio', '👍', 'other']);
  expect(await desk.answers(marina)).toEqual(['sent', 'sent']);

  const people = [
    { id: marina.id, rsvp: 'confirmed' },
    { id: marina.companions[0].id, rsvp: 'declined' },
  ];
  await expect((await RsvpDesk.open(otto)).call('POST', `/inbox/${inbox[0].id}`, { people })).rejects.toThrow('404');
  await desk.call('POST', `/inbox/${inbox[0].id}`, { people });
  await expect(desk.call('POST', `/inbox/${inbox[0].id}`, { people })).rejects.toThrow('already_settled');
  expect(await desk.answers(marina)).toEqual(['confirmed', 'declined']);
  expect((await desk.status()).inboxSize).toBe(3);
});

test('a phone with two invitations is never guessed at, and no producer reads what may be for another', async () => {
  const [wedding, gala] = [await RsvpDesk.open(paula), await RsvpDesk.open(otto)];
  const mother = await wedding.invite('Mother');
  const son = await wedding.invite('Son', [], mother.phone);
  await sendAll(wedding);
  await reply(mother, 'sim');
  expect((await wedding.status()).inbox).toMatchObject(Array(2).fill({ reason: 'shared_phone', text: 'sim' }));

  const donor = await gala.invite('Donor', [], mother.phone);
  await sendAll(gala);
  await reply(mother, 'não');
  await reply(mother, 'for one of you only');
  await reply(mother, 'for the wedding only', { context: { id: messageTo(mother).id } });
  expect((await gala.status()).inbox.map(({ reason, text }) => text ?? reason)).toEqual(['untraced', 'untraced']);
  expect(JSON.stringify(await wedding.status())).not.toContain('one of you');
  await reply(mother, '', tap(messageTo(donor, 2), 0));
  const answers = [await wedding.answers(mother), await wedding.answers(son), await gala.answers(donor)];
  expect(answers.flat()).toEqual(['sent', 'sent', 'confirmed']);
});

test('failures have a reason and a retry, and an unknown outcome is repeated only on request', async () => {
  const desk = await RsvpDesk.open(paula);
  const fated = async (name, ...fates) => {
    const guest = await desk.invite(name);
    meta.fates.set(guest.phone, fates);
    return guest;
  };
  const busy = await fated('Busy', { refuse: 130429 });
  const bounced = await fated('Bounced', { failLater: 131026 });
  const lost = await fated('Lost', { cut: true, silent: true });
  const found = await fated('Found', { cut: true });
  const american = await desk.invite('American', [], '+12025550123');
  const status = await sendAll(desk);
  expect(problems(status)).toEqual({
    [bounced.id]: 'undeliverable',
    [lost.id]: 'unknown_outcome',
    [american.id]: 'held_back',
  });
  const answers = await Promise.all([busy, bounced, lost, found].map((each) => desk.answers(each)));
  expect(answers.flat()).toEqual(['sent', 'none', 'none', 'sent']);
  expect(await desk.send()).toMatchObject({ queued: 0 });

  await desk.call('POST', '/retry', {});
  await expect.poll(() => desk.answers(bounced), PATIENT).toEqual(['sent']);
  expect([busy, bounced, lost, found, american].map(({ phone }) => meta.sentTo(phone).length)).toEqual([1, 2, 1, 1, 1]);
  await desk.call('DELETE', '/queue');
  await desk.call('POST', '/retry', { messageId: status.failures.find(({ partyId }) => partyId === lost.id).id });
  await expect.poll(() => desk.answers(lost), PATIENT).toEqual(['sent']);
});

test('a fault of the account pauses the send until it is resumed', async () => {
  const desk = await RsvpDesk.open(paula);
  const guests = [];
  for (let place = 0; place < 25; place++) guests.push(await desk.invite(`Guest ${place}`));
  meta.token = 'rotated';
  await desk.send();
  await expect.poll(async () => (await desk.status()).pausedFor, PATIENT).toBe('credentials');
  expect((await desk.status()).messages.waiting).toBeGreaterThanOrEqual(5);
  meta.token = 'token';
  await desk.call('POST', '/retry', {});
  expect((await drained(desk)).messages).toMatchObject({ sent: 25, failed: 0 });
  expect(guests.map(({ phone }) => meta.sentTo(phone).length)).toEqual(Array(25).fill(1));
});

test('a request to stop holds for every event, and outlives the one that it came from', async () => {
  const desk = await RsvpDesk.open(paula);
  const guests = [await desk.invite('Typed'), await desk.invite('Setting'), await desk.invite('Code')];
  meta.fates.set(guests[2].phone, [{ failLater: 131050 }]);
  await sendAll(desk);
  await reply(guests[0], 'SAIR', { from: undefined });
  await meta.post([{ user_preferences: [{ wa_id: messageTo(guests[1]).waId, value: 'stop', timestamp: 1 }] }]);
  await paula.must('DELETE', `/events/${desk.eventId}`);

  const later = await RsvpDesk.open(otto);
  for (const { name, phone } of [...guests, { name: 'Willing', phone: freshPhone() }])
    await later.invite(name, [], phone);
  expect(await later.call('GET', '/preview')).toMatchObject({ recipients: 1, skippedStopped: 3 });
  expect(await later.send()).toMatchObject({ queued: 1 });
  await drained(later);
});
