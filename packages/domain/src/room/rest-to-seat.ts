import { countedIn } from '../attendance/invitation';
import type { EventList } from '../list/event-list';
import { needsSeat, tablesOf } from '../list/table-usage';
import type { PairRule } from '../model/floor-plan';
import { hostOf } from '../model/host';
import type { Party } from '../model/party';
import { chargeOf } from '../model/setup';
import { tableKey } from '../model/tables';
import type { PartyPair, PartyToSeat, SeatingProblem, SeatingProposal } from '../seating/seating-problem';
import { compareText, fold } from '../text/fold';
import { pairsOf } from './pairs';

/** Those of a party who need a table and have none. Suppliers are not put among the guests. */
export function restOf({ setup }: EventList, party: Party | undefined): string[] {
  if (!party) return [];
  return countedIn(party)
    .filter((person) => person.table === undefined && needsSeat(person) && chargeOf(person, setup, party) !== 'staff')
    .map(({ id }) => id);
}

/** The list as `seatTheRest` takes it. A table's id is its label, and the unseated of a party have the party's id. */
export function seatingProblemOf(list: EventList): SeatingProblem {
  const tables = tablesOf(list);
  const labels = new Map(tables.map(({ key, label }) => [key, label]));

  /** The unseated first, if there are any, and then those at each table. */
  function partsOf(party: Party): PartyToSeat[] {
    const host = hostOf(list.setup, party);
    const circles = [party.group ? `group/${fold(party.group)}` : [], host ? `host/${host.id}` : []].flat();
    const sizes = new Map<string | undefined, number>([[undefined, restOf(list, party).length]]);
    for (const { table } of countedIn(party).filter(needsSeat)) {
      const label = table && labels.get(tableKey(table));
      if (label) sizes.set(label, (sizes.get(label) ?? 0) + 1);
    }
    const parts = [...sizes].filter(([, size]) => size > 0);
    return parts.map(([table, size]) => ({ id: table ? `${party.id}/${table}` : party.id, size, table, circles }));
  }

  const inOrder = [...list.parties()].sort((a, b) => compareText(a.id, b.id));
  const parts = new Map(inOrder.map((party) => [party.id, partsOf(party)]));
  // The rest of a party that is partly seated joins it, or is reported: seating them elsewhere would split it.
  const pairs: Record<PairRule, PartyPair[]> = { together: [], apart: [] };
  for (const [rest, seated] of parts.values())
    if (rest && !rest.table && seated) pairs.together.push([rest.id, seated.id]);
  for (const { rule, partyIds } of pairsOf(list)) {
    const [ones = [], others = []] = partyIds.map((id) => parts.get(id)?.slice(0, rule === 'apart' ? Infinity : 1));
    for (const one of ones) for (const other of others) pairs[rule].push([one.id, other.id]);
  }
  return {
    tables: tables.map(({ label, capacity = 0, expected }) => ({ id: label, free: Math.max(capacity - expected, 0) })),
    parties: [...parts.values()].flat(),
    ...pairs,
  };
}

/** By each table's label, the ids of the people who would join it, party by party. */
export function proposedSeats(list: EventList, { placed }: SeatingProposal): Map<string, string[][]> {
  const seats = new Map<string, string[][]>();
  for (const { partyId, shares } of placed) {
    const waiting = restOf(list, list.party(partyId));
    for (const { table, size } of shares) seats.set(table, [...(seats.get(table) ?? []), waiting.splice(0, size)]);
  }
  return seats;
}
