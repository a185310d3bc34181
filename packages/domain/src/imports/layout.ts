import * as v from 'valibot';
import { countSchema } from '../model/values';

// A layout says how a file is arranged, as plain data. Rows count from 1, as a spreadsheet shows them; columns from 0.

/** What a column can hold. `field` makes a custom field of it, and `ignore` drops it. */
export const columnMeanings = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'standInName',
  'phone',
  'email',
  'countryCode',
  'areaCode',
  'table',
  'rsvp',
  'regrets',
  'confirmedCount',
  'companions',
  'companionLastName',
  'childNames',
  'companionCount',
  'partySize',
  'adults',
  'children',
  'household',
  'label',
  'companionOf',
  'group',
  'hostId',
  'band',
  'isChild',
  'charge',
  'vip',
  'waiting',
  'notes',
  'authorisedBy',
  'partyId',
  'personId',
  'field',
  'ignore',
] as const;
export type ColumnMeaning = (typeof columnMeanings)[number];

/** `none` reads each line as one cell. */
export const separators = [',', ';', '\t', '|', 'none'] as const;
export type Separator = (typeof separators)[number];

/**
 * How rows make parties:
 * - `row`: each row is a party;
 * - `key`: rows with the same value in the column, wherever they are;
 * - `run`: neighbouring rows with the same value in the column;
 * - `opener`: a value (or a yes) in the column starts a party, and the rows under it join;
 * - `follower`: a yes (or "companion") in the column joins the row to the party above;
 * - `link`: the column holds the name of someone in the same party, or what their row has in the column `ids`;
 * - `gap`: an empty row ends a party.
 */
export const partyRules = ['row', 'key', 'run', 'opener', 'follower', 'link', 'gap'] as const;
export const partyRuleSchema = v.object({
  by: v.picklist(partyRules),
  column: v.optional(countSchema),
  ids: v.optional(countSchema),
});
export type PartyRule = v.InferOutput<typeof partyRuleSchema>;

/**
 * What the count columns count: each `row`'s own people; the whole `party`, with those who have rows of their own; or
 * nothing, so that only `names` are people. Whether a count includes the guest is its column's meaning.
 */
export const seatRules = ['row', 'party', 'names'] as const;
export type SeatRule = (typeof seatRules)[number];

export const answerMeanings = ['confirmed', 'declined', 'none'] as const;
export type AnswerMeaning = (typeof answerMeanings)[number];

/** Whose a column is: 1 is the guest, 2 the row's second person, and so on. Missing, it is the whole row's. */
export const ownerSchema = v.pipe(countSchema, v.minValue(1));

export const columnLayoutSchema = v.object({
  index: countSchema,
  /** Only ever a label. The column's letter where it has no header. */
  header: v.string(),
  meaning: v.picklist(columnMeanings),
  person: v.optional(ownerSchema),
  /** An empty cell repeats the one above. */
  fillDown: v.optional(v.boolean()),
  /** A column of companions that lists the guest too, or a count that the other counts break down. */
  overlaps: v.optional(v.boolean()),
});
export type ColumnLayout = v.InferOutput<typeof columnLayoutSchema>;

/** What a heading says of the rows under it. */
export const sectionSchema = v.object({
  table: v.optional(v.string()),
  group: v.optional(v.string()),
  family: v.optional(v.string()),
  rsvp: v.optional(v.picklist(answerMeanings)),
});
export type ListSection = v.InferOutput<typeof sectionSchema>;

export const rolesWithoutPeople = [
  'header',
  'heading',
  'total',
  'text',
  'otherTable',
  'nameless',
  'struck',
  'hidden',
  'repeated',
  'leftOut',
] as const;

/** What a row became. Only `guest` (it starts a party) and `companion` (it joins one) give people. */
export const rowRoles = ['guest', 'companion', ...rolesWithoutPeople] as const;
export type RowRole = (typeof rowRoles)[number];

/** How many people a row is, with its guest. Without `people`, the row is right as it reads. */
export const rowSizeSchema = v.object({
  row: countSchema,
  /** Where lists stand side by side, the one that is meant. Missing, it is each of them. */
  nameColumn: v.optional(countSchema),
  people: v.optional(v.pipe(countSchema, v.minValue(1), v.maxValue(1000))),
});
export type RowSize = v.InferOutput<typeof rowSizeSchema>;

/** A row that does not follow its table's rules. */
export const rowLayoutSchema = v.object({
  row: countSchema,
  role: v.optional(v.picklist(rowRoles)),
  section: v.optional(sectionSchema),
  /** The later row about the same person, for one that is repeated. */
  againAt: v.optional(countSchema),
  /** The head count that a row of totals states. */
  total: v.optional(countSchema),
  size: v.optional(rowSizeSchema),
  /** Whether its name cell holds several people. */
  split: v.optional(v.boolean()),
});
export type RowLayout = v.InferOutput<typeof rowLayoutSchema>;

/** One list of guests. A sheet has several where they stand side by side. */
export const tableLayoutSchema = v.object({
  /** Of two phones, the earlier here is preferred. */
  columns: v.array(columnLayoutSchema),
  parties: partyRuleSchema,
  seats: v.picklist(seatRules),
  /** What a comma in the name cell is: "Prado, Lia" or "Lia, Rui". Missing, each cell decides. */
  comma: v.optional(v.picklist(['surnameFirst', 'list'])),
  /** Whether name cells hold several people. Missing, each cell decides. */
  split: v.optional(v.boolean()),
  /** What a name cell holds when it could be one person or two. Missing, it is asked about. */
  ifInDoubt: v.optional(v.picklist(['one', 'two'])),
  /** What holds for its rows until the first heading. */
  section: sectionSchema,
  rows: v.array(rowLayoutSchema),
});
export type TableLayout = v.InferOutput<typeof tableLayoutSchema>;

export const sheetLayoutSchema = v.object({
  /** Empty for a text file. */
  name: v.string(),
  used: v.boolean(),
  /** 0 where there is none. */
  headerRow: countSchema,
  firstRow: countSchema,
  lastRow: v.optional(countSchema),
  /** One of our own exports: a row with our ids is one person, taken as it stands. */
  exported: v.boolean(),
  /** Under `row`, the columns come in another order: `places` has the column that each cell belongs in. */
  moves: v.array(v.object({ row: countSchema, places: v.optional(v.array(countSchema)) })),
  tables: v.array(tableLayoutSchema),
});
export type SheetLayout = v.InferOutput<typeof sheetLayoutSchema>;

export const layoutSchema = v.object({
  /** Only for a text file. */
  separator: v.optional(v.picklist(separators)),
  sheets: v.array(sheetLayoutSchema),
  /** The wordings that mean something else than the answer parser says. */
  answers: v.array(v.object({ wording: v.string(), meaning: v.picklist(answerMeanings) })),
  /** Ten-digit Brazilian mobiles are old numbers that lack the ninth digit. */
  ninthDigit: v.boolean(),
});
export type Layout = v.InferOutput<typeof layoutSchema>;
