import * as v from 'valibot';
import { presenceOf } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { billBasisSchema, MOST_FROZEN_WALK_INS, type Adjustment, type BillBasis, type Billing } from '../model/billing';
import { everyoneIn, type Entry } from '../model/party';
import { staffName } from '../model/setup';
import type { Intent } from '../operations/operation';
import { personLineOf, personLineSchema, type PersonLine } from './person-line';
import { linesOf } from './rosters';
import { equivalentHeads, headsOf } from './tallies';

const billSchema = v.object({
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

export const statementSchema = v.object({
  /** Frozen once the statement is closed, like the next. */
  bill: billSchema,
  walkIns: v.array(personLineSchema),
  closed: v.optional(v.object({ at: v.number(), by: v.string() })),
  /** Present when anything changed after closing: the bill as it now stands, and who came since. */
  amendment: v.optional(v.object({ bill: billSchema, differenceCents: v.number(), people: v.array(personLineSchema) })),
});
export type Statement = v.InferOutput<typeof statementSchema>;

type Closing = NonNullable<Billing['closed']>;

export function signedCents({ kind, cents }: Adjustment): number {
  return kind === 'surcharge' ? cents : 0 - cents;
}

function billOf(basis: BillBasis): Bill {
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

function basisOf(list: EventList): BillBasis | undefined {
  const { contract, adjustments = [] } = list.setup.billing ?? {};
  return contract && { people: headsOf(list).people, contract, adjustments };
}

/** The closer saw all that had synced, and whatever of their own was still waiting on their phone. */
function wasSeen(checkIn: Entry, closed: Closing): boolean {
  return (checkIn.version ?? 0) <= closed.seenVersion || (checkIn.by === closed.by && checkIn.at <= closed.at);
}

function cameAfterClosing(list: EventList, closed: Closing): PersonLine[] {
  const changedSince = [...list.parties()].filter(({ version }) => version > closed.seenVersion);
  const lines = changedSince.flatMap((party) =>
    everyoneIn(party).flatMap((person) => {
      const { standing, repeated } = presenceOf(person);
      const counted = [...standing, ...repeated].some((entry) => entry.action === 'in' && wasSeen(entry, closed));
      return standing.length === 0 || counted ? [] : [personLineOf(party, person, list.setup)];
    }),
  );
  return lines.sort((a, b) => (a.arrivedAt ?? Number.MAX_VALUE) - (b.arrivedAt ?? Number.MAX_VALUE));
}

function walkInsAtClosing(list: EventList, { walkIns }: Closing, late: readonly PersonLine[]): PersonLine[] {
  if (!walkIns) {
    const lateIds = new Set(late.map(({ id }) => id));
    return linesOf(list, 'walkIns').filter(({ id }) => !lateIds.has(id));
  }
  return walkIns.flatMap(({ id, charge, deleted, arrivedAt, servedBy }) => {
    const [party, person] = [list.partyOf(id), list.person(id)];
    const frozen = { id, charge, deleted, arrivedAt, servedBy, origin: 'walk_in' as const, attended: true };
    return party && person ? [{ ...personLineOf(party, person, list.setup), ...frozen }] : [];
  });
}

/** The caterer's statement. There is none until the contract is entered. */
export function statementOf(list: EventList): Statement | undefined {
  const basis = basisOf(list);
  const closed = list.setup.billing?.closed;
  if (!basis) return undefined;
  const current = billOf(basis);
  if (!closed) return { bill: current, walkIns: linesOf(list, 'walkIns') };

  const bill = billOf(closed.basis);
  const people = cameAfterClosing(list, closed);
  const differenceCents = current.dueCents - bill.dueCents;
  const recounted = Object.entries(current.people).some(([charge, n]) => Reflect.get(bill.people, charge) !== n);
  const isAmended = people.length > 0 || differenceCents !== 0 || recounted;
  return {
    bill,
    walkIns: walkInsAtClosing(list, closed, people),
    closed: { at: closed.at, by: staffName(list.setup, closed.by) },
    amendment: isAmended ? { bill: current, differenceCents, people } : undefined,
  };
}

export function closeStatementIntents(list: EventList, seenVersion: number): Intent[] {
  const basis = basisOf(list);
  const seen = linesOf(list, 'walkIns').map(({ id, charge, deleted, arrivedAt, servedBy }) => ({
    id,
    charge,
    deleted,
    arrivedAt,
    servedBy,
  }));
  const walkIns = seen.length <= MOST_FROZEN_WALK_INS ? seen : undefined;
  return basis ? [{ kind: 'statement.close', basis, walkIns, seenVersion }] : [];
}
