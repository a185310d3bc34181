import { peopleMentioned } from '../cells/people-mentioned';
import type { Entry, EntryPerson, RowReader } from './entry';
import type { DoubtfulSize } from './sheet-log';

/** Gives each row the head count that the producer set for it. Names that no longer fit go into the notes. */
export function resizeRows(entries: Entry[], people: EntryPerson[]): void {
  for (const { source, notes } of entries) {
    const wanted = source.size?.people;
    const own = wanted ? people.filter(({ row }) => row === source.number) : [];
    const first = own.find(({ name }) => name) ?? own[0];
    if (!wanted || !first) continue;
    for (const person of own.filter((each) => each !== first).slice(wanted - 1)) {
      people.splice(people.indexOf(person), 1);
      if (person.name) notes.push(person.name);
    }
    const { row, table, rsvp } = first;
    for (let seats = own.length; seats < wanted; seats++) people.push({ row, table, rsvp, rule: 'seatsAdded' });
  }
}

/** Notes that a row could have so many `more` people, or fewer, unless the producer has settled it. */
export function doubtSize(
  { source }: Entry,
  people: EntryPerson[],
  { log, nameColumn }: RowReader,
  doubt: Pick<DoubtfulSize, 'code' | 'text' | 'column' | 'more' | 'names'>,
): void {
  const own = source.size ? 0 : people.filter(({ row }) => row === source.number).length;
  if (own > 0) log.doubtfulSizes.push({ ...doubt, row: source.number, nameColumn: nameColumn?.index, people: own });
}

/** Looks in unread counts, notes and custom fields for people whom the party has no seat for. */
export function doubtRemarks(entries: Entry[], people: EntryPerson[], reader: RowReader): void {
  if (reader.settings.headsOnly) return;
  for (const entry of entries) {
    const [person] = entry.people;
    if (person?.rsvp === 'declined') continue;
    if (entry.badCount) {
      doubtSize(entry, people, reader, { code: 'bad_count', ...entry.badCount, more: [1, 2] });
      continue;
    }
    for (const text of person?.values ? [...entry.notes, ...Object.values(person.values)] : entry.notes) {
      const mentioned = peopleMentioned(text);
      if (!mentioned) continue;
      const { seats, names } = mentioned;
      const more = 1 + seats + names.length - people.length;
      if (more <= 0) continue;
      doubtSize(entry, people, reader, { code: 'people_mentioned', text, more: [more], names });
      return;
    }
  }
}
