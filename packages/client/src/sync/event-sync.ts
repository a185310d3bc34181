import {
  parseOperation,
  pullChanges,
  pushOperations,
  type Changes,
  type DeviceReport,
  type Intent,
  type Operation,
  type User,
} from '@guestlist/domain';
import type { EventNews } from '../platform';
import { isUndelivered } from '../replica/queue';
import { Replica, type Submission } from '../replica/replica';
import { DeviceReporter } from './device-reporter';
import { EventLink } from './event-link';
import { LiveUpdates } from './live-updates';
import { pullList } from './pull';
import { pushQueue } from './push';
import type { RetryingTask } from './retrying-task';
import type { SyncContext } from './sync-context';

export type ShiftEnd = { status: 'ended' } | { status: 'unsent'; unsent: number };

/** An event as screens use it: a replica, kept in step with the server. */
export class EventSync {
  readonly state: Replica['state'];
  /** Resolves once the device's copy has been read. */
  readonly opened: Promise<void>;
  private readonly replica: Replica;
  private readonly link: EventLink;
  private readonly pusher: RetryingTask;
  private readonly puller: RetryingTask;
  private readonly live: LiveUpdates;
  private readonly reporter: DeviceReporter;
  private watchers = 0;
  /** Delivering a queue in the background must not fetch a list that was wiped. */
  private wasAskedFor = false;

  constructor(
    private readonly context: SyncContext,
    readonly user: User,
    readonly eventId: string,
  ) {
    const replica = (this.replica = new Replica(user, eventId, context.platform, context.doorClock));
    const link = (this.link = new EventLink(context, user.id, eventId, replica, () => this.standing()));
    this.state = replica.state;
    this.opened = replica.open();
    this.pusher = link.task(() => this.push());
    this.puller = link.task(() => this.pull());
    this.live = new LiveUpdates(context, link, replica, {
      pull: () => this.puller.run(),
      pulled: () => this.puller.rested(),
      sendUnsent: () => this.sendUnsent(),
    });
    this.reporter = new DeviceReporter(context, link, () => this.isDoorDevice());
    this.state.subscribe(() => this.reporter.noticeChange());
    void this.pusher.run();
  }

  /** Keeps the list live until the returned function is called. The queue is sent whether or not anyone watches. */
  watch(): () => void {
    if (++this.watchers === 1) {
      this.state.setState({ shiftEnded: false });
      void this.sync();
    }
    return () => {
      if (--this.watchers === 0) this.hangUp();
    };
  }

  /** Makes a change, online or not. It shows at once; the promise resolves when it is on the device's disk. */
  async submit(intents: readonly Intent[]): Promise<Submission> {
    const { platform, doorClock } = this.context;
    const at = doorClock.stamp();
    const operations: Operation[] = [];
    for (const intent of intents) {
      const parsed = parseOperation({ ...intent, deviceOpId: platform.newId(), at });
      if ('code' in parsed) return { status: 'refused', refusal: parsed };
      operations.push(parsed);
    }
    const submission = await this.replica.submit(operations);
    if (submission.status === 'saved') {
      this.announce({ type: 'queued' });
      void this.pusher.run();
    }
    return submission;
  }

  /** Sends and pulls now. It resolves after one try; `state` tells how that went. */
  sync(): Promise<void> {
    this.wasAskedFor = !this.state.getState().shiftEnded;
    return this.resume();
  }

  /** Like `sync`, but fetches no list that the device does not have. For a start, or a return of the network. */
  async resume(): Promise<void> {
    if (this.link.closed) return;
    const isLive = this.watchers > 0 && !this.state.getState().shiftEnded;
    if (isLive) this.goLive();
    await this.adoptQueue();
    const { list, pending } = this.state.getState();
    if (!list) this.replica.queue.retryEverything();
    this.link.doubt();
    await Promise.all([this.pusher.run(), this.puller.run()]);
    if (!isLive && (!list || pending > 0)) void this.reporter.report();
    if (this.state.getState().pending === 0) return;
    await this.pusher.run();
    await this.puller.run();
  }

  /** Delivers the queue and, only if all of it got through, removes the list from the device. */
  async endShift(): Promise<ShiftEnd> {
    const { replica, link } = this;
    await this.adoptQueue();
    await this.pusher.run();
    const { accessEnded, waiting } = this.state.getState();
    if (accessEnded || waiting > 0 || this.context.session.state.getState().expired) await link.handingIn.run();
    const unsent = [...replica.queue.open.values()].filter(
      (item) => isUndelivered(item) && typeof item.progress === 'string',
    ).length;
    if (unsent > 0) return { status: 'unsent', unsent };
    await this.rest();
    this.announce({ type: 'shift-ended' });
    void this.reporter.report();
    return { status: 'ended' };
  }

  dismiss(noticeId: string): void {
    this.replica.dismiss(noticeId);
    this.announce({ type: 'dismissed', noticeId });
  }

  /** Follows what the same user did in another tab. Both tabs send an operation, so either may be closed. */
  async hear(news: EventNews): Promise<void> {
    await this.adoptQueue();
    if (news.type === 'dismissed') this.replica.dismiss(news.noticeId);
    if (news.type === 'shift-ended') await this.rest();
    this.sendUnsent();
  }

  close(): void {
    this.link.close();
    this.hangUp();
  }

  private async push(): Promise<void> {
    await this.opened;
    await pushQueue(this.replica, async (operations) => {
      const call = { params: { eventId: this.eventId }, body: { operations } };
      return (await this.link.call(pushOperations, call)).outcomes;
    });
    // While live, the stream brings the rows.
    const { waiting, connection } = this.state.getState();
    if (waiting > 0 || (this.replica.queue.open.size > 0 && connection !== 'live')) void this.puller.run();
  }

  private async pull(): Promise<void> {
    const { platform, doorClock } = this.context;
    await this.opened;
    if (this.replica.queue.isLong) await this.pusher.rested();
    const fetchPage = async (since?: string): Promise<Changes> => {
      const sentAt = platform.clock.monotonic();
      const changes = await this.link.call(pullChanges, { params: { eventId: this.eventId }, query: { since } });
      doorClock.observe(changes.now, sentAt);
      return changes;
    };
    await pullList(this.replica, fetchPage, () => this.wasAskedFor || this.state.getState().list !== undefined);
    this.sendUnsent();
  }

  private sendUnsent(): void {
    if (this.replica.queue.withProgress('unsent').length > 0) void this.pusher.run();
  }

  private async adoptQueue(): Promise<void> {
    await this.opened;
    if (this.context.platform.tabs) await this.replica.adoptQueue();
  }

  private announce(news: EventNews): void {
    this.context.platform.tabs?.announce({ ...news, userId: this.user.id, eventId: this.eventId });
  }

  private isDoorDevice(): boolean {
    const { opened, role } = this.state.getState();
    const isOnDoor = this.context.atDoor || role === 'receptionist' || this.reporter.hasReported;
    return opened && isOnDoor && this.user.kind !== 'client';
  }

  private standing(): Omit<DeviceReport, 'deviceId'> {
    const { list, complete, storageFailed, pending, accessEnded } = this.state.getState();
    const isOnShift = list !== undefined || pending > 0 || (this.wasAskedFor && !accessEnded);
    return {
      readyOffline: complete && !storageFailed,
      waiting: pending,
      state: isOnShift ? 'on_shift' : 'ended_shift',
    };
  }

  private goLive(): void {
    this.live.start();
    this.reporter.start();
  }

  private hangUp(): void {
    this.live.stop();
    this.reporter.stop();
  }

  private rest(): Promise<void> {
    this.wasAskedFor = false;
    this.hangUp();
    return this.replica.wipe({ shiftEnded: true });
  }
}
