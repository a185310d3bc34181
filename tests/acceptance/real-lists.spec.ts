import { fileURLToPath } from 'node:url';
import { expect, expectAccessible, test } from '../support/browser';
import { button, checkInParty, expectCounter, searchBox } from '../support/phone';

const fixture = (name) => fileURLToPath(new URL(`../../packages/sheets/fixtures/real-lists/${name}`, import.meta.url));

const LISTS = [
  { file: '16-template-max-acompanhantes.csv', country: 'BR', people: 23, guest: 'Ada Porto', party: 3 },
  { file: '46-invited-by-key-and-count.csv', country: 'US', people: 13, guest: 'Tess Alder', party: 3 },
  // Its column "Guests" may or may not count the member who brings them.
  { file: '70-guests-means-extra-people.tsv', country: 'US', people: 12, guest: 'Owen Dalby', party: 2, orElse: 9 },
];

for (const { file, country, people, guest, party, orElse } of LISTS) {
  test(`${file} reaches the door with ${people} people`, async ({ server, open }) => {
    const producer = await server.signUp('Paula');
    const eventId = await producer.createEvent({ country });
    const desk = await open(`/manager/events/${eventId}/import`, { as: producer });
    const headCount = (count) => desk.getByRole('heading', { name: new RegExp(`^${count} people`) });
    await desk.locator('input[type=file]').setInputFiles(fixture(file));
    await expect(desk.getByRole('table')).toBeVisible({ timeout: 30_000 });
    if (orElse) {
      await expect(desk.getByText('Answer the question below')).toBeVisible();
      await expect(button(desk, 'Import')).toBeDisabled();
      await expectAccessible(desk);
      await desk.getByRole('radio', { name: `${orElse} people` }).check();
      await expect(headCount(orElse)).toBeVisible();
      await desk.getByRole('radio', { name: `${people} people` }).check();
    }
    await expect(headCount(people)).toBeVisible();
    await button(desk, 'Import').click();
    await expect(desk.getByText(`Imported: ${people} new`)).toBeVisible();

    const door = await open(`/app/events/${eventId}`, { as: await producer.hire(eventId, 'Bruno') });
    await expectCounter(door, 'Not arrived', people);
    await searchBox(door).fill(guest);
    await checkInParty(door, guest);
    await expectCounter(door, 'Present', party);
    await expect
      .poll(() => producer.must('GET', `/events/${eventId}/counts`))
      .toMatchObject({ total: people, present: party });
  });
}
