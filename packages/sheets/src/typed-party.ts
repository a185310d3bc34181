import { tableLabel, type Band } from '@guestlist/domain';
import { noteAbout } from './cells/mention';
import { readPhone } from './cells/phones';
import { undecorated, withoutChatStamps } from './cells/remarks';
import { readTypedNames, tidy } from './cells/typed-names';
import { isListHeading } from './words/people-words';

// This file is an entry of its own, so that a browser can use it without the spreadsheet libraries.

export interface TypedParty {
  /** Empty where the line names nobody. */
  name: string;
  band?: Band;
  /** One without a name is an unnamed seat. */
  companions: { name?: string; band?: Band }[];
  table?: string;
  phone?: string;
  rsvp?: 'confirmed' | 'declined';
  group?: string;
  label?: string;
  /** Remarks, and whatever could not be used. */
  notes?: string;
  /** Digits that were meant as a phone, and are not one. */
  badPhone?: string;
  /** More seats than a party can have. */
  badCount?: string;
}

function isHeading(line: string): boolean {
  const text = undecorated(line);
  return text.endsWith(':') || (line.trim().endsWith('*') && isListHeading(text));
}

/** The lines of a pasted list, without a chat's times and senders. A heading such as "Amigos:" is left empty. */
export function guestLines(text: string): string[] {
  return text
    .split('\n')
    .map(withoutChatStamps)
    .map((line) => (isHeading(line) ? '' : line));
}

/** Reads "Paulo e Lia Reis +2 mesa 4 (51) 99999-0000", as an import would read that line. */
export function readTypedParty(line: string, country: string): TypedParty {
  const { people, remarks } = readTypedNames(tidy(line));
  const { count, rsvp, table, group, family, badCount } = remarks ?? {};
  const [guest, ...others] = people.filter(({ vague }) => !vague || !count);
  const companions: TypedParty['companions'] = others.map(({ name, band }) => ({ name, band }));
  for (let left = count ? count.people - Number(count.includesGuest !== false) - others.length : 0; left > 0; left--) {
    companions.push({ band: left <= (count?.children ?? 0) ? 'child' : undefined });
  }
  const phone = remarks?.phone && readPhone(remarks.phone, { country }).phone;
  const badPhone = phone ? undefined : remarks?.phone;
  const asides = people.flatMap(({ name, aside }, place) =>
    aside ? (place > 0 ? noteAbout(name, aside) : aside) : [],
  );
  const isName = /^[^+\d]*\p{L}/u.test(guest?.name ?? '') && !/^(?:mesa|table) \d/i.test(guest?.name ?? '');
  return {
    name: (isName && guest?.name) || '',
    band: guest?.band,
    companions,
    table: table && tableLabel(table),
    phone,
    rsvp: rsvp === 'none' ? undefined : rsvp,
    group,
    label: family,
    notes: [...asides, ...(remarks?.notes ?? []), badPhone ?? []].flat().join('\n') || undefined,
    badPhone,
    badCount,
  };
}
