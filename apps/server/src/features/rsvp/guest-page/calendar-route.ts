import { downloadGuestCalendar, findOccasion, occasionsOf, type GuestPage } from '@guestlist/domain';
import { failure } from '../../../base/http/http-error';
import { isSameSecret } from '../../../base/same-secret';
import { readSetup } from '../../../core/events/event-store';
import type { Router } from '../../../core/router';
import { calendarFile } from '../calendar-file';
import type { RsvpContext } from '../context';

const MAIN = 'main';

/**
 * A phone hands a file to its calendar most surely from a plain link. That would put the guest's secret in logs, so the
 * link names only the occasions, under a signature of its own.
 */
export function withCalendar({ keys }: RsvpContext, event: string, page: GuestPage): GuestPage {
  const occasions = page.occasions
    .filter(({ places }) => places.length === 0 || places.some(({ rsvp }) => rsvp !== 'declined'))
    .map(({ id = MAIN }) => id)
    .join('.');
  const query = new URLSearchParams({ event, occasions, signature: keys.pages.calendarSignature(event, occasions) });
  return occasions ? { ...page, calendarPath: `${downloadGuestCalendar.path}?${query.toString()}` } : page;
}

export function calendarRoute(router: Router, { db, keys }: RsvpContext): void {
  router.serve(downloadGuestCalendar, async ({ query: { event, occasions, signature }, reply }) => {
    if (!isSameSecret(signature, keys.pages.calendarSignature(event, occasions))) throw failure(404, 'link_invalid');
    const setup = await readSetup(db, event);
    const named = occasionsOf(setup).filter(({ id = MAIN }) => occasions.split('.').includes(id));
    // As stored, since an occasion with no end is given a long one for the door's sake.
    const stored = named.map((occasion) => findOccasion(setup, occasion.id) ?? occasion);
    reply.type('text/calendar; charset=utf-8');
    return Buffer.from(calendarFile(setup, event, stored));
  });
}
