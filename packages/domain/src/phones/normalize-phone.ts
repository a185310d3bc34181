import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { brazilianNumber } from './brazil';

export { isSupportedCountry };

const MAX_LENGTH = 100;
const EXTENSION = /\b(?:ramal|ext|extension|anexo)\b\.?:? ?\d+|x ?\d{1,5}$/i;
/** One number, with any words before or after it. Letters among digits, as in 5.552E+12, do not match. */
const ONE_NUMBER = /^(\D*)(\d[\d\s().,/_\u2010-\u2015\u2212-]*)(?:[^\d*#?]\D*)?$/;

/** The E.164 form of a phone as people type it, or undefined if it is not surely one valid number. */
export function normalizePhone(text: string, country: string): string | undefined {
  if (text.length > MAX_LENGTH || text.includes('@')) return undefined;
  const tidy = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .replace(/^(\+?\d{8,})[.,]0{1,2}$/, '$1')
    .replace(/0\s?\(?xx/i, '0 ')
    .replace(EXTENSION, '');
  const [, before = '', number = ''] = ONE_NUMBER.exec(tidy) ?? [];
  const groups = number.match(/\d+/g);
  // 123.456.789-09 is how a Brazilian tax id is written.
  if (!groups || /^\d{3}\.\d{3}\.\d{3}-\d\d\b/.test(number)) return undefined;
  const digits = groups.join('');
  if (!/(?:\+[\s(]*|wa\.me\/)$/.test(before)) return withoutPlus(digits, groups, country);
  // In Brazil "+51 99999-0000" is more often an area code after a stray plus than a number in Peru.
  const strayPlus = country === 'BR' && /^\d\d 9 ?\d{4} \d{4}$/.test(groups.join(' '));
  return strayPlus && international(`55${digits}`, groups) ? undefined : international(digits, groups);
}

/** Of an E.164 number. False where a country's mobiles look like its landlines, as in North America. */
export function isMobile(phone: string): boolean {
  return parsePhoneNumberFromString(phone)?.getType() === 'MOBILE';
}

function withoutPlus(digits: string, groups: string[], country: string): string | undefined {
  if (country === 'BR' && digits.startsWith('0055')) return international(digits.slice(2), groups);
  if (digits.startsWith('00')) {
    // From Brazil, 00 is followed by a carrier's code, which could be mistaken for a country's.
    const readings = new Set([international(digits.slice(2), groups), valid(digits, country)]);
    readings.delete(undefined);
    return readings.size === 1 ? [...readings][0] : undefined;
  }
  if (country === 'BR') {
    // Up to 11 digits, a leading 55 is the area code of Santa Maria.
    if (digits.length <= 11 || digits.startsWith('0')) return international(`55${digits}`, groups);
    if (digits.startsWith('55')) return international(digits, groups);
    // A local mobile with a digit too many could pass for a foreign one.
    return digits.charAt(2) === '9' ? undefined : foreignMobile(digits);
  }
  if (country === 'MX') {
    const number = /^(?:52)?(?:04[45]|01|1)?(\d{10})$/.exec(digits)?.[1];
    if (number) return valid(`+52${number}`);
  }
  const local = valid(digits, country);
  const hasOwnCode = isSupportedCountry(country) && digits.startsWith(getCountryCallingCode(country));
  const whole = hasOwnCode && local !== `+${digits}` ? valid(`+${digits}`) : undefined;
  // Where lengths vary, as in Germany, the country's own code can pass for an area code. Only a mobile settles it.
  if (local && whole) return [whole, local].find(isMobile);
  return local ?? foreignMobile(digits);
}

function international(digits: string, groups: string[]): string | undefined {
  if (digits.startsWith('55')) {
    const number = brazilianNumber(digits.slice(2), groups);
    return number && valid(`+55${number}`);
  }
  // Mexico dropped the 1 before mobiles in 2019, but address books keep it.
  return valid(`+${digits.replace(/^521(?=\d{10}$)/, '52')}`);
}

/** A spreadsheet drops the plus of a number. Only a long, valid mobile is safe to give it back to. */
function foreignMobile(digits: string): string | undefined {
  const phone = `+${digits}`;
  return digits.length >= 12 && valid(phone) === phone && isMobile(phone) ? phone : undefined;
}

function valid(text: string, country = ''): string | undefined {
  const phone = parsePhoneNumberFromString(text, isSupportedCountry(country) ? country : undefined);
  return phone?.isValid() ? phone.number : undefined;
}
