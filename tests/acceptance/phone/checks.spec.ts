/** The specification's acceptance checks, by their numbers. Check 11 is with the RSVP tests. */
import { randomUUID } from 'node:crypto';
import { expect, test } from '../../support/browser';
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

test('1. Empty start', async ({ server, open }) => {
  const page = await open('/app', { as: await server.signUp('Helena') });
  await expect(page.getByText('No events yet')).toBeVisible();
  const [manager] = await Promise.all([page.context().waitForEvent('page'), button(page, 'Create event').click()]);
  await expect(manager).toHaveURL(`${server.url}/manager/events/new`);
});

test('2. Add a guest', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  const page = await open(path, { as: producer });
  await button(page, 'Add guest').click();
  await textbox(page, 'Name').fill('Marina Costa');
  await textbox(page, 'Table').fill('4');
  await button(page, 'Add companion').click();
  await textbox(page, 'Companion 1').fill('Davi Costa');
  await button(page, 'Save').click();
  await expectCounter(page, 'Not arrived', 2);

  await producer.addGuest(eventId, 'Otávio Lima');
  await expect(rows(page)).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'M', exact: true }).click();
  await expect(rows(page)).toHaveText([/Marina Costa \+1 .*4$/]);
});

test('3. Check in all', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', { table: '7' }, ['Lia Reis', 'Rui Reis']);
  const page = await open(path, { as: receptionist });
  await expectCounter(page, 'Present', 0);
  await searchBox(page).fill('paul');
  await checkInParty(page, 'Paulo Reis');

  await expectCounter(page, 'Present', 3);
  await expect(searchBox(page)).toBeFocused();
  await expect(searchBox(page)).toHaveValue('');
  await expect(page.getByTestId('place-card')).toContainText('Table7');
  await row(page, 'Paulo Reis').click();
  await expect(person(page, 'Reis')).toHaveText(Array(3).fill(/Present \d\d:\d\d by Bruno7$/));
});

test('4. Duplicate check-in', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis');
  const [a, b] = [await open(path, { as: receptionist }), await open(path, { as: producer })];
  await checkInParty(a, 'Paulo Reis');
  await expectCounter(b, 'Present', 1);
  await checkInParty(b, 'Paulo Reis');
  await expect(b.getByText(/^Already checked in at \d\d:\d\d by Bruno$/)).toBeVisible();
  expect((await producer.guests(eventId))[0]?.entries).toHaveLength(1);
});

test('5. Companion search', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  await producer.addGuest(eventId, 'Bento Souza');
  const page = await open(path, { as: producer });
  await searchBox(page).fill('lia');
  await expect(rows(page)).toHaveText([/Paulo Reis.*Lia Reis/]);
  await expect(rows(page).getByTestId('match')).toHaveText('Lia');
});

test('6. Custom field search', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis');
  await producer.addGuest(eventId, 'Bento Souza');
  const page = await open(`${path}/fields`, { as: producer });
  await button(page, 'Add field').click();
  await textbox(page, 'Field name').fill('Company');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Guests' }).click();
  await row(page, 'Paulo Reis').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Company').fill('Acme');
  await button(page, 'Save').click();
  await expect(person(page, 'Paulo Reis')).toContainText('Company: Acme');
  await button(page, 'Back').click();
  await searchBox(page).fill('acm');
  await expect(rows(page)).toHaveText([/Paulo Reis.*Company: Acme/]);
});

test('7. Table filter', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  for (const [at, name] of ['Ana', 'Bia', 'Caio', 'Davi'].entries())
    await producer.addGuest(eventId, name, { table: `${at + 1}` });
  const companions = [
    { id: randomUUID(), name: 'Lia', table: '3' },
    { id: randomUUID(), name: 'Rui' },
  ];
  await producer.addGuest(eventId, 'Elisa', { table: '5', companions });
  const page = await open(path, { as: producer });
  await button(page, 'Table').click();
  await radio(page, '3').click();
  await expect(rows(page)).toHaveText([/^Caio.*3$/, /^Elisa.* Lia3$/]);

  await searchBox(page).fill('davi');
  await expect(page.getByText('Filters hide 1 match.')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveText([/^Davi/]);
});

test('8. Walk-in', async ({ server, open }) => {
  const { producer, receptionist, path } = await staffedEvent(server);
  const [door, watching] = [await open(path, { as: receptionist }), await open(path, { as: producer })];
  await searchBox(door).fill('ana');
  await button(door, 'Register as walk-in').click();
  await expect(textbox(door, 'Name')).toHaveValue('Ana');
  await button(door, 'Register and check in').click();
  for (const page of [door, watching]) {
    await expect(row(page, 'Ana')).toContainText('Present');
    await expectCounter(page, 'Walk-ins', 1);
  }
});

test('9. Offline check-in', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis');
  const page = await open(path, { as: receptionist });
  await expect(page.getByText(/^Ready without internet: 1 person, updated \d\d:\d\d$/)).toBeVisible();
  await page.context().setOffline(true);
  await checkInParty(page, 'Paulo Reis');
  await expect(row(page, 'Paulo Reis')).toContainText('pending sync');
  expect((await producer.guests(eventId))[0]?.entries).toHaveLength(0);

  await page.context().setOffline(false);
  await expect(row(page, 'Paulo Reis')).not.toContainText('pending sync');
  expect((await producer.guests(eventId))[0]?.entries).toHaveLength(1);
});

test('10. Delete guest', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  await producer.addGuest(eventId, 'Paulo Reis', {}, ['Lia Reis']);
  await producer.addGuest(eventId, 'Bento Souza');
  const page = await open(path, { as: producer });
  await expectCounter(page, 'Not arrived', 3);
  await row(page, 'Paulo Reis').click();
  await button(page, 'Edit').click();
  await button(page, 'Delete guest').click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveText([/Bento Souza/]);
  await expectCounter(page, 'Not arrived', 1);
});

test('12. Receptionist limits', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const { id } = await producer.addGuest(eventId, 'Paulo Reis');
  const page = await open(`${path}/guest/${id}`, { as: receptionist });
  await expect(row(page, 'Paulo Reis')).toBeVisible();
  await expect(page.getByRole('tab').or(button(page, 'Add guest'))).toHaveCount(0);
  await row(page, 'Paulo Reis').click();
  await expect(button(page, 'Check in all')).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Delete|Correct/ })).toHaveCount(0);
});
