import { listedIn } from '../model/party';
import type { Listing } from './directory';
import { explain, scoredNames } from './explain';
import type { Sieve } from './filters';
import type { Findings } from './run-query';
import { Scores, sectionOf } from './scores';

/**
 * One person must meet the query and the filters together. So where the filters take only some of a party, it is scored
 * again by those alone, and is dropped if the query meant someone else.
 */
export function narrowScores(findings: Findings, sieve: Sieve): Scores {
  const { index, scores, readings } = findings;
  function scoreAmongFitting(listing: Listing, best: number): number | undefined {
    const { party, slot } = listing;
    if (party.companions.length === 0) return best;
    const people = sieve.peopleOf(party);
    if (people.length === listedIn(party).length) return best;
    const named = scoredNames(readings, index.names[slot] ?? []);
    if (named.length > 0) return named.find(({ name }) => people.some(({ id }) => id === name.personId))?.score;
    return explain(findings, listing, sectionOf(best), people).length > 0 ? best : undefined;
  }

  const narrowed = new Scores(index.names.length);
  for (const slot of scores.slots) {
    const listing = index.directory.listings[slot] as Listing;
    const score = sieve.passes?.(listing) && scoreAmongFitting(listing, scores.bySlot[slot] as number);
    if (score) narrowed.offer(slot, score);
  }
  return narrowed;
}
