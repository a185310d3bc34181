import * as v from 'valibot';
import { adjustmentSchema, billBasisSchema, type Adjustment, type BillBasis } from '../model/billing';
import { equivalentHeads } from './tallies';

export const billSchema = v.object({
  ...billBasisSchema.entries,
  equivalentHeads: v.number(),
  extraHeads: v.number(),
  contractedCents: v.number(),
  extrasCents: v.number(),
  suppliersCents: v.number(),
  /** Negative when the caterer owes money back. */
  dueCents: v.number(),
});
export type Bill = v.InferOutput<typeof billSchema>;

export const billItems = ['contracted', 'extras', 'suppliers'] as const;
export type BillItem = (typeof billItems)[number];

/** One line of an amendment. `cents` is what it adds to the amount due. */
export const billChangeSchema = v.variant('kind', [
  v.object({ kind: v.literal('item'), item: v.picklist(billItems), cents: v.number() }),
  v.object({ kind: v.picklist(['added', 'removed']), adjustment: adjustmentSchema, cents: v.number() }),
]);
export type BillChange = v.InferOutput<typeof billChangeSchema>;

export function signedCents({ kind, cents }: Adjustment): number {
  return kind === 'surcharge' ? cents : 0 - cents;
}

export function billOf(basis: BillBasis): Bill {
  const { people, contract, adjustments } = basis;
  const heads = equivalentHeads(people);
  const extraHeads = Math.max(0, heads - contract.heads);
  const contractedCents = contract.heads * contract.headCents;
  // The only rounding: half a head at an odd price leaves half a cent, which goes up.
  const extrasCents = Math.ceil(extraHeads * contract.extraCents);
  const suppliersCents = people.staff * contract.staffCents;
  const charged = contractedCents + extrasCents + suppliersCents;
  const dueCents = adjustments.reduce((sum, adjustment) => sum + signedCents(adjustment), charged);
  return { ...basis, equivalentHeads: heads, extraHeads, contractedCents, extrasCents, suppliersCents, dueCents };
}

export function billedFor(bill: Bill, item: BillItem): { quantity: number; priceCents: number; cents: number } {
  const { contract } = bill;
  return {
    contracted: { quantity: contract.heads, priceCents: contract.headCents, cents: bill.contractedCents },
    extras: { quantity: bill.extraHeads, priceCents: contract.extraCents, cents: bill.extrasCents },
    suppliers: { quantity: bill.people.staff, priceCents: contract.staffCents, cents: bill.suppliersCents },
  }[item];
}

function adjustmentsOnlyIn(bill: Bill, other: Bill): Adjustment[] {
  return bill.adjustments.filter(
    ({ id, kind, cents }) =>
      !other.adjustments.some((each) => each.id === id && each.kind === kind && each.cents === cents),
  );
}

/** The lines that lead from one bill's amount due to another's, in the same currency. */
export function changesBetween(before: Bill, after: Bill): BillChange[] {
  const items = billItems.map((item): BillChange => ({
    kind: 'item',
    item,
    cents: billedFor(after, item).cents - billedFor(before, item).cents,
  }));
  return [
    ...items.filter(({ cents }) => cents !== 0),
    ...adjustmentsOnlyIn(before, after).map((adjustment): BillChange => ({
      kind: 'removed',
      adjustment,
      cents: 0 - signedCents(adjustment),
    })),
    ...adjustmentsOnlyIn(after, before).map((adjustment): BillChange => ({
      kind: 'added',
      adjustment,
      cents: signedCents(adjustment),
    })),
  ];
}
