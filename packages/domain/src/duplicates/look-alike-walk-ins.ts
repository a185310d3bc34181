import type { EventList, ListIndex } from '../list/event-list';
import { listedIn, type Party, type Person } from '../model/party';
import type { NamedPerson } from '../search/found-guests';
import { similarNames } from '../search/similar-names';
import { filledIndex } from '../search/word-index';
import { compareText } from '../text/fold';
import { keyOfPeople } from './likely-duplicates';
import { ESTABLISHED_USES, Likeness, tellingWords } from './likeness';

export interface LookAlikeWalkIn {
  key: string;
  walkIn: NamedPerson;
  /** Invited people, and walk-ins registered earlier, likeliest first. */
  resembles: NamedPerson[];
}

const CANDIDATES = 20;

const isWalkIn = (person: Person): boolean => person.origin === 'walk_in';
export const byArrival = (a: Person, b: Person): number => a.createdAt - b.createdAt || compareText(a.id, b.id);

export function walkInsIn(party: Party): NamedPerson[] {
  return listedIn(party)
    .filter(isWalkIn)
    .map((person) => ({ party, person }));
}

function walkInIndex(parties: Iterable<Party>): ListIndex & { byPartyId: Map<string, NamedPerson[]> } {
  const byPartyId = new Map<string, NamedPerson[]>();
  function update(before: Party | undefined, party: Party | undefined): void {
    if (before) byPartyId.delete(before.id);
    if (!party) return;
    const walkIns = walkInsIn(party);
    if (walkIns.length > 0) byPartyId.set(party.id, walkIns);
  }
  for (const party of parties) update(undefined, party);
  return { byPartyId, update };
}

/** Walk-ins who may be someone already counted, oldest first. Two who resemble each other are reported once. */
export function lookAlikeWalkIns(list: EventList): LookAlikeWalkIn[] {
  const likeness = new Likeness(
    (word) => (filledIndex(list).lexicon.spellings.get(word)?.holders.length ?? 0) >= ESTABLISHED_USES,
  );
  const walkIns = [...list.index(walkInIndex).byPartyId.values()].flat();
  return walkIns
    .sort((a, b) => byArrival(a.person, b.person))
    .flatMap((walkIn) => {
      const { name = '' } = walkIn.person;
      const words = tellingWords(name);
      const resembles = similarNames(list, name, CANDIDATES).filter(
        ({ person }) =>
          (!isWalkIn(person) || byArrival(person, walkIn.person) < 0) &&
          likeness.names(words, tellingWords(person.name ?? '')),
      );
      return resembles.length > 0 ? [{ key: keyOfPeople([walkIn, ...resembles]), walkIn, resembles }] : [];
    });
}
