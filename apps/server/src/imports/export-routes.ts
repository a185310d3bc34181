import { downloadTemplate, exportEndpoints, exportFormats, exportPeople, type Language } from '@guestlist/domain';
import type { ExportFormat } from '@guestlist/sheets';
import type { FastifyReply } from 'fastify';
import { readSetup } from '../events/event-store';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { packList } from './importer';
import type { SheetWorkers } from './sheet-workers';
import type { SheetFile } from './worker-tasks';

/** Room for the ids of everyone in the largest event. */
const PERSON_IDS_BYTES = 8 * 2 ** 20;

export function attach(reply: FastifyReply, name: string, { bytes, contentType }: SheetFile): Buffer {
  reply.type(contentType).header('content-disposition', `attachment; filename="${name}"`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function exportRoutes(router: Router, services: Services, workers: SheetWorkers): void {
  const { db } = services;

  async function send(
    { eventId, language, reply }: { eventId: string; language: Language; reply: FastifyReply },
    options: { format: ExportFormat; personIds?: string[] },
  ): Promise<Buffer> {
    const list = await packList(services, eventId);
    const file = await workers.run('export', { list, language, ...options });
    await db
      .insertInto('listExports')
      .values({ eventId, version: list.version })
      .onConflict((row) => row.doNothing())
      .execute();
    return attach(reply, `guests.${options.format}`, file);
  }

  for (const format of exportFormats) router.serve(exportEndpoints[format], (context) => send(context, { format }));
  router.serve(exportPeople, (context) => send(context, context.body), { bodyLimit: PERSON_IDS_BYTES });

  router.serve(downloadTemplate, async ({ eventId, query: { format }, language, reply }) => {
    const { fields } = await readSetup(db, eventId);
    return attach(reply, `template.${format}`, await workers.run('template', { format, language, fields }));
  });
}
