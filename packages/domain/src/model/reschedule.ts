import { zoneOffset } from '../text/time';
import type { Occasion, Setup } from './setup';

const DAY_MS = 24 * 60 * 60_000;

/**
 * The times that follow an event's start. The end keeps its distance. A deadline moves by as many days and keeps its
 * hour, unless that would put it behind `now` and so close at once what was still open. So does an occasion that is
 * yet to start.
 */
export function movedWithStart(event: Setup, startsAt: number, now: number): Partial<Setup> {
  const offsetAt = (at: number): number => zoneOffset(at, event.timeZone) * 60_000;
  const dayOf = (at: number): number => Math.floor((at + offsetAt(at)) / DAY_MS);
  const shift = (dayOf(startsAt) - dayOf(event.startsAt)) * DAY_MS;
  function moved(deadline: number | undefined): number | undefined {
    if (deadline === undefined) return undefined;
    const next = Math.round(deadline + shift + offsetAt(deadline) - offsetAt(deadline + shift));
    return next > now ? next : deadline;
  }
  function movedOccasion(occasion: Occasion): Occasion {
    if (occasion.startsAt <= now) return occasion;
    const next = moved(occasion.startsAt) ?? occasion.startsAt;
    return { ...occasion, startsAt: next, endsAt: occasion.endsAt && occasion.endsAt + next - occasion.startsAt };
  }
  return {
    occasions: event.occasions?.map(movedOccasion),
    endsAt: event.endsAt + startsAt - event.startsAt,
    rsvpClosesAt: moved(event.rsvpClosesAt),
    clientClosesAt: moved(event.clientClosesAt),
    hosts: event.hosts?.map((host) => ({ ...host, closesAt: moved(host.closesAt) })),
  };
}
