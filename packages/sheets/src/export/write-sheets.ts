import writeXlsx, { type Cell } from 'write-excel-file/node';
import { escapeForXlsx } from './escape-for-xlsx';

export type SheetCell = string | number | { amount: number; currency: string };

export interface Sheet {
  name: string;
  /** Lines above the table. The first is its title. */
  preface?: string[];
  /** The header, then the rest. */
  rows: SheetCell[][];
  isBold?: (row: number) => boolean;
}

const NAME_LENGTH = 31;

function cellOf(cell: SheetCell, bold: boolean): Cell {
  const fontWeight = bold ? 'bold' : undefined;
  if (typeof cell === 'number') return bold ? { value: cell, fontWeight } : cell;
  if (typeof cell === 'object') return { value: cell.amount, format: `[$${cell.currency}] #,##0.00`, fontWeight };
  if (cell === '') return null;
  // Excel shows a text-formatted cell of more than 255 characters as ####.
  return { value: escapeForXlsx(cell), type: String, format: cell.length > 255 ? undefined : '@', fontWeight };
}

/** Excel refuses a name that is long, repeated, or holds certain marks. */
function sheetName(wanted: string, taken: Set<string>): string {
  const plain = wanted.replace(/[^\p{L}\p{N}\p{M},.()-]+/gu, ' ').trim() || '-';
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` ${copy}`;
    const name = plain.slice(0, NAME_LENGTH - suffix.length).replace(/\p{Surrogate}/u, '') + suffix;
    if (taken.size < taken.add(name.toLowerCase()).size) return name;
  }
}

/** A workbook. Strings stay text, whatever they look like; numbers and amounts are numbers. */
export function writeSheets(sheets: readonly Sheet[]): Promise<Uint8Array> {
  // Excel keeps this name for itself.
  const taken = new Set(['history']);
  const written = sheets.map(({ name, preface = [], rows, isBold }) => {
    const above = preface.length > 0 ? [...preface, ''].map((line, index) => [cellOf(line, index === 0)]) : [];
    const table = rows.map((row, index) => row.map((cell) => cellOf(cell, index === 0 || (isBold?.(index) ?? false))));
    const lengthOf = (cell: SheetCell = ''): number => (typeof cell === 'object' ? 16 : String(cell).length);
    const columns = (rows[0] ?? []).map((_, column) => ({
      width: Math.min(40, Math.max(10, ...rows.slice(0, 200).map((row) => lengthOf(row[column]) + 2))),
    }));
    return { data: [...above, ...table], sheet: sheetName(name, taken), columns, stickyRowsCount: above.length + 1 };
  });
  return writeXlsx(written).toBuffer();
}
