import { DOCUMENT_SECONDS, downloadDocument, readReport, type Doors } from '@guestlist/domain';
import { reportTexts } from '@guestlist/messages/report';
import { heldWork } from '../hand-ins/hand-in-store';
import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import { attach } from '../imports/export-routes';
import { packList } from '../imports/importer';
import { SheetWorkers } from '../imports/sheet-workers';
import type { PackedList } from '../imports/worker-tasks';
import type { Services } from '../services';

const CAPS = { memoryMb: 2048, seconds: DOCUMENT_SECONDS };

/** A worker that passed a cap advises on imports, which would not help here. */
function rewordCap(error: unknown): never {
  if (!(error instanceof HttpError)) throw error;
  throw new HttpError(error.status, (language) => ({
    ...error.describe(language),
    message: reportTexts[language].tooLarge,
  }));
}

export function reportRoutes(router: Router, services: Services): void {
  const workers = new SheetWorkers(CAPS);
  router.app.addHook('onClose', () => workers.close());

  /** The doors are read first, so that work which a device says it has delivered is in the list. */
  async function snapshot(eventId: string): Promise<{ doors: Doors; list: PackedList }> {
    const doors = { devices: await services.devices.list(eventId), handIns: await heldWork(services.db, eventId) };
    return { doors, list: await packList(services, eventId) };
  }

  router.serve(readReport, async ({ eventId, reply }) => {
    const { bytes, contentType } = await workers.run('report', await snapshot(eventId)).catch(rewordCap);
    reply.type(contentType);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  });

  router.serve(downloadDocument, async ({ eventId, query, language, reply }) => {
    const input = await snapshot(eventId);
    if (query.name === 'statement' && !input.list.setup.billing?.contract) {
      throw new HttpError(409, (asked) => ({ code: 'no_contract', message: reportTexts[asked].noContract }));
    }
    const file = await workers
      .run('document', { ...input, order: { ...query, language, now: services.now() } })
      .catch(rewordCap);
    return attach(reply, `${query.name}.${query.format}`, file);
  });
}
