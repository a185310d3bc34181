import { zoneIfKnown, type Language } from '@guestlist/domain';

export function dateAndTime(at: number, timeZone: string, language: Language): string {
  return new Date(at).toLocaleString(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: zoneIfKnown(timeZone),
  });
}

/** Whether a date and time from a form is whole, and in a year that an event could be in. */
export function isPlausible(wall: string): boolean {
  return wall > '1971' && wall < '2199' && wall[4] === '-';
}
