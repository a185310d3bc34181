import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { freshPhone, RsvpDesk } from '../../testing/rsvp-desk';

let skew = 0;
const server = await startTestServer(
  { RSVP_INBOUND_SECRET: 'inbound', PUBLIC_URL: 'https://guests.example.com' },
  { now: () => Date.now() + skew },
);
afterAll(() => server.stop());
const producer = await server.signUp('Paula');

function inbound(phone, text, more = {}, secret = 'inbound') {
  const record = { from: phone.slice(1), text, messageId: randomUUID(), timestamp: '2025-03-01T18:00:00Z', ...more };
  return fetch(`${server.url}/rsvp/inbound`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${secret}` },
    body: JSON.stringify(record),
  });
}

function device(desk, kind = 'invitation') {
  const holderId = randomUUID();
  return {
    take: () => desk.call('POST', '/contacts', { holderId, kind }),
    record: ({ id }, outcome, note?) => desk.call('PUT', `/contacts/${id}`, { holderId, kind, outcome, note }),
  };
}

test('the local provider rehearses: replies need the secret, and an older one never wins', async () => {
  const desk = await RsvpDesk.open(producer);
  const marina = await desk.invite('Marina', ['Lia', undefined], '+5551999990000');
  await producer.addGuest(desk.eventId, 'No Phone');
  const sends = await Promise.all([desk.send(), desk.send()]);
  expect(sends.map(({ queued }) => queued).toSorted((a, b) => Number(a) - Number(b))).toEqual([0, 1]);
  expect(sends[0]).toMatchObject({ skippedNoPhone: 1, rehearsal: true });
  await expect.poll(() => desk.answers(marina)).toEqual(['sent?', 'sent?', 'sent?']);

  expect((await inbound(marina.phone, 'sim', {}, 'a guess')).status).toBe(401);
  expect((await inbound('+555199990000', 'Sim!', { messageId: 'wa-1' })).status).toBe(200);
  expect(await desk.answers(marina)).toEqual(['confirmed?', 'confirmed?', 'confirmed?']);
  await inbound(marina.phone, 'não', { timestamp: '2025-03-01T19:00:00Z' });
  await inbound(marina.phone, 'Sim!', { messageId: 'wa-1' });
  await inbound(marina.phone, 'sim', { timestamp: '2025-03-01T18:30:00Z' });
  expect(await desk.answers(marina)).toEqual(['declined?', 'declined?', 'declined?']);
  expect(await (await inbound(freshPhone(), 'sim')).json()).toEqual({ matched: false });
});

test('nothing in a rehearsal keeps a guest from the real send', async () => {
  const desk = await RsvpDesk.open(producer);
  const [ana, bia] = [await desk.invite('Ana'), await desk.invite('Bia')];
  await desk.send();
  await expect.poll(() => desk.answers(bia)).toEqual(['sent?']);
  await inbound(ana.phone, 'SAIR');
  await desk.call('POST', '/rehearsal', { partyId: bia.id, text: 'não' });
  expect(await desk.send('reminder')).toMatchObject({ queued: 0 });

  const phone = device(desk);
  expect(await phone.take()).toMatchObject({ remaining: 2, contact: { partyId: ana.id } });
  await phone.record(ana, 'sent');
  expect([await desk.answers(ana), await desk.answers(bia)]).toEqual([['sent'], ['none']]);
  expect((await desk.status()).inbox).toEqual([]);
});

test('two devices share the pending guests, and opening WhatsApp is not sending', async () => {
  const desk = await RsvpDesk.open(producer);
  const guests = [];
  for (const name of ['Ana & Zé', 'Bia', 'Caio', 'Davi', 'Eva']) guests.push(await desk.invite(name, ['Plus']));
  const [ana, bia, caio, davi, eva] = guests;
  const [one, two] = [device(desk), device(desk)];
  const { contact } = await one.take();
  const chat = new URL(contact.chatUrl);
  expect(chat.href.split('&')[0]).toBe(`https://api.whatsapp.com/send?phone=${ana.phone.slice(1)}`);
  expect(chat.searchParams.get('text')).toMatch(/^Olá, Ana & Zé!.*https:\/\/guests.example.com\/i\/.{8}#.{22}/s);
  expect((await two.take()).contact.partyId).toBe(bia.id);
  await expect(two.record(ana, 'opened')).rejects.toThrow('contact_taken');
  await one.record(ana, 'opened');
  expect(await desk.answers(ana)).toEqual(['none', 'none']);

  await two.record(bia, 'confirmed');
  await two.record(caio, 'no_answer', 'Call on Friday');
  await two.record(davi, 'stop');
  await two.record(eva, 'sent');
  expect(await two.take()).toMatchObject({ remaining: 0 });
  expect(await device(desk, 'reminder').take()).toMatchObject({ remaining: 0 });
  expect(await desk.answers(bia)).toEqual(['confirmed', 'confirmed']);
  expect((await desk.status()).notes).toMatchObject([{ partyId: caio.id, note: 'Call on Friday', by: 'Paula' }]);

  skew = 31 * 60_000;
  expect((await two.take()).contact).toMatchObject({ partyId: ana.id, earlier: { outcome: 'opened', by: 'Paula' } });
  skew = 0;
});

test("a guest's page shows and changes only their own party, until the closing date", async () => {
  const desk = await RsvpDesk.open(producer);
  const { eventId } = desk;
  const [diet, budget] = [randomUUID(), randomUUID()];
  const marina = await desk.invite('Marina', ['Lia', undefined]);
  const other = await desk.invite('Other');
  const edit = (changes) => ({ kind: 'people.edit' as const, personIds: [marina.id], changes, seenVersion: 99 });
  await producer.apply(eventId, [
    { kind: 'field.add', field: { id: diet, label: 'Diet', kind: 'choice', options: ['Vegan'], asked: true } },
    { kind: 'field.add', field: { id: budget, label: 'Gift', kind: 'text', options: [] } },
    edit({ notes: 'hidden note', values: { [budget]: 'hidden value' } }),
  ]);
  const secret = String((await desk.call('GET', `/pages/${marina.id}`)).url).split('#')[1];
  const read = (key = secret) => server.nobody.send('POST', '/rsvp/page', { secret: key });
  const answer = (...people) => server.nobody.send('PUT', '/rsvp/page', { secret, people });
  const [lia, seat] = marina.companions;

  expect(JSON.stringify(await read())).not.toMatch(/hidden|Gift|\+55/);
  expect(await desk.answers(marina)).toEqual(['none', 'none', 'none']);
  expect((await read(`${secret.slice(0, -3)}AAA`)).status).toBe(404);
  const yes = { id: marina.id, rsvp: 'confirmed' };
  for (const wrong of [
    { id: other.id, rsvp: 'declined' },
    { id: lia.id, rsvp: 'confirmed', name: 'Someone Else' },
    { id: lia.id, rsvp: 'confirmed', values: { [budget]: 'x' } },
    { id: lia.id, rsvp: 'confirmed', values: { [diet]: 'Not offered' } },
  ]) {
    expect((await answer(yes, wrong)).status).toBe(409);
  }
  expect(await desk.answers(marina)).toEqual(['none', 'none', 'none']);

  await answer(yes, { id: lia.id, rsvp: 'declined' }, { id: seat.id, rsvp: 'confirmed', name: 'Rui' });
  const changed = await answer({ id: seat.id, rsvp: 'confirmed', name: 'Ruy', values: { [diet]: 'Vegan' } });
  expect(changed.body.people[2]).toMatchObject({ name: 'Ruy', values: { [diet]: 'Vegan' } });
  expect(await desk.answers(marina)).toEqual(['confirmed', 'declined', 'confirmed']);
  await producer.must('POST', `/events/${eventId}/people/${lia.id}/erasure`);
  expect((await answer(yes, { id: lia.id, rsvp: 'confirmed' })).status).toBe(200);

  await producer.apply(eventId, [{ kind: 'event.edit', changes: { rsvpClosesAt: Date.now() - 1 } }]);
  expect(await answer(yes)).toMatchObject({ status: 409, body: { code: 'answers_closed' } });
  expect((await read()).body.open).toBe(false);
  await expect(desk.send()).rejects.toThrow('rsvp_closed');
  await producer.apply(eventId, [edit({ phone: freshPhone() })]);
  expect((await read()).status).toBe(404);
});
