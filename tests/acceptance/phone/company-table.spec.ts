import { randomUUID } from 'node:crypto';
import { expect, test } from '../../support/browser';
import { button, person, row, staffedEvent, textbox } from '../../support/phone';

test("a company's seats stay in reach under twenty fields, and are named and checked in at once", async ({
  server,
  open,
}) => {
  const { producer, receptionist, eventId, path } = await staffedEvent(server);
  const fields = Array.from({ length: 20 }, (_, at) => ({
    id: randomUUID(),
    label: `Detail ${at + 1}`,
    kind: 'text' as const,
    options: [],
    private: false,
  }));
  await producer.apply(
    eventId,
    fields.map((field) => ({ kind: 'field.add', field })),
  );
  const values = Object.fromEntries(fields.map(({ id }) => [id, 'Gold']));
  await producer.addGuest(eventId, 'Ethan Smith', { values }, Array(10).fill(undefined));
  const page = await open(path, { as: receptionist });
  await row(page, 'Ethan Smith').click();
  await expect(button(page, 'Name this seat').nth(1)).toBeInViewport();
  await button(page, 'Show all 20 details').click();
  await expect(person(page, 'Ethan Smith')).toContainText('Detail 20: Gold');

  await button(page, 'Name this seat').first().click();
  await textbox(page, 'Name').fill('Nina Alvarez');
  await button(page, 'Save and check in').click();
  await expect(person(page, 'Nina Alvarez')).toBeChecked();
  await expect.poll(() => producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ total: 11, present: 1 });
});
