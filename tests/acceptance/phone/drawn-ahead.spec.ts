import { expect, test } from '../../support/browser';
import { button, card, checkInParty, row, rows, searchBox, staffedEvent } from '../../support/phone';

test('the list that is drawn ahead stays off the page, and carries nothing into the next visit', async ({
  server,
  open,
}) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const galaId = await producer.createEvent({ name: 'Gala' });
  await producer.addGuest(eventId, 'Paulo Reis');
  await producer.addGuest(eventId, 'Marta Lins');
  await producer.addGuest(galaId, 'Olga Prado');
  const page = await open(path, { as: producer });
  async function reopen(name: RegExp) {
    await expect(searchBox(page)).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name })).toBeVisible();
    await expect(page.getByTestId('guest-row')).toHaveCount(0);
    await page.getByRole('button', { name }).click();
  }

  await searchBox(page).fill('paulo');
  await expect(rows(page)).toHaveCount(1);
  await reopen(/Casamento/);
  await expect(rows(page)).toHaveCount(2);

  await checkInParty(page, 'Paulo Reis');
  await expect(card(page)).toBeVisible();
  await reopen(/Gala/);
  await expect(rows(page)).toHaveText([/Olga Prado/]);

  await reopen(/Casamento/);
  await expect(row(page, 'Paulo Reis')).toContainText('Present');
  await expect(card(page)).toBeHidden();
  await producer.addGuest(eventId, 'Zeca Prado');
  await expect(row(page, 'Zeca Prado')).toBeVisible();
});
