import { findGuests, searchGuests } from '@guestlist/domain';
import type { Router } from '../http/router';
import type { Services } from '../services';

const MOST_ROWS = 50;

export function searchRoutes(router: Router, { views }: Services): void {
  router.serve(searchGuests, async ({ eventId, role, query }) => {
    // A receptionist's view holds no private values, so they can neither match nor rank.
    const { list } = await views.read(eventId, role === 'producer' ? 'producer' : 'receptionist');
    const found = findGuests(list, { query: query.q });
    return { guests: Array.from({ length: MOST_ROWS }, (_, row) => found.rowAt(row)?.party ?? []).flat() };
  });
}
