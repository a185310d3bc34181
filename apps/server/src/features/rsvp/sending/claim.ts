import { findAskedParty, isDue, isRsvpOpen, type Language } from '@guestlist/domain';
import { invitationWriter } from '@guestlist/messages/invitation';
import { sql } from 'kysely';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { RsvpContext } from '../context';
import type { Addressee } from '../providers/provider';
import { stoppedPhones } from '../stops';
import type { MessageRow } from '../tables';
import { allowance } from './pace';

/** Any number will do, as long as nothing else locks it. */
const PACE_LOCK = 0x72737670;

export interface Batch {
  language: Language;
  guests: Addressee[];
  /** Marked `sending` or `cancelled`, for the caller to store. */
  messages: MessageRow[];
}

/** Takes an event's next messages off the queue. Those that the list has since made pointless are cancelled. */
export async function claim(context: RsvpContext, transaction: ListTransaction): Promise<Batch> {
  const { db, eventId, draft, now } = transaction;
  const { keys, provider, settings } = context;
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
    .limit((await allowance(context, db)).count)
    .execute();
  await transaction.load(rows.map(({ partyId }) => partyId));
  const stopped = await stoppedPhones(db, eventId, rehearsing);
  const write = invitationWriter(draft.setup, 'template');

  const guests = new Map<string, Addressee>();
  const messages = rows.map((row): MessageRow => {
    const party = findAskedParty(draft, row.partyId);
    const isWanted = party && isRsvpOpen(draft.setup, now) && isDue(party, row.kind, rehearsing);
    if (!isWanted || !party.phone || guests.has(party.id)) return { ...row, status: 'cancelled' };
    const phoneHash = keys.phoneHash(party.phone);
    if (stopped.has(phoneHash)) return { ...row, status: 'cancelled' };
    const { parameters } = write(party, settings.PUBLIC_URL && keys.pageUrl(settings.PUBLIC_URL, eventId, party));
    guests.set(party.id, { messageId: row.id, phone: party.phone, parameters });
    return { ...row, status: 'sending', phoneHash, sentAt: new Date(context.now()), attempts: row.attempts + 1 };
  });
  return { language: draft.setup.language, guests: [...guests.values()], messages };
}
