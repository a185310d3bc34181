import { tzOffset } from '@date-fns/tz';

/** "19:05" on the event's wall clock. */
export function clockTime(at: number, timeZone: string): string {
  return new Date(at + tzOffset(timeZone, new Date(at)) * 60_000).toISOString().slice(11, 16);
}
