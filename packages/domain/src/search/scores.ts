import type { SearchSection } from './found-guests';

/** Best first. A name that sounds like what was typed comes before one that only has it as a part. */
const RANKS = ['name', 'sameSound', 'partOfName', 'similar', 'field', 'staff'] as const;
const SECTIONS: SearchSection[] = ['name', 'similar', 'name', 'similar', 'field', 'staff'];
const RANK_SPAN = 1000;

/** A score is a rank and a cost within it. The lower it is, the higher the row. */
export function scoreOf(rank: (typeof RANKS)[number], cost: number): number {
  return 1 + RANKS.indexOf(rank) * RANK_SPAN + Math.min(cost, RANK_SPAN - 1);
}

export function sectionOf(score: number): SearchSection {
  return SECTIONS[Math.floor((score - 1) / RANK_SPAN)] ?? 'staff';
}

/** The best score of each party found. */
export class Scores {
  readonly slots: number[] = [];
  readonly bySlot: Uint16Array;
  best = Infinity;

  constructor(size: number) {
    this.bySlot = new Uint16Array(size);
  }

  offer(slot: number, score: number): void {
    const known = this.bySlot[slot];
    if (!known) this.slots.push(slot);
    if (!known || score < known) this.bySlot[slot] = score;
    if (score < this.best) this.best = score;
  }
}
