import { tzOffset } from '@date-fns/tz';
import type { EventDetails } from './setup';

const DAY_MS = 24 * 60 * 60_000;

/**
 * The times that follow an event's start. The end keeps its distance. A deadline moves by as many days and keeps its
 * hour, unless that would put it behind `now` and so close at once what was still open.
 */
export function movedWithStart(event: EventDetails, startsAt: number, now: number): Partial<EventDetails> {
  const offsetAt = (at: number): number => tzOffset(event.timeZone, new Date(at)) * 60_000;
  const dayOf = (at: number): number => Math.floor((at + offsetAt(at)) / DAY_MS);
  const shift = (dayOf(startsAt) - dayOf(event.startsAt)) * DAY_MS;
  const moved: Partial<EventDetails> = { endsAt: event.endsAt + startsAt - event.startsAt };
  for (const name of ['rsvpClosesAt', 'clientClosesAt'] as const) {
    const deadline = event[name];
    if (deadline === undefined) continue;
    const next = Math.round(deadline + shift + offsetAt(deadline) - offsetAt(deadline + shift));
    if (next > now) moved[name] = next;
  }
  return moved;
}
