import { maySend, messageKinds, type Author, type MessageKind } from '@guestlist/domain';
import { letOthersIn, slices } from '../../../base/long-work';
import { readSetup } from '../../../core/events/event-store';
import type { ListTransaction } from '../../../core/list/list-transaction';
import { DAY_MS, PARTIES_PER_TRANSACTION, rsvpFailure, type RsvpContext } from '../context';
import { endRehearsal } from '../rehearsal';
import { audienceOf, recipientsUnderLock, type Round } from './audience';
import { insertQueued } from './message-store';
import { resume, type Queue } from './pauses';

export async function requireOpen({ db, now }: RsvpContext, eventId: string, kind: MessageKind): Promise<void> {
  if (!maySend(await readSetup(db, eventId), kind, now())) throw rsvpFailure(409, 'rsvp_closed');
}

/** Each slice is judged again under the event's lock, which is why two clicks queue nobody twice. */
export async function enqueue(
  context: RsvpContext,
  round: Round,
  author: Author,
): Promise<{ queued: number; skippedNoPhone: number }> {
  const { eventId, kind, channel } = round;
  await requireOpen(context, eventId, kind);
  const isReal = channel !== 'rehearsal';
  if (isReal) await endRehearsal(context, eventId);
  const campaign = { eventId, ...(isReal && { attestedBy: author.id, attestedAt: new Date(context.now()) }) };
  await context.db
    .insertInto('rsvpCampaigns')
    .values(campaign)
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet(campaign))
    .execute();
  await resume(context.db, round);

  const { recipients, leftOut } = await audienceOf(context, round);
  let queued = 0;
  for await (const slice of slices(recipients, PARTIES_PER_TRANSACTION)) {
    queued += await context.writer.transact(eventId, async (transaction) => {
      const partyIds = slice.map(({ id }) => id);
      const messages = (await recipientsUnderLock(context, transaction, round, partyIds)).map((party) => ({
        partyId: party.id,
        kind,
        channel,
        phoneHash: context.keys.partyHash(party, channel) ?? '',
        dueAt: new Date(transaction.now),
      }));
      await insertQueued(transaction, messages);
      return messages.length;
    });
  }
  return { queued, skippedNoPhone: leftOut.no_address.length };
}

/** A retry is a new message, so that a late status of the old one cannot be taken for its own. */
export async function retry(
  context: RsvpContext,
  queue: Queue,
  { messageId, unknown }: { messageId?: string; unknown?: boolean },
): Promise<void> {
  const { eventId, channel } = queue;
  const setup = await readSetup(context.db, eventId);
  const kinds = messageKinds.filter((kind) => maySend(setup, kind, context.now()));
  const statuses = messageId ? (['failed', 'unknown'] as const) : ([unknown ? 'unknown' : 'failed'] as const);
  const troubled = context.db
    .selectFrom('rsvpMessages')
    .select(['id', 'kind'])
    .where((row) => row.and({ eventId, channel }))
    .where('status', 'in', statuses)
    .where('problem', '<>', 'stopped');
  const found = await (messageId ? troubled.where('id', '=', messageId) : troubled).execute();
  const chosen = found.filter(({ kind }) => kinds.includes(kind));
  for await (const slice of slices(chosen, PARTIES_PER_TRANSACTION)) {
    await context.writer.transact(eventId, async (transaction) => {
      const ids = slice.map(({ id }) => id);
      const replaced = await transaction.db
        .updateTable('rsvpMessages')
        .set({ status: 'cancelled' })
        .where('id', 'in', ids)
        .where('status', 'in', statuses)
        .returning(['partyId', 'kind', 'channel', 'phoneHash', 'problem', 'sentAt'])
        .execute();
      // Meta asks for a day's wait before writing again to someone whom it shielded from marketing.
      const again = replaced.map(({ problem, sentAt, ...message }) => ({
        ...message,
        dueAt: new Date(problem === 'held_back' && sentAt ? sentAt.getTime() + DAY_MS : transaction.now),
      }));
      await insertQueued(transaction, again);
    });
  }
  await resume(context.db, queue);
  if (found.length > 0 && chosen.length === 0) throw rsvpFailure(409, 'rsvp_closed');
}

/** With no `channel`, those of every channel. */
export async function cancelQueued(
  { db, writer }: RsvpContext,
  queues: Pick<Queue, 'eventId'> & Partial<Queue>,
): Promise<void> {
  const some = db
    .selectFrom('rsvpMessages')
    .select('id')
    .where((row) => row.and({ ...queues, status: 'queued' }));
  const dropSome = (transaction: ListTransaction): Promise<{ numDeletedRows: bigint }> =>
    transaction.db.deleteFrom('rsvpMessages').where('id', 'in', some.limit(1000)).executeTakeFirstOrThrow();
  while ((await writer.transact(queues.eventId, dropSome)).numDeletedRows > 0) await letOthersIn();
  await db
    .deleteFrom('rsvpPauses')
    .where((row) => row.and(queues))
    .execute();
}
