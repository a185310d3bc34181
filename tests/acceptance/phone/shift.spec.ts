import fs from 'node:fs';
import path from 'node:path';
import { mock } from 'node:test';
import { PASSWORD, startTestServer } from '@guestlist/server/testing';
import type { Page } from '@playwright/test';
import { writeServiceWorker } from '../../../apps/phone/scripts/service-worker.mjs';
import { failure } from '../../../apps/server/src/base/http/http-error';
import { expect, test } from '../../support/browser';
import { button, checkInParty, expectCounter, row, rows, searchBox, staffedEvent, textbox } from '../../support/phone';

const TWO_HOURS = 2 * 3_600_000;

test.use({ serviceWorkers: 'allow' });

const untilInstalled = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('a receptionist signs in, reopens the app offline two hours later, and ends the shift', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  await producer.addGuest(eventId, 'Marta Dias');
  const first = await open('/app');
  await textbox(first, 'Login').fill(receptionist.login);
  await first.getByLabel('Password').fill('not the password');
  await button(first, 'Sign in').click();
  await expect(first.getByText('Wrong login or password.')).toBeVisible();
  await first.getByLabel('Password').fill(PASSWORD);
  await button(first, 'Retry').click();
  await first.getByRole('button', { name: 'Casamento' }).click();
  await untilInstalled(first);
  await expect(rows(first)).toHaveCount(2);

  const phone = first.context();
  await phone.setOffline(true);
  await checkInParty(first, 'Paulo Reis');
  await expect(first.getByTestId('place-card')).toBeVisible();
  await first.close();

  await phone.clock.setSystemTime(Date.now() + TWO_HOURS);
  const page = await phone.newPage();
  await page.goto('/app/');
  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(page.getByText('0/3')).toBeHidden();
  await page.getByRole('button', { name: 'Casamento' }).click();
  await searchBox(page).fill('lia');
  await expect(row(page, 'Paulo Reis')).toContainText('pending sync');
  await searchBox(page).fill('marta');
  await checkInParty(page, 'Marta Dias');
  await expectCounter(page, 'Present', 3);
  await page.getByRole('button', { name: 'Ready without internet' }).click();
  await button(page, 'End shift').click();
  await expect(page.getByText('nothing was removed')).toBeVisible();

  await phone.setOffline(false);
  await button(page, 'End shift').click();
  await expect(page.getByText('Shift ended')).toBeVisible();
  const people = (await producer.guests(eventId)).flatMap((party) => [party, ...party.companions]);
  expect(people.map(({ entries }) => entries.length)).toEqual([1, 1, 1]);
});

test('a new release reaches an installed app, which keeps its unsent work', async ({ open }, info) => {
  const frontEnds = info.outputPath('dist');
  const app = path.join(frontEnds, 'app');
  // Compressed copies would be served in place of the files that this test rewrites.
  const filter = (file: string) => !/\.(br|gz)$/.test(file);
  await fs.promises.cp(new URL('../../../dist/app', import.meta.url), app, { recursive: true, filter });
  const server = await startTestServer({}, { frontEnds });
  try {
    const { producer, receptionist, eventId, path: list } = await staffedEvent(server);
    await producer.addGuest(eventId, 'Paulo Reis');
    const page = await open(list, { as: receptionist });
    await untilInstalled(page);
    // On the server, since Playwright's routing can miss the requests of a page that has a service worker.
    const outage = mock.method(server.services.writer, 'submit', () => Promise.reject(failure(500, 'unavailable')));
    await checkInParty(page, 'Paulo Reis');
    await expect(row(page, 'Paulo Reis')).toContainText('pending sync');

    const index = path.join(app, 'index.html');
    fs.writeFileSync(index, fs.readFileSync(index, 'utf8').replace('<body', '<body data-release="next"'));
    await writeServiceWorker(app);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('ServiceWorker.enable');
    await expect(async () => {
      // The new worker can be left waiting for minutes while the page's requests keep the old one awake.
      const isWaiting = await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
      if (isWaiting) await devTools.send('ServiceWorker.stopAllWorkers');
      else await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(button(page, 'Update')).toBeVisible({ timeout: 3000 });
    }).toPass({ timeout: 45_000 });
    await button(page, 'Update').click();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(row(page, 'Paulo Reis')).toContainText('pending sync');
    expect((await producer.guests(eventId))[0]?.entries).toHaveLength(0);

    outage.mock.restore();
    await page.reload();
    await expect.poll(async () => (await producer.guests(eventId))[0]?.entries).toHaveLength(1);
  } finally {
    await server.stop();
  }
});

test('temporary staff join by the door link, and again in an installed copy with empty storage', async ({
  server,
  open,
}) => {
  const { producer, eventId } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis');
  const { secret } = await producer.must<{ secret: string }>('PUT', `/events/${eventId}/links/door`);
  async function join(page: Page) {
    await textbox(page, 'Your name').fill('Carla');
    await button(page, 'Join').click();
    await expectCounter(page, 'Not arrived', 1);
  }
  const opened = await open(`/app/join#${secret}`);
  await join(opened);
  await opened.getByRole('button', { name: 'Ready without internet' }).click();
  const link = await opened.getByTestId('link').innerText();
  await button(opened, 'Back').click();

  const manifest = await producer.must<{ start_url: string }>('GET', '/app/app.webmanifest');
  const installed = await open(manifest.start_url);
  await button(installed, 'Join with a door link').click();
  await textbox(installed, 'Door link').fill(`Segue o link: ${link}`);
  await button(installed, 'Continue').click();
  await join(installed);

  await checkInParty(opened, 'Paulo Reis');
  await expectCounter(installed, 'Present', 1);
  await button(opened, 'Undo').click();
  await expectCounter(installed, 'Present', 0);
});
