import type { Link } from '@guestlist/domain';
import { expect, PHONE, test } from '../../support/browser';
import { GuestSheet } from './guest-sheet';

const GUEST = '<script>alert(1)</script>';
const COMPANIONS = [
  '<img src=x onerror=alert(1)>',
  "'; drop table guests; --",
  '=1+1',
  '{{1}} $t(save)',
  'Lia 👰🏽‍♀️',
  'ليلى حداد',
];
const NAMES = [GUEST, ...COMPANIONS];

test("odd names stay plain text in the manager, the client's page and the guest's page", async ({ server, open }) => {
  const producer = await server.signUp('Paula');
  const startsAt = new Date(Date.now() + 30 * 86_400_000).toISOString();
  const eventId = await producer.createEvent({ name: '<b>{{name}}</b>', startsAt });
  await producer.addGuest(eventId, GUEST, {}, COMPANIONS);
  const [party] = await producer.guests(eventId);
  const clientLink = await producer.must<Link>('PUT', `/events/${eventId}/links/client`);
  const guestLink = await producer.must<{ url: string }>('GET', `/events/${eventId}/rsvp/pages/${party!.id}`);

  const desk = await open(`/manager/events/${eventId}/guests`, { as: producer });
  await expect(new GuestSheet(desk).names).toHaveText(NAMES);
  for (const name of COMPANIONS) await expect(desk.getByRole('button', { name: `Open ${name}` })).toBeVisible();
  await desk.getByRole('button', { name: `Open ${GUEST}` }).click();
  await expect(desk.getByRole('dialog').getByRole('heading', { level: 3 })).toContainText(NAMES);

  for (const { url } of [clientLink, guestLink]) {
    const phone = await open(url, PHONE);
    await expect(phone.getByRole('heading', { level: 1 })).toHaveText('<b>{{name}}</b>');
    for (const name of NAMES) await expect(phone.getByText(name, { exact: true }).last()).toBeVisible();
  }
});
