import { randomUUID } from 'node:crypto';
import {
  compareText,
  EventList,
  fold,
  pasteLimits,
  planImport,
  type Circumstances,
  type Counts,
  type Doors,
  type ImportChoices,
  type ImportHistory,
  type ImportPlan,
  type ImportPreview,
  type ImportRecord,
  type Language,
  type Party,
  type Reading,
  type ReadingFailure,
  type Refusal,
  type Setup,
} from '@guestlist/domain';
import { contentTypes, exportList, exportTemplate, readGuestList, type ExportFormat } from '@guestlist/sheets';
import type { DocumentOrder } from '../reports/compose-document';
import { writeDocument, writeReport } from '../reports/tasks';
import { buildChunks, type Chunk } from './build-chunks';
import { pack, unpack, type Packed } from './packing';

export interface PackedList {
  setup: Setup;
  version: number;
  parties: Packed<Party>;
}

export interface PlanInput {
  bytes: Uint8Array;
  choices: ImportChoices;
  list: PackedList;
  history: Omit<ImportHistory, 'records'> & { records: Packed<ImportRecord> };
}

export interface PreparedImport extends Pick<ImportPreview, 'people' | 'tally' | 'warnings' | 'doubts'> {
  fields: ImportPlan['fields'];
  isOwnExport: boolean;
  chunks: Chunk[];
  /** Of the new parties. */
  counts: Counts;
}

export interface SheetFile {
  bytes: Uint8Array;
  contentType: string;
}

export type Failed = { failure: ReadingFailure } | { refusal: Refusal };

async function listOf({ setup, parties }: PackedList): Promise<EventList> {
  const list = new EventList(setup);
  list.put(new Map((await unpack(parties)).map((party) => [party.id, party])));
  return list;
}

async function plan({ bytes, choices, list, history }: PlanInput): Promise<ImportPlan | { failure: ReadingFailure }> {
  const read = await readGuestList(bytes, { country: list.setup.country, choices });
  if (!read.ok) return read;
  const records = await unpack(history.records);
  const target = { list: await listOf(list), version: list.version, history: { ...history, records } };
  return planImport(read.reading, target, choices, randomUUID);
}

function byName(list: EventList): Party[] {
  const keyed = [...list.parties()].map((party) => ({ party, key: fold(party.name) }));
  return keyed.sort((a, b) => compareText(a.key, b.key)).map(({ party }) => party);
}

/** Everything that opens or writes a file, or walks a whole list. It runs in a worker, so the door never waits for it. */
const tasks = {
  async read(input: { bytes: Uint8Array; country: string }): Promise<Reading | Failed> {
    const read = await readGuestList(input.bytes, input);
    return read.ok ? read.reading : read;
  },

  async readPaste({ text, country }: { text: string; country: string }): Promise<Reading | Failed> {
    const read = await tasks.read({ bytes: Buffer.from(text), country });
    const limit = pasteLimits.people;
    return 'people' in read && read.people > limit ? { failure: { code: 'too_many_people', limit } } : read;
  },

  async preview(
    input: PlanInput,
  ): Promise<(Omit<ImportPreview, 'parties'> & { parties: Packed<ImportPreview['parties'][number]> }) | Failed> {
    const planned = await plan(input);
    return 'failure' in planned ? planned : { ...planned.preview, parties: await pack(planned.preview.parties) };
  },

  async prepare(input: PlanInput & { circumstances: Circumstances }): Promise<PreparedImport | Failed> {
    const planned = await plan(input);
    if ('failure' in planned) return planned;
    if (planned.refusal) return { refusal: planned.refusal };
    const built = buildChunks(planned, input.list.setup, input.circumstances);
    const { fields, isOwnExport } = planned;
    const { people, tally, warnings, doubts } = planned.preview;
    return 'refusal' in built ? built : { ...built, people, tally, warnings, doubts, fields, isOwnExport };
  },

  async export(input: {
    list: PackedList;
    format: ExportFormat;
    language: Language;
    personIds?: string[];
  }): Promise<SheetFile> {
    const { format, language, personIds } = input;
    const list = await listOf(input.list);
    const parties = personIds ? new Set(personIds.flatMap((id) => list.partyOf(id) ?? [])) : byName(list);
    const options = { format, language, fields: list.setup.fields, personIds: personIds && new Set(personIds) };
    return { bytes: await exportList(parties, options), contentType: contentTypes[format] };
  },

  async report(input: { list: PackedList; doors: Doors }): Promise<SheetFile> {
    return writeReport(await listOf(input.list), input.doors);
  },

  async document(input: { list: PackedList; doors: Doors; order: DocumentOrder }): Promise<SheetFile> {
    return writeDocument(await listOf(input.list), input.doors, input.order);
  },

  async template(options: Parameters<typeof exportTemplate>[0]): Promise<SheetFile> {
    return { bytes: await exportTemplate(options), contentType: contentTypes[options.format] };
  },
};
export type Tasks = typeof tasks;

export default function runTask({ name, input }: { name: keyof Tasks; input: never }): Promise<unknown> {
  return tasks[name](input);
}
