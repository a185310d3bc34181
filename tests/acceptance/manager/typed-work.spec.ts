import { listedIn } from '@guestlist/domain';
import { expect, PHONE, test } from '../../support/browser';
import { button } from '../../support/phone';

const inBrazil = (wall: string) => Date.parse(`${wall}-03:00`);

test("the manager's forms follow the event, send what was changed, and keep what was typed", async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const page = await open('/manager/', { as: ana });
  const eventNames = page.getByRole('link').getByRole('heading');

  await test.step('a double click makes one sample, and past events come after the next', async () => {
    await button(page, 'Try a sample event').dblclick();
    await expect(page.getByRole('grid')).toBeVisible();
    await ana.createEvent({ name: 'Older', startsAt: '2020-01-01T20:00:00Z' });
    await ana.createEvent({ name: 'Old', startsAt: '2021-01-01T20:00:00Z' });
    await page.goto('/manager/');
    await expect(eventNames).toHaveText([/sample/i, 'Old', 'Older']);
  });

  const eventId = await ana.createEvent({ startsAt: '2090-03-10T19:00:00-03:00' });
  const setup = async () => (await server.services.views.read(eventId)).list.setup;
  const [starts, ends] = [page.getByLabel('Starts'), page.getByLabel('Ends')];
  async function expectToSave(start: string, end: string) {
    await button(page, 'Save').click();
    await expect.poll(setup).toMatchObject({ startsAt: inBrazil(start), endsAt: inBrazil(end) });
    await expect(page.getByText('not saved yet')).toBeHidden();
  }

  await test.step("changing the hour keeps a colleague's new day", async () => {
    await page.goto(`/manager/events/${eventId}/settings`);
    await starts.fill('2090-03-10T20:00');
    await ana.apply(eventId, [
      { kind: 'event.edit', changes: { startsAt: inBrazil('2090-05-01T19:00'), name: 'Gala' } },
    ]);
    await expect(starts).toHaveValue('2090-05-01T20:00');
    await expectToSave('2090-05-01T20:00', '2090-05-02T08:00');
    expect((await setup()).name).toBe('Gala');
  });

  await test.step('a date typed digit by digit keeps the length, and a cleared end is the usual one', async () => {
    await starts.focus();
    await page.keyboard.type('0403');
    await expectToSave('2090-04-03T20:00', '2090-04-04T08:00');
    await ends.fill('2090-04-03T23:00');
    await expectToSave('2090-04-03T20:00', '2090-04-03T23:00');
    await ends.clear();
    await expectToSave('2090-04-03T20:00', '2090-04-04T08:00');
  });

  await test.step('typed work outlasts another page and a reload, and says that it is unsaved', async () => {
    await page.getByLabel('Venue').fill('Sítio Aurora');
    await page.getByRole('link', { name: 'Seating' }).click();
    await page.goBack();
    await page.reload();
    await expect(page.getByLabel('Venue')).toHaveValue('Sítio Aurora');
    await button(page, 'Discard').click();
    await expect(page.getByLabel('Venue')).toHaveValue('');
  });

  await test.step("a dialog asks before it closes, and Undo brings back a table's seats", async () => {
    await ana.apply(eventId, [{ kind: 'tables.edit', set: [{ label: '4', capacity: 8 }] }]);
    await ana.addGuest(eventId, 'Rui Prado', { table: '4' });
    await page.getByRole('link', { name: 'Seating' }).click();
    const table = page.getByRole('region', { name: 'Table 4' });
    await table.getByRole('heading').getByRole('button').click();
    await page.getByRole('dialog').getByRole('textbox').first().fill('Noivos');
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(table).toBeHidden();
    await button(page, 'Undo').click();
    await expect(table).toContainText('Rui Prado');
    await expect.poll(async () => (await setup()).tables).toEqual([{ label: '4', capacity: 8 }]);
    await table.getByRole('heading').getByRole('button').click();
    await page.getByRole('button', { name: 'Remove' }).click();
    await expect.poll(async () => (await setup()).tables).toEqual([]);
    await page.getByRole('link', { name: 'History' }).click();
    await page.getByRole('listitem').first().getByRole('button', { name: 'Undo' }).click();
    await page.goBack();
    await expect(table).toContainText(/8.*Rui Prado/);
    await page.setViewportSize(PHONE.viewport);
    await expect.poll(async () => (await table.boundingBox())?.width).toBeGreaterThan(320);
  });
});

test("the client's form removes one companion at a time, and loses no typing", async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ startsAt: '2090-03-10T22:00:00Z' });
  const { id } = await producer.addGuest(eventId, 'Rui Prado', {}, ['Bia', 'Caio', 'Duda']);
  const { url } = await producer.must<{ url: string }>('PUT', `/events/${eventId}/links/client`);
  const page = await open(url);
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Rui Prado' }).click();
  await button(page, 'Remove companion 1').dblclick();
  await expect(sheet.getByRole('group')).toHaveCount(2);
  await sheet.getByRole('status').filter({ hasText: 'Removed: Bia' }).getByText('Undo').click();
  await button(page, 'Remove companion 2').click();
  await sheet.getByLabel('Name').first().fill('Rui Prado Filho');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await page.reload();
  await page.getByRole('button', { name: 'Rui Prado' }).click();
  await producer.apply(eventId, [{ kind: 'people.edit', personIds: [id], changes: { table: '7' }, seenVersion: 0 }]);
  await expect(sheet.getByLabel('Table').first()).toHaveValue('7');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await producer.guests(eventId)).flatMap(listedIn))
    .toMatchObject([{ name: 'Rui Prado Filho', table: '7' }, { name: 'Bia' }, { name: 'Duda' }]);
});
