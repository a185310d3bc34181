import { compareText, fold } from '../text/fold';

const NUMBERED = /^(?:(?:mesa|table|tbl)\.?\s*)?(?:(?:n[o°º.]*|#)\s*)?0*(\d+)$/;

/** The label to store and show: "4", "04" and "Mesa 4" all become "4". */
export function tableLabel(text: string): string {
  const label = text.trim().replace(/\s+/g, ' ');
  return NUMBERED.exec(fold(label))?.[1] ?? label;
}

/** Equal for labels that name one table. Keys sort naturally: 2 before 10, numbers before words. */
export function tableKey(label: string): string {
  return fold(tableLabel(label)).replace(/\d+/g, (digits) => digits.padStart(8, '0'));
}

export function compareTables(a: string, b: string): number {
  return compareText(tableKey(a), tableKey(b));
}
