import * as v from 'valibot';
import { importChoicesSchema, importPreviewSchema, importTallySchema } from '../imports/preview';
import { readingSchema } from '../imports/reading';
import { importReviewSchema, sheetViewSchema } from '../imports/review';
import { listEditors, producers } from '../model/roles';
import { idSchema, textSchema } from '../model/values';
import { endpoint } from './endpoint';

export const pasteLimits = { characters: 50_000, people: 2000 } as const;
export const exportFormats = ['xlsx', 'csv'] as const;

const format = v.picklist(exportFormats);
const fileNameQuery = v.object({ name: v.optional(textSchema(255)) });
const warningsSchema = v.array(
  v.object({ code: v.string(), message: v.string(), row: v.optional(v.number()), sheet: v.optional(v.string()) }),
);
export type WordedWarning = v.InferOutput<typeof warningsSchema>[number];

const pastImportSchema = v.object({
  id: v.string(),
  /** Empty for pasted text. */
  fileName: v.string(),
  by: v.string(),
  at: v.number(),
  ...importTallySchema.entries,
  undoneAt: v.optional(v.number()),
  /** People whom it added and its undo left on the list. */
  spared: v.number(),
});
export type PastImport = v.InferOutput<typeof pastImportSchema>;

export const importFile = endpoint({
  method: 'POST',
  path: '/events/:eventId/imports',
  summary: 'Import a file with the reading and the matches that its preview would propose',
  access: producers,
  query: fileNameQuery,
  body: 'bytes',
  response: v.object({
    ...pastImportSchema.entries,
    /** False when someone should look before the list is trusted: the reading or a match is in doubt. */
    sure: v.boolean(),
    warnings: warningsSchema,
  }),
});

export const listImports = endpoint({
  method: 'GET',
  path: '/events/:eventId/imports',
  summary: 'Past imports, newest first',
  access: producers,
  response: v.object({ imports: v.array(pastImportSchema) }),
});

export const undoImport = endpoint({
  method: 'POST',
  path: '/events/:eventId/imports/:importId/undo',
  summary: 'Take back an import, sparing whoever has checked in',
  access: producers,
  response: pastImportSchema,
});

export const uploadFile = endpoint({
  method: 'POST',
  path: '/events/:eventId/uploads',
  summary: 'Keep a file, or pasted text, to preview and then import',
  access: producers,
  query: fileNameQuery,
  body: 'bytes',
  response: v.object({ id: v.string() }),
});

export const previewUpload = endpoint({
  method: 'POST',
  path: '/events/:eventId/uploads/:uploadId/preview',
  summary: 'What importing an upload with these choices would do',
  access: producers,
  body: importChoicesSchema,
  response: importPreviewSchema,
});

export const reviewUpload = endpoint({
  method: 'POST',
  path: '/events/:eventId/uploads/:uploadId/review',
  summary:
    "A preview for a screen: the account of the head count, and one page of the sheet's rows with what each became",
  access: producers,
  body: v.object({ ...importChoicesSchema.entries, view: v.optional(sheetViewSchema) }),
  response: importReviewSchema,
});

export const importUpload = endpoint({
  method: 'POST',
  path: '/events/:eventId/uploads/:uploadId/import',
  summary: 'Import an upload with these choices. A repeat gets the first answer and has no second effect',
  access: producers,
  body: importChoicesSchema,
  response: pastImportSchema,
});

export const readUploadProgress = endpoint({
  method: 'GET',
  path: '/events/:eventId/uploads/:uploadId',
  summary: 'How far the import of an upload has got, from 0 to 1',
  access: producers,
  response: v.object({ progress: v.number() }),
});

export const readPlaceInLine = endpoint({
  method: 'GET',
  path: '/events/:eventId/place-in-line',
  summary: "How many large imports, exports and documents the server will finish before this event's",
  access: producers,
  response: v.object({ ahead: v.number() }),
});

export const discardUpload = endpoint({
  method: 'DELETE',
  path: '/events/:eventId/uploads/:uploadId',
  summary: 'Drop an upload without importing it',
  access: producers,
});

export const readPastedText = endpoint({
  method: 'POST',
  path: '/events/:eventId/readings',
  summary: 'Read pasted text as parties. Nothing is stored',
  access: listEditors,
  body: v.object({ text: v.string() }),
  response: v.object({ ...v.pick(readingSchema, ['people', 'parties', 'fields']).entries, warnings: warningsSchema }),
});

/** `links` adds each party's personal link, with which anyone can answer for them. */
const exportQuery = v.object({ links: v.optional(v.picklist(['true', 'false'])) });
const wholeExport = { method: 'GET', access: producers, query: exportQuery, response: 'file' } as const;
export const exportEndpoints = {
  xlsx: endpoint({ ...wholeExport, path: '/events/:eventId/export.xlsx', summary: 'The list as a workbook' }),
  csv: endpoint({ ...wholeExport, path: '/events/:eventId/export.csv', summary: 'The list as CSV' }),
};

export const exportPeople = endpoint({
  method: 'POST',
  path: '/events/:eventId/export',
  summary: 'Some of the list as a file, parties in the order given',
  access: producers,
  body: v.object({ format, personIds: v.array(idSchema), links: v.optional(v.boolean()) }),
  response: 'file',
});

export const downloadTemplate = endpoint({
  method: 'GET',
  path: '/events/:eventId/template',
  summary: "An empty list to fill in, with the event's custom fields",
  access: producers,
  query: v.object({ format: v.optional(format, 'xlsx') }),
  response: 'file',
});
