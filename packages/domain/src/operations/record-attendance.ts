import * as v from 'valibot';
import { checkInBefore, compareEntries, presenceOf } from '../attendance/presence';
import { limits } from '../model/limits';
import { findPerson, type Entry, type Person } from '../model/party';
import { doorStaff } from '../model/roles';
import { entranceSchema } from '../model/setup';
import { idSchema } from '../model/values';
import { holderAfterSeatSplit, isLogged, mayMarkFromPaper, reviveIfCheckedIn } from './attendance-cases';
import { alreadyCheckedIn } from './outcome';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

/** Fills in what the device left to the log. The entry comes after what its device had seen, whatever the clocks said. */
function placedIn(person: Person, given: Entry): Entry {
  const { entries } = person;
  const seen = given.seen === 'latest' ? entries[entries.length - 1]?.id : given.seen;
  const earlier = entries.find(({ id, paper }) => id === seen && !paper);
  const undoes = given.action === 'undo' ? (given.undoes ?? [...presenceOf(person).standing].pop()?.id) : undefined;
  return { ...given, seen, undoes, at: earlier ? Math.max(given.at, earlier.at + 1) : given.at };
}

function remarkIfRepeated(work: Workspace, personId: string, entries: Entry[], checkIn: Entry): void {
  const first = presenceOf({ entries }).standing.includes(checkIn) ? undefined : checkInBefore({ entries }, checkIn);
  if (first) work.remark(alreadyCheckedIn(work.list.setup, personId, first, first.by));
}

export const recordAttendance = defineRule(
  'attendance',
  {
    personId: idSchema,
    action: v.picklist(['in', 'out', 'undo']),
    /** The last entry that the device had seen for this person, or "latest" from a caller that keeps no list. */
    seen: v.optional(v.union([idSchema, v.literal('latest')])),
    /** With `undo`: the entry to take back. Left out, it is the last that stands. */
    undoes: v.optional(idSchema),
    paper: v.optional(v.literal(true)),
    /** Its name. It need not be one of the event's: an offline door may not have heard that those changed. */
    entrance: v.optional(entranceSchema),
    /** The author knew that the person was already inside. */
    anyway: v.optional(v.literal(true)),
  },
  {
    roles: doorStaff,
    people: ({ personId }) => [personId],
    apply(work, { deviceOpId: id, personId, action, seen, undoes, paper, entrance }) {
      // Reading through an opened party is several times slower, so it is opened only to be written.
      const party = work.list.partyOf(personId);
      const named = party && findPerson(party, personId);
      if (!named) return { code: 'unknown_person' };
      if (isLogged(party, id)) return undefined;
      if (paper && !mayMarkFromPaper(work, action)) return { code: 'forbidden' };

      const version = action === 'in' ? work.version : undefined;
      const given: Entry = { id, action, at: work.at, by: work.author.id, entrance, paper, seen, undoes, version };
      const person = holderAfterSeatSplit(party, given) ?? named;
      const limit = limits.entriesPerPerson;
      if (person.entries.length >= limit) return { code: 'too_many_entries', limit };
      const entry = placedIn(person, named.id === personId ? given : { ...given, alias: personId });
      if (action === 'undo' && entry.undoes === undefined) return { code: 'nothing_to_undo' };

      const opened = work.open(person.id);
      if (!opened) return { code: 'unknown_person' };
      const entries = [...person.entries, entry].sort(compareEntries);
      opened.person.entries = entries;
      reviveIfCheckedIn(work, opened, person);
      if (action === 'in') remarkIfRepeated(work, person.id, entries, entry);
      return undefined;
    },
  },
);
