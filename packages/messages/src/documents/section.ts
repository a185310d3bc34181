import { formatMoney, type Currency, type Language } from '@guestlist/domain';

export interface Money {
  cents: number;
  currency: Currency;
}

/** A boolean is a tick box. */
export type Cell = string | number | boolean | Money;

export interface Column {
  label: string;
  /** Its share of the page's width. */
  weight: number;
  numeric?: boolean;
  /** Its cells are times, which are never broken over lines. */
  time?: boolean;
}

export interface Row {
  cells: Cell[];
  /** A `heading` has one cell, across the table. An `under` row belongs to the last plain one. */
  style?: 'heading' | 'under' | 'total';
}

/** One worded table, which a page, a phone, a PDF and a workbook each draw in their own way. */
export interface Section {
  key: string;
  title: string;
  note?: string;
  columns: Column[];
  /** The column that a narrow screen sets as the row's figure. By default, the last. */
  chief?: number;
  /** A function, so that a screen words only the table that it shows. */
  rows: () => Row[];
  /** Where it can be drawn: `figures` as large numbers, `bars` as a chart. Its rows are then a label and a number. */
  drawing?: 'figures' | 'bars';
}

export function words(label: string, weight = 2): Column {
  return { label, weight };
}

export function times(label: string, weight = 1.3): Column {
  return { label, weight, time: true };
}

export function figure(label: string, weight = 1): Column {
  return { label, weight, numeric: true };
}

const numberFormats = new Map<Language, Intl.NumberFormat>();

export function cellText(cell: Cell, language: Language): string {
  if (typeof cell === 'string') return cell;
  if (typeof cell === 'boolean') return cell ? 'X' : '';
  if (typeof cell === 'object') return formatMoney(cell.cents, cell.currency, language);
  const format = numberFormats.get(language) ?? new Intl.NumberFormat(language);
  numberFormats.set(language, format);
  return format.format(cell);
}
