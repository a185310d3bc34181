import { countsAfter, type Counts } from '../attendance/counts';
import { sideCountsAfter, type SideCounts } from '../attendance/side-counts';
import { changedPart } from '../model/changed-part';
import { personIdsIn, type Party } from '../model/party';
import type { Setup } from '../model/setup';

/** As much of a list as operations read. The server fills it with only the parties that they name. */
export interface ListSource {
  readonly setup: Setup;
  readonly counts: Counts;
  readonly sideCounts: SideCounts;
  party(partyId: string): Party | undefined;
  partyOf(personId: string): Party | undefined;
  /** On the server it is whole only for the hosts that `quotasReadBy` names. */
  hostedBy(hostId: string): readonly Party[];
}

export interface WritableList extends ListSource {
  setup: Setup;
  put(partyId: string, party: Party | undefined): void;
}

/** Changes laid over a list without touching it. */
export class Draft implements WritableList {
  setup: Setup;
  counts: Counts;
  sideCounts: SideCounts;
  /** By party id. Undefined marks a party that was merged away. */
  readonly changed = new Map<string, Party | undefined>();
  private readonly partyIds = new Map<string, string>();

  constructor(private readonly base: ListSource) {
    this.setup = base.setup;
    this.counts = base.counts;
    this.sideCounts = base.sideCounts;
  }

  party(partyId: string): Party | undefined {
    return this.changed.has(partyId) ? this.changed.get(partyId) : this.base.party(partyId);
  }

  partyOf(personId: string): Party | undefined {
    const partyId = this.partyIds.get(personId) ?? this.base.partyOf(personId)?.id;
    return partyId === undefined ? undefined : this.party(partyId);
  }

  hostedBy(hostId: string): readonly Party[] {
    const untouched = this.base.hostedBy(hostId).filter(({ id }) => !this.changed.has(id));
    return [...untouched, ...[...this.changed.values()].flatMap((party) => (party?.hostId === hostId ? [party] : []))];
  }

  put(partyId: string, party: Party | undefined): void {
    const before = this.party(partyId);
    const changed = before && party ? changedPart(before, party)[1] : party;
    this.counts = countsAfter(this.counts, before, party);
    this.sideCounts = sideCountsAfter(this.sideCounts, before, party);
    this.changed.set(partyId, party);
    for (const personId of changed ? personIdsIn(changed) : []) this.partyIds.set(personId, partyId);
  }
}
