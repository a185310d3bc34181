import type { Language } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { sheetTexts } from '@guestlist/messages/sheets';
import Papa from 'papaparse';
import writeXlsx from 'write-excel-file/node';
import { guardText } from './layout';

export type ExportFormat = 'xlsx' | 'csv';

export const contentTypes: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv; charset=utf-8',
};

export interface TableOptions {
  format: ExportFormat;
  language: Language;
  sheetName?: string;
}

/** Writes a header and rows. Strings stay text in a spreadsheet, whatever they look like; numbers are numbers. */
export async function writeTable(rows: (string | number)[][], options: TableOptions): Promise<Uint8Array> {
  return options.format === 'csv' ? writeCsv(rows, options.language) : writeWorkbook(rows, options);
}

function writeCsv(rows: (string | number)[][], language: Language): Uint8Array {
  const guarded = rows.map((row) => row.map((cell) => (typeof cell === 'string' ? guardText(cell) : cell)));
  // Excel splits on the list separator of its locale, and reads UTF-8 only after a byte order mark.
  const text = Papa.unparse(guarded, {
    delimiter: language === 'pt-BR' ? ';' : ',',
    // Quoted, or an Excel that splits on the other separator could start a formula in the middle of a cell.
    quotes: (cell) => /[,;\t]/.test(String(cell)),
  });
  return Buffer.from(`\uFEFF${text}\r\n`);
}

function writeWorkbook(rows: (string | number)[][], { language, sheetName }: TableOptions): Promise<Uint8Array> {
  const data = rows.map((row, index) =>
    row.map((cell) => {
      if (typeof cell === 'number') return cell;
      if (cell === '') return null;
      const fontWeight = index === 0 ? ('bold' as const) : undefined;
      // Excel shows a text-formatted cell of more than 255 characters as ####.
      return { value: escapeForXlsx(cell), type: String, format: cell.length > 255 ? undefined : '@', fontWeight };
    }),
  );
  const sample = rows.slice(0, 200);
  const columns = (rows[0] ?? []).map((_, column) => ({
    width: Math.min(40, Math.max(10, ...sample.map((row) => String(row[column] ?? '').length + 2))),
  }));
  const sheet = sheetName ?? translator(sheetTexts, language)('file.sheet');
  return writeXlsx(data, { sheet, columns, stickyRowsCount: 1 }).toBuffer();
}

/** The format's own escape for what XML cannot hold, and for text that looks like that escape. */
function escapeForXlsx(text: string): string {
  // write-excel-file looks strings up in a plain object, where "constructor" is already taken.
  if (text in Object.prototype) return escapeCharacter(text.charAt(0)) + text.slice(1);
  return text.replace(
    // oxlint-disable-next-line no-control-regex -- control characters are what it escapes
    /_(?=x[\da-f]{4})|[\0-\x08\x0B-\x1F\x7F-\x9F\uFFFD\p{Noncharacter_Code_Point}]/giu,
    escapeCharacter,
  );
}

function escapeCharacter(character: string): string {
  return character.replace(/./gs, (unit) => `_x${unit.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`);
}
