import type { SearchSection } from './found-guests';

const SECTIONS = ['name', 'similar', 'field', 'staff'] as const;
const SECTION_SPAN = 1000;

/** A score is a section and a cost within it. The lower it is, the higher the row. */
export function scoreOf(section: (typeof SECTIONS)[number], cost: number): number {
  return 1 + SECTIONS.indexOf(section) * SECTION_SPAN + Math.min(cost, SECTION_SPAN - 1);
}

export function sectionOf(score: number): SearchSection {
  return SECTIONS[Math.floor((score - 1) / SECTION_SPAN)] ?? 'staff';
}

/** The best score of each party found. */
export class Scores {
  readonly slots: number[] = [];
  readonly bySlot: Uint16Array;

  constructor(size: number) {
    this.bySlot = new Uint16Array(size);
  }

  offer(slot: number, score: number): void {
    const known = this.bySlot[slot];
    if (!known) this.slots.push(slot);
    if (!known || score < known) this.bySlot[slot] = score;
  }
}
