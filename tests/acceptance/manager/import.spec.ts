import { readFileSync } from 'node:fs';
import { expect, expectAccessible, test } from '../../support/browser';

const fixture = (name) => readFileSync(new URL(`../../../packages/sheets/fixtures/${name}`, import.meta.url));
const SLOW = { timeout: 30_000 };

async function drop(page, name, bytes) {
  const dataTransfer = await page.evaluateHandle(
    ([fileName, numbers]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(numbers)], fileName));
      return transfer;
    },
    [name, [...bytes]],
  );
  await page.getByText('Drop the guest list here').dispatchEvent('drop', { dataTransfer });
}

test('a dropped workbook is previewed, imported, exported and undone', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const counts = () => producer.must('GET', `/events/${eventId}/counts`);
  const page = await open(`/manager/events/${eventId}/import`, { as: producer });

  await drop(page, 'list.pdf', Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('This is a PDF', SLOW);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expectAccessible(page);

  await drop(page, 'wedding-450.xlsx', fixture('wedding-450.xlsx'));
  await expect(page.getByRole('heading', { name: '450 people in 210 parties' })).toBeVisible(SLOW);
  await expectAccessible(page);
  expect(await counts()).toMatchObject({ total: 0 });
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Imported: 450 new')).toBeVisible(SLOW);
  expect(await counts()).toMatchObject({ total: 450, parties: 210 });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'CSV' }).click();
  const alone = (await producer.guests(eventId)).find(({ companions }) => companions.length === 0)!;
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(alone.name);

  await producer.checkIn(eventId, alone.id);
  await page.getByRole('button', { name: 'Undo the import of wedding-450.xlsx' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(page.getByText('Undone. 1 person stayed on the list.')).toBeVisible(SLOW);
  expect(await counts()).toMatchObject({ total: 1, present: 1 });
});

test('pasted text is corrected in its preview, and merged into the list', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  await producer.addGuest(eventId, 'Thiago Souza');
  await producer.addGuest(eventId, 'Helena Braga');
  await producer.addGuest(eventId, 'Marina Costa', { table: '9' });
  const page = await open(`/manager/events/${eventId}/import`, { as: producer, colorScheme: 'dark' });

  const rows = ['Nome;QTD;Telefone;Mesa;CPF', 'Tiago Souza;1;123;2;001', 'Marina Costa;2;;4;002', 'Rui Vale;1;;4;003'];
  await page.getByLabel('Or paste names').fill(rows.join('\n'));
  await page.getByRole('button', { name: 'Preview pasted text' }).click();
  await expect(page.getByRole('heading', { name: '4 people in 3 parties' })).toBeVisible(SLOW);
  await expect(page.getByRole('row', { name: /2 "123" is not a valid phone/ })).toBeVisible();
  await expect(page.getByText('Table: 9 is kept (the file says 4)')).toBeVisible();

  await page.getByRole('radiogroup', { name: 'Does QTD include the guest?' }).getByLabel('No').check();
  await expect(page.getByRole('heading', { name: '7 people in 3 parties' })).toBeVisible();
  await page.getByLabel('Meaning of CPF').selectOption('Do not import');
  await page.getByRole('radio', { name: 'Same person' }).check();
  await page
    .getByRole('radiogroup', { name: /would replace/ })
    .getByLabel('Yes')
    .check();
  await expect(page.getByText('The list will have 8 people.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'On the list, not in this file' })).toContainText('Helena Braga');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText('Imported: 5 new, 2 updated')).toBeVisible(SLOW);

  const guests = await producer.guests(eventId);
  expect(Object.fromEntries(guests.map(({ name, table, values }) => [name, [table, values]]))).toEqual({
    'Tiago Souza': ['2', {}],
    'Marina Costa': ['4', {}],
    'Rui Vale': ['4', {}],
    'Helena Braga': [undefined, {}],
  });

  await page.getByLabel('Or paste names').fill('Helena Braga\nOtto Lima');
  await page.getByRole('button', { name: 'Preview pasted text' }).click();
  const parties = page.getByRole('region', { name: 'Parties' });
  await expect(parties.getByRole('radio', { name: 'What changes · 1 person' })).toBeChecked(SLOW);
  await expect(parties.getByRole('row')).toHaveText([/Name/, /Otto Lima/]);
});
