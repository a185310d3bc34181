import {
  parseOperation,
  pullChanges,
  pushOperations,
  streamClose,
  type Endpoint,
  type Intent,
  type Operation,
  type StreamMessage,
  type User,
} from '@guestlist/domain';
import type { Session } from '../account/session';
import { failedWith } from '../api/api-error';
import type { Answer, Call } from '../api/http';
import type { Platform } from '../platform';
import { Replica, type Submission } from '../replica/replica';
import type { DoorClock } from './door-clock';
import { LiveChannel } from './live-channel';
import { pullList } from './pull';
import { pushQueue } from './push';
import { RetryingTask } from './retrying-task';

const POLL_EVERY_MS = 15_000;

export interface SyncContext {
  platform: Platform;
  serverUrl: string;
  session: Session;
  doorClock: DoorClock;
}

/** An event as screens use it: a replica, kept in step with the server. */
export class EventSync {
  readonly state: Replica['state'];
  /** Resolves once the device's copy has been read. */
  readonly opened: Promise<void>;
  private readonly replica: Replica;
  private readonly pusher: RetryingTask;
  private readonly puller: RetryingTask;
  private readonly channel: LiveChannel;
  private watchers = 0;
  private closed = false;
  private cancelPoll: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    readonly user: User,
    readonly eventId: string,
  ) {
    const { platform, serverUrl, session, doorClock } = context;
    this.replica = new Replica(user, eventId, platform.storage, doorClock);
    this.state = this.replica.state;
    this.opened = this.replica.open();
    this.pusher = new RetryingTask(platform.clock, () => this.push());
    this.puller = new RetryingTask(platform.clock, () => this.pull());
    this.channel = new LiveChannel(platform, `${serverUrl.replace(/^http/, 'ws')}/events/${eventId}/stream`, {
      token: () => session.tokenOf(user.id),
      renewToken: (refused) => session.renew(user.id, refused),
      received: (message, pingedAt) => this.hear(message, pingedAt),
      dropped: (code) => this.pause(code),
    });
    void this.pusher.run();
  }

  /** Keeps the list live until the returned function is called. The queue is sent whether or not anyone watches. */
  watch(): () => void {
    this.watchers += 1;
    if (this.watchers === 1) void this.sync();
    return () => {
      this.watchers -= 1;
      if (this.watchers === 0) this.hangUp();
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
    if (submission.status === 'saved') void this.pusher.run();
    return submission;
  }

  /** Sends and pulls now. It resolves after one try; `state` tells how that went. */
  async sync(): Promise<void> {
    if (this.closed) return;
    if (this.watchers > 0) this.channel.start();
    await Promise.all([this.pusher.run(), this.puller.run()]);
    if (this.state.getState().pending === 0) return;
    await this.pusher.run();
    await this.puller.run();
  }

  dismiss(noticeId: string): void {
    this.replica.dismiss(noticeId);
  }

  close(): void {
    this.closed = true;
    this.hangUp();
    this.pusher.stop();
    this.puller.stop();
  }

  private async push(): Promise<void> {
    await this.opened;
    await pushQueue(this.replica, async (operations) => {
      const { outcomes } = await this.call(pushOperations, { params: { eventId: this.eventId }, body: { operations } });
      return outcomes;
    });
    // While live, the stream brings the rows.
    const { pending, waiting, connection } = this.state.getState();
    if (waiting > 0 || (pending > 0 && connection !== 'live')) void this.puller.run();
  }

  private async pull(): Promise<void> {
    const { platform, doorClock } = this.context;
    await this.opened;
    await pullList(this.replica, async (since) => {
      const sentAt = platform.clock.monotonic();
      const changes = await this.call(pullChanges, { params: { eventId: this.eventId }, query: { since } });
      doorClock.observe(changes.now, sentAt);
      return changes;
    });
    this.sendUnsent();
  }

  private async call<E extends Endpoint>(endpoint: E, call: Call<E>): Promise<Answer<E>> {
    try {
      const answer = await this.context.session.callAs(this.user.id, endpoint, call);
      if (this.closed) throw new Error('The event was closed meanwhile');
      return answer;
    } catch (error) {
      this.replica.queue.forgetAcknowledgements();
      if (failedWith(error, 404) && !this.closed) await this.endAccess();
      throw error;
    }
  }

  private hear(message: StreamMessage, pingedAt: number): void {
    if (message.type === 'ready') {
      this.cancelPoll?.();
      this.state.setState({ connection: 'live' });
      void this.puller.run();
    } else if (message.type === 'pong') {
      this.context.doorClock.observe(message.now, pingedAt);
      const { version, complete, pending, waiting } = this.state.getState();
      if (message.version > version || pending > waiting) void this.puller.run();
      else if (complete) this.state.setState({ updatedAt: message.now });
    } else if (message.type === 'pull') void this.puller.run();
    else if (message.changes) {
      const { changes } = message;
      const { opened, version } = this.state.getState();
      if (opened && this.replica.receive({ changes, from: changes.from })) this.sendUnsent();
      else if (changes.version > version) void this.puller.run();
    }
  }

  private sendUnsent(): void {
    if (this.replica.queue.withProgress('unsent').length > 0) void this.pusher.run();
  }

  private pause(code: number): void {
    this.replica.queue.forgetAcknowledgements();
    if (code === streamClose.noAccess) void this.puller.run();
    if (this.state.getState().connection === 'paused') return;
    this.state.setState({ connection: 'paused' });
    this.poll();
  }

  private poll(): void {
    this.cancelPoll = this.context.platform.clock.after(POLL_EVERY_MS, () => {
      this.poll();
      void this.puller.run();
    });
  }

  private hangUp(): void {
    this.channel.stop();
    this.cancelPoll?.();
    this.state.setState({ connection: 'connecting' });
  }

  private async endAccess(): Promise<void> {
    this.state.setState({ accessEnded: true });
    await this.replica.wipe();
  }
}
