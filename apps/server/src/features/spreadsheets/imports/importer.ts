import {
  limits,
  type Author,
  type Counts,
  type ImportChoices,
  type ImportPreview,
  type ImportReview,
  type Language,
  type PastImport,
  type SheetView,
} from '@guestlist/domain';
import { failure } from '../../../base/http/http-error';
import { refusalFailure } from '../../../base/http/refusal-failure';
import { letOthersIn } from '../../../base/long-work';
import { unpack } from '../../../base/workers/packing';
import type { RunTask } from '../../../base/workers/worker-pool';
import { applyIntents } from '../../../core/list/apply-intents';
import type { ListJobs } from '../../../core/list/list-jobs';
import type { ListTransaction } from '../../../core/list/list-transaction';
import { packList } from '../../../core/list/packed-list';
import type { Services } from '../../../core/services';
import { applyNextEdits, finishImport } from './finish-import';
import { importFailure } from './import-failure';
import { describeImport, findImport, importsOf, readHistory, revisionOf, type ImportRow } from './past-imports';
import { recallCorrections, rememberCorrections } from './remembered';
import { StagedBatch } from './staged-batch';
import type { PlanInput, PreparedImport, importTasks } from './tasks';
import { updateUpload, type Upload } from './uploads';

export interface ImportRequest {
  eventId: string;
  author: Author;
  upload: Upload;
  choices: ImportChoices;
  /** For a caller who saw no preview: the language of the warnings. */
  warnIn?: Language;
}

/** One try at an import: planned at one revision, and void at any other. */
interface Attempt extends ImportRequest {
  revision: number;
  startedAt: number;
  batch: StagedBatch;
  prepared: PreparedImport;
}

type Run = RunTask<typeof importTasks>;

interface Imported {
  done: PastImport;
  prepared?: PreparedImport;
}

function sum(a: Counts, b: Counts): Counts {
  const total = { ...a };
  for (const key of Object.keys(total) as (keyof Counts)[]) total[key] += b[key];
  return total;
}

export class Importer {
  constructor(
    private readonly services: Services,
    private readonly jobs: ListJobs<typeof importTasks>,
  ) {}

  async preview(request: ImportRequest): Promise<ImportPreview> {
    const preview = await this.inTurn(request, async (run) => run('preview', await this.planInput(request)));
    return { ...preview, parties: await unpack(preview.parties) };
  }

  async review(request: ImportRequest, view: SheetView): Promise<ImportReview> {
    return this.inTurn(request, async (run) => run('review', { ...(await this.planInput(request)), view }));
  }

  import(request: ImportRequest): Promise<Imported> {
    return this.inTurn(request, (run) => this.planAndStore(request, run));
  }

  /** Of imports that race, one is published and the others are planned again on top of it, so nobody is doubled. */
  private async planAndStore(request: ImportRequest, run: Run): Promise<Imported> {
    const { db, now } = this.services;
    const { eventId, author, upload, warnIn } = request;
    for (;;) {
      const imports = await importsOf(db, eventId);
      const input = await this.planInput(request, imports);
      const repeated = imports.find(({ id }) => id === upload.id);
      if (repeated) return { done: describeImport(repeated) };
      const batch = new StagedBatch(eventId);
      const circumstances = { author, now: now(), version: batch.placeholder };
      const prepared = await run('prepare', { ...input, circumstances, warnIn });
      if (prepared.people === 0) throw importFailure(400, 'no_guests');
      const row = await this.attempt({
        ...request,
        revision: revisionOf(imports),
        startedAt: circumstances.now,
        batch,
        prepared,
      });
      if (row) return { done: describeImport(row), prepared };
    }
  }

  async undo(eventId: string, id: string, author: Author): Promise<PastImport> {
    const { db, writer } = this.services;
    const read = async (): Promise<ImportRow> =>
      (await findImport(db, eventId, id)) ?? Promise.reject(failure(404, 'not_found'));
    await writer.transact(eventId, ({ db: locked, now }) =>
      locked
        .updateTable('imports')
        .set({ undoneAt: new Date(now), undoneById: author.id, undoneByName: author.displayName, unfinished: true })
        .where('eventId', '=', eventId)
        .where('id', '=', id)
        .where('undoneAt', 'is', null)
        .execute(),
    );
    await finishImport(this.services, await read());
    return describeImport(await read());
  }

  private inTurn<Result>({ eventId, upload }: ImportRequest, work: (run: Run) => Promise<Result>): Promise<Result> {
    return this.jobs.do(eventId, work, upload.bytes.length);
  }

  private async planInput(
    { eventId, author, upload, choices }: ImportRequest,
    known?: ImportRow[],
  ): Promise<PlanInput> {
    const { db, views } = this.services;
    const imports = known ?? (await importsOf(db, eventId));
    for (const row of imports) if (row.unfinished) await finishImport(this.services, row);
    const history = await readHistory(db, eventId, imports);
    const remembered = choices.afresh ? [] : await recallCorrections(db, author.id);
    return { upload, choices, remembered, history, list: await packList(views, eventId) };
  }

  /** Undefined if another import or an undo came first. */
  private async attempt(attempt: Attempt): Promise<ImportRow | undefined> {
    const { db, now, writer } = this.services;
    const { eventId, upload, batch, prepared } = attempt;
    const steps = prepared.chunks.length + prepared.chunks.filter(({ pending }) => pending).length;
    let done = 0;
    const advance = (within = db): Promise<void> =>
      updateUpload(within, eventId, upload.id, { progress: ++done / steps });
    await batch.open(db, now());
    let row: ImportRow | undefined;
    try {
      for (const [position, chunk] of prepared.chunks.entries()) {
        await db.transaction().execute(async (transaction) => {
          await batch.add(transaction, position, chunk, now());
          await advance(transaction);
        });
        await letOthersIn();
      }
      row = await writer.transact(eventId, (transaction) => publish(transaction, attempt));
    } finally {
      // Should this fail too, the sweep clears the batch.
      if (!row) await batch.discard(db).catch(() => undefined);
    }
    if (row?.unfinished) await finishImport(this.services, row, advance);
    return row;
  }
}

/** The import's one deciding commit. It shows the new parties, and binds the server to apply all the edits. */
async function publish(transaction: ListTransaction, attempt: Attempt): Promise<ImportRow | undefined> {
  const { db, draft, eventId, version } = transaction;
  const { author, upload, batch, prepared, startedAt } = attempt;
  const { tally, fields, counts, uncounted, chunks } = prepared;
  if (revisionOf(await importsOf(db, eventId)) !== attempt.revision) return undefined;
  const limit = limits.peoplePerEvent;
  if (draft.counts.total + draft.sideCounts.uncounted + tally.added > limit)
    throw refusalFailure({ code: 'too_many_people', limit });
  await applyIntents(transaction, author, fields.intents, startedAt);
  if (draft.setup.staffNames[author.id] !== author.displayName) {
    draft.setup = { ...draft.setup, staffNames: { ...draft.setup.staffNames, [author.id]: author.displayName } };
  }
  draft.counts = sum(draft.counts, counts);
  draft.sideCounts = { ...draft.sideCounts, uncounted: draft.sideCounts.uncounted + uncounted };
  await batch.publish(db, version);
  transaction.markChanged();
  if (prepared.isOwnExport) await db.deleteFrom('listExports').where('eventId', '=', eventId).execute();
  await updateUpload(db, eventId, upload.id, { bytes: null });
  await rememberCorrections(db, author.id, prepared.remember, startedAt);
  const row = await db
    .insertInto('imports')
    .values({
      eventId,
      id: upload.id,
      placeholder: batch.placeholder,
      fileName: upload.fileName,
      authorId: author.id,
      authorName: author.displayName,
      createdAt: new Date(startedAt),
      version,
      tally: JSON.stringify(tally),
      fields: JSON.stringify(fields.imported),
      spared: 0,
      unfinished: chunks.filter(({ pending }) => pending).length > 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await applyNextEdits(transaction, row);
  return row;
}
