import { randomUUID } from 'node:crypto';
import { generateGuests } from '@guestlist/domain/testing';
import { expect, PHONE, test } from '../../support/browser';
import {
  button,
  checkInParty,
  expectCounter,
  person,
  radio,
  row,
  rows,
  searchBox,
  staffedEvent,
  textbox,
} from '../../support/phone';

test('a receptionist meets what a night at the door brings', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', { table: '1', group: 'Noivo' }, [undefined]);
  await producer.addGuest(eventId, 'Ana Lima', { table: '2', group: 'Noiva', phone: '+5511987651111' });
  await producer.addGuest(eventId, 'Ana Lima', { table: '3', group: 'Noivo', phone: '+5511987652222' });
  await producer.addGuest(eventId, 'Marta Dias', { rsvp: 'declined' });
  await producer.apply(eventId, [
    {
      kind: 'tables.edit',
      set: [
        { label: '1', capacity: 2 },
        { label: '2', capacity: 8 },
      ],
    },
  ]);
  const page = await open(path, { as: receptionist });
  const dialog = page.getByRole('dialog');
  async function filter(...choices: string[]) {
    await button(page, 'Filters').click();
    for (const choice of choices) await radio(page, choice).click();
    await button(page, 'Done').click();
  }

  await test.step('a seat is named, a companion added, and the search is ready for the next name', async () => {
    await searchBox(page).fill('paulo');
    await row(page, 'Paulo Reis').click();
    await button(page, 'Name this seat').click();
    await textbox(page, 'Name').fill('Lia Reis');
    await button(page, 'Save').click();
    await expect(person(page, 'Lia Reis')).not.toBeChecked();
    await button(page, 'Add companion').click();
    await textbox(page, 'Name').fill('Bia Reis');
    await radio(page, 'Child').click();
    await textbox(page, 'Authorised by (optional)').fill('Helena');
    await button(page, 'Add and check in').click();
    await expect(person(page, 'Bia Reis')).toContainText('Child · Walk-in · Authorised by Helena');
    await button(page, 'Check in all').click();
    await expect(page.getByTestId('place-card')).toContainText(/3 checked in.*Paulo Reis.*Table1/);
    await expect(searchBox(page)).toHaveValue('');
    await expect(searchBox(page)).toBeFocused();
  });

  await test.step('someone who had declined is let in, and later leaves', async () => {
    await row(page, 'Marta Dias').click();
    await expect(person(page, 'Marta Dias')).toContainText('Had declined');
    await button(page, 'Check in all').click();
    await expectCounter(page, 'Present', 4);
    await checkInParty(page, 'Marta Dias');
    await button(page, 'Check out').click();
    await expect(dialog).toBeHidden();
    await button(page, 'Back').click();
    await expectCounter(page, 'Left', 1);
  });

  await test.step('filters narrow the list, say what they hide, and namesakes differ', async () => {
    await filter('Left');
    await expect(rows(page)).toHaveText([/Marta Dias/]);
    await filter('Not arrived', 'Noivo');
    await expect(rows(page)).toHaveText([/Ana Lima.*2222/]);
    await searchBox(page).fill('ana lima');
    await expect(page.getByText('Filters hide 1 match.')).toBeVisible();
    await button(page, 'Clear filters').click();
    await expect(rows(page)).toHaveCount(2);
    await expect(row(page, '…1111')).toContainText(/Noiva2$/);
    await expect(row(page, '…2222')).toContainText(/Noivo3$/);
  });

  await test.step('a walk-in is offered similar names and free tables, and the phone is checked', async () => {
    await searchBox(page).fill('joaquim de souza');
    await button(page, 'Register as walk-in').click();
    await expect(textbox(page, 'Name')).toHaveValue('Joaquim de Souza');
    await textbox(page, 'Name').fill('Marta Diaz');
    await expect(page.getByRole('button', { name: /^Marta Dias/ })).toBeVisible();
    await textbox(page, 'Name').fill('Joaquim de Souza');
    const freeTables = page.getByRole('radiogroup', { name: 'Tables with free seats' }).getByRole('radio');
    await expect(freeTables).toHaveText(['2 · 7 free']);
    await freeTables.click();
    await textbox(page, 'Phone').fill('9876');
    await button(page, 'Register and check in').click();
    await expect(page.getByText('Type the number with its area code')).toBeVisible();
    await textbox(page, 'Phone').fill('(21) 99876-5432');
    await button(page, 'Register and check in').click();
    await expectCounter(page, 'Present', 4);
    await expect
      .poll(() => producer.guests(eventId))
      .toContainEqual(expect.objectContaining({ name: 'Joaquim de Souza', table: '2', phone: '+5521998765432' }));
  });

  await test.step('three results fit above the keyboard of a small phone', async () => {
    await producer.addGuest(eventId, 'Ana Prado');
    await page.setViewportSize({ width: 360, height: 400 });
    await searchBox(page).fill('ana');
    await expect(rows(page).nth(2)).toBeInViewport({ ratio: 0.95 });
    await button(page, 'Clear search').click();
    await page.setViewportSize(PHONE.viewport);
  });

  await test.step('a long list scrolls to its end', async () => {
    await producer.addGuests(eventId, generateGuests(450, 1));
    await producer.addGuest(eventId, 'Zyla Zweig');
    await expect(async () => {
      await page.getByTestId('guest-rows').hover();
      await page.mouse.wheel(0, 20_000);
      await expect(row(page, 'Zyla Zweig')).toBeInViewport({ ratio: 0.95, timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  });

  await test.step('signing out with unsent work asks first', async () => {
    await page.context().setOffline(true);
    await checkInParty(page, 'Zyla Zweig');
    await expect(page.getByTestId('place-card')).toContainText('Zyla Zweig');
    await button(page, 'Back').click();
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(dialog).toContainText('1 change has not been sent');
    await button(page, 'Sign out anyway').click();
    await expect(button(page, 'Sign in')).toBeVisible();
  });
});

test("a producer manages staff, links and a field's choices", async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const colleague = await server.signUp('Carla');
  const field = { id: randomUUID(), label: 'Wristband', kind: 'choice', options: ['Blue', 'Red', 'Gold'] };
  await producer.apply(eventId, [{ kind: 'field.add', field }]);
  await producer.addGuest(eventId, 'Ana Lima', { values: { [field.id]: 'Blue' } });
  await producer.addGuest(eventId, 'Paulo Reis', { values: { [field.id]: 'Red' } });
  const page = await open(`${path}/manage`, { as: producer, permissions: ['clipboard-read', 'clipboard-write'] });
  const go = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

  await go('Staff');
  await textbox(page, 'Their login').fill(colleague.login);
  await button(page, 'Invite').click();
  await expect(button(page, 'Remove Carla')).toBeVisible();
  await button(page, 'Remove Bruno').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove Bruno')).toBeHidden();
  await button(page, 'Turn on the door link').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  await button(page, 'Turn off the link').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Turn off the link' }).click();
  await expect(page.getByTestId('link')).toBeHidden();
  await button(page, 'Make an invitation link').click();
  await expect(page.getByTestId('link')).toContainText('#');
  await button(page, 'Back').click();

  await go('Share and RSVP');
  await button(page, 'Share with the client').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await expect(page.getByTestId('link')).toHaveText(await page.evaluate(() => navigator.clipboard.readText()));
  await button(page, 'Back').click();

  await go('Custom fields');
  await button(page, 'Edit field: Wristband').click();
  await textbox(page, 'Options, one a line').fill('Navy');
  await button(page, 'Save').click();
  const questions = page.getByRole('radiogroup', { name: 'held by 1 person' });
  await expect(questions).toHaveText([/^"(Blue|Red)"/, /^"(Blue|Red)"/]);
  await questions.filter({ hasText: 'Blue' }).getByRole('radio', { name: 'Navy' }).click();
  await questions.filter({ hasText: 'Red' }).getByRole('radio', { name: 'Leave the field empty' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => Object.fromEntries((await producer.guests(eventId)).map(({ name, values }) => [name, values])))
    .toEqual({ 'Ana Lima': { [field.id]: 'Navy' }, 'Paulo Reis': {} });
});
