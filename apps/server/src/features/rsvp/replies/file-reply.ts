import { randomUUID } from 'node:crypto';
import {
  answerDoubts,
  answerForParty,
  findAskedParty,
  guestAuthor,
  intentsAt,
  invitedIn,
  isBareNumber,
  readReply,
  rsvpClosingTime,
  rsvpIntents,
  type Answer,
  type InboxReason,
} from '@guestlist/domain';
import { applyIntents, tryIntents } from '../../../core/list/apply-intents';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { RsvpContext } from '../context';
import type { Reply } from '../providers/provider';
import { addStops, rehearsalScope } from '../stops';
import type { Invitation } from './match-reply';

export function meaningOf(reply: Reply): ReturnType<typeof readReply> {
  return reply.tapped?.answer ?? (reply.form === 'text' ? readReply(reply.text ?? '') : undefined);
}

/** Records the answer, and says whether the producer should see it all the same. */
async function answerFor(
  transaction: ListTransaction,
  { partyId, channel }: Invitation,
  { answer, at, isNumber }: { answer: Answer; at: Date; isNumber: boolean },
): Promise<InboxReason | undefined> {
  const rehearsing = channel === 'rehearsal';
  // Real answers are ordered by the list's own rule, which leaves rehearsed ones unstamped.
  const newer = transaction.db
    .selectFrom('rsvpReplies')
    .select('id')
    .where('eventId', '=', transaction.eventId)
    .where('partyId', '=', partyId)
    .where((is) => is.or([is('reason', 'is', null), is('reason', 'in', answerDoubts)]))
    .where('at', '>', at);
  if (rehearsing && (await newer.executeTakeFirst())) return undefined;
  await transaction.load([partyId]);
  const party = findAskedParty(transaction.draft, partyId);
  if (!party) return undefined;
  const { people, doubt } = answerForParty(party, answer, { at: at.getTime(), rehearsing });
  const intents = intentsAt(party.askedAt?.id, rsvpIntents(people, answer, rehearsing));
  const outcomes = await tryIntents(transaction, guestAuthor, intents, at.getTime());
  // Only a host's quota refuses an answer.
  if (outcomes.some(({ status }) => status === 'refused')) return 'no_place';
  return isNumber && people.length > 1 && doubt !== 'by_person' ? 'number' : doubt;
}

/** Files a reply under one invitation. With no `doubt` about whose it is, a plain yes or no answers for the party. */
export function fileReply(
  context: RsvpContext,
  reply: Reply,
  invitation: Invitation,
  doubt?: 'shared_phone' | 'untraced',
): Promise<void> {
  const { eventId, partyId } = invitation;
  const rehearsal = invitation.channel === 'rehearsal';
  return context.writer.transact(eventId, async (transaction) => {
    const { db, draft, now } = transaction;
    const at = new Date(Math.min(reply.at, now));
    const meaning = meaningOf(reply);
    const isLate = at.getTime() >= rsvpClosingTime(draft.setup);
    const reason: InboxReason | null =
      meaning === 'stop' ? 'stop' : (doubt ?? (!meaning ? 'unclear' : isLate ? 'late' : null));
    const content =
      doubt === 'untraced'
        ? { form: 'other' as const }
        : { form: reply.form, text: reply.text, audioId: reply.audioId };
    const { providerMessageId } = reply;
    const filed = await db
      .insertInto('rsvpReplies')
      .values({
        id: randomUUID(),
        eventId,
        partyId,
        providerMessageId,
        reason,
        rehearsal,
        settled: !reason,
        at,
        ...content,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!filed) return;
    const message = db.updateTable('rsvpMessages').where('id', '=', invitation.id);
    const replied = doubt
      ? undefined
      : await message.set({ status: 'replied', problem: null }).returningAll().execute();
    if (meaning === 'stop' && rehearsal) {
      await addStops(db, rehearsalScope(eventId), replied?.map(({ phoneHash }) => phoneHash) ?? []);
    }
    if (!reason && meaning && meaning !== 'stop') {
      const isNumber = !reply.tapped && isBareNumber(reply.text ?? '');
      const toReview = await answerFor(transaction, invitation, { answer: meaning, at, isNumber });
      if (toReview)
        await db
          .updateTable('rsvpReplies')
          .set({ reason: toReview, settled: false })
          .where('id', '=', filed.id)
          .execute();
    } else if (replied) await markReached(transaction, invitation);
  });
}

/** A reply proves that the invitation arrived, even if nothing else had said so. */
async function markReached(transaction: ListTransaction, { partyId, channel }: Invitation): Promise<void> {
  await transaction.load([partyId]);
  const party = findAskedParty(transaction.draft, partyId);
  const pending = party ? invitedIn(party).filter(({ rsvp }) => rsvp === 'none') : [];
  const intents = rsvpIntents(pending, 'sent', channel === 'rehearsal');
  await applyIntents(transaction, guestAuthor, intentsAt(party?.askedAt?.id, intents));
}
