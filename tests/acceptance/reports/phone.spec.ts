import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from '../../support/browser';
import { button, checkInParty, expectCounter, textbox } from '../../support/phone';
import { startNight } from './night';

test("check 8: a walk-in shows on the producer's dashboard at once", async ({ server, open }) => {
  const { paula, rita, eventId } = await startNight(server.url);
  const dashboard = await open(`/app/events/${eventId}`, { as: paula });
  await dashboard.getByRole('tab', { name: 'Live' }).click();
  await expect(dashboard.getByText('Nobody has arrived yet')).toBeVisible();
  const door = await open(`/app/events/${eventId}`, { as: rita });
  await expect(dashboard.getByRole('group', { name: 'Rita' })).toContainText('Ready without internet');

  await button(door, 'Walk-in').click();
  await textbox(door, 'Name').fill('Ana');
  await button(door, 'Register and check in').click();
  await expect(dashboard.getByRole('group', { name: /^Ana: / })).toContainText('Served by Rita');
  await expect(dashboard.getByText('Walk-in: Ana').first()).toBeVisible();
  await expect(dashboard.getByText('Live paused')).toHaveCount(0);
  await expectCounter(dashboard, 'Walk-ins', 1);
  await expect(dashboard.getByRole('img', { name: /^\d\d:\d\d.*: 1$/ })).toBeVisible();
  await expectAccessible(dashboard);
});

test('two devices of one user are told apart', async ({ server, open }) => {
  const { paula, rita, eventId } = await startNight(server.url);
  const standing = { readyOffline: true, waiting: 0, state: 'on_shift' };
  for (const deviceId of [randomUUID(), randomUUID()])
    await rita.must('POST', `/events/${eventId}/devices`, { deviceId, ...standing });
  const dashboard = await open(`/app/events/${eventId}`, { as: paula });
  await dashboard.getByRole('tab', { name: 'Live' }).click();
  for (const name of ['Rita (1)', 'Rita (2)']) await expect(dashboard.getByRole('group', { name })).toBeVisible();
});

test('offline, the door is warned that the heads ran out, and the producer settles the bill', async ({
  server,
  open,
}) => {
  const { paula, rita, eventId } = await startNight(server.url);
  const phone = await open(`/app/events/${eventId}`, { as: paula });
  const line = (name: string) => phone.getByRole('group', { name, exact: true });
  await phone.getByRole('tab', { name: 'Manage' }).click();
  await phone.getByRole('button', { name: /^Report/ }).click();
  await button(phone, 'Enter the contract').click();
  await textbox(phone, 'Heads contracted').fill('1');
  await textbox(phone, 'Price per head').fill('180');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Enter an amount')).toBeVisible();
  await textbox(phone, 'Price of an extra').fill('250');
  await button(phone, 'Save').click();
  await expect
    .poll(() => rita.must('GET', `/events/${eventId}/guests`))
    .toMatchObject({ setup: { headsContracted: 1 } });

  const door = await open(`/app/events/${eventId}`, { as: rita });
  await expectCounter(door, 'Not arrived', 4);
  const warning = door.getByText('contracted heads are used').filter({ visible: true });
  await expect(warning).toBeHidden();
  await door.context().setOffline(true);
  await checkInParty(door, 'Álvaro Prado');
  await expect(warning).toBeVisible();
  await door.context().setOffline(false);
  await expect(line('Attended: 2')).toBeVisible();

  await phone.context().setOffline(true);
  await expect(phone.getByText('This device is offline')).toBeVisible();
  await button(phone, 'New deposit or adjustment').click();
  await textbox(phone, 'Amount').fill('100');
  await textbox(phone, 'Reason').fill('Paid by Pix');
  await button(phone, 'Add').click();
  // 180.00 + 0.5 x 250.00 - 100.00
  await expect(line('Amount due: R$205.00').first()).toBeVisible();
  await button(phone, 'Close the statement').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Close anyway' }).click();
  await expect(phone.getByText(/Closed .* by Paula/)).toBeVisible();
  await expectAccessible(phone);

  await phone.context().setOffline(false);
  await expect
    .poll(() => paula.must('GET', `/events/${eventId}/report`))
    .toMatchObject({ statement: { closed: { by: 'Paula' }, bill: { dueCents: 20_500 } } });
  const manager = phone.context().waitForEvent('page');
  await button(phone, 'Open full report').click();
  await expect(await manager).toHaveURL(new RegExp(`/manager/events/${eventId}/report$`));
});
