import { randomUUID } from 'node:crypto';
import {
  discardUpload,
  importFile,
  importUpload,
  listImports,
  pasteLimits,
  previewUpload,
  readPastedText,
  readUploadProgress,
  reviewUpload,
  undoImport,
  uploadFile,
} from '@guestlist/domain';
import { repeatChore } from '../../../base/long-work';
import { readSetup } from '../../../core/events/event-store';
import type { ListJobs } from '../../../core/list/list-jobs';
import type { Router } from '../../../core/router';
import type { Services } from '../../../core/services';
import { unpack } from '../../../base/workers/packing';
import { importFailure } from './import-failure';
import { Importer } from './importer';
import { describeImport, findImport, importsOf } from './past-imports';
import { sweepImports } from './sweep';
import type { importTasks } from './tasks';
import { dropUpload, keepUpload, readProgress, readUpload } from './uploads';
import { wordReading } from './word-warnings';

const SWEEP_EVERY_MS = 60_000;

export function importRoutes(router: Router, services: Services, jobs: ListJobs<typeof importTasks>): void {
  const { db, now } = services;
  const importer = new Importer(services, jobs);

  router.serve(importFile, async ({ eventId, author, query, body, language }) => {
    const upload = { id: randomUUID(), fileName: query.name ?? '', bytes: body };
    const { done, prepared } = await importer.import({ eventId, author, upload, choices: {}, warnIn: language });
    return { ...done, sure: prepared?.sure ?? true, warnings: await unpack(prepared?.warnings ?? []) };
  });

  router.serve(listImports, async ({ eventId }) => {
    // The Import page asks for this as it opens. A worker starts now, while the producer looks for the file.
    jobs.runSmall('warmUp', undefined).catch(() => undefined);
    return { imports: (await importsOf(db, eventId)).map(describeImport).reverse() };
  });

  router.serve(undoImport, ({ eventId, params, author }) => importer.undo(eventId, params.importId, author));

  router.serve(uploadFile, async ({ eventId, query, body }) => ({
    id: await keepUpload(db, eventId, { fileName: query.name ?? '', bytes: body }, now()),
  }));

  router.serve(previewUpload, async ({ eventId, author, params, body: choices }) =>
    importer.preview({ eventId, author, upload: await readUpload(db, eventId, params.uploadId), choices }),
  );

  router.serve(reviewUpload, async ({ eventId, author, params, body: { view = {}, ...choices } }) =>
    importer.review({ eventId, author, upload: await readUpload(db, eventId, params.uploadId), choices }, view),
  );

  router.serve(importUpload, async ({ eventId, author, params: { uploadId }, body: choices }) => {
    try {
      const upload = await readUpload(db, eventId, uploadId);
      return (await importer.import({ eventId, author, upload, choices })).done;
    } catch (error) {
      // Once it is published it has happened, whether by this request or by an earlier one whose answer was lost.
      const published = await findImport(db, eventId, uploadId);
      if (!published) throw error;
      return describeImport(published);
    }
  });

  router.serve(readUploadProgress, async ({ eventId, params }) => ({
    progress: await readProgress(db, eventId, params.uploadId),
  }));

  router.serve(discardUpload, ({ eventId, params }) => dropUpload(db, eventId, params.uploadId));

  router.serve(readPastedText, async ({ eventId, body: { text }, language }) => {
    if (text.length > pasteLimits.characters) throw importFailure(413, 'paste_too_long', pasteLimits.characters);
    const { country } = await readSetup(db, eventId);
    const reading = await jobs.runSmall('readPaste', { text, country });
    const { people, parties, fields } = reading;
    return { people, parties, fields, warnings: wordReading(reading, language) };
  });

  const sweepNow = repeatChore(router.app, 'the sweep of imports', SWEEP_EVERY_MS, () => sweepImports(services));
  sweepNow();
}
