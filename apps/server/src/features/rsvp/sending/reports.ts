import {
  findAskedParty,
  hasGone,
  intentsAt,
  invitedIn,
  rsvpIntents,
  rsvpOf,
  senderAuthor,
  type Intent,
  type Rsvp,
} from '@guestlist/domain';
import { sql } from 'kysely';
import { slices } from '../../../base/long-work';
import { applyIntents } from '../../../core/list/apply-intents';
import type { ListTransaction } from '../../../core/list/list-transaction';
import { PARTIES_PER_TRANSACTION, type RsvpContext } from '../context';
import type { Report } from '../providers/provider';
import { addStops, EVERYONE } from '../stops';
import type { MessageRow } from '../tables';
import { advanced, nextTry } from './advance-message';
import { insertQueued, loadMessages, storeMessages } from './message-store';
import { haltsSending, pause } from './pauses';

/** Stores messages as their reports leave them, and marks their guests as sent, or as pending again. */
export async function applyReports(
  context: RsvpContext,
  transaction: ListTransaction,
  stored: MessageRow[],
  reports: Report[],
): Promise<void> {
  const { db, draft } = transaction;
  const rows = new Map(stored.map((row) => [row.id, row]));
  for (const report of reports) {
    const row = rows.get(report.messageId ?? '');
    if (row) rows.set(row.id, advanced(context, row, report));
  }

  const changed = stored.flatMap((before) => {
    const after = rows.get(before.id) ?? before;
    return after.status === before.status ? [] : [{ ...after, hadGone: hasGone(before.status) }];
  });
  const gone = changed.filter((row) => !row.hadGone && hasGone(row.status) && row.kind !== 'day_before');
  const failed = changed.filter(({ status }) => status === 'failed');
  // Meta took these and then lost them. Each goes again as a new message, which the old one's late statuses cannot touch.
  const again = failed.flatMap((row) => {
    const dueAt = row.problem === 'busy' && nextTry(row, context.now());
    return dueAt ? { ...row, dueAt } : [];
  });
  for (const row of again) rows.set(row.id, { ...row, status: 'cancelled' });
  await storeMessages(db, [...rows.values()]);
  await insertQueued(transaction, again);

  const bounced = failed.filter((row) => row.hadGone && row.kind === 'invitation');
  await transaction.load([...gone, ...bounced].map(({ partyId }) => partyId));
  const rehearsing = stored[0]?.channel === 'rehearsal';
  function marking(messages: MessageRow[], from: Rsvp, to: Rsvp): Intent[] {
    const parties = messages.flatMap(({ partyId, phoneHash, channel }) => {
      const party = findAskedParty(draft, partyId);
      // What becomes of a message to an address that has since been corrected says nothing of the guest.
      return party && context.keys.partyHash(party, channel) === phoneHash ? party : [];
    });
    return [...new Set(parties.map(({ askedAt }) => askedAt?.id))].flatMap((occasionId) => {
      const asked = parties.filter(({ askedAt }) => askedAt?.id === occasionId).flatMap(invitedIn);
      const people = asked.filter((person) => rsvpOf(person, rehearsing) === from);
      return intentsAt(occasionId, rsvpIntents(people, to, rehearsing && to === 'sent'));
    });
  }
  await applyIntents(transaction, senderAuthor, [
    ...marking(gone, 'none', 'sent'),
    ...marking(bounced, 'sent', 'none'),
  ]);

  const stops = failed.filter(({ problem }) => problem === 'stopped').map(({ phoneHash }) => phoneHash);
  await addStops(db, EVERYONE, stops);
  const halted = failed.find(({ problem }) => haltsSending(problem));
  if (halted?.problem) await pause(db, halted, { problem: halted.problem, detail: halted.detail ?? undefined });
}

/** Records what became of messages, whichever events they belong to. */
export async function recordReports(context: RsvpContext, reports: readonly Report[]): Promise<void> {
  for await (const slice of slices(reports, PARTIES_PER_TRANSACTION)) {
    const asked = slice.map(({ messageId, providerMessageId }, place) => ({ place, messageId, providerMessageId }));
    const { rows } = await sql<{ place: number; id: string; eventId: string }>`
      select place, found.*
      from json_to_recordset(${JSON.stringify(asked)}::text::json) as asked (place int, "messageId" uuid, "providerMessageId" text),
      lateral (
        select id, event_id from rsvp_messages where id = "messageId"
        union all
        select id, event_id from rsvp_messages where "messageId" is null and provider_message_id = "providerMessageId"
        limit 1
      ) as found order by place`.execute(context.db);
    for (const eventId of new Set(rows.map((row) => row.eventId))) {
      const found = rows.filter((row) => row.eventId === eventId);
      const known = found.map(({ place, id }) => ({ ...(slice[place] as Report), messageId: id }));
      await context.writer.transact(eventId, async (transaction) => {
        const stored = await loadMessages(
          transaction.db,
          known.map(({ messageId }) => messageId),
        );
        await applyReports(context, transaction, stored, known);
      });
    }
  }
}
