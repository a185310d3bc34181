import type { Host } from '../model/host';
import type { Setup } from '../model/setup';
import { looseReadings } from './loose-readings';
import { matchFields, matchNumbers, matchPunctuation, matchStaff, staffMatching } from './match-details';
import { hostsMatching } from './match-hosts';
import { matchNames } from './match-names';
import { QueryReader, type Reading } from './readings';
import { scoreOf, Scores } from './scores';
import { Fit } from './terms';
import type { WordIndex } from './word-index';

/** What a query found, and what is needed to say afterwards why a row is there. */
export interface Findings {
  index: WordIndex;
  setup: Setup;
  query: string;
  words: string[];
  readings: Reading[];
  staffIds: string[];
  hosts: Host[];
  scores: Scores;
}

export function runQuery(index: WordIndex, query: string, setup: Setup): Findings {
  const scores = new Scores(index.names.length);
  const reader = new QueryReader(index.lexicon, query);
  const { words } = reader;
  const readings: Reading[] = [];
  function tryReadings(more: readonly Reading[]): void {
    for (const reading of more) matchNames(index, reading, scores);
    readings.push(...more);
  }

  if (words.length === 0) matchPunctuation(index, query, setup, scores);
  else {
    tryReadings(reader.readings());
    matchFields(index, reader, setup, scores);
    matchNumbers(index, query, scores);
    if (scores.slots.length === 0) tryReadings(reader.shorterReadings());
    const [typed] = readings;
    if (typed && scores.best >= scoreOf('sameSound', 0)) tryReadings(looseReadings(index, typed));
  }
  const hosts = hostsMatching(setup, query);
  for (const { id } of hosts)
    for (const slot of index.slotsHostedBy(id)) scores.offer(slot, scoreOf('field', Fit.start));
  const staffIds = staffMatching(setup, query, words);
  matchStaff(index, staffIds, scores);
  return { index, setup, query, words, readings, staffIds, hosts, scores };
}
