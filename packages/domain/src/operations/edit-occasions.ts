import * as v from 'valibot';
import { limits } from '../model/limits';
import { producers } from '../model/roles';
import { chargeRuleSchema, occasionDetailsSchema, type Occasion } from '../model/setup';
import { idSchema } from '../model/values';
import { findOccasion, occasionsOf } from '../occasions/occasions';
import { assignChanges } from './assign-changes';
import { personIdsSchema } from './edit-people';
import type { Refusal } from './outcome';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

/** Only what changed. Null clears a detail. */
const occasionChangesSchema = v.object({
  ...v.partial(v.omit(occasionDetailsSchema, ['id'])).entries,
  endsAt: v.nullish(occasionDetailsSchema.entries.endsAt.wrapped),
  venue: v.nullish(occasionDetailsSchema.entries.venue.wrapped),
  chargeRule: v.nullish(v.partial(chargeRuleSchema)),
});
type OccasionChanges = v.InferOutput<typeof occasionChangesSchema>;

function checkOccasion(work: Workspace, occasion: Occasion): Refusal | undefined {
  const limit = limits.occasionsPerEvent;
  if (occasionsOf(work.openSetup()).length > limit) return { code: 'too_many_occasions', limit };
  if ((occasion.endsAt ?? Infinity) <= occasion.startsAt) return { code: 'ends_before_start' };
  const hasNoList = occasion.deleted ?? occasion.informationOnly;
  return hasNoList && work.list.sideCounts.attended[occasion.id] ? { code: 'occasion_attended' } : undefined;
}

function change(
  work: Workspace,
  occasionId: string,
  changes: OccasionChanges & { deleted?: true | null },
): Refusal | undefined {
  const occasion = findOccasion(work.openSetup(), occasionId);
  if (!occasion) return { code: 'unknown_occasion' };
  if (changes.startsAt !== undefined && occasion.endsAt) occasion.endsAt += changes.startsAt - occasion.startsAt;
  if (changes.informationOnly && !occasion.informationOnly) occasion.hadList = true;
  const chargeRule = changes.chargeRule && { ...occasion.chargeRule, ...changes.chargeRule };
  assignChanges(occasion, { ...changes, chargeRule });
  return checkOccasion(work, occasion);
}

export const addOccasion = defineRule(
  'occasion.add',
  { occasion: occasionDetailsSchema },
  {
    roles: producers,
    apply(work, { occasion }) {
      if (findOccasion(work.list.setup, occasion.id)) return { code: 'id_taken' };
      const added = { ...occasion, tables: [] };
      (work.openSetup().occasions ??= []).push(added);
      return checkOccasion(work, added);
    },
  },
);

export const editOccasion = defineRule(
  'occasion.edit',
  { occasionId: idSchema, changes: occasionChangesSchema },
  { roles: producers, apply: (work, { occasionId, changes }) => change(work, occasionId, changes) },
);

/** Its invitations, answers and tables stay out of sight, so that it can be restored whole. */
export const deleteOccasion = defineRule(
  'occasion.delete',
  { occasionId: idSchema },
  { roles: producers, apply: (work, { occasionId }) => change(work, occasionId, { deleted: true }) },
);

export const restoreOccasion = defineRule(
  'occasion.restore',
  { occasionId: idSchema },
  { roles: producers, apply: (work, { occasionId }) => change(work, occasionId, { deleted: null }) },
);

/** Only the people named: a guest does not bring their companions with them. */
export const invite = defineRule(
  'occasion.invite',
  { personIds: personIdsSchema, invited: v.boolean() },
  {
    roles: producers,
    people: ({ personIds }) => personIds,
    apply(work, { personIds, invited }) {
      for (const personId of personIds) {
        const person = work.open(personId)?.person;
        if (!person) return { code: 'unknown_person' };
        if (invited === (person.invited === false)) person.invited = invited ? undefined : false;
      }
      return undefined;
    },
  },
);
