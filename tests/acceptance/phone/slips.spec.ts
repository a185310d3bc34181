import { expect, test } from '../../support/browser';
import { button, card, expectCounter, person, radio, row, searchBox, staffedEvent, textbox } from '../../support/phone';

test('a slip at the door can be put right, and the screen says only what came of it', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis', 'Rui Reis', undefined]);
  const page = await open(path, { as: receptionist });

  await test.step('one of four comes and leaves, and is then put back to Not arrived', async () => {
    await button(page, 'Check in Paulo Reis').click();
    await expect(card(page)).toBeVisible();
    await button(page, 'Check in Paulo Reis').click();
    await button(page, 'Check out').click();
    await expect(row(page, 'Paulo Reis')).toContainText('1 of 4 came and left');
    await row(page, 'Paulo Reis').click();
    await button(page, 'Back to Not arrived').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Back to Not arrived' }).click();
    await expect(person(page, 'Paulo Reis')).toContainText('Not arrived');
  });

  await test.step("a typo in a seat's name is corrected", async () => {
    await button(page, 'Name this seat').click();
    await textbox(page, 'Name').fill('Nnia');
    await button(page, 'Save').click();
    await button(page, 'Correct the name').click();
    await textbox(page, 'Name').fill('Nina');
    await button(page, 'Save').click();
    await expect(person(page, 'Nina')).not.toBeChecked();
  });

  await test.step('Undo says that it also took an added baby off the list', async () => {
    await button(page, 'Add companion').click();
    await textbox(page, 'Name').fill('Bia');
    await radio(page, 'Infant').click();
    await button(page, 'Add and check in').click();
    await expect
      .poll(() => producer.must('GET', `/events/${eventId}/report`))
      .toMatchObject({ attended: 1, heads: { used: 0 } });
    await button(page, 'Done').click();
    await card(page).getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByText('Check-in undone: Bia. Taken off the list: Bia.')).toBeVisible();
    await expectCounter(page, 'Not arrived', 4);
  });
});

test('two offline doors admit the same guest and the same walk-in, and each is told', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'José Prado');
  const doors = [
    await open(path, { as: receptionist }),
    await open(path, { as: await producer.hire(eventId, 'Carla') }),
  ];
  const [bruno, carla] = doors;
  for (const [door, spelling] of [
    [bruno, 'thiago de souza'],
    [carla, 'tiago sousa'],
  ]) {
    await expect(door.getByText(/^Ready without internet/)).toBeVisible();
    await door.context().setOffline(true);
    await button(door, 'Check in José Prado').click();
    await expect(card(door)).toBeVisible();
    await searchBox(door).fill(spelling);
    await button(door, 'Register as walk-in').click();
    await button(door, 'Register and check in').click();
    await expectCounter(door, 'Present', 2);
  }
  for (const door of doors) await door.context().setOffline(false);

  for (const door of doors) {
    await expect(door.getByText('Thiago de Souza was registered twice')).toBeVisible();
    await button(door, 'Review').click();
  }
  await expect(bruno.getByRole('dialog')).toContainText('Carla can withdraw the second');
  await button(carla, 'Same person: withdraw the second').click();
  await expectCounter(bruno, 'Walk-ins', 1);
  await expect(bruno.getByText('registered twice')).toBeHidden();

  await button(carla, 'Check in José Prado').click();
  await button(carla, 'Undo check-in').click();
  await expect(carla.getByText(/but José Prado has another: Present \d\d:\d\d by Bruno/)).toBeVisible();
  await expect
    .poll(async () => (await producer.must('GET', `/events/${eventId}/report`)).log)
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ name: 'José Prado', by: 'Bruno', effect: 'stands' }),
        expect.objectContaining({ name: 'José Prado', by: 'Carla', effect: 'undone' }),
      ]),
    );
});
