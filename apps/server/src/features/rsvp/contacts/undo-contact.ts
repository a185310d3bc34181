import { failure } from '../../../base/http/http-error';
import type { ListTransaction } from '../../../core/list/list-transaction';
import { rsvpFailure } from '../context';
import { HOLD_MS, saveContact } from './contact-store';

/** Forgets the last outcome recorded for a guest, and puts them back in this device's hand. */
export async function undoContact(transaction: ListTransaction, partyId: string, holderId: string): Promise<void> {
  const { db, eventId, now } = transaction;
  const contacts = db.selectFrom('rsvpContacts').selectAll();
  const last = await contacts.where((row) => row.and({ eventId, partyId })).executeTakeFirst();
  if (!last?.at) throw failure(404, 'not_found');
  if (last.holderId !== holderId && (last.heldUntil?.getTime() ?? 0) > now) throw rsvpFailure(409, 'contact_taken');

  await db
    .deleteFrom('rsvpMessages')
    .where((row) => row.and({ eventId, partyId, channel: 'own', sentAt: last.at }))
    .execute();
  await db
    .updateTable('rsvpContacts')
    .set({ holderId: null, heldUntil: null })
    .where((row) => row.and({ eventId, holderId }))
    .execute();
  const forgotten = { outcome: null, note: null, by: null, at: null };
  await saveContact(transaction, partyId, { ...forgotten, holderId, heldUntil: new Date(now + HOLD_MS) });
}
