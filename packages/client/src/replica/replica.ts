import {
  applyOperation,
  countsOf,
  draftOver,
  isDoorWork,
  noCounts,
  peopleNamedBy,
  type Circumstances,
  type Operation,
  type Outcome,
  type Refusal,
  type User,
} from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import type { DeviceStorage, StorageWrite } from '../platform';
import type { DoorClock } from '../sync/door-clock';
import { keys } from './keys';
import { LayeredList } from './layered-list';
import { newRepeatsIn, refusalNotice, remarkNotice, type Notice } from './notices';
import { follows, PageLog, positionAfter, snapshotOf, type Page, type Position } from './page-log';
import { Queue, saving, type QueueItem } from './queue';
import { initialState, type ReplicaState } from './replica-state';

const KEEP_DOOR_WORK_MS = 7 * 24 * 60 * 60 * 1000;
const COMPACT_AFTER_PAGES = 500;

export type Submission =
  { status: 'saved'; operations: Operation[] } | { status: 'refused'; refusal: Refusal } | { status: 'not_saved' };

/** One user's copy of one event on this device: list, queue and notices. It knows nothing of the network. */
export class Replica {
  readonly state = createStore<ReplicaState>(initialState);
  readonly queue: Queue;
  position: Position | undefined;
  private layers: LayeredList | undefined;
  private readonly log: PageLog;
  private readonly notices = new Map<string, Notice>();
  private readonly noticePrefix: string;

  constructor(
    private readonly user: User,
    eventId: string,
    private readonly storage: DeviceStorage,
    private readonly clock: DoorClock,
  ) {
    this.log = new PageLog(keys.list(user.id, eventId));
    this.queue = new Queue(keys.queue(user.id, eventId));
    this.noticePrefix = keys.notices(user.id, eventId);
  }

  async open(): Promise<void> {
    try {
      const prefixes = [this.log.prefix, this.queue.prefix, this.noticePrefix];
      const [pages = [], queued = [], notices = []] = await Promise.all(prefixes.map((key) => this.storage.read(key)));
      for (const [, text] of pages) {
        const page = JSON.parse(text) as Page;
        if (follows(this.position, page)) this.confirm(page);
      }
      this.log.length = pages.length;
      this.queue.load(queued, this.position?.version ?? 0);
      for (const [key, text] of notices) this.notices.set(key, JSON.parse(text) as Notice);
      void this.save(...this.tidy());
    } catch {
      this.state.setState({ storageFailed: true });
    }
    this.rebase();
    this.publish({ opened: true });
  }

  /** Shows operations at once, all or none, and resolves when they are on disk. */
  async submit(operations: Operation[]): Promise<Submission> {
    const { layers } = this;
    if (!layers) return { status: 'refused', refusal: { code: 'forbidden' } };
    const draft = draftOver(layers.list);
    for (const operation of operations) {
      const { outcome } = applyOperation(draft, operation, { ...this.circumstances(), now: operation.at });
      if (outcome.status === 'refused') return outcome;
    }
    layers.lay(draft);
    const items = operations.map((operation) => this.queue.add(operation));
    const saved = this.save(saving(items));
    this.publish();
    if (await saved) {
      for (const item of items) item.progress = 'unsent';
      return { status: 'saved', operations };
    }
    this.queue.drop(items);
    this.rebase();
    this.publish();
    return { status: 'not_saved' };
  }

  /** Takes in confirmed changes. False if they do not follow what is here. */
  receive(page: Page): boolean {
    if (!follows(this.position, page)) return false;
    const { changes } = page;
    const isNews = changes.cursor !== this.position?.cursor || changes.reset;
    const writes = [changes.reset ? this.queue.reopen() : {}, isNews ? this.log.append(page) : {}];
    const { list } = this.confirm(page);
    for (const item of this.queue.withProgress('waiting')) {
      if (isNews && list.partyOf(peopleNamedBy(item.operation)[0] ?? '')) item.progress = 'unsent';
    }
    writes.push(this.land());
    this.replay();
    const parties = changes.guests.flatMap(({ id }) => list.party(id) ?? []);
    for (const { item, notice } of newRepeatsIn(parties, list, this.queue)) {
      item.told = true;
      writes.push(saving([item]), this.note(notice));
    }
    void this.save(...writes);
    this.publish({ accessEnded: false });
    return true;
  }

  /** Takes in the server's answers to operations from the queue. */
  settle(answers: [QueueItem, Outcome][]): void {
    const writes: StorageWrite[] = [];
    for (const [item, outcome] of answers) {
      const { operation } = item;
      const list = this.layers?.list;
      if (outcome.status === 'applied') {
        item.progress = { acknowledgedAt: outcome.version };
        // A repeated check-in is noticed from the rows instead, and an edit sent again was remarked on the first time.
        const remarks = item.survivedReload ? [] : (outcome.remarks ?? []);
        for (const remark of remarks.filter(({ code }) => code !== 'already_checked_in')) {
          writes.push(this.note(remarkNotice(list, operation.deviceOpId, remark)));
        }
      } else if (outcome.refusal.code === 'unknown_person' && this.mayYetArrive(item)) item.progress = 'waiting';
      else {
        writes.push(this.queue.drop([item]), this.note(refusalNotice(list, operation, outcome.refusal)));
        this.rebase();
      }
    }
    writes.push(this.land());
    this.rebase();
    void this.save(...writes);
    this.publish();
  }

  dismiss(noticeId: string): void {
    this.notices.delete(this.noticePrefix + noticeId);
    void this.save({ remove: [this.noticePrefix + noticeId] });
    this.publish();
  }

  /** Removes the list from the device. The queue stays. */
  async wipe(): Promise<void> {
    this.layers = undefined;
    this.position = undefined;
    this.notices.clear();
    this.publish();
    await this.save({ clear: [this.log.prefix, this.noticePrefix] });
  }

  /** The person exists as far as this device knew, so the server must have lost them: another device will tell it. */
  private mayYetArrive({ operation, survivedReload }: QueueItem): boolean {
    return survivedReload ?? peopleNamedBy(operation).every((id) => this.layers?.list.partyOf(id));
  }

  private confirm({ changes }: Page): LayeredList {
    const layers = changes.reset && changes.setup ? new LayeredList(changes.setup) : this.layers;
    if (!layers) throw new Error('A list must start with a reset');
    layers.confirm(changes);
    this.position = positionAfter(this.position, changes);
    this.layers = layers;
    return layers;
  }

  private land(): StorageWrite {
    const { layers, position } = this;
    return layers && position ? this.queue.land(position.version, (done) => isDoorWork(done, layers.list)) : {};
  }

  private rebase(): void {
    this.layers?.confirm();
    this.replay();
  }

  private replay(): void {
    const operations = [...this.queue.open.values()].map(({ operation }) => operation);
    this.layers?.replay(operations, this.circumstances());
  }

  private circumstances(): Circumstances {
    const { role = 'client', version = 0 } = this.position ?? {};
    const { id, displayName } = this.user;
    return { author: { id, displayName, role }, now: this.clock.now(), version: version + 1 };
  }

  private tidy(): StorageWrite[] {
    const { layers, position, log, queue } = this;
    if (!layers || !position?.complete) return [];
    const setup = layers.confirmedSetup;
    const isLongPast = this.clock.now() > setup.endsAt + KEEP_DOOR_WORK_MS;
    return [
      log.length > COMPACT_AFTER_PAGES ? log.append(snapshotOf(position, setup, layers.confirmedParties())) : {},
      isLongPast ? queue.drop([...queue.landed.values()]) : {},
    ];
  }

  private note(notice: Notice): StorageWrite {
    const key = this.noticePrefix + notice.id;
    this.notices.set(key, notice);
    return { put: [[key, JSON.stringify(notice)]] };
  }

  /** Stores the writes as one. */
  private async save(...writes: StorageWrite[]): Promise<boolean> {
    const clear = writes.flatMap((write) => write.clear ?? []);
    const remove = writes.flatMap((write) => write.remove ?? []);
    const removed = new Set(remove);
    const put = writes.flatMap((write) => write.put ?? []).filter(([key]) => !removed.has(key));
    if (clear.length + remove.length + put.length === 0) return true;
    const saved = await this.storage.write({ clear, remove, put }).then(
      () => true,
      () => false,
    );
    // A small write that fits does not make up for a page that was lost.
    if (!saved || clear.includes(this.log.prefix)) this.state.setState({ storageFailed: !saved });
    return saved;
  }

  private publish(also: Partial<ReplicaState> = {}): void {
    const { layers, position, queue } = this;
    const previous = this.state.getState();
    const notices = [...this.notices.values()];
    const sameNotices =
      notices.length === previous.notices.length && notices.every((n, i) => n === previous.notices[i]);
    this.state.setState({
      list: layers?.list,
      revision: previous.revision + 1,
      setup: layers?.list.setup,
      counts: layers ? countsOf(layers.list) : noCounts,
      role: position?.role,
      complete: position?.complete ?? false,
      version: position?.version ?? 0,
      updatedAt: position?.updatedAt,
      pendingParties: layers?.pendingParties ?? new Set(),
      pending: queue.open.size,
      waiting: queue.withProgress('waiting').length,
      notices: sameNotices ? previous.notices : notices,
      ...also,
    });
  }
}
