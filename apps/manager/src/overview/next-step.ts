import {
  countsOf,
  dayStartOf,
  invitedIn,
  isRsvpOpen,
  occasionsWithLists,
  rsvpOf,
  rsvpTalliesOf,
  spanOf,
  type EventList,
} from '@guestlist/domain';

/** The page on which each step is taken. */
export const stepPages = {
  import: 'import',
  invite: 'rsvp',
  remind: 'rsvp',
  seat: 'seating',
  staff: 'staff',
  watch: 'live',
  report: 'report',
} as const;

function unseatedIn(list: EventList): number {
  const people = [...list.parties()].flatMap(invitedIn);
  const hasTables = list.setup.tables.length > 0 || people.some(({ table }) => table);
  return hasTables ? people.filter((person) => !person.table && rsvpOf(person) === 'confirmed').length : 0;
}

/** `count` is the number of people whom the step concerns. */
export function nextStep(list: EventList, now: number): { step: keyof typeof stepPages; count?: number } {
  const { setup } = list;
  if (countsOf(list).total === 0) return { step: 'import' };
  if (now >= spanOf(setup).endsAt) return { step: 'report' };
  const isToday = occasionsWithLists(setup).some(
    ({ startsAt, endsAt }) => now >= dayStartOf(startsAt, setup.timeZone) && now < endsAt,
  );
  if (isToday) return { step: 'watch' };
  const { none, sent } = rsvpTalliesOf(list).real;
  if (isRsvpOpen(setup, now) && none.people > 0) return { step: 'invite', count: none.people };
  if (isRsvpOpen(setup, now) && sent.people > 0) return { step: 'remind', count: sent.people };
  const count = unseatedIn(list);
  return count > 0 ? { step: 'seat', count } : { step: 'staff' };
}
