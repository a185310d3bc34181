import type { User } from '@guestlist/domain';
import { readReceipts } from '../outbox/receipt';
import { pendingByEvent } from '../outbox/stored-operations';
import { keys } from '../replica/keys';
import { EventSync } from '../sync/event-sync';
import type { SyncContext } from '../sync/sync-context';
import { EventDirectory } from './event-directory';

/** What a device has in memory for the user who is signed in. */
export class SignedIn {
  readonly directory: EventDirectory;
  /** Those that have been opened since the app started, by id. */
  readonly events = new Map<string, EventSync>();
  private closed = false;

  constructor(
    private readonly context: SyncContext,
    readonly user: User,
    private readonly onAccessEnded: () => void,
  ) {
    this.directory = new EventDirectory(user.id, context.session, context.platform.storage, onAccessEnded);
  }

  event(eventId: string): EventSync {
    return this.events.get(eventId) ?? this.open(eventId);
  }

  /** Work from an earlier visit or a closed tab goes out without being looked for, as does any that a restore lost. */
  async resume(): Promise<void> {
    const { storage } = this.context.platform;
    for (const event of this.events.values()) void event.resume();
    for (const eventId of (await pendingByEvent(storage, this.user.id)).keys()) {
      if (!this.closed && !this.events.has(eventId)) void this.open(eventId).resume();
    }
    // Opening a stored list that the directory lacks puts it there, so that it can be reached offline.
    for (const { eventId } of await readReceipts(storage, keys.receipt(this.user.id, '')).catch(() => [])) {
      if (!(await this.directory.has(eventId)) && !this.closed) this.event(eventId);
    }
  }

  close(): void {
    this.closed = true;
    this.directory.close();
    for (const event of this.events.values()) event.close();
  }

  private open(eventId: string): EventSync {
    const event = new EventSync(this.context, this.user, eventId);
    this.events.set(eventId, event);
    event.state.subscribe(({ setup, role, counts, accessEnded }, before) => {
      if (accessEnded && !before.accessEnded) void this.directory.remove(eventId).then(this.onAccessEnded);
      if (!setup || !role || before.setup) return;
      const { name, startsAt, endsAt, venue, timeZone, archivedAt } = setup;
      void this.directory.add({ id: eventId, role, counts, name, startsAt, endsAt, venue, timeZone, archivedAt });
    });
    return event;
  }
}
