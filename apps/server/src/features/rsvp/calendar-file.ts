import type { OccasionDetails, Setup } from '@guestlist/domain';
import ical, { ICalCalendarMethod } from 'ical-generator';

/** For an occasion whose end was not given. */
const USUAL_LENGTH_MS = 3 * 60 * 60_000;

/** The main occasion has no `id`. */
export type CalendarOccasion = Pick<OccasionDetails, 'name' | 'startsAt' | 'endsAt' | 'venue'> & { id?: string };

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

/** An iCalendar file. Each entry keeps its id, so a calendar that gets it again updates it. */
export function calendarFile(
  setup: Pick<Setup, 'name'>,
  eventId: string,
  occasions: readonly CalendarOccasion[],
  url?: string,
): string {
  // PUBLISH, since a REQUEST makes mail programs offer Yes and No buttons whose answers never reach the list.
  const calendar = ical({ method: ICalCalendarMethod.PUBLISH, prodId: '//Guestlist//Invitations//EN' });
  for (const { id, name, startsAt, endsAt = startsAt + USUAL_LENGTH_MS, venue } of occasions) {
    calendar.createEvent({
      id: id ? `${eventId}-${id}` : eventId,
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary: oneLine(name === setup.name ? name : `${setup.name} · ${name}`),
      location: venue && oneLine(venue),
      description: url,
      url,
    });
  }
  return `${calendar.toString()}\r\n`;
}
