import { everyoneIn } from '@guestlist/domain';
import { expect, expectAccessible, test } from '../../support/browser';

test('tables are made, filled by drag and by keyboard, flagged, renamed and removed', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  await producer.addGuest(eventId, 'Ana Prado', {}, ['Caio Prado']);
  await producer.addGuest(eventId, 'Bia Lemos');
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  const page = await open(`/manager/events/${eventId}/seating`, { as: producer });
  const button = (name) => page.getByRole('button', { name, exact: true });
  const table = (label) => page.getByRole('region', { name: `Table ${label}`, exact: true });
  const dialog = page.getByRole('dialog');
  const stored = async () =>
    Object.fromEntries((await producer.guests(eventId)).flatMap(everyoneIn).map(({ name, table }) => [name, table]));

  await button('Add tables').click();
  await page.getByLabel('How many').fill('9000');
  await page.getByLabel('Seats at each').fill('2');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('How many')).toHaveAccessibleDescription(/from 1 to 5,000/);
  await page.getByLabel('How many').fill('5000');
  await expect(dialog).toContainText('Adds tables 1 to 5000.');
  await page.keyboard.press('Enter');
  await expect(table(2)).toContainText('0 of 2');
  expect(await page.getByRole('region').count()).toBeLessThan(200);

  await button('Move Ana Prado +1').press('Enter');
  await expect(page.getByLabel('To table')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('mesa 01');
  await page.keyboard.press('Enter');
  await expect(table(1)).toContainText('2 of 2');
  await expect(button('Move Bia Lemos')).toBeFocused();

  await button('Move Paulo Reis +1').dragTo(table(1));
  await expect(table(1)).toContainText('2 over');
  await button('Move only Lia Reis').dragTo(table(2));
  await expect(table(1)).toContainText('1 over');
  await expectAccessible(page);
  await page.getByText(/^Over capacity/).click();
  await expect(page.getByRole('region', { name: /^Table/ })).toHaveCount(1);
  await page.getByText('All tables').click();

  await button('Edit table 1').click();
  await page.getByLabel('Name or number').fill('Mesa 2');
  await button('Save').click();
  await expect(dialog).toContainText('There is already a table 2.');
  await page.getByLabel('Name or number').fill('Noivos');
  await page.getByLabel('Seats', { exact: true }).fill('4');
  await button('Save').click();
  await button('Edit table 2').click();
  await button('Remove table').click();
  await page.getByRole('searchbox').fill('caio');
  await expect(table('Noivos')).toContainText('3 of 4');
  await expect.poll(stored).toEqual({ 'Ana Prado': 'Noivos', 'Caio Prado': 'Noivos', 'Paulo Reis': 'Noivos' });

  await producer.addGuest(eventId, 'Otto Lima', { table: 'Varanda' });
  await page.getByRole('searchbox').fill('otto');
  await button('Set the seats').click();
  await page.getByLabel('Seats at each').fill('8');
  await button('Save').click();
  await expect(table('Varanda')).toContainText('1 of 8');
});
