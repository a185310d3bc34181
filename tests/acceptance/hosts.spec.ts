import { randomUUID } from 'node:crypto';
import { editIntents } from '@guestlist/domain';
import { expect, expectAccessible, PHONE, test } from '../support/browser';
import { button, card, checkInParty, radio, row, rows, searchBox, textbox } from '../support/phone';

const dialog = (page) => page.getByRole('dialog');
const hostRow = (page, name) => page.getByRole('row').filter({ has: button(page, name) });

async function ball(server, details = {}) {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent({ name: 'Baile de Medicina' });
  const hostId = randomUUID();
  await producer.apply(eventId, [{ kind: 'host.add', host: { id: hostId, name: 'Ana Lima', quota: 4, ...details } }]);
  const { url } = await producer.must('PUT', `/events/${eventId}/hosts/${hostId}/link`);
  await producer.addGuest(eventId, 'Otto Braga', { group: 'Professores' });
  return { producer, eventId, hostId, url };
}

test('a producer makes hosts from a paste and from the groups, and runs them from one table', async ({
  server,
  open,
}) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  await producer.addGuest(eventId, 'Marina Costa', { group: 'Banco Aurora', rsvp: 'confirmed' }, ['Lia', undefined]);
  const page = await open(`/manager/events/${eventId}/hosts`, { as: producer });
  await expect(button(page, 'Add hosts')).toBeVisible();
  await button(page, 'Add hosts').click();
  const lines = Array.from({ length: 40 }, (_, at) => `Formando ${at + 1}\t(51) 99999-00${at + 10}`);
  await page.getByLabel('Hosts, one a line').fill(lines.join('\n'));
  await page.getByLabel('Quota for those without one').fill('15');
  await button(page, 'Add 40 hosts').click();
  await expect(page.getByRole('link', { name: /^Send by WhatsApp/ })).toHaveCount(40);
  const chat = new URL((await page.getByRole('link', { name: 'Send by WhatsApp: Formando 7' }).getAttribute('href'))!);
  expect(chat.searchParams.get('phone')).toBe('5551999990016');

  const host = await open(chat.searchParams.get('text')!.split('\n').at(-1)!, PHONE);
  await button(host, 'Add a guest').click();
  await textbox(host, 'Name').fill('Marina Costa');
  await button(host, 'Save').click();
  await expect(page.getByRole('link', { name: 'Remind by WhatsApp: Formando 7' })).toBeVisible();

  await button(page, 'Add hosts').click();
  await page.getByLabel('Make hosts from').selectOption('group');
  await page.getByLabel('Quota for those without one').fill('2');
  await button(page, 'Add 1 host').click();
  await expect(hostRow(page, 'Banco Aurora')).toContainText('22+1 unnamed11 over');
  await expect(page.getByText('1 person seems to be listed by two hosts')).toBeVisible();
  await expect(page.getByText('1 thing needs your attention')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Select all hosts').check();
  await button(page, 'Change 41 hosts').click();
  await textbox(page, 'Quota').fill('12');
  await button(page, 'Save').click();
  await expect(button(host, '1 of 12')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export links').click()]);
  expect(download.suggestedFilename()).toMatch(/^Hosts.*xlsx$/);

  await button(page, 'Formando 7').click();
  await button(page, 'Revoke link').click();
  await button(page.getByRole('dialog', { name: 'Revoke link' }), 'Revoke link').click();
  await expect(host.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await button(page.getByRole('dialog', { name: 'Formando 7' }), 'Cancel').click();
  await page.getByTitle('Guests of Banco Aurora').click();
  await expect(button(page, 'Host: Banco Aurora')).toBeVisible();
});

test('a host pastes offline, keeps a guest who found no place, substitutes and invites', async ({ server, open }) => {
  const { producer, eventId, hostId, url } = await ball(server);
  const page = await open(url, PHONE);
  await expect(page.getByText('Guests of Ana Lima')).toBeVisible();
  await button(page, 'Add a guest').click();
  await textbox(page, 'Name').fill('Paulo Reis');
  await page.getByLabel('Mobile phone').fill('51 99999-0000');
  await button(page, 'Save').click();
  await expect.poll(async () => (await producer.guests(eventId)).length).toBe(2);

  await page.routeWebSocket(/stream/, (socket) => socket.close());
  await Promise.all([page.waitForResponse(/phone-reader/).then((response) => response.finished()), page.reload()]);
  await page.context().setOffline(true);
  await button(page, 'Paste a list').click();
  await page.getByLabel('Your list').fill('Marina Costa +1\nRui Prado (51) 98888-0000\nBia Nunes');
  await button(page, 'Continue').click();
  await button(page, 'Add 4 people').click();
  await expect(dialog(page).getByRole('alert')).toContainText('There is no place for Bia Nunes');
  await page.getByRole('checkbox', { name: 'Bia Nunes' }).uncheck();
  await button(page, 'Add 3 people').click();
  await expect(button(page, '4 of 4')).toBeVisible();
  const rival = await producer.addGuest(eventId, 'Tia Lena', { hostId });
  await page.context().setOffline(false);
  await expect(page.getByText('Rui Prado · The list is limited to 4 people')).toBeVisible();
  await producer.apply(eventId, editIntents([rival.id], { rsvp: 'declined' }, 999));
  await page.reload();
  await expect(button(page, '3 of 4')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, '4 of 4')).toBeVisible();

  await button(page, 'Paulo Reis').click();
  await textbox(page, 'Name').fill('Davi Melo');
  await expect(page.getByLabel('Another person, in place of Paulo Reis')).toBeChecked();
  await button(page, 'Save').click();
  await button(page, 'Send invitations').click();
  const invitation = page.getByRole('link', { name: 'Send by WhatsApp to Rui Prado' });
  await expect(invitation).toHaveAttribute('href', /\/send\?phone=5551988880000&text=.*Rui%20Prado/);
  await page.context().route('https://api.whatsapp.com/**', (route) => route.fulfill({ body: '' }));
  await invitation.click();
  await expectAccessible(page);
  await button(page, 'I sent it').click();
  await expect(invitation).toHaveText('Send again');
  const davi = (await producer.guests(eventId)).find(({ name }) => name === 'Davi Melo');
  expect([davi.inPlaceOf[0].name, davi.phone]).toEqual(['Paulo Reis', undefined]);
  await expect(page.getByText('Otto Braga')).toHaveCount(0);
});

test("the door finds a host's guests and free places, and those who may watch see a VIP arrive", async ({
  server,
  open,
}) => {
  const { producer, eventId, hostId, url } = await ball(server, { phone: '+5551999990001', seesArrivals: true });
  await producer.addGuest(eventId, 'Marina Costa', { hostId, vip: true, table: '4' });
  await producer.addGuest(eventId, 'Paulo Reis', { hostId, rsvp: 'confirmed' });
  const host = await open(url, PHONE);
  const client = await open((await producer.must('PUT', `/events/${eventId}/links/client`)).url, PHONE);
  const desk = await open(`/manager/events/${eventId}/share`, { as: producer });
  await desk.getByLabel('Show who has arrived').check();
  await desk.getByRole('button', { name: /^Save/ }).click();
  await desk.getByRole('link', { name: 'Live' }).click();
  const door = await open(`/app/events/${eventId}`, { as: await producer.hire(eventId, 'Bruno') });
  await door.context().route('https://api.whatsapp.com/**', (route) => route.fulfill({ body: '' }));

  await searchBox(door).fill('ana lima');
  await expect(row(door, 'Paulo Reis')).toContainText('Host: Ana Lima');
  await expect(rows(door)).toHaveCount(2);
  await checkInParty(door, 'Marina Costa');
  await expect(desk.getByText('VIP arrived: Marina Costa (guest of Ana Lima · Table 4)')).toBeVisible();
  const [chat] = await Promise.all([
    door.context().waitForEvent('page'),
    button(card(door), 'Tell Ana Lima on WhatsApp').click(),
  ]);
  await expect(chat).toHaveURL(/\/send\?phone=5551999990001&text=Marina%20Costa.*Mesa%204/);
  await expect(host.getByRole('alert')).toContainText(/VIP arrived: Marina Costa · \d\d:\d\d · Table 4/);

  await door.getByRole('button', { name: /walk-in/i }).click();
  await textbox(door, 'Name').fill('Davi Melo');
  await radio(door, 'Ana Lima · 2 free').click();
  await button(door, 'Register and check in').click();
  await expect(host.getByRole('heading', { name: '2 of 3 have arrived' })).toBeVisible();
  await expectAccessible(host);
  await client.getByText('Totals by host').click();
  await expect(client.getByRole('row', { name: 'Ana Lima 3 1 0 2' })).toBeVisible();
  expect(await producer.must('GET', `/events/${eventId}/report`)).toMatchObject({
    walkIns: 0,
    byHost: [{ label: 'Ana Lima', people: 3, attended: 2 }, { people: 1 }],
  });
  await button(card(door), 'Undo').click();
  await expect(host.getByRole('heading', { name: '1 of 2 have arrived' })).toBeVisible();
});
