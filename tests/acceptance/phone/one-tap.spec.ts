import { randomUUID } from 'node:crypto';
import { generateGuests } from '@guestlist/domain/testing';
import { expect, expectAccessible, test } from '../../support/browser';
import {
  button,
  card,
  expectCounter,
  person,
  radio,
  row,
  rows,
  searchBox,
  staffedEvent,
  textbox,
} from '../../support/phone';

const companion = (name, details = {}) => ({ id: randomUUID(), name, ...details });

test('one tap admits the person sought, and the main button says whom it admits', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const companions = [companion('Lia Reis', { table: '9' }), companion('Rui Reis', { rsvp: 'declined' })];
  await producer.addGuest(eventId, 'Paulo Reis', { table: '7', rsvp: 'confirmed', companions });
  const colleagues = Array.from({ length: 15 }, (_, at) =>
    companion(`Colega ${at + 1}`, { table: `${21 + (at % 5)}` }),
  );
  await producer.addGuest(eventId, 'Ethan Smith', {
    table: '2',
    companions: [...colleagues, companion('Nina Alvarez')],
  });
  const page = await open(path, { as: receptionist });

  await test.step("the row's box admits one, and the card offers those expected with them", async () => {
    await expect(row(page, 'Paulo Reis')).toContainText('1 confirmed, 1 declined');
    await searchBox(page).fill('lia');
    await searchBox(page).press('Enter');
    await searchBox(page).press('Enter');
    await button(page, 'Check in Lia Reis').tap();
    await expect(card(page)).toContainText(/Checked inLia Reis.*Table9/);
    await expect(searchBox(page)).toHaveValue('');
    await expect(searchBox(page)).toBeFocused();
    await expectCounter(page, 'Present', 1);
    await expectAccessible(page);
    await button(page, 'Also check in Paulo Reis').click();
    await expectCounter(page, 'Present', 2);
    await button(page, 'Undo').click();
    await expect(page.getByText('Check-in undone: Paulo Reis, Lia Reis.')).toBeVisible();
    await expectCounter(page, 'Present', 0);
  });

  await test.step('the main button leaves out whoever declined, and a second check-in is refused', async () => {
    await row(page, 'Paulo Reis').click();
    await expect(button(page, 'Check in all')).toBeVisible();
    await button(page, 'Check in Paulo Reis, Lia Reis').click();
    await expect(row(page, 'Paulo Reis')).toContainText('2 of 3 in');
    await button(page, 'Check in Paulo Reis').click();
    await expect(page.getByText(/^Already checked in at \d\d:\d\d by Bruno$/)).toBeVisible();
    await button(page, 'Close').click();
  });

  await test.step('in a party of 17 the one sought comes first, and is admitted alone', async () => {
    await searchBox(page).fill('nina');
    await row(page, 'Ethan Smith').click();
    await expect(page.getByRole('checkbox').first()).toContainText('Nina Alvarez');
    await button(page, 'Check in Nina Alvarez').click();
    await expectCounter(page, 'Present', 3);
    await row(page, 'Ethan Smith').click();
    await button(page, 'Check in all').click();
    await expect(card(page).getByText('Colega 5, Colega 10, Colega 15: Table 25')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the RSVP is a filter', async () => {
    await button(page, 'Filters').click();
    await radio(page, 'Declined').click();
    await button(page, 'Done').click();
    await expect(rows(page)).toHaveText([/^Paulo Reis.*Declined · Rui Reis7$/]);
  });
});

test("a row's box ignores a drag and a pocket", async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Ana Lima');
  await producer.addGuest(eventId, 'Bento Souza');
  const page = await open('/app/events', { as: receptionist });
  await page.clock.install();
  await page.goto(path);
  const { x, y } = (await button(page, 'Check in Ana Lima').boundingBox())!;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + 20, y: y + 10 + offset })),
    });

  await touch('touchStart', 0);
  await touch('touchMove', 35);
  await touch('touchEnd');
  await touch('touchStart', 0, 300);
  await touch('touchEnd');
  await touch('touchStart', 0);
  await touch('touchEnd');
  await page.clock.fastForward(2000);
  await page.clock.resume();
  await button(page, 'Check in Bento Souza').tap();
  await expect(card(page)).toContainText('Bento Souza');
  await expectCounter(page, 'Present', 1);
});

test('a keyboard does the same, and a tablet shows list and party side by side', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const names = Array.from('ABCDEFGHIJKLMNOPQRST', (letter) => `Ana ${letter}lves`);
  await producer.addGuests(
    eventId,
    names.map((name) => ({ ...companion(name), companions: [] })),
  );
  await producer.addGuest(eventId, 'Paulo Reis', { table: '7' }, ['Lia Reis']);
  const tablet = { viewport: { width: 1024, height: 768 }, hasTouch: false, isMobile: false };
  const page = await open(path, { as: receptionist, ...tablet });

  await searchBox(page).fill('ana');
  for (const key of [...Array(15).fill('ArrowDown'), 'ArrowUp']) await page.keyboard.press(key);
  await expect(row(page, 'Ana Nlves')).toBeInViewport({ ratio: 0.95 });
  await page.keyboard.press('Enter');
  await expect(card(page)).toContainText('Ana Nlves');

  await page.keyboard.type('lia');
  await row(page, 'Paulo Reis').click();
  await expect(person(page, 'Reis')).toHaveText([/^Lia/, /^Paulo/]);
  await expect(row(page, 'Paulo Reis')).toBeInViewport();
  await button(page, 'Check in all').click();
  await expect(card(page)).toContainText(/2 checked inLia Reis.*Table7/);
  await expect(searchBox(page)).toBeFocused();
  await expectCounter(page, 'Present', 3);
});

test('rows keep their room on small phones, and a form keeps its button above the keyboard', async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuests(eventId, generateGuests(40, 1));
  await producer.addGuest(eventId, 'Aarão Abreu', { table: '7' }, ['Lia Abreu']);
  await expect(rows(await open(path, { as: producer })).nth(7)).toBeInViewport({ ratio: 0.95 });

  const page = await open(path, { as: receptionist, locale: 'pt-BR', viewport: { width: 360, height: 640 } });
  await expect(page.getByText(/^Funciona sem internet/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Ao vivo pausado/)).toBeVisible();
  await button(page, 'Check-in de Aarão Abreu').click();
  await expect(button(page, 'Check-in também de Lia Abreu')).toBeInViewport({ ratio: 1 });
  await expect(rows(page).nth(2)).toBeInViewport({ ratio: 0.8 });

  await searchBox(page).fill('21 99876-5432');
  await button(page, 'Cadastrar como extra').click();
  await expect(textbox(page, 'Nome')).toHaveValue('');
  await expect(textbox(page, 'Telefone')).toHaveValue('21 99876-5432');
  // What Safari does for its keyboard: the window keeps its size, and only the visual viewport shrinks.
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 340 });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const register = button(page, 'Cadastrar e fazer check-in');
  await expect.poll(() => register.evaluate((each) => each.getBoundingClientRect().bottom)).toBeLessThanOrEqual(340);
  await page.context().setOffline(false);
  await textbox(page, 'Nome').fill('Zeca');
  await register.click();
  await expect
    .poll(() => producer.guests(eventId))
    .toContainEqual(expect.objectContaining({ name: 'Zeca', phone: '+5521998765432' }));
});
