import { randomUUID } from 'node:crypto';
import { isListed, listedIn, presenceOf, type Field, type Person } from '@guestlist/domain';
import type { TestServer } from '@guestlist/server/testing';
import { expect, expectAccessible, test } from '../../support/browser';
import { GuestSheet } from './guest-sheet';

const diet: Field = { id: randomUUID(), label: 'Diet', kind: 'choice', options: ['Vegan', 'Kosher'] };
const EVERYONE = ['Bruno Lima', 'Téo Lima', 'Luíza Souza', 'Rui Prado'];

async function smallWedding(server: TestServer) {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  await producer.apply(eventId, [{ kind: 'field.add', field: diet }]);
  const child = { id: randomUUID(), name: 'Téo Lima', band: 'child' as const };
  await producer.addGuest(eventId, 'Bruno Lima', { table: '10', group: 'Family', companions: [child] });
  await producer.addGuest(eventId, 'Luíza Souza', { table: '2', rsvp: 'confirmed', values: { [diet.id]: 'Vegan' } });
  const rui = await producer.addGuest(eventId, 'Rui Prado', { table: '2' });
  /** Waits until the server has these people, and no others, with this of each. */
  const expectSaved = (pick: (person: Person) => unknown, wanted: Record<string, unknown>) =>
    expect
      .poll(async () => {
        const people = (await producer.guests(eventId)).flatMap(listedIn);
        return Object.fromEntries(people.map((person) => [person.name?.split(' ')[0], pick(person)]));
      })
      .toEqual(wanted);
  return { producer, eventId, rui, expectSaved, path: `/manager/events/${eventId}/guests` };
}

test('the list is edited from the keyboard, like a spreadsheet', async ({ server, open }) => {
  const { producer, eventId, path, expectSaved } = await smallWedding(server);
  const page = await open(path, { as: producer, permissions: ['clipboard-read', 'clipboard-write'] });
  const { keyboard } = page;
  const sheet = new GuestSheet(page);
  const expectTables = (tables: Record<string, string>) => expectSaved(({ table }) => table, tables);
  await expect(sheet.names).toHaveText(EVERYONE);
  await expect(sheet.totals).toHaveText('4 people · 3 parties 3 adults, 1 child');
  await expectAccessible(page);

  await test.step('typing replaces a cell, Enter goes down, and each edit is undone and redone', async () => {
    await sheet.goTo('Bruno Lima', 'Table');
    await keyboard.type('11\n12\n');
    await keyboard.press('Delete');
    await expectTables({ Bruno: '11', Téo: '12', Rui: '2' });
    await keyboard.press('ControlOrMeta+Z');
    await keyboard.press('ControlOrMeta+Z');
    await expectTables({ Bruno: '11', Téo: '10', Luíza: '2', Rui: '2' });
    await keyboard.press('ControlOrMeta+Shift+Z');
    await expectTables({ Bruno: '11', Téo: '12', Luíza: '2', Rui: '2' });
  });

  await test.step('a choice is made by its first letter', async () => {
    await sheet.goTo('Rui Prado', 'RSVP');
    await keyboard.type('d\n');
    await expectSaved(({ rsvp }) => rsvp, { Bruno: 'none', Téo: 'none', Luíza: 'confirmed', Rui: 'declined' });
  });

  await test.step('a refused value stays in its cell', async () => {
    await sheet.goTo('Rui Prado', 'Phone');
    await keyboard.type('9999\n');
    await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('9999');
    await keyboard.press('ControlOrMeta+A');
    await keyboard.type('51999990000');
    await keyboard.press('Tab');
    await expect(await sheet.cell('Rui Prado', 'Phone')).toHaveText('(51) 99999-0000');
  });

  await test.step('a pasted block is written whole or not at all', async () => {
    await sheet.goTo('Bruno Lima', 'Table');
    await sheet.paste('5\t\n5\t51 98888-0000\n');
    await expect(page.getByText(/"Phone" cannot be typed for Téo Lima/)).toBeVisible();
    await sheet.goTo('Luíza Souza', 'Table');
    await sheet.paste('7\t51 98888-0000\tDeclined\r\n8\t\tconfirmed\r\n');
    await expectSaved(({ table, rsvp }) => `${table} ${rsvp}`, {
      Bruno: '11 none',
      Téo: '12 none',
      Luíza: '7 declined',
      Rui: '8 confirmed',
    });
    await keyboard.press('ControlOrMeta+Z');
    await expectTables({ Bruno: '11', Téo: '12', Luíza: '2', Rui: '2' });
  });

  await test.step('a cell is copied, and dragged down', async () => {
    await sheet.goTo('Bruno Lima', 'Table');
    await keyboard.press('ControlOrMeta+C');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('11');
    await page.locator('.rdg-cell-drag-handle').dragTo(await sheet.cell('Luíza Souza', 'Table'));
    await expectTables({ Bruno: '11', Téo: '11', Luíza: '11', Rui: '2' });
    await keyboard.press('ControlOrMeta+Z');
    await expectTables({ Bruno: '11', Téo: '12', Luíza: '2', Rui: '2' });
  });

  await test.step("typing stays with its person while someone else's guests arrive above", async () => {
    await sheet.goTo('Luíza Souza', 'Table');
    await producer.addGuest(eventId, 'Ana Reis');
    await expect(sheet.row('Ana Reis')).toBeVisible();
    await keyboard.type('3');
    await producer.addGuest(eventId, 'Alice Reis');
    await expect(page.getByTestId('count-total')).toContainText('6');
    await keyboard.type('0\n40\n');
    await expectTables({ Bruno: '11', Téo: '12', Luíza: '30', Rui: '40' });
    await expect(sheet.row('Alice Reis')).toBeVisible();
  });

  await test.step('edits made without a connection arrive after it returns', async () => {
    await expect(page.getByText('Live, all saved')).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('textbox', { name: 'Add a party' }).fill('Carla Dias, Bia Dias mesa 4');
    await keyboard.press('Enter');
    await sheet.goTo('Bia Dias', 'Table');
    await keyboard.type('6\n');
    await expect(page.getByText('2 changes waiting')).toBeVisible();
    await page.context().setOffline(false);
    await expectTables({ Bruno: '11', Téo: '12', Carla: '4', Bia: '6', Luíza: '30', Rui: '40' });
  });
});

test('the list is searched, sorted, filtered and changed in bulk', async ({ server, open }) => {
  const { producer, eventId, rui, path, expectSaved } = await smallWedding(server);
  const page = await open(path, { as: producer });
  const sheet = new GuestSheet(page);
  const bulk = page.getByRole('region', { name: 'Selection' });

  await test.step("the door's search forgives spelling", async () => {
    await page.getByRole('searchbox').fill('luisa sousa');
    await expect(sheet.names).toHaveText(['Luíza Souza']);
    await page.getByRole('searchbox').fill('xylophone');
    await page.getByRole('button', { name: 'Show everyone' }).click();
  });

  await test.step('tables sort as numbers, and a check-in moves no row', async () => {
    await page.getByRole('columnheader', { name: 'Table' }).click();
    await expect(sheet.names).toHaveText(['Luíza Souza', 'Rui Prado', 'Bruno Lima', 'Téo Lima']);
    await page.getByRole('columnheader', { name: 'Presence' }).click();
    await expect(sheet.names).toHaveText(EVERYONE);
    await (await producer.hire(eventId, 'Rita')).checkIn(eventId, rui.id);
    await expect(sheet.row('Rui Prado')).toContainText(/Present \d/);
    await expect(sheet.names).toHaveText(EVERYONE);
    await page.getByRole('columnheader', { name: 'Name' }).click();
  });

  await test.step('every column filters', async () => {
    for (const [title, value, names] of [
      ['RSVP', 'Confirmed', ['Luíza Souza']],
      ['Presence', 'Present', ['Rui Prado']],
      ['Table', '2', ['Luíza Souza', 'Rui Prado']],
      ['Group', 'Family', ['Bruno Lima', 'Téo Lima']],
      ['Origin', 'List', EVERYONE.toSorted()],
      ['Diet', 'Vegan', ['Luíza Souza']],
    ] as const) {
      await sheet.filter(title, value);
      await expect(sheet.names).toHaveText([...names]);
      await page.getByRole('button', { name: `${title}: ${value}` }).click();
    }
  });

  await test.step('a bulk change reaches only those on show', async () => {
    await page.getByRole('checkbox', { name: 'Select all' }).check();
    await sheet.filter('Table', '2');
    await expect(bulk).toContainText('2 selected');
    await bulk.getByLabel('Column to set').selectOption('Charge');
    await bulk.getByLabel('Value').selectOption('Free');
    await bulk.getByRole('button', { name: 'Apply' }).click();
    await expectSaved(({ charge }) => charge ?? 'by age', {
      Bruno: 'by age',
      Téo: 'by age',
      Luíza: 'free',
      Rui: 'free',
    });
    await expectAccessible(page);
  });

  await test.step('the deleted come back by undo, or later', async () => {
    await bulk.getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByRole('dialog')).toContainText('1 person has checked in');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expectSaved(isListed, { Bruno: true, Téo: true });
    await page.getByTitle('Undo').click();
    await expect(sheet.names).toHaveText(['Luíza Souza', 'Rui Prado']);
    await page.getByRole('button', { name: 'Redo' }).click();
    await expectSaved(isListed, { Bruno: true, Téo: true });
    await page.getByLabel('Deleted guests').check();
    await sheet.row('Rui Prado').getByRole('checkbox').check();
    await bulk.getByRole('button', { name: 'Restore' }).click();
    await expectSaved((person) => presenceOf(person).status, {
      Bruno: 'not_arrived',
      Téo: 'not_arrived',
      Rui: 'present',
    });
  });
});

test('a party is added in one line and worked on in its drawer', async ({ server, open }) => {
  const { producer, eventId, path } = await smallWedding(server);
  const page = await open(path, { as: producer });
  const sheet = new GuestSheet(page);
  const line = page.getByRole('textbox', { name: 'Add a party' });
  const drawer = page.getByRole('dialog', { name: 'Carla Dias' });
  const carla = drawer.getByRole('region', { name: 'Carla Dias' });
  const saved = async () => (await producer.guests(eventId)).find(({ name }) => name === 'Carla Dias');

  await line.fill('Carla Dias 9999-0000');
  await line.press('Enter');
  await expect(line).toHaveAccessibleDescription(/Phone: "9999-0000" is not a valid number/);
  await line.fill('Carla Dias +2 mesa 4');
  await line.press('Enter');
  await expect.poll(saved).toMatchObject({ table: '4', companions: [{ table: '4' }, { table: '4' }] });

  await sheet.goTo('Carla Dias', 'Table');
  await page.keyboard.press('ControlOrMeta+Enter');
  await carla.getByRole('button', { name: 'Check in' }).click();
  await carla.getByRole('button', { name: 'Check out' }).click();
  await expect(page.getByTestId('count-left')).toContainText('1');
  await drawer.getByRole('button', { name: 'Add companion' }).click();
  await drawer.getByLabel('Name', { exact: true }).last().fill('Bia Dias');
  await carla.getByLabel('Diet').selectOption('Kosher');
  await carla.getByLabel('Phone').fill('123');
  await page.keyboard.press('Escape');
  await expect(carla.getByLabel('Phone')).toHaveAccessibleDescription(/not a valid number/);
  await expectAccessible(page);
  await carla.getByLabel('Phone').clear();
  await carla.getByLabel('Notes').fill('Arrives late');
  await page.keyboard.press('Escape');
  await expect(await sheet.cell('Carla Dias', 'Table')).toBeFocused();
  await expect.poll(saved).toMatchObject({
    notes: 'Arrives late',
    values: { [diet.id]: 'Kosher' },
    entries: [{ action: 'in' }, { action: 'out' }],
    companions: [{}, {}, { name: 'Bia Dias' }],
  });
});

test('columns are as wide as what they hold, and as a check-in still to come', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const { id } = await producer.addGuest(eventId, 'Rui Prado', {
    table: 'Mesa dos padrinhos',
    group: 'Amigos da faculdade',
  });
  const page = await open(`/manager/events/${eventId}/guests`, { as: producer, locale: 'pt-BR' });
  await expect(page.getByText('Amigos da faculdade')).toBeVisible();
  await producer.checkIn(eventId, id);
  await expect(page.getByText(/Presente \d/)).toBeVisible();
  const clipped = await page.locator('[role=gridcell] > span').evaluateAll((texts) =>
    texts.flatMap((text) => {
      const cell = text.parentElement!;
      const edge = cell.getBoundingClientRect().right - parseFloat(getComputedStyle(cell).paddingRight);
      return text.getBoundingClientRect().right > edge ? [text.textContent] : [];
    }),
  );
  expect(clipped).toEqual([]);
});
