/** Calling codes are a prefix code: these have one or two digits, and all others three. */
const CALLING_CODE = /^\+([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})(\d+)$/;

/**
 * An E.164 phone for reading aloud, without libphonenumber's metadata. Numbers of the event's own `country` lose
 * their calling code in Brazil, the United States and Canada. `normalizePhone` reads every result back.
 */
export function formatPhone(phone: string, country?: string): string {
  const [, code, number] = CALLING_CODE.exec(phone) ?? [];
  if (!code || !number) return phone;
  const areaLength = code === '55' ? 2 : code === '1' ? 3 : 0;
  if (areaLength === 0 || number.length < 10) return `+${code} ${inGroups(number)}`;
  const area = number.slice(0, areaLength);
  const line = `${number.slice(areaLength, -4)}-${number.slice(-4)}`;
  const local = code === '55' ? country === 'BR' : country === 'US' || country === 'CA';
  return local ? `(${area}) ${line}` : `+${code} ${area} ${line}`;
}

/** Threes, ending in fours where that leaves no digit alone. */
function inGroups(digits: string): string {
  if (digits.length <= 5) return digits;
  const size = digits.length % 3 === 0 ? 3 : 4;
  return `${inGroups(digits.slice(0, -size))} ${digits.slice(-size)}`;
}
