import * as v from 'valibot';
import {
  adjustmentSchema,
  billBasisSchema,
  contractSchema,
  frozenWalkInsSchema,
  MOST_ADJUSTMENTS,
  type Billing,
} from '../model/billing';
import { producers } from '../model/roles';
import { countSchema, idSchema } from '../model/values';
import { assignChanges } from './assign-changes';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

export const MOST_LOOK_ALIKES = 50;

function openBilling(work: Workspace): Billing {
  const setup = work.openSetup();
  setup.billing ??= { adjustments: [], distinctFrom: {} };
  return setup.billing;
}

export const editContract = defineRule(
  'contract.edit',
  {
    /** Only the terms that changed. The first edit must give them all. */
    contract: v.partial(contractSchema),
  },
  {
    roles: producers,
    apply(work, { contract: changes }) {
      const contract = { ...work.list.setup.billing?.contract };
      assignChanges(contract, changes);
      if (!v.is(contractSchema, contract)) return { code: 'invalid', field: 'contract' };
      openBilling(work).contract = contract;
      work.openSetup().headsContracted = contract.heads;
      return undefined;
    },
  },
);

export const addAdjustment = defineRule(
  'adjustment.add',
  { adjustment: adjustmentSchema },
  {
    roles: producers,
    apply(work, { adjustment }) {
      const { adjustments } = openBilling(work);
      if (adjustments.some(({ id }) => id === adjustment.id)) return { code: 'id_taken' };
      return adjustments.push(adjustment) > MOST_ADJUSTMENTS
        ? { code: 'too_many_adjustments', limit: MOST_ADJUSTMENTS }
        : undefined;
    },
  },
);

export const removeAdjustment = defineRule(
  'adjustment.remove',
  { adjustmentId: idSchema },
  {
    roles: producers,
    apply(work, { adjustmentId }) {
      const billing = openBilling(work);
      billing.adjustments = billing.adjustments.filter(({ id }) => id !== adjustmentId);
      return undefined;
    },
  },
);

/** It carries the figures that the producer saw, since those are what was agreed with the caterer, offline too. */
export const closeStatement = defineRule(
  'statement.close',
  {
    basis: billBasisSchema,
    walkIns: v.optional(frozenWalkInsSchema),
    seenVersion: countSchema,
    /** Later versions that the closer had seen too: those in which a venue's laptop brought its work home. */
    alsoSeen: v.optional(v.array(countSchema)),
  },
  {
    roles: producers,
    apply(work, { basis, walkIns, seenVersion, alsoSeen }) {
      if (work.list.setup.billing?.closed) return { code: 'statement_closed' };
      openBilling(work).closed = { basis, walkIns, seenVersion, alsoSeen, at: work.at, by: work.author.id };
      return undefined;
    },
  },
);

export const reopenStatement = defineRule(
  'statement.reopen',
  {},
  {
    roles: producers,
    apply(work) {
      delete openBilling(work).closed;
      return undefined;
    },
  },
);

/** Rules that a walk-in is none of the people they resemble. The other ruling is `people.merge`. */
export const dismissLookAlike = defineRule(
  'look-alike.dismiss',
  { walkInId: idSchema, otherIds: v.pipe(v.array(idSchema), v.maxLength(MOST_LOOK_ALIKES)) },
  {
    roles: producers,
    people: ({ walkInId }) => [walkInId],
    apply(work, { walkInId, otherIds }) {
      if (!work.list.partyOf(walkInId)) return { code: 'unknown_person' };
      const { distinctFrom } = openBilling(work);
      distinctFrom[walkInId] = [...new Set([...otherIds, ...(distinctFrom[walkInId] ?? [])])].slice(
        0,
        MOST_LOOK_ALIKES,
      );
      return undefined;
    },
  },
);
