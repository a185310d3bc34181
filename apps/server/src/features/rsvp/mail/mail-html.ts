import { picturePath } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { invitationTexts } from '@guestlist/messages/invitation';
import { bannerOf, paletteOf } from '@guestlist/theme/event-palette';
import escape from 'escape-html';
import { LRUCache } from 'lru-cache';
import type { Letter } from '../providers/provider';

const SERIF = "Georgia,'Times New Roman',serif";
const SANS = 'Helvetica,Arial,sans-serif';

/** Finding legible colours takes longer than all the rest of a mail. */
const palettes = new LRUCache<string, ReturnType<typeof paletteOf> & ReturnType<typeof bannerOf>>({
  max: 20,
  memoMethod: (colour) => ({ ...paletteOf(colour || undefined), ...bannerOf(colour || undefined) }),
});

function paragraphs(text: string): string {
  const blocks = text.split('\n\n').filter((block) => block.trim() !== '');
  return blocks
    .map((block) => `<p style="margin:0 0 18px">${escape(block.trim()).replaceAll('\n', '<br>')}</p>`)
    .join('');
}

/** Tables and inline styles, which are all that every mail program draws. Each value is escaped where it goes in. */
export function mailHtml({ kind, subject, text, link, event, unsubscribeUrl }: Letter): string {
  const { name, language, look = {} } = event.setup;
  const t = translator(invitationTexts, language);
  const { wash, paper, ink, faded, banner, onBanner } = palettes.memo(look.colour ?? '');

  const picture = (id: string | undefined, size: string): string =>
    id && event.publicUrl ? `<img src="${escape(event.publicUrl + picturePath(id))}" alt="" ${size}>` : '';
  const button = `<p style="margin:0 0 24px"><a href="${escape(link)}" style="display:inline-block;padding:14px 28px;border:1px solid ${ink}22;background:${banner};color:${onBanner};font:600 16px ${SANS};text-decoration:none">${t(kind === 'day_before' ? 'mail.details' : 'mail.answer')}</a></p>`;
  const unsubscribe = unsubscribeUrl
    ? `<br><a href="${escape(unsubscribeUrl)}" style="color:${faded}">${t('mail.unsubscribe')}</a>`
    : '';

  return `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(subject)}</title></head>
<body style="margin:0;background:${wash}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:20px 10px">
<table role="presentation" width="560" cellpadding="0" cellspacing="0" style="width:100%;max-width:560px;table-layout:fixed;overflow-wrap:break-word">
<tr><td>${picture(look.coverId, 'width="560" style="display:block;width:100%;height:auto"')}</td></tr>
<tr><td align="center" style="padding:32px 24px;background:${banner}"><h1 style="margin:0;color:${onBanner};font:400 28px/1.25 ${SERIF}">${escape(name)}</h1></td></tr>
<tr><td style="padding:32px 28px 12px;background:${paper};color:${ink};font:17px/1.55 ${SERIF}">${(link ? text.split(link) : [text]).map(paragraphs).join(button)}</td></tr>
<tr><td align="center" style="padding:20px;color:${faded};font:13px/1.6 ${SANS}">${picture(look.logoId, 'height="40" style="display:block;margin-bottom:8px"')}${escape(t('mail.sentBy', { sender: event.sender }))}${unsubscribe}</td></tr>
</table></td></tr></table></body></html>`;
}
