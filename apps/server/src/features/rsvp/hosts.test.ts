import { randomUUID } from 'node:crypto';
import { editIntents } from '@guestlist/domain';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing';
import { MockWhatsApp } from '../../testing/mock-whatsapp';
import { RsvpDesk } from '../../testing/rsvp-desk';

const meta = await MockWhatsApp.start();
const server = await startTestServer(meta.settings);
meta.serverUrl = server.url;
afterAll(() => meta.stop().then(() => server.stop()));
const paula = await server.signUp('Paula');

async function hostedGuest() {
  const desk = await RsvpDesk.open(paula);
  const [guest, hostId] = [await desk.invite('Marina'), randomUUID()];
  await paula.apply(desk.eventId, [
    { kind: 'host.add', host: { id: hostId, name: 'Ana', quota: 1 } },
    ...editIntents([guest.id], { hostId }, 999),
  ]);
  return { desk, guest, hostId };
}

test("a yes from someone whose place was given away waits in the producer's inbox", async () => {
  const { desk, guest, hostId } = await hostedGuest();
  await desk.send();
  await expect.poll(async () => (await desk.status()).messages.waiting, { timeout: 30_000 }).toBe(0);
  await meta.settled();
  const timestamp = String(Math.ceil(Date.now() / 1000) + 600);
  const reply = (text) => meta.post([{ messages: [meta.message(meta.sentTo(guest.phone)[0], text, { timestamp })] }]);
  await reply('não');
  await paula.addGuest(desk.eventId, 'Rui', { hostId });
  await reply('sim');
  expect(await desk.answers(guest)).toEqual(['declined']);
  expect((await desk.status()).inbox).toMatchObject([{ reason: 'no_place' }]);
});

test("a host gets only their own guests' invitations, and one that they sent is not sent again", async () => {
  const { desk, guest, hostId } = await hostedGuest();
  const stranger = await desk.invite('Otto');
  const host = await paula.admitByLink(desk.eventId, { hostId });
  const path = `/events/${desk.eventId}/rsvp/host-invitations`;
  const { chatUrls } = await host.must('GET', path);
  expect(Object.keys(chatUrls)).toEqual([guest.id]);
  const { url } = await desk.call<{ url: string }>('GET', `/pages/${guest.id}`);
  expect(new URL(chatUrls[guest.id]).searchParams.get('text')).toContain(url);
  expect((await host.send('PUT', `${path}/${stranger.id}`)).status).toBe(404);
  await host.must('PUT', `${path}/${guest.id}`);
  expect([await desk.answers(guest), (await desk.send()).queued]).toEqual([['sent'], 1]);
});
