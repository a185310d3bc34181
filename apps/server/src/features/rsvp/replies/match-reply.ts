import { isListed, type Channel } from '@guestlist/domain';
import { loadPartiesOf } from '../../../core/list/party-store';
import type { RsvpContext } from '../context';
import type { Reply } from '../providers/provider';
import type { MessageRow } from '../tables';

/** Allows for Meta's clock, and for its whole seconds. */
const CLOCK_SLACK_MS = 60_000;

export type Invitation = Pick<MessageRow, 'id' | 'eventId' | 'partyId' | 'channel'>;

/** The messages that went to whoever this is. */
export function messagesTo({ db, keys }: RsvpContext, sender: Pick<Reply, 'from' | 'userId'>): Promise<MessageRow[]> {
  const phone = sender.from ? keys.phoneHash(sender.from) : '';
  const user = sender.userId ? keys.userHash(sender.userId) : '';
  return db
    .selectFrom('rsvpMessages')
    .selectAll()
    .where((is) => is.or([is('phoneHash', '=', phone), is('waHash', '=', phone), is('userHash', '=', user)]))
    .execute();
}

/** The messages that a reply may be to. `isTraced` is false when it quotes one that we do not know. */
export async function messagesBehind(
  context: RsvpContext,
  reply: Reply,
  channels: readonly Channel[],
): Promise<{ messages: MessageRow[]; isTraced: boolean }> {
  const all = context.db.selectFrom('rsvpMessages').selectAll().where('channel', 'in', channels);
  // A tap on a message that is gone was meant for no other.
  if (reply.tapped) return { messages: await all.where('id', '=', reply.tapped.messageId).execute(), isTraced: true };
  const quoted = reply.quotes ? await all.where('providerMessageId', '=', reply.quotes).execute() : [];
  if (quoted.length > 0) return { messages: quoted, isTraced: true };

  const couldBeAnswered = ({ channel, status, problem, sentAt }: MessageRow): boolean =>
    channels.includes(channel) &&
    (problem === 'unknown_outcome' || !['queued', 'failed', 'cancelled'].includes(status)) &&
    (channel !== 'cloud' || (sentAt?.getTime() ?? 0) <= reply.at + CLOCK_SLACK_MS);
  return { messages: (await messagesTo(context, reply)).filter(couldBeAnswered), isTraced: !reply.quotes };
}

/** One for each party that is still invited, at the same phone, to an event that has not ended. */
export async function openInvitations({ db, keys, now }: RsvpContext, messages: MessageRow[]): Promise<Invitation[]> {
  const open = new Map<string, Invitation>();
  for (const message of messages) {
    const event = db.selectFrom('events').select('id').where('id', '=', message.eventId);
    if (!(await event.where('endsAt', '>', new Date(now())).executeTakeFirst())) continue;
    const [party] = await loadPartiesOf(db, message.eventId, [message.partyId]);
    if (!party?.phone || !isListed(party) || party.waiting || keys.phoneHash(party.phone) !== message.phoneHash)
      continue;
    const key = `${message.eventId} ${party.id}`;
    if (message.channel !== 'rehearsal' || !open.has(key)) open.set(key, { ...message, partyId: party.id });
  }
  return [...open.values()];
}
