import type { Party } from './party';

/**
 * Two states of a party without the companions who are the same object in both, so that comparing them costs what
 * changed, not the party's size. If companions came or went, both are returned whole.
 */
export function changedPart(before: Party, after: Party): [Party, Party] {
  if (before.companions.length !== after.companions.length || after.companions.length === 0) return [before, after];
  const unlike = (party: Party, { companions }: Party): Party => ({
    ...party,
    companions: party.companions.filter((person, place) => person !== companions[place]),
  });
  return [unlike(before, after), unlike(after, before)];
}
