import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** The E.164 form of a phone as people type it, or undefined if it is not a valid number. */
export function normalizePhone(text: string, country: string): string | undefined {
  const phone = parsePhoneNumberFromString(text, isSupportedCountry(country) ? country : undefined);
  return phone?.isValid() ? phone.number : undefined;
}
