import { randomUUID } from 'node:crypto';
import { askedParty, contactIntents, type recordRsvpContact } from '@guestlist/domain';
import { failure } from '../../../base/http/http-error';
import { applyIntents } from '../../../core/list/apply-intents';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { RouteContext } from '../../../core/router';
import { rsvpFailure, type RsvpContext } from '../context';
import { addStops, ownerScope } from '../stops';
import { HOLD_MS, saveContact } from './contact-store';

export async function recordContact(
  { keys }: RsvpContext,
  transaction: ListTransaction,
  { author, params: { partyId }, body }: Pick<RouteContext<typeof recordRsvpContact>, 'author' | 'params' | 'body'>,
): Promise<void> {
  const { db, draft, eventId } = transaction;
  const { holderId, kind, outcome } = body;
  const at = new Date(transaction.now);
  await transaction.load([partyId]);
  const party = draft.party(partyId);
  if (!party) throw failure(404, 'not_found');
  const contacts = db.selectFrom('rsvpContacts').selectAll().where('eventId', '=', eventId);
  const earlier = await contacts.where('partyId', '=', partyId).executeTakeFirst();
  const isHeld = earlier?.holderId === holderId;
  const free = { holderId: null, heldUntil: null };
  const result = { outcome, note: body.note || null, by: author.displayName, at };

  if (outcome === 'opened') {
    if (!isHeld) throw rsvpFailure(409, 'contact_taken');
    await saveContact(transaction, partyId, { ...result, heldUntil: new Date(transaction.now + HOLD_MS) });
  } else if (outcome === 'released') {
    if (isHeld) await saveContact(transaction, partyId, free);
  } else if (outcome === 'skipped') {
    const keepsNote = earlier?.outcome === 'no_answer';
    if (isHeld) await saveContact(transaction, partyId, keepsNote ? free : { ...free, ...result });
  } else await saveContact(transaction, partyId, { ...free, ...result });

  await applyIntents(transaction, author, contactIntents(askedParty(transaction.draft.setup, party), outcome, kind));
  if (!party.phone) return;
  const phoneHash = keys.phoneHash(party.phone);
  if (outcome === 'stop') await addStops(db, await ownerScope(db, eventId), [phoneHash]);
  if (outcome === 'sent') {
    const message = { id: randomUUID(), eventId, partyId, kind, phoneHash, dueAt: at, sentAt: at };
    await db
      .insertInto('rsvpMessages')
      .values({ ...message, channel: 'own', status: 'sent' })
      .execute();
  }
}
