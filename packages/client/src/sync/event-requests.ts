import { serverInfo, type Endpoint } from '@guestlist/domain';
import { failedWith } from '../api/api-error';
import type { Answer, Call } from '../api/http';
import { readReceipts } from '../outbox/receipt';
import type { StorageWrite } from '../platform';
import { keys } from '../replica/keys';
import type { Replica } from '../replica/replica';
import type { DeviceStatus } from './device-status';
import { handInWork } from './hand-in';
import { ProtocolCheck } from './protocol-check';
import { RetryingTask } from './retrying-task';
import type { SyncContext } from './sync-context';

/** One user's requests about one event. When the server no longer lets them in, it hands their outbox in instead. */
export class EventRequests {
  closed = false;
  readonly handingIn: RetryingTask;
  readonly protocolCheck: ProtocolCheck;
  private readonly tasks: RetryingTask[];
  /** Operations handed in since the last break in contact, in which the server may have lost them. */
  private readonly offered = new Set<string>();

  constructor(
    private readonly context: SyncContext,
    readonly userId: string,
    readonly eventId: string,
    private readonly replica: Replica,
    readonly deviceStatus: () => DeviceStatus,
  ) {
    this.handingIn = new RetryingTask(context.platform.clock, () => this.handIn());
    this.protocolCheck = new ProtocolCheck(replica.state, () => this.call(serverInfo, {}));
    this.tasks = [this.handingIn];
  }

  /** Work that is tried again until it succeeds or the user is locked out, and ends when these requests are closed. */
  task(work: () => Promise<void>): RetryingTask {
    const task = new RetryingTask(this.context.platform.clock, () =>
      work().catch((error: unknown) => {
        if (!this.isLockout(error)) throw error;
      }),
    );
    this.tasks.push(task);
    return task;
  }

  async call<E extends Endpoint>(endpoint: E, call: Call<E>): Promise<Answer<E>> {
    try {
      const answer = await this.context.session.callAs(this.userId, endpoint, call);
      if (this.closed) throw new Error('The event was closed meanwhile');
      return answer;
    } catch (error) {
      if (this.closed) throw error;
      if (this.isLockout(error)) {
        this.replica.outbox.forgetAcknowledgements();
        const wasDeleted = this.replica.state.getState().ending === 'deleted';
        if (failedWith(error, 404)) await this.replica.wipe(wasDeleted ? 'deleted' : 'removed');
        void this.handingIn.run();
      } else this.noteBreakInContact();
      throw error;
    }
  }

  /** After a break in contact, whatever the server said before it may no longer hold. */
  noteBreakInContact(): void {
    this.replica.outbox.forgetAcknowledgements();
    this.offered.clear();
    this.protocolCheck.forget();
  }

  close(): void {
    this.closed = true;
    for (const task of this.tasks) task.stop();
  }

  private isLockout(error: unknown): boolean {
    return failedWith(error, 404) || (failedWith(error, 401) && this.context.session.state.getState().expired);
  }

  private async handIn(): Promise<void> {
    const { context, replica, offered } = this;
    const [receipt] = await readReceipts(context.platform.storage, keys.receipt(this.userId, this.eventId));
    if (!receipt || this.closed) return;
    // A producer who only has to sign in again keeps their work, which needs a producer's rights.
    const hasNoWayIn =
      replica.state.getState().accessEnded || (context.session.state.getState().expired && receipt.role !== 'producer');
    const stuck = hasNoWayIn ? replica.kept.withOutbox() : replica.outbox.withProgress('blocked');
    const items = stuck.filter(({ key }) => !offered.has(key));
    const record = (write: StorageWrite): unknown => this.closed || replica.saveAndShow([write]);
    if (await handInWork(context, { receipt, items, record, deviceStatus: this.deviceStatus })) {
      for (const { key } of items) offered.add(key);
    }
  }
}
