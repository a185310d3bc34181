import { randomUUID } from 'node:crypto';
import { listedIn } from '@guestlist/domain';
import { expect, test } from '../../support/browser';
import { GuestSheet } from './guest-sheet';

test('nothing typed, pasted or ticked in the grid reaches anyone else', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const gift = { id: randomUUID(), label: 'Gift', kind: 'number' as const, options: [] };
  await producer.apply(eventId, [{ kind: 'field.add', field: gift }]);
  const add = (name: string, amount: string, more = {}) =>
    producer.addGuest(eventId, name, { values: { [gift.id]: amount }, ...more });
  await add('Ana Maia', '1.200', { notes: 'alergia a camarão', companions: [{ id: randomUUID(), name: 'Téo Maia' }] });
  await add('Bia Luz', '1.500,00');
  const caio = await add('Caio Reis', '150,50', { notes: 'vegano' });
  await add('Maria Dias', '300', { notes: 'cadeirante' });
  const page = await open(`/manager/events/${eventId}/guests`, {
    as: producer,
    viewport: { width: 2400, height: 900 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const { keyboard } = page;
  const sheet = new GuestSheet(page);
  const copied = async () => {
    await keyboard.press('ControlOrMeta+C');
    return (await page.evaluate(() => navigator.clipboard.readText())).replaceAll('\r', '');
  };
  const expectSaved = (property: string, wanted: object) =>
    expect
      .poll(async () => {
        const people = (await producer.guests(eventId)).flatMap(listedIn);
        return Object.fromEntries(people.map((person) => [person.name?.split(' ')[0], person[property]]));
      })
      .toEqual(wanted);

  await test.step('a row that is edited out of the filter stays under the cursor', async () => {
    await sheet.filter('Table', '(empty)');
    await sheet.goTo('Bia Luz', 'Table');
    await keyboard.type('5');
    await keyboard.press('Tab');
    await keyboard.type('51999990000\n');
    await expectSaved('phone', { Bia: '+5551999990000' });
    await page.getByTitle('Remove this filter').click();
  });

  await test.step('in an open cell, a paste is text', async () => {
    await (await sheet.cell('Caio Reis', 'Table')).dblclick();
    await sheet.paste('12');
    await keyboard.press('Enter');
    await (await sheet.cell('Bia Luz', 'Notes')).dblclick();
    await sheet.paste('um\ndois\ntrês');
    await keyboard.press('Escape');
    await (await sheet.cell('Bia Luz', 'Name')).dblclick();
    await keyboard.press('End');
    await sheet.paste(' Albuquerque');
    await keyboard.press('Enter');
    await expect(sheet.row('Bia Luz Albuquerque')).toBeVisible();
    await expectSaved('table', { Bia: '5', Caio: '12' });
  });

  await test.step("a ticked companion does not reach the guest's notes", async () => {
    await sheet.row('Téo Maia').getByRole('checkbox').check();
    await page.getByLabel('Column to set').selectOption({ label: 'Notes' });
    await page.getByPlaceholder('Empty clears it').fill('cadeirinha');
    await page.getByRole('button', { name: 'Apply' }).click();
    await expect(page.getByText('1 companion was left out')).toBeVisible();
    await page.getByRole('button', { name: 'Clear selection' }).click();
  });

  await test.step('a pasted block may start with a quote, and answer with yes and no', async () => {
    await sheet.goTo('Caio Reis', 'Name');
    await sheet.paste('"Tio" Caio\nMaria "Mari"\n');
    await expect(sheet.names).toContainText(['"Tio" Caio', 'Maria "Mari"']);
    await page.getByRole('alert').filter({ hasText: 'Changed: "Tio" Caio and 1 other' }).getByText('Undo').click();
    await sheet.goTo('Caio Reis', 'RSVP');
    await sheet.paste('Yes\nNão\n');
    await expectSaved('rsvp', { Ana: 'none', Téo: 'none', Bia: 'none', Caio: 'confirmed', Maria: 'declined' });
    await expectSaved('notes', { Ana: 'alergia a camarão', Caio: 'vegano', Maria: 'cadeirante' });
  });

  await test.step('a range is chosen by keys, Shift and dragging, and is copied, filled and cleared', async () => {
    await sheet.goTo('Bia Luz Albuquerque', 'Name');
    await keyboard.press('Shift+ArrowRight');
    await keyboard.press('Shift+ArrowDown');
    expect(await copied()).toBe('Bia Luz Albuquerque\t5\nCaio Reis\t12');
    await (await sheet.cell('Ana Maia', 'Table')).dragTo(await sheet.cell('Bia Luz Albuquerque', 'Table'));
    await sheet.paste('7');
    await expectSaved('table', { Ana: '7', Téo: '7', Bia: '7', Caio: '12' });
    await sheet.goTo('Téo Maia', 'Table');
    await (await sheet.cell('Caio Reis', 'Table')).click({ modifiers: ['Shift'] });
    await keyboard.press('Delete');
    await expectSaved('table', { Ana: '7' });
  });

  await test.step('similar names are counted only when asked for, and are marked', async () => {
    await page.getByRole('searchbox').fill('maia');
    await expect(sheet.names).toHaveText(['Ana Maia', 'Téo Maia']);
    await expect(sheet.totals).toContainText('2 people');
    await page.getByLabel('Similar names (1)').check();
    await expect(sheet.row('Maria Dias')).toContainText('similar');
    await page.getByRole('searchbox').clear();
  });

  await test.step('numbers sort by what they are worth', async () => {
    await page.getByRole('columnheader', { name: 'Gift' }).click();
    await expect(sheet.names).toHaveText(['Caio Reis', 'Maria Dias', 'Ana Maia', 'Bia Luz Albuquerque', 'Téo Maia']);
  });

  await test.step('keys meant for someone who was deleted change nobody, nor can a deleted row be edited', async () => {
    await sheet.goTo('Caio Reis', 'Table');
    await producer.apply(eventId, [{ kind: 'people.delete', personIds: [caio.id] }]);
    await expect(sheet.row('Caio Reis')).toBeHidden();
    await keyboard.type('9');
    await expect(page.getByRole('textbox', { name: 'Table' })).toBeHidden();
    await page.getByLabel('Deleted guests').check();
    await expect(await sheet.cell('Caio Reis', 'Table')).toHaveAttribute('aria-readonly', 'true');
    await expectSaved('table', { Ana: '7' });
  });
});
