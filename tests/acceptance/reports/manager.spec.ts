import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { checkInIntents, walkInIntents } from '@guestlist/domain';
import { expect, expectAccessible, test } from '../../support/browser';
import { startNight } from './night';

test('the producer follows the night in the manager, and settles the bill', async ({ server, open }) => {
  const { paula, rita, eventId, alvaro, bia, ze, reportWaiting } = await startNight(server.url);
  await reportWaiting(3);
  const page = await open(`/manager/events/${eventId}/live`, { as: paula });
  const region = (name: string) => page.getByRole('region', { name, exact: true });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const confirm = (name: string) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  const row = (table: string, name: string) => page.getByRole('table', { name: table }).getByRole('row', { name });

  await test.step('live', async () => {
    await expect(region('Door devices')).toContainText(/Rita.*3 changes waiting.*Ready without internet/);
    await expect(region('Confirmed and still missing')).toContainText(/Marina Costa.*Zé Lima/);
    await rita.checkIn(eventId, alvaro.id);
    await expect(page.getByText('VIP arrived: Álvaro Prado')).toBeVisible();
    await rita.checkIn(eventId, bia.id);
    const walkIn = { id: randomUUID(), name: 'Marina Costa', authorisedBy: 'The bride', companions: [] };
    await rita.apply(eventId, walkInIntents(walkIn));
    await expect(page.getByText('Walk-in: Marina Costa')).toBeVisible();
    await expect(region('Latest arrivals').getByRole('listitem').first()).toContainText(/Marina Costa.*Served by Rita/);
    await expect(region('Arrivals by table').getByRole('listitem')).toHaveText(['2 2 of 2', '10 0 of 1']);
    await expectAccessible(page);
  });

  await test.step('provisional until the phone is written off and the look-alike is reviewed', async () => {
    await page.getByRole('link', { name: 'Report' }).click();
    await expect(page.getByText("Rita's device had 3 unsent changes")).toBeVisible();
    await expect(row('Who attended', 'Bia Prado')).toContainText(/Rita.*Paula.*With Álvaro Prado/);
    await expectAccessible(page);
    await button('Write off').click();
    await confirm('Write off');
    await button('Someone else').click();
    await expect(page.getByText('Provisional')).toBeHidden();
  });

  await test.step('the statement', async () => {
    await page.getByRole('tab', { name: "Caterer's statement" }).click();
    await page.getByLabel('Heads contracted').fill('2');
    await page.getByLabel('Price per head').fill('180');
    await page.getByLabel('Price of an extra').fill('lots');
    await button('Save').click();
    await expect(page.getByText('Enter an amount')).toBeVisible();
    await page.getByLabel('Price of an extra').fill('250,50');
    await button('Save').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('100');
    await page.getByLabel('Reason').fill('Paid by Pix');
    await button('Add').click();
    // 2 x 180.00 + 0.5 x 250.50 - 100.00
    await expect(row('Amount', 'Amount due')).toContainText('R$385.25');
    await expect(row('Walk-ins', 'Marina Costa')).toContainText(/Rita.*The bride/);
    await expectAccessible(page);
    await button('Close the statement').click();
    await confirm('Close the statement');
    await expect(page.getByText(/^Closed .* by Paula$/)).toBeVisible();
  });

  await test.step('a paper mark next day is an amendment', async () => {
    await page.getByRole('tab', { name: 'On paper' }).click();
    await page.getByRole('checkbox', { name: ze.name }).check();
    await expectAccessible(page);
    await button('Mark 1 person as attended').click();
    await page.getByRole('tab', { name: "Caterer's statement" }).click();
    await expect(page.getByRole('definition')).toHaveText('R$635.75');
    await expect(row('Amount', 'Due at closing')).toContainText('R$385.25');
    await expect(row('Amendment', 'Amount due')).toContainText('R$635.75');
    await expect(row('Checked in after closing', ze.name)).toContainText('On paper');
    const download = page.waitForEvent('download');
    await button("Caterer's statement: download PDF").click();
    expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
    expect(await paula.must('GET', `/events/${eventId}/report`)).toMatchObject({
      attended: 4,
      provisional: false,
      statement: { bill: { dueCents: 38_525 }, amendment: { bill: { dueCents: 63_575 } } },
    });
  });
});

test("a gala's doors, unnamed seats and fields do not bury what matters", async ({ server, open }) => {
  const { paula, rita, eventId } = await startNight(server.url);
  const [meal, tier] = [randomUUID(), randomUUID()];
  await paula.apply(eventId, [
    { kind: 'field.add', field: { id: meal, label: 'Meal', kind: 'choice', options: ['Fish'] } },
    { kind: 'field.add', field: { id: tier, label: 'Tier', kind: 'choice', options: ['Gold'] } },
  ]);
  const values = { [meal]: 'Fish', [tier]: 'Gold' };
  const host = await paula.addGuest(eventId, 'Ethan Smith', { vip: true, values }, Array(10).fill(undefined));
  const page = await open(`/manager/events/${eventId}/live`, { as: paula });
  const lines = (name: string) => page.getByRole('region', { name }).getByRole('listitem');
  await expect(lines('Confirmed and still missing')).toHaveCount(2);
  for (let door = 1; door <= 8; door++) {
    const deviceId = `00000000-0000-4000-8000-00000000000${door}`;
    const waiting = door === 7 ? 3 : 0;
    await rita.must('POST', `/events/${eventId}/devices`, { deviceId, readyOffline: true, waiting, state: 'on_shift' });
  }
  await expect(lines('Door devices').first()).toContainText(/Rita \(7\).*3 changes waiting/);
  await expect(lines('Door devices')).toHaveCount(6);

  const at = Date.now();
  const checkIns = checkInIntents([host, ...host.companions].map(({ id }) => ({ id, entries: [] })));
  await rita.apply(
    eventId,
    checkIns.map((intent) => ({ ...intent, at })),
  );
  await expect(page.getByText('VIP arrived: Ethan Smith and 10 more')).toBeVisible();
  await expect(lines('Latest arrivals')).toHaveText([/^Companion of Ethan Smith × 10/, /^Ethan Smith/]);

  await page.getByRole('link', { name: 'Report' }).click();
  await expect(page.getByText("Rita (7)'s device had 3 unsent changes")).toBeVisible();
  await page.getByRole('tab', { name: 'By custom field' }).click();
  await page.getByRole('combobox', { name: 'Field' }).selectOption('By Tier');
  await expect(page.getByRole('table', { name: 'By Tier' })).toContainText('Gold');
  await expectAccessible(page);
});
