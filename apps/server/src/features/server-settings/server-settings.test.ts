import { afterAll, expect, onTestFinished, test } from 'vitest';
import { ApiUser, MailServer, MockWhatsApp, startTestServer } from '../../testing';

const [meta, smtp] = [await MockWhatsApp.start(), await MailServer.start()];
meta.token = 'EAAB-long-lived';
smtp.password = 'p@ss/wörd%20';
const adapter = (address) => [{ address, family: 'IPv4' as const, internal: false, mac: '' }];
let interfaces = {};
const { WHATSAPP_API_URL = '', WHATSAPP_PHONE_NUMBER_ID: phoneNumberId } = meta.settings;
const server = await startTestServer({ WHATSAPP_API_URL }, { interfaces: () => interfaces });
const admin = await server.signUpAdministrator();
const eventId = await admin.createEvent({ startsAt: new Date(Date.now() + 30 * 86_400_000).toISOString() });
await admin.addGuest(eventId, 'Marina Costa', { phone: '+5551999990000', email: 'marina@example.com' });
afterAll(async () => {
  await server.stop();
  await Promise.all([meta.stop(), smtp.stop()]);
});

const port = Number(new URL(smtp.settings.SMTP_URL ?? '').port);
const mail = { host: '127.0.0.1', port, user: 'ana@example.com', from: 'events@example.com' };
const finding = async (what, body?) => (await admin.must('POST', `/server/${what}/test`, body)).finding;
const doorLink = async () => (await admin.must('PUT', `/events/${eventId}/links/door`)).url;
const healthAt = (address) =>
  fetch(`http://${address}:${server.port}/health`).then(
    ({ status }) => status,
    () => 'shut',
  );

// These loopback addresses stand in for a laptop's. A Mac has only 127.0.0.1.
test.runIf(process.platform !== 'darwin')(
  'phones are let in and shut out with no restart, and links follow',
  async () => {
    interfaces = { 'vEthernet (WSL)': adapter('127.0.0.3'), 'Wi-Fi': adapter('127.0.0.2') };
    expect([await healthAt('127.0.0.2'), await finding('network')]).toEqual(['shut', 'network_closed']);
    await admin.must('PUT', '/server/network', { open: true });
    expect(await finding('network')).toBe('network_unvisited');
    expect([await healthAt('127.0.0.2'), await finding('network')]).toEqual([200, 'network_works']);
    expect(await doorLink()).toContain(`http://127.0.0.2:${server.port}/`);
    const phone = new ApiUser(`http://127.0.0.2:${server.port}`, admin.grant);
    const { message } = await phone.must('GET', `/events/${eventId}/rsvp/preview?kind=invitation`);
    expect(message).toContain('Marina');
    expect(message).not.toContain('http');

    await admin.must('PUT', '/server/network', { open: true, address: '127.0.0.3' });
    expect(await doorLink()).toContain('//127.0.0.3:');
    expect(await finding('network')).toBe('network_virtual');

    interfaces = { 'Wi-Fi': adapter('127.0.0.4') };
    await admin.must('GET', '/server/network');
    expect(await doorLink()).toContain('//127.0.0.4:');
    expect(await healthAt('127.0.0.4')).toBe(200);

    await admin.must('PUT', '/server/network', { open: false });
    expect(await healthAt('127.0.0.4')).toBe('shut');
    expect(await doorLink()).toContain(server.url);
  },
);

test('an address is tested by whether it leads to this very server, and goes into links once saved', async () => {
  const other = await startTestServer();
  expect(await finding('address', { url: `${server.url}/manager/server` })).toBe('address_private');
  expect(await finding('address', { url: other.url })).toBe('address_of_another');
  expect(await finding('address', { url: other.url.replace('http', 'https') })).toBe('address_certificate');
  await other.stop();
  expect(await finding('address', { url: other.url })).toBe('address_silent');

  expect((await admin.send('PUT', '/server/address', { url: 'example.com/guests' })).body.code).toBe('not_an_address');
  await admin.must('PUT', '/server/address', { url: ' Guests.example.com/ ' });
  expect(await doorLink()).toMatch(/^https:\/\/guests.example.com\/app/);
  await admin.must('PUT', '/server/address', { url: '' });
  expect(await doorLink()).toContain(server.url);
});

test('WhatsApp is tested unsaved, is in use once saved, and never shows its secrets', async () => {
  const shown = { phoneNumberId, template: 'event_rsvp' };
  const account = { ...shown, token: meta.token, appSecret: 'hush-1', verifyToken: 'hush-2' };
  const provider = async () => (await admin.must('GET', `/events/${eventId}/rsvp`)).provider;
  expect(await finding('whatsapp', { account: { ...account, token: 'expired' } })).toBe('whatsapp_token');
  expect(await finding('whatsapp', { account: { ...account, phoneNumberId: '5551999990000' } })).toBe(
    'whatsapp_refused',
  );
  expect((await admin.send('PUT', '/server/whatsapp', { account: shown })).body.field).toBe('account.token');
  expect(await provider()).toBe('rehearsal');

  await admin.must('PUT', '/server/whatsapp', { account });
  await admin.must('PUT', '/server/whatsapp', { account: { ...shown, dailyLimit: 2000 } });
  expect([await provider(), await finding('whatsapp', { account: null })]).toEqual(['cloud', 'whatsapp_no_replies']);
  const settings = await admin.must('GET', '/server/settings');
  expect(settings.whatsapp).toEqual({
    fixed: false,
    fixedParts: [],
    isSet: true,
    values: { ...shown, dailyLimit: 2000 },
  });
  await admin.must('PUT', '/server/whatsapp', { account: null });
  expect(await provider()).toBe('rehearsal');
});

test('e-mail goes out once saved, and its password goes to no other place unless typed again', async () => {
  expect(await finding('email', { account: { ...mail, password: 'wrong' } })).toBe('email_login');
  await admin.must('PUT', '/server/email', { account: { ...mail, password: smtp.password } });
  expect(await finding('email', { account: mail })).toBe('email_works');
  expect((await admin.must('GET', '/server/settings')).email).toEqual({
    fixed: false,
    fixedParts: [],
    isSet: true,
    values: mail,
  });
  await admin.must('POST', '/rsvp/send', { eventId, channel: 'email' });
  await expect.poll(() => smtp.sentTo('marina@example.com'), { timeout: 20_000 }).toHaveLength(1);

  for (const moved of [{ host: 'localhost' }, { port: server.port }, { user: 'bia' }]) {
    const body = { account: { ...mail, ...moved } };
    expect((await admin.send('POST', '/server/email/test', body)).body.code).toBe('secret_needed_again');
    expect((await admin.send('PUT', '/server/email', body)).body.code).toBe('secret_needed_again');
  }
});

test('what the environment sets shows as fixed, can be tested, and cannot be changed', async () => {
  const hosted = await startTestServer({
    ...meta.settings,
    ...smtp.settings,
    PUBLIC_URL: 'https://a.example.com',
    TRUST_PROXY: '1',
  });
  onTestFinished(() => hosted.stop());
  const owner = await hosted.signUpAdministrator();
  const settings = await owner.must('GET', '/server/settings');
  expect(settings).toMatchObject({ address: { fixed: true }, whatsapp: { fixed: true }, email: { fixed: true } });
  expect(JSON.stringify(settings)).not.toMatch(/secret|token/);
  expect((await owner.must('POST', '/server/email/test', { account: null })).finding).toBe('email_login');
  const changes = {
    address: { url: '' },
    whatsapp: { account: null },
    email: { account: mail },
    network: { open: true },
  };
  for (const [what, body] of Object.entries(changes)) {
    expect((await owner.send('PUT', `/server/${what}`, body)).body.code).toBe('setting_fixed');
  }
});
