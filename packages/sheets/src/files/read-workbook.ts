import { read, SSF, type CellObject, type ParsingOptions, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import readXlsx, { readSheet } from 'read-excel-file/node';
import { odsFormatting, xlsxFormatting } from './formatting';
import { noFormatting, rowText, type Formatting, Unreadable, type Grid } from './grid';
import { unpack } from './unpack';

const OPTIONS: ParsingOptions = { dense: true, cellDates: true, cellNF: true, cellFormula: false, cellHTML: false };
/** Formats such as 00000-000, which show zeros that the stored number lacks. */
const PADDED_FORMAT = /^(?!0+\.0+$)00[0\\"./ -]*$/;

/** An .xlsx or .ods file. */
export async function readZippedWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  const parts = unpack(bytes);
  // Packed again without compression, so that no parser inflates more than the sizes that were checked.
  const stored = zipSync(parts, { level: 0 });
  if (Object.keys(parts).some((path) => /^xl\/.*\.xml$/i.test(path)) && !parts['xl/workbook.bin']) {
    return readXlsxSheets(Buffer.from(stored.buffer, stored.byteOffset, stored.length), xlsxFormatting(parts));
  }
  const isOds = Buffer.from(parts.mimetype ?? []).includes('spreadsheet');
  if (!isOds && !parts['xl/workbook.bin']) throw new Unreadable({ code: 'not_a_spreadsheet' });
  if (Buffer.from(parts['META-INF/manifest.xml'] ?? []).includes('encryption-data')) {
    throw new Unreadable({ code: 'password_protected' });
  }
  const styled = odsFormatting(parts);
  return readOtherWorkbook(stored).map((grid, index) => {
    const { formatting = grid.formatting, hidden = false } = styled[index] ?? {};
    return { ...grid, formatting, hidden: grid.hidden || hidden };
  });
}

/** Any workbook but an .xlsx. */
export function readOtherWorkbook(source: Uint8Array | string): Grid[] {
  const book = read(source, {
    ...OPTIONS,
    raw: true,
    cellStyles: true,
    type: typeof source === 'string' ? 'string' : 'array',
  });
  return book.SheetNames.map((name) => {
    const rows = Array.from(cellsOf(book.Sheets[name]), (cells) =>
      rowText(Array.from(cells ?? [], (cell) => paddedText(cell) ?? (cell?.t === 'e' ? '' : cell?.v))),
    );
    const hidden = new Set(book.Sheets[name]?.['!rows']?.flatMap((row, index) => (row?.hidden ? index + 1 : [])));
    return toGrid(book, name, rows, { ...noFormatting(), hidden });
  });
}

/** read-excel-file has the better cells, but only SheetJS reports merges, hidden sheets and number formats. */
async function readXlsxSheets(file: Buffer, formatting: Formatting[]): Promise<Grid[]> {
  const outline = read(file, { ...OPTIONS, sheetRows: 1 });
  const names = outline.SheetNames.filter((name) => (outline.Sheets[name]?.['!type'] ?? 'sheet') === 'sheet');
  // Asked for every sheet, read-excel-file fails on one that is a chart.
  const sheets =
    names.length === outline.SheetNames.length
      ? await readXlsx(file)
      : await Promise.all(names.map(async (sheet) => ({ sheet, data: await readSheet(file, sheet) })));
  const formats: unknown[] = Object.values(Reflect.get(outline, 'SSF') ?? {});
  const padded = formats.some((format) => PADDED_FORMAT.test(String(format))) ? read(file, OPTIONS) : undefined;
  return sheets.map(({ sheet, data }) => {
    const formatted = cellsOf(padded?.Sheets[sheet]);
    const rows = data.map((cells, row) =>
      rowText(padded ? cells.map((cell, column) => paddedText(formatted[row]?.[column]) ?? cell) : cells),
    );
    return toGrid(outline, sheet, rows, formatting[outline.SheetNames.indexOf(sheet)]);
  });
}

function cellsOf(sheet: WorkSheet | undefined): ((CellObject | undefined)[] | undefined)[] {
  return sheet?.['!data'] ?? [];
}

function paddedText(cell: CellObject | undefined): string | undefined {
  return cell?.t === 'n' && PADDED_FORMAT.test(String(cell.z)) ? String(SSF.format(cell.z, cell.v)) : undefined;
}

function toGrid(book: WorkBook, name: string, rows: string[][], formatting = noFormatting()): Grid {
  const merges = book.Sheets[name]?.['!merges'] ?? [];
  return {
    name,
    hidden: Boolean(book.Workbook?.Sheets?.[book.SheetNames.indexOf(name)]?.Hidden),
    rows,
    merges: merges.map(({ s, e }) => ({ top: s.r, left: s.c, bottom: e.r, right: e.c })),
    formatting,
  };
}
