import { expect, expectAccessible, test } from '../../support/browser';
import { storedIn } from '../../support/stored';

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

test('a deleted companion can be erased, with the label that names her, and those left can have a phone', async ({
  server,
  open,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const party = await producer.addGuest(eventId, 'Zacarias', { label: 'Zacarias e Yolanda' }, ['Yolanda', 'Iara']);
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [party.companions[0].id] }]);
  const stored = async () => JSON.stringify(await producer.guests(eventId));
  const page = await open(`/manager/events/${eventId}/guests`, { as: producer });
  const section = (name) => page.getByRole('region', { name, exact: true });
  await page.getByRole('button', { name: 'Open Zacarias' }).click();

  for (const name of ['Yolanda', 'Zacarias']) {
    await section(name).getByRole('button', { name: 'Erase personal data' }).click();
    await page.getByRole('button', { name: 'Erase for good' }).click();
    await expect.poll(stored).not.toContain(name);
    await expect.poll(() => storedIn(page)).not.toContain(name);
    await expect(page.getByText(name)).toHaveCount(0);
  }
  const phone = page.getByRole('dialog').getByLabel('Phone');
  await phone.fill('51 99999-0000');
  await phone.blur();
  await expect.poll(stored).toContain('+5551999990000');
});
