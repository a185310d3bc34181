import { presenceOf } from '@guestlist/domain';
import { expect, expectAccessible, test } from '../../support/browser';

test('a producer merges duplicates without losing RSVP or attendance', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const kept = await producer.addGuest(eventId, 'Heloísa Zanetti', { table: '4' });
  const twin = await producer.addGuest(eventId, 'Heloisa Zanetti', { table: '9', rsvp: 'confirmed' }, ['Téo Zanetti']);
  await producer.checkIn(eventId, twin.id);
  for (const name of ['Rui Prado', 'Lia Becker', 'Tio Rui']) {
    await producer.addGuest(eventId, name, { phone: '+5551998765432' });
  }
  const page = await open(`/manager/events/${eventId}/duplicates`, { as: producer });
  const dialog = page.getByRole('dialog');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Same phone', 'Same name']);
  await expectAccessible(page);

  await test.step('the merge is shown before it is made', async () => {
    await page.getByRole('button', { name: 'Keep this one: Heloísa Zanetti' }).click();
    await expect(dialog.getByRole('definition')).toHaveText(['—', '4', 'Confirmed', 'Present', 'List']);
    await expect(dialog.getByRole('region', { name: 'Not kept' })).toContainText('Name: Heloisa Zanetti · Table: 9');
    await expectAccessible(page);
    await dialog.getByRole('button', { name: 'Merge' }).click();
    await expect.poll(async () => (await producer.guests(eventId)).length).toBe(4);
    const merged = (await producer.guests(eventId)).find(({ id }) => id === kept.id);
    expect(merged).toMatchObject({ table: '4', rsvp: 'confirmed', companions: [{ name: 'Téo Zanetti' }] });
    expect(merged && presenceOf(merged).status).toBe('present');
  });

  await test.step('of three who share a phone, only those ticked are merged', async () => {
    await page.getByRole('button', { name: 'Keep this one: Rui Prado' }).click();
    await expect(dialog.getByRole('button', { name: 'Merge' })).toBeDisabled();
    await dialog.getByLabel('Tio Rui').check();
    await dialog.getByRole('button', { name: 'Merge' }).click();
    await expect(page.getByRole('rowheader')).toHaveText(['Rui Prado', 'Lia Becker']);
  });

  await test.step('people marked as different stay so on another device', async () => {
    await page.getByRole('button', { name: 'Different people' }).click();
    await expect(page.getByText('No likely duplicates')).toBeVisible();
    const elsewhere = await open(`/manager/events/${eventId}/duplicates`, { as: producer, locale: 'pt-BR' });
    await expect(elsewhere.getByText('Nenhum provável duplicado')).toBeVisible();
    await elsewhere.getByRole('tab', { name: 'Marcados como diferentes (1)' }).click();
    await expect(elsewhere.getByRole('rowheader')).toHaveText(['Rui Prado', 'Lia Becker']);
  });
});

test('a merge shows all that it will do, and is undone from its toast offline, or from History', async ({
  server,
  open,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  await producer.addGuest(eventId, 'Marcos Reis', {}, [undefined]);
  await producer.addGuest(eventId, 'Marcos dos Reis', {}, [undefined]);
  const alberto = await producer.addGuest(eventId, 'Alberto Luz', {}, ['Zilda Luz']);
  await producer.addGuest(eventId, 'Zilda da Luz', { phone: '+5551998765432', vip: true, notes: 'sem glúten' });
  const page = await open(`/manager/events/${eventId}/duplicates`, { as: producer });
  const dialog = page.getByRole('dialog');
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const total = async () => (await producer.must('GET', `/events/${eventId}/counts`)).total;

  await press('Keep this one: Marcos Reis');
  await page.context().setOffline(true);
  await expect(dialog).toContainText('People on the list: 7 → 5');
  await press('Merge');
  await expect(page.getByRole('rowheader')).toHaveCount(2);
  await press('Undo');
  await expect(page.getByRole('rowheader', { name: 'With 1 unnamed seat' })).toHaveCount(2);
  await page.context().setOffline(false);

  await press('Keep this one: Zilda Luz');
  const notes = 'Zilda da Luz: +5551998765432, sem glúten';
  await expect(dialog.getByRole('region', { name: 'What changes' })).toContainText(`Alberto Luz — Notes: ${notes}`);
  await expect(dialog.getByRole('region', { name: 'Not kept' })).toContainText('Name: Zilda da Luz · VIP');
  await press('Merge');
  await expect.poll(total).toBe(6);
  const { phone, vip, ...merged } = (await producer.guests(eventId)).find(({ id }) => id === alberto.id)!;
  expect([phone, vip, merged.notes]).toEqual([undefined, undefined, notes]);

  await page.goto(`/manager/events/${eventId}/history`);
  await expect(page.getByText('Merged Marcos dos Reis +1 into Marcos Reis')).toBeVisible();
  await press('Undo: Merged Zilda da Luz into Zilda Luz');
  await expect(page.getByText('Undid the merge of Zilda da Luz into Zilda Luz')).toBeVisible();
  expect(await total()).toBe(7);
});
