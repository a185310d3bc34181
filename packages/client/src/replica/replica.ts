import {
  applyOperation,
  draftOver,
  everyoneIn,
  isDoorWork,
  mayYetApply,
  spanOf,
  type Changes,
  type Circumstances,
  type Operation,
  type Outcome,
  type Refusal,
  type User,
} from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import { KeptWork } from '../outbox/kept-work';
import { Outbox, type OutboxItem } from '../outbox/outbox';
import { savingReceipt } from '../outbox/receipt';
import { saving } from '../outbox/stored-operations';
import type { Platform, StorageWrite } from '../platform';
import { endingIn, erasedEvent, keptAfter, savingEnding, wiping, type Ending } from '../retention/endings';
import type { DoorClock } from '../sync/door-clock';
import { ConfirmedList } from './confirmed-list';
import { keys } from './keys';
import { NoticeBoard } from './notice-board';
import { newRepeatsIn } from './notices';
import { actOnOutcomes } from './outcomes';
import { ReplicaDisk } from './replica-disk';
import { initialState, stateOf, type ReplicaState } from './replica-state';

export type Submission =
  { status: 'saved'; operations: Operation[] } | { status: 'refused'; refusal: Refusal } | { status: 'not_saved' };

/** One user's copy of one event on this device: list, outbox and notices. It knows nothing of the network. */
export class Replica {
  readonly state = createStore<ReplicaState>(initialState);
  readonly outbox: Outbox;
  readonly kept: KeptWork;
  readonly confirmed: ConfirmedList;
  /** Storage could not be read when this was opened. */
  isUnread = false;
  private readonly board: NoticeBoard;
  private readonly disk: ReplicaDisk;
  private receipt: StorageWrite | undefined;
  private ending: Ending | undefined;

  constructor(
    private readonly user: Pick<User, 'id' | 'displayName'>,
    private readonly eventId: string,
    platform: Platform,
    private readonly clock: DoorClock,
  ) {
    this.confirmed = new ConfirmedList(keys.list(user.id, eventId));
    this.outbox = new Outbox(keys.operations(user.id, eventId));
    this.kept = new KeptWork(this.outbox);
    this.board = new NoticeBoard(keys.notices(user.id, eventId));
    this.disk = new ReplicaDisk(platform, (storageFailed) => this.state.setState({ storageFailed }));
  }

  async open(): Promise<void> {
    const { confirmed, outbox, board } = this;
    const records = await this.disk.read(
      confirmed.prefix,
      outbox.prefix,
      board.prefix,
      keys.ending(this.user.id, this.eventId),
    );
    const [pages = [], stored = [], notices = [], ending = []] = records;
    this.isUnread = records.length === 0;
    // On a second try, the server may have answered first.
    const isBlank = !confirmed.position && !this.ending;
    if (isBlank) {
      this.ending = endingIn(ending);
      board.load(notices);
    }
    const loading = isBlank && !this.ending ? confirmed.load(pages) : {};
    // A tab that missed the ending may have gone on storing pages.
    const leftovers = this.ending && pages.length > 0 ? wiping(this.ending, this.user.id, this.eventId) : {};
    this.saveAndShow([loading, leftovers, this.loadOperations(stored)], { opened: true });
  }

  /** Takes up what another tab has put in the outbox. */
  async reloadOutbox(): Promise<void> {
    const [stored = []] = await this.disk.read(this.outbox.prefix);
    this.saveAndShow([this.loadOperations(stored)]);
  }

  /** Shows operations at once, all or none, and resolves when they are on disk. */
  async submit(operations: Operation[]): Promise<Submission> {
    const { layers } = this.confirmed;
    if (!layers) return { status: 'refused', refusal: { code: 'forbidden' } };
    const { list } = layers;
    const draft = draftOver(list);
    for (const operation of operations) {
      const { outcome } = applyOperation(draft, operation, { ...this.circumstances(), now: operation.at });
      if (outcome.status === 'refused') return outcome;
    }
    const items = operations.map((each) =>
      this.outbox.add(each, isDoorWork(each, list) ? { keptFrom: spanOf(list.setup).endsAt } : {}),
    );
    layers.lay(draft);
    const saved = this.disk.save(saving(items));
    this.publish();
    if (await saved) {
      for (const item of items) item.progress = 'unsent';
      return { status: 'saved', operations };
    }
    this.outbox.remove(items);
    this.saveAndShow([]);
    return { status: 'not_saved' };
  }

  /** Takes in confirmed changes that follow any of these cursors. False if the list is at none of them. */
  receive({ receipt, ...changes }: Changes, follows: readonly (string | undefined)[]): boolean {
    const { confirmed, outbox, kept } = this;
    if (!confirmed.fits(changes, follows)) return false;
    const reloadsBefore = confirmed.layers?.confirmedSetup.reloads ?? Infinity;
    const writes = [changes.reset ? kept.resendAfterReset() : {}, confirmed.take(changes)];
    const list = confirmed.layers?.list;
    if (changes.reset) writes.push(this.setEnding(undefined));
    if (receipt !== undefined && (changes.reset || !this.receipt)) {
      this.receipt = savingReceipt(this.user.id, this.eventId, {
        secret: receipt,
        role: changes.role,
        reloads: list?.setup.reloads,
      });
      writes.push(this.receipt);
    }
    const bringsErasure =
      changes.setup?.erasure ?? changes.guests.some((party) => everyoneIn(party).some(({ erased }) => erased));
    if (list && bringsErasure) writes.push(kept.forgetErased(list), this.board.forgetErased(list));
    // A draft holds what its form showed, which may be someone who has just been erased.
    if (list && bringsErasure && list.setup.reloads > reloadsBefore)
      writes.push({ clear: [keys.drafts(this.user.id, this.eventId)] });
    const findOwn = (id: string): OutboxItem | undefined => outbox.find(id) ?? kept.find(id);
    const repeats = list && outbox.size + kept.size > 0 ? newRepeatsIn(changes.guests, list, findOwn) : [];
    for (const { item, notice } of repeats) {
      item.recovery.told = true;
      writes.push(saving([item]), this.board.add(notice));
    }
    this.saveAndShow(writes);
    this.repairDisk();
    return true;
  }

  /** The server says that the list is as it was at this time of its own. */
  confirmCurrent(updatedAt: number): void {
    if (this.confirmed.position) this.confirmed.position.updatedAt = updatedAt;
    this.state.setState({ updatedAt });
    this.repairDisk();
  }

  /** Takes in the server's answers to operations from the outbox. */
  takeOutcomes(answers: [OutboxItem, Outcome][]): void {
    const writes = actOnOutcomes(answers, this.confirmed.layers, this.outbox, this.board);
    // Laying a long outbox over the list again is costly, and acknowledgements that the list has yet to reach change nothing.
    const { version = Infinity } = this.confirmed.position ?? {};
    const areAhead = answers.every(([, outcome]) => outcome.status === 'applied' && outcome.version > version);
    if (writes.length > 0 || !areAhead) this.saveAndShow(writes);
  }

  /** Stores changes to the outbox or the notices, and shows the list as it now is. */
  saveAndShow(writes: StorageWrite[], also: Partial<ReplicaState> = {}): void {
    void this.disk.save(...writes, this.rebase());
    this.publish(also);
  }

  dismiss(noticeId: string): void {
    void this.disk.save(this.board.remove(({ id }) => id === noticeId));
    this.publish();
  }

  /** Removes the list from the device, and whatever else does not outlast this ending. */
  async wipe(ending: Ending): Promise<void> {
    const { work, refusals, reason } = keptAfter[ending];
    this.confirmed.forget();
    if (work === 'none') this.outbox.remove(this.kept.resend());
    const wiped = this.disk.save(
      wiping(ending, this.user.id, this.eventId),
      this.board.remove((notice) => !refusals || 'remark' in notice),
    );
    // Apart from the removals, which must go through on a full disk too.
    const noted = this.disk.save(
      work === 'nameless' ? this.kept.forgetErased(erasedEvent()) : {},
      reason ? this.setEnding(ending) : {},
      this.rebase(),
    );
    this.publish();
    await Promise.all([wiped, noted]);
  }

  /** Lets the list be loaded again. */
  clearEnding(): void {
    this.saveAndShow([this.setEnding(undefined)]);
  }

  private setEnding(ending: Ending | undefined): StorageWrite {
    this.ending = ending;
    return savingEnding(ending, this.user.id, this.eventId);
  }

  private repairDisk(): void {
    const { confirmed, kept, board, receipt = {} } = this;
    if (!confirmed.position?.complete) return;
    void this.disk.repair(() => [confirmed.snapshot(), saving(kept.withOutbox()), board.storing(), receipt]);
  }

  private loadOperations(records: [string, string][]): StorageWrite {
    return this.kept.load(records, this.confirmed.position?.version ?? 0, this.clock.now());
  }

  /** Takes what has landed out of the outbox, lays the rest over the confirmed list, and unblocks what now applies. */
  private rebase(): StorageWrite {
    const { layers, position } = this.confirmed;
    layers?.confirm();
    const landing = this.kept.takeLanded(layers?.list, position?.version ?? 0);
    const items = this.outbox.items();
    const operations = items.map(({ operation }) => operation);
    for (const [index, outcome] of layers?.replay(operations, this.circumstances()).entries() ?? []) {
      const item = items[index];
      const hasNews = item?.progress === 'blocked' && item.sentFrom !== position?.cursor;
      if (hasNews && !mayYetApply(outcome)) item.progress = 'unsent';
    }
    return landing;
  }

  private circumstances(): Circumstances {
    const { role = 'client', version = 0 } = this.confirmed.position ?? {};
    const { id, displayName } = this.user;
    const hostId = this.confirmed.layers?.confirmedSetup.hostId;
    return { author: { id, displayName, role, hostId }, now: this.clock.now(), version: version + 1 };
  }

  private publish(also: Partial<ReplicaState> = {}): void {
    const revision = this.state.getState().revision + 1;
    this.state.setState({
      ...stateOf(this.confirmed, this.outbox, this.ending),
      notices: this.board.notices,
      revision,
      ...also,
    });
  }
}
