import { mock } from 'node:test';
import { failure } from '../../../apps/server/src/base/http/http-error';
import { expect, test } from '../../support/browser';
import { button, checkInParty, expectCounter, row, rows, staffedEvent, textbox } from '../../support/phone';

test.use({ serviceWorkers: 'allow' });

/** Dora, on a new phone, has joined by the door link. */
async function doraAtTheDoor(server, open) {
  const { producer, eventId, path } = await staffedEvent(server);
  for (const name of ['Paulo Reis', 'Marta Dias', 'Olga Lins']) await producer.addGuest(eventId, name);
  const { url } = await producer.must('PUT', `/events/${eventId}/links/door`);
  const page = await open(url);
  await textbox(page, 'Your name').fill('Dora');
  await button(page, 'Join').click();
  await expect(rows(page)).toHaveCount(3);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const ask = (what) => producer.must('GET', `/events/${eventId}/${what}`);
  const doorStaff = async () => (await ask('staff')).staff.filter(({ login }) => !login);
  return { page, url, path, doorStaff, present: async () => (await ask('counts')).present };
}

test('offline, every address and every Back leads to the list', async ({ server, open }) => {
  const { page, url, path } = await doraAtTheDoor(server, open);
  await page.context().setOffline(true);
  const event = page.getByRole('button', { name: 'Casamento' });
  await button(page, 'Back').click();
  await event.click();
  await checkInParty(page, 'Paulo Reis');
  await expectCounter(page, 'Present', 1);

  const goOn = button(page, 'Continue as Dora');
  const back = button(page, 'Back');
  for (const [address, ...taps] of [
    [url],
    ['/app/', event],
    ['/app/nowhere', event],
    ['/app/settings', back, event],
    ['/app/sign-in', goOn],
    ['/app/join', goOn],
    ['/app/join#another-link', goOn],
    [`${path}/shift`, back],
    [`${path}/report`],
    [`/app/events/${crypto.randomUUID()}`, button(page, 'Back to events'), event],
  ]) {
    await test.step(address, async () => {
      await page.goto('about:blank');
      await page.goto(address);
      for (const tap of taps) await tap.click();
      await expectCounter(page, 'Present', 1);
    });
  }
});

test('failing sends are shown, and joining again neither loses that work nor makes a second Dora', async ({
  server,
  open,
}) => {
  const { page, url, doorStaff, present } = await doraAtTheDoor(server, open);
  const outage = mock.method(server.services.writer, 'submit', () => Promise.reject(failure(500, 'unavailable')));
  try {
    await checkInParty(page, 'Paulo Reis');
    await expect(page.getByText('1 change not sent yet')).toBeVisible();
    await expect(page.getByText('Ready without internet')).toBeHidden();

    await page.goto(url);
    await textbox(page, 'Your name').fill('Eva');
    await button(page, 'Join').click();
    await expect(page.getByText('1 change has not been sent')).toBeVisible();
    await button(page, 'Cancel').click();
    await textbox(page, 'Your name').fill('dora');
    await textbox(page, 'Your name').press('Enter');
    await expectCounter(page, 'Present', 1);

    // As a restore from before she joined would.
    const [{ userId }] = await doorStaff();
    await server.services.db.deleteFrom('users').where('id', '=', userId).execute();
  } finally {
    outage.mock.restore();
  }
  await page.reload();
  await checkInParty(page, 'Marta Dias');
  await button(page, 'Sign in').click();
  await expect(textbox(page, 'Your name')).toHaveValue('Dora');
  await button(page, 'Join').click();
  await expectCounter(page, 'Present', 2);
  await expect.poll(present).toBe(2);
  expect(await doorStaff()).toMatchObject([{ displayName: 'Dora' }]);
});

test('the door outlasts dead storage, an unknown time zone and a screen that throws', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis');
  await producer.addGuest(eventId, 'Marta Dias');
  const page = await open('/app/settings', { as: receptionist, timezoneId: 'America/Bahia' });
  await page.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(Format, [locale, options]) {
        if (options?.timeZone === 'America/Sao_Paulo') throw new RangeError('Invalid time zone');
        return new Format(locale, options);
      },
    });
    // oxlint-disable-next-line no-extend-native -- The built-in method does not go through the constructor above.
    Date.prototype.toLocaleString = function (locale, options) {
      return new Intl.DateTimeFormat(locale, options).format(this);
    };
    globalThis.connections = [];
    // oxlint-disable-next-line typescript/unbound-method -- The proxy passes `this` on.
    IDBFactory.prototype.open = new Proxy(IDBFactory.prototype.open, {
      apply: (...call) => (connections.push(Reflect.apply(...call)), connections.at(-1)),
    });
  });
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Casamento' }).click();
  await expect(page).toHaveURL(path);
  await expect(page.getByText('Ready without internet')).toBeVisible();

  // Closing a connection from the page fires no `close` event.
  await page.evaluate(() => connections.forEach(({ result }) => result.close()));
  await checkInParty(page, 'Paulo Reis');
  const entries = async () => (await producer.must('GET', `/events/${eventId}/attendance`)).entries;
  await expect.poll(entries).toHaveLength(1);
  const [{ at }] = await entries();
  const time = new Date(at).toLocaleTimeString('pt-BR', { timeZone: 'America/Sao_Paulo', timeStyle: 'short' });
  await expect(row(page, 'Paulo Reis')).toContainText(time);
  await expect(page.getByText('storage is full')).toBeHidden();

  // Only the shift screen reads this.
  await page.evaluate(() => Object.defineProperty(globalThis, 'isSecureContext', { get: () => JSON.parse('') }) && 0);
  await page.getByRole('button', { name: 'Ready without internet' }).click();
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await button(page, 'Back').click();
  await checkInParty(page, 'Marta Dias');
  await expectCounter(page, 'Present', 2);
});
