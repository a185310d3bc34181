import type { PartyPair, PartyToSeat, SeatingProblem, SeatingProposal } from '../seating/seating-problem';
import { seededRandom } from '../seeded-random';

const PARTY_SIZES = [1, 1, 1, 2, 2, 2, 2, 3, 3, 4, 5, 6];
const TABLE_SIZES = [8, 10, 10, 12];

/** A made-up room with few seats to spare or a few too few, some people seated, and some pairs. */
export function generateSeating(people: number, seed: number): SeatingProblem {
  const random = seededRandom(seed);
  const below = (count: number): number => Math.floor(random() * count);
  const tables: { id: string; free: number }[] = [];
  for (let seats = people * (0.9 + random() * 0.2); seats > 0;) {
    const free = TABLE_SIZES[below(TABLE_SIZES.length)] ?? 0;
    tables.push({ id: String(tables.length + 1), free });
    seats -= free;
  }
  const parties: PartyToSeat[] = [];
  for (let left = people; left > 0;) {
    const size = Math.min(PARTY_SIZES[below(PARTY_SIZES.length)] ?? 0, left);
    const circles = [`group ${below(2 + people / 25)}`, ...(random() < 0.5 ? [`host ${below(2 + people / 30)}`] : [])];
    const wish = random() < 0.1 ? tables[below(tables.length)] : undefined;
    const table = wish && wish.free >= size ? wish : undefined;
    if (table) table.free -= size;
    parties.push({ id: `party ${parties.length}`, size, circles, table: table?.id });
    left -= size;
  }
  const anyParty = (): string => `party ${below(parties.length)}`;
  const somePairs = (): PartyPair[] =>
    Array.from({ length: 1 + parties.length / 25 }, (): PartyPair => [anyParty(), anyParty()]).filter(
      ([a, b]) => a !== b,
    );
  return { tables, parties, together: somePairs(), apart: somePairs() };
}

export interface SeatingQuality {
  seated: number;
  /** Pairs of people, of different parties, who share a table and a circle. Those who sat so already do not count. */
  acquaintances: number;
}

/** What seating `added` at a table gains, or undefined if that breaks a rule. It shares no code with the solver. */
export function qualityAt(
  problem: SeatingProblem,
  tableId: string,
  added: readonly PartyToSeat[],
): SeatingQuality | undefined {
  const seated = added.reduce((sum, { size }) => sum + size, 0);
  if (seated > (problem.tables.find(({ id }) => id === tableId)?.free ?? 0)) return undefined;
  const everyone = [...added, ...problem.parties.filter(({ table }) => table === tableId)];
  const isHere = (id: string): boolean => everyone.some((party) => party.id === id);
  const touches = (pair: PartyPair): boolean => added.some(({ id }) => pair.includes(id));
  if (problem.together.some((pair) => touches(pair) && !pair.every(isHere))) return undefined;
  if (problem.apart.some((pair) => touches(pair) && pair.every(isHere))) return undefined;
  let acquaintances = 0;
  added.forEach((party, at) => {
    for (const other of everyone.slice(at + 1)) {
      acquaintances +=
        party.size * other.size * party.circles.filter((circle) => other.circles.includes(circle)).length;
    }
  });
  return { seated, acquaintances };
}

const NOTHING: SeatingQuality = { seated: 0, acquaintances: 0 };
const plus = (a: SeatingQuality, b: SeatingQuality): SeatingQuality => ({
  seated: a.seated + b.seated,
  acquaintances: a.acquaintances + b.acquaintances,
});

/** Throws if the proposal breaks a rule. */
export function qualityOf(problem: SeatingProblem, { placed }: Pick<SeatingProposal, 'placed'>): SeatingQuality {
  const tableOf = new Map(placed.map(({ partyId, shares }) => [partyId, shares[0]?.table]));
  return problem.tables.reduce((sum, table) => {
    const added = problem.parties.filter(({ id }) => tableOf.get(id) === table.id);
    const quality = qualityAt(problem, table.id, added);
    if (!quality) throw new Error(`Table ${table.id} breaks a rule.`);
    return plus(sum, quality);
  }, NOTHING);
}

/** The best that can be done, found by trying every set of parties at every table. For up to some 15 parties. */
export function bestQuality(problem: SeatingProblem): SeatingQuality {
  const unseated = problem.parties.filter(({ table }) => table === undefined);
  const sets = Array.from({ length: 2 ** unseated.length }, (_, set) => unseated.filter((_, at) => set & (1 << at)));
  let best = sets.map(() => NOTHING);
  for (const { id } of problem.tables) {
    const here = sets.map((added) => qualityAt(problem, id, added));
    const earlier = best;
    best = earlier.map((without, set) => {
      let top = without;
      for (let part = set; part > 0; part = (part - 1) & set) {
        const gained = here[part];
        if (!gained) continue;
        const sum = plus(gained, earlier[set ^ part] ?? NOTHING);
        if ((sum.seated - top.seated || sum.acquaintances - top.acquaintances) > 0) top = sum;
      }
      return top;
    });
  }
  return best[best.length - 1] ?? NOTHING;
}
