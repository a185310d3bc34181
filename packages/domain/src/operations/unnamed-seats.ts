import { current } from 'immer';
import * as v from 'valibot';
import { freeSeatsLike } from '../attendance/door-questions';
import { followsOn, presenceOf } from '../attendance/presence';
import { everyoneIn, type Entry } from '../model/party';
import { doorStaff, producers } from '../model/roles';
import { idSchema, nameSchema } from '../model/values';
import { fold } from '../text/fold';
import { createPerson } from './person-input';
import { defineRule } from './rule';
import { isUndone } from './undone-rulings';

/** The first name given to a seat stays. Another door's name is kept beside it, for the producer to settle. */
export const nameSeat = defineRule(
  'seat.name',
  {
    personId: idSchema,
    name: nameSchema,
    /** The author saw the name that a door gave, and is mending it. */
    corrects: v.optional(v.literal(true)),
  },
  {
    roles: doorStaff,
    people: ({ personId }) => [personId],
    apply(work, { personId, name, corrects }) {
      const person = work.open(personId)?.person;
      if (!person) return { code: 'unknown_person' };
      const by = work.author.id;
      const others = person.doorNames?.filter((given) => given.by !== by) ?? [];
      const correctsOwn = person.doorNames?.some((given) => given.by === by && given.name === person.name);
      const mistyped = corrects && person.doorNames?.find((given) => given.name === person.name);
      if (mistyped) mistyped.name = person.name = name;
      else if (person.name === undefined || correctsOwn) {
        person.name = name;
        person.doorNames = [{ name, by }, ...others];
      } else if (person.doorNames) person.doorNames = [...others, { name, by }];
      else if (fold(person.name) !== fold(name)) return { code: 'seat_already_named' };
      return undefined;
    },
  },
);

/** Answers "same person or two?" for a repeated check-in of an unnamed seat. */
export const settleSeat = defineRule(
  'seat.settle',
  {
    personId: idSchema,
    entryId: idSchema,
    /** Given when they were two: a free seat of the party for the second, or a new id for a walk-in companion. */
    secondPersonId: v.optional(idSchema),
  },
  {
    roles: producers,
    people: ({ personId, secondPersonId }) => (secondPersonId ? [personId, secondPersonId] : [personId]),
    apply(work, { deviceOpId, personId, entryId, secondPersonId }) {
      const found = work.open(personId);
      if (!found) return { code: 'unknown_person' };
      const { party, person } = found;
      if (isUndone(person, deviceOpId)) {
        // What doors recorded of the second person meanwhile must still find the seat.
        if (secondPersonId && !work.list.partyOf(secondPersonId)) (person.aliases ??= []).push(secondPersonId);
        return undefined;
      }
      const seat = current(person);
      // It need not be in dispute yet: after a restore, the other door's check-in may come back later.
      const isDisputed = ({ id, action }: Entry): boolean => id === entryId && action === 'in';
      if (!everyoneIn(party).some(({ entries }) => entries.some(isDisputed))) {
        // The device must not wait for a check-in that an undone merge has taken away.
        return { code: isUndone(seat, entryId) ? 'already_settled' : 'unknown_entry' };
      }
      const disputed = seat.entries.find(isDisputed);
      if (!disputed || seat.settledEntries?.includes(entryId)) return { code: 'already_settled' };
      if (secondPersonId === undefined) {
        person.settledEntries = [...(seat.settledEntries ?? []), entryId];
        return undefined;
      }
      const freeSeat = freeSeatsLike(person, party).find(({ id }) => id === secondPersonId);
      if (!freeSeat && work.list.partyOf(secondPersonId)) return { code: 'id_taken' };

      const moving = [disputed];
      for (const entry of seat.entries) if (moving.some((earlier) => followsOn(entry, earlier))) moving.push(entry);
      const nameGivenBy = (by: string | undefined): string | undefined =>
        seat.doorNames?.find((given) => given.by === by)?.name;
      const firstBy = presenceOf(seat).standing[0]?.by;
      const name = firstBy === disputed.by ? undefined : nameGivenBy(disputed.by);
      if (name !== undefined && name === seat.name) person.name = nameGivenBy(firstBy);
      person.entries = seat.entries.filter((entry) => !moving.includes(entry));
      const entries = seat.entries.filter((entry) => moving.includes(entry));
      if (freeSeat) {
        freeSeat.entries = entries;
        if (name !== undefined) Object.assign(freeSeat, { name, doorNames: [{ name, by: disputed.by }] });
        return undefined;
      }
      const { table, band, charge } = seat;
      party.companions.push({
        ...createPerson(work, { id: secondPersonId, name, table, band, charge }, 'walk_in'),
        createdBy: disputed.by,
        createdAt: disputed.at,
        deletedAt: party.deletedAt,
        entries,
      });
      return undefined;
    },
  },
);
