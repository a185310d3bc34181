import { generateGuests } from '@guestlist/domain/testing';
import { expect, test } from '../../support/browser';
import { button, checkInParty, expectCounter, row, rows, searchBox, staffedEvent } from '../../support/phone';

test('A long list draws the rows in view, keeps its place, and starts a new search at the top', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuests(eventId, generateGuests(600, 1));
  await producer.addGuest(eventId, 'Aaron Abreu');
  await producer.addGuest(eventId, 'Zuleica Zago');
  const page = await open(path, { as: receptionist });
  const [first, last] = [row(page, 'Aaron Abreu'), row(page, 'Zuleica Zago')];
  const scrollToEnd = () => page.getByTestId('guest-rows').evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(first).toBeInViewport();

  await scrollToEnd();
  await expect(last).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(40);
  await last.click();
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();

  await searchBox(page).fill('a');
  await expect(first).toBeInViewport();

  await scrollToEnd();
  await checkInParty(page, 'Zuleica Zago');
  await expectCounter(page, 'Present', 1);
  await expect(first).toBeInViewport();
});
