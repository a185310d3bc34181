import { randomUUID } from 'node:crypto';
import { MockWhatsApp, RsvpDesk, startTestServer } from '@guestlist/server/testing';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, PHONE, test } from '../support/browser';

const region = (page: Page, name: string) => page.getByRole('region', { name });
const press = (scope, name: string) => scope.getByRole('button', { name, exact: true }).click();
const count = (page: Page, state: string) => page.getByRole('group', { name: state, exact: true });

/** Answers for WhatsApp, so that no test ever reaches it. */
const stubWhatsApp = (page: Page) =>
  page.context().route('https://api.whatsapp.com/**', (route) => route.fulfill({ body: 'chat' }));

test('two people send from their own WhatsApp, and only their word counts', async ({ server, open }) => {
  const desk = await RsvpDesk.open(await server.signUp('Paula'));
  const [ana, bia, caio] = [
    await desk.invite('Ana Prado', ['Zé']),
    await desk.invite('Bia Reis'),
    await desk.invite('Caio Luz'),
  ];
  const path = `/manager/events/${desk.eventId}/rsvp`;
  const page = await open(path, { as: desk.producer });
  await stubWhatsApp(page);
  const own = region(page, 'From your own WhatsApp');
  await press(own, 'Invite pending guests');
  await expect(own).toContainText('Olá, Ana Prado!');

  const other = region(
    await open(path, { as: await desk.producer.hire(desk.eventId, 'Otto', 'producer') }),
    'From your own WhatsApp',
  );
  await press(other, 'Invite pending guests');
  await expect(other).toContainText('Olá, Bia Reis!');

  const opening = page.context().waitForEvent('page');
  await own.getByRole('button', { name: 'Open WhatsApp' }).click();
  const chat = await opening;
  await expect(chat).toHaveURL(
    new RegExp(`^https://api.whatsapp.com/send\\?phone=${ana.phone.slice(1)}&text=Ol%C3%A1`),
  );
  await chat.close();
  expect(await desk.answers(ana)).toEqual(['none', 'none']);
  await expectAccessible(page);
  await press(own, 'I sent it');
  await expect(own).toContainText('Olá, Caio Luz!');
  await own.getByLabel('Note').fill('Call on Friday');
  await press(own, 'No answer');
  await press(other, 'Not coming');
  await expect(own).toContainText('Nobody is left');
  await expect(page.getByText('Call on Friday')).toBeVisible();

  await press(region(page, 'Record an answer').getByRole('listitem').filter({ hasText: 'Ana Prado' }), 'Coming');
  await expect(count(page, 'Confirmed')).toContainText(/2\s*people.*1 party/);
  await expect
    .poll(() => Promise.all([ana, bia, caio].map((each) => desk.answers(each))))
    .toEqual([['confirmed', 'confirmed'], ['declined'], ['none']]);
});

test('a rehearsal says what it is, and its unclear reply is settled person by person', async ({ server, open }) => {
  const desk = await RsvpDesk.open(await server.signUp('Paula'));
  const marina = await desk.invite('Marina Costa', ['Lia Costa']);
  await desk.producer.addGuest(desk.eventId, 'No Phone');
  const page = await open(`/manager/events/${desk.eventId}/rsvp`, { as: desk.producer, colorScheme: 'dark' });
  await press(page, 'Rehearse automatic sending');
  await press(page, 'Rehearse: send RSVP to pending');
  await expect(page.getByText('No message is delivered')).toBeVisible();
  await expect(page.getByText('1 guest has no phone')).toBeVisible();
  await press(page, 'Rehearse with 1');
  await expect(page.getByText('these figures are not real')).toBeVisible();

  await page.getByRole('textbox', { name: 'Reply' }).fill('sim, mas só eu');
  await press(page, 'Play the reply');
  const inbox = region(page, 'Inbox');
  await expect(inbox).toContainText('sim, mas só eu');
  await press(inbox.getByRole('group', { name: 'Marina Costa' }), 'Coming');
  await press(inbox.getByRole('group', { name: 'Lia Costa' }), 'Not coming');
  await expectAccessible(page);
  await press(inbox, 'Save answers');
  await expect(inbox).toContainText('wait here');
  expect(await desk.answers(marina)).toEqual(['confirmed?', 'declined?']);

  await page.getByRole('textbox', { name: 'Reply' }).fill('Sim, vou');
  await press(page, 'Play the reply');
  await expect(inbox).toContainText('those answers were kept');
  expect(await desk.answers(marina)).toEqual(['confirmed?', 'declined?']);
  await expect(region(page, 'Still to answer')).toContainText(/Due an invitation: 1.*no phone.*No Phone/);
  await press(page, 'End the rehearsal');
  await expect(count(page, 'Pending')).toContainText(/3\s*people.*2 parties/);
});

test('the Cloud API send needs consent, shows a failure, and brings answers in live', async ({ open }) => {
  const meta = await MockWhatsApp.start();
  const server = await startTestServer({ ...meta.settings, WHATSAPP_DAILY_LIMIT: '3' });
  meta.serverUrl = server.url;
  try {
    const desk = await RsvpDesk.open(await server.signUp('Paula'));
    const [marina, bia] = [await desk.invite('Marina Costa', ['Lia']), await desk.invite('Bia Reis')];
    meta.fates.set(bia.phone, [{ failLater: 131026 }]);
    const page = await open(`/manager/events/${desk.eventId}/rsvp`, { as: desk.producer });
    await press(page, 'Send RSVP to pending');
    await expect(page.getByText('2 guests will get this message')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Send to 2' })).toBeDisabled();
    await page.getByLabel('agreed to get messages').check();
    await press(page, 'Send to 2');
    await expect(page.getByText('WhatsApp cannot reach this number')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Retry the failures');
    await expect(page.getByText('2 sent, 2 delivered, 0 waiting, 0 failed')).toBeVisible();
    await meta.post([{ messages: [meta.message(meta.sentTo(marina.phone)[0], 'Sim! 🎉')] }]);
    await expect(count(page, 'Confirmed')).toContainText(/2\s*people.*1 party/);

    await desk.invite('Late Addition');
    await press(page, 'Send RSVP to pending');
    await expect(page.getByText('WhatsApp allows 3 a day, so 0 can go now')).toBeVisible();
    await page.close();
  } finally {
    await meta.stop();
    await server.stop();
  }
});

test('a guest answers person by person on a light page, and can change their mind', async ({ server, open }) => {
  const desk = await RsvpDesk.open(await server.signUp('Paula'), { venue: 'Solar das Flores' });
  const marina = await desk.invite('Marina <b>Costa</b>', ['Lia Costa', undefined]);
  const field = {
    id: randomUUID(),
    label: 'Restrição alimentar',
    kind: 'choice' as const,
    options: ['Vegana', 'Sem glúten'],
  };
  await desk.producer.apply(desk.eventId, [{ kind: 'field.add', field }]);
  const manager = await open(`/manager/events/${desk.eventId}/rsvp`, { as: desk.producer });
  await manager.getByLabel(field.label).click();
  const { url } = await desk.call<{ url: string }>('GET', `/pages/${marina.id}`);
  await expect
    .poll(async () => (await server.nobody.must('POST', '/rsvp/page', { secret: url.split('#')[1] })).fields)
    .toHaveLength(1);

  const page = await open(url, PHONE);
  const person = (name: string) => page.getByRole('group', { name });
  await person('Marina <b>Costa</b>').getByLabel('Vai', { exact: true }).check();
  expect(await desk.answers(marina)).toEqual(['none', 'none', 'none']);
  await person('Marina').getByLabel(field.label).selectOption('Vegana');
  await press(page, 'Enviar resposta');
  await expect(person('Lia Costa')).toContainText('Diga se esta pessoa vai');
  await person('Lia Costa').getByLabel('Não vai').check();
  await person('Convidado 3').getByLabel('Vai', { exact: true }).check();
  await person('Convidado 3').getByLabel('Nome').fill('Rui Prado');
  await expectAccessible(page);

  await page.context().setOffline(true);
  await press(page, 'Enviar resposta');
  await expect(page.getByText('Sem resposta do servidor')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Enviar resposta');
  await expect(page.getByText('2 pessoas confirmadas')).toBeVisible();
  await expect(count(manager, 'Confirmed')).toContainText(/2\s*people/);
  expect(await desk.producer.guests(desk.eventId)).toMatchObject([
    { values: { [field.id]: 'Vegana' }, companions: [{ rsvp: 'declined' }, { name: 'Rui Prado' }] },
  ]);
  const bytes = await page.evaluate(() =>
    performance
      .getEntries()
      .reduce((sum, entry) => sum + ((entry as PerformanceResourceTiming).decodedBodySize ?? 0), 0),
  );
  expect(bytes).toBeLessThan(150_000);

  await page.reload();
  await press(page, 'Mudar resposta');
  await person('Lia Costa').getByLabel('Vai', { exact: true }).check();
  await press(page, 'Enviar resposta');
  await expect(page.getByText('3 pessoas confirmadas')).toBeVisible();
  await page.goto(`${url.split('#')[0]}#wrong`);
  await expect(page.getByText('Este link não funciona mais')).toBeVisible();
});
