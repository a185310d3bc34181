import { randomUUID } from 'node:crypto';
import { MailServer, RsvpDesk, startTestServer } from '@guestlist/server/testing';
import { expect, expectAccessible, PHONE, test } from '../support/browser';

const press = (scope, name: string) => scope.getByRole('button', { name, exact: true }).click();

test('a producer words the invitation, tries it, and e-mails it to the guests ticked', async ({ open }) => {
  const smtp = await MailServer.start();
  const server = await startTestServer({ ...smtp.settings, PUBLIC_URL: 'https://guests.example.com' });
  try {
    const desk = await RsvpDesk.open(await server.signUp('Paula'));
    const field = { id: randomUUID(), label: 'Contato', kind: 'text' as const, options: [] };
    await desk.producer.apply(desk.eventId, [{ kind: 'field.add', field }]);
    for (const name of ['Ana', 'Bia']) {
      await desk.producer.addGuest(desk.eventId, `${name} Prado`, { values: { [field.id]: `${name}@example.com` } });
    }
    await desk.invite('Caio Luz');
    const page = await open(`/manager/events/${desk.eventId}/fields`, { as: desk.producer });
    const go = (name: string) => page.getByRole('link', { name, exact: true }).click();
    await press(page, 'Use as their e-mail');
    await expect(page.getByText('is now the guests’ e-mail')).toBeVisible();

    await go('RSVP');
    await go('Edit the messages');
    const text = page.getByLabel('Text', { exact: true });
    const preview = page.getByRole('region', { name: 'Preview' });
    await text.fill('Oi, {nmoe}');
    await expect(page.getByText('{nmoe} stands for nothing')).toBeVisible();
    await text.fill('Venha, ');
    await press(page, '{nome}');
    await page.getByLabel('Who is writing').fill('Lia e Rui');
    await page.getByLabel('As this guest gets it').fill('bia');
    await expect(preview).toContainText(/Venha, Bia Prado.*https:\/\/guests/s);
    await expectAccessible(page);
    await preview.getByText('E-mail', { exact: true }).click();
    await expect(preview).toContainText('From: Lia e Rui');
    await page.getByLabel('Your e-mail').fill('paula@example.com');
    await press(page, 'Send it to me');
    await expect(page.getByText('Sent to paula@example.com')).toBeVisible();
    await press(page, 'Save');

    await go('Guests');
    for (const name of ['Ana Prado', 'Caio Luz']) await page.getByRole('row', { name }).getByRole('checkbox').check();
    await press(page, 'Send a message');
    await press(page, 'E-mail the invitations');
    const mail = page.getByRole('region', { name: 'By e-mail' });
    await mail.getByText('1 guest has no e-mail').click();
    await expect(mail).toContainText(/Venha, Ana Prado.*Caio Luz/s);
    await page.getByLabel('agreed to get messages').check();
    await press(page, 'Send to 1');
    await expect(mail).toContainText('1 sent, 0 waiting, 0 failed');
    expect(smtp.received.flatMap(({ to }) => to)).toEqual(['paula@example.com', 'Ana@example.com']);
    await page.close();
  } finally {
    await server.stop();
    await smtp.stop();
  }
});

for (const [app, path] of [
  ['manager', 'rsvp'],
  ['app', 'share'],
]) {
  test(`in the ${app}, one's own WhatsApp takes one tap a guest of the chosen group, with Undo`, async ({
    server,
    open,
  }) => {
    const desk = await RsvpDesk.open(await server.signUp('Paula'));
    const [ana, bia, caio] = [
      await desk.invite('Ana Prado'),
      await desk.invite('Bia Reis'),
      await desk.invite('Caio Luz'),
    ];
    await desk.producer.apply(desk.eventId, [
      { kind: 'people.edit', personIds: [ana.id, caio.id], changes: { group: 'Noiva' }, seenVersion: 0 },
    ]);
    const page = await open(`/${app}/events/${desk.eventId}/${path}`, { as: desk.producer, ...PHONE });
    await page.context().route('https://api.whatsapp.com/**', (route) => route.fulfill({ body: 'chat' }));
    if (app === 'manager') await page.getByLabel('Send to').selectOption('Group: Noiva');
    else await page.getByText('Group: Noiva').click();
    await press(page, 'Invite pending guests');
    await expect(page.getByText('2 guests are in this round')).toBeVisible();
    // A headless page is never hidden, so the browser's signal is played.
    const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await comeBack();
    const [chat] = await Promise.all([page.context().waitForEvent('page'), press(page, 'Open WhatsApp')]);
    await chat.close();
    expect(await desk.answers(ana)).toEqual(['none']);
    await comeBack();
    await comeBack();
    await expect(page.getByText('Olá, Caio Luz!')).toBeVisible();
    expect(await Promise.all([ana, bia, caio].map((each) => desk.answers(each)))).toEqual([
      ['sent'],
      ['none'],
      ['none'],
    ]);
    await press(page, 'I did not send it to Ana Prado');
    await expect(page.getByText('Olá, Ana Prado!')).toBeVisible();
    await expect.poll(() => desk.answers(ana)).toEqual(['none']);
  });
}
