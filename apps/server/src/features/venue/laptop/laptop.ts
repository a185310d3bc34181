import { greetHome, idSchema, venueLinkParts, type OnLaptop } from '@guestlist/domain';
import * as v from 'valibot';
import { messageOf } from '../../../base/operator-error';
import { RELEASE } from '../../../base/release';
import type { Services } from '../../../core/services';
import { venueFailure } from '../venue-failure';
import { beginCarrying, readCarried, takeOff, updateCarried } from './carried-events';
import { Courier, REST_MS } from './courier';
import { offsetFrom } from './follow-home';
import { HomeLine, problemOf, Stalled, type Outside } from './home-line';
import { VenueOutbox } from './outbox';
import { pullNews } from './pull';
import { takeNews } from './take-news';

/** This server as a laptop at a venue. While it carries no event it does nothing. */
export class Laptop {
  private readonly couriers = new Map<string, Courier>();
  private cancelRetry: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly outside: Outside,
  ) {}

  async start(): Promise<void> {
    const { db, clock, settings } = this.services;
    const known = await db.selectFrom('carriedEvents').select(['eventId', 'secret', 'stage', 'clockOffset']).execute();
    for (const { eventId, stage, clockOffset } of known) {
      if (stage === 'carried') clock.offset = clockOffset;
      this.courierOf(eventId);
    }
    // A setting that was left in place must not bring back an event that was finished.
    const url = settings.VENUE_LINK;
    if (url && !known.some(({ secret }) => secret === venueLinkParts(url)?.secret))
      await this.carryWhenHomeAnswers(url);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
    for (const courier of this.couriers.values()) courier.stop();
  }

  /** Brings the event of a venue link here, whole or not at all. For one that is here already, it replaces the link. */
  async carry(url: string): Promise<string> {
    const link = venueLinkParts(url);
    if (!link) throw venueFailure(400, 'not_a_venue_link');
    try {
      return await this.fetchEvent(link);
    } catch (error) {
      const problem = problemOf(error);
      throw problem ? venueFailure(409, problem) : error;
    }
  }

  /** Undefined for an event that this server does not carry. */
  async standingOf(eventId: string): Promise<OnLaptop | undefined> {
    const { db } = this.services;
    const carried = await readCarried(db, eventId);
    if (!carried) return undefined;
    const outbox = new VenueOutbox(db, eventId);
    await outbox.fill();
    const { home, caughtUpAt } = carried;
    const { problem } = this.courierOf(eventId);
    return { home, caughtUpAt: caughtUpAt.getTime(), waiting: await outbox.countWaiting(), problem };
  }

  /** Nothing is taken off unless home has just taken the rest. */
  finish(eventId: string): Promise<void> {
    const courier = this.courierOf(eventId);
    return courier.inTurn(async () => {
      const problem = await courier.exchange();
      if (problem) throw venueFailure(409, problem);
      if ((await readCarried(this.services.db, eventId))?.stage !== 'carried') return;
      await takeOff(this.services, eventId, { homeIsCaughtUp: true });
      await courier.exchange();
    });
  }

  private async fetchEvent(link: { home: string; secret: string }): Promise<string> {
    const { services, outside } = this;
    const { db, clock, now } = services;
    const line = new HomeLine(outside, link);
    const askedAt = outside.clock.monotonic();
    const { event, release, now: homeTime } = await line.ask(greetHome, {});
    const clockOffset = offsetFrom(clock.offset, homeTime, clock.machine(), outside.clock.monotonic() - askedAt);
    if (!event || !v.is(idSchema, event.id)) throw new Stalled('unknown_link');
    if (release !== RELEASE) throw new Stalled('other_release');
    const { id: eventId, receipt } = event;
    const isHere = await db.selectFrom('events').select('id').where('id', '=', eventId).executeTakeFirst();
    if (isHere && !(await readCarried(db, eventId))) throw venueFailure(409, 'event_is_here');

    const courier = this.courierOf(eventId);
    await courier.inTurn(async () => {
      if ((await readCarried(db, eventId))?.stage === 'carried') await updateCarried(db, eventId, { ...link, receipt });
      else {
        const news = await pullNews(db, line, eventId);
        clock.offset = clockOffset;
        const arrival = { ...link, eventId, receipt, clockOffset, caughtUpAt: new Date(now()) };
        await db.transaction().execute(async (transaction) => {
          await beginCarrying(transaction, arrival, news.setup, event.doorSecret);
          await takeNews(transaction, eventId, news, now);
        });
      }
      // It tells home that the event has left.
      await courier.exchange();
    });
    return eventId;
  }

  private async carryWhenHomeAnswers(url: string, lastReason?: string): Promise<void> {
    try {
      await this.carry(url);
    } catch (error) {
      if (this.isStopped) return;
      const reason = messageOf(error);
      if (reason !== lastReason) this.services.log.warn({ reason }, 'the event of VENUE_LINK is not here yet');
      this.cancelRetry = this.outside.clock.after(REST_MS, () => void this.carryWhenHomeAnswers(url, reason));
    }
  }

  private courierOf(eventId: string): Courier {
    const courier = this.couriers.get(eventId) ?? new Courier(this.services, this.outside, eventId);
    this.couriers.set(eventId, courier);
    if (this.isStopped) courier.stop();
    return courier;
  }
}
