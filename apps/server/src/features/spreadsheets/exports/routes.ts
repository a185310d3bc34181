import { downloadTemplate, exportEndpoints, exportFormats, exportPeople, type Language } from '@guestlist/domain';
import type { ExportFormat } from '@guestlist/sheets';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { answerWith } from '../../../base/workers/written-file';
import { readSetup } from '../../../core/events/event-store';
import { originFor } from '../../../core/links/origin';
import type { PersonalLinks } from '../../../core/links/personal-links';
import type { ListJobs } from '../../../core/list/list-jobs';
import { packList } from '../../../core/list/packed-list';
import type { Router } from '../../../core/router';
import type { Services } from '../../../core/services';
import type { exportTasks } from './tasks';

/** Room for the ids of everyone in the largest event. */
const PERSON_IDS_BYTES = 8 * 2 ** 20;

export function exportRoutes(
  router: Router,
  { db, settings, views }: Services,
  jobs: ListJobs<typeof exportTasks>,
  linksOf: PersonalLinks,
): void {
  async function send(
    {
      eventId,
      language,
      request,
      reply,
    }: { eventId: string; language: Language; request: FastifyRequest; reply: FastifyReply },
    options: { format: ExportFormat; personIds?: string[]; links?: boolean },
  ): Promise<Buffer> {
    const { version, file } = await jobs.do(eventId, async (run) => {
      const list = await packList(views, eventId);
      const links = options.links ? await linksOf(originFor(request, settings), eventId) : undefined;
      return { version: list.version, file: await run('export', { list, language, ...options, links }) };
    });
    await db
      .insertInto('listExports')
      .values({ eventId, version })
      .onConflict((row) => row.doNothing())
      .execute();
    return answerWith(reply, file, `guests.${options.format}`);
  }

  for (const format of exportFormats)
    router.serve(exportEndpoints[format], (context) =>
      send(context, { format, links: context.query.links === 'true' }),
    );
  router.serve(exportPeople, (context) => send(context, context.body), { bodyLimit: PERSON_IDS_BYTES });

  router.serve(downloadTemplate, async ({ eventId, query: { format }, language, reply }) => {
    const { fields } = await readSetup(db, eventId);
    return answerWith(reply, await jobs.runSmall('template', { format, language, fields }), `template.${format}`);
  });
}
