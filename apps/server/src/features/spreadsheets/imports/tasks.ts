import { randomUUID } from 'node:crypto';
import {
  buildReview,
  pasteLimits,
  planImport,
  type Circumstances,
  type Counts,
  type ImportChoices,
  type ImportHistory,
  type ImportPlan,
  type ImportPreview,
  type ImportRecord,
  type ImportReview,
  type Language,
  type Reading,
  type ReadingFailure,
  type Remembered,
  type SheetView,
  type WordedWarning,
} from '@guestlist/domain';
import { findOccasions, openGuestList, readGuestList, type OpenedList, type ReadResult } from '@guestlist/sheets';
import { pack, unpack, type Packed } from '../../../base/workers/packing';
import type { Failed } from '../../../base/workers/worker-pool';
import { unpackList, type PackedList } from '../../../core/list/packed-list';
import { buildChunks, type Chunk } from './build-chunks';
import { LastResult } from './last-result';
import { correctionsIn } from './short-choices';
import { wordImport } from './word-warnings';

export interface PlanInput {
  upload: { id: string; bytes: Uint8Array };
  choices: ImportChoices;
  remembered: Remembered[];
  list: PackedList;
  history: Omit<ImportHistory, 'records'> & { records: Packed<ImportRecord> };
}

export interface PreparedImport extends Pick<ImportPreview, 'people' | 'tally' | 'sure'> {
  warnings: Packed<WordedWarning>;
  fields: ImportPlan['fields'];
  isOwnExport: boolean;
  remember: Remembered[];
  chunks: Chunk[];
  /** Of the new parties. */
  counts: Counts;
  /** The new people who are in no counter, as on the waiting list. */
  uncounted: number;
}

type Unread = { failure: ReadingFailure };
type Planned = ImportPlan & Extract<ReadResult, { ok: true }>;

// A producer corrects one file many times over, and turns its pages more often still.
const lastFile = new LastResult<OpenedList>();
const lastReview = new LastResult<((view: SheetView) => ImportReview) | Unread>();

/** Lets go of the file being previewed, to make room for other work. */
export function forgetLastFile(): void {
  lastFile.forget();
  lastReview.forget();
}

async function plan(file: OpenedList, { choices, remembered, list, history }: PlanInput): Promise<Planned | Unread> {
  const { country } = list.setup;
  const read = file.read({ country, choices: { corrections: correctionsIn(choices, file, country) }, remembered });
  if (!read.ok) return read;
  const records = await unpack(history.records);
  const target = { list: await unpackList(list), version: list.version, history: { ...history, records } };
  const reading = { ...read.reading, occasions: findOccasions(read.reading) };
  return { ...read, ...planImport(reading, target, choices, randomUUID) };
}

/** For work that is not followed by more on the same file. */
async function planOnce(input: PlanInput): Promise<(ImportPlan & Pick<Reading, 'remember'>) | Unread> {
  lastReview.forget();
  const planned = await plan(lastFile.take(input.upload.id) ?? (await openGuestList(input.upload.bytes)), input);
  if ('failure' in planned) return planned;
  const { reading, marked: _marked, ...rest } = planned;
  return { ...rest, remember: reading.remember };
}

export const importTasks = {
  async read(input: { bytes: Uint8Array; country: string }): Promise<Reading | Failed> {
    const read = await readGuestList(input.bytes, input);
    return read.ok ? read.reading : read;
  },

  /** A worker's first reading builds the reader's tables of words and phones, which takes longer than most files do. */
  warmUp(): Promise<Reading | Failed> {
    return importTasks.read({ bytes: Buffer.from('Nome;Telefone;RSVP\nAna Prado +1;51999990001;sim'), country: 'BR' });
  },

  async readPaste({ text, country }: { text: string; country: string }): Promise<Reading | Failed> {
    const read = await importTasks.read({ bytes: Buffer.from(text), country });
    const limit = pasteLimits.people;
    return 'people' in read && read.people > limit ? { failure: { code: 'too_many_people', limit } } : read;
  },

  async preview(
    input: PlanInput,
  ): Promise<(Omit<ImportPreview, 'parties'> & { parties: Packed<ImportPreview['parties'][number]> }) | Failed> {
    const planned = await planOnce(input);
    return 'failure' in planned ? planned : { ...planned.preview, parties: await pack(planned.preview.parties) };
  },

  async review({ view, ...input }: PlanInput & { view: SheetView }): Promise<ImportReview | Failed> {
    const { upload, choices, remembered, list, history } = input;
    const key = JSON.stringify([
      upload.id,
      choices,
      remembered,
      list.version,
      history.exportedVersion,
      history.undoTimes,
    ]);
    const review = await lastReview.get(key, async () => {
      const planned = await plan(await lastFile.get(upload.id, () => openGuestList(upload.bytes)), input);
      return 'failure' in planned ? planned : buildReview(planned.reading, planned.preview, planned.marked());
    });
    return 'failure' in review ? review : review(view);
  },

  async prepare(
    input: PlanInput & { circumstances: Circumstances; warnIn?: Language },
  ): Promise<PreparedImport | Failed> {
    const planned = await planOnce(input);
    if ('failure' in planned) return planned;
    if (planned.refusal) return { refusal: planned.refusal };
    const built = buildChunks(planned, input.list.setup, input.circumstances);
    const { fields, isOwnExport, remember } = planned;
    const { people, tally, doubts } = planned.preview;
    const sure = planned.preview.sure && doubts.length === 0;
    const warnings = await pack(input.warnIn ? wordImport(planned.preview, input.warnIn) : []);
    return 'refusal' in built ? built : { ...built, people, tally, sure, warnings, fields, isOwnExport, remember };
  },
};
