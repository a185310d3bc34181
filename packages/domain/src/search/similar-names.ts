import type { EventList } from '../list/event-list';
import { findPerson } from '../model/party';
import { scoredNames } from './explain';
import { SHORTEST_QUERY } from './find-guests';
import type { NamedPerson } from './found-guests';
import { matchNames } from './match-names';
import { rank } from './ranking';
import { QueryReader } from './readings';
import { Scores } from './scores';
import { filledIndex } from './word-index';

/** Listed people whom a name about to be added may mean, likeliest first. Only names are looked at. */
export function similarNames(list: EventList, name: string, limit = 5): NamedPerson[] {
  const index = filledIndex(list);
  const reader = new QueryReader(index.lexicon, name);
  if (reader.words.join('').length < SHORTEST_QUERY) return [];
  const readings = [...reader.readings(), ...reader.shorterReadings()];
  const scores = new Scores(index.names.length);
  for (const reading of readings) matchNames(index, reading, scores);

  const found: NamedPerson[] = [];
  for (const { shelf } of rank({ index, scores })) {
    for (const { slot, party } of shelf.inOrder()) {
      const names = index.names[slot] ?? [];
      const scored = scoredNames(readings, names).map((each) => each.name);
      // With no one name that holds it all, it is a companion who goes by the guest's surname.
      const meant = scored.length > 0 ? scored : names.filter(({ text }) => text === reader.words[0]);
      for (const { personId } of meant) {
        const person = findPerson(party, personId);
        if (person && found.push({ party, person }) >= limit) return found;
      }
    }
  }
  return found;
}
