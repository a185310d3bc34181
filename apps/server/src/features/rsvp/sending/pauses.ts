import type { Channel, SendProblem } from '@guestlist/domain';
import type { Db } from '../../../base/database/tables';
import type { Fault, Report } from '../providers/provider';

/** This many alike in a row are no longer about one guest. */
const MISHAPS_BEFORE_PAUSE = 3;

/** One event's messages by one channel. Each pauses by itself. */
export interface Queue {
  eventId: string;
  channel: Channel;
}

/** Whether every other message would fail alike. */
export function haltsSending(problem: SendProblem | null | undefined): boolean {
  return problem === 'credentials' || problem === 'template' || problem === 'account';
}

export async function pause(db: Db, { eventId, channel }: Queue, { problem, detail }: Fault): Promise<void> {
  await db
    .insertInto('rsvpPauses')
    .values({ eventId, channel, problem, detail })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function resume(db: Db, { eventId, channel }: Queue): Promise<void> {
  await db
    .deleteFrom('rsvpPauses')
    .where((row) => row.and({ eventId, channel }))
    .execute();
}

/** Follows the outcomes of a queue's sends, and says when to stop making more. */
export class OutcomeWatch {
  reasonToPause: Fault | undefined;
  private mishaps = 0;

  get isInDoubt(): boolean {
    return this.mishaps > 0;
  }

  note({ problem, detail }: Report): void {
    this.mishaps = problem === 'unknown_outcome' || problem === 'refused' ? this.mishaps + 1 : 0;
    if (problem && haltsSending(problem)) this.reasonToPause ??= { problem, detail };
    // A refusal's words may name its guest, so they stay on that guest's message, which erasure reaches.
    else if (this.mishaps >= MISHAPS_BEFORE_PAUSE)
      this.reasonToPause ??= problem === 'refused' ? { problem } : { problem: 'outage', detail };
  }
}
