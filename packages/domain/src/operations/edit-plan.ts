import * as v from 'valibot';
import { isErased } from '../erasure/erase-person';
import { fixtureSchema, NO_PLAN, pairKey, pairSchema, spotSchema, type Fixture, type Spot } from '../model/floor-plan';
import { limits } from '../model/limits';
import { producers } from '../model/roles';
import { tableKey, tableLabel } from '../model/tables';
import { idSchema, tableSchema } from '../model/values';
import type { Refusal } from './outcome';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

const planChangesSchema = v.partial(
  v.object({
    spots: v.array(spotSchema),
    fixtures: v.array(fixtureSchema),
    /** Tables' labels. The tables themselves stay: see `tables.edit`. */
    removeSpots: v.array(tableSchema),
    removeFixtures: v.array(idSchema),
  }),
);
export type PlanChanges = v.InferOutput<typeof planChangesSchema>;

// Undo compares pieces as JSON, so each is stored in one form.
function storedSpot({ label, x, y, turn, long }: Spot): Spot {
  return { label: tableLabel(label), x, y, turn: turn || undefined, long: long || undefined };
}

function storedFixture({ id, kind, x, y, turn, width, height, name, pictureId }: Fixture): Fixture {
  return { id, kind, x, y, turn: turn || undefined, width, height, name, pictureId };
}

function changePlan(work: Workspace, changes: PlanChanges): Refusal | undefined {
  const { plan = NO_PLAN } = work.list.setup;
  const spots = new Map(plan.spots.map((spot) => [tableKey(spot.label), spot]));
  const fixtures = new Map(plan.fixtures.map((fixture) => [fixture.id, fixture]));
  for (const label of changes.removeSpots ?? []) spots.delete(tableKey(label));
  for (const id of changes.removeFixtures ?? []) fixtures.delete(id);
  for (const spot of changes.spots ?? []) spots.set(tableKey(spot.label), storedSpot(spot));
  for (const fixture of changes.fixtures ?? []) fixtures.set(fixture.id, storedFixture(fixture));
  const pieces = spots.size + fixtures.size;
  if (pieces > limits.planPieces) return { code: 'plan_full', limit: limits.planPieces };
  work.openSetup().plan = pieces > 0 ? { spots: [...spots.values()], fixtures: [...fixtures.values()] } : undefined;
  return undefined;
}

/** It touches only the pieces that it names, so two people who move different ones both get their way. */
export const editPlan = defineRule('plan.edit', planChangesSchema.entries, { roles: producers, apply: changePlan });

/**
 * Fixes where tables were laid out by themselves, but for those that someone has placed meanwhile. It also declares
 * them, so that a table stays in the room when its last guest is moved away.
 */
export const layOutPlan = defineRule(
  'plan.lay-out',
  { spots: v.array(spotSchema) },
  {
    roles: producers,
    apply(work, { spots }) {
      const { plan = NO_PLAN, tables } = work.list.setup;
      const fresh = new Map(spots.map((spot) => [tableKey(spot.label), spot]));
      for (const { label } of plan.spots) fresh.delete(tableKey(label));
      const refusal = changePlan(work, { spots: [...fresh.values()] });
      for (const { label } of tables) fresh.delete(tableKey(label));
      work.openSetup().tables = [
        ...tables,
        ...Array.from(fresh.values(), ({ label }) => ({ label: tableLabel(label) })),
      ];
      return refusal;
    },
  },
);

/** A null rule forgets the pair. */
export const setPair = defineRule(
  'pair.set',
  { personIds: pairSchema.entries.personIds, rule: v.nullable(pairSchema.entries.rule) },
  {
    roles: producers,
    people: ({ personIds }) => personIds,
    apply(work, { personIds, rule }) {
      const pairs = (work.list.setup.pairs ?? []).filter((pair) => pairKey(pair) !== pairKey({ personIds }));
      if (rule) {
        const [one, other] = personIds.map((id) => work.list.partyOf(id));
        if (!one || !other) return { code: 'unknown_person' };
        if (one.id === other.id) return { code: 'same_party' };
        if (personIds.some((id) => isErased(work.list, id))) return { code: 'erased' };
        pairs.push({ personIds, rule });
      }
      if (pairs.length > limits.pairs) return { code: 'too_many_pairs', limit: limits.pairs };
      work.openSetup().pairs = pairs.length > 0 ? pairs : undefined;
      return undefined;
    },
  },
);
