import type { Language } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { sheetTexts } from '@guestlist/messages/sheets';
import Papa from 'papaparse';
import { guardText } from './layout';
import { writeSheets } from './write-sheets';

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
  const { format, language, sheetName = translator(sheetTexts, language)('file.sheet') } = options;
  return format === 'csv' ? writeCsv(rows, language) : writeSheets([{ name: sheetName, rows }]);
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
