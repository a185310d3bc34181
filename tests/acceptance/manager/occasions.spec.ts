import type { Changes } from '@guestlist/domain';
import { expect, expectAccessible, PHONE, test } from '../../support/browser';
import { button } from '../../support/phone';
import { GuestSheet } from './guest-sheet';

const startsAt = '2040-05-05T22:00:00Z';

test('a producer adds a dinner, invites to it, and its pages follow it', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ startsAt });
  const ana = await producer.addGuest(eventId, 'Ana Lima', { group: 'Family', table: '1' }, ['Rui Lima']);
  await producer.addGuest(eventId, 'Bia Luz', { group: 'Work' });
  await producer.addGuest(eventId, 'Caio Reis', { group: 'Work' });
  const page = await open(`/manager/events/${eventId}`, { as: producer });
  const sheet = new GuestSheet(page);
  const goTo = (name: string) => page.getByRole('link', { name, exact: true }).click();
  const picker = page.getByRole('radiogroup', { name: 'Occasion' });
  const dinnerId = async () =>
    (await producer.must<Changes>('GET', `/events/${eventId}/guests`)).setup?.occasions?.[0]?.id;

  await test.step('a simple event opens on its overview, with no word of occasions', async () => {
    await expect(page.getByText('4 people have not been asked yet.')).toBeVisible();
    await expect(page.getByRole('row', { name: 'Family' }).getByRole('cell')).toHaveText([
      'Family',
      '2',
      '0',
      '0',
      '2',
    ]);
    await expect(page.getByRole('main')).not.toContainText(/occasion|waiting list/i);
    await expectAccessible(page);
  });

  await test.step('the dinner is added in Settings', async () => {
    await goTo('Settings');
    await button(page, 'Add an occasion').click();
    const form = page.getByRole('dialog');
    await form.getByLabel('Name of the occasion').fill('Dinner');
    await form.getByRole('button', { name: 'Save' }).click();
    await expect(form).toContainText('Give the date and time.');
    await form.getByLabel('Starts').fill('2040-05-04T20:00');
    await form.getByRole('button', { name: 'Save' }).click();
    await expect.poll(dinnerId).toBeDefined();
  });

  await test.step('people are invited from a filter, or by typing an answer', async () => {
    await goTo('Guests');
    await sheet.goTo('Bia Luz', 'Dinner');
    await page.keyboard.type('Conf');
    await page.keyboard.press('Enter');
    await sheet.filter('Group', 'Family');
    await page.getByRole('checkbox', { name: 'Select all' }).check();
    await button(page, 'Invite to…').click();
    await page.getByRole('menuitem', { name: 'Invite to Dinner' }).click();
    await button(page, 'Group: Family').click();
    await expect(sheet.totals).toContainText('Dinner: 3 invited, 1 confirmed');
    await expect(await sheet.cell('Caio Reis', 'Dinner')).toHaveText('Not invited');
    await expect(page.getByTestId('count-awaited')).toContainText('4');
  });

  await test.step('columns are hidden and moved, and stay so', async () => {
    await button(page, 'Columns').click();
    await page.getByRole('checkbox', { name: 'Phone' }).uncheck();
    await button(page, 'Move Dinner left').click();
    await page.reload();
    await expect(page.getByRole('row').first()).toHaveText(/^NameTableDinnerRSVP/);
  });

  await test.step('the occasion chosen holds from page to page', async () => {
    await picker.getByText('Dinner').click();
    await expect(page.getByTestId('count-total')).toContainText('3');
    await expect(await sheet.cell('Ana Lima', 'Table')).toHaveText('');
    await producer.checkIn(eventId, ana.id, { occasionId: await dinnerId() });
    await goTo('RSVP');
    await page
      .getByRole('listitem')
      .filter({ hasText: 'Ana Lima' })
      .getByRole('button', { name: 'Coming', exact: true })
      .click();
    await goTo('Overview');
    await expect(page.getByRole('row', { name: 'Dinner 3' }).getByRole('cell')).toHaveText([
      'Dinner',
      '3',
      '3',
      '0',
      '0',
    ]);
    await expect(page.getByText('4 people have not been asked yet.')).toBeVisible();
    await goTo('Seating');
    await expect(page.getByRole('main')).toContainText('Bia Luz');
    await expect(page.getByRole('main')).not.toContainText('Caio Reis');
    await goTo('Live');
    await expect(page.getByRole('heading', { name: 'Live' })).toBeVisible();
    await expect(page.getByRole('main')).toContainText('Ana Lima');
    await goTo('Report');
    const response = page.waitForResponse(/document/);
    await page.getByRole('button', { name: /PDF/ }).click();
    expect((await response).url()).toContain(`occasion=${await dinnerId()}`);
  });

  await test.step('it cannot be deleted once someone has come', async () => {
    await goTo('Settings');
    await button(page, 'Delete Dinner').click();
    await expect(page.getByRole('alert').filter({ hasText: /occasion/ })).toBeVisible();
    await expect(button(page, 'Edit Dinner')).toBeVisible();
  });
});

test('an import offers to make an occasion of a column of answers', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const page = await open(`/manager/events/${await producer.createEvent({ startsAt })}/import`, { as: producer });
  await page
    .locator('[type=file]')
    .setInputFiles('packages/sheets/fixtures/real-lists/74-an-answer-for-each-occasion.csv');
  await page.getByRole('radio', { name: 'A new occasion: Welcome Dinner' }).check();
  await expect(page.getByText('Welcome Dinner: Declined')).toBeVisible();
  await page.getByRole('button', { name: /^Import/ }).click();
  await page.getByRole('link', { name: 'Guests', exact: true }).click();
  await expect(new GuestSheet(page).totals).toContainText('Welcome Dinner: 3 invited, 1 confirmed');
});

test('parties wait for a place, and take those that are freed', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ startsAt });
  await producer.createEvent({ name: 'Gala', startsAt });
  const ana = await producer.addGuest(eventId, 'Ana Lima', {}, ['Rui Lima']);
  await producer.addGuest(eventId, 'Bia Luz', {}, ['Téo Luz', 'Lia Luz']);
  await producer.addGuest(eventId, 'Caio Reis');
  await producer.addGuest(eventId, 'Duda Paz');
  const total = async () => (await producer.must('GET', `/events/${eventId}/counts`)).total;

  const { url } = await producer.must('PUT', `/events/${eventId}/links/client`);
  const client = await open(url, PHONE);
  await button(client, 'Select').click();
  await client.getByRole('checkbox', { name: 'Bia Luz' }).check();
  await client.getByRole('checkbox', { name: 'Caio Reis' }).check();
  await button(client, 'Move to the waiting list').click();
  await expect(client.getByText('4 people on the waiting list')).toBeVisible();
  await expect.poll(total).toBe(3);

  const page = await open(`/manager/events/${eventId}/guests`, { as: producer });
  const sheet = new GuestSheet(page);
  await sheet.row('Duda Paz').getByRole('checkbox').check();
  await button(page, 'Move to the waiting list').click();
  await expect(sheet.totals).toContainText(/^2 people.*5 people on the waiting list/);

  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.getByText('No place is free yet')).toBeVisible();
  await producer.apply(eventId, [{ kind: 'rsvp.record', personIds: [ana.id], rsvp: 'declined' }]);
  await expect(page.getByText('1 place is free')).toBeVisible();
  await button(page, 'Invite the next: Caio Reis').dblclick();
  await expect(page.getByText('No place is free yet')).toBeVisible();
  await expect.poll(total).toBe(3);

  await page.getByRole('link', { name: 'Events', exact: true }).click();
  await page.getByRole('searchbox').fill('casamento');
  await expect(page.getByRole('listitem')).toHaveText([/0 confirmed · 1 declined · 2 awaited/]);
});
