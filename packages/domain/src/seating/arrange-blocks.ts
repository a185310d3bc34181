import { seededRandom } from '../seeded-random';
import { hasRoomBeside, isWelcome, type Block } from './blocks';
import type { TableInPlay } from './table-in-play';

// The work is counted in rounds and not in time, so that one list always gets one answer.
const ROUNDS_FOR_A_BLOCK = 60;
const FEWEST_ROUNDS = 16_000;
const MOST_ROUNDS = 200_000;
/** In acquaintances. Early rounds may lose this much, which lets the search leave a seating that is only locally best. */
const FIRST_TOLERANCE = 8;
const MOST_LIFTED_FROM_A_TABLE = 10;
/** Seating one more person outweighs any company, and company outweighs few, evenly filled tables. */
const Worth = { seated: 1e6, acquaintance: 1, tableInUse: -0.01 } as const;

function worthOf(tables: readonly TableInPlay[]): number {
  let worth = 0;
  for (const { seats, free, acquaintances } of tables) {
    const use = free === seats ? 0 : 1 + (free / seats) ** 2;
    worth += (seats - free) * Worth.seated + acquaintances * Worth.acquaintance + use * Worth.tableInUse;
  }
  return worth;
}

/**
 * Gives blocks their tables. After a first pass, each round clears a few tables, seats their blocks again in another
 * order along with some that are left out, and keeps the result unless it is worse.
 */
export function arrangeBlocks(blocks: readonly Block[], tables: readonly TableInPlay[]): void {
  if (blocks.length === 0 || tables.length === 0) return;
  const random = seededRandom(1);
  const pick = <Item>(items: readonly Item[]): Item | undefined => items[Math.floor(random() * items.length)];
  const byCircle = blocksByCircle(blocks);
  const byTable = new Map<TableInPlay | undefined, Block[]>(tables.map((table) => [table, []]));
  byTable.set(undefined, [...blocks]);
  const blocksAt = (table: TableInPlay | undefined): Block[] => byTable.get(table) ?? [];

  function move(block: Block, table: TableInPlay | undefined): void {
    if (block.table === table) return;
    const others = blocksAt(block.table);
    others.splice(others.lastIndexOf(block), 1);
    for (const party of block.parties) {
      block.table?.unseat(party);
      table?.seat(party);
    }
    blocksAt((block.table = table)).push(block);
  }

  /** Between tables where it knows as many, it takes the fullest, or the emptiest if it is to `spread`. */
  function seatAtBest(block: Block, choices: readonly TableInPlay[], spread: boolean): void {
    let best: TableInPlay | undefined;
    let bestAppeal = -Infinity;
    for (const table of choices) {
      if (!hasRoomBeside(block, table) || !isWelcome(block, table)) continue;
      let appeal = (spread ? -1 : 1) / (table.free + 1);
      for (const party of block.parties) appeal += party.size * table.knownTo(party);
      if (appeal > bestAppeal) [best, bestAppeal] = [table, appeal];
    }
    move(block, best);
  }

  /** Mostly tables over which one circle is scattered, since that is where there is something to gain. */
  function tablesToClear(): TableInPlay[] {
    const circle = byCircle.get(pick(pick(blocks)?.parties[0]?.circles ?? []) ?? '') ?? blocks;
    const chosen = [
      pick(circle)?.table,
      pick(circle)?.table ?? pick(tables),
      random() < 0.5 ? pick(tables) : undefined,
    ];
    return [...new Set(chosen)].filter((table) => table !== undefined);
  }

  function playRound(tolerance: number): void {
    const cleared = tablesToClear();
    const before = worthOf(cleared);
    const leftOut = [...new Set([pick(blocksAt(undefined)), pick(blocksAt(undefined))])];
    const disorder = random() * 8;
    const lifted = [...cleared.flatMap((table) => blocksAt(table).slice(0, MOST_LIFTED_FROM_A_TABLE)), ...leftOut]
      .filter((block) => block !== undefined)
      .map((block) => ({ block, from: block.table, turn: random() * disorder - block.size }))
      .sort((a, b) => a.turn - b.turn);
    for (const { block } of lifted) move(block, undefined);
    const spread = random() < 0.7;
    for (const { block } of lifted) seatAtBest(block, cleared, spread);
    if (worthOf(cleared) < before - tolerance) for (const { block, from } of lifted) move(block, from);
  }

  // Those with the least choice go first.
  const hardestFirst = [...blocks].sort((a, b) => b.beside.length - a.beside.length || b.size - a.size);
  for (const block of hardestFirst) seatAtBest(block, tables, block.parties[0]?.circles.length !== 0);

  // A small room is quick to search, so it is shaken up and searched again, and the best try is kept.
  const rounds = Math.min(ROUNDS_FOR_A_BLOCK * blocks.length, MOST_ROUNDS);
  let best = { worth: worthOf(tables), tables: blocks.map(({ table }) => table) };
  for (let played = 0; played < FEWEST_ROUNDS; played += rounds) {
    if (played > 0) tables.forEach(() => playRound(Infinity));
    for (let round = 1; round <= rounds; round++) playRound(FIRST_TOLERANCE * Math.max(1 - (1.25 * round) / rounds, 0));
    const worth = worthOf(tables);
    if (worth > best.worth) best = { worth, tables: blocks.map(({ table }) => table) };
  }
  blocks.forEach((block, at) => move(block, best.tables[at]));
}

function blocksByCircle(blocks: readonly Block[]): Map<string, Block[]> {
  const byCircle = new Map<string, Block[]>();
  for (const block of blocks) {
    for (const circle of block.parties.flatMap(({ circles }) => circles)) {
      const members = byCircle.get(circle) ?? [];
      members.push(block);
      byCircle.set(circle, members);
    }
  }
  return byCircle;
}
