import * as v from 'valibot';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { caveatSchema } from '../report/caveats';
import { labelSheetNames, labelSheets } from '../report/label-sheets';
import { printFilterSchema } from '../report/printed-people';
import { reportSchema } from '../report/report';
import { endpoint } from './endpoint';
import { occasionQuery } from './list';

export const documentNames = ['report', 'statement', 'caterer-sheet', 'door-list', 'table-list'] as const;
export type DocumentName = (typeof documentNames)[number];

/** What is printed for guests to see. These come only as PDF. */
export const stationeryNames = ['place-cards', 'table-cards', 'seating-chart', 'floor-plan', 'badges'] as const;
export type StationeryName = (typeof stationeryNames)[number];

export function isDocumentName(name: string): name is DocumentName {
  return documentNames.some((each) => each === name);
}

export const documentFormats = ['pdf', 'xlsx'] as const;
export type DocumentFormat = (typeof documentFormats)[number];

/** The longest that the server works on one file. */
export const DOCUMENT_SECONDS = 240;

export const readReport = endpoint({
  method: 'GET',
  path: '/events/:eventId/report',
  summary: "The event's figures, who served each person, the log and the caterer's statement",
  access: producers,
  query: v.object(occasionQuery),
  response: v.object({ ...reportSchema.entries, provisional: v.boolean(), caveats: v.array(caveatSchema) }),
});

const withCommas = v.pipe(
  v.optional(v.string(), ''),
  v.transform((items) => items.split(',').filter(Boolean)),
);

const documentQuerySchema = v.pipe(
  v.object({
    name: v.picklist([...documentNames, ...stationeryNames]),
    ...occasionQuery,
    format: v.optional(v.picklist(documentFormats), 'pdf'),
    /** For the caterer's sheet: ids of the custom fields to show by table, with commas between. */
    fields: v.pipe(withCommas, v.array(idSchema)),
    /** For the report: the breakdowns to leave out, such as `byStaff`, `byTable` or a field's id. */
    leftOut: withCommas,
    ...printFilterSchema.entries,
    /** For badges, like the next two. */
    sheet: v.optional(v.picklist(labelSheetNames), 'pimaco-6183'),
    firstLabel: v.pipe(v.optional(v.string(), '1'), v.digits(), v.transform(Number), v.minValue(1)),
    /** What goes under the name. An id is a custom field's. */
    detail: v.optional(v.union([v.picklist(['table', 'group', 'host']), idSchema])),
  }),
  v.forward(
    v.check(({ name, format }) => format === 'pdf' || isDocumentName(name), 'This document comes only as a PDF'),
    ['format'],
  ),
  v.forward(
    v.check(
      ({ sheet, firstLabel }) => firstLabel <= labelSheets[sheet].columns * labelSheets[sheet].rows,
      'The sheet has fewer labels',
    ),
    ['firstLabel'],
  ),
);
export type DocumentQuery = v.InferInput<typeof documentQuerySchema>;
export type DocumentChoices = v.InferOutput<typeof documentQuerySchema>;

export const downloadDocument = endpoint({
  method: 'GET',
  path: '/events/:eventId/document',
  summary: "The report, the statement, the caterer's sheet, a door list, cards, badges or a chart, as a file",
  access: producers,
  query: documentQuerySchema,
  response: 'file',
});
