import { Immer, original } from 'immer';
import { findPerson, type Party, type Person } from '../model/party';
import type { Author } from '../model/roles';
import { staffName, type Setup } from '../model/setup';
import { clientVersionAfter, isWithinReach } from '../model/visibility';
import type { ListSource, WritableList } from './draft';
import type { Remark } from './outcome';

const immer = new Immer({ autoFreeze: false });

export interface Circumstances {
  author: Author;
  /** The server's clock when the operation arrived; on a device, door time. */
  now: number;
  /** The list version that the change will have. */
  version: number;
}

/** Where one operation does its work, by plain assignment. Nothing reaches the draft unless it is kept. */
export class Workspace {
  readonly remarks: Remark[] = [];
  readonly author: Author;
  readonly now: number;
  readonly version: number;
  private readonly opened = new Map<string, Party>();
  private readonly replaced = new Map<string, Party | undefined>();
  private openedSetup: Setup | undefined;

  constructor(
    private readonly draft: WritableList,
    { author, now, version }: Circumstances,
    /** When the operation counts as having happened: see `timeOf`. */
    readonly at: number,
  ) {
    this.author = author;
    this.now = now;
    this.version = version;
  }

  /** The list as it was before this operation. */
  get list(): ListSource {
    return this.draft;
  }

  /** A person and their party, open for change. For a guest the two are one object. */
  open(personId: string): { party: Party; person: Person } | undefined {
    const stored = this.draft.partyOf(personId);
    if (!stored || !isWithinReach(this.author, stored)) return undefined;
    const party = this.opened.get(stored.id) ?? immer.createDraft(stored);
    this.opened.set(stored.id, party);
    // Each companion looked at through an opened party is wrapped for change, so look first where they were.
    const wasAt = stored.companions.findIndex(({ id }) => id === personId);
    const expected = wasAt === -1 ? party : party.companions[wasAt];
    const person = expected?.id === personId ? expected : findPerson(party, personId);
    return person && { party, person };
  }

  openSetup(): Setup {
    this.openedSetup ??= immer.createDraft(this.draft.setup);
    return this.openedSetup;
  }

  addParty(party: Party): void {
    this.replaced.set(party.id, party);
  }

  removeParty(partyId: string): void {
    this.replaced.set(partyId, undefined);
  }

  remark(remark: Remark): void {
    const by = this.author.role === 'client' ? '' : staffName(this.draft.setup, remark.by);
    this.remarks.push({ ...remark, by });
  }

  /** Writes the work to the draft, and returns each changed party as it was and as it is. */
  keep(): { before: Party | undefined; after: Party | undefined }[] {
    const results = new Map<string, Party | undefined>();
    for (const [id, party] of this.opened) {
      const before = original(party);
      const after = immer.finishDraft(party);
      if (after !== before) results.set(id, after);
    }
    for (const [id, party] of this.replaced) results.set(id, party);
    if (this.openedSetup) this.draft.setup = immer.finishDraft(this.openedSetup);
    return [...results].map(([id, party]) => {
      const before = this.draft.party(id);
      const clientVersion = party && clientVersionAfter(this.draft.setup, before, party);
      const after = party && { ...party, version: this.version, clientVersion };
      if (after && before?.hostId && before.hostId !== after.hostId)
        after.formerHosts = { ...after.formerHosts, [before.hostId]: this.version };
      this.draft.put(id, after);
      return { before, after };
    });
  }
}
