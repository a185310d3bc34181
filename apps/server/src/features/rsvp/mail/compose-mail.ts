import { findOccasion, invitedIn, occasionsOf, partyAt } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { invitationTexts } from '@guestlist/messages/invitation';
import type { SendMailOptions } from 'nodemailer';
import { calendarFile, type CalendarOccasion } from '../calendar-file';
import type { Letter } from '../providers/provider';
import { mailHtml } from './mail-html';

/** A guest must not learn from their calendar of an occasion to which they are not invited. */
function occasionsFor({ party, event: { setup } }: Letter): CalendarOccasion[] {
  const theirs = occasionsOf(setup).filter(({ id, informationOnly }) => {
    if (informationOnly || id === party.askedAt?.id) return true;
    const other = findOccasion(setup, id);
    return other !== undefined && invitedIn(partyAt(party, other)).length > 0;
  });
  // As stored: `occasionsOf` gives one with no end a long one, for the door's sake.
  return theirs.map((occasion) => findOccasion(setup, occasion.id) ?? occasion);
}

export function composeMail(letter: Letter, from: string): SendMailOptions {
  const { messageId, to, subject, text, link, event, unsubscribeUrl } = letter;
  const t = translator(invitationTexts, event.setup.language);
  const footer = [
    t('mail.sentBy', { sender: event.sender }),
    unsubscribeUrl && `${t('mail.unsubscribe')}: ${unsubscribeUrl}`,
  ];
  return {
    messageId: `<${messageId}@${from.split('@')[1]}>`,
    // As objects, so that a name is quoted and never read for addresses.
    from: { name: event.sender, address: from },
    to: { name: letter.parameters[0] ?? '', address: to },
    replyTo: event.replyTo && { name: event.sender, address: event.replyTo },
    subject,
    text: `${text}\n\n-- \n${footer.filter(Boolean).join('\n')}\n`,
    html: mailHtml(letter),
    attachments: [
      {
        filename: 'event.ics',
        contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
        content: calendarFile(event.setup, event.id, occasionsFor(letter), link),
      },
    ],
    list: { unsubscribe: unsubscribeUrl ?? `mailto:${event.replyTo ?? from}?subject=unsubscribe` },
    headers: unsubscribeUrl ? { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' } : {},
  };
}
