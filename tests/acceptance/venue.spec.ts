/** A wedding on a farm: the link to home is cut from before the doors open until the morning after. */
import { checkInIntents, everyoneIn } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { expect, expectAccessible, test } from '../support/browser';
import { button, checkInParty, expectCounter, searchBox, textbox } from '../support/phone';
import { startTwoServers } from '../venue/two-servers';

let servers: Awaited<ReturnType<typeof startTwoServers>>;
test.beforeAll(async () => void (servers = await startTwoServers()));
test.afterAll(() => servers.stop());

test('a wedding of 450 with no internet, taken to the venue and brought home', async ({ open }) => {
  test.slow();
  const { uplink, paula, admin, eventId, at } = servers;
  await paula.addGuests(eventId, generateGuests(446, 7));
  const couple = await paula.addGuest(eventId, 'Zuleica Xavier', {}, ['Zeno Xavier']);
  const uncle = await paula.addGuest(eventId, 'Waldyr Kuster');
  await paula.addGuest(eventId, 'Yolanda Quirino');
  const contract = { heads: 400, currency: 'BRL', headCents: 10_000, extraCents: 12_000, staffCents: 0 } as const;
  await paula.apply(eventId, [{ kind: 'contract.edit', contract }]);
  const office = await open(`/manager${at}/staff`, { as: paula });
  const laptop = await open('/manager/', { as: admin });
  const goTo = (page, name) => page.getByRole('link', { name, exact: true }).click();

  await test.step('take the event to the laptop', async () => {
    await goTo(office, 'Take to the venue');
    await button(office, 'Take to the venue').click();
    const link = await textbox(office, 'Link for the laptop').inputValue();
    await button(laptop, 'Bring an event to this laptop').click();
    await textbox(laptop, 'Link for the laptop').fill(link.split('#')[0]!);
    await button(laptop, 'Bring the event').click();
    await expect(laptop.getByText('This is not a venue link.')).toBeVisible();
    await textbox(laptop, 'Link for the laptop').fill(uplink.through(link));
    await button(laptop, 'Bring the event').click();
    await expect(laptop.getByText(/^Ready for the venue: 450 people, as of \d\d:\d\d$/)).toBeVisible();
    await expectAccessible(laptop);
  });

  uplink.isUp = false;
  await expect(laptop.getByText('The doors keep working')).toBeVisible();

  async function scan(code: string, name: string) {
    const phone = await open(await textbox(laptop, code).inputValue());
    await textbox(phone, 'Your name').fill(name);
    await phone.keyboard.press('Enter');
    await expect(searchBox(phone)).toBeVisible();
    return phone;
  }
  const door = await scan('Door link', 'Davi');
  await button(laptop, 'Show a producer’s code').click();
  const producer = await scan('Link for a producer', 'Paula');

  await test.step('the night', async () => {
    await searchBox(door).fill(couple.name);
    await checkInParty(door, couple.name);
    await expectCounter(producer, 'Present', 2);
    await paula.checkIn(eventId, couple.id);
    await paula.checkIn(eventId, uncle.id);
    await paula.addGuest(eventId, 'Prima Tardia');
    await admin.apply(eventId, [{ kind: 'people.delete', personIds: [uncle.id] }]);
    const crowd = (await admin.guests(eventId)).filter(({ id }) => id !== couple.id && id !== uncle.id);
    await admin.apply(eventId, checkInIntents(crowd.flatMap(everyoneIn)));
    await expectCounter(door, 'Present', 449);

    await goTo(laptop, 'RSVP');
    await expect(laptop.getByText('This stays on the main server')).toBeVisible();
    await goTo(laptop, 'Live');
    await expect(laptop.getByText('450 changes waiting')).toBeVisible();
    await expect(laptop.getByRole('main')).toContainText('449');
    const statement = await admin.fetch('GET', `${at}/document?name=statement&format=pdf`);
    expect(await statement.text()).toMatch(/^%PDF-/);
    await goTo(office, 'Report');
    await expect(office.getByText("The venue's laptop has not finished")).toBeVisible();
  });

  await test.step('the morning after', async () => {
    uplink.isUp = true;
    await expectCounter(door, 'Present', 450);
    expect(await admin.must('GET', `${at}/counts`)).toMatchObject({ total: 451, present: 450 });
    await expect(office.getByText('1 change made at the venue was not taken')).toBeVisible();
    for (const page of [office, laptop]) {
      await page.goto(`/manager${at}/venue`);
      await expect(page.getByRole('region', { name: 'Not taken by the main server' })).toContainText(uncle.name);
      await expect(page.getByText('Nothing waiting')).toBeVisible({ timeout: 15_000 });
    }
    await button(laptop, 'Finish').click();
    await expect(laptop.getByRole('dialog')).toContainText('Still on shift: Davi');
    await laptop.getByRole('dialog').getByRole('button', { name: 'Finish' }).click();
    await expect(laptop.getByText('No events yet')).toBeVisible();
    await expect(searchBox(door)).toHaveCount(0);
    await expect(office.getByText('Finished', { exact: true })).toBeVisible({ timeout: 15_000 });
    await button(office, `Dismiss: ${uncle.name}`).click();
    await expect(office.getByText(uncle.name)).toHaveCount(0);
  });

  expect(await paula.must('GET', `${at}/counts`)).toMatchObject({ total: 451, present: 450 });
  expect((await paula.must('GET', `${at}/report`)).caveats).toEqual([]);
  const { entries } = await paula.must('GET', `${at}/attendance`);
  expect(entries.filter(({ personId }) => personId === couple.id)).toMatchObject([
    { by: 'Davi', stands: true },
    { by: 'Paula', stands: false },
  ]);
});
