import { limits, normalizePhone } from '@guestlist/domain';

export interface PartyLine {
  name: string;
  /** Undefined for an unnamed seat. */
  companions: (string | undefined)[];
  table?: string;
  phone?: string;
  /** Digits that were meant as a phone, and are not one. */
  badPhone?: string;
}

const PHONE = /(?:\+\d{1,3}[ -]?(?=\(?\d{2}))?(?<![\d+])\(?\d[\d ().-]{6,}\d|\+\d{8,}/;
const TABLE = /(?:^|[\s,;])(?:mesa|table)\s+(\d+[a-z]?(?=\W|$)|[^,;+(\d]+)/i;
const SEATS = /\+\s*(\d{1,4})(?!\d)/;

/** Reads "Carla Dias, Bia +2 mesa 4 (51) 99999-0000". Only commas, "+" and "&" part names: "Costa e Silva" is one. */
export function readPartyLine(line: string, country: string): PartyLine {
  let rest = line;
  function take(pattern: RegExp): string | undefined {
    const match = pattern.exec(rest);
    if (match) rest = rest.replace(match[0], ',');
    return match?.at(-1)?.trim();
  }
  const table = take(TABLE);
  // "+2 51 99999-0000" is two seats and a phone, and "+55 51 99999-0000" a phone alone.
  const whole = PHONE.exec(rest)?.[0];
  const startsWithSeats = whole !== undefined && (/^\+[2-9] /.test(whole) || !normalizePhone(whole, country));
  const seatsFirst = startsWithSeats ? take(SEATS) : undefined;
  const digits = take(PHONE);
  const seats = Math.min(Number(seatsFirst ?? take(SEATS) ?? 0), limits.companionsPerGuest + 1);
  const phone = digits && normalizePhone(digits, country);
  const [name = '', ...named] = rest.split(/[,;+&]/).flatMap((each) => each.trim().replace(/\s+/g, ' ') || []);
  const companions = [...named, ...Array.from({ length: seats }, () => undefined)];
  return { name, companions, table, phone, badPhone: phone ? undefined : digits };
}
