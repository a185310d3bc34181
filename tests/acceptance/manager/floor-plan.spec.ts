import { everyoneIn } from '@guestlist/domain';
import { expect, expectAccessible, PHONE, test } from '../../support/browser';
import { button, card, searchBox, staffedEvent } from '../../support/phone';

const piece = (page, name) => page.getByRole('application').getByRole('group', { name });
const chair = (page, name) => page.getByRole('application').getByTitle(name);

async function drag(page, locator, dx, dy) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + dx, y + height / 2 + dy, { steps: 6 });
  await page.mouse.up();
}

async function wedding(server) {
  const event = await staffedEvent(server);
  const { producer, eventId } = event;
  await producer.apply(eventId, [
    { kind: 'tables.edit', set: ['1', '2', '3'].map((label) => ({ label, capacity: 3 })) },
  ]);
  const ana = await producer.addGuest(eventId, 'Ana Prado', { table: '1', group: 'Bride' });
  await producer.addGuest(eventId, 'Bia Lemos', { table: '2', group: 'Groom' });
  await producer.addGuest(eventId, 'Paulo Reis', { group: 'Bride' }, ['Lia Reis']);
  const setup = async () => (await producer.must('GET', `/events/${eventId}/guests`)).setup;
  const tables = async () =>
    Object.fromEntries((await producer.guests(eventId)).flatMap(everyoneIn).map(({ name, table }) => [name, table]));
  return { ...event, ana, setup, tables, seating: `/manager/events/${eventId}/seating` };
}

test('a plan is laid out, arranged offline, seated by drag and keys, and told in History', async ({ server, open }) => {
  const { producer, eventId, setup, tables, seating } = await wedding(server);
  const page = await open(seating, { as: producer });
  const spot = async (name) => (await setup()).plan?.spots.find(({ label }) => label === name);
  await page.getByText('Floor plan', { exact: true }).click();
  await expect(piece(page, 'Table 1, 1 of 3')).toBeVisible();
  expect((await setup()).plan).toBeUndefined();

  await test.step('guests are dragged, swapped and found', async () => {
    await button(page, 'Move Paulo Reis +1').dragTo(piece(page, 'Table 3'));
    await chair(page, 'Lia Reis').dragTo(chair(page, 'Bia Lemos'));
    await expect.poll(tables).toEqual({ 'Ana Prado': '1', 'Bia Lemos': '3', 'Paulo Reis': '3', 'Lia Reis': '2' });
    await piece(page, 'Table 1').press('Enter');
    await button(page, 'Move Ana Prado').press('Enter');
    await page.getByLabel('To table').fill('3');
    await button(page, 'Swap with Bia Lemos').press('Enter');
    await expect.poll(tables).toMatchObject({ 'Ana Prado': '3', 'Bia Lemos': '1' });
    await searchBox(page).fill('lemos');
    await expect(chair(page, 'Bia Lemos')).toHaveAttribute('data-marks', 'found');
    await expect(chair(page, 'Ana Prado')).toHaveAttribute('data-marks', '');
    await expectAccessible(page);
  });

  await test.step('a table moved offline and another moved elsewhere both stay moved', async () => {
    await page.context().setOffline(true);
    await drag(page, piece(page, 'Table 2'), 0, 120);
    await piece(page, 'Table 2').press('r');
    await producer.apply(eventId, [{ kind: 'plan.edit', spots: [{ label: '1', x: 100, y: -100 }] }]);
    await page.context().setOffline(false);
    await expect.poll(() => spot('2')).toMatchObject({ turn: 15 });
    expect((await spot('2')).y).toBeGreaterThan((await spot('3')).y + 100);
    expect(await spot('1')).toEqual({ label: '1', x: 100, y: -100 });
    await page.keyboard.press('Control+z');
    await expect.poll(async () => (await spot('2')).turn).toBeUndefined();
    const { x } = await spot('2');
    await piece(page, 'Table 2').press('ArrowRight');
    await expect.poll(async () => (await spot('2')).x).toBeGreaterThan(x);
  });

  await test.step('a long table is copied and renamed, and a stage and a picture are added', async () => {
    await button(page, 'Make long').click();
    await button(page, 'Copy').click();
    await button(page, 'Edit table 4').click();
    await page.getByLabel('Name or number').fill('Family');
    await page.keyboard.press('Enter');
    await expect.poll(() => spot('Family')).toMatchObject({ long: true });
    await button(page, 'Add to the plan').click();
    await page.getByRole('menuitem', { name: 'Stage' }).click();
    await drag(page, piece(page, 'Stage').locator('.handle.bottom.right'), -60, 0);
    await expect.poll(async () => (await setup()).plan.fixtures[0]?.width).toBeLessThan(650);
    await button(page, 'Add to the plan').click();
    const choosing = page.waitForEvent('filechooser');
    await page.getByRole('menuitem', { name: 'Picture of' }).click();
    await (await choosing).setFiles({ name: 'hall.png', mimeType: 'image/png', buffer: await page.screenshot() });
    await expect(piece(page, 'Picture').locator('image')).toBeVisible();
    await expect.poll(async () => (await setup()).plan.fixtures).toHaveLength(2);
  });

  await page.goto(`/manager/events/${eventId}/history`);
  const latest = page.getByRole('listitem').filter({ hasText: 'Changed the floor plan' }).first();
  await expect(latest).toContainText('Picture');
  await latest.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(async () => (await setup()).plan.fixtures).toHaveLength(1);
});

test('the rest are seated by their pairs, those left out are named, and it is undone', async ({ server, open }) => {
  const { producer, eventId, ana, setup, tables, seating } = await wedding(server);
  await producer.addGuest(eventId, 'Big Family', {}, Array(9).fill(undefined));
  const page = await open(seating, { as: producer });
  const dialog = page.getByRole('dialog');
  await button(page, 'Seat the rest').click();
  await expect(dialog).toContainText('There are tables for 2 people. 10 could not be placed.');
  await expect(dialog).toContainText(/Big Family and 9 others\s*No table has enough free seats/);
  await expect(dialog).toContainText('Table 1 Paulo Reis');
  await dialog.getByText('Pairs to keep').click();
  await dialog.getByRole('combobox', { name: 'Guest', exact: true }).fill('paulo');
  await page.getByRole('option', { name: 'Paulo Reis +1' }).click();
  await dialog.getByRole('combobox', { name: 'Other guest' }).fill('ana p');
  await page.getByRole('option', { name: 'Ana Prado' }).click();
  await button(page, 'Keep apart').click();
  await expect(dialog).toContainText(/Table [23] Paulo Reis/);
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await expect.poll(tables).toMatchObject({ 'Ana Prado': '1', 'Lia Reis': expect.stringMatching(/[23]/) });
  await button(page, 'Undo').click();
  await expect.poll(tables).toMatchObject({ 'Ana Prado': '1', 'Lia Reis': undefined });

  expect((await setup()).pairs).toHaveLength(1);
  await producer.must('POST', `/events/${eventId}/people/${ana.id}/erasure`, {});
  expect((await setup()).pairs).toEqual([]);
});

test('the client seats on the plan, the door points to the table offline, and Live fills', async ({ server, open }) => {
  const { producer, receptionist, eventId, path, seating } = await wedding(server);
  const desk = await open(seating, { as: producer });
  await desk.getByText('Floor plan', { exact: true }).click();
  await button(desk, 'Keep this layout').click();

  const { url } = await producer.must('PUT', `/events/${eventId}/links/client`);
  const client = await open(url, PHONE);
  await expect(client.getByText('Ana Prado')).toBeVisible();
  await expect(button(client, 'Floor plan and seating')).toBeHidden();
  await producer.apply(eventId, [{ kind: 'event.edit', changes: { clientSeesPlan: true } }]);
  await button(client, 'Floor plan and seating').click();
  await button(client, 'Move Paulo Reis +1').click();
  await client.getByLabel('To table').selectOption({ label: 'Table 3 · 3 free' });
  await button(client, 'Move').click();
  await expect(piece(desk, 'Table 3, 2 of 3')).toBeVisible();
  await piece(client, 'Table 3').tap();
  await expect(client.getByRole('region', { name: 'Table 3' })).toContainText('Paulo Reis');
  await expectAccessible(client);

  await producer.addGuest(eventId, 'Marta Dias', { table: '3', rsvp: 'declined' });
  const door = await open(path, { as: receptionist, ...PHONE });
  await button(door, 'Check in Bia Lemos').click();
  await expect(button(door, 'Show on plan')).toBeVisible();
  await desk.getByRole('link', { name: 'Live' }).click();
  await expect(desk.getByRole('img', { name: 'Floor plan' }).locator('[fill="var(--good)"]')).toHaveCount(2);

  await door.context().setOffline(true);
  await searchBox(door).fill('ana prado');
  await button(door, 'Check in Ana Prado').click();
  await expect(card(door)).toContainText('Ana Prado');
  await button(door, 'Show on plan').click();
  await expect(door.getByRole('dialog', { name: 'Where table 1 is' }).locator('svg text')).toHaveText(['1', '2', '3']);
  await button(door, 'Close').click();
  await door
    .getByRole('button', { name: /walk-in/i })
    .first()
    .click();
  await expect(door.getByRole('radiogroup', { name: 'Tables with free seats' })).toContainText('3 · 1 free');
});
