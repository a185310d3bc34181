import { expect, test } from '../../support/browser';
import { button, card, expectCounter, person, radio, row, searchBox, staffedEvent, textbox } from '../../support/phone';

test('someone comes in place of a guest, offline, and both names are kept until it is undone', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const guest = { name: 'Paulo Reis', table: '7', phone: '+5511987651111' };
  await producer.addGuest(eventId, guest.name, guest, ['Lia Reis']);
  const page = await open(path, { as: receptionist });
  async function admitSubstitute(name: string) {
    await row(page, 'Paulo Reis').click();
    await button(page, 'Came in place of…').click();
    await textbox(page, 'Name').fill(name);
    await textbox(page, 'Name').press('Enter');
    await expect(page.getByText('Pick whose place they are taking.')).toBeVisible();
    await radio(page, 'Paulo Reis').click();
    await button(page, 'Save and check in').click();
    await expect(person(page, name)).toContainText('In place of Paulo Reis');
    await expect(page.getByText('98765')).toBeHidden();
    await button(page, 'Done').click();
    await expect(card(page)).toContainText(new RegExp(`${name}.*Table7`));
  }
  await expect(page.getByText(/^Ready without internet/)).toBeVisible();
  await page.context().setOffline(true);
  await admitSubstitute('Wrong Person');
  await card(page).getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Check-in undone: Wrong Person. Paulo Reis has the seat again.')).toBeVisible();
  await admitSubstitute('Nina Alves');
  await expectCounter(page, 'Walk-ins', 0);
  await expectCounter(page, 'Not arrived', 1);
  await page.context().setOffline(false);
  await expect(row(page, 'pending sync')).toBeHidden();

  const desk = await open(`/manager/events/${eventId}/history`, { as: producer });
  await expect(desk.getByText('Gave the seat of Paulo Reis to Nina Alves')).toBeVisible();
  await desk.goto(`/manager/events/${eventId}/report`);
  await expect(desk.getByRole('row', { name: /^Nina Alves.*In place of Paulo Reis/ })).toBeVisible();

  await searchBox(page).fill('paulo');
  await row(page, 'In place of: Paulo Reis').click();
  await button(page, 'Give the seat back to Paulo Reis').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Give the seat back' }).click();
  await expect(person(page, 'Paulo Reis')).toHaveText(/^Paulo ReisNot arrived7$/);
  await expect.poll(() => producer.guests(eventId)).toMatchObject([guest]);
});

test('entrances show once there are two: staff pick theirs, refusals say where, and totals go by them', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis');
  const { id } = await producer.addGuest(eventId, 'Marta Dias');
  await producer.apply(eventId, [
    { kind: 'attendance', personId: id, action: 'in', paper: true },
    { kind: 'event.edit', changes: { entrances: ['Garden'] } },
  ]);
  const door = await open(path, { as: receptionist });
  await button(door, 'Check in Marta Dias').click();
  await expect(door.getByRole('alert')).toHaveText('Already checked in on the paper list, entered by Helena');
  await button(door, 'Close').click();
  await expect(door.getByText(/entrance|Garden/i)).toHaveCount(0);

  const desk = await open(`/manager/events/${eventId}/settings`, { as: producer });
  await textbox(desk, 'Entrances, one a line').fill('Garden\n\n Car park \nGarden');
  await button(desk, 'Save entrances').click();
  await button(door, 'Pick').click();
  await expect(door.getByRole('radio')).toHaveText(['Garden', 'Car park']);
  await radio(door, 'Car park').click();
  await button(door, 'Check in Paulo Reis').click();
  await expect(card(door)).toBeVisible();
  await door.reload();
  await expect(button(door, 'Car park')).toBeVisible();

  const phone = await open(path, { as: producer });
  await expectCounter(phone, 'Present', 2);
  await button(phone, 'Check in Paulo Reis').click();
  await expect(phone.getByText(/^Already checked in at \d\d:\d\d by Bruno \(Car park\)$/)).toBeVisible();
  await phone.goto(`${path}/live`);
  await expect(phone.getByRole('main').last()).toContainText(/By entranceGarden0Car park1/);

  await desk.goto(`/manager/events/${eventId}/live`);
  await expect(desk.getByRole('table', { name: 'By entrance' })).toContainText(/Garden0Car park1.+1$/);
  await desk.goto(`/manager/events/${eventId}/report`);
  await expect(desk.getByText('By entrance')).toBeAttached();
});
