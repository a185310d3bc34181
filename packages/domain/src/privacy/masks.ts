/** What those who came by the door link get in place of a phone or an e-mail. */
import { EMAIL } from './sensitive';

const EMAILS = new RegExp(EMAIL, 'g');
const LONG_NUMBERS = /\+?\(?\d(?:[ ().-]{0,3}\d){7,}/g;
const DATE = /^(?:(?:19|20)\d\d-[01]\d-[0-3]\d|[0-3]\d[.-][0-3]\d[.-](?:19|20)\d\d)(?: \d\d?)?$/;
const PHONE_SHAPE = /[+(]|\d{3}[ .-]\d{4}\b|\d{10}/;
const MASK = /…\d{4}|@…/;
const NO_EMAIL = '…@…';

export function lastFourOf(phone: string): string {
  return `…${phone.replace(/\D/g, '').slice(-4)}`;
}

/** Undefined where nothing is left to say. */
function masked(text: string, isHidden: (number: string) => boolean): string | undefined {
  const rest = text.includes('@') ? text.replace(EMAILS, NO_EMAIL) : text;
  if (rest === NO_EMAIL) return undefined;
  return rest.replace(LONG_NUMBERS, (number) => (!DATE.test(number) && isHidden(number) ? lastFourOf(number) : number));
}

export const masks = {
  /** Someone who is listed by their e-mail must still be found. */
  name: (name: string): string => masked(name.includes('@') ? name.replace(EMAILS, '$1@…') : name, () => true) ?? name,
  /** Merges and imports put spare phones in the notes, and people type anything there. */
  text: (text: string): string | undefined => masked(text, () => true),
  /** A ticket's number stays whole, unless it could be a phone. */
  value: (value: string): string | undefined => masked(value, (number) => PHONE_SHAPE.test(number)),
  /** For identity numbers that the producer chose to send. */
  identity: (value: string): string | undefined => masked(value, () => false),
};

export function holdsMask(value: unknown): boolean {
  return MASK.test(JSON.stringify(value ?? null));
}
