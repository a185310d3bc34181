const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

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

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockOf(timeZone: string): Intl.DateTimeFormat {
  const date = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
  const time = { hour: 'numeric', minute: 'numeric', hour12: false } as const;
  const clock =
    wallClocks.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { timeZone: zoneIfKnown(timeZone), ...date, ...time });
  wallClocks.set(timeZone, clock);
  return clock;
}

/**
 * Minutes east of UTC, with the same fallback. It is read off the zone's clock: date libraries ask `Intl` to name the
 * offset, which Hermes cannot do without polyfills.
 */
export function zoneOffset(at: number, timeZone: string): number {
  const shown = wallClockOf(timeZone).format(at).match(/\d+/g) ?? [];
  const [month = 1, day, year = 0, hour = 0, minute] = shown.map(Number);
  // Some engines call midnight 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(at / MINUTE_MS);
}

/** "2030-03-09T19:05" on the event's wall clock: the form that a date and time input holds. */
export function wallTime(at: number, timeZone: string): string {
  return new Date(at + zoneOffset(at, timeZone) * MINUTE_MS).toISOString().slice(0, 16);
}

/** Reads back what `wallTime` writes. NaN if it is not a time. */
export function instantOfWallTime(text: string, timeZone: string): number {
  const wall = Date.parse(`${text}Z`);
  // Hermes also reads years of five digits.
  if (Number.isNaN(wall) || !/^\d{4}-/.test(text)) return NaN;
  const byOffsetAt = (at: number): number => wall - zoneOffset(at, timeZone) * MINUTE_MS;
  const [before, after] = [byOffsetAt(wall - DAY_MS), byOffsetAt(wall + DAY_MS)];
  // A time that a change of the clocks skips or repeats is read by the offset from before the change.
  return byOffsetAt(before) !== before && byOffsetAt(after) === after ? after : before;
}

/** "19:05" on the event's wall clock. */
export function clockTime(at: number, timeZone: string): string {
  return wallTime(at, timeZone).slice(11);
}
