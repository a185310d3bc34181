import * as v from 'valibot';
import { limits } from './limits';
import { charges } from './party';
import { countSchema, filledTextSchema, idSchema, instantSchema, textSchema } from './values';

/** Small enough that the largest event's bill stays an exact integer. */
export const MOST_CENTS = 10_000_000_000;
export const MOST_ADJUSTMENTS = 100;
/** More would not fit in the request that closes a statement. */
export const MOST_FROZEN_WALK_INS = 3000;

/** Each has a hundred cents. */
export const currencies = ['BRL', 'USD', 'EUR', 'GBP', 'ARS', 'AUD', 'CAD', 'CHF', 'COP', 'MXN', 'UYU'] as const;
export type Currency = (typeof currencies)[number];

export const adjustmentKinds = ['deposit', 'discount', 'surcharge'] as const;

const centsSchema = v.pipe(countSchema, v.maxValue(MOST_CENTS));
const headsSchema = v.pipe(countSchema, v.maxValue(limits.peoplePerEvent));

/** The caterer's terms. The heads contracted are paid for whether or not they come. */
export const contractSchema = v.object({
  heads: headsSchema,
  currency: v.picklist(currencies),
  headCents: centsSchema,
  extraCents: centsSchema,
  staffCents: centsSchema,
});

export const adjustmentSchema = v.object({
  id: idSchema,
  kind: v.picklist(adjustmentKinds),
  cents: centsSchema,
  reason: filledTextSchema(limits.nameLength),
});
export type Adjustment = v.InferOutput<typeof adjustmentSchema>;

export const peopleByChargeSchema = v.object({
  full: headsSchema,
  half: headsSchema,
  free: headsSchema,
  staff: headsSchema,
});
export type PeopleByCharge = v.InferOutput<typeof peopleByChargeSchema>;

/** All that a bill is worked out from. */
export const billBasisSchema = v.object({
  people: peopleByChargeSchema,
  contract: contractSchema,
  adjustments: v.pipe(v.array(adjustmentSchema), v.maxLength(MOST_ADJUSTMENTS)),
});
export type BillBasis = v.InferOutput<typeof billBasisSchema>;

/** The walk-ins on a closed statement. Their names stay on the list alone, where erasure reaches them. */
export const frozenWalkInsSchema = v.pipe(
  v.array(
    v.object({
      id: idSchema,
      charge: v.picklist(charges),
      deleted: v.boolean(),
      arrivedAt: v.optional(instantSchema),
      servedBy: v.optional(textSchema(limits.nameLength)),
    }),
  ),
  v.maxLength(MOST_FROZEN_WALK_INS),
);

/** Only producers see it. */
export const billingSchema = v.object({
  contract: v.optional(contractSchema),
  adjustments: v.array(adjustmentSchema),
  /** The statement as its closer saw it, on a list at `seenVersion`. */
  closed: v.optional(
    v.object({
      basis: billBasisSchema,
      walkIns: v.optional(frozenWalkInsSchema),
      at: v.number(),
      by: v.string(),
      seenVersion: v.number(),
      alsoSeen: v.optional(v.array(v.number())),
    }),
  ),
  /** By a walk-in's id, the look-alikes that the producer ruled to be other people. */
  distinctFrom: v.record(v.string(), v.array(v.string())),
});
export type Billing = v.InferOutput<typeof billingSchema>;
