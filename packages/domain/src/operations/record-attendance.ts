import * as v from 'valibot';
import { checkInBefore, compareEntries, followsOn, presenceOf } from '../attendance/presence';
import { everyoneIn, findPerson, isListed, type Entry, type Party, type Person } from '../model/party';
import { doorStaff } from '../model/roles';
import { idSchema } from '../model/values';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

/** An entry follows what its device had seen, whatever the two clocks said. */
function timedAfterSeen(person: Person, entry: Entry): Entry {
  const seen = person.entries.find(({ id }) => id === entry.seen);
  return seen && !seen.paper ? { ...entry, at: Math.max(entry.at, seen.at + 1) } : entry;
}

function holderOf(party: Party, isSought: (entry: Entry) => boolean): Person | undefined {
  return everyoneIn(party).find(({ entries }) => entries.some(isSought));
}

function checkInIds(person: Pick<Person, 'entries'>): string[] {
  return presenceOf(person).standing.flatMap(({ id, action }) => (action === 'in' ? [id] : []));
}

function revive(work: Workspace, people: Person[]): void {
  for (const each of people) {
    if (isListed(each)) continue;
    delete each.deletedAt;
    each.revivedAt = work.now;
  }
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
    /** The author knew that the person was already inside. */
    anyway: v.optional(v.literal(true)),
  },
  {
    roles: doorStaff,
    people: ({ personId }) => [personId],
    apply(work, { deviceOpId: id, personId, action, seen, undoes, paper }) {
      // Reading through an opened party is several times slower, so it is opened only to be written.
      const party = work.list.partyOf(personId);
      const named = party && findPerson(party, personId);
      if (!named) return { code: 'unknown_person' };
      // A device replays its queue over rows that may already hold this entry.
      if (holderOf(party, (held) => held.id === id)) return undefined;
      if (paper && (action !== 'in' || work.author.role !== 'producer')) return { code: 'forbidden' };
      const entry: Entry = { id, action, at: work.at, by: work.author.id, paper, seen };
      if (action === 'undo') entry.undoes = undoes;
      // Splitting a disputed seat moves entries, and a late operation follows them.
      const person = holderOf(party, (earlier) => followsOn(entry, earlier)) ?? named;
      if (seen === 'latest') entry.seen = person.entries[person.entries.length - 1]?.id;
      if (action === 'in') entry.version = work.version;
      if (action === 'undo') {
        entry.undoes ??= [...presenceOf(person).standing].pop()?.id;
        if (entry.undoes === undefined) return { code: 'nothing_to_undo' };
      }
      const written = timedAfterSeen(person, entry);
      const log = { entries: [...person.entries, written].sort(compareEntries) };
      const opened = work.open(person.id);
      if (!opened) return { code: 'unknown_person' };
      opened.person.entries = log.entries;
      const [checkInsBefore, checkIns] = [checkInIds(person), checkInIds(log)];
      if (checkIns.some((checkIn) => !checkInsBefore.includes(checkIn))) revive(work, [opened.party, opened.person]);
      const first = action === 'in' && !checkIns.includes(id) ? checkInBefore(log, written) : undefined;
      if (first) work.remark({ code: 'already_checked_in', personId: person.id, at: first.at, by: first.by });
      return undefined;
    },
  },
);
