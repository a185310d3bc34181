import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { picturePath, type Setup } from '@guestlist/domain';
import { guestPageTexts } from '@guestlist/messages/guest-page';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { idsWithHandle } from '../core/links/event-handle';
import { originFor } from '../core/links/origin';
import type { Services } from '../core/services';

/** It gives no date or place, since those differ with the occasions that a guest is invited to. */
function previewTags({ name, language, look }: Setup, origin: string, url: string): string {
  const tags = {
    type: 'website',
    url: origin + url,
    title: name,
    description: guestPageTexts[language].linkPreview,
    ...(look?.coverId && { image: origin + picturePath(look.coverId) }),
  };
  const metas = Object.entries(tags).map(
    ([tag, text]) => `<meta property="og:${tag}" content="${escapeHtml(text)}" />`,
  );
  return [`<title>${escapeHtml(name)}</title>`, ...metas].join('\n');
}

/** The guest's page, with the Open Graph tags that chats make a preview of. Which guest it is stays in the fragment. */
export function serveInvitationPage(app: FastifyInstance, { db, settings }: Services, frontEnds: string): void {
  app.get<{ Params: { handle: string } }>('/i/:handle', async (request, reply) => {
    const html = await readFile(path.join(frontEnds, 'manager/rsvp/index.html'), 'utf8');
    const ids = idsWithHandle(request.params.handle);
    const events = db.selectFrom('events').select('setup');
    const event = ids && (await events.where((row) => row.between('id', ids.first, ids.last)).executeTakeFirst());
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
    if (!event) return html;
    return html.replace(/<title>.*<\/title>/, () =>
      previewTags(event.setup, originFor(request, settings), request.url),
    );
  });
}
