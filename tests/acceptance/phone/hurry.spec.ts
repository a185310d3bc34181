import type { Locator } from '@playwright/test';
import { expect, test } from '../../support/browser';
import { button, expectCounter, person, row, searchBox, staffedEvent, textbox } from '../../support/phone';

let lastTouchAt = 0;

/** The touches carry their own times, in seconds, so they are a double tap however slowly they are delivered. */
async function doubleTap(target: Locator, shownByFirstTap: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const screen = await target.page().context().newCDPSession(target.page());
  async function tap(timestamp: number) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    lastTouchAt = timestamp;
  }
  await tap(Math.max(Date.now() / 1000, lastTouchAt) + 1);
  await expect(shownByFirstTap).toBeVisible();
  await tap(lastTouchAt + 0.2);
}

test('the second half of a double tap does not press what the first has put under the thumb', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', { table: '3' }, ['Lia Reis', 'Rui Reis']);
  const page = await open(path, { as: receptionist });
  const ticked = page.getByRole('checkbox', { checked: true });

  await doubleTap(row(page, 'Paulo Reis'), button(page, 'Check in all'));
  await button(page, 'Add companion').click();
  await doubleTap(button(page, 'Add and check in'), button(page, 'Done'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(ticked).toHaveText([/Unnamed seat/]);

  await doubleTap(button(page, 'Check in all'), page.getByTestId('place-card'));
  await row(page, 'Paulo Reis').click();
  await button(page, 'Check in all').dblclick();
  await button(page, 'Check out').click();
  await expect(ticked).toHaveCount(3);
});

test("the browser's Back button closes a dialog, asks about typed text, and readies the list", async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', { table: '3' }, ['Lia Reis']);
  const page = await open(path, { as: receptionist });
  const dialog = page.getByRole('dialog');
  async function backFrom(address: RegExp) {
    await expect(page).toHaveURL(address);
    await page.evaluate(() => history.back());
  }

  await searchBox(page).fill('paulo');
  await row(page, 'Paulo Reis').click();
  await person(page, 'Lia Reis').click();
  await expect(button(page, 'Done')).toBeVisible();
  await button(page, 'Add companion').click();
  await expect(dialog).toBeVisible();
  await backFrom(/party/);
  await expect(dialog).toBeHidden();
  await backFrom(/party/);
  await expect(page.getByTestId('place-card')).toContainText(/Lia Reis.*Table3/);
  await expect(searchBox(page)).toHaveValue('');

  await button(page, 'Walk-in').click();
  await textbox(page, 'Name').fill('Zeca Prado');
  await button(page, 'Add companion').click();
  await expect(textbox(page, 'Companion 1')).toBeVisible();
  await backFrom(/walk-in/);
  await button(page, 'Cancel').click();
  await expect(textbox(page, 'Name')).toHaveValue('Zeca Prado');
  await backFrom(/walk-in/);
  await button(page, 'Discard').click();
  await expectCounter(page, 'Walk-ins', 0);
  await expect(page).toHaveURL(path);
});

test('a long table label is shown whole where it is read aloud', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const table = 'Varanda dos padrinhos da noiva, lado sul';
  await producer.addGuest(eventId, 'Paulo Reis', { table });
  const page = await open(path, { as: receptionist });
  const shareShown = (text: Locator) => text.evaluate(({ clientHeight, scrollHeight }) => clientHeight / scrollHeight);
  await row(page, 'Paulo Reis').click();
  expect(await shareShown(person(page, 'Paulo Reis').getByText(table))).toBeCloseTo(1, 1);
  await button(page, 'Check in all').click();
  expect(await shareShown(page.getByTestId('place-card').getByText(table))).toBeCloseTo(1, 1);
});

test('the place card counts only those still in, and its Undo takes back a companion just added', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  const page = await open(path, { as: receptionist });
  const card = page.getByTestId('place-card');
  await row(page, 'Paulo Reis').click();
  await button(page, 'Add companion').click();
  await button(page, 'Add and check in').click();
  await expect(button(page, 'Done')).toBeVisible();
  await button(page, 'Check in all').click();
  await row(page, 'Paulo Reis').click();
  await person(page, 'Lia Reis').click();
  await button(page, 'Undo check-in').click();
  await button(page, 'Back').click();
  await expect(card).toContainText('2 checked in');
  await card.getByRole('button', { name: 'Undo' }).click();
  await expectCounter(page, 'Walk-ins', 0);
  await expectCounter(page, 'Not arrived', 2);
});

test('saving a guest who was deleted meanwhile says so, and Undo brings them back as edited', async ({
  server,
  open,
}) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const { id } = await producer.addGuest(eventId, 'Paulo Reis');
  const page = await open(`${path}/party/${id}`, { as: producer });
  await button(page, 'Edit').click();
  await textbox(page, 'Name').fill('Paulo Reis Neto');
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [id] }]);
  await expect(page.getByText('no longer on the list')).toBeAttached();
  await button(page, 'Save').click();
  await button(page, 'Undo').click();
  await expect(person(page, 'Paulo Reis Neto')).toBeVisible();
});

test('a reload before the list has ever arrived keeps its address', async ({ server, open }) => {
  const { producer, path } = await staffedEvent(server);
  const page = await open('/app/events', { as: producer });
  await page.route('**/guests*', (route) => route.abort());
  await page.goto(path);
  await button(page, 'Back to events').click({ trial: true });
  await page.unrouteAll();
  await page.reload();
  await expect(searchBox(page)).toBeVisible();
});
