import { DOCUMENT_SECONDS, downloadDocument, readReport } from '@guestlist/domain';
import { reportTexts } from '@guestlist/messages/report';
import { heldWork } from '../hand-ins/hand-in-store';
import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { packList } from '../workers/packed-list';
import { WorkerPool, type Caps } from '../workers/worker-pool';
import { answerWith } from '../workers/written-file';
import type { Snapshot } from './tasks';

const CAPS: Caps = {
  memoryMb: 2048,
  seconds: DOCUMENT_SECONDS,
  failure: (code, limit) =>
    new HttpError(413, (language) => ({ code, limit, message: reportTexts[language].tooLarge })),
};

export function reportRoutes(router: Router, { db, devices, views, now }: Services): void {
  const workers = new WorkerPool(CAPS);
  router.app.addHook('onClose', () => workers.close());

  /** The doors are read first, so that work which a device says it has delivered is in the list. */
  async function snapshot(eventId: string): Promise<Snapshot> {
    const doors = { devices: await devices.list(eventId), handIns: await heldWork(db, eventId) };
    return { doors, list: await packList(views, eventId) };
  }

  router.serve(readReport, async ({ eventId, reply }) =>
    answerWith(reply, await workers.run('report', await snapshot(eventId))),
  );

  router.serve(downloadDocument, async ({ eventId, query, language, reply }) => {
    const input = await snapshot(eventId);
    if (query.name === 'statement' && !input.list.setup.billing?.contract) {
      throw new HttpError(409, (asked) => ({ code: 'no_contract', message: reportTexts[asked].noContract }));
    }
    const file = await workers.run('document', { ...input, order: { ...query, language, now: now() } });
    return answerWith(reply, file, `${query.name}.${query.format}`);
  });
}
