import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Channel, SendWay } from '@guestlist/domain';
import { sql } from 'kysely';
import { letOthersIn } from '../../../base/long-work';
import type { RsvpContext } from '../context';
import { SEND_TIMEOUT_MS, type Report } from '../providers/provider';
import { rehearseBatch, sendBatch } from './batches';
import { allowance } from './pace';
import { OutcomeWatch } from './pauses';
import { recordReports } from './reports';

/** How soon it notices work that another process queued or left behind. Looking writes nothing. */
const LOOK_EVERY_MS = 10_000;
const ABANDONED_AFTER_MS = 3 * SEND_TIMEOUT_MS;

/** The sending job of WhatsApp or of e-mail. Its queue is the message table, so any number of processes may run it, and any may die. */
export class Sender {
  private running: Promise<void> | undefined;
  private timer: NodeJS.Timeout | undefined;
  private isWanted = false;
  private isStopped = false;

  /** By event, while its last sends went wrong. */
  private readonly watches = new Map<string, OutcomeWatch>();

  constructor(
    private readonly context: RsvpContext,
    private readonly way: SendWay,
  ) {}

  /** Resolves once nothing more can go for now. */
  wake(): Promise<void> {
    this.isWanted = true;
    clearTimeout(this.timer);
    this.running ??= this.run();
    return this.running;
  }

  /** Lets the messages in flight finish, so that their outcome is known. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.running;
    this.context.providers()[this.way]?.close?.();
  }

  private async run(): Promise<void> {
    let waitMs = 0;
    do {
      await nextTurn();
      this.isWanted = false;
      waitMs = this.isStopped ? LOOK_EVERY_MS : await this.step().catch((error: Error) => this.afterFailure(error));
    } while (waitMs <= 0 || (this.isWanted && !this.isStopped));
    this.running = undefined;
    if (!this.isStopped) this.timer = setTimeout(() => void this.wake(), Math.min(waitMs, LOOK_EVERY_MS)).unref();
  }

  private afterFailure({ stack }: Error): number {
    this.context.log.error({ stack }, 'sending RSVP messages failed');
    return LOOK_EVERY_MS;
  }

  /** Sends one batch if it may, and returns how long to wait before the next. */
  private async step(): Promise<number> {
    const { context } = this;
    const provider = context.providers()[this.way];
    if (!provider) return LOOK_EVERY_MS;
    await this.settleAbandoned();
    const next = await this.nextDue(provider.channel);
    if (!next) return LOOK_EVERY_MS;
    if (next.dueAt.getTime() > context.now()) return next.dueAt.getTime() - context.now();
    const { count, waitMs } = await allowance(context.db, provider, context.now());
    if (count === 0) return waitMs;

    const watch = this.watches.get(next.eventId) ?? new OutcomeWatch();
    this.watches.delete(next.eventId);
    await (provider.channel === 'rehearsal' ? rehearseBatch : sendBatch)(context, next.eventId, provider, watch);
    if (watch.isInDoubt && !watch.reasonToPause) this.watches.set(next.eventId, watch);
    await letOthersIn();
    return 0;
  }

  private async nextDue(channel: Channel): Promise<{ eventId: string; dueAt: Date } | undefined> {
    const { rows } = await sql<{ eventId: string; dueAt: Date }>`
      select campaign.event_id, first.due_at from rsvp_campaigns as campaign, lateral (
        select due_at from rsvp_messages
        where event_id = campaign.event_id and channel = ${channel} and status = 'queued'
        order by due_at limit 1
      ) as first
      where event_id not in (select event_id from rsvp_pauses where channel = ${channel})
      order by due_at limit 1`.execute(this.context.db);
    return rows[0];
  }

  /** A process died while sending these. */
  private async settleAbandoned(): Promise<void> {
    const { db, now } = this.context;
    const { rows } = await sql<{ id: string }>`
      select id from rsvp_messages where status = 'sending' and sent_at < ${new Date(now() - ABANDONED_AFTER_MS)}`.execute(
      db,
    );
    const reports = rows.map(({ id }): Report => ({ messageId: id, status: 'unknown', problem: 'unknown_outcome' }));
    await recordReports(this.context, reports);
  }
}
