import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { ApiUser } from '@guestlist/server/testing';
import { expect, test } from '@playwright/test';
import { freePort } from '../../scripts/free-port';
import { scratchFolder } from '../support/command';
import { button, checkInParty, expectCounter, searchBox, textbox } from '../support/phone';
import { startWine } from './wine';

let scratch, windows, installer, url, producer, eventId;

const inProfile = (...parts) => path.join(windows.profile, ...parts);
const installed = (...parts) => inProfile('AppData/Local/Programs/Guest List', ...parts);
const data = (file) => inProfile('AppData/Local/guestlist/Data', file);
const menu = (name) => inProfile('AppData/Roaming/Microsoft/Windows/Start Menu/Programs/Guest List', `${name}.lnk`);
const click = (name) => windows.wine('start', '/wait', '/unix', menu(name), '/S');
const servers = () => windows.processesWith('--keep-awake');
const wakeHolds = () => windows.processesWith('/awake=');
const counts = () => producer.must('GET', `/events/${eventId}/counts`);

async function pageOpenedBy(shortcut) {
  const before = windows.opened().length;
  await click(shortcut);
  await expect.poll(windows.opened).toHaveLength(before + 1);
  return windows.opened().at(-1);
}

test.describe.configure({ mode: 'serial' });
test.beforeAll(async () => {
  scratch = scratchFolder();
  installer = process.env.WINDOWS_INSTALLER ?? path.join(scratch.path, 'guest-list-setup.exe');
  if (!process.env.WINDOWS_INSTALLER)
    execFileSync('npx', ['tsx', 'install/windows/build.ts', '--fast', '--output', installer]);
  const PORT = String(await freePort());
  url = `http://127.0.0.1:${PORT}`;
  windows = await startWine(scratch.path, { PORT });
});
test.afterAll(async () => {
  await windows?.pullThePlug();
  scratch.remove();
});

test('it installs for one user, and its shortcut opens the set-up, then the events', async () => {
  await windows.wine(installer, '/S');
  const setUp = new URL(await pageOpenedBy('Guest List'));
  producer = await ApiUser.signUp(url, 'Paula', setUp.hash.slice(1));
  expect(await pageOpenedBy('Guest List')).toBe(`${url}/manager/`);
  expect(servers()).toHaveLength(1);
});

test("nothing needs Microsoft's C++ runtime, which Wine has and a new laptop may not", () => {
  const programs = fs.readdirSync(installed(), { recursive: true }).filter((file) => /\.(exe|dll|node)$/.test(file));
  const headers = execFileSync('x86_64-w64-mingw32-objdump', ['-p', ...programs], {
    cwd: installed(),
    maxBuffer: 2 ** 30,
  });
  const needed = headers
    .toString()
    .match(/DLL Name: .*/g)!
    .join('\n');
  expect(needed).toMatch(/libvips/);
  expect(needed).not.toMatch(/vcruntime|msvcp\d/i);
});

test('it imports a spreadsheet, prints a PDF and takes a picture', async () => {
  eventId = await producer.createEvent();
  const at = `/events/${eventId}`;
  await producer.must(
    'POST',
    `${at}/imports?name=a.xlsx`,
    fs.readFileSync('packages/sheets/fixtures/wedding-450.xlsx'),
  );
  expect(await counts()).toMatchObject({ total: 450, parties: 210 });
  expect(await (await producer.fetch('GET', `${at}/document?name=report&format=pdf`)).text()).toMatch(/^%PDF/);
  const picture = await producer.must(
    'POST',
    `${at}/pictures?use=cover`,
    fs.readFileSync('apps/phone/public/icon-512.png'),
  );
  expect(picture.width).toBe(512);
});

test('a working door keeps the laptop awake, and its check-ins outlast a checkpoint and a kill', async ({ page }) => {
  expect(wakeHolds()).toEqual([]);
  await page.goto((await producer.must('PUT', `/events/${eventId}/links/door`)).url);
  await textbox(page, 'Your name').fill('Dora');
  await button(page, 'Join').click();
  await searchBox(page).fill('ricardo mai');
  await checkInParty(page, 'Ricardo Campos Maia');
  await expect.poll(counts).toMatchObject({ present: 3 });
  await expect.poll(wakeHolds).toHaveLength(1);

  const lastCheckpoint = () => fs.statSync(data('database/global/pg_control')).mtimeMs;
  const earlier = lastCheckpoint();
  // A checkpoint comes only after a write.
  const late = await producer.addGuest(eventId, 'Zélia Tardia');
  await expect.poll(lastCheckpoint, { timeout: 150_000 }).toBeGreaterThan(earlier);
  await producer.checkIn(eventId, late.id);
  await expectCounter(page, 'Present', 4);
  await page.close();
  const before = await producer.guests(eventId);
  process.kill(servers()[0], 'SIGKILL');
  await expect.poll(wakeHolds).toEqual([]);

  await pageOpenedBy('Guest List');
  expect(await producer.guests(eventId)).toEqual(before);
});

test('the Start menu resets the password, and quits', async ({ page }) => {
  await page.goto(await pageOpenedBy('Reset the Guest List password'));
  await page.getByLabel('New password').fill('uma senha nova e longa');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Casamento de Lia e Rui')).toBeVisible();
  const signIn = { login: producer.login, password: 'uma senha nova e longa' };
  producer = new ApiUser(url, await new ApiUser(url).must('POST', '/session', signIn));

  await click('Quit Guest List');
  await expect.poll(servers).toEqual([]);
});

test('upgrading in mid-shift keeps the data, and so does uninstalling', async () => {
  await pageOpenedBy('Guest List');
  const report = { deviceId: randomUUID(), readyOffline: true, waiting: 0, state: 'on_shift' };
  await producer.must('POST', `/events/${eventId}/devices`, report);
  const leftOver = installed('guestlist-program/dist/of-the-old-release');
  fs.writeFileSync(leftOver, '');
  await windows.wine(installer, '/S');
  expect([servers(), fs.existsSync(leftOver)]).toEqual([[], false]);
  await pageOpenedBy('Guest List');

  await windows.wine(installed('Uninstall.exe'), '/S');
  await expect.poll(() => fs.existsSync(installed())).toBe(false);
  expect([servers(), fs.existsSync(menu('Guest List'))]).toEqual([[], false]);
  await windows.wine(installer, '/S');
  await pageOpenedBy('Guest List');
  expect(await counts()).toMatchObject({ total: 451, present: 4 });
});
