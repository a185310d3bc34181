import { MOST_CENTS, type Currency } from '../model/billing';
import type { Language } from '../model/setup';

const AMOUNT = /^(\d+|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;

/** Reads "1.234,50", "1,234.50" or "1234.5" without passing through a fraction. Three last digits are thousands. */
export function parseCents(text: string): number | undefined {
  const [, whole, grouping, point, fraction = ''] = AMOUNT.exec(text.trim().replace(/^(R?\$|€|£)\s*/, '')) ?? [];
  if (whole === undefined || (point !== undefined && point === grouping)) return undefined;
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents <= MOST_CENTS ? cents : undefined;
}

/** As it would be typed into a form. */
export function centsText(cents: number, language: Language): string {
  return String(cents)
    .padStart(3, '0')
    .replace(/\d\d$/, language === 'en' ? '.$&' : ',$&');
}

export function formatMoney(cents: number, currency: Currency, language: Language): string {
  return new Intl.NumberFormat(language, { style: 'currency', currency }).format(cents / 100);
}
