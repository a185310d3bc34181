import { findPerson, personIdsIn, type Party, type Person } from '../model/party';
import type { Setup } from '../model/setup';

/** Something derived from all parties, kept current one party at a time. */
export interface ListIndex {
  update(before: Party | undefined, after: Party | undefined): void;
}

export type IndexBuilder<Index extends ListIndex> = (parties: Iterable<Party>, list: EventList) => Index;

/** Past this many changes at once, building an index afresh is cheaper than updating it. */
const REBUILD_THRESHOLD = 300;

/**
 * An event's list in memory, on a device or the server. Parties and the setup are immutable values, so a
 * change of identity is a change of content. Indexes are built on first use.
 */
export class EventList {
  private readonly partiesById = new Map<string, Party>();
  private readonly indexes = new Map<IndexBuilder<ListIndex>, ListIndex>();

  constructor(public setup: Setup) {}

  /** In no particular order, deleted parties included. */
  parties(): IterableIterator<Party> {
    return this.partiesById.values();
  }

  party(partyId: string): Party | undefined {
    return this.partiesById.get(partyId);
  }

  partyOf(personId: string): Party | undefined {
    return this.party(personId) ?? this.party(this.index(memberIndex).partyIds.get(personId) ?? '');
  }

  person(personId: string): Person | undefined {
    const party = this.partyOf(personId);
    return party && findPerson(party, personId);
  }

  /** Deleted parties included. It is the same array until one of them changes. */
  hostedBy(hostId: string): readonly Party[] {
    return this.index(hostIndex).parties.get(hostId) ?? [];
  }

  index<Index extends ListIndex>(build: IndexBuilder<Index>): Index {
    if (!this.indexes.has(build)) this.indexes.set(build, build(this.parties(), this));
    return this.indexes.get(build) as Index;
  }

  /** Replaces parties by id. Undefined removes one. */
  put(changed: ReadonlyMap<string, Party | undefined>): void {
    if (changed.size > REBUILD_THRESHOLD) this.indexes.clear();
    for (const [id, after] of changed) {
      const before = this.partiesById.get(id);
      if (before === after) continue;
      if (after) this.partiesById.set(id, after);
      else this.partiesById.delete(id);
      for (const index of this.indexes.values()) index.update(before, after);
    }
  }
}

function hostIndex(all: Iterable<Party>): ListIndex & { parties: Map<string, Party[]> } {
  const parties = new Map<string, Party[]>();
  for (const party of all) {
    if (party.hostId === undefined) continue;
    if (!parties.has(party.hostId)) parties.set(party.hostId, []);
    parties.get(party.hostId)?.push(party);
  }
  function update(before: Party | undefined, after: Party | undefined): void {
    if (before?.hostId)
      parties.set(before.hostId, parties.get(before.hostId)?.filter(({ id }) => id !== before.id) ?? []);
    if (after?.hostId) parties.set(after.hostId, [...(parties.get(after.hostId) ?? []), after]);
  }
  return { parties, update };
}

function memberIndex(parties: Iterable<Party>): ListIndex & { partyIds: Map<string, string> } {
  const partyIds = new Map<string, string>();
  function update(before: Party | undefined, after: Party | undefined): void {
    for (const id of before ? personIdsIn(before) : []) if (partyIds.get(id) === before?.id) partyIds.delete(id);
    if (after && (after.companions.length > 0 || after.aliases)) {
      for (const id of personIdsIn(after)) partyIds.set(id, after.id);
    }
  }
  for (const party of parties) update(undefined, party);
  return { partyIds, update };
}
