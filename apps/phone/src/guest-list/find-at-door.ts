import { findGuests, SHORTEST_QUERY, type EventList, type FoundGuests, type GuestSearch } from '@guestlist/domain';

/** The door of a dinner for 60 lists those 60. A search finds the wedding's other guests too. */
export function findAtDoor(list: EventList, search: GuestSearch): FoundGuests {
  const isBrowsing = (search.query ?? '').trim().length < SHORTEST_QUERY;
  return findGuests(list, list.setup.occasionId && isBrowsing ? { ...search, onlyCounted: true } : search);
}
