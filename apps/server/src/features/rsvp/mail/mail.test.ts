import { randomUUID } from 'node:crypto';
import PostalMime from 'postal-mime';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '../../../base/settings';
import { MailServer, RsvpDesk, startTestServer } from '../../../testing';
import { currentProviders } from '../providers/providers';

const PUBLIC_URL = 'https://guests.example.com';
const smtp = await MailServer.start();
const server = await startTestServer({ ...smtp.settings, PUBLIC_URL });
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});
const paula = await server.signUp('Paula');

async function invite(desk, name) {
  const email = `${randomUUID()}@example.com`;
  return { ...(await paula.addGuest(desk.eventId, name, { email })), email };
}
const until = (desk, email) =>
  expect.poll(async () => (await desk.status()).email, { timeout: 30_000 }).toMatchObject(email);
async function sendAll(desk, partyIds?) {
  const answer = await desk.send('invitation', { channel: 'email', partyIds });
  await until(desk, { messages: { waiting: 0 } });
  return answer;
}
const edit = (desk, changes) => paula.apply(desk.eventId, [{ kind: 'event.edit', changes }]);
const mailTo = ({ email }) => PostalMime.parse(smtp.sentTo(email)[0], { attachmentEncoding: 'utf8' });
const linkIn = ({ text }) => /https:\S+/.exec(text)[0];
const header = (mail, name) => mail.headers.find(({ key }) => key === name)?.value;
const calendarOf = (mail) => mail.attachments[0].content.replace(/\r?\n /g, '').split(/\r?\n/);
const leftOut = async (desk, kind?) =>
  (await desk.call('POST', '/preview', { channel: 'email', kind })).leftOut.map(({ reason }) => reason);

test("a selection gets one mail each, as previewed, in the event's colour and with only their own occasions", async () => {
  const desk = await RsvpDesk.open(paula, { name: 'Lia e Rui', venue: 'Solar' });
  await edit(desk, { look: { colour: '#204060' }, messages: { replyTo: 'lia@example.com' } });
  await paula.apply(desk.eventId, [
    { kind: 'occasion.add', occasion: { id: randomUUID(), name: 'Jantar', startsAt: Date.now() + 1e9 } },
  ]);
  const [ana, bia, caio] = [await invite(desk, 'Ana'), await invite(desk, 'Bia'), await desk.invite('Caio')];
  const partyIds = [ana.id, caio.id, ana.id, randomUUID()];
  const plan = await desk.call('POST', '/preview', { channel: 'email', partyIds });
  expect(plan).toMatchObject({ recipientIds: [ana.id], leftOut: [{ reason: 'no_address', partyIds: [caio.id] }] });
  expect(await sendAll(desk, [])).toMatchObject({ queued: 0 });
  await Promise.all([sendAll(desk, partyIds), sendAll(desk, partyIds)]);

  expect([ana, bia].map(({ email }) => smtp.sentTo(email).length)).toEqual([1, 0]);
  expect([await desk.answers(ana), await desk.answers(bia)]).toEqual([['sent'], ['none']]);
  const mail = await mailTo(ana);
  const url = linkIn(mail);
  expect(mail).toMatchObject({
    from: { name: 'Paula', address: 'events@example.com' },
    replyTo: [{ address: 'lia@example.com' }],
    subject: 'Convite: Lia e Rui',
  });
  expect(mail.text).toContain(plan.message);
  expect(plan.message).toMatch(/^Olá, Ana!.*\nPaula$/s);
  for (const part of [`href="${url}"`, 'background:#204060']) expect(mail.html).toContain(part);
  expect(calendarOf(mail).filter((line) => /^(SUMMARY|LOCATION)/.test(line))).toEqual([
    'SUMMARY:Lia e Rui',
    'LOCATION:Solar',
  ]);
});

test("users' text stays text in the headers, the HTML and the calendar file", async () => {
  const odd = 'A", <b@example.com>\r\nBcc: c@example.com\r\nEND:VEVENT;<img src=x> {link} $&';
  const desk = await RsvpDesk.open(paula, { name: odd, venue: odd });
  await edit(desk, {
    messages: {
      sender: odd,
      invitation: { subject: '{nome}\r\nBcc: d@example.com', text: '<script>{nome}\n.\n{local}' },
    },
  });
  const guest = await invite(desk, odd);
  await sendAll(desk);

  const mail = await mailTo(guest);
  const flat = odd.replaceAll('\r\n', ' ');
  expect(smtp.received.at(-1).to).toEqual([guest.email]);
  expect(mail).toMatchObject({
    from: { name: flat, address: 'events@example.com' },
    to: [{ name: flat, address: guest.email }],
    subject: `${flat} Bcc: d@example.com`,
  });
  expect(header(mail, 'bcc')).toBeUndefined();
  expect(mail.text).toContain(`<script>${flat}\n.\n${flat}`);
  expect(mail.html).not.toMatch(/<script|<img|<b@/);
  expect(calendarOf(mail).filter((line) => /^(END:VEVENT|Bcc)/.test(line))).toEqual(['END:VEVENT']);
  for (const email of ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com', 'root']) {
    await expect(paula.addGuest(desk.eventId, 'Odd', { email })).rejects.toThrow(/invalid/);
  }
});

test('opening the unsubscribe link changes nothing, one click stops the mail, and the guest can take that back', async () => {
  const desk = await RsvpDesk.open(paula);
  const ana = await invite(desk, 'Ana');
  await sendAll(desk);
  const mail = await mailTo(ana);
  expect(header(mail, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
  const link = new URL(header(mail, 'list-unsubscribe').slice(1, -1));
  expect(link.origin).toBe(PUBLIC_URL);
  const url = server.url + link.pathname;

  expect(await (await fetch(url)).text()).toContain('<form method="post"');
  expect((await fetch(`${url}x`, { method: 'POST' })).status).toBe(404);
  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const body of [new URLSearchParams('List-Unsubscribe=One-Click'), multipart]) {
    expect(await leftOut(desk, 'reminder')).toEqual(['contacted_lately']);
    expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
    await fetch(`${url}?undo=true`);
    expect(await leftOut(desk, 'reminder')).toEqual(['stopped']);
    await fetch(`${url}?undo=true`, { method: 'POST' });
  }
  expect(await desk.answers(ana)).toEqual(['sent']);
});

test('a temporary refusal is retried, a permanent one is shown, and a cut connection is never repeated unasked', async () => {
  const desk = await RsvpDesk.open(paula);
  const [grey, gone, cut] = [await invite(desk, 'Grey'), await invite(desk, 'Gone'), await invite(desk, 'Cut')];
  smtp.refusals.set(grey.email, ['451 4.7.1 Try later']).set(gone.email, ['550 5.1.1 No such mailbox']);
  smtp.cutOff.add(cut.email);
  await sendAll(desk);
  expect([grey, gone, cut].map(({ email }) => smtp.sentTo(email).length)).toEqual([1, 0, 1]);
  const { failures } = (await desk.status()).email;
  expect(Object.fromEntries(failures.map((each) => [each.partyId, each]))).toMatchObject({
    [gone.id]: { problem: 'undeliverable', detail: expect.stringContaining('No such mailbox') },
    [cut.id]: { problem: 'unknown_outcome' },
  });

  const secret = linkIn(await mailTo(grey)).split('#')[1];
  const pageStatus = async () => (await server.nobody.send('POST', '/rsvp/page', { secret })).status;
  expect(await pageStatus()).toBe(200);
  // A corrected address is invited anew, and the link that went to the old one ends.
  for (const { id } of [grey, gone])
    await paula.apply(desk.eventId, [
      { kind: 'people.edit', personIds: [id], changes: { email: `${id}@example.org` }, seenVersion: 99 },
    ]);
  expect(await pageStatus()).toBe(404);
  expect(await sendAll(desk)).toMatchObject({ queued: 2 });
  expect(await sendAll(desk)).toMatchObject({ queued: 0 });
});

test('a bad login pauses the queue and fails nobody, and resuming sends to all', async () => {
  const strict = await MailServer.start();
  const other = await startTestServer(strict.settings);
  try {
    const desk = await RsvpDesk.open(await other.signUp('Otto'));
    for (let place = 0; place < 8; place++)
      await desk.producer.addGuest(desk.eventId, 'Guest', { email: `${place}@example.com` });
    strict.password = 'changed';
    await desk.send('invitation', { channel: 'email' });
    await until(desk, {
      pausedFor: 'credentials',
      pauseDetail: expect.stringContaining('Wrong password'),
      messages: { waiting: 8, failed: 0 },
    });
    expect((await desk.status()).pausedFor).toBeUndefined();
    strict.password = 'secret';
    await desk.call('POST', '/retry', { channel: 'email' });
    await until(desk, { messages: { sent: 8 } });
    expect(strict.received).toHaveLength(8);
  } finally {
    await other.stop();
    await strict.stop();
  }
});

test('providers follow the settings, and verifying says what is wrong', async () => {
  const closed = await MailServer.start();
  const unreachable = closed.settings;
  await closed.stop();
  let given = {};
  const providers = currentProviders(() => readSettings(given));
  expect(providers().email).toBeUndefined();
  given = smtp.settings;
  expect(await providers().email.verify()).toBeUndefined();
  given = { ...given, SMTP_URL: smtp.settings.SMTP_URL.replace('secret', 'guess') };
  expect(await providers().email.verify()).toMatchObject({ problem: 'credentials', errorCode: 535 });
  given = { ...given, SMTP_URL: `${smtp.settings.SMTP_URL}?requireTLS=true` };
  expect(await providers().email.verify()).toMatchObject({ problem: 'account' });
  given = unreachable;
  expect(await providers().email.verify()).toMatchObject({
    problem: 'busy',
    detail: expect.stringContaining('ECONNREFUSED'),
  });
  expect(() => readSettings({ ...smtp.settings, MAIL_FROM: '' })).toThrow(/MAIL_FROM must be set/);
});

test('a test goes to the producer alone, in words not yet saved, and leaves the guest pending', async () => {
  const desk = await RsvpDesk.open(paula);
  const ana = await invite(desk, 'Ana');
  const messages = { invitation: { text: 'Oi, {nome}!\nMesa: {mesa}\n{host} espera você em {place}.' } };
  await desk.call('POST', '/test', { channel: 'email', to: 'paula@example.com', partyId: ana.id, messages });
  expect((await mailTo({ email: 'paula@example.com' })).text).toMatch(
    /^Oi, Ana!\nPaula espera você em .*\.\n\nResponda .* https:/,
  );
  expect([smtp.sentTo(ana.email), await desk.answers(ana)]).toEqual([[], ['none']]);
});
