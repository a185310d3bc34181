import { randomUUID } from 'node:crypto';
import { addressOf, emailIn, type AskedParty, type Channel, type MessageKind, type Setup } from '@guestlist/domain';
import { messageWriter, templateText } from '@guestlist/messages/message-writer';
import type { Db } from '../../../base/database/tables';
import { rsvpFailure, type RsvpContext } from '../context';
import type { Letter, RsvpProvider } from '../providers/provider';

export type LetterWriter = (
  party: AskedParty,
  kind: MessageKind,
  envelope?: { to?: string; messageId?: string },
) => Letter;

/** Words and addresses an event's messages. Previews, tests and real sends all come from here, and so agree. */
export async function letterWriter(
  { keys, settings: { PUBLIC_URL: publicUrl } }: RsvpContext,
  { db, eventId, setup }: { db: Db; eventId: string; setup: Setup },
  channel: Channel,
): Promise<LetterWriter> {
  const owner = await db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.ownerId')
    .select(['users.displayName', 'users.login'])
    .where('events.id', '=', eventId)
    .executeTakeFirst();
  const { messages, look } = setup;
  const sender = (messages?.sender ?? look?.producer ?? owner?.displayName ?? setup.name).replace(/\s+/g, ' ');
  const replyTo = messages?.replyTo ?? emailIn(`${look?.contact} ${owner?.login}`);
  const event = { id: eventId, setup, sender, replyTo, publicUrl };
  const writers: Partial<Record<MessageKind, ReturnType<typeof messageWriter>>> = {};

  return (party, kind, { to = addressOf(party, channel) ?? '', messageId = randomUUID() } = {}) => {
    const write = (writers[kind] ??= messageWriter(setup, kind, sender));
    const token = channel === 'email' ? keys.unsubscribeToken(keys.addressHash(to, channel)) : undefined;
    const unsubscribeUrl = publicUrl && token && `${publicUrl}/rsvp/unsubscribe/${token}`;
    return {
      ...write(party, publicUrl && keys.pageUrl(publicUrl, eventId, { ...party, byMail: channel === 'email' })),
      messageId,
      kind,
      to,
      party,
      event,
      unsubscribeUrl,
    };
  };
}

export function requireTemplate(provider: RsvpProvider | undefined, kind: MessageKind): void {
  if (provider?.templateFor && !provider.templateFor(kind)) throw rsvpFailure(409, 'no_template');
}

/** What the guest will read. With no provider, it goes from the producer's own WhatsApp. */
export function textAsRead(letter: Letter, provider: RsvpProvider | undefined): string {
  const template = provider?.templateFor?.(letter.kind);
  return template ? templateText(template, letter.event.setup.language, letter) : letter.text;
}
