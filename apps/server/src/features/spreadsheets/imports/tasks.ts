import { randomUUID } from 'node:crypto';
import {
  pasteLimits,
  planImport,
  type Circumstances,
  type Counts,
  type ImportChoices,
  type ImportHistory,
  type ImportPlan,
  type ImportPreview,
  type ImportRecord,
  type Language,
  type Reading,
  type ReadingFailure,
  type WordedWarning,
} from '@guestlist/domain';
import { readGuestList } from '@guestlist/sheets';
import { pack, unpack, type Packed } from '../../../base/workers/packing';
import type { Failed } from '../../../base/workers/worker-pool';
import { unpackList, type PackedList } from '../../../core/list/packed-list';
import { buildChunks, type Chunk } from './build-chunks';
import { wordImport } from './word-warnings';

export interface PlanInput {
  bytes: Uint8Array;
  choices: ImportChoices;
  list: PackedList;
  history: Omit<ImportHistory, 'records'> & { records: Packed<ImportRecord> };
}

export interface PreparedImport extends Pick<ImportPreview, 'people' | 'tally' | 'sure'> {
  warnings: Packed<WordedWarning>;
  fields: ImportPlan['fields'];
  isOwnExport: boolean;
  chunks: Chunk[];
  /** Of the new parties. */
  counts: Counts;
}

async function plan({ bytes, choices, list, history }: PlanInput): Promise<ImportPlan | { failure: ReadingFailure }> {
  const read = await readGuestList(bytes, { country: list.setup.country, choices });
  if (!read.ok) return read;
  const records = await unpack(history.records);
  const target = { list: await unpackList(list), version: list.version, history: { ...history, records } };
  return planImport(read.reading, target, choices, randomUUID);
}

export const importTasks = {
  async read(input: { bytes: Uint8Array; country: string }): Promise<Reading | Failed> {
    const read = await readGuestList(input.bytes, input);
    return read.ok ? read.reading : read;
  },

  async readPaste({ text, country }: { text: string; country: string }): Promise<Reading | Failed> {
    const read = await importTasks.read({ bytes: Buffer.from(text), country });
    const limit = pasteLimits.people;
    return 'people' in read && read.people > limit ? { failure: { code: 'too_many_people', limit } } : read;
  },

  async preview(
    input: PlanInput,
  ): Promise<(Omit<ImportPreview, 'parties'> & { parties: Packed<ImportPreview['parties'][number]> }) | Failed> {
    const planned = await plan(input);
    return 'failure' in planned ? planned : { ...planned.preview, parties: await pack(planned.preview.parties) };
  },

  async prepare(
    input: PlanInput & { circumstances: Circumstances; warnIn?: Language },
  ): Promise<PreparedImport | Failed> {
    const planned = await plan(input);
    if ('failure' in planned) return planned;
    if (planned.refusal) return { refusal: planned.refusal };
    const built = buildChunks(planned, input.list.setup, input.circumstances);
    const { fields, isOwnExport } = planned;
    const { people, tally, doubts } = planned.preview;
    const sure = planned.preview.sure && doubts.length === 0;
    const warnings = await pack(input.warnIn ? wordImport(planned.preview, input.warnIn) : []);
    return 'refusal' in built ? built : { ...built, people, tally, sure, warnings, fields, isOwnExport };
  },
};
