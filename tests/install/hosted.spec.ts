import fs from 'node:fs';
import path from 'node:path';
import { PASSWORD } from '@guestlist/server/testing';
import { chromium, expect, test } from '@playwright/test';
import { chromiumOptions } from '../../scripts/chromium';
import { PHONE } from '../support/browser';
import { button, checkInParty, expectCounter, rows, textbox } from '../support/phone';
import { DOMAIN, scratchServer } from './scratch-server';

const SITE = `https://${DOMAIN}`;
let server, browser, tarball, token, event;

async function api(method, route, body = '', type = 'application/json') {
  const sent = body ? ['--header', `Content-Type: ${type}`, '--data-raw', body] : [];
  const signedIn = token ? ['--oauth2-bearer', token] : [];
  return JSON.parse(await server.run('curl', '-fsS', '-X', method, ...sent, ...signedIn, SITE + route));
}
const counts = () => api('GET', `/events/${event.id}/counts`);

test.describe.configure({ mode: 'serial' });
test.beforeAll(async () => {
  server = await scratchServer();
  const options = chromiumOptions();
  browser = await chromium.launch({ ...options, args: [...options.args!, ...server.browserArgs] });
  const packed = await server.run('npm', 'pack', '--ignore-scripts', '--silent', '--pack-destination', server.root);
  tarball = path.join(server.root, packed.trim());
});
test.afterAll(async () => {
  await browser?.close();
  await server?.remove();
});

test('what is not a domain is refused before anything changes', async () => {
  for (const given of ['', SITE, '127.0.0.1', 'a.test {', 'a.test|b']) {
    await expect(server.install(given, tarball)).rejects.toThrow('Give the domain');
  }
  expect(server.callsOf('apt-get')).toEqual([]);
});

test("one command ends with HTTPS, a service and the administrator's link", async () => {
  const link = new URL((await server.install(DOMAIN, tarball)).trim().split(/\s/).at(-1));
  expect(link.origin).toBe(SITE);
  const account = { login: 'paula', password: PASSWORD, displayName: 'Paula', invite: link.hash.slice(1) };
  const grant = await api('POST', '/accounts', JSON.stringify(account));
  expect(grant.user.administrator).toBe(true);
  token = grant.token;

  expect(await server.run('curl', '-s', '-w', '%{redirect_url}', `http://${DOMAIN}/app/`)).toMatch(/^https:/);
  expect(fs.statSync(`${server.root}/etc/guestlist.env`).mode & 0o777).toBe(0o640);
  expect(server.callsOf('systemctl')).toContain('enable --quiet guestlist caddy');
  await server.run(
    'systemd-analyze',
    'verify',
    '--recursive-errors=no',
    `${server.root}/etc/systemd/system/guestlist.service`,
  );
});

test('over that HTTPS a phone follows the list live, reopens with no server, and delivers later', async () => {
  event = await api('POST', '/events', JSON.stringify({ name: 'Gala', startsAt: new Date().toISOString() }));
  const load = (names) =>
    api('POST', `/events/${event.id}/imports?name=a.csv`, `Name\n${names}`, 'application/octet-stream');
  await load('Paulo Reis\n');
  const phone = await browser.newContext({ ...PHONE, locale: 'en-US', serviceWorkers: 'allow' });
  const first = await phone.newPage();
  await first.goto((await api('PUT', `/events/${event.id}/links/door`)).url);
  await textbox(first, 'Your name').fill('Dora');
  await button(first, 'Join').click();
  await expect(rows(first)).toHaveCount(1);
  await load('Paulo Reis\nMarta Dias\n');
  await expect(rows(first)).toHaveCount(2);
  await first.waitForFunction(() => navigator.serviceWorker.controller);
  await expect(first.getByRole('button', { name: 'Ready without internet' })).toBeVisible();
  await first.close();

  await server.run('systemctl', 'stop', 'caddy');
  const reopened = await phone.newPage();
  await reopened.goto(`${SITE}/app/events/${event.id}`);
  await checkInParty(reopened, 'Marta Dias');
  await expectCounter(reopened, 'Present', 1);

  await server.run('systemctl', 'start', 'caddy');
  await expect(async () => expect(await counts()).toMatchObject({ present: 1 })).toPass();
  await phone.close();
});

test('running it again upgrades, and keeps the domain, the settings and the data', async () => {
  const read = (file) =>
    fs
      .readFileSync(path.join(server.root, 'etc', file), 'utf8')
      .split('\n')
      .sort();
  const before = [read('guestlist.env'), read('caddy/Caddyfile')];
  const leftOver = `${server.root}/opt/guestlist/current/of-the-old-release`;
  fs.writeFileSync(leftOver, '');
  expect(await server.install('', tarball)).toContain(`${SITE}/manager/\n`);
  expect(fs.existsSync(leftOver)).toBe(false);
  expect([read('guestlist.env'), read('caddy/Caddyfile')]).toEqual(before);
  expect(await counts()).toMatchObject({ total: 2, present: 1 });
  expect(await server.run(`${server.root}/usr/local/bin/guestlist`, 'reset-password', 'paula')).toContain(SITE);
});

test('a release that does not start gives way to the one before it', async () => {
  const broken = path.join(server.root, 'package');
  fs.mkdirSync(broken);
  fs.writeFileSync(`${broken}/package.json`, JSON.stringify({ name: 'guestlist', version: '9.0.0', bin: 'main.js' }));
  fs.writeFileSync(`${broken}/main.js`, 'if (process.argv.includes("serve")) process.exit(1);');
  await server.run('tar', '-czf', `${broken}.tgz`, '-C', server.root, 'package');
  await expect(server.install(DOMAIN, `${broken}.tgz`)).rejects.toThrow('the one before it is running again');
  expect(await counts()).toMatchObject({ total: 2, present: 1 });
});
