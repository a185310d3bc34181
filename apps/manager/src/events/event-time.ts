import { zoneIfKnown, type Language } from '@guestlist/domain';

export function dateAndTime(at: number, timeZone: string, language: Language): string {
  return new Date(at).toLocaleString(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    hourCycle: 'h23',
    timeZone: zoneIfKnown(timeZone),
  });
}
