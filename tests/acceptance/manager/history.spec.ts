import { editIntents } from '@guestlist/domain';
import { expect, expectAccessible, test } from '../../support/browser';

test('the history tells who did what, follows the list, and undoes an edit and a deletion', async ({
  server,
  open,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const rita = await producer.hire(eventId, 'Rita');
  await producer.must(
    'POST',
    `/events/${eventId}/imports?name=family.csv`,
    new TextEncoder().encode('Name,Table\nMarina Costa,4\n'),
  );
  const [marina] = await producer.guests(eventId);
  for (let number = 1; number <= 50; number += 1) await producer.addGuest(eventId, `Visitor ${number}`);
  const otto = await producer.addGuest(eventId, 'Otto Lima', {}, ['Vera Lima']);
  await producer.apply(eventId, [
    ...editIntents([marina.id], { table: '9' }, marina.version),
    { kind: 'people.delete', personIds: [otto.id] },
  ]);

  const page = await open(`/manager/events/${eventId}/history`, { as: producer });
  const entry = (text) => page.getByRole('listitem').filter({ hasText: text });
  await expect(entry('Edited Marina Costa')).toContainText(/Table.*4.*9.*Paula/);
  for (const door of [rita, producer]) await door.checkIn(eventId, marina.id);
  await expect(entry('Checked in Marina Costa')).toHaveText([/Already inside: not counted.*Paula/, /Rita/]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Undo: Edited Marina Costa' }).click();
  await page.getByRole('button', { name: 'Undo: Deleted Otto Lima and 1 other' }).click();
  await expect(entry('Restored Otto Lima and 1 other')).toBeVisible();
  const guests = await producer.guests(eventId);
  expect(guests.find(({ id }) => id === marina.id)?.table).toBe('4');
  expect((await producer.must('GET', `/events/${eventId}/counts`)).total).toBe(53);

  await expect(entry('Imported family.csv')).toHaveCount(0);
  await page.getByRole('button', { name: 'Show older' }).click();
  await expect(entry('Imported family.csv')).toContainText(/Added.*1.*Paula/);

  await page.getByRole('link', { name: 'Guests' }).click();
  await page.getByRole('button', { name: /^Open.*Marina Costa/ }).click();
  const own = page.getByRole('region', { name: 'History' }).getByRole('listitem');
  await expect(own).toHaveText([/Edited/, /Checked in/, /Checked in/, /Edited/, /Imported family.csv/]);
});
