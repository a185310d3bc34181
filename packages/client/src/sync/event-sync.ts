import {
  parseOperation,
  pullChanges,
  pushOperations,
  type Changes,
  type Intent,
  type Operation,
  type User,
} from '@guestlist/domain';
import { isPending } from '../outbox/stored-operations';
import type { EventNews } from '../platform';
import { Replica, type Submission } from '../replica/replica';
import type { Ending } from '../retention/endings';
import { DeviceReporter } from './device-reporter';
import type { DeviceStatus } from './device-status';
import { EventRequests } from './event-requests';
import { LiveUpdates } from './live-updates';
import { pullList } from './pull';
import { pushOutbox } from './push';
import type { RetryingTask } from './retrying-task';
import type { SyncContext } from './sync-context';

export type ShiftEnd = { status: 'ended' } | { status: 'unsent'; unsent: number };

/** An event as screens use it: a replica, kept in step with the server. */
export class EventSync {
  readonly state: Replica['state'];
  /** Resolves once the device's copy has been read. */
  readonly opened: Promise<void>;
  private readonly replica: Replica;
  private readonly requests: EventRequests;
  private readonly pusher: RetryingTask;
  private readonly puller: RetryingTask;
  private readonly live: LiveUpdates;
  private readonly reporter: DeviceReporter;
  private watchers = 0;
  /** Delivering an outbox in the background must not fetch a list that was wiped. */
  private wasAskedFor = false;

  constructor(
    private readonly context: SyncContext,
    readonly user: User,
    readonly eventId: string,
  ) {
    const replica = (this.replica = new Replica(user, eventId, context.platform, context.doorClock));
    const requests = (this.requests = new EventRequests(context, user.id, eventId, replica, () => this.deviceStatus()));
    this.state = replica.state;
    this.opened = replica.open();
    this.pusher = requests.task(() => this.push());
    this.puller = requests.task(() => this.pull());
    this.live = new LiveUpdates(context, requests, replica, {
      pull: () => this.puller.run(),
      pulled: () => this.puller.idle(),
      sendUnsent: () => this.sendUnsent(),
      reportStatus: () => this.reporter.report(),
    });
    this.reporter = new DeviceReporter(context, requests, () => this.isDoorDevice());
    this.state.subscribe(({ shiftEnded }, before) => {
      if (shiftEnded && !before.shiftEnded) this.stopLive();
      this.reporter.reportIfNews();
    });
    void this.pusher.run();
  }

  /** Its own requests will show it if the list must go. */
  get hearsFromServer(): boolean {
    return this.watchers > 0 && !this.state.getState().ending && !this.context.session.state.getState().expired;
  }

  /** For a search box to call at each key, so that other doors' check-ins do not slow it. */
  noteTyping(): void {
    this.live.typing.noteKey();
  }

  /** Keeps the list live until the returned function is called. The outbox is sent whether or not anyone watches. */
  watch(): () => void {
    if (++this.watchers === 1) void this.sync();
    return () => {
      if (--this.watchers === 0) this.stopLive();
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
    this.wasAskedFor = true;
    return this.resume();
  }

  /** Like `sync`, but fetches no list that the device does not have. For a start, or a return of the network. */
  async resume(): Promise<void> {
    if (this.requests.closed) return;
    const isLive = this.watchers > 0 && !this.state.getState().shiftEnded;
    if (isLive) this.startLive();
    await this.reloadOutbox();
    const { list, pending } = this.state.getState();
    // With no list there is no cursor to tell that the server lost something.
    if (!list) this.replica.kept.resend();
    this.requests.noteBreakInContact();
    await Promise.all([this.pusher.run(), this.puller.run()]);
    if (!isLive && (!list || pending > 0)) void this.reporter.report();
    if (this.state.getState().pending === 0) return;
    await this.pusher.run();
    await this.puller.run();
  }

  /** Delivers the outbox and, only if all of it got through, removes the list from the device. */
  async endShift(): Promise<ShiftEnd> {
    const { replica, requests } = this;
    await this.reloadOutbox();
    await this.pusher.run();
    const { accessEnded, blocked } = this.state.getState();
    if (accessEnded || blocked > 0 || this.context.session.state.getState().expired) await requests.handingIn.run();
    const unsent = replica.outbox.items().filter((item) => isPending(item) && typeof item.progress === 'string').length;
    if (unsent > 0) return { status: 'unsent', unsent };
    await this.replica.wipe('shift_ended');
    this.announce({ type: 'shift-ended' });
    void this.reporter.report();
    return { status: 'ended' };
  }

  /** Loads the list again after `endShift`. */
  async startShift(): Promise<void> {
    if (await this.liftEnding('shift_ended')) await this.sync();
  }

  /** For an ending that no longer holds. False if the list was not wiped for that one. */
  async liftEnding(ending: Ending): Promise<boolean> {
    await this.opened;
    if (this.state.getState().ending !== ending) return false;
    this.replica.clearEnding();
    return true;
  }

  /** For an ending that the device learned of otherwise than by this event's requests. */
  async wipe(ending: Ending): Promise<void> {
    await this.reloadOutbox();
    await this.replica.wipe(ending);
    if (ending === 'removed') void this.requests.handingIn.run();
  }

  /** The user's changes that have not reached the server. */
  pendingOperations(): Operation[] {
    return this.replica.outbox.items().flatMap((item) => (isPending(item) ? [item.operation] : []));
  }

  dismiss(noticeId: string): void {
    this.replica.dismiss(noticeId);
    this.announce({ type: 'dismissed', noticeId });
  }

  /** Follows what the same user did in another tab. Both tabs send an operation, so either may be closed. */
  async followTab(news: EventNews): Promise<void> {
    await this.reloadOutbox();
    if (news.type === 'dismissed') this.replica.dismiss(news.noticeId);
    if (news.type === 'shift-ended') await this.replica.wipe('shift_ended');
    this.sendUnsent();
  }

  close(): void {
    this.requests.close();
    this.stopLive();
  }

  private async push(): Promise<void> {
    await this.opened;
    await pushOutbox(this.replica, async (operations) => {
      await this.requests.protocolCheck.pass();
      const call = { params: { eventId: this.eventId }, body: { operations } };
      return (await this.requests.call(pushOperations, call)).outcomes;
    });
    // While live, the stream brings the rows.
    const { blocked, connection } = this.state.getState();
    if (blocked > 0 || (this.replica.outbox.size > 0 && connection !== 'live')) void this.puller.run();
    // Ahead of need, so that the first check-in waits for no extra request.
    if (this.watchers > 0) await this.requests.protocolCheck.pass();
  }

  private async pull(): Promise<void> {
    const { platform, doorClock } = this.context;
    await this.opened;
    if (this.replica.outbox.isLong) await this.pusher.idle();
    const fetchPage = async (since?: string): Promise<Changes> => {
      const sentAt = platform.clock.monotonic();
      const changes = await this.requests.call(pullChanges, { params: { eventId: this.eventId }, query: { since } });
      doorClock.observe(changes.now, sentAt);
      return changes;
    };
    await pullList(this.replica, fetchPage, () => {
      const { list, shiftEnded } = this.state.getState();
      return list !== undefined || (this.wasAskedFor && !shiftEnded);
    });
    this.sendUnsent();
  }

  private sendUnsent(): void {
    if (this.replica.outbox.withProgress('unsent').length > 0) void this.pusher.run();
  }

  private async reloadOutbox(): Promise<void> {
    await this.opened;
    if (this.replica.isUnread) await this.replica.open();
    else if (this.context.platform.tabs) await this.replica.reloadOutbox();
  }

  private announce(news: EventNews): void {
    this.context.platform.tabs?.announce({ ...news, userId: this.user.id, eventId: this.eventId });
  }

  private isDoorDevice(): boolean {
    const { opened, role } = this.state.getState();
    const isOnDoor = this.context.atDoor || role === 'receptionist' || this.reporter.hasReported;
    return opened && isOnDoor && this.user.kind !== 'client';
  }

  private deviceStatus(): DeviceStatus {
    const { list, complete, storageFailed, pending, ending } = this.state.getState();
    const isOnShift = list !== undefined || pending > 0 || (this.wasAskedFor && !ending);
    return {
      readyOffline: complete && !storageFailed,
      waiting: pending,
      state: isOnShift ? 'on_shift' : 'ended_shift',
    };
  }

  private startLive(): void {
    this.live.start();
    this.reporter.start();
  }

  private stopLive(): void {
    this.live.stop();
    this.reporter.stop();
  }
}
