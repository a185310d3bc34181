import type { Party, Person } from '../model/party';

/** A large party with only the companions who changed, for a reader who holds the others. */
export interface PartyPatch {
  party: Party;
  /** Of all its companions. It shows whether the reader has put the party together as the server has it. */
  checksum: number;
}

/** 32-bit FNV-1a. */
function checksumOf(companions: readonly Person[]): number {
  const text = JSON.stringify(companions);
  let sum = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) sum = Math.imul(sum ^ text.charCodeAt(at), 0x01000193);
  return sum >>> 0;
}

export function patchOf(party: Party, changedIds: ReadonlySet<string>): PartyPatch {
  const companions = party.companions.filter(({ id }) => changedIds.has(id));
  return { party: { ...party, companions }, checksum: checksumOf(party.companions) };
}

/** Undefined if the patch does not fit what is held, and the party must be pulled whole. */
export function patched(held: Party | undefined, { party, checksum }: PartyPatch): Party | undefined {
  const changed = new Map(party.companions.map((person) => [person.id, person]));
  const companions = held?.companions.map((person) => changed.get(person.id) ?? person);
  return companions && checksumOf(companions) === checksum ? { ...party, companions } : undefined;
}
