import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from '../../support/browser';

test('a badge is printed for one person, with their table', async ({ server, open }) => {
  const paula = await server.signUp('Paula');
  const eventId = await paula.createEvent({ name: 'Gala' });
  const person = randomUUID();
  await paula.addGuests(eventId, [
    { id: person, name: 'Érica Reis', table: '2', group: 'Board', companions: [] },
    { id: randomUUID(), name: 'Otto Dias', companions: [] },
  ]);
  const page = await open(`/manager/events/${eventId}/print`, { as: paula });
  await expect(page.getByText('2 people. 1 has no table yet.')).toBeVisible();
  await expectAccessible(page);
  await page.getByPlaceholder('Type a name').fill('erica');
  await page.getByRole('option', { name: 'Érica Reis' }).click();
  await expect(page.getByText('1 person.')).toBeVisible();
  await page.getByLabel('Under the name').selectOption('Table');
  const [request, download] = [page.waitForRequest(/document/), page.waitForEvent('download')];
  await page.getByRole('region', { name: 'Badges' }).getByRole('button').click();
  const asked = Object.fromEntries(new URL((await request).url()).searchParams);
  expect(asked).toEqual({ name: 'badges', person, detail: 'table', sheet: 'pimaco-6183', firstLabel: '1' });
  expect((await download).suggestedFilename()).toBe('Badges - Gala.pdf');
});
