import { randomUUID } from 'node:crypto';
import { isRsvpOpen, type Author, type MessageKind } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { letOthersIn, slices } from '../../../base/long-work';
import { readSetup } from '../../../core/events/event-store';
import type { ListTransaction } from '../../../core/list/list-transaction';
import { DAY_MS, PARTIES_PER_TRANSACTION, rsvpFailure, type RsvpContext } from '../context';
import { endRehearsal } from '../rehearsal';
import type { MessageRow } from '../tables';
import { audienceOf, recipientsUnderLock } from './audience';

export async function requireOpen({ db, now }: RsvpContext, eventId: string): Promise<void> {
  if (!isRsvpOpen(await readSetup(db, eventId), now())) throw rsvpFailure(409, 'rsvp_closed');
}

type NewMessage = Pick<MessageRow, 'partyId' | 'kind' | 'phoneHash'> & { dueAt: number };

async function insertQueued({ db, eventId }: ListTransaction, channel: string, messages: NewMessage[]): Promise<void> {
  const rows = messages.map((message) => ({ ...message, id: randomUUID(), dueAt: new Date(message.dueAt) }));
  await sql`
    insert into rsvp_messages (id, event_id, party_id, kind, channel, status, phone_hash, due_at)
    select id, ${eventId}, "partyId", kind, ${channel}, 'queued', "phoneHash", "dueAt"
    from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as given (id uuid, "partyId" uuid, kind text, "phoneHash" text, "dueAt" timestamptz)`.execute(db);
}

/** Each slice is judged again under the event's lock, which is why two clicks queue nobody twice. */
export async function enqueue(
  context: RsvpContext,
  { eventId, kind, author }: { eventId: string; kind: MessageKind; author: Author },
): Promise<{ queued: number; skippedNoPhone: number }> {
  const { channel } = context.provider;
  await requireOpen(context, eventId);
  if (channel === 'cloud') await endRehearsal(context, eventId);
  const attested = channel === 'cloud' ? { attestedBy: author.id, attestedAt: new Date(context.now()) } : {};
  await context.db
    .insertInto('rsvpCampaigns')
    .values({ eventId, ...attested })
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet({ pausedFor: null, ...attested }))
    .execute();

  const round = { eventId, kind, channel };
  const { recipients, leftOut } = await audienceOf(context, round);
  let queued = 0;
  for await (const slice of slices(recipients, PARTIES_PER_TRANSACTION)) {
    queued += await context.writer.transact(eventId, async (transaction) => {
      const partyIds = slice.map(({ id }) => id);
      const messages = (await recipientsUnderLock(context, transaction, round, partyIds)).map((party) => ({
        partyId: party.id,
        kind,
        phoneHash: context.keys.phoneHash(party.phone),
        dueAt: transaction.now,
      }));
      await insertQueued(transaction, channel, messages);
      return messages.length;
    });
  }
  return { queued, skippedNoPhone: leftOut.no_address.length };
}

function resume(db: Db, eventId: string): Promise<unknown> {
  return db.updateTable('rsvpCampaigns').set({ pausedFor: null }).where('eventId', '=', eventId).execute();
}

/** A retry is a new message, so that a late status of the old one cannot be taken for its own. */
export async function retry(context: RsvpContext, eventId: string, messageId: string | undefined): Promise<void> {
  await requireOpen(context, eventId);
  const { channel } = context.provider;
  const troubled = context.db
    .selectFrom('rsvpMessages')
    .select('id')
    .where('eventId', '=', eventId)
    .where('channel', '=', channel)
    .where('problem', '<>', 'stopped');
  const chosen = await (messageId ? troubled.where('id', '=', messageId) : troubled).execute();
  for await (const slice of slices(chosen, PARTIES_PER_TRANSACTION)) {
    await context.writer.transact(eventId, async (transaction) => {
      const ids = slice.map(({ id }) => id);
      const replaced = await transaction.db
        .updateTable('rsvpMessages')
        .set({ status: 'cancelled' })
        .where('id', 'in', ids)
        .where('status', 'in', messageId ? ['failed', 'unknown'] : ['failed'])
        .returning(['partyId', 'kind', 'phoneHash', 'problem', 'sentAt'])
        .execute();
      // Meta asks for a day's wait before writing again to someone whom it shielded from marketing.
      const again = replaced.map(({ problem, sentAt, ...message }) => ({
        ...message,
        dueAt: problem === 'held_back' && sentAt ? sentAt.getTime() + DAY_MS : transaction.now,
      }));
      await insertQueued(transaction, channel, again);
    });
  }
  await resume(context.db, eventId);
}

export async function cancelQueued({ db, writer }: RsvpContext, eventId: string): Promise<void> {
  const some = db.selectFrom('rsvpMessages').select('id').where('eventId', '=', eventId).where('status', '=', 'queued');
  const dropSome = (transaction: ListTransaction): Promise<{ numDeletedRows: bigint }> =>
    transaction.db.deleteFrom('rsvpMessages').where('id', 'in', some.limit(1000)).executeTakeFirstOrThrow();
  while ((await writer.transact(eventId, dropSome)).numDeletedRows > 0) await letOthersIn();
  await resume(db, eventId);
}
