import type { Language, Setup } from '../model/setup';
import { clockTime, zoneIfKnown, zoneOffset } from '../text/time';

const DAY_MS = 24 * 60 * 60_000;

type Zoned = Pick<Setup, 'startsAt' | 'timeZone'>;

function offsetText(minutes: number): string {
  const rest = Math.abs(minutes) % 60;
  return `UTC${minutes < 0 ? '-' : '+'}${Math.floor(Math.abs(minutes) / 60)}${rest ? `:${rest}` : ''}`;
}

/** "19:05" on the event's day, "00:20 (+1)" on the next, and "01:15 (+1, UTC-5)" once the clocks have changed. */
export function eventClock(at: number, { startsAt, timeZone }: Zoned): string {
  const offset = zoneOffset(at, timeZone);
  const startOffset = zoneOffset(startsAt, timeZone);
  const days = Math.floor((at + offset * 60_000) / DAY_MS) - Math.floor((startsAt + startOffset * 60_000) / DAY_MS);
  const notes = [days === 0 ? '' : `${days > 0 ? '+' : ''}${days}`, offset === startOffset ? '' : offsetText(offset)];
  const note = notes.filter(Boolean).join(', ');
  return note ? `${clockTime(at, timeZone)} (${note})` : clockTime(at, timeZone);
}

export function eventDateTime(at: number, timeZone: string, language: Language): string {
  const date = new Intl.DateTimeFormat(language, {
    timeZone: zoneIfKnown(timeZone),
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return `${date.format(at)}, ${clockTime(at, timeZone)}`;
}
