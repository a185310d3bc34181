import { randomUUID } from 'node:crypto';
import type { TestServer } from '@guestlist/server/testing';
import { expect, expectAccessible, test } from '../../support/browser';

/** A seat used at two doors, a deleted guest who came, and a check-in handed in by someone who was removed. */
async function troubledEvent(server: TestServer) {
  const producer = await server.signUp('Paula');
  const eventId = await producer.createEvent();
  const carla = await producer.addGuest(eventId, 'Carla Prado', {}, [undefined, undefined]);
  const hugo = await producer.addGuest(eventId, 'Hugo Reis');
  const [rita, bruno] = [await producer.hire(eventId, 'Rita'), await producer.admitByLink(eventId, 'door', 'Bruno')];
  for (const door of [rita, bruno]) await door.checkIn(eventId, carla.companions[0].id);
  await producer.apply(eventId, [{ kind: 'people.delete', personIds: [hugo.id] }]);
  await rita.checkIn(eventId, hugo.id);
  const { receipt } = await bruno.must('GET', `/events/${eventId}/guests`);
  await producer.must('DELETE', `/events/${eventId}/staff/${bruno.id}`);
  const checkIn = { kind: 'attendance', deviceOpId: randomUUID(), at: Date.now(), personId: carla.id, action: 'in' };
  await server.nobody.must('POST', '/hand-ins', { secret: receipt, operations: [checkIn] });
  return { producer, eventId };
}

for (const [frontEnd, pathOf] of Object.entries({
  manager: (eventId: string) => `/manager/events/${eventId}/settings`,
  phone: (eventId: string) => `/app/events/${eventId}`,
})) {
  test(`the producer settles a seat, a revival and a hand-in in the ${frontEnd}`, async ({ open, server }) => {
    const { producer, eventId } = await troubledEvent(server);
    const page = await open(pathOf(eventId), { as: producer });
    const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
    await expect(page.getByText('3 things need your attention')).toBeVisible();
    await press('Review');
    await expect(page.getByText('Hugo Reis is back on the list')).toBeVisible();
    await press('Reject');
    await expect(page.getByText('Rejected work never counts')).toBeVisible();
    await expectAccessible(page);
    await press('Cancel');
    for (const choice of ['Accept', 'Two people', 'Keep on the list']) await press(choice);
    await expect(page.getByText('Nothing to decide.')).toBeVisible();
    const counts = () => producer.must('GET', `/events/${eventId}/counts`);
    await expect.poll(counts).toMatchObject({ total: 4, present: 4, walkIns: 0 });
  });

  test(`the producer settles a party's seats at once, or one by one, in the ${frontEnd}`, async ({ open, server }) => {
    const producer = await server.signUp('Paula');
    const eventId = await producer.createEvent();
    const doors = [await producer.hire(eventId, 'Rita'), await producer.hire(eventId, 'Bruno')];
    async function admitTwice(name: string, seats: number, used: number) {
      const { companions } = await producer.addGuest(eventId, name, {}, Array.from({ length: seats }));
      for (const door of doors) for (const { id } of companions.slice(0, used)) await door.checkIn(eventId, id);
    }
    const report = () => producer.must('GET', `/events/${eventId}/report`);
    await admitTwice('Acme', 13, 10);
    expect(await report()).toMatchObject({ provisional: true, caveats: [{ kind: 'disputed_seats', count: 10 }] });

    const page = await open(pathOf(eventId), { as: producer });
    const button = (name: string) => page.getByRole('button', { name, exact: true });
    await button('Review').click();
    await button('10 more people').click();
    await expect(page.getByText("Acme's party: 10 more people")).toBeVisible();
    await button('Undo').click();
    await expect
      .poll(() => producer.must('GET', `/events/${eventId}/counts`))
      .toMatchObject({ total: 14, present: 10 });
    await button('10 more people').click();
    await expect(page.getByText('Nothing to decide.')).toBeVisible();

    await admitTwice('Bravo', 2, 2);
    await expect(button('2 more people')).toBeVisible();
    await button('One by one').click();
    await button('Two people').first().click();
    await expect(button('Same person')).toHaveCount(1);
    await button('Same person').click();
    await expect.poll(async () => (await report()).caveats.map(({ kind }) => kind)).not.toContain('disputed_seats');
    expect(await producer.must('GET', `/events/${eventId}/counts`)).toMatchObject({ present: 23, walkIns: 8 });
  });
}
