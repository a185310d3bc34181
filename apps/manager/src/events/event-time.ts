import type { EventDetails, Language } from '@guestlist/domain';
import { TZDate } from '@date-fns/tz';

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

/** The value for a `datetime-local` input that shows the event's wall clock. */
export function wallTimeOf(at: number, timeZone: string): string {
  return new TZDate(at, timeZone).toISOString().slice(0, 16);
}

/** NaN if the text is not a `datetime-local` value. */
export function instantOf(wallTime: string, timeZone: string): number {
  const [year = NaN, month = NaN, day = NaN, hour = NaN, minute = NaN] = wallTime.split(/\D/).map(Number);
  return Number.isNaN(minute) ? NaN : new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}
