import type { ContactNote } from '@guestlist/domain';
import type { Tables } from '../../../base/database/tables';
import type { ListTransaction } from '../../../core/list/list-transaction';

/** How long a guest stays reserved for one device. */
export const HOLD_MS = 30 * 60_000;

type ContactRow = Tables['rsvpContacts'];

export function noteOf({ partyId, outcome, note, by, at }: ContactRow): ContactNote | undefined {
  if ((outcome !== 'opened' && outcome !== 'no_answer') || !at) return undefined;
  return { partyId, outcome, note: note ?? undefined, by: by ?? '', at: at.getTime() };
}

export async function saveContact(
  { db, eventId }: ListTransaction,
  partyId: string,
  row: Partial<ContactRow>,
): Promise<ContactRow> {
  return db
    .insertInto('rsvpContacts')
    .values({ ...row, eventId, partyId })
    .onConflict((conflict) => conflict.columns(['eventId', 'partyId']).doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
}
