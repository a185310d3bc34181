import { ApiUser } from '@guestlist/server/testing';
import { expect, expectAccessible, test } from '../../support/browser';
import { button as buttonOn } from '../../support/phone';

test('staff come by login, invitation and door link, and are removed', async ({ server, open }) => {
  const [producer, rita] = [await server.signUp('Paula'), await server.signUp('Rita Fontes')];
  const eventId = await producer.createEvent();
  const page = await open(`/manager/events/${eventId}/staff`, { as: producer });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const member = (name) => page.getByRole('listitem').filter({ hasText: name });
  const secretOf = async (name) => (await page.getByRole('textbox', { name }).inputValue()).split('#')[1];
  const statusFor = async (user) => (await user.send('GET', `/events/${eventId}/counts`)).status;

  await page.getByLabel('Login').fill('nobody@example.com');
  await button('Add by login').click();
  await expect(page.getByLabel('Login')).toHaveAccessibleDescription(/No account has this login/);
  await expect(page.getByLabel('Login')).toHaveValue('nobody@example.com');
  await page.getByLabel('Login').fill(rita.login);
  await button('Add by login').click();
  await expect(member('Rita Fontes')).toContainText('Receptionist');
  await expect(button('Remove Paula')).toHaveCount(0);

  await page.getByText('Co-producer', { exact: true }).click();
  await button('Make an invitation link').click();
  await ApiUser.signUp(server.url, 'Otto Lima', await secretOf('Invitation link'));
  await button('Make the door link').click();
  const join = { secret: await secretOf('Door link'), displayName: 'Vera' };
  const vera = new ApiUser(server.url, await server.nobody.must('POST', '/links/join', join));
  await expect(member('Otto Lima')).toContainText('Producer');
  await expect(member('Vera')).toContainText('By the door link');
  await expect(page.getByRole('textbox', { name: 'Invitation link' })).toHaveCount(0);
  await expect(page.getByText('This link opens only on this computer')).toBeVisible();
  await expectAccessible(page);

  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading')).toHaveText(['Casamento de Lia e Rui']);
  await expect(page.getByRole('img', { name: 'QR code of the door link' })).toBeVisible();
  await page.emulateMedia({ media: 'screen' });

  await button('Remove Rita Fontes').click();
  await button('Remove').click();
  await expect(member('Rita Fontes')).toHaveCount(0);
  expect([await statusFor(rita), await statusFor(vera)]).toEqual([404, 200]);
  await button('Revoke the door link').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke the door link' }).click();
  await expect(button('Make the door link')).toBeVisible();
  expect(await statusFor(vera)).toBe(404);
});

test('roles change and invitations are withdrawn, in the manager and on the phone', async ({ server, open }) => {
  const [creator, otto, rita] = await Promise.all(['Paula', 'Otto', 'Rita'].map((name) => server.signUp(name)));
  const eventId = await creator.createEvent({ startsAt: new Date(Date.now() - 2 * 86_400_000).toISOString() });
  const at = `/events/${eventId}`;
  for (const { login } of [otto, rita]) await creator.must('POST', `${at}/staff`, { login, role: 'producer' });
  await creator.must('POST', `${at}/invitations`, { role: 'producer' });
  const roleOfRita = async () => (await rita.must('GET', '/events')).events[0].role;

  const desk = await open(`/manager${at}/staff`, { as: otto });
  const line = (text) => desk.getByRole('listitem').filter({ hasText: text });
  await expect(line('Created the event')).toContainText('Paula');
  await expect(line('Created the event').getByRole('button')).toHaveCount(0);
  await desk.getByLabel('Login').fill(rita.login);
  await buttonOn(desk, 'Add by login').click();
  await expect(desk.getByText('Rita is now a receptionist')).toBeVisible();
  await buttonOn(desk, 'Make co-producer: Rita').dblclick();
  await expect.poll(roleOfRita).toBe('producer');
  await buttonOn(desk, 'Undo').click();
  await expect.poll(roleOfRita).toBe('receptionist');

  await buttonOn(desk, 'Make an invitation link').click();
  await expect(desk.getByRole('textbox', { name: 'Invitation link' })).toBeVisible();
  await line('Made by Otto').getByRole('button', { name: 'Withdraw' }).click();
  await buttonOn(desk, 'Withdraw').click();
  await expect(desk.getByRole('textbox', { name: 'Invitation link' })).toHaveCount(0);
  await expect(desk.getByText('This event has ended')).toBeVisible();
  await expect(buttonOn(desk, 'Make the door link')).toHaveCount(0);

  const phone = await open(`/app${at}/staff`, { as: otto });
  await buttonOn(phone, 'Change the role of Rita').click();
  await buttonOn(phone, 'Make co-producer').click();
  await expect.poll(roleOfRita).toBe('producer');
  await expect(buttonOn(phone, 'Remove Paula')).toHaveCount(0);
  await buttonOn(phone, 'Withdraw: Co-producer').click();
  await buttonOn(phone, 'Withdraw').click();
  await expect.poll(() => creator.must('GET', `${at}/invitations`)).toEqual({ invitations: [] });
  await expect(phone.getByText('This event has ended')).toBeVisible();
  await expect(buttonOn(phone, 'Turn on the door link')).toHaveCount(0);
});
