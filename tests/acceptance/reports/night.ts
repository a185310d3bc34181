import { randomUUID } from 'node:crypto';
import { ApiUser } from '@guestlist/server/testing';

/** Álvaro (a VIP) and Bia, a child, sit at table 2. Zé, at table 10, and Marina have confirmed. Nobody is in yet. */
export async function startNight(serverUrl: string) {
  const paula = await ApiUser.signUp(serverUrl, 'Paula');
  const eventId = await paula.createEvent({ startsAt: new Date().toISOString() });
  const rita = await paula.hire(eventId, 'Rita');
  const bia = { id: randomUUID(), name: 'Bia Prado', band: 'child' as const };
  const alvaro = await paula.addGuest(eventId, 'Álvaro Prado', { table: '2', vip: true, companions: [bia] });
  const ze = await paula.addGuest(eventId, 'Zé Lima', { table: '10', rsvp: 'confirmed' });
  await paula.addGuest(eventId, 'Marina Costa', { rsvp: 'confirmed' });
  const reportWaiting = (waiting: number) =>
    rita.must('POST', `/events/${eventId}/devices`, {
      deviceId: rita.id,
      readyOffline: true,
      waiting,
      state: 'on_shift',
    });
  return { paula, rita, eventId, alvaro, bia, ze, reportWaiting };
}
