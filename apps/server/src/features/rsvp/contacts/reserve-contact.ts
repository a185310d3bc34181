import { chatUrl, compareText, fold, type Contact, type Party } from '@guestlist/domain';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { RsvpContext } from '../context';
import { recipientsUnderLock, type Round } from '../sending/audience';
import { letterWriter } from '../sending/letters';
import { HOLD_MS, noteOf, saveContact } from './contact-store';

/** More than the people who could take one between our reading the list and locking it. */
const CANDIDATES = 20;

/** The guest whom this device already holds, then those untouched from A to Z, then those put off longest ago. */
export async function firstInLine({ db }: RsvpContext, round: Round, parties: Party[]): Promise<string[]> {
  const contacts = await db
    .selectFrom('rsvpContacts')
    .select(['partyId', 'holderId', 'at'])
    .where('eventId', '=', round.eventId)
    .execute();
  const turns = new Map(contacts.map((row) => [row.partyId, row.holderId === round.holderId ? -1 : row.at?.getTime()]));
  return parties
    .map(({ id, name }) => ({ id, turn: turns.get(id) ?? 0, name: fold(name) }))
    .sort((a, b) => a.turn - b.turn || compareText(a.name, b.name))
    .slice(0, CANDIDATES)
    .map(({ id }) => id);
}

export async function reserveContact(
  context: RsvpContext,
  transaction: ListTransaction,
  round: Round,
  partyIds: string[],
): Promise<Contact | undefined> {
  const { db, draft, eventId, now } = transaction;
  const [party] = await recipientsUnderLock(context, transaction, round, partyIds);
  if (!party) return undefined;
  const contact = await saveContact(transaction, party.id, {
    holderId: round.holderId,
    heldUntil: new Date(now + HOLD_MS),
  });
  const write = await letterWriter(context, { db, eventId, setup: draft.setup }, 'own');
  const { to, text: message } = write(party, round.kind);
  return { partyId: party.id, message, chatUrl: chatUrl(to, message), earlier: noteOf(contact) };
}
