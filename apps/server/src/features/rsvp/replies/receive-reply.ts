import type { Channel } from '@guestlist/domain';
import type { RsvpContext } from '../context';
import type { Reply } from '../providers/provider';
import { addStops, EVERYONE } from '../stops';
import type { MessageRow } from '../tables';
import { fileReply, meaningOf } from './file-reply';
import { messagesBehind, messagesTo, openInvitations } from './match-reply';

export async function stopWriting(
  context: RsvpContext,
  sender: Pick<Reply, 'from' | 'userId'>,
  quoted: MessageRow[] = [],
): Promise<void> {
  const hashes = [...quoted, ...(await messagesTo(context, sender))].map(({ phoneHash }) => phoneHash);
  if (sender.from) hashes.push(context.keys.phoneHash(sender.from));
  await addStops(context.db, EVERYONE, [...new Set(hashes)]);
}

/** True if the reply belongs to some invitation. One that belongs to none is not kept. */
export async function receiveReply(context: RsvpContext, reply: Reply, channels: readonly Channel[]): Promise<boolean> {
  const { messages, isTraced } = await messagesBehind(context, reply, channels);
  const isRehearsed = messages.length > 0 && messages.every(({ channel }) => channel === 'rehearsal');
  if (meaningOf(reply) === 'stop' && !isRehearsed) await stopWriting(context, reply, messages);

  const filed = await context.db
    .selectFrom('rsvpReplies')
    .select('reason')
    .where('providerMessageId', '=', reply.providerMessageId)
    .executeTakeFirst();
  // A reply in doubt is filed once for each invitation, and a repeat may be finishing what a crash cut short.
  if (filed && filed.reason !== 'untraced' && filed.reason !== 'shared_phone') return true;

  const invitations = await openInvitations(context, messages);
  const spansEvents = invitations.some(({ eventId }) => eventId !== invitations[0]?.eventId);
  const isUntraced = spansEvents || !isTraced || filed?.reason === 'untraced';
  const doubt = isUntraced ? 'untraced' : invitations.length > 1 || filed ? 'shared_phone' : undefined;
  for (const invitation of invitations) await fileReply(context, reply, invitation, doubt);
  return invitations.length > 0;
}
