import { RsvpDesk } from '@guestlist/server/testing';
import { generatedSecret } from '../../../apps/server/src/base/database/secrets';
import { expect, expectAccessible, test } from '../../support/browser';

const press = (scope, name: string) => scope.getByRole('button', { name, exact: true }).click();

test('11. RSVP reply', async ({ server, open }) => {
  const desk = await RsvpDesk.open(await server.signUp('Paula'));
  const marina = await desk.invite('Marina Costa', ['Lia Costa']);
  const page = await open(`/app/events/${desk.eventId}/share`, { as: desk.producer });
  const count = (name: string) => page.getByRole('group', { name, exact: true });
  await press(page, 'Rehearse automatic sending');
  await press(page, 'Rehearse: send RSVP to pending');
  await press(page, 'Rehearse with 1');
  await expect(count('Sent')).toContainText('2 people');

  const answer = await page.request.post('/rsvp/inbound', {
    headers: { authorization: `Bearer ${await generatedSecret(server.services.db, 'rsvp-inbound')}` },
    data: { from: marina.phone.slice(1), text: 'sim', messageId: 'wa-123', timestamp: '2025-03-01T18:00:00Z' },
  });
  expect(answer.status()).toBe(200);
  await expect(count('Confirmed')).toContainText(/2 people.*1 party/);
  await page.getByLabel('Find a guest').fill('marina');
  await expect(count('Marina Costa')).toContainText('Confirmed (Rehearsal)');
  await expectAccessible(page);
});

test("the phone settles a reply, and sends from the producer's own WhatsApp", async ({ server, open }) => {
  const desk = await RsvpDesk.open(await server.signUp('Paula'));
  const ana = await desk.invite('Ana Prado', ['Zé Prado']);
  await desk.send();
  await desk.call('POST', '/rehearsal', { partyId: ana.id, text: 'sim, mas só eu' });
  const page = await open(`/app/events/${desk.eventId}/share`, { as: desk.producer });
  await page.context().route('https://api.whatsapp.com/**', (route) => route.fulfill({ body: 'chat' }));
  await page.getByText('sim, mas só eu').click();
  await page.getByRole('radiogroup', { name: 'Ana Prado' }).getByRole('radio', { name: 'Coming', exact: true }).click();
  await page.getByRole('radiogroup', { name: 'Zé Prado' }).getByRole('radio', { name: 'Not coming' }).click();
  await expectAccessible(page);
  await press(page, 'Save answers');
  await expect.poll(() => desk.answers(ana)).toEqual(['confirmed?', 'declined?']);

  await press(page, 'Invite pending guests');
  const opening = page.context().waitForEvent('page');
  await press(page, 'Open WhatsApp');
  await expect(await opening).toHaveURL(
    new RegExp(`^https://api.whatsapp.com/send\\?phone=${ana.phone.slice(1)}&text=`),
  );
  await page.bringToFront();
  await expectAccessible(page);
  await press(page, 'I sent it');
  await expect(page.getByText('Nobody is left')).toBeVisible();
  expect(await desk.answers(ana)).toEqual(['sent', 'sent']);
});
