import type { Changes } from '@guestlist/domain';
import { expect, expectAccessible, test } from '../../support/browser';

test('a producer tries the sample, then edits, duplicates, archives and deletes events', async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const page = await open('/manager/', { as: producer });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const goTo = (name: string) => page.getByRole('link', { name, exact: true }).click();
  const setupOnServer = async () => {
    const eventId = /events\/([^/]+)/.exec(page.url())?.[1];
    return (await producer.must<Changes>('GET', `/events/${eventId}/guests`)).setup;
  };

  await test.step('the sample is an ordinary event', async () => {
    // Axe passes over text that is exactly the colour of its ground.
    const create = page.getByRole('link', { name: 'Create event' });
    await expect(create).not.toHaveCSS(
      'color',
      await create.evaluate((link) => getComputedStyle(link).backgroundColor),
    );
    await button('Try a sample event').click();
    await expect(page.getByTestId('count-total')).toContainText('120');
    await expect.poll(async () => (await setupOnServer())?.tables.length).toBe(13);
  });

  await test.step('details are edited in the time zone of the event', async () => {
    await goTo('Settings');
    await page.getByLabel('Event name').fill('Gala');
    await page.getByLabel('Venue', { exact: true }).clear();
    await page.getByLabel('Starts').fill('2040-05-05T20:00');
    await page.getByLabel('Ends').fill('2040-05-05T19:00');
    await page.getByLabel('Time zone').selectOption({ label: 'Lisbon · Western European Time' });
    await page.getByLabel('Country').selectOption('Portugal');
    await page.getByLabel('Language').selectOption('pt-BR');
    await button('Save').click();
    await expect(page.getByLabel('Ends')).toHaveAccessibleDescription(/The end must be after the start/);
    await expectAccessible(page);
    await page.getByLabel('Ends').fill('2040-05-06T02:00');
    await button('Save').click();
    await expect.poll(setupOnServer).toMatchObject({
      name: 'Gala',
      startsAt: Date.parse('2040-05-05T19:00Z'),
      endsAt: Date.parse('2040-05-06T01:00Z'),
      timeZone: 'Europe/Lisbon',
      country: 'PT',
      language: 'pt-BR',
    });
    expect((await setupOnServer())?.venue).toBeUndefined();
  });

  await test.step('a duplicate has the fields and tables, and no guests', async () => {
    await button('Duplicate').click();
    await expect(page.getByRole('heading', { name: 'New event' })).toBeVisible();
    await page.getByLabel('Event name').fill('Gala II');
    await button('Create event').click();
    await expect(page.getByLabel('Starts')).toHaveAccessibleDescription(/Give the date and time/);
    await page.getByLabel('Starts').fill('2041-05-05T20:00');
    await button('Create event').click();
    await expect(page.getByText('No guests yet')).toBeVisible();
    const copy = await setupOnServer();
    expect(copy).toMatchObject({ name: 'Gala II', country: 'PT', fields: [{ label: 'Diet' }] });
    expect(copy?.tables).toHaveLength(13);
  });

  await test.step('an archived event is listed apart', async () => {
    await goTo('Settings');
    await button('Archive').click();
    await goTo('Events');
    await expect(page.getByRole('region', { name: 'Archived' }).getByRole('link')).toHaveText([/Gala II/]);
    await expectAccessible(page);
  });

  await test.step('deleting asks for the name', async () => {
    await page.getByRole('link', { name: /Gala II/ }).click();
    await goTo('Settings');
    await button('Delete event').click();
    await expect(button('Delete for good')).toBeDisabled();
    await page.getByLabel('Type "Gala II" to confirm').fill('Gala II');
    await button('Delete for good').click();
    await expect(page.getByRole('listitem').getByRole('heading')).toHaveText(['Gala']);
  });
});

test("a new event is in the country of the browser's time zone, and takes the example party", async ({
  server,
  open,
}) => {
  const page = await open('/manager/', { as: await server.signUp('Paula'), timezoneId: 'America/New_York' });
  await page.getByRole('link', { name: 'Create event' }).click();
  await expect(page.getByLabel('Country')).toHaveValue('US');
  await page.getByLabel('Event name').fill('Gala');
  await page.getByLabel('Starts').fill('2040-05-05T20:00');
  await page.getByRole('button', { name: 'Create event' }).click();
  const line = page.getByRole('textbox', { name: 'Add a party' });
  await line.fill((await line.getAttribute('placeholder'))!.replace('Add a party: ', ''));
  await line.press('Enter');
  await expect(page.getByRole('gridcell', { name: '(212) 555-0123' })).toBeVisible();
});
