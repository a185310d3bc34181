import * as v from 'valibot';
import { countsSchema } from '../attendance/counts';
import type { EventList } from '../list/event-list';
import { countsOf } from '../list/list-counts';
import { peopleByChargeSchema } from '../model/billing';
import { entrancesOf, presentEntranceName } from '../model/entrances';
import type { Setup } from '../model/setup';
import { compareText } from '../text/fold';
import { personLineSchema } from './person-line';
import { linesOf } from './rosters';
import { headsOf, QUARTER_MS, talliesIndex } from './tallies';

const LATEST_ARRIVALS = 20;
/** Longer lulls are cut out, so that a trial check-in a week early does not flatten the night. */
const LONGEST_LULL_MS = 2 * 60 * 60_000;

const quarterSchema = v.object({ start: v.number(), arrivals: v.number() });
export type Quarter = v.InferOutput<typeof quarterSchema>;

export const figuresSchema = v.object({
  attended: v.number(),
  walkIns: v.number(),
  deleted: v.number(),
  onPaper: v.number(),
  cameAfterDeclining: v.number(),
  absent: v.number(),
  noShows: v.number(),
  absentAfterDeclining: v.number(),
  counts: countsSchema,
  heads: v.object({
    people: peopleByChargeSchema,
    used: v.number(),
    contracted: v.optional(v.number()),
    runOut: v.boolean(),
  }),
  /** First check-ins by quarter of an hour, at door time. */
  curve: v.array(quarterSchema),
  /** First check-ins, which add up to `attended`. Those with no entrance come last. Empty with a single entrance. */
  byEntrance: v.array(v.object({ name: v.optional(v.string()), arrivals: v.number() })),
  /** Newest first. */
  latest: v.array(personLineSchema),
});
export type Figures = v.InferOutput<typeof figuresSchema>;

function curveOf(quarters: ReadonlyMap<number, number>): Quarter[] {
  const starts = [...quarters.keys()].sort((a, b) => a - b);
  return starts.flatMap((start, index) => {
    const lull = (starts[index + 1] ?? start + QUARTER_MS) - start - QUARTER_MS;
    const empty = lull > LONGEST_LULL_MS ? 1 : lull / QUARTER_MS;
    return Array.from({ length: 1 + empty }, (_, step) => ({
      start: start + step * QUARTER_MS,
      arrivals: step === 0 ? (quarters.get(start) ?? 0) : 0,
    }));
  });
}

/** An entrance that was removed is still listed, if anyone came in by it. */
function entranceShares(setup: Setup, byStoredName: ReadonlyMap<string | undefined, number>): Figures['byEntrance'] {
  const arrivals = new Map<string | undefined, number>();
  for (const [stored, count] of byStoredName) {
    const name = presentEntranceName(setup, stored);
    arrivals.set(name, (arrivals.get(name) ?? 0) + count);
  }
  const used = [...arrivals.keys()].flatMap((name) => name ?? []).sort(compareText);
  const names: (string | undefined)[] = [...new Set([...entrancesOf(setup), ...used])];
  if (names.length < 2) return [];
  if (arrivals.has(undefined)) names.push(undefined);
  return names.map((name) => ({ name, arrivals: arrivals.get(name) ?? 0 }));
}

/** The source of every total on a dashboard, a report or a statement. After a change it revisits only that party. */
export function figuresOf(list: EventList): Figures {
  const { tallies, quarters, entrances } = list.index(talliesIndex);
  return {
    ...tallies,
    counts: countsOf(list),
    heads: headsOf(list),
    curve: curveOf(quarters),
    byEntrance: entranceShares(list.setup, entrances),
    latest: linesOf(list, 'doorArrivals', -LATEST_ARRIVALS).reverse(),
  };
}

export const totalsSchema = v.object({
  ...figuresSchema.entries,
  /** Whether the event's start has passed. */
  started: v.boolean(),
});
export type Totals = v.InferOutput<typeof totalsSchema>;

/**
 * The figures as a report states them. Before the start nobody is a no-show. Nobody is absent either, unless
 * the door has opened early: `absent` is then those who have not arrived yet.
 */
export function totalsOf(list: EventList, { started }: Pick<Totals, 'started'>): Totals {
  const figures = figuresOf(list);
  if (started) return { ...figures, started };
  const absent = figures.attended > 0 ? figures.absent : 0;
  return { ...figures, started, absent, noShows: 0, absentAfterDeclining: 0 };
}
