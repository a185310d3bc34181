import { LETTERS, Shelf, type Listing } from './directory';
import type { SearchSection } from './found-guests';
import type { Findings } from './run-query';
import { sectionOf } from './scores';

/** Rows that come one after another. */
export interface Run {
  section: SearchSection;
  shelf: Shelf;
}

/** Deals what was found onto shelves by score and initial, so that only the shelves in view are ever sorted. */
export function rank(
  { index, scores }: Pick<Findings, 'index' | 'scores'>,
  passes?: (listing: Listing) => boolean,
): Run[] {
  const { slots, bySlot } = scores;
  const { listings } = index.directory;
  const byScore = new Map<number, (Listing[] | undefined)[]>();
  let byLetter: (Listing[] | undefined)[] = [];
  let lastScore = 0;
  for (let at = 0; at < slots.length; at++) {
    const slot = slots[at] as number;
    const listing = listings[slot] as Listing;
    if (passes && !passes(listing)) continue;
    const score = bySlot[slot] as number;
    if (score !== lastScore) {
      const known = byScore.get(score);
      byLetter = known ?? Array.from(LETTERS, () => undefined);
      if (!known) byScore.set(score, byLetter);
      lastScore = score;
    }
    (byLetter[listing.letter] ??= []).push(listing);
  }

  const runs: Run[] = [];
  for (const [score, shelves] of [...byScore].sort(([a], [b]) => a - b)) {
    const section = sectionOf(score);
    for (const members of shelves) if (members) runs.push({ section, shelf: new Shelf(members) });
  }
  return runs;
}
