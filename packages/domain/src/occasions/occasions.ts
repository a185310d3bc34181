import { DEFAULT_DURATION_MS, type Occasion, type OccasionDetails, type Setup } from '../model/setup';
import { instantOfWallTime, wallTime } from '../text/time';

const DOORS_OPEN_MS = 2 * 60 * 60 * 1000;
const OVERRUN_MS = 2 * 60 * 60 * 1000;

/** Any of an event's occasions. The main one has no id. */
export interface ScheduledOccasion extends Omit<OccasionDetails, 'id'> {
  id?: string;
  endsAt: number;
}

/** It finds a deleted one too. */
export function findOccasion(setup: Setup, occasionId: string | undefined): Occasion | undefined {
  return setup.occasions?.find(({ id }) => id === occasionId);
}

/** With no end given, a ceremony is over when the party starts. */
export function endOf(setup: Setup, { startsAt, endsAt }: OccasionDetails): number {
  const laterStarts = [setup, ...otherOccasions(setup)].map((each) => each.startsAt).filter((at) => at > startsAt);
  return endsAt ?? Math.min(startsAt + DEFAULT_DURATION_MS, ...laterStarts);
}

/** In order of time, the main one included. An event with only that one should show nothing about occasions. */
export function occasionsOf(setup: Setup): ScheduledOccasion[] {
  const { mainOccasionName: name = setup.name, startsAt, endsAt, venue, occasions = [] } = setup;
  const others = occasions.flatMap((each) => (each.deleted ? [] : [{ ...each, endsAt: endOf(setup, each) }]));
  return [{ name, startsAt, endsAt, venue, everyone: true }, ...others].sort((a, b) => a.startsAt - b.startsAt);
}

/** Those with a list of their own: all but the ones that are for information only. */
export function occasionsWithLists(setup: Setup): ScheduledOccasion[] {
  return occasionsOf(setup).filter(({ informationOnly }) => !informationOnly);
}

/** Those with a list of their own, but for the main one and the one that `setup` shows. In order of time. */
export function otherOccasions({ occasions = [], occasionId }: Setup): Occasion[] {
  return occasions
    .filter(({ id, deleted, informationOnly }) => !deleted && !informationOnly && id !== occasionId)
    .sort((a, b) => a.startsAt - b.startsAt);
}

/**
 * The id of the occasion that a door should open on: of those under way, the one that starts nearest. With none under
 * way it is one that may be running late, or the next one today, or else the main one.
 */
export function occasionUnderWay(setup: Setup, now: number): string | undefined {
  const occasions = occasionsWithLists(setup);
  const ahead = occasions.filter(({ endsAt }) => now < endsAt);
  const late = occasions.filter(({ endsAt }) => now >= endsAt && now < endsAt + OVERRUN_MS).pop();
  const open = ahead.filter(({ startsAt }) => now >= startsAt - DOORS_OPEN_MS);
  const today = ahead.find(({ id, startsAt }) => id === undefined || now >= dayStartOf(startsAt, setup.timeZone));
  const [nearest = late ?? today] = open.sort((a, b) => Math.abs(a.startsAt - now) - Math.abs(b.startsAt - now));
  return nearest?.id;
}

/** When the day of an occasion begins: at midnight, or when its doors open if that is earlier. */
export function dayStartOf(startsAt: number, timeZone: string): number {
  const midnight = instantOfWallTime(`${wallTime(startsAt, timeZone).slice(0, 10)}T00:00`, timeZone);
  return Math.min(midnight, startsAt - DOORS_OPEN_MS);
}

/** From the first door's opening to the last one's closing. */
export function spanOf(setup: Setup): { startsAt: number; endsAt: number } {
  const occasions = occasionsWithLists(setup);
  return {
    startsAt: Math.min(...occasions.map(({ startsAt }) => startsAt)),
    endsAt: Math.max(...occasions.map(({ endsAt }) => endsAt)),
  };
}
