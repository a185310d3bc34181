import * as v from 'valibot';
import { presenceOf } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { MOST_FROZEN_WALK_INS, type BillBasis, type Billing } from '../model/billing';
import { charges, everyoneIn, type Entry, type Person } from '../model/party';
import { staffName } from '../model/setup';
import { undoIntents } from '../operations/intents';
import type { Intent } from '../operations/operation';
import { billChangeSchema, billOf, billSchema, changesBetween, type Bill } from './bill';
import { personLineOf, personLineSchema, type PersonLine } from './person-line';
import { linesOf } from './rosters';
import { headsOf } from './tallies';

const amendmentSchema = v.object({
  /** The bill as it now stands. */
  bill: billSchema,
  /** Missing if the currency changed. The two bills cannot be compared then, and this one replaces the other. */
  differenceCents: v.optional(v.number()),
  /** They add up to the difference. */
  changes: v.array(billChangeSchema),
  /** Who came since closing. */
  people: v.array(personLineSchema),
});
export type Amendment = v.InferOutput<typeof amendmentSchema>;

export const statementSchema = v.object({
  /** Frozen once the statement is closed, like the next. */
  bill: billSchema,
  walkIns: v.array(personLineSchema),
  closed: v.optional(v.object({ at: v.number(), by: v.string() })),
  /** Present when anything changed after closing. */
  amendment: v.optional(amendmentSchema),
});
export type Statement = v.InferOutput<typeof statementSchema>;

type Closing = NonNullable<Billing['closed']>;

function basisOf(list: EventList): BillBasis | undefined {
  const { contract, adjustments = [] } = list.setup.billing ?? {};
  return contract && { people: headsOf(list).people, contract, adjustments };
}

/** The closer saw all that had synced, and whatever of their own was still waiting on their phone. */
function wasSeen(checkIn: Entry, closed: Closing): boolean {
  const { version = 0, by, at } = checkIn;
  return (
    version <= closed.seenVersion ||
    closed.alsoSeen?.includes(version) === true ||
    (by === closed.by && at <= closed.at)
  );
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

function amendmentOf(closed: Bill, bill: Bill, people: PersonLine[]): Amendment | undefined {
  if (bill.contract.currency !== closed.contract.currency) return { bill, changes: [], people };
  const changes = changesBetween(closed, bill);
  const isRecounted = charges.some((charge) => bill.people[charge] !== closed.people[charge]);
  if (changes.length === 0 && people.length === 0 && !isRecounted) return undefined;
  return { bill, differenceCents: bill.dueCents - closed.dueCents, changes, people };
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
  return {
    bill,
    walkIns: walkInsAtClosing(list, closed, people),
    closed: { at: closed.at, by: staffName(list.setup, closed.by) },
    amendment: amendmentOf(bill, current, people),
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

/** For someone who never really came, such as a walk-in made to try the app: takes back all their entries. */
function takeOffBillIntents(person: Person): Intent[] {
  const undone = new Set(person.entries.map(({ undoes }) => undoes));
  return person.entries.flatMap(({ id, action }) =>
    action === 'undo' || undone.has(id) ? [] : undoIntents(person, id),
  );
}

export function deletedButBilled(list: EventList): { line: PersonLine; takeOff: Intent[] }[] {
  return linesOf(list, 'deletedButBilled').flatMap((line) => {
    const person = list.person(line.id);
    return person ? [{ line, takeOff: takeOffBillIntents(person) }] : [];
  });
}
