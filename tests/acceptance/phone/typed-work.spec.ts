import { expect, test } from '../../support/browser';
import { button, row, staffedEvent, textbox } from '../../support/phone';
import { storedIn } from '../../support/stored';

test("the phone's forms follow the list, keep typed work, and drop it with the list", async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const { id } = await producer.addGuest(eventId, 'Ana Lima', { table: '1' }, ['Lia']);
  const page = await open(path, { as: producer });
  await row(page, 'Ana Lima').click();

  await test.step('a dialog asks before it closes', async () => {
    await button(page, 'Add companion').click();
    await textbox(page, 'Name').fill('Rui');
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expect(textbox(page, 'Name')).toHaveValue('Rui');
    await page.keyboard.press('Escape');
    await button(page, 'Discard').click();
  });

  await test.step("typing outlasts a reload, and a colleague's edit arrives around it", async () => {
    await button(page, 'Edit').click();
    await textbox(page, 'Notes').fill('Wheelchair');
    await expect.poll(() => storedIn(page)).toContain('Wheelchair');
    await page.reload();
    await expect(page.getByText('not saved yet')).toBeVisible();
    await textbox(page, 'Companion 1').fill('Lia L');
    await producer.apply(eventId, [{ kind: 'people.edit', personIds: [id], changes: { table: '7' }, seenVersion: 0 }]);
    await expect(textbox(page, 'Table')).toHaveValue('7');
    await page.keyboard.type('ima');
    await button(page, 'Save').click();
    await expect
      .poll(() => producer.guests(eventId))
      .toMatchObject([{ table: '7', notes: 'Wheelchair', companions: [{ name: 'Lia Lima', table: '1' }] }]);
  });

  await test.step('a draft goes when the event is deleted', async () => {
    await page.goto(`${path}/guest/${id}`);
    await textbox(page, 'Notes').fill('Diabetic');
    await expect.poll(() => storedIn(page)).toContain('Diabetic');
    await producer.must('DELETE', `/events/${eventId}`);
    await expect.poll(() => storedIn(page)).not.toMatch(/Diabetic|Ana Lima/);
  });
});
