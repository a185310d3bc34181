import { setImmediate as nextTurn } from 'node:timers/promises';
import { findGuests, searchGuests, warmSearch } from '@guestlist/domain';
import { atAskedOccasion } from '../../core/list/asked-occasion';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';

const MOST_ROWS = 50;

export function searchRoutes(router: Router, { views }: Services): void {
  router.serve(searchGuests, async ({ eventId, viewer, query }) => {
    // A receptionist's view holds no private values, so they can neither match nor rank.
    const view = await views.read(eventId, viewer);
    const list = atAskedOccasion(view.list, query.occasion);
    // The first search indexes the whole list, which would hold up the door if done at once.
    while (!warmSearch(list)) await nextTurn();
    const found = findGuests(list, { query: query.q });
    return { guests: Array.from({ length: MOST_ROWS }, (_, row) => found.rowAt(row)?.party ?? []).flat() };
  });
}
