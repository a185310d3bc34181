import AxeBuilder from '@axe-core/playwright';
import { startTestServer, type ApiUser, type TestServer } from '@guestlist/server/testing';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESK = { viewport: { width: 1440, height: 900 } };

interface Visit extends BrowserContextOptions {
  /** Starts signed in as this user, without going through a form. */
  as?: ApiUser;
}

type Open = (path: string, visit?: Visit) => Promise<Page>;

/** Stores a sign-in where `browserPlatform` keeps it. */
export async function storeSession(page: Page, user: ApiUser) {
  await page.goto(`${user.url}/health`);
  await page.evaluate(async (grant) => {
    const opening = indexedDB.open('guestlist', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction('records', 'readwrite');
    transaction.objectStore('records').put(grant, 'session');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    opening.result.close();
  }, JSON.stringify(user.grant));
}

export const test = base.extend<{ open: Open }, { server: TestServer }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens a path or URL on a device of its own: a phone for /app, else a desk. An uncaught error fails the test. */
  open: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const crashes: string[] = [];
    await provide(async (path, { as, ...options } = {}) => {
      const url = new URL(path, as?.url ?? server.url);
      const device = url.pathname.startsWith('/app') ? PHONE : DESK;
      const page = await (await browser.newContext({ ...device, baseURL: url.origin, ...options })).newPage();
      pages.push(page);
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      if (as) await storeSession(page, as);
      await page.goto(url.href);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(crashes).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' | ')}`)).toEqual([]);
}
