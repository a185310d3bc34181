import * as v from 'valibot';
import { tableKey } from './tables';
import { idSchema, tableSchema } from './values';

/** Lengths on a plan are whole centimetres, up to this many. */
export const PLAN_REACH = 100_000;

function wholeNumber(least: number, most: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
}

const position = {
  /** Of its middle. */
  x: wholeNumber(-PLAN_REACH, PLAN_REACH),
  y: wholeNumber(-PLAN_REACH, PLAN_REACH),
  /** Degrees, clockwise. */
  turn: v.optional(wholeNumber(0, 359)),
};

/** Where a table stands. Its size follows from its seats. */
export const spotSchema = v.object({ label: tableSchema, ...position, long: v.optional(v.boolean()) });
export type Spot = v.InferOutput<typeof spotSchema>;

export const fixtureKinds = ['stage', 'dance_floor', 'bar', 'entrance', 'picture'] as const;
export type FixtureKind = (typeof fixtureKinds)[number];

/** Anything on the plan that is not a table. A picture lies under all the rest. */
export const fixtureSchema = v.object({
  id: idSchema,
  kind: v.picklist(fixtureKinds),
  ...position,
  width: wholeNumber(1, PLAN_REACH),
  height: wholeNumber(1, PLAN_REACH),
  /** Without it, it is called by its kind. */
  name: v.optional(tableSchema),
  pictureId: v.optional(idSchema),
});
export type Fixture = v.InferOutput<typeof fixtureSchema>;

export const floorPlanSchema = v.object({ spots: v.array(spotSchema), fixtures: v.array(fixtureSchema) });
export type FloorPlan = v.InferOutput<typeof floorPlanSchema>;

export const NO_PLAN: FloorPlan = { spots: [], fixtures: [] };

const spotsByKey = new WeakMap<FloorPlan, Map<string, Spot>>();

/** Undefined for a table that nobody has placed. */
export function spotOf(plan: FloorPlan | undefined, label: string): Spot | undefined {
  if (!plan) return undefined;
  if (!spotsByKey.has(plan)) spotsByKey.set(plan, new Map(plan.spots.map((spot) => [tableKey(spot.label), spot])));
  return spotsByKey.get(plan)?.get(tableKey(label));
}

export const pairRules = ['together', 'apart'] as const;
export type PairRule = (typeof pairRules)[number];

/** Two people whose parties should share a table, or should not. */
export const pairSchema = v.object({ personIds: v.strictTuple([idSchema, idSchema]), rule: v.picklist(pairRules) });
export type Pair = v.InferOutput<typeof pairSchema>;

/** Equal for the same two people, in either order. */
export function pairKey({ personIds }: Pick<Pair, 'personIds'>): string {
  return [...personIds].sort().join();
}
