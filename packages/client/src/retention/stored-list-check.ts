import { checkReceipts, RECEIPTS_PER_CHECK, type ReceiptStatus } from '@guestlist/domain';
import type { SignedIn } from '../account/signed-in';
import { readReceipts, type Receipt } from '../outbox/receipt';
import { keys } from '../replica/keys';
import { Replica } from '../replica/replica';
import { RetryingTask } from '../sync/retrying-task';
import type { SyncContext } from '../sync/sync-context';
import { readEnding, type Ending } from './endings';

const CHECK_EVERY_MS = 15_000;

/**
 * An event on screen hears from the server when its list must go. This asks on behalf of all the others that the device
 * holds anything of. It asks by receipt, so a lapsed sign-in and a user who has signed out are covered too.
 */
export class StoredListCheck {
  private readonly task: RetryingTask;
  /** By receipt, the `reloads` that has been acted on since the app started. */
  private readonly followed = new Map<string, number>();
  private cancelTimer: (() => void) | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly signedIn: () => SignedIn | undefined,
    private readonly handingInLeftBehind: RetryingTask,
  ) {
    // The timer is retry enough.
    this.task = new RetryingTask(context.platform.clock, () => this.check().catch(() => undefined));
  }

  /** Checks now, and regularly from now on. */
  run(): Promise<void> {
    this.cancelTimer?.();
    if (!this.task.stopped) this.cancelTimer = this.context.platform.clock.after(CHECK_EVERY_MS, () => void this.run());
    return this.task.run();
  }

  stop(): void {
    this.cancelTimer?.();
    this.task.stop();
  }

  private async check(): Promise<void> {
    const { platform, session } = this.context;
    const stored = await readReceipts(platform.storage);
    const unheard = stored.filter(({ userId, eventId }) => !this.holder(userId)?.events.get(eventId)?.hearsFromServer);
    for (let from = 0; from < unheard.length; from += RECEIPTS_PER_CHECK) {
      const asked = unheard.slice(from, from + RECEIPTS_PER_CHECK);
      const body = { receipts: asked.map(({ secret }) => secret) };
      for (const status of (await session.callAs(undefined, checkReceipts, { body })).statuses) {
        const receipt = asked.find(({ userId, eventId }) => userId === status.userId && eventId === status.eventId);
        if (receipt) await this.follow(receipt, status);
      }
    }
    // With no event on screen, no other request would show that the session has been revoked.
    const isUnwatched = unheard.length === stored.length && stored.some(({ userId }) => this.holder(userId));
    if (isUnwatched) await this.signedIn()?.directory.refresh();
  }

  private async follow(receipt: Receipt, { access, erased, reloads }: ReceiptStatus): Promise<void> {
    const { userId, eventId, secret } = receipt;
    const open = this.holder(userId)?.events.get(eventId);
    const known = open
      ? open.state.getState().ending
      : await readEnding(this.context.platform.storage, userId, eventId);
    if (access !== 'open' && access !== known) await this.wipe(receipt, access);
    if (access === 'open' && known === 'removed') await this.holder(userId)?.event(eventId).liftEnding(known);
    if (access === 'removed') await this.dropIfSpent(receipt);
    if (reloads <= (this.followed.get(secret) ?? receipt.reloads ?? 0)) return;
    this.followed.set(secret, reloads);
    if (erased) await this.wipe(receipt, 'erased');
    else await this.holder(userId)?.event(eventId).resume();
  }

  private async wipe({ userId, eventId }: Receipt, ending: Ending): Promise<void> {
    const holder = this.holder(userId);
    if (holder) return holder.event(eventId).wipe(ending);
    // A hand-in under way would store again what this removes.
    await this.handingInLeftBehind.idle();
    const leftBehind = new Replica(
      { id: userId, displayName: '' },
      eventId,
      this.context.platform,
      this.context.doorClock,
    );
    await leftBehind.open();
    await leftBehind.wipe(ending);
    void this.handingInLeftBehind.run();
  }

  /** With no list and no work left there is nothing more to ask about. */
  private async dropIfSpent({ userId, eventId }: Receipt): Promise<void> {
    const { storage } = this.context.platform;
    const work = await storage.read(keys.operations(userId, eventId));
    if (work.length === 0) await storage.write({ remove: [keys.receipt(userId, eventId)] });
  }

  private holder(userId: string): SignedIn | undefined {
    const signedIn = this.signedIn();
    return signedIn?.user.id === userId ? signedIn : undefined;
  }
}
