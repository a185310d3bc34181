import { isMobile, normalizePhone } from '@guestlist/domain';
import { remembering } from '../words/words';

export interface PhoneCell {
  phone?: string;
  /** The cell holds more than `phone`, so its text is worth keeping. */
  leftOver: boolean;
}

export interface PhoneContext {
  country: string;
  countryCode?: string;
  areaCode?: string;
}

const BETWEEN_PHONES = /\s*(?:[/;,|\n]|:::)\s*| (?:ou|or|o|e|y|and|-) (?=[+(]|\d{2}\D|\d{5})| (?=\(\d\d\) ?\d{4})/;

/** The cell's valid phone, a mobile if there is a choice, completed from the row's country and area code columns. */
export function readPhone(text: string, context: PhoneContext): PhoneCell {
  const [, digit, decimals = '', exponent] = /^(\d)[.,](\d+)e\+?(\d+)$/i.exec(text) ?? [];
  // Scientific notation that still has every digit.
  if (digit && decimals.length === Number(exponent)) return readPhone(digit + decimals, context);
  if (text.length > 200 || isRoundedNumber(text)) return { leftOver: true };
  const whole = complete(text, context);
  if (whole) return { phone: whole, leftOver: /\p{L}{3}/u.test(text) };
  const parts = text.split(BETWEEN_PHONES);
  const phones = parts.length > 1 ? parts.flatMap((part) => complete(part, context) ?? []) : [];
  return { phone: phones.find(isMobile) ?? phones[0], leftOver: true };
}

/**
 * An area code and a run of eight digits, read as a Brazilian mobile from before the ninth digit. That is a guess: a
 * present mobile that lost a digit looks the same. Few old mobiles began with 6 or 7, so such a run is left alone.
 */
export function guessOldMobile(text: string, context: PhoneContext): string | undefined {
  const phone = readPhone(text.replace(/([89]\d{3})(\d{4})(?:[.,]0+)?(?!\d)/, '$1-$2'), context).phone;
  return phone?.startsWith('+55') ? phone : undefined;
}

const mobilePrefix = remembering(
  (start) => /^(\+55\d\d9\d)1234567$/.exec(normalizePhone(`${start}1234567`, 'BR') ?? '')?.[1],
);

/** Any last seven digits are valid in a Brazilian mobile, so a long list needs only its few beginnings checked. */
function usualMobile(text: string, country: string): string | undefined {
  const [, start, middle, end] = /^((?:\+55 ?)?\(?[1-9]\d\)? ?9\d)(\d{3})[ -]?(\d{4})$/.exec(text) ?? [];
  const prefix = start && country === 'BR' ? mobilePrefix(start) : undefined;
  return prefix && `${prefix}${middle}${end}`;
}

function complete(text: string, { country, countryCode = '', areaCode = '' }: PhoneContext): string | undefined {
  if (text.startsWith('+') || (!countryCode && !areaCode))
    return usualMobile(text, country) ?? normalizePhone(text, country);
  const code = /[1-9]\d{0,2}/.exec(countryCode)?.[0];
  const area = /[1-9]\d*/.exec(areaCode)?.[0];
  const read = (number: string): string | undefined => {
    if (!code) return normalizePhone(number, /^[A-Z]{2}$/.test(countryCode) ? countryCode : country);
    const repeatsCode = number.replace(/\D/g, '').startsWith(code);
    return normalizePhone(`+${code} ${number}`, '') ?? (repeatsCode ? normalizePhone(`+${number}`, '') : undefined);
  };
  return (area ? read(`${area} ${text}`) : undefined) ?? read(text);
}

/** 5.552E+12, or the same number once it has been saved again in full. */
export function isRoundedNumber(text: string): boolean {
  return /^\d[.,]?\d*e\+?\d+$/i.test(text) || /^\d{6}0{7}$/.test(text);
}

/** Has the shape of a phone, valid or not. */
export function isPhoneLike(text: string): boolean {
  if (!/^['+(]{0,3}\d[\d\s().-]{7,22}$/.test(text) || /^\d{4}-\d\d-\d\d|^\d{5}-\d{3}$/.test(text)) return false;
  return !/^\d\d[-.]\d\d[-.]\d{4}$/.test(text);
}

/** A Brazilian CPF has 11 digits, like a mobile, but ends in two check digits. */
export function isTaxId(text: string): boolean {
  const digits = Array.from(text.replace(/\D/g, ''), Number);
  const check = (length: number): number =>
    ((digits.slice(0, length).reduce((sum, digit, index) => sum + digit * (length + 1 - index), 0) * 10) % 11) % 10;
  return digits.length === 11 && check(9) === digits[9] && check(10) === digits[10];
}
