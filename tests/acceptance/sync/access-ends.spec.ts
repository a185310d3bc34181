import { ApiUser, PASSWORD } from '@guestlist/server/testing';
import { expect, PHONE, test } from '../../support/browser';
import { button, checkInParty, expectCounter, staffedEvent, textbox } from '../../support/phone';
import { storedIn } from '../../support/stored';

const NEXT_MONTH = new Date(Date.now() + 30 * 86_400_000).toISOString();

async function expectListed(...pages) {
  for (const page of pages) await expect.poll(() => storedIn(page)).toContain('Olga Lins');
}

async function expectWiped(...pages) {
  for (const page of pages) {
    await expect.poll(() => storedIn(page)).not.toContain('Olga Lins');
    await expect(page.getByText('Olga Lins')).toHaveCount(0);
  }
}

async function linkedEvent(server) {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ startsAt: NEXT_MONTH });
  await producer.addGuest(eventId, 'Olga Lins');
  const link = async (kind) => (await producer.must('PUT', `/events/${eventId}/links/${kind}`)).url;
  return { producer, eventId, link };
}

test('a change of password wipes the other devices, and earlier work goes out at the next sign-in', async ({
  server,
  open,
}) => {
  const { producer, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Olga Lins');
  const phone = await open(path, { as: producer });
  const desk = await open(`/manager/events/${eventId}/guests`, { as: producer });
  await expectListed(phone, desk);
  await phone.route('**/operations', (route) => route.abort());
  await checkInParty(phone, 'Olga Lins');
  await expect(phone.getByText('1 change not sent yet')).toBeVisible();

  const elsewhere = new ApiUser(
    server.url,
    await server.nobody.must('POST', '/session', { login: producer.login, password: PASSWORD }),
  );
  await elsewhere.must('PUT', '/account/password', { currentPassword: PASSWORD, password: `new ${PASSWORD}` });
  await expect(phone.getByText('This phone was signed out')).toBeVisible();
  await expect(desk.getByText('This browser was signed out')).toBeVisible();
  await expectWiped(phone, desk);

  await phone.unrouteAll();
  await textbox(phone, 'Login').fill(producer.login);
  await phone.getByLabel('Password').fill(`new ${PASSWORD}`);
  await button(phone, 'Sign in').click();
  await expect.poll(async () => (await elsewhere.must('GET', `/events/${eventId}/counts`)).present).toBe(1);
});

test("deleting an event wipes a door link's phone and the client's browser", async ({ server, open }) => {
  const { producer, eventId, link } = await linkedEvent(server);
  const phone = await open(await link('door'));
  await textbox(phone, 'Your name').fill('Dora');
  await button(phone, 'Join').click();
  const client = await open(await link('client'), PHONE);
  await expectListed(phone, client);
  await producer.must('DELETE', `/events/${eventId}`);
  await expect(phone.getByText('This event was deleted')).toBeVisible();
  await expect(client.getByText('This link no longer works')).toBeVisible();
  await expectWiped(phone, client);
});

test('an ended shift stays ended, and an erasure reaches a phone on its Events screen', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Olga Lins');
  const page = await open(path, { as: producer });
  const states = async () =>
    (await producer.must('GET', `/events/${eventId}/devices`)).devices.map(({ state }) => state);
  await page.getByRole('button', { name: 'Ready without internet' }).click();
  await button(page, 'End shift').click();
  await expect.poll(states).toEqual(['ended_shift']);
  await page.goto(`/manager/events/${eventId}/guests`);
  await expect(button(page, 'Load it again')).toBeVisible();
  await page.clock.install();
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.getByText('Shift ended')).toBeVisible();
  await expectWiped(page);
  expect(await states()).toEqual(['ended_shift']);

  await button(page, 'Start another shift').click();
  await expectCounter(page, 'Not arrived', 1);
  await expect.poll(states).toEqual(['on_shift']);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
  await expectListed(page);
  await producer.must('POST', `/events/${eventId}/erasure`);
  await page.clock.fastForward(15_000);
  await expectWiped(page);
});

/** The client has saved Marina with no connection, and closed the page. */
async function clientWithUnsentGuest(server, open) {
  const { producer, eventId, link } = await linkedEvent(server);
  const address = await link('client');
  const page = await open(address, PHONE);
  await expectListed(page);
  await page.route('**/operations', (route) => route.abort());
  await button(page, 'Add a guest').click();
  await page.getByLabel('Name', { exact: true }).fill('Marina Costa');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  const { db } = server.services;
  const clients = db
    .selectFrom('memberships')
    .select('userId')
    .where('eventId', '=', eventId)
    .where('role', '=', 'client');
  const lapse = () => db.deleteFrom('sessions').where('userId', 'in', clients).execute();
  return { producer, eventId, page, address, lapse };
}

for (const signIn of ['good', 'lapsed']) {
  test(`a revoked client link, with a ${signIn} sign-in, names the guest who was never sent`, async ({
    server,
    open,
  }) => {
    const { producer, eventId, page, address, lapse } = await clientWithUnsentGuest(server, open);
    await producer.must('DELETE', `/events/${eventId}/links/client`);
    if (signIn === 'lapsed') await lapse();
    await page.goto(address);
    await expect(page.getByRole('alert')).toHaveText(
      '1 change made here was never sent. Not on the list: Marina Costa.',
    );
    await expectWiped(page);
  });
}

test("the client's unsent guest is sent after their sign-in has lapsed", async ({ server, open }) => {
  const { producer, eventId, page, address, lapse } = await clientWithUnsentGuest(server, open);
  await lapse();
  await page.goto(address);
  await expect.poll(() => producer.guests(eventId)).toHaveLength(2);
  await expect(page.getByRole('button', { name: '2 People' })).toBeVisible();
});
