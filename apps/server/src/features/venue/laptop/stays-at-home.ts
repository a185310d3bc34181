import type { Endpoint } from '@guestlist/domain';

/** The night's work, by what follows the event in a route's path. */
const DONE_AT_THE_VENUE = new Set(['operations', 'attendance', 'devices', 'hand-ins', 'export', 'readings', 'venue']);
/** What even reading would get wrong: the messages are at home, and a link made here would open nothing. */
const READ_AT_HOME = new Set(['rsvp', 'host-links', 'host-links.xlsx', 'imports', 'uploads']);

/** Any other change stays at home until it is listed here, since only operations travel. */
export function staysAtHome({ method, path }: Endpoint): boolean {
  const [, subject = ''] = path.replace('/events/:eventId', '').split('/');
  if (method === 'GET') return READ_AT_HOME.has(subject);
  // The laptop's staff is its own, so a lost phone can be shut out there.
  return !DONE_AT_THE_VENUE.has(subject) && !(method === 'DELETE' && subject === 'staff');
}
