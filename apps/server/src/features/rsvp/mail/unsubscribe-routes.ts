import { readUnsubscribePage, unsubscribe, type Language } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { invitationTexts } from '@guestlist/messages/invitation';
import { paletteOf } from '@guestlist/theme/event-palette';
import type { FastifyReply } from 'fastify';
import { failure } from '../../../base/http/http-error';
import { isSameSecret } from '../../../base/same-secret';
import type { Router } from '../../../core/router';
import type { RsvpContext } from '../context';
import { keepBytes } from '../keep-bytes';
import { addStops, EVERYONE, isStoppedByGuest, liftStops } from '../stops';

const FORM_BYTES = 4096;

function page({ language, reply }: { language: Language; reply: FastifyReply }, isStopped: boolean): Buffer {
  const t = translator(invitationTexts, language);
  const { paper, ink } = paletteOf(undefined);
  reply.type('text/html; charset=utf-8');
  reply.header(
    'content-security-policy',
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  );
  return Buffer.from(`<!doctype html>
<html lang="${language}"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${t('mail.unsubscribe')}</title>
<body style="max-width:28rem;margin:15vh auto;padding:0 24px;background:${paper};color:${ink};font:17px/1.5 Georgia,serif"><main>
<h1 style="font-weight:400;line-height:1.2">${t(isStopped ? 'unsubscribe.done' : 'unsubscribe.question')}</h1>
<p>${t('unsubscribe.note')}</p>
<form method="post" action="?${isStopped ? 'undo=true' : ''}">
<button style="padding:14px 24px;border:0;background:${ink};color:${paper};font:inherit">${t(isStopped ? 'unsubscribe.undo' : 'mail.unsubscribe')}</button>
</form></main></body></html>`);
}

/** Only a POST changes anything: mail scanners open every link, and press no button. */
export function unsubscribeRoutes(router: Router, { db, keys, now }: RsvpContext): void {
  function hashIn(token: string): string {
    const [hash = ''] = token.split('~');
    if (!isSameSecret(token, keys.unsubscribeToken(hash))) throw failure(404, 'link_invalid');
    return hash;
  }

  router.serve(readUnsubscribePage, async (request) =>
    page(request, await isStoppedByGuest(db, hashIn(request.params.token))),
  );

  router.serve(
    unsubscribe,
    async (request) => {
      const { params, query } = request;
      await (query.undo ? liftStops : addStops)(db, EVERYONE, [hashIn(params.token)], now());
      return page(request, !query.undo);
    },
    // Mail programs post one of two kinds of form, and the address alone says all.
    { bodyLimit: FORM_BYTES, preParsing: keepBytes },
  );
}
