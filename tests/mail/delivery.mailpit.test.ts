import { RsvpDesk, startTestServer } from '@guestlist/server/testing';
import { afterAll, expect, test } from 'vitest';
import { startMailpit } from '../support/mailpit';

const mailpit = await startMailpit();
const server = await startTestServer({ ...mailpit.settings, PUBLIC_URL: 'https://guests.example.com' });
afterAll(async () => {
  await server.stop();
  await mailpit.stop();
});
const read = async (path) => (await mailpit.read(path)).json();

test('an invitation reaches Mailpit whole, a scanner changes nothing, and its links answer and unsubscribe', async () => {
  const desk = await RsvpDesk.open(await server.signUp('Paula'), {
    name: 'Conceição & João 💍',
    venue: 'Sítio; Rua 1, 20',
  });
  const guest = await desk.producer.addGuest(desk.eventId, 'Inês D’Ávila', { email: 'ines@example.com' });
  await desk.send('invitation', { channel: 'email' });
  await expect.poll(() => desk.answers(guest), { timeout: 30_000 }).toEqual(['sent']);

  const mail = await read('message/latest');
  expect((await read('messages')).total).toBe(1);
  expect(mail).toMatchObject({
    From: { Name: 'Paula', Address: 'events@example.com' },
    To: [{ Name: 'Inês D’Ávila', Address: 'ines@example.com' }],
    Subject: 'Convite: Conceição & João 💍',
    HTML: expect.stringContaining('Conceição &amp; João'),
    ListUnsubscribe: { Errors: '', HeaderPost: 'List-Unsubscribe=One-Click' },
    Attachments: [{ ContentType: 'text/calendar' }],
  });
  const calendar = await mailpit.read(`message/${mail.ID}/part/${mail.Attachments[0].PartID}`);
  expect(await calendar.text()).toContain('LOCATION:Sítio\\; Rua 1\\, 20');

  const [page, unsubscribe] = mail.Text.match(/https:\S+/g).map((link) => new URL(link));
  for (const { pathname } of [page, unsubscribe]) expect((await fetch(server.url + pathname)).status).toBe(200);
  expect([await desk.answers(guest), await desk.call('GET', '/stops')]).toEqual([['sent'], { stops: [] }]);

  await server.nobody.must('PUT', '/rsvp/page', {
    secret: page.hash.slice(1),
    people: [{ id: guest.id, rsvp: 'confirmed' }],
  });
  await fetch(server.url + new URL(mail.ListUnsubscribe.Links[0]).pathname, {
    method: 'POST',
    body: new URLSearchParams(mail.ListUnsubscribe.HeaderPost),
  });
  expect(await desk.answers(guest)).toEqual(['confirmed']);
  expect((await desk.call('GET', '/stops')).stops).toEqual([{ partyId: guest.id, channel: 'email', by: 'guest' }]);
});
