import { randomUUID } from 'node:crypto';
import { editIntents } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { MockWhatsApp } from '../../testing/mock-whatsapp';
import { freshPhone, RsvpDesk } from '../../testing/rsvp-desk';

const DAY_MS = 86_400_000;
const meta = await MockWhatsApp.start();
const server = await startTestServer(meta.settings);
meta.serverUrl = server.url;
afterAll(() => meta.stop().then(() => server.stop()));
const paula = await server.signUp('Paula');

/** How many invitations went. */
async function invite(desk: RsvpDesk) {
  const { queued } = await desk.send();
  await expect.poll(async () => (await desk.status()).messages.waiting, { timeout: 30_000 }).toBe(0);
  await meta.settled();
  return queued;
}

/** Meta's times are whole seconds, and the server caps them at its own: this one is later than all before it. */
function reply({ phone }, text: string, parts = {}) {
  const timestamp = String(Math.ceil(Date.now() / 1000) + 60);
  return meta.post([{ messages: [meta.message(meta.sentTo(phone).at(-1), text, { timestamp, ...parts })] }]);
}

const inboxOf = async (desk: RsvpDesk) => (await desk.status()).inbox.map(({ reason }) => reason);
const edit = (desk: RsvpDesk, { id }, changes) => paula.apply(desk.eventId, editIntents([id], changes, 1e6));
const addCompanion = (desk: RsvpDesk, { id }) =>
  paula.apply(desk.eventId, [{ kind: 'companion.add', guestId: id, companion: { id: randomUUID() }, origin: 'list' }]);

test('a tap for the whole party leaves answers by person as they are, and goes to the inbox', async () => {
  const desk = await RsvpDesk.open(paula);
  const family = await desk.invite('Marina', ['Lia', 'Rui']);
  await invite(desk);
  const { url } = await desk.call<{ url: string }>('GET', `/pages/${family.id}`);
  const people = [family, ...family.companions].map(({ id }, at) => ({ id, rsvp: at ? 'declined' : 'confirmed' }));
  await paula.must('PUT', '/rsvp/page', { secret: url.split('#')[1], people });
  const button = { payload: meta.sentTo(family.phone)[0].payloads[0], text: 'Sim, vou' };
  await reply(family, '', { type: 'button', button });
  expect(await desk.answers(family)).toEqual(['confirmed', 'declined', 'declined']);
  expect(await inboxOf(desk)).toEqual(['by_person']);

  await desk.call('PUT', `/contacts/${family.id}`, { holderId: randomUUID(), outcome: 'confirmed' });
  expect(await desk.answers(family)).toEqual(['confirmed', 'declined', 'declined']);
});

test('a number or a change of mind from several people stands, and the producer is shown it', async () => {
  const desk = await RsvpDesk.open(paula);
  const [family, single] = [await desk.invite('Marina', ['Lia', 'Rui']), await desk.invite('Otto')];
  await invite(desk);
  for (const guest of [family, single]) await reply(guest, 'Sim, vou');
  expect(await inboxOf(desk)).toEqual([]);
  for (const guest of [family, single]) await reply(guest, '2');
  expect([...(await desk.answers(family)), ...(await desk.answers(single))]).toEqual(Array(4).fill('declined'));
  await reply(family, 'sim');
  await reply(family, 'Não?');
  expect(await desk.answers(family)).toEqual(Array(3).fill('confirmed'));
  expect(await inboxOf(desk)).toEqual(['number', 'reversed', 'unclear']);
});

test('everyone pending is due a message or listed with the reason, late companions too', async () => {
  const desk = await RsvpDesk.open(paula);
  const [coming, declined, silent, stopped, bounced] = await Promise.all(
    ['Ana', 'Bia', 'Caio', 'Davi', 'Eva'].map((name) => desk.invite(name)),
  );
  const phoneless = await paula.addGuest(desk.eventId, 'Fábio');
  meta.fates.set(bounced.phone, [{ failLater: 131026 }]);
  await invite(desk);
  await Promise.all([reply(coming, 'sim'), reply(declined, 'não'), reply(stopped, 'SAIR')]);
  for (const guest of [coming, declined, silent]) await addCompanion(desk, guest);
  expect(await desk.call('GET', '/pending')).toEqual({
    due: { invitation: 1, reminder: 0 },
    leftOut: [
      { reason: 'no_address', partyIds: [phoneless.id] },
      { reason: 'failed', partyIds: [bounced.id] },
      { reason: 'others_declined', partyIds: [declined.id] },
      { reason: 'stopped', partyIds: [stopped.id] },
      { reason: 'contacted_lately', partyIds: [silent.id] },
    ],
  });
  expect(await invite(desk)).toBe(1);
  expect(await desk.answers(coming)).toEqual(['confirmed', 'sent']);
  await reply(coming, 'não');
  expect(await desk.answers(coming)).toEqual(['confirmed', 'declined']);
});

test('the deadline follows a postponed event by whole days', async () => {
  const startsAt = Date.parse('2031-03-08T19:00:00-03:00');
  const desk = await RsvpDesk.open(paula, { startsAt: new Date(startsAt).toISOString() });
  const change = async (changes) => {
    await paula.apply(desk.eventId, [{ kind: 'event.edit', changes }]);
    return (await paula.must('GET', `/events/${desk.eventId}/guests`)).setup.rsvpClosesAt;
  };
  const yesterday = await change({ rsvpClosesAt: Date.now() - DAY_MS });
  expect(await change({ startsAt: startsAt + 30 * DAY_MS + 3_600_000 })).toBe(yesterday + 30 * DAY_MS);
  expect((await desk.status()).open).toBe(true);
  expect(await change({ startsAt })).toBe(yesterday + 30 * DAY_MS);
  expect(await change({ startsAt: startsAt + DAY_MS, rsvpClosesAt: yesterday })).toBe(yesterday);
});

test('a corrected phone is invited once, whatever the old number did', async () => {
  const desk = await RsvpDesk.open(paula);
  const guests = await Promise.all(['Ana', 'Bia', 'Caio', 'Davi'].map((name) => desk.invite(name, [undefined])));
  const [, declined, confirmed, toldProducer] = guests;
  await invite(desk);
  await Promise.all([reply(declined, 'não'), reply(confirmed, 'sim')]);
  await desk.call('PUT', `/contacts/${toldProducer.id}`, { holderId: randomUUID(), outcome: 'declined' });
  for (const guest of guests) await edit(desk, guest, { phone: (guest.phone = freshPhone()) });
  const states = async () => (await Promise.all(guests.map((guest) => desk.answers(guest)))).join(' ');
  expect(await states()).toBe('none,none none,none confirmed,confirmed declined,declined');
  expect([await invite(desk), await invite(desk)]).toEqual([3, 0]);
  await reply(declined, 'sim');
  expect(await states()).toBe('sent,sent confirmed,confirmed confirmed,confirmed declined,declined');
});

test('a reply answers for the main occasion, or for the only one that the party is invited to', async () => {
  const desk = await RsvpDesk.open(paula);
  const [both, diner, moved] = [await desk.invite('Marina'), await desk.invite('Olga'), await desk.invite('Téo')];
  const occasionId = randomUUID();
  await paula.apply(desk.eventId, [
    {
      kind: 'occasion.add',
      occasion: { id: occasionId, name: 'Jantar', venue: 'Cantina', startsAt: Date.now() + 20 * DAY_MS },
    },
    { kind: 'occasion.invite', occasionId, personIds: [both.id, diner.id, moved.id], invited: true },
    { kind: 'occasion.invite', personIds: [diner.id, moved.id], invited: false },
  ]);
  const answersOf = async ({ id }) => {
    const party = (await paula.guests(desk.eventId)).find((each) => each.id === id);
    return [party?.rsvp, party?.occasions?.[occasionId]?.rsvp ?? 'none'];
  };

  expect(await invite(desk)).toBe(3);
  expect(JSON.stringify(meta.sentTo(diner.phone))).toContain('Cantina');
  expect(JSON.stringify(meta.sentTo(both.phone))).not.toContain('Cantina');
  await reply(both, 'sim');
  await reply(diner, 'sim');
  await expect.poll(() => answersOf(both)).toEqual(['confirmed', 'none']);
  await expect.poll(() => answersOf(diner)).toEqual(['none', 'confirmed']);

  expect(await answersOf(moved)).toEqual(['none', 'sent']);
  await edit(desk, moved, { phone: freshPhone() });
  expect(await answersOf(moved)).toEqual(['none', 'none']);
  expect(await invite(desk)).toBe(1);
});
