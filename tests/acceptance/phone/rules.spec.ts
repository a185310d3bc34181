import { randomUUID } from 'node:crypto';
import { PASSWORD } from '@guestlist/server/testing';
import { expect, test } from '../../support/browser';
import { button, checkInParty, radio, row, rows, searchBox, staffedEvent, textbox } from '../../support/phone';

test('a sign-in that fails says why and is tried again, and events come in order of date', async ({ server, open }) => {
  const user = await server.signUp('Helena');
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  await user.createEvent({ name: 'Past ball', startsAt: inDays(-9) });
  await user.createEvent({ name: 'Later gala', startsAt: inDays(9) });
  await user.createEvent({ name: 'Sooner wedding', startsAt: inDays(2), venue: 'Casa Vetro' });
  const page = await open('/app/events');
  await textbox(page, 'Login').fill(user.login);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.route('**/session', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Sign-in unavailable, retry');
  await button(page, 'Retry').click();
  await expect(page.getByRole('button', { name: '0/0' })).toHaveText([
    /^Sooner wedding.*Casa Vetro/s,
    /^Later gala/,
    /^Past ball/,
  ]);
});

test('a producer edits every part of a guest, and is told when that overwrites someone', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const colleague = await producer.hire(eventId, 'Carla', 'producer');
  const field = { id: randomUUID(), label: 'Wristband', kind: 'choice', options: ['Blue', 'Red'] };
  await producer.apply(eventId, [{ kind: 'field.add', field }]);
  const { id } = await producer.addGuest(eventId, 'Ana Lima', { table: '1' }, ['Lia Lima']);
  const page = await open(path, { as: producer });
  await row(page, 'Ana Lima').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Name').fill('Ana Lima Reis');
  await colleague.apply(eventId, [{ kind: 'people.edit', personIds: [id], changes: { table: '7' }, seenVersion: 0 }]);
  await textbox(page, 'Table').fill('4');
  await textbox(page, 'Phone').fill('(21) 99876-5432');
  await textbox(page, 'Notes').fill('Wheelchair');
  await textbox(page, 'Table of companion 1').fill('9');
  await radio(page, 'Red').click();
  await radio(page, 'Confirmed').first().click();
  await radio(page, 'Declined').last().click();
  await button(page, 'Save').click();

  await expect(page.getByRole('alert').filter({ hasText: 'Carla' })).toBeVisible();
  const values = { [field.id]: 'Red' };
  expect(await producer.guests(eventId)).toMatchObject([
    {
      name: 'Ana Lima Reis',
      table: '4',
      phone: '+5521998765432',
      notes: 'Wheelchair',
      values,
      rsvp: 'confirmed',
      companions: [{ rsvp: 'declined' }],
    },
  ]);
  await expect(page.getByRole('checkbox', { name: 'Lia Lima' }).getByRole('img')).toHaveText('9');
});

test('the list is found by who served, by "#", and is refreshed by a pull', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  for (const name of ['Álvaro Dias', '3M do Brasil', 'Zilda Reis']) await producer.addGuest(eventId, name);
  const page = await open('/app/events', { as: receptionist });
  // A stream that says nothing, and no clock to poll by: only the pull can bring the change.
  await page.routeWebSocket('**/stream', () => undefined);
  await page.clock.install();
  await page.goto(path);
  await checkInParty(page, 'Zilda Reis');
  await searchBox(page).fill('bruno');
  await expect(rows(page)).toHaveText([/Zilda Reis/]);
  await expect(row(page, 'pending sync')).toBeHidden();
  await searchBox(page).fill('');
  for (const [letter, name] of [
    ['#', /3M do Brasil/],
    ['A', /Álvaro Dias/],
  ]) {
    await page.getByRole('checkbox', { name: letter, exact: true }).click();
    await expect(rows(page)).toHaveText([name]);
  }

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  await producer.addGuest(eventId, 'Ana Nova');
  const touch = await page.context().newCDPSession(page);
  for (const [type, y] of [['touchStart', 400], ['touchMove', 450], ['touchMove', 560], ['touchEnd']])
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
  await expect(row(page, 'Ana Nova')).toBeVisible();
});
