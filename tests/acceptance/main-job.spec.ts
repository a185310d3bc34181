import { fileURLToPath } from 'node:url';
import { PASSWORD } from '@guestlist/server/testing';
import { expect, test } from '../support/browser';
import { Command, scratchFolder } from '../support/command';
import { button, checkInParty, expectCounter, person, row, searchBox, textbox } from '../support/phone';

const WEDDING = fileURLToPath(new URL('../../packages/sheets/fixtures/wedding-450.xlsx', import.meta.url));
const scratch = scratchFolder();
let server: Command;

test.beforeAll(async () => {
  server = await Command.serve({ DATA_DIR: scratch.path });
});
test.afterAll(async () => {
  await server.stop();
  scratch.remove();
});

async function createAccount(page, name, login) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Login').fill(login);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function signInAndPickEvent(phone, login) {
  await textbox(phone, 'Login').fill(login);
  await textbox(phone, 'Password').fill(PASSWORD);
  await button(phone, 'Sign in').click();
  await phone.getByRole('button', { name: /Lia e Rui/ }).click();
  await expectCounter(phone, 'Not arrived', 450);
}

test('from the printed link and a spreadsheet to a live door, on the built command', async ({ open }) => {
  test.slow();
  const desk = await open(server.setupLink!.href);
  await createAccount(desk, 'Paula Prado', 'paula');
  await expect(button(desk, 'Try a sample event')).toBeVisible();
  await desk.getByRole('link', { name: 'Create event' }).click();
  await desk.getByLabel('Event name').fill('Casamento de Lia e Rui');
  await desk.getByLabel('Starts').fill('2040-03-10T19:00');
  await button(desk, 'Create event').click();

  await desk.getByRole('link', { name: 'Import a list' }).click();
  await desk.locator('input[type=file]').setInputFiles(WEDDING);
  await expect(desk.getByRole('heading', { name: '450 people in 210 parties' })).toBeVisible({ timeout: 60_000 });
  await button(desk, 'Import').click();
  await expect(desk.getByText('Imported: 450 new')).toBeVisible({ timeout: 60_000 });

  await desk.getByRole('link', { name: 'Staff' }).click();
  await button(desk, 'Make an invitation link').click();
  const invited = await open(await textbox(desk, 'Invitation link').inputValue());
  await createAccount(invited, 'Rita Fontes', 'rita');
  await expect(invited.getByRole('button', { name: /Lia e Rui/ })).toBeVisible();
  await desk.getByRole('link', { name: 'Guests', exact: true }).click();
  await expect(desk.getByText('450 people · 210 parties')).toBeVisible();

  const [door, producersPhone] = [await open(`${server.url}/app/`), await open(`${server.url}/app/`)];
  await signInAndPickEvent(door, 'rita');
  await signInAndPickEvent(producersPhone, 'paula');
  await searchBox(door).pressSequentially('ricardo mai');
  await checkInParty(door, 'Ricardo Campos Maia');
  await expectCounter(door, 'Present', 3);
  await expectCounter(producersPhone, 'Present', 3);
  await expect(desk.getByTestId('count-present').locator('dd')).toHaveText('3');

  await searchBox(producersPhone).fill('mauro maia');
  await row(producersPhone, 'Ricardo Campos Maia').click();
  await person(producersPhone, 'Mauro Maia').click();
  await expect(producersPhone.getByText(/Already checked in at \d\d:\d\d by Rita Fontes/)).toBeVisible();

  const reportLink = desk.getByRole('link', { name: 'Report' });
  await reportLink.click();
  const download = desk.waitForEvent('download');
  await desk.getByRole('button', { name: /PDF/ }).first().click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});
