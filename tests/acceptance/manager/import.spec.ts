import { readFileSync } from 'node:fs';
import { expect, expectAccessible, PHONE, test } from '../../support/browser';
import { button, radio } from '../../support/phone';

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

const headCount = (page, text) => expect(page.getByRole('heading', { name: text })).toBeVisible(SLOW);

async function paste(page, rows) {
  await page.getByLabel('Or paste names').fill(rows.join('\n'));
  await button(page, 'Preview pasted text').click();
}

async function mark(page, subject, choice) {
  const label = page.getByRole('button', { name: `${subject}:` });
  await label.click();
  await expect(page.locator('[role=menu]:focus-within')).toBeInViewport();
  await expect(label).toBeInViewport();
  await page.getByRole('menuitem', { name: choice, exact: true }).click();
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

  await paste(page, ['Nome;Telefone;Mesa;CPF', 'Tiago Souza;123;2;001', 'Marina Costa +3;;4;002', 'Rui Vale;;4;003']);
  await headCount(page, '6 people in 3 parties');
  await expect(page.getByRole('row', { name: /^2 .*"123" is not a valid phone/ })).toBeVisible();
  await mark(page, 'Meaning of CPF', 'Do not import');
  for (const name of ['Tiago Souza', 'Marina Costa']) {
    await page.getByRole('radiogroup', { name }).getByLabel('Same person').check();
  }
  await expect(page.getByText('Table: 9 is kept (the file says 4)')).toBeVisible();
  await page
    .getByRole('radiogroup', { name: /would replace/ })
    .getByLabel('Yes')
    .check();
  await expect(page.getByText('The list will have 7 people.')).toBeVisible();
  await expect(page.getByRole('region', { name: 'On the list, not in this file' })).toContainText('Helena Braga');
  await expectAccessible(page);
  await button(page, 'Import').click();
  await expect(page.getByText('Imported: 4 new, 2 updated')).toBeVisible(SLOW);

  const guests = await producer.guests(eventId);
  expect(Object.fromEntries(guests.map(({ name, table, values }) => [name, [table, values]]))).toEqual({
    'Tiago Souza': ['2', {}],
    'Marina Costa': ['4', {}],
    'Rui Vale': ['4', {}],
    'Helena Braga': [undefined, {}],
  });

  await paste(page, ['Tiago Souza', 'Marina Costa +1', 'Rui Vale', 'Otto Lima']);
  await expect(radio(page, 'What changes · 2')).toBeChecked(SLOW);
  await expect(page.getByRole('row')).toHaveText([/Row/, /Marina Costa.*no longer in the file/, /Otto Lima/]);
  await page
    .getByRole('radiogroup', { name: /2 companions .* no longer in the file/ })
    .getByLabel('Yes')
    .check();
  await page.getByLabel('Remove: Helena Braga').check();
  await expect(page.getByText('The list will have 5 people.')).toBeVisible();
  await button(page, 'Import').click();
  await expect(page.getByText('3 people were removed.')).toBeVisible(SLOW);
  expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ total: 5 });
});

test('on a phone, corrections change the count, outlast leaving the page, and serve the next file', async ({
  server,
  open,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const page = await open(`/manager/events/${eventId}/import`, { as: producer, ...PHONE });
  const rows = [
    'Nome;Acompanhantes;Setor;RSVP',
    'Ana Prado;Rui Prado;4;sim',
    'Paulo e Lia Reis;;5;não',
    'Bia Lemos;Leo Lemos;6;talvez',
    'Caio Neves;;6;sim',
  ];
  await paste(page, rows);
  await headCount(page, '7 people in 4 parties');

  const companions = 'plus 2 companions from column Acompanhantes';
  await button(page, `See rows: ${companions}`).click();
  await expect(page.getByRole('row')).toHaveText([/Rui Prado/, /Leo Lemos/]);
  await page.getByRole('checkbox', { name: companions }).uncheck();
  await headCount(page, '5 people in 4 parties');
  await page.getByRole('checkbox', { name: companions }).check();
  await headCount(page, '7 people in 4 parties');
  await page.getByText('All rows').click();
  await mark(page, 'Row 3', 'One person');
  await headCount(page, '6 people in 4 parties');
  await button(page, 'Undo the last correction').click();
  await mark(page, 'Row 5', 'A companion of the party above');
  await headCount(page, '7 people in 3 parties');
  await page.getByLabel('Meaning of talvez').selectOption('Not coming');
  await page.getByText('In your file').click();
  await mark(page, 'Meaning of Setor', 'Table');
  await button(page, 'More corrections').click();
  await page.getByLabel('Last row of the list').fill('4');
  await page.keyboard.press('Enter');
  await headCount(page, '6 people in 3 parties');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(PHONE.viewport.width);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Seating' }).click();
  await page.goBack();
  await headCount(page, '6 people in 3 parties');
  await page.reload();
  await button(page, 'Import').click();
  await expect(page.getByText('Imported: 6 new')).toBeVisible(SLOW);
  expect(await producer.guests(eventId)).toContainEqual(
    expect.objectContaining({ name: 'Bia Lemos', table: '6', rsvp: 'declined' }),
  );

  await paste(page, [...rows, 'Davi Rocha;;7;talvez']);
  await expect(page.getByRole('row', { name: /Davi Rocha.*Table 7.*Declined/ })).toBeVisible(SLOW);
  await page.getByLabel('Use my corrections').uncheck();
  await expect(page.getByRole('row', { name: /Davi Rocha/ })).not.toContainText('Declined');
});
