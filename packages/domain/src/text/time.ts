import { TZDate, tzOffset } from '@date-fns/tz';

/**
 * For `Intl`. An older phone may not know a zone that the server does, and then gets undefined, which means its own
 * zone: at the venue that is the same clock.
 */
export function zoneIfKnown(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

/** Minutes east of UTC, with the same fallback. */
export function zoneOffset(at: number, timeZone: string): number {
  const date = new Date(at);
  const offset = tzOffset(timeZone, date);
  return Number.isNaN(offset) ? -date.getTimezoneOffset() : offset;
}

/** "2030-03-09T19:05" on the event's wall clock: the form that a date and time input holds. */
export function wallTime(at: number, timeZone: string): string {
  return new Date(at + zoneOffset(at, timeZone) * 60_000).toISOString().slice(0, 16);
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
