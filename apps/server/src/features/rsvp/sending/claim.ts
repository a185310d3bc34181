import { findAskedParty, isDue, maySend } from '@guestlist/domain';
import { sql } from 'kysely';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { RsvpContext } from '../context';
import type { Letter, RsvpProvider } from '../providers/provider';
import { stoppedPhones } from '../stops';
import type { MessageRow } from '../tables';
import { letterWriter } from './letters';
import { allowance } from './pace';

/** Any number will do, as long as nothing else locks it. */
const PACE_LOCK = 0x72737670;

export interface Batch {
  letters: Letter[];
  /** Marked `sending`, `failed` or `cancelled`, for the caller to store. */
  messages: MessageRow[];
}

/** Takes an event's next messages off the queue. Those that the list has since made pointless are cancelled. */
export async function claim(
  context: RsvpContext,
  transaction: ListTransaction,
  provider: RsvpProvider,
): Promise<Batch> {
  const { db, eventId, draft, now } = transaction;
  const rehearsing = provider.channel === 'rehearsal';
  await sql`select pg_advisory_xact_lock(${sql.lit(PACE_LOCK)})`.execute(db);
  const rows = await db
    .selectFrom('rsvpMessages')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('channel', '=', provider.channel)
    .where('status', '=', sql.lit('queued' as const))
    .where('dueAt', '<=', new Date(now))
    .orderBy('dueAt')
    .limit((await allowance(db, provider, context.now())).count)
    .execute();
  await transaction.load(rows.map(({ partyId }) => partyId));
  const stopped = await stoppedPhones(db, eventId, rehearsing);
  const write = await letterWriter(context, { db, eventId, setup: draft.setup }, provider.channel);

  const letters = new Map<string, Letter>();
  const messages = rows.map((row): MessageRow => {
    const party = findAskedParty(draft, row.partyId);
    const phoneHash = party && context.keys.partyHash(party, provider.channel);
    const isWanted = party && phoneHash && isDue(party, row.kind, rehearsing) && !stopped.has(phoneHash);
    if (!isWanted || letters.has(party.id)) return { ...row, status: 'cancelled' };
    if (!maySend(draft.setup, row.kind, now))
      return { ...row, status: 'failed', problem: 'too_late', errorCode: null, detail: null };
    letters.set(party.id, write(party, row.kind, { messageId: row.id }));
    return { ...row, status: 'sending', phoneHash, sentAt: new Date(context.now()), attempts: row.attempts + 1 };
  });
  return { letters: [...letters.values()], messages };
}
