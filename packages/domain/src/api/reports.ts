import * as v from 'valibot';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { caveatSchema } from '../report/caveats';
import { reportSchema } from '../report/report';
import { endpoint } from './endpoint';
import { occasionQuery } from './list';

export const documentNames = ['report', 'statement', 'caterer-sheet', 'door-list', 'table-list'] as const;
export type DocumentName = (typeof documentNames)[number];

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

export const downloadDocument = endpoint({
  method: 'GET',
  path: '/events/:eventId/document',
  summary: "The report, the statement, the caterer's sheet or a door list, as a file",
  access: producers,
  query: v.object({
    name: v.picklist(documentNames),
    ...occasionQuery,
    format: v.optional(v.picklist(documentFormats), 'pdf'),
    /** For the caterer's sheet: ids of the custom fields to show by table, with commas between. */
    fields: v.pipe(
      v.optional(v.string(), ''),
      v.transform((ids) => ids.split(',').filter(Boolean)),
      v.array(idSchema),
    ),
  }),
  response: 'file',
});
