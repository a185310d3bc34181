import {
  applyOperation,
  draftOver,
  everyoneIn,
  isDoorWork,
  mayYetApply,
  type Changes,
  type Circumstances,
  type Operation,
  type Outcome,
  type Refusal,
  type User,
} from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import type { Platform, StorageWrite } from '../platform';
import type { DoorClock } from '../sync/door-clock';
import { ConfirmedList } from './confirmed-list';
import { keys } from './keys';
import { NoticeBoard } from './notice-board';
import { newRepeatsIn, refusalNotice, remarkNotice } from './notices';
import { Queue, saving, type QueueItem } from './queue';
import { keepingReceipt } from './receipt';
import { ReplicaDisk } from './replica-disk';
import { initialState, stateOf, type ReplicaState } from './replica-state';

export type Submission =
  { status: 'saved'; operations: Operation[] } | { status: 'refused'; refusal: Refusal } | { status: 'not_saved' };

/** One user's copy of one event on this device: list, queue and notices. It knows nothing of the network. */
export class Replica {
  readonly state = createStore<ReplicaState>(initialState);
  readonly queue: Queue;
  readonly confirmed: ConfirmedList;
  private readonly board: NoticeBoard;
  private readonly disk: ReplicaDisk;
  private receipt: StorageWrite | undefined;

  constructor(
    private readonly user: User,
    private readonly eventId: string,
    platform: Platform,
    private readonly clock: DoorClock,
  ) {
    this.confirmed = new ConfirmedList(keys.list(user.id, eventId));
    this.queue = new Queue(keys.queue(user.id, eventId));
    this.board = new NoticeBoard(keys.notices(user.id, eventId));
    this.disk = new ReplicaDisk(platform, (storageFailed) => this.state.setState({ storageFailed }));
  }

  async open(): Promise<void> {
    const { confirmed, queue, board } = this;
    const [pages = [], queued = [], notices = []] = await this.disk.read(confirmed.prefix, queue.prefix, board.prefix);
    board.load(notices);
    this.commit([confirmed.load(pages), this.loadQueue(queued)], { opened: true });
  }

  /** Takes up what another tab has queued. */
  async adoptQueue(): Promise<void> {
    const [queued = []] = await this.disk.read(this.queue.prefix);
    this.commit([this.loadQueue(queued)]);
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
      this.queue.add(each, isDoorWork(each, list) ? list.setup.endsAt : undefined),
    );
    layers.lay(draft);
    const saved = this.disk.save(saving(items));
    this.publish();
    if (await saved) {
      for (const item of items) item.progress = 'unsent';
      return { status: 'saved', operations };
    }
    this.queue.drop(items);
    this.commit([]);
    return { status: 'not_saved' };
  }

  /** Takes in confirmed changes that follow any of these cursors. False if the list is at none of them. */
  receive({ receipt, ...changes }: Changes, follows: readonly (string | undefined)[]): boolean {
    const { confirmed, queue } = this;
    if (!confirmed.fits(changes, follows)) return false;
    const writes = [changes.reset ? queue.reopen() : {}, confirmed.take(changes)];
    if (receipt !== undefined && (changes.reset || !this.receipt)) {
      this.receipt = keepingReceipt(this.user.id, this.eventId, { secret: receipt, role: changes.role });
      writes.push(this.receipt);
    }
    const list = confirmed.layers?.list;
    const bringsErasure =
      changes.setup?.erasure ?? changes.guests.some((party) => everyoneIn(party).some(({ erased }) => erased));
    if (list && bringsErasure) writes.push(queue.forgetErased(list), this.board.forgetErased(list));
    for (const { item, notice } of list ? newRepeatsIn(changes.guests, list, queue) : []) {
      item.told = true;
      writes.push(saving([item]), this.board.pin(notice));
    }
    this.commit(writes, { accessEnded: false });
    this.repairDisk();
    return true;
  }

  /** The server says that the list is as it was at this time of its own. */
  confirmCurrent(updatedAt: number): void {
    if (this.confirmed.position) this.confirmed.position.updatedAt = updatedAt;
    this.state.setState({ updatedAt });
    this.repairDisk();
  }

  /** Takes in the server's answers to operations from the queue. */
  settle(answers: [QueueItem, Outcome][]): void {
    const writes: StorageWrite[] = [];
    const { layers } = this.confirmed;
    const list = layers?.list;
    const exists = (personId: string): boolean => layers?.isConfirmed(personId) ?? false;
    for (const [item, outcome] of answers) {
      const { operation } = item;
      if (outcome.status === 'applied') {
        item.progress = { acknowledgedAt: outcome.version };
        // A repeated check-in is noticed from the rows instead, and an edit sent again was remarked on the first time.
        const remarks = item.delivered ? [] : (outcome.remarks ?? []);
        for (const remark of remarks.filter(({ code }) => code !== 'already_checked_in')) {
          writes.push(this.board.pin(remarkNotice(list, operation.deviceOpId, remark)));
        }
      } else if (mayYetApply(outcome)) item.progress = 'waiting';
      else {
        const dependants = outcome.refusal.code === 'id_taken' ? [] : this.queue.dependingOn(operation, exists);
        writes.push(this.queue.drop([item, ...dependants]));
        writes.push(this.board.pin(refusalNotice(list, operation, outcome.refusal)));
        for (const each of dependants) {
          writes.push(this.board.pin(refusalNotice(list, each.operation, { code: 'unknown_person' })));
        }
      }
    }
    // Laying a long queue over the list again is costly, and acknowledgements that the list has yet to reach change nothing.
    const { version = Infinity } = this.confirmed.position ?? {};
    const areAhead = answers.every(([, outcome]) => outcome.status === 'applied' && outcome.version > version);
    if (writes.length > 0 || !areAhead) this.commit(writes);
  }

  /** Stores changes to the queue or the notices, and shows the list as it now is. */
  commit(writes: StorageWrite[], also: Partial<ReplicaState> = {}): void {
    void this.disk.save(...writes, this.rebase());
    this.publish(also);
  }

  dismiss(noticeId: string): void {
    void this.disk.save(this.board.remove(({ id }) => id === noticeId));
    this.publish();
  }

  /** Removes the list from the device. The queue stays, and so do refusals: they are work that did not land. */
  async wipe(also: Partial<ReplicaState>): Promise<void> {
    const writes = [this.confirmed.wipe(), this.board.remove((notice) => 'remark' in notice), this.rebase()];
    this.publish(also);
    await this.disk.save(...writes);
  }

  private repairDisk(): void {
    const { confirmed, queue, board, receipt = {} } = this;
    if (!confirmed.position?.complete) return;
    void this.disk.repair(() => [confirmed.snapshot(), saving(queue.saved()), board.storing(), receipt]);
  }

  private loadQueue(records: [string, string][]): StorageWrite {
    return this.queue.load(records, this.confirmed.position?.version ?? 0, this.clock.now());
  }

  /** Closes what has landed, lays the rest over the confirmed list, and wakes what no longer has to wait. */
  private rebase(): StorageWrite {
    const { layers, position } = this.confirmed;
    layers?.confirm();
    const landing = this.queue.land(layers?.list, position?.version ?? 0);
    const items = [...this.queue.open.values()];
    const operations = items.map(({ operation }) => operation);
    for (const [index, outcome] of layers?.replay(operations, this.circumstances()).entries() ?? []) {
      const item = items[index];
      const hasNews = item?.progress === 'waiting' && item.sentFrom !== position?.cursor;
      if (hasNews && !mayYetApply(outcome)) item.progress = 'unsent';
    }
    return landing;
  }

  private circumstances(): Circumstances {
    const { role = 'client', version = 0 } = this.confirmed.position ?? {};
    const { id, displayName } = this.user;
    return { author: { id, displayName, role }, now: this.clock.now(), version: version + 1 };
  }

  private publish(also: Partial<ReplicaState> = {}): void {
    const revision = this.state.getState().revision + 1;
    this.state.setState({ ...stateOf(this.confirmed, this.queue), notices: this.board.notices, revision, ...also });
  }
}
