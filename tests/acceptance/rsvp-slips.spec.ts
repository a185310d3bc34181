import { RsvpDesk } from '@guestlist/server/testing';
import type { Locator, Page } from '@playwright/test';
import { expect, PHONE, test } from '../support/browser';

const button = (scope: Page | Locator, name: string) => scope.getByRole('button', { name, exact: true }).first();
const undo = (page: Page, said: string) => button(page.getByRole('alert').filter({ hasText: said }), 'Undo').click();

async function twoParties(producer) {
  const desk = await RsvpDesk.open(producer);
  const [ana, bia] = [await desk.invite('Ana Prado', ['João Luz', 'Lia']), await desk.invite('Bia Reis')];
  const expectAnswers = (...wanted: string[]) =>
    expect
      .poll(() => Promise.all([ana, bia].map(async (each) => (await desk.answers(each)).join(' '))))
      .toEqual(wanted);
  const edit = (id: string, changes: object) =>
    producer.apply(desk.eventId, [{ kind: 'people.edit', personIds: [id], changes, seenVersion: 1e6 }]);
  return { desk, ana, bia, expectAnswers, edit, path: `/manager/events/${desk.eventId}/rsvp` };
}

test('an RSVP action changes only who was meant, says so, and can be undone', async ({ server, open }) => {
  const { desk, ana, expectAnswers, edit, path } = await twoParties(await server.signUp('Paula'));
  const page = await open(path, { as: desk.producer });
  await page.context().route(/wa\.me|whatsapp\.com/, (route) => route.fulfill({ body: 'chat' }));
  const own = page.getByRole('region', { name: 'From your own WhatsApp' });
  const awaited = page.getByRole('region', { name: 'Record an answer' });

  await test.step('the chat opens a number that was corrected while the guest was in hand', async () => {
    await button(own, 'Invite pending guests').click();
    await expect(own).toContainText('Olá, Ana Prado!');
    await edit(ana.id, { phone: '+5521998765432' });
    await expect(own).toContainText('99876-5432');
    const opening = page.context().waitForEvent('page');
    await button(own, 'Open WhatsApp').click();
    await expect(await opening).toHaveURL(/5521998765432/);
    await (await opening).close();
  });

  await test.step('"I sent it", clicked twice, marks one guest, whom Undo puts back in hand', async () => {
    await button(own, 'I sent it').dblclick({ delay: 200 });
    await expect(own).toContainText('Olá, Bia Reis!');
    await expectAnswers('sent sent sent', 'none');
    await undo(page, 'Ana Prado: I sent it');
    await expect(own).toContainText('Olá, Ana Prado!');
    await expectAnswers('none none none', 'none');
    await button(own, 'I sent it').click();
    await expect(own).toContainText('Olá, Bia Reis!');
    await button(own, 'I sent it').click();
    await expect(awaited.getByRole('listitem')).toHaveCount(2);
  });

  await test.step('"Coming", clicked twice, spares the party that slides under the pointer', async () => {
    await button(awaited, 'Coming').dblclick({ delay: 200 });
    await expectAnswers('confirmed confirmed confirmed', 'sent');
    await undo(page, 'Ana Prado and 2 others: Coming');
    await expectAnswers('sent sent sent', 'sent');
  });

  await test.step('a companion who was sought answers alone, and History takes that back', async () => {
    await awaited.getByRole('searchbox').fill('joão');
    await button(awaited, 'Not coming').click();
    await expectAnswers('sent declined sent', 'sent');
    await page.getByRole('link', { name: 'History' }).click();
    await page
      .getByRole('listitem')
      .filter({ hasText: 'João Luz' })
      .first()
      .getByRole('button', { name: 'Undo' })
      .click();
    await expectAnswers('sent sent sent', 'sent');
  });
});

test('"Dismiss", clicked twice, drops one reply, which Undo brings back', async ({ server, open }) => {
  const { desk, ana, bia, expectAnswers, path } = await twoParties(await server.signUp('Paula'));
  await desk.producer.must('POST', '/rsvp/send', { eventId: desk.eventId });
  await expectAnswers('sent? sent? sent?', 'sent?');
  for (const { id } of [ana, bia]) await desk.call('POST', '/rehearsal', { partyId: id, text: 'que horas começa?' });
  const page = await open(path, { as: desk.producer });
  const replies = page.getByRole('region', { name: 'Inbox' }).getByRole('listitem');
  const name = await replies.first().getByRole('heading').textContent();
  await button(replies.first(), 'Dismiss').dblclick({ delay: 200 });
  await expect(replies).toHaveCount(1);
  await undo(page, `Dismissed the reply of ${name}`);
  await expect(replies).toHaveCount(2);
});

test("the guest's page keeps what was chosen, and sends only that", async ({ server, open }) => {
  const { desk, ana, expectAnswers, edit } = await twoParties(await server.signUp('Paula'));
  await edit(ana.id, { rsvp: 'confirmed' });
  const page = await open((await desk.call<{ url: string }>('GET', `/pages/${ana.id}`)).url, PHONE);
  const coming = (name: string) => page.getByRole('group', { name }).getByLabel('Vai', { exact: true });
  await coming('João Luz').check();
  await page.reload();
  await coming('Lia').check();
  await edit(ana.id, { rsvp: 'declined' });
  await button(page, 'Enviar resposta').click();
  await expectAnswers('declined confirmed confirmed', 'none');
});
