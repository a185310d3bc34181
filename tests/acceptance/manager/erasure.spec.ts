import { expect, expectAccessible, test } from '../../support/browser';

test("one guest is erased from the drawer, then the event's personal data, and the totals stay", async ({
  server,
  open,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ name: 'Gala' });
  await producer.addGuest(eventId, 'Lia Prado');
  await producer.addGuest(eventId, 'Otto Lima');
  const stored = async () => JSON.stringify(await producer.guests(eventId));
  const page = await open(`/manager/events/${eventId}/guests`, { as: producer });
  const button = (name) => page.getByRole('button', { name, exact: true });

  await button('Open Lia Prado').click();
  await button('Erase personal data').click();
  await button('Erase for good').click();
  await expect.poll(stored).not.toContain('Prado');
  await expect(page.getByRole('grid')).not.toContainText('Prado');
  expect(await stored()).toContain('Otto Lima');

  await page.goto(`/manager/events/${eventId}/settings`);
  await button('Erase personal data').click();
  await page.getByLabel('Type "Gala" to confirm').fill('Gala');
  await expectAccessible(page);
  await page.getByLabel('Type "Gala" to confirm').press('Enter');
  await expect.poll(stored).not.toContain('Otto');
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ total: 2 });
});
