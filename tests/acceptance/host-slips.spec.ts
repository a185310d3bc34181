import { randomUUID } from 'node:crypto';
import { expect, PHONE, test } from '../support/browser';
import { button, expectCounter, row, searchBox, textbox } from '../support/phone';

test("a host's slips take no places, and a list that came late gets in with one tap", async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const hostId = randomUUID();
  await producer.apply(eventId, [{ kind: 'host.add', host: { id: hostId, name: 'Ana Lima', quota: 15 } }]);
  const closeAt = (closesAt) => producer.apply(eventId, [{ kind: 'host.edit', hostId, changes: { closesAt } }]);
  const page = await open((await producer.must('PUT', `/events/${eventId}/hosts/${hostId}/link`)).url, PHONE);

  await button(page, 'Add a guest').click();
  await textbox(page, 'Name').fill('Beto Reis +2');
  await textbox(page, 'Name').press('Enter');
  await expect(page.getByText('That makes 3 people')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, '3 of 15')).toBeVisible();
  await button(page, 'Add a guest').click();
  await textbox(page, 'Name').fill('beto reis');
  await textbox(page, 'Name').press('Enter');
  await expect(page.getByText('beto reis is already on the list')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(async () => (await producer.guests(eventId)).length).toBe(2);

  await page.routeWebSocket(/stream/, (socket) => socket.close());
  await page.reload({ waitUntil: 'networkidle' });
  await page.context().setOffline(true);
  await button(page, 'Paste a list').click();
  await page
    .getByLabel('Your list')
    .fill('Minha lista:\nCamila Duarte\n*Amigos*\nCamila Duarte\n[10/01 21:03] Mãe: Zilda Prado +1');
  await button(page, 'Continue').click();
  await button(page, 'Add 3 people').click();
  await closeAt(Date.now() - 60_000);
  await page.context().setOffline(false);
  await expect(page.getByText('Camila Duarte, Zilda Prado · The list is closed')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(page.getByText('Discard what you typed?')).toBeVisible();
  await closeAt(Date.now() + 600_000);
  await page.reload();
  await expect(button(page, 'Add a guest')).toBeVisible();
  await button(page, 'Try again').dblclick();
  await expect(button(page, '7 of 15')).toBeVisible();

  await producer.addGuest(eventId, 'Camila Duarte');
  const door = await open(`/app/events/${eventId}`, { as: producer });
  await searchBox(door).fill('camila');
  await expect(row(door, 'Guest of Ana Lima')).toHaveCount(1);
  await door.getByRole('button', { name: /walk-in/i }).click();
  await textbox(door, 'Name').fill('Davi Melo +2');
  await button(door, 'Register and check in').click();
  await expectCounter(door, 'Present', 3);
});
