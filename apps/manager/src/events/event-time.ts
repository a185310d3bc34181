import type { EventDetails, Language } from '@guestlist/domain';

export function eventDate(
  { startsAt, timeZone }: Pick<EventDetails, 'startsAt' | 'timeZone'>,
  language: Language,
): string {
  return new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone,
  }).format(startsAt);
}
