import { countsAfter, type Counts } from '../attendance/counts';
import { personIdsIn, type Party } from '../model/party';
import type { Setup } from '../model/setup';

/** As much of a list as operations read. The server fills it with only the parties that they name. */
export interface ListSource {
  readonly setup: Setup;
  readonly counts: Counts;
  party(partyId: string): Party | undefined;
  partyOf(personId: string): Party | undefined;
}

/** Changes laid over a list without touching it. */
export class Draft implements ListSource {
  setup: Setup;
  counts: Counts;
  /** By party id. Undefined marks a party that was merged away. */
  readonly changed = new Map<string, Party | undefined>();
  private readonly partyIds = new Map<string, string>();

  constructor(private readonly base: ListSource) {
    this.setup = base.setup;
    this.counts = base.counts;
  }

  party(partyId: string): Party | undefined {
    return this.changed.has(partyId) ? this.changed.get(partyId) : this.base.party(partyId);
  }

  partyOf(personId: string): Party | undefined {
    const partyId = this.partyIds.get(personId) ?? this.base.partyOf(personId)?.id;
    return partyId === undefined ? undefined : this.party(partyId);
  }

  put(partyId: string, party: Party | undefined): void {
    this.counts = countsAfter(this.counts, this.party(partyId), party);
    this.changed.set(partyId, party);
    for (const personId of party ? personIdsIn(party) : []) this.partyIds.set(personId, partyId);
  }
}
