import type { PartyPair, PartyToSeat } from './seating-problem';
import type { TableInPlay } from './table-in-play';

/** Parties that move as one, because "together" pairs tie them. */
export interface Block {
  parties: PartyToSeat[];
  size: number;
  /** Parties that are seated already, and whose table it must share. */
  beside: string[];
  awayFrom: string[];
  table?: TableInPlay;
}

export type PairedWith = (partyId: string) => readonly string[];

export function pairedWith(pairs: readonly PartyPair[]): PairedWith {
  const others = new Map<string, string[]>();
  for (const [a, b] of pairs.filter(([a, b]) => a !== b)) {
    others.set(a, [...(others.get(a) ?? []), b]);
    others.set(b, [...(others.get(b) ?? []), a]);
  }
  return (partyId) => others.get(partyId) ?? [];
}

export interface Pairs {
  together: PairedWith;
  apart: PairedWith;
}

export function blocksOf(unseated: readonly PartyToSeat[], seatedIds: ReadonlySet<string>, pairs: Pairs): Block[] {
  const loose = new Map(unseated.map((party) => [party.id, party]));
  const blocks: Block[] = [];
  for (const first of unseated) {
    if (!loose.delete(first.id)) continue;
    const parties = [first];
    for (const { id } of parties) {
      for (const otherId of pairs.together(id)) {
        const other = loose.get(otherId);
        if (other && loose.delete(otherId)) parties.push(other);
      }
    }
    blocks.push({
      parties,
      size: parties.reduce((sum, { size }) => sum + size, 0),
      beside: parties.flatMap(({ id }) => pairs.together(id)).filter((id) => seatedIds.has(id)),
      awayFrom: parties.flatMap(({ id }) => pairs.apart(id)),
    });
  }
  return blocks;
}

/** Some of its parties are to sit both together and apart. */
export function isTorn({ parties, awayFrom }: Block): boolean {
  return parties.some(({ id }) => awayFrom.includes(id));
}

export function isWelcome({ awayFrom }: Block, { partyIds }: TableInPlay): boolean {
  return !awayFrom.some((id) => partyIds.has(id));
}

export function hasRoomBeside(block: Block, table: TableInPlay): boolean {
  return block.size <= table.free && block.beside.every((id) => table.partyIds.has(id));
}
