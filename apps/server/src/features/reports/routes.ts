import { DOCUMENT_SECONDS, downloadDocument, readReport } from '@guestlist/domain';
import { reportTexts } from '@guestlist/messages/report';
import { HttpError } from '../../base/http/http-error';
import type { Caps } from '../../base/workers/worker-pool';
import { answerWith } from '../../base/workers/written-file';
import { heldWork } from '../../core/doors/hand-in-store';
import { ListJobs } from '../../core/list/list-jobs';
import { packList } from '../../core/list/packed-list';
import { readPicture } from '../../core/pictures/picture-store';
import type { Router } from '../../core/router';
import type { Services } from '../../core/services';
import type { reportTasks, Snapshot } from './tasks';

const CAPS: Caps = {
  seconds: DOCUMENT_SECONDS,
  failure: (code, limit) =>
    new HttpError(413, (language) => ({ code, limit, message: reportTexts[language].tooLarge })),
};

export function reportRoutes(router: Router, { db, devices, views, now, jobLines }: Services): void {
  const jobs = new ListJobs<typeof reportTasks>(db, jobLines, CAPS);

  /** The doors are read first, so that work which a device says it has delivered is in the list. */
  async function snapshot(eventId: string, readerId: string, occasionId?: string): Promise<Snapshot> {
    const doors = { devices: await devices.list(eventId, readerId), handIns: await heldWork(db, eventId) };
    const list = await packList(views, eventId, occasionId);
    return { doors, list, started: now() >= list.setup.startsAt };
  }

  router.serve(readReport, async ({ eventId, author, query, reply }) =>
    answerWith(
      reply,
      await jobs.do(eventId, async (run) => run('report', await snapshot(eventId, author.id, query.occasion))),
    ),
  );

  router.serve(downloadDocument, ({ eventId, author, query, language, reply }) =>
    jobs.do(eventId, async (run) => {
      const input = await snapshot(eventId, author.id, query.occasion);
      if (query.name === 'statement' && !input.list.setup.billing?.contract) {
        throw new HttpError(409, (asked) => ({ code: 'no_contract', message: reportTexts[asked].noContract }));
      }
      const order = { ...query, language, now: now(), started: input.started };
      const look = query.name === 'report' ? input.list.setup.look : undefined;
      const [cover, logo] = [await readPicture(db, look?.coverId), await readPicture(db, look?.logoId)];
      const plan = query.name === 'floor-plan' ? input.list.setup.plan : undefined;
      const floor = await readPicture(db, plan?.fixtures.find(({ pictureId }) => pictureId)?.pictureId);
      const file = await run('document', {
        ...input,
        order,
        pictures: { cover: cover?.bytes, logo: logo?.bytes, plan: floor?.bytes },
      });
      return answerWith(reply, file, `${query.name}.${query.format}`);
    }),
  );
}
