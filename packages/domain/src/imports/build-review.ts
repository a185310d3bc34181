import type { AccountLine, MarkedSheet } from './explanation';
import type { ImportPreview } from './preview';
import type { Reading } from './reading';
import {
  MOST_REVIEWED,
  rowFilters,
  type ImportReview,
  type ReviewedRow,
  type RowFilter,
  type SheetPage,
  type SheetView,
} from './review';

/** A wide sheet gets fewer rows to a page, so that drawing one takes about as long. */
const PAGE = { mostRows: 50, fewestRows: 10, cells: 2000 };

type RowTest = (row: ReviewedRow, sheet: string) => boolean;

const FILTERS: Record<RowFilter, RowTest> = {
  all: () => true,
  changes: ({ people, dropped }) =>
    dropped.length > 0 || people.some(({ fate, conflicts }) => fate === 'added' || fate === 'updated' || conflicts),
  conflicts: ({ people }) => people.some(({ conflicts }) => conflicts),
  deleted: ({ people }) => people.some(({ fate }) => fate === 'deleted'),
  warnings: ({ warnings }) => warnings.length > 0,
};

/** Each sheet's rows by number, with the people that they gave and what was doubtful in them. */
function reviewRows(
  { parties, warnings }: ImportPreview,
  marked: MarkedSheet[],
): Map<string, Map<number, ReviewedRow>> {
  const sheets = new Map<string, Map<number, ReviewedRow>>();
  for (const { name, rows } of marked) {
    sheets.set(name, new Map(rows.map((row) => [row.row, { ...row, people: [], dropped: [], warnings: [] }])));
  }
  for (const { sheet, people, dropped = [] } of parties) {
    const [first, ...companions] = people;
    const rows = sheets.get(sheet);
    if (!first || !rows) continue;
    const guest = { name: String(first.cells.name ?? ''), row: first.row };
    rows.get(first.row)?.people.push(dropped.length > 0 ? { ...first, hasFewer: true } : first);
    rows.get(first.row)?.dropped.push(...dropped);
    for (const companion of companions) rows.get(companion.row)?.people.push({ ...companion, guest });
  }
  for (const warning of warnings)
    sheets
      .get(warning.sheet)
      ?.get(warning.row ?? 0)
      ?.warnings.push(warning);
  return sheets;
}

/** Two columns may share a header, so a repeat is numbered. */
function withIds(account: AccountLine[]): (AccountLine & { id: string })[] {
  const uses = new Map<string, number>();
  return account.map((line) => {
    const subject = [line.code, line.sheet, line.column].join(':');
    uses.set(subject, (uses.get(subject) ?? 0) + 1);
    return { ...line, id: `line:${subject}:${uses.get(subject)}` };
  });
}

function pageOf(
  sheet: string,
  all: ReviewedRow[],
  shows: RowTest,
  view: SheetView,
): Omit<SheetPage, 'show' | 'isRevision'> {
  const rows = all.filter((row) => shows(row, sheet));
  const width = all.reduce((widest, { cells }) => Math.max(widest, cells.length), 1);
  const size = Math.max(PAGE.fewestRows, Math.min(PAGE.mostRows, Math.floor(PAGE.cells / width)));
  const pages = Math.max(1, Math.ceil(rows.length / size));
  const before = rows.filter(({ row }) => row < (view.row ?? 0)).length;
  const page = Math.min(view.page ?? Math.floor(before / size), pages - 1);
  const counts = rowFilters.map((filter) => [filter, all.filter((row) => FILTERS[filter](row, sheet)).length] as const);
  return { sheet, page, pages, rows: rows.slice(page * size, (page + 1) * size), counts: Object.fromEntries(counts) };
}

/** Does the work on the whole file once. The function that it returns gives the review with any page of it. */
export function buildReview(
  reading: Reading,
  preview: ImportPreview,
  marked: MarkedSheet[],
): (view: SheetView) => ImportReview {
  const { parties, doubts, missing, warnings, ...totals } = preview;
  const { wordings, separator, recalled, questions } = reading;
  const sheets = reviewRows(preview, marked);
  const account = withIds(reading.account);
  const summary = {
    ...totals,
    wordings,
    separator,
    recalled,
    account: account.map(({ rows: _rows, ...line }) => line),
    warnings: warnings.filter(({ sheet, row = 0 }) => !sheets.get(sheet)?.has(row)).slice(0, MOST_REVIEWED),
    doubts: doubts.slice(0, MOST_REVIEWED),
    missing: missing.slice(0, MOST_REVIEWED),
    dropped: parties.flatMap(({ dropped = [] }) => dropped.flatMap(({ id, removable }) => (removable ? id : []))),
    counts: { parties: parties.length, doubts: doubts.length, missing: missing.length },
  };
  const isRevision = totals.tally.added < totals.people;
  const names = [...reading.sheets].sort((a, b) => Number(b.used) - Number(a.used)).map(({ name }) => name);

  function rowsOf(name: string): ReviewedRow[] {
    const { headerRow } = reading.sheets.find((sheet) => sheet.name === name) ?? {};
    return [...(sheets.get(name)?.values() ?? [])].filter(({ row }) => row !== headerRow);
  }

  function testFor(show: string): RowTest {
    const filter = rowFilters.find((each) => each === show);
    if (filter) return FILTERS[filter];
    const subject = [...account, ...questions].find(({ id }) => id === show);
    const numbers = new Set(subject?.rows);
    return ({ row }, sheet) => sheet === subject?.sheet && numbers.has(row);
  }

  return (view) => {
    const candidates = view.sheet !== undefined && names.includes(view.sheet) ? [view.sheet] : names;
    const wanted = view.show ?? (isRevision ? 'changes' : 'all');
    const shows = testFor(wanted);
    const found = candidates.find((name) => rowsOf(name).some((row) => shows(row, name)));
    // A correction may leave no row of those that were being shown. The whole sheet then shows.
    const [sheet = '', show] = found === undefined ? [candidates[0], 'all'] : [found, wanted];
    return { ...summary, page: { ...pageOf(sheet, rowsOf(sheet), testFor(show), view), show, isRevision } };
  };
}
