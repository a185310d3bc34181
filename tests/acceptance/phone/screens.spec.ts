import { generateGuests } from '@guestlist/domain/testing';
import { expect, expectAccessible, test } from '../../support/browser';
import { staffedEvent } from '../../support/phone';

test('no screen has a serious axe finding', async ({ server, open }) => {
  const { producer, eventId, path } = await staffedEvent(server);
  await producer.addGuests(eventId, generateGuests(30, 1));
  const details = { table: '12', vip: true, notes: 'Padrinho' };
  const { id } = await producer.addGuest(eventId, 'Abel Reis', details, ['Lia Reis', undefined]);
  await producer.checkIn(eventId, id);
  await producer.must('PUT', `/events/${eventId}/links/door`);
  const page = await open('/app', { as: producer, colorScheme: 'dark', locale: 'pt-BR' });
  const inEvent = ['', `party/${id}`, `guest/${id}`, 'walk-in?name=lia', 'shift', 'manage', 'fields', 'staff', 'share'];
  const outside = ['events', 'settings', 'sign-in', 'join'];
  for (const screen of [...inEvent.map((each) => `${path}/${each}`), ...outside.map((each) => `/app/${each}`)]) {
    await test.step(screen, async () => {
      await page.goto(screen);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByText('Carregando…')).toBeHidden();
      await expectAccessible(page);
    });
  }
});
