import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MailServer, PASSWORD, startTestServer } from '@guestlist/server/testing';
import { expect, expectAccessible, test } from '../../support/browser';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const adapter = (address) => [{ address, family: 'IPv4' as const, internal: false, mac: '' }];

test('the administrator lets phones in, sets up e-mail, and backs up and restores, all on screen', async ({ open }) => {
  const [dataDir = '', drive = ''] = ['data-', 'drive-'].map((name) => fs.mkdtempSync(path.join(tmpdir(), name)));
  const smtp = await MailServer.start();
  const laptop = await startTestServer(
    { DATA_DIR: dataDir },
    {
      // The embedded database on disk, as on a laptop.
      open: undefined,
      interfaces: () => ({ 'vEthernet (WSL)': adapter('127.0.0.3'), 'Wi-Fi': adapter('127.0.0.2') }),
    },
  );
  try {
    const admin = await laptop.signUpAdministrator();
    const eventId = await admin.createEvent();
    await admin.must('PUT', `/events/${eventId}/links/client`);
    const page = await open(`/manager/events/${eventId}/share`, { as: admin });
    const section = (name) => page.getByRole('region', { name, exact: true });
    await page.getByRole('link', { name: 'Open the Server page' }).click();

    await page.getByRole('switch', { name: 'Let phones on this network in' }).click();
    await expect(page.getByRole('img', { name: /QR code/ })).toHaveCount(2);
    await button(page, 'Use in links: 127.0.0.3').click();
    await expect(button(page, 'Use in links: 127.0.0.2')).toBeVisible();
    await button(section('Phones on this network'), 'Test').click();
    // A Mac has no loopback address but 127.0.0.1 to listen on.
    const finding = process.platform === 'darwin' ? 'will not take visits' : 'which phones cannot reach';
    await expect(page.getByText(finding)).toBeVisible();

    await page.getByLabel('Address', { exact: true }).fill(laptop.url);
    await button(section('Public address'), 'Test').click();
    await expect(page.getByText('Guests at home cannot open it')).toBeVisible();

    const mail = section('E-mail');
    await button(mail, 'Set up E-mail').click();
    const typed = {
      'Mail server': '127.0.0.1',
      Port: new URL(smtp.settings.SMTP_URL ?? '').port,
      User: 'ana',
      Password: 'wrong',
      'Sender’s address': 'ana@example.com',
    };
    for (const [label, text] of Object.entries(typed)) await mail.getByLabel(label).fill(text);
    await button(mail, 'Test').click();
    await expect(mail).toContainText('does not accept this user and password');
    await mail.getByLabel('Password').fill(smtp.password);
    await button(mail, 'Save').click();
    await expect(mail.getByLabel('Password')).toHaveValue('');
    await button(mail, 'Test').click();
    await expect(mail).toContainText('It works');

    await page.getByLabel('Second folder').fill(drive);
    await button(page, 'Save folder').click();
    await expect(page.getByText('The newest copy there')).toBeVisible();
    await expectAccessible(page);
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download a backup').click()]);
    await admin.createEvent({ name: 'Gala' });
    await page.locator('input[type=file]').setInputFiles(await download.path());
    await expect(page.getByRole('dialog')).toContainText(/Gala.*Will be removed/);
    await page.getByLabel('Current password').fill(PASSWORD);
    await button(page, 'Replace everything').click();
    await expect(page.getByRole('dialog', { name: 'Backup restored' })).toBeVisible({ timeout: 30_000 });
    await button(page, 'See the events').click();
    await expect(page.getByRole('heading', { name: 'Casamento de Lia e Rui' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Gala' })).toHaveCount(0);
  } finally {
    await Promise.all([laptop.stop(), smtp.stop()]);
    for (const folder of [dataDir, drive]) fs.rmSync(folder, { recursive: true });
  }
});
