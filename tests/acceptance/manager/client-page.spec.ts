import { randomUUID } from 'node:crypto';
import { editIntents, type Link } from '@guestlist/domain';
import { expect, expectAccessible, PHONE, test } from '../../support/browser';

async function sharedEvent(server) {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ startsAt: new Date(Date.now() + 30 * 86_400_000).toISOString() });
  const share = async () => ((await producer.must('PUT', `/events/${eventId}/links/client`)) as Link).url;
  return { producer, eventId, share };
}

const button = (page, name) => page.getByRole('button', { name });
const save = (page) => page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

async function startAdding(page, name) {
  await button(page, 'Add a guest').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
}

test('two people fill in the list at once from their phones', async ({ server, open }) => {
  const { producer, eventId, share } = await sharedEvent(server);
  const [menu, budget] = [randomUUID(), randomUUID()];
  await producer.apply(eventId, [
    { kind: 'field.add', field: { id: menu, label: 'Menu', kind: 'choice', options: ['Fish', 'Beef'] } },
    { kind: 'field.add', field: { id: budget, label: 'Budget', kind: 'text', options: [], private: true } },
  ]);
  const url = await share();
  const [bride, groom] = [await open(url, PHONE), await open(url, PHONE)];
  await expect(bride.getByRole('heading', { name: 'Casamento de Lia e Rui' })).toBeVisible();
  await expectAccessible(bride);

  await startAdding(bride, 'Marina Costa');
  await bride.getByLabel('Mobile phone').fill('99999');
  await bride.getByText('More details').click();
  await bride.getByLabel('Menu').selectOption('Fish');
  await expect(bride.getByLabel('Budget')).toHaveCount(0);
  await button(bride, 'Add a companion').click();
  await bride.getByRole('group', { name: 'Companion 1' }).getByLabel('Name').fill('Theo Costa');
  await bride.getByRole('group', { name: 'Companion 1' }).getByLabel('Age band').selectOption('child');
  await button(bride, 'Add a companion').click();
  await save(bride);
  await expect(bride.getByLabel('Mobile phone')).toHaveAccessibleDescription(/check the number/);
  await expect(bride.getByLabel('Mobile phone')).toBeFocused();
  await expectAccessible(bride);
  await button(bride, 'Close').click();
  await button(bride, 'Keep editing').click();
  await bride.getByLabel('Mobile phone').fill('51 99999-0000');
  await save(bride);
  await expect(button(groom, '3 People')).toBeVisible();

  for (const page of [bride, groom]) await button(page, /^Marina Costa/).click();
  await bride.getByLabel('Table').first().fill('Mesa 4');
  await save(bride);
  await groom.getByLabel('Name', { exact: true }).first().fill('Marina Prado');
  await groom.getByRole('group', { name: 'Companion 1' }).getByText('More details').click();
  await groom.getByLabel('Menu').selectOption('Beef');
  await button(groom, 'Remove companion 2').click();
  await save(groom);
  await expect(button(bride, /^Marina Prado Table 4 Theo Costa Child$/)).toBeVisible();
  const [marina] = await producer.guests(eventId);
  expect(marina).toMatchObject({ origin: 'client', phone: '+5551999990000', table: '4', values: { [menu]: 'Fish' } });
  await expect
    .poll(async () => (await producer.guests(eventId))[0].companions[0])
    .toMatchObject({ origin: 'client', table: '4', values: { [menu]: 'Beef' } });

  await button(groom, 'Paste a list').click();
  await groom
    .getByLabel('Your list')
    .fill('Marina Prado\nOtto Lima +2 9999-1234\nVera Dias (cadeirante) (51) 98888-7777\nFábio Nunes - não vai');
  await button(groom, 'Continue').click();
  await expect(groom.getByRole('checkbox', { name: /Marina Prado.*Already on the list/ })).not.toBeChecked();
  await expect(groom.getByRole('checkbox', { name: /Fábio Nunes.*Not coming/ })).not.toBeChecked();
  await expectAccessible(groom);
  await button(groom, 'Add 4 people').click();
  await expect(button(bride, '6 People')).toBeVisible();
  expect((await producer.guests(eventId)).flatMap(({ notes }) => notes ?? []).sort()).toEqual([
    '9999-1234',
    'cadeirante',
  ]);

  await producer.apply(eventId, editIntents([marina.id], { rsvp: 'confirmed' }, marina.version));
  await button(bride, '1 Confirmed').click();
  await expect(bride.getByRole('listitem')).toHaveText([/Marina Prado.*Confirmed/]);
  await expectAccessible(bride);
});

test('the producer shares, caps, restores, closes and disables, in a browser that also holds the link', async ({
  server,
  open,
}) => {
  const { producer, eventId } = await sharedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  const desk = await open(`/manager/events/${eventId}/share`, { as: producer });
  await button(desk, 'Make and copy the link').click();
  await expect(desk.getByText('This link opens only on this computer')).toBeVisible();
  const url = await desk.getByRole('textbox', { name: "The client's link" }).inputValue();
  await desk.getByLabel('Head cap').fill('two');
  await button(desk, 'Save limits').click();
  await expect(desk.getByLabel('Head cap')).toHaveAccessibleDescription(/whole number/);
  await desk.getByLabel('Head cap').fill('2');
  await button(desk, 'Save limits').click();

  const phone = await desk.context().newPage();
  await phone.setViewportSize(PHONE.viewport);
  await phone.goto(url);
  await expect(button(phone, '2 of 2')).toBeVisible();
  await startAdding(phone, 'Otto Lima');
  await save(phone);
  await expect(phone.getByRole('alert')).toContainText('limited to 2 people');
  await expect(phone.getByLabel('Name', { exact: true })).toHaveValue('Otto Lima');
  await button(phone, 'Close').click();
  await button(phone, 'Discard').click();
  await button(phone, /^Paulo Reis/).click();
  for (let press = 0; press < 2; press += 1) await button(phone, /^Remove$/).click();
  await expect(phone.getByText('Who is coming?')).toBeVisible();

  await expect(button(desk, 'Restore Paulo Reis')).toBeVisible();
  await desk.reload();
  await expect(button(desk, 'Restore Paulo Reis')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Restore Paulo Reis').click();
  await expect(button(phone, /^Paulo Reis Lia Reis/)).toBeVisible();

  await desk.getByLabel('Closing date').fill('2020-01-01T18:00');
  await button(desk, 'Save limits').click();
  await expect(phone.getByText('The list is closed to changes')).toBeVisible();
  await expect(button(phone, /Add a guest|Paste|Paulo/)).toHaveCount(0);
  await expect(phone.getByText('Paulo Reis', { exact: true })).toBeVisible();

  await button(desk, 'Disable sharing').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Disable sharing' }).click();
  await expect(phone.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await expect(phone.getByText('Paulo Reis')).toHaveCount(0);
  await expect((await open(url, PHONE)).getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});

test('a lost connection loses nothing, and the page closes by itself on time', async ({ server, open }) => {
  const { producer, eventId, share } = await sharedEvent(server);
  const url = await share();
  const first = await open(url, { ...PHONE, locale: 'pt-BR' });
  await button(first, 'English').click();
  await expect(first.getByText('Who is coming?')).toBeVisible();
  await first.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('phone-reader')),
  );
  await first.context().setOffline(true);
  await startAdding(first, 'Vera Dias');
  await first.getByLabel('Mobile phone').fill('(51) 98888-7777');
  await save(first);
  await expect(first.getByText('1 change waiting to be sent')).toBeVisible({ timeout: 20_000 });
  const again = await first.context().newPage();
  await first.close();
  expect(await producer.guests(eventId)).toEqual([]);

  await again.context().setOffline(false);
  await again.goto(url);
  await expect.poll(() => producer.guests(eventId)).toMatchObject([{ name: 'Vera Dias', phone: '+5551988887777' }]);
  await producer.apply(eventId, [{ kind: 'event.edit', changes: { clientClosesAt: Date.now() + 2000 } }]);
  await expect(again.getByText('The list is closed to changes')).toBeVisible();
});
