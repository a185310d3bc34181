import { isNamedFamily, surnameOf } from '../words/people-words';
import { wordsOf } from '../words/words';
import type { Entry, RowReader } from './entry';
import { rowSummary } from './source-rows';

/** "Família Reis" with a phone or a count, above the Reises by name, describes their party and is not one more guest. */
export function foldFamilyRows(entries: Entry[], reader: RowReader): Entry[] {
  const { log } = reader;
  const phoneOf = ({ source }: Entry): string | undefined => reader.text(source, 'phone')?.replace(/\D/g, '').slice(-8);
  /** A row with a count or a phone of its own, or after an empty one, starts another party. */
  const isMember = (entry: Entry | undefined, family: Entry): boolean => {
    if (!entry || entry.source.afterBlank || entry.size !== undefined || familyIn(entry)) return false;
    return !phoneOf(entry) || !phoneOf(family) || phoneOf(entry) === phoneOf(family);
  };
  return entries.filter((entry, place) => {
    const family = familyIn(entry);
    const first = entries[place + 1];
    if (!family || !first || !isMember(first, entry) || !bearsSurname(first, family)) return true;
    const section = { ...entry.source.section, family };
    for (let at = place + 1; isMember(entries[at], entry); at++) {
      const member = entries[at] ?? first;
      member.source.section = section;
      member.label ??= family;
      member.group ??= entry.group;
      member.hostName ??= entry.hostName;
      for (const person of member.people) person.rsvp ??= entry.people[0]?.rsvp;
    }
    const [lead] = first.people;
    if (lead) {
      lead.table ??= entry.people[0]?.table;
      lead.values = { ...entry.people[0]?.values, ...lead.values };
    }
    first.phone ??= entry.phone;
    first.email ??= entry.email;
    if (entry.email && entry.email !== first.email) first.notes.push(entry.email);
    first.vip ??= entry.vip;
    first.waiting ??= entry.waiting;
    first.notes.push(...entry.notes);
    if (entry.size !== undefined) Object.assign(first, { size: entry.size, children: entry.children });
    log.warn('heading_skipped', entry.source.number, rowSummary(entry.source.cells));
    log.countRow(entry.source.number, 'heading');
    return false;
  });
}

function familyIn({ people, partyId, source }: Entry): string | undefined {
  const name = people.length === 1 && !partyId && !source.role ? people[0]?.name : undefined;
  return name && isNamedFamily(name) ? name : undefined;
}

function bearsSurname({ people }: Entry, family: string): boolean {
  const surname = surnameOf(people[0]?.name);
  return wordsOf(family)
    .split(' ')
    .some((word) => word === surname || word === `${surname}s`);
}
