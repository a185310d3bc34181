import { randomUUID } from 'node:crypto';
import { expect, test } from '../../support/browser';
import { button, expectCounter, radio, row, staffedEvent, textbox } from '../../support/phone';

test("an event's line, the latest 20 arrivals, the share sheet, and a number field from start to end", async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId } = await staffedEvent(server);
  const parties = Array.from({ length: 23 }, (_, at) => ({
    id: randomUUID(),
    name: `Guest ${at + 1}`,
    companions: [],
  }));
  await producer.addGuests(eventId, parties);
  for (const { id } of parties.slice(1)) await receptionist.checkIn(eventId, id);
  const page = await open('/app/events', { as: producer });
  const go = (name) => page.getByRole('button', { name }).click();
  const tab = (name) => page.getByRole('tab', { name }).click();
  const values = async () => (await producer.guests(eventId)).flatMap((guest) => Object.values(guest.values));

  await go(/Lia e Rui.*\d{4}.*Casa Vetro.*22\/23/);
  await tab('Live');
  await expect(page.getByText('Served by Bruno')).toHaveCount(20);

  await tab('Manage');
  await go(/^Share and RSVP/);
  await page.evaluate(() => void (navigator.share = async (shared) => void (window.shared = shared)));
  await button(page, 'Share with the client').click();
  await expect.poll(() => page.evaluate(() => window.shared?.url)).toBe(await page.getByTestId('link').textContent());
  await button(page, 'Back').click();

  await go(/^Custom fields/);
  await button(page, 'Add field').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Give the field a name.')).toBeVisible();
  await textbox(page, 'Field name').fill('Cars');
  await radio(page, 'Number').click();
  await button(page, 'Save').click();
  await button(page, 'Edit field: Cars').click();
  await textbox(page, 'Field name').fill('Parking');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await tab('Guests');
  await row(page, 'Not arrived').click();
  await button(page, 'Edit').click();
  await textbox(page, 'Parking').fill('two');
  await button(page, 'Save').click();
  await expect(textbox(page, 'Parking')).toHaveAttribute('aria-invalid', 'true');
  await textbox(page, 'Parking').fill('2');
  await button(page, 'Save').click();
  await expect.poll(values).toEqual(['2']);
  await button(page, 'Back').click();
  await tab('Manage');
  await go(/^Custom fields/);
  await button(page, 'Delete field: Parking').click();
  await button(page, 'Delete field').click();
  await expect.poll(values).toEqual([]);
});

test('with no live channel the list says so, and polls', async ({ server, open }) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const { id } = await producer.addGuest(eventId, 'Lia Prado');
  const page = await open('/app/events', { as: receptionist });
  await page.routeWebSocket(/stream/, (socket) => socket.close());
  await page.clock.install();
  await page.goto(path);
  await expectCounter(page, 'Not arrived', 1);
  await expect(page.getByText('Live paused')).toBeVisible();
  await producer.checkIn(eventId, id);
  await page.clock.fastForward(15_000);
  await expectCounter(page, 'Present', 1);
});
