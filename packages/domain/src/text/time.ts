import { TZDate, tzOffset } from '@date-fns/tz';

/** "2030-03-09T19:05" on the event's wall clock: the form that a date and time input holds. */
export function wallTime(at: number, timeZone: string): string {
  return new Date(at + tzOffset(timeZone, new Date(at)) * 60_000).toISOString().slice(0, 16);
}

/** Reads back what `wallTime` writes. NaN if it is not a time. */
export function instantOfWallTime(text: string, timeZone: string): number {
  const wall = new Date(`${text}Z`);
  const [year, month, day] = [wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate()];
  return new TZDate(year, month, day, wall.getUTCHours(), wall.getUTCMinutes(), timeZone).getTime();
}

/** "19:05" on the event's wall clock. */
export function clockTime(at: number, timeZone: string): string {
  return wallTime(at, timeZone).slice(11);
}
