import { ApiError, nextBatch } from '@guestlist/client/http';
import { forwardWork, greetHome, handInFromVenue, type Commit, type DeviceReport } from '@guestlist/domain';
import { RELEASE } from '../../../base/release';
import { heldOperations } from '../../../core/doors/hand-in-store';
import { removeEvent } from '../../../core/events/event-store';
import type { Services } from '../../../core/services';
import { withOutcomes } from '../setbacks';
import type { CarriedEvent } from '../tables';
import { takeOff, updateCarried } from './carried-events';
import { followClock, followDoorLink, offsetFrom } from './follow-home';
import { HomeLine, Stalled, type Outside } from './home-line';
import { cutAtClosings, inHomesTerms } from './in-homes-terms';
import { VenueOutbox } from './outbox';
import { pullNews } from './pull';
import { takeNews } from './take-news';

/** While nothing changes, the time of the last contact is stored only this often. */
const NOTE_CONTACT_EVERY_MS = 15_000;

/** One contact with a carried event's home: greet, send, pull. It may be cut off anywhere, and run again. */
export class Exchange {
  private readonly line: HomeLine;
  private readonly outbox: VenueOutbox;
  private readonly eventId: string;

  constructor(
    private readonly services: Services,
    private readonly outside: Outside,
    private readonly carried: CarriedEvent,
  ) {
    this.eventId = carried.eventId;
    this.line = new HomeLine(outside, carried);
    this.outbox = new VenueOutbox(services.db, carried.eventId);
  }

  async run(): Promise<void> {
    const { services, carried, eventId, outside } = this;
    await this.outbox.fill();
    if (carried.stage !== 'carried') return this.passOnHandIns();
    const device = this.report(await this.outbox.countWaiting());
    const askedAt = outside.clock.monotonic();
    const { access, release, now, event } = await this.line.ask(greetHome, { device });
    const roundTrip = outside.clock.monotonic() - askedAt;
    if (access === 'deleted') return this.dropDeletedEvent();
    if (access === 'unknown') throw new Stalled('unknown_link');
    await followClock(services, carried, offsetFrom(carried.clockOffset, now, services.clock.machine(), roundTrip));
    if (!event) return this.leave();
    await followDoorLink(services, eventId, event.doorSecret);
    if (release !== RELEASE) throw new Stalled('other_release');
    try {
      await this.catchUp(event.head);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'home_restored')) throw error;
      await this.startAfresh();
      await this.catchUp(event.head);
    }
  }

  private report(waiting: number): DeviceReport {
    const isCarried = this.carried.stage === 'carried';
    const state = isCarried || waiting > 0 ? 'on_shift' : 'ended_shift';
    return { deviceId: this.carried.laptopId, readyOffline: isCarried, waiting, state };
  }

  private async catchUp(head: Commit): Promise<void> {
    const { carried, eventId } = this;
    const { db, signals, now } = this.services;
    await this.outbox.retryBlocked(head.version);
    const hasSent = await this.send(head);
    if (hasSent || head.mark !== carried.pulled?.mark || (await this.isAheadOfHome())) {
      const news = await pullNews(db, this.line, eventId, carried);
      await db.transaction().execute((transaction) => takeNews(transaction, eventId, news, now));
      signals.send(`list:${eventId}`);
    } else if (Math.abs(now() - carried.caughtUpAt.getTime()) >= NOTE_CONTACT_EVERY_MS) {
      await updateCarried(db, eventId, { caughtUpAt: new Date(now()) });
    }
  }

  /** As when home refused something, and the pull that would have taken it back was cut off. */
  private async isAheadOfHome(): Promise<boolean> {
    const event = this.services.db.selectFrom('events').select('version').where('id', '=', this.eventId);
    return (await event.executeTakeFirstOrThrow()).version > this.carried.settledVersion;
  }

  /** True if there was anything to send. */
  private async send(head: Commit): Promise<boolean> {
    const { carried, eventId } = this;
    const { db } = this.services;
    for (let hasSent = false; ; hasSent = true) {
      const work = [];
      for (const { author, operation } of await cutAtClosings(db, eventId, await this.outbox.nextBatch())) {
        work.push({ author, operation: await inHomesTerms(db, eventId, operation) });
      }
      if (work.length === 0) return hasSent;
      const answer = await this.line.ask(forwardWork, { work, seen: carried.seen ?? undefined });
      const answered = withOutcomes(work, answer.outcomes);
      await db.transaction().execute(async (transaction) => {
        await new VenueOutbox(transaction, eventId).takeOutcomes(answered, head.version);
        await updateCarried(transaction, eventId, { seen: JSON.stringify(answer.head) });
      });
      carried.seen = answer.head;
    }
  }

  private async startAfresh(): Promise<void> {
    const forgotten = { seen: null, pulled: null };
    await this.services.db.transaction().execute(async (transaction) => {
      await new VenueOutbox(transaction, this.eventId).resendAll();
      await updateCarried(transaction, this.eventId, forgotten);
    });
    Object.assign(this.carried, forgotten);
  }

  private async leave(): Promise<void> {
    await takeOff(this.services, this.eventId);
    this.carried.stage = 'leaving';
    await this.passOnHandIns();
  }

  private async passOnHandIns(): Promise<void> {
    const { eventId, line } = this;
    const { db } = this.services;
    // A request that was let in just before the list was wiped may have been applied just after.
    if ((await this.outbox.countWaiting()) > 0) return this.leave();
    const held = await heldOperations(db, eventId);
    const waiting = held.length;
    if (waiting === 0 && this.carried.stage === 'left') return;
    const { access } = await line.ask(greetHome, { device: this.report(waiting) });
    if (access === 'deleted') return this.dropDeletedEvent();
    this.carried.stage = waiting > 0 ? 'leaving' : 'left';
    await updateCarried(db, eventId, { stage: this.carried.stage });
    if (waiting === 0) return;

    while (held.length > 0) {
      const work = held.splice(0, nextBatch(held).length).map(({ userId: id, displayName, role, operation }) => {
        return { author: { id, displayName, role: role ?? 'receptionist' }, operation };
      });
      await line.ask(handInFromVenue, { work });
      const ids = work.map(({ operation }) => operation.deviceOpId);
      await db.deleteFrom('handIns').where('eventId', '=', eventId).where('id', 'in', ids).execute();
    }
    await this.passOnHandIns();
  }

  private async dropDeletedEvent(): Promise<void> {
    await removeEvent(this.services.db, this.eventId);
    this.services.signals.send('access');
  }
}
