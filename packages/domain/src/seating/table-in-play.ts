import type { PartyToSeat } from './seating-problem';

/** A table while a seating is being worked out. */
export class TableInPlay {
  readonly partyIds = new Set<string>();
  private readonly headsByCircle = new Map<string, number>();
  free: number;
  /** Pairs of people here, of different parties, who share a circle. */
  acquaintances = 0;

  constructor(
    readonly id: string,
    readonly seats: number,
  ) {
    this.free = seats;
  }

  /** How many of the people here a member of the party would know. */
  knownTo({ circles }: PartyToSeat): number {
    let known = 0;
    for (const circle of circles) known += this.headsByCircle.get(circle) ?? 0;
    return known;
  }

  seat(party: PartyToSeat, size = party.size): void {
    this.acquaintances += size * this.knownTo(party);
    this.count(party, size);
    this.partyIds.add(party.id);
  }

  unseat(party: PartyToSeat): void {
    this.count(party, -party.size);
    this.acquaintances -= party.size * this.knownTo(party);
    this.partyIds.delete(party.id);
  }

  private count({ circles }: PartyToSeat, heads: number): void {
    this.free -= heads;
    for (const circle of circles) this.headsByCircle.set(circle, (this.headsByCircle.get(circle) ?? 0) + heads);
  }
}
