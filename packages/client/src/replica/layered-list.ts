import {
  applyOperation,
  changedParties,
  draftOver,
  EventList,
  findPerson,
  type Changes,
  type Circumstances,
  type Draft,
  type Operation,
  type Outcome,
  type Party,
  type Setup,
} from '@guestlist/domain';

/** What a device shows: the confirmed list with its own pending operations on top. */
export class LayeredList {
  readonly list: EventList;
  /** The confirmed state of each party that pending operations have changed. */
  private readonly beneath = new Map<string, Party | undefined>();

  constructor(public confirmedSetup: Setup) {
    this.list = new EventList(confirmedSetup);
  }

  /** Ids of the parties that pending operations have changed. */
  get pendingParties(): ReadonlySet<string> {
    return new Set(this.beneath.keys());
  }

  confirmedParties(): Party[] {
    const untouched = [...this.list.parties()].filter(({ id }) => !this.beneath.has(id));
    return [...untouched, ...[...this.beneath.values()].filter((party) => party !== undefined)];
  }

  confirmedParty(partyId: string): Party | undefined {
    return this.beneath.has(partyId) ? this.beneath.get(partyId) : this.list.party(partyId);
  }

  isConfirmed(personId: string): boolean {
    const shown = this.list.partyOf(personId);
    const party = shown && this.confirmedParty(shown.id);
    return party !== undefined && findPerson(party, personId) !== undefined;
  }

  /** Lifts the pending layer off, and takes in confirmed changes if there are any. */
  confirm(changes?: Changes): void {
    this.confirmedSetup = changes?.setup ?? this.confirmedSetup;
    this.list.setup = this.confirmedSetup;
    this.list.put(new Map([...this.beneath, ...(changes ? changedParties(changes) : [])]));
    this.beneath.clear();
  }

  /** Lays operations on top. One that no longer applies shows nothing; the server will say why. */
  replay(operations: readonly Operation[], circumstances: Circumstances): Outcome[] {
    if (operations.length === 0) return [];
    const draft = draftOver(this.list);
    const outcomes = operations.map((operation) => {
      const now = Math.max(circumstances.now, operation.at);
      return applyOperation(draft, operation, { ...circumstances, now }).outcome;
    });
    this.lay(draft);
    return outcomes;
  }

  lay(draft: Draft): void {
    for (const id of draft.changed.keys()) if (!this.beneath.has(id)) this.beneath.set(id, this.list.party(id));
    this.list.setup = draft.setup;
    this.list.put(draft.changed);
  }
}
