import { arrangeBlocks } from './arrange-blocks';
import { blocksOf, hasRoomBeside, isTorn, isWelcome, pairedWith, type Block } from './blocks';
import type { PartyToSeat, SeatingProblem, SeatingProposal, UnplacedReason } from './seating-problem';
import { TableInPlay } from './table-in-play';

/**
 * Proposes tables for the parties that have none. It seats as many people as it can, and then as many as it can beside
 * others of their circles. It obeys every pair, overfills no table, and splits only a party that no table could hold.
 */
export function seatTheRest(problem: SeatingProblem): SeatingProposal {
  const tables = tablesInPlay(problem);
  const pairs = { together: pairedWith(problem.together), apart: pairedWith(problem.apart) };
  const seatedIds = new Set(problem.parties.filter(({ table }) => table !== undefined).map(({ id }) => id));
  const unseated = problem.parties.filter(({ table, size }) => table === undefined && size > 0);
  const mostSeats = tables.reduce((most, { seats }) => Math.max(most, seats), 0);
  const proposal: SeatingProposal = { placed: [], unplaced: [] };

  for (const party of unseated.filter(({ size }) => size > mostSeats)) {
    const [block] = blocksOf([party], seatedIds, pairs);
    const shares = block ? spreadOver(tables, block) : 'no_room';
    if (typeof shares === 'string') {
      proposal.unplaced.push({ partyId: party.id, reason: shares });
      continue;
    }
    for (const [table, size] of shares) table.seat(party, size);
    seatedIds.add(party.id);
    proposal.placed.push({ partyId: party.id, shares: [...shares].map(([{ id }, size]) => ({ table: id, size })) });
  }

  const fitting = unseated.filter(({ size }) => size <= mostSeats);
  const blocks = blocksOf(fitting, seatedIds, pairs);
  arrangeBlocks(
    blocks.filter((block) => !isTorn(block)),
    tables.filter(({ free }) => free > 0),
  );
  for (const block of blocks) {
    for (const party of block.parties) {
      const { id: partyId, size } = party;
      if (block.table) proposal.placed.push({ partyId, shares: [{ table: block.table.id, size }] });
      else proposal.unplaced.push({ partyId, reason: whyUnplaced(party, block, tables) });
    }
  }
  return proposal;
}

function tablesInPlay({ tables, parties }: SeatingProblem): TableInPlay[] {
  const sitters = new Map<string | undefined, PartyToSeat[]>(tables.map(({ id }) => [id, []]));
  for (const party of parties) sitters.get(party.table)?.push(party);
  return tables.map(({ id, free }) => {
    const seated = sitters.get(id) ?? [];
    const seats = seated.reduce((sum, { size }) => sum + size, Math.max(free, 0));
    const table = new TableInPlay(id, seats);
    for (const party of seated) table.seat(party);
    return table;
  });
}

/** How many of a party that is larger than any table go to each of as few tables as will do. */
function spreadOver(tables: readonly TableInPlay[], block: Block): Map<TableInPlay, number> | UnplacedReason {
  const withRoom = tables.filter(({ free }) => free > 0);
  if (withRoom.reduce((sum, { free }) => sum + free, 0) < block.size) return 'no_room';
  const emptiestFirst = withRoom.filter((table) => isWelcome(block, table)).sort((a, b) => b.free - a.free);
  const required = block.beside.map((id) => emptiestFirst.find(({ partyIds }) => partyIds.has(id)));
  const shares = new Map<TableInPlay, number>();
  let left = block.size;
  for (const table of new Set([...required, ...emptiestFirst])) {
    if (!table || left === 0) break;
    const size = Math.min(left, table.free);
    shares.set(table, size);
    left -= size;
  }
  if (!required.every((table) => table && shares.has(table))) return 'together';
  return left > 0 ? 'apart' : shares;
}

function whyUnplaced(party: PartyToSeat, block: Block, tables: readonly TableInPlay[]): UnplacedReason {
  if (!tables.some(({ free }) => free >= party.size)) return 'no_room';
  return tables.some((table) => hasRoomBeside(block, table)) ? 'apart' : 'together';
}
