import { ApiUser, PASSWORD } from '@guestlist/server/testing';
import { expect, expectAccessible, test } from '../../support/browser';

const NEW_PASSWORD = 'seven paper lanterns';
const DEAD_SECRET = 'x'.repeat(32);
const button = (page, name) => page.getByRole('button', { name, exact: true });
const accounts = (page) => page.getByRole('region', { name: 'Accounts', exact: true }).getByRole('listitem');
const signIn = async (server, { login }, password) =>
  new ApiUser(server.url, await server.nobody.must('POST', '/session', { login, password }));

test('a producer changes name, password and language, and signs out other devices', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const page = await open('/manager/account', { as: producer });
  await page.getByLabel('Your name').fill('Paula Leão');
  await button(page, 'Save name').click();
  await expect(page.getByText('Name saved')).toBeVisible();
  await expect(page.getByText('Administration')).toHaveCount(0);

  const phone = await signIn(server, producer, PASSWORD);
  expect(phone.grant?.user.displayName).toBe('Paula Leão');
  await page.getByLabel('Current password').fill('a wrong guess');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await button(page, 'Change password').click();
  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription(/not your current password/);
  await expect(page.getByLabel('New password')).toHaveValue(NEW_PASSWORD);
  await expectAccessible(page);
  await page.getByLabel('Current password').fill(PASSWORD);
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await phone.send('GET', '/events')).status).toBe(401);

  await signIn(server, producer, NEW_PASSWORD);
  await button(page, 'Sign out other devices').click();
  await expect(page.getByText('1 other device signed out')).toBeVisible();
  await page.getByRole('main').getByText('Português (Brasil)').click();
  await page.reload();
  await expect(page.getByLabel('Seu nome')).toHaveValue('Paula Leão');
});

test('the administrator invites, and lets someone reset a password once', async ({ server, open }) => {
  const [alda, rita] = [await server.signUp('Alda'), await server.signUp('Rita Fontes')];
  await server.services.db.updateTable('users').set({ administrator: true }).where('id', '=', alda.id).execute();
  const page = await open('/manager/account', { as: await signIn(server, alda, PASSWORD) });
  await button(page, 'Make an invitation link').click();
  await expect(page.getByRole('textbox', { name: 'Invitation link' })).toHaveValue(/\/manager\/join#./);

  await page.getByLabel('Find an account').fill(rita.login);
  await button(page, 'Reset the password of Rita Fontes').click();
  const url = await page.getByRole('textbox', { name: 'Reset link for Rita Fontes' }).inputValue();
  await expectAccessible(page);

  const hers = await open(`/manager/reset#${DEAD_SECRET}`);
  await expect(hers.getByText('This link no longer works')).toBeVisible();
  await hers.goto(url);
  await hers.getByLabel('New password').fill('password');
  await button(hers, 'Save and sign in').click();
  await expect(hers.getByLabel('New password')).toHaveAccessibleDescription(/most common/);
  await expectAccessible(hers);
  await hers.getByLabel('New password').fill(NEW_PASSWORD);
  await button(hers, 'Save and sign in').click();
  await expect(hers.getByText('Rita Fontes')).toBeVisible();
  expect((await rita.send('GET', '/events')).status).toBe(401);
  await expect((await open(url)).getByText('This link no longer works')).toBeVisible();
});

test('the administrator finds an account without its accents, then disables, enables and deletes it', async ({
  server,
  open,
}) => {
  const [alda, leaver] = [await server.signUp('Alda'), await server.signUp('Conceição Araújo')];
  await server.services.db.updateTable('users').set({ administrator: true }).where('id', '=', alda.id).execute();
  await leaver.createEvent({ name: 'Baile de Gala' });
  const page = await open('/manager/account', { as: await signIn(server, alda, PASSWORD) });
  await page.getByLabel('Find an account').fill('conceicao ARAUJO');
  await expect(accounts(page).filter({ hasText: alda.login })).toHaveCount(0);
  await button(page, 'Disable the account of Conceição Araújo').click();
  await button(page, 'Disable').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(signIn(server, leaver, PASSWORD)).rejects.toThrow('This account is disabled');
  await button(page, 'Enable the account of Conceição Araújo').click();
  await expect(page.getByText('Conceição Araújo can sign in again')).toBeVisible();
  await signIn(server, leaver, PASSWORD);

  await button(page, 'Delete the account of Conceição Araújo').click();
  await expect(page.getByRole('dialog')).toContainText('1 event has no other producer, and passes to you');
  await button(page, 'Delete').click();
  await expect(page.getByText('No account matches')).toBeVisible();
  await page.goto('/manager/');
  await expect(page.getByText('Baile de Gala')).toBeVisible();
});

test('an invitation works in the tab of a dead one, and for someone whose session has lapsed', async ({
  server,
  open,
}) => {
  const [producer, otto] = [await server.signUp('Paula'), await server.signUp('Otto')];
  const eventId = await producer.createEvent();
  const { url } = await producer.must('POST', `/events/${eventId}/invitations`, { role: 'producer' });
  const page = await open(`/manager/join#${DEAD_SECRET}`, { as: otto });
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await page.goto(url);
  const accept = page.getByRole('button', { name: 'Otto' });
  await expect(accept).toBeVisible();
  await server.services.db.deleteFrom('sessions').where('userId', '=', otto.id).execute();
  await accept.click();
  await page.getByLabel('Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await accept.press('Enter');
  await expect(page).toHaveURL(new RegExp(eventId));

  const door = await open('/manager/account', { as: await producer.admitByLink(eventId, 'door', 'Davi') });
  await expect(door.getByText('You joined by a link, as Davi')).toBeVisible();
  await expect(door.getByLabel('Current password')).toHaveCount(0);
});
