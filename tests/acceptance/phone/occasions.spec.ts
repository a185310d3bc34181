import { expect, test } from '../../support/browser';
import { button, expectCounter, radio, row, rows, searchBox } from '../../support/phone';

const DAY_MS = 86_400_000;

test('the door opens on the occasion under way, marks the uninvited, and can switch', async ({ server, open }) => {
  const producer = await server.signUp('Helena');
  const eventId = await producer.createEvent({ startsAt: new Date(Date.now() + 2 * DAY_MS).toISOString() });
  const ana = await producer.addGuest(eventId, 'Ana Lima', {}, ['Téo Lima']);
  await producer.addGuest(eventId, 'Bia Luz', { rsvp: 'confirmed' });
  await producer.addGuest(eventId, 'Caio Reis', { waiting: true });
  const occasionId = crypto.randomUUID();
  await producer.apply(eventId, [
    { kind: 'event.edit', changes: { mainOccasionName: 'Party' } },
    { kind: 'occasion.add', occasion: { id: occasionId, name: 'Dinner', startsAt: Date.now() } },
    { kind: 'occasion.invite', occasionId, personIds: [ana.id], invited: true },
  ]);
  const counts = (query = '') => producer.must('GET', `/events/${eventId}/counts${query}`);
  const page = await open(`/app/events/${eventId}`, { as: producer });

  await expect(button(page, 'Dinner')).toBeVisible();
  await expectCounter(page, 'Not arrived', 1);
  await expect(rows(page)).toHaveText([/Ana Lima/]);
  await searchBox(page).fill('bia');
  await expect(row(page, 'Bia Luz')).toContainText('Invited only to Party');
  await searchBox(page).fill('caio');
  await expect(row(page, 'Caio Reis')).toContainText('Not invited');

  await searchBox(page).clear();
  await row(page, 'Ana Lima').click();
  await expect(page.getByRole('checkbox', { name: 'Téo Lima' })).toContainText('Invited only to Party');
  await button(page, 'Check in Ana Lima').click();
  await expectCounter(page, 'Present', 1);

  await page.getByRole('searchbox').fill('caio');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await button(page, 'Admit as a walk-in').click();
  await expect.poll(() => counts(`?occasion=${occasionId}`)).toMatchObject({ total: 2, present: 2, walkIns: 1 });
  expect(await counts()).toMatchObject({ total: 3, present: 0 });

  await page.goto(`/app/events/${eventId}/share`);
  await expect(page.getByRole('group', { name: 'Confirmed', exact: true })).toContainText('1 person');

  await page.goto(`/app/events/${eventId}`);
  await page.getByRole('tab', { name: 'Live' }).click();
  await expectCounter(page, 'Present', 2);
  await button(page, 'Dinner').click();
  await radio(page, 'Party').click();
  await expectCounter(page, 'Awaited', 2);
  await expect(page.getByRole('heading', { name: 'Live' })).toBeVisible();
  await page.goto(`/app/events/${eventId}`);
  await expect(button(page, 'Party')).toBeVisible();
  await expectCounter(page, 'Confirmed', 1);
});
