import { randomUUID } from 'node:crypto';
import type { Field } from '@guestlist/domain';
import type { ApiUser } from '@guestlist/server/testing';
import { expect, expectAccessible, test } from '../../support/browser';

const textField = (label: string): Field => ({ id: randomUUID(), label, kind: 'text', options: [] });

test('a producer adds, reworks, hides and deletes fields', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const receptionist = await producer.hire(eventId, 'Rita');
  const diet: Field = { ...textField('Diet'), kind: 'choice', options: ['Vegn', 'Kosher', 'Halal', 'Unused'] };
  await producer.apply(eventId, [{ kind: 'field.add', field: diet }]);
  for (const [name, value] of Object.entries({ Ana: 'Vegn', Bia: 'Vegn', Caio: 'Kosher', Davi: 'Halal' })) {
    await producer.addGuest(eventId, name, { values: { [diet.id]: value } });
  }
  const diets = async (user: ApiUser) =>
    (await user.guests(eventId)).map(({ name, values }) => `${name} ${values[diet.id] ?? '-'}`).sort();
  const page = await open(`/manager/events/${eventId}/fields`, { as: producer });
  const dialog = page.getByRole('dialog');
  const save = () => dialog.getByRole('button', { name: 'Save' }).click();

  await test.step('a refused form names the field and keeps what was typed', async () => {
    await page.getByRole('button', { name: 'Add field' }).click();
    await dialog.getByLabel('Name').fill('díet');
    await dialog.getByLabel('Type').selectOption('Choice');
    await save();
    await expect(dialog.getByLabel('Name')).toHaveAccessibleDescription('There is already a field called "Diet".');
    await expect(dialog.getByLabel('Choices')).toHaveAccessibleDescription(/Enter at least one choice/);
    await expect(dialog.getByLabel('Name')).toHaveValue('díet');
    await dialog.getByLabel('Name').fill('Shuttle');
    await dialog.getByLabel('Choices').fill('Yes\n\n No \nYes');
    await save();
    await expect(page.getByRole('row', { name: /Shuttle/ })).toContainText('Yes, No');
    await expect(page.getByRole('button', { name: 'Add field' })).toBeFocused();
  });

  await test.step('removing a choice in use asks about it, offline too', async () => {
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Edit Diet' }).click();
    await dialog.getByLabel('Name').fill('Meal');
    await dialog.getByLabel('Choices').fill('Vegan\nHalal');
    await save();
    await expect(dialog.getByLabel('"Vegn", held by 2 people')).toHaveValue('Vegan');
    await expect(dialog.getByRole('combobox', { name: 'held by' })).toHaveCount(2);
    await save();
    await expect(dialog.getByText('Choose what becomes of this value.')).toBeVisible();
    await expectAccessible(page);
    await dialog.getByLabel('"Kosher", held by 1 person').selectOption('Leave the field empty');
    await save();
    await expect(page.getByRole('rowheader')).toHaveText(['Meal', 'Shuttle']);
    await page.context().setOffline(false);
    await expect.poll(() => diets(receptionist)).toEqual(['Ana Vegan', 'Bia Vegan', 'Caio -', 'Davi Halal']);
  });

  await test.step('a private field leaves the door', async () => {
    await page.getByRole('button', { name: 'Edit Meal' }).click();
    await dialog.getByLabel('At the door').selectOption('Not sent to the door');
    await dialog.getByLabel('The client sees it').uncheck();
    await dialog.getByLabel('Ask guests for it').uncheck();
    await save();
    await expect(page.getByRole('row', { name: /Meal/ })).toContainText('Producers only');
    await expect.poll(() => diets(receptionist)).toEqual(['Ana -', 'Bia -', 'Caio -', 'Davi -']);
    expect(await diets(producer)).toContain('Ana Vegan');
    await expectAccessible(page);
  });

  await test.step('deleting says how many values go', async () => {
    await page.getByRole('button', { name: 'Delete Meal' }).click();
    await expect(dialog).toContainText('3 people');
    await dialog.getByRole('button', { name: 'Delete field' }).click();
    await expect(page.getByRole('rowheader')).toHaveText(['Shuttle']);
    await expect.poll(() => diets(producer)).toEqual(['Ana -', 'Bia -', 'Caio -', 'Davi -']);
  });

  await test.step('among 200 fields, one is found and moved', async () => {
    const more = Array.from({ length: 199 }, (_, place) => textField(`Extra ${place + 2}`));
    await producer.apply(
      eventId,
      more.map((field) => ({ kind: 'field.add', field })),
    );
    await expect(page.getByRole('rowheader')).toHaveCount(200);
    await page.getByLabel('Find a field').fill('extra 200');
    await page.getByRole('button', { name: 'Edit Extra 200' }).click();
    await dialog.getByLabel('Position').fill('1');
    await save();
    await page.getByLabel('Find a field').clear();
    await expect(page.getByRole('rowheader').first()).toHaveText('Extra 200');
    await page.getByRole('button', { name: 'Move Extra 200 down' }).press('Enter');
    await expect(page.getByRole('rowheader').nth(1)).toHaveText('Extra 200');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Live, all saved')).toBeVisible();
    const elsewhere = await open(`/manager/events/${eventId}/fields`, { as: producer });
    await expect(elsewhere.getByRole('rowheader').nth(2)).toHaveText('Extra 200');
  });
});
