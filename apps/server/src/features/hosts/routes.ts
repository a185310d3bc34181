import {
  disableHostLink,
  enableHostLink,
  enableHostLinks,
  exportHostLinks,
  formatPhone,
  hostOf,
  hostsOf,
  listHostLinks,
  type Link,
} from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { contentTypes, writeSheets } from '@guestlist/sheets';
import type { FastifyRequest } from 'fastify';
import { newSecret } from '../../base/database/secrets';
import { failure } from '../../base/http/http-error';
import { answerWith } from '../../base/workers/written-file';
import { readSetup } from '../../core/events/event-store';
import { presentLink } from '../../core/links/links';
import { originFor } from '../../core/links/origin';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import { lastEdits } from './last-edits';

export function hostRoutes(router: Router, { db, settings, signals, now }: Services): void {
  async function linksOf(eventId: string, request: FastifyRequest): Promise<Record<string, Link>> {
    const rows = await db
      .selectFrom('links')
      .selectAll()
      .where('eventId', '=', eventId)
      .where('hostId', 'is not', null)
      .execute();
    return Object.fromEntries(rows.map((row) => [row.hostId, presentLink(row, originFor(request, settings))]));
  }

  async function enable(eventId: string, hostIds: string[]): Promise<void> {
    const setup = await readSetup(db, eventId);
    if (!hostIds.every((hostId) => hostOf(setup, { hostId }))) throw failure(404, 'not_found');
    await db
      .insertInto('links')
      .values(hostIds.map((hostId) => ({ secret: newSecret(), kind: 'host', eventId, role: 'client', hostId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  router.serve(enableHostLink, async ({ request, eventId, params: { hostId } }) => {
    await enable(eventId, [hostId]);
    const link = (await linksOf(eventId, request))[hostId];
    if (!link) throw failure(404, 'not_found');
    return link;
  });

  router.serve(enableHostLinks, ({ eventId, body }) => enable(eventId, body.hostIds));

  router.serve(disableHostLink, async ({ eventId, params: { hostId } }) => {
    await db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('links').where('eventId', '=', eventId).where('hostId', '=', hostId).execute();
      const members = transaction
        .updateTable('memberships')
        .where('eventId', '=', eventId)
        .where('hostId', '=', hostId);
      await members
        .where('endedAt', 'is', null)
        .set({ endedAt: new Date(now()) })
        .execute();
    });
    signals.send('access');
  });

  router.serve(listHostLinks, async ({ request, eventId }) => ({
    links: await linksOf(eventId, request),
    editedAt: await lastEdits(db, eventId),
  }));

  router.serve(exportHostLinks, async ({ request, reply, eventId, language }) => {
    const [setup, links] = [await readSetup(db, eventId), await linksOf(eventId, request)];
    const [{ property }, words] = [vocabulary[language], hostTexts[language]];
    const rows = hostsOf(setup).map(({ id, name, quota, phone }) => [
      name,
      quota ?? '',
      phone ? formatPhone(phone, setup.country) : '',
      links[id]?.url ?? '',
    ]);
    const header = [property.hostId, words.quota, property.phone, words.link];
    const bytes = await writeSheets([{ name: words.title, rows: [header, ...rows] }]);
    return answerWith(reply, { bytes, contentType: contentTypes.xlsx }, 'hosts.xlsx');
  });
}
