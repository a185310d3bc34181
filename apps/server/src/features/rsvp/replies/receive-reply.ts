import { asksToResume, type Channel } from '@guestlist/domain';
import type { RsvpContext } from '../context';
import type { Reply } from '../providers/provider';
import { addStops, EVERYONE, liftStops } from '../stops';
import type { MessageRow } from '../tables';
import { fileReply, meaningOf } from './file-reply';
import { messagesBehind, messagesTo, openInvitations, type Invitation } from './match-reply';

export async function obeyWish(
  context: RsvpContext,
  sender: Partial<Pick<Reply, 'from' | 'userId' | 'at'>>,
  wish: 'stop' | 'resume',
  quoted: MessageRow[] = [],
): Promise<void> {
  const hashes = [...quoted, ...(await messagesTo(context, sender))].map(({ phoneHash }) => phoneHash);
  if (sender.from) hashes.push(context.keys.phoneHash(sender.from));
  const at = Math.min(sender.at ?? Infinity, context.now());
  await (wish === 'stop' ? addStops : liftStops)(context.db, EVERYONE, hashes, at);
}

/** One producer must not read what a guest may have written to another. */
async function spansProducers({ db }: RsvpContext, invitations: Invitation[]): Promise<boolean> {
  const eventIds = [...new Set(invitations.map(({ eventId }) => eventId))];
  if (eventIds.length < 2) return false;
  return (await db.selectFrom('events').select('ownerId').distinct().where('id', 'in', eventIds).execute()).length > 1;
}

/** True if the reply belongs to some invitation. One that belongs to none is not kept. */
export async function receiveReply(context: RsvpContext, reply: Reply, channels: readonly Channel[]): Promise<boolean> {
  const { messages, isTraced } = await messagesBehind(context, reply, channels);
  const isRehearsed = messages.length > 0 && messages.every(({ channel }) => channel === 'rehearsal');
  if (meaningOf(reply) === 'stop' && !isRehearsed) await obeyWish(context, reply, 'stop', messages);
  if (asksToResume(reply.text ?? '') && !isRehearsed) await obeyWish(context, reply, 'resume');

  const filed = await context.db
    .selectFrom('rsvpReplies')
    .select('reason')
    .where('providerMessageId', '=', reply.providerMessageId)
    .executeTakeFirst();
  // A reply in doubt is filed once for each invitation, and a repeat may be finishing what a crash cut short.
  if (filed && filed.reason !== 'untraced' && filed.reason !== 'shared_phone') return true;

  const invitations = await openInvitations(context, messages);
  const isUntraced = (await spansProducers(context, invitations)) || !isTraced || filed?.reason === 'untraced';
  const doubt = isUntraced ? 'untraced' : invitations.length > 1 || filed ? 'shared_phone' : undefined;
  for (const invitation of invitations) await fileReply(context, reply, invitation, doubt);
  return invitations.length > 0;
}
