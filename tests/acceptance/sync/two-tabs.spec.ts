import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { expect, test } from '../../support/browser';
import type { Tab } from './tab';

declare const tab: Tab;

test("two tabs neither lose nor double an operation, and one's sign-out reaches the other", async ({
  open,
  server,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const guests = await Promise.all(['Lia', 'Rui', 'Ana'].map((name) => producer.addGuest(eventId, name)));
  const entryPoints = [fileURLToPath(new URL('tab.ts', import.meta.url))];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });

  const stateIn = (page: Page) =>
    page.evaluate((id) => {
      const { complete, pending, counts } = tab.client.event(id).state.getState();
      return { complete, pending, present: counts.present };
    }, eventId);
  const checkIn = (page: Page, guest: number) =>
    page.evaluate(([id, personId]) => tab.checkIn(id, personId), [eventId, guests[guest].id]);

  const first = await open('/health', { as: await producer.hire(eventId, 'Rita'), bypassCSP: true });
  const browser = first.context();
  const second = await browser.newPage();
  await second.goto('/health');
  for (const page of [first, second]) {
    await page.addScriptTag({ content: outputFiles[0].text });
    await page.evaluate((id) => tab.client.ready.then(() => void tab.client.event(id).watch()), eventId);
    await expect.poll(() => stateIn(page)).toEqual({ complete: true, pending: 0, present: 0 });
  }

  await checkIn(first, 0);
  await expect.poll(() => stateIn(second)).toEqual({ complete: true, pending: 0, present: 1 });
  await browser.setOffline(true);
  await Promise.all([checkIn(first, 1), checkIn(second, 2)]);
  await expect.poll(() => stateIn(first)).toEqual({ complete: true, pending: 2, present: 3 });
  await second.close();
  await browser.setOffline(false);
  await expect.poll(() => stateIn(first)).toEqual({ complete: true, pending: 0, present: 3 });
  expect((await producer.must('GET', `/events/${eventId}/attendance`)).entries).toHaveLength(3);

  const third = await browser.newPage();
  await third.goto('/health');
  await third.addScriptTag({ content: outputFiles[0].text });
  await third.evaluate(() => tab.client.ready.then(() => tab.client.signOut()));
  await expect.poll(() => first.evaluate(() => tab.client.session.state.getState().user)).toBeUndefined();
});
