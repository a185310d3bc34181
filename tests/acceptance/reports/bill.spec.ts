import { randomUUID } from 'node:crypto';
import { walkInIntents } from '@guestlist/domain';
import { expect, expectAccessible, test } from '../../support/browser';
import { button, textbox } from '../../support/phone';
import { startNight } from './night';

const contract = { heads: 0, currency: 'BRL', headCents: 0, extraCents: 10_000, staffCents: 0 } as const;
const surcharge = (reason: string) =>
  ({ kind: 'adjustment.add', adjustment: { id: randomUUID(), kind: 'surcharge', cents: 100, reason } }) as const;

test('the morning after: paper marks, who did not come, and slips on the bill', async ({ server, open }) => {
  const { paula, eventId, alvaro } = await startNight(server.url);
  const seats = (['adult', 'child', 'infant'] as const).map((band) => ({ id: randomUUID(), band }));
  await paula.addGuest(eventId, 'Thiago Souza', { companions: seats });
  await paula.apply(eventId, [{ kind: 'contract.edit', contract }, surcharge('Glass'), surcharge('Ice')]);
  const page = await open(`/manager/events/${eventId}/report?tab=paper`, { as: paula });
  const tab = (name: string) => page.getByRole('tab', { name, exact: true }).click();
  const report = () => paula.must('GET', `/events/${eventId}/report`);

  await test.step('ticks follow the paper, and outlast a tab change and a reload', async () => {
    await expect(page.locator('h3:text-is("A") ~ div label')).toContainText([
      alvaro.name,
      'Bia',
      'Bia',
      'Marina',
      'Thiago',
      'Adult',
      'Child',
      'Free',
      'Zé',
    ]);
    await page.getByRole('searchbox', { name: 'Find a name' }).fill('sousa tiago');
    await expect(page.getByRole('heading', { name: 'Similar names' })).toBeVisible();
    await page.getByRole('checkbox', { name: 'Child' }).check();
    await tab('Report');
    await tab('On paper');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
    await page.reload();
    await button(page, 'Mark 1 person as attended').click();
    await button(page, 'Add a walk-in from paper').click();
    await textbox(page, 'Name').fill('Otto');
    await button(page, 'Add as attended').click();
    await expect.poll(report).toMatchObject({ attended: 2, walkIns: 1, onPaper: 2, heads: { used: 1.5 }, curve: [] });
  });

  await test.step('those who did not come are named by answer, on a narrow screen too', async () => {
    await tab('Report');
    await tab('Did not come');
    await expect(page.getByText('Confirmed: 2 · No answer: 5 · Declined: 0')).toBeVisible();
    await page.setViewportSize({ width: 390, height: 844 });
    await expect(page.getByRole('row', { name: /^Álvaro Prado/ })).toContainText('No answer');
    await tab('Who attended');
    const heights = await page
      .getByRole('row', { name: /^Otto/ })
      .getByRole('cell')
      .evaluateAll((cells) => cells.map((cell) => cell.clientHeight));
    expect(Math.max(...heights)).toBeLessThan(30);
    await expectAccessible(page);
    await page.setViewportSize({ width: 1440, height: 900 });
  });

  await test.step('a double click removes one line of the bill, and Undo brings it back, from History too', async () => {
    await tab("Caterer's statement");
    await button(page, 'Remove Glass').dblclick();
    await expect(page.getByRole('definition')).toHaveText('R$151.00');
    await page
      .getByText('Removed from the bill: Glass')
      .locator('xpath=ancestor-or-self::*[.//button][1]')
      .getByRole('button', { name: 'Undo' })
      .click();
    await expect(page.getByRole('definition')).toHaveText('R$152.00');

    await button(page, 'Remove Ice').click();
    await expect.poll(report).toMatchObject({ statement: { bill: { dueCents: 15_100 } } });
    await page.getByRole('link', { name: 'History' }).click();
    await page.getByRole('main').getByRole('button', { name: /^Undo/ }).first().click();
    await expect.poll(report).toMatchObject({ statement: { bill: { dueCents: 15_200 } } });
  });
});

test('on the phone: a trial leaves the bill, the contract follows live data, and closing asks the doors', async ({
  server,
  open,
}) => {
  const { paula, rita, eventId, reportWaiting, ze } = await startNight(server.url);
  const trial = { id: randomUUID(), name: 'Teste', companions: [] };
  await paula.apply(eventId, [{ kind: 'contract.edit', contract }, ...walkInIntents(trial)]);
  const { entries } = await paula.must('GET', `/events/${eventId}/attendance`);
  await paula.apply(eventId, [{ kind: 'people.delete', personIds: [trial.id], seenCheckIns: [entries[0].deviceOpId] }]);
  const phone = await open(`/app/events/${eventId}/report`, { as: paula });
  const due = (amount: string) =>
    expect(phone.getByRole('group', { name: `Amount due: ${amount}` }).last()).toBeVisible();

  await due('R$100.00');
  await button(phone, 'Take off the bill').click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Take off the bill' }).click();
  await due('R$0.00');

  await button(phone, 'Edit the contract').click();
  await textbox(phone, "Price of a supplier's meal").fill('40');
  await paula.apply(eventId, [{ kind: 'contract.edit', contract: { ...contract, extraCents: 20_000 } }]);
  await expect(textbox(phone, 'Price of an extra')).toHaveValue('200.00');
  await button(phone, 'Save').click();

  // Rita's phone was heard a moment ago, and then lost its signal.
  await reportWaiting(0);
  await button(phone, 'Close the statement').click();
  await expect(phone.getByText("Rita's device has not answered yet")).toBeVisible();
  await expect(button(phone, 'Close anyway')).toBeVisible();
  await rita.checkIn(eventId, ze.id);
  await reportWaiting(0);
  await phone.getByRole('dialog').getByRole('button', { name: 'Close the statement' }).click();
  await expect
    .poll(() => paula.must('GET', `/events/${eventId}/report`))
    .toMatchObject({
      statement: { closed: { by: 'Paula' }, bill: { dueCents: 20_000, contract: { staffCents: 4000 } } },
    });
});
