import { freeSeatsLike, type SeatQuestion } from '../attendance/door-questions';
import { checkInsOfStay, liveEntries, presenceOf } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { limits } from '../model/limits';
import { everyoneIn, listedIn, type Entry, type Party, type Person } from '../model/party';
import { standingAtAnyOccasion } from '../occasions/places';
import type { Intent } from './operation';
import type { NewParty, NewPerson, PersonChanges } from './person-input';

type Seen = Pick<Person, 'id' | 'entries'>;

function attendance({ id, entries }: Seen, action: Entry['action']): Extract<Intent, { kind: 'attendance' }> {
  return { kind: 'attendance', personId: id, action, seen: entries[entries.length - 1]?.id };
}

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  const size = limits.peoplePerEdit;
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}

/** Checks in those who are not inside already. */
export function checkInIntents(people: readonly Seen[]): Intent[] {
  return people.filter((person) => presenceOf(person).status !== 'present').map((person) => attendance(person, 'in'));
}

export function letInAnywayIntents(person: Person): Intent[] {
  return [{ ...attendance(person, 'in'), anyway: true }];
}

export function checkOutIntents(people: readonly Person[]): Intent[] {
  return people.filter((person) => presenceOf(person).status === 'present').map((person) => attendance(person, 'out'));
}

/** Takes back one entry: by default the last that stands. */
export function undoIntents(person: Person, entryId = [...presenceOf(person).standing].pop()?.id): Intent[] {
  return entryId === undefined ? [] : [{ ...attendance(person, 'undo'), undoes: entryId }];
}

/** Takes back one check-in of someone inside. Where several doors made one, it is the author's own. */
export function undoCheckInIntents(person: Person, authorId: string): Intent[] {
  const checkIns = checkInsOfStay(person);
  const entry = checkIns.find(({ by }) => by === authorId) ?? checkIns[0];
  return entry ? undoIntents(person, entry.id) : [];
}

/** Takes back all that any door recorded of a person. Newest first, so that no repeat counts for a moment. */
export function notArrivedIntents(person: Person): Intent[] {
  return liveEntries(person.entries)
    .reverse()
    .flatMap(({ id }) => undoIntents(person, id));
}

export function paperMarkIntents(people: readonly Person[]): Intent[] {
  const unmarked = people.filter((person) => presenceOf(person).status === 'not_arrived');
  return unmarked.map((person) => ({ ...attendance(person, 'in'), paper: true }));
}

export function walkInIntents(party: NewParty): Intent[] {
  const people = [party, ...party.companions].map(({ id }) => ({ id, entries: [] }));
  return [{ kind: 'party.add', party, origin: 'walk_in' }, ...checkInIntents(people)];
}

export function walkInCompanionIntents(guestId: string, companion: NewPerson): Intent[] {
  const checkIn = checkInIntents([{ id: companion.id, entries: [] }]);
  return [{ kind: 'companion.add', guestId, companion, origin: 'walk_in' }, ...checkIn];
}

/** Gives a seat back to whoever held it before its latest substitute. */
export function reinstateIntents({ id: personId, inPlaceOf = [] }: Person): Intent[] {
  return inPlaceOf.slice(-1).map(({ id }) => ({ kind: 'people.reinstate', personId, substitutionId: id }));
}

function settling({ person, second }: SeatQuestion, secondPersonId?: string): Intent {
  return { kind: 'seat.settle', personId: person.id, entryId: second.id, secondPersonId };
}

export function onePersonIntents(questions: readonly SeatQuestion[]): Intent[] {
  return questions.map((question) => settling(question));
}

/** Each second person takes a free seat of their party while there is one, and is then a walk-in. */
export function twoPeopleIntents(questions: readonly SeatQuestion[], newId: () => string): Intent[] {
  const taken = new Set<string>();
  return questions.map((question) => {
    const free = freeSeatsLike(question.person, question.party).filter(({ id }) => !taken.has(id));
    // The last, because doors that are still offline are using the first.
    const secondPersonId = free.pop()?.id ?? newId();
    taken.add(secondPersonId);
    return settling(question, secondPersonId);
  });
}

/** A guest takes their companions off the list with them. */
export function leavingWith(party: Party, person: Person): Person[] {
  return person.id === party.id ? listedIn(party) : [person];
}

/** Takes back a walk-in that `authorId` registered by mistake, with the check-ins that they gave it. */
export function withdrawWalkInIntents(party: Party, person: Person, authorId: string): Intent[] {
  const undos = leavingWith(party, person).flatMap((leaver) => {
    const { standing, repeated } = presenceOf(leaver);
    return [...standing, ...repeated].flatMap(({ id, by }) => (by === authorId ? undoIntents(leaver, id) : []));
  });
  return [...undos, { kind: 'people.delete', personIds: [person.id] }];
}

/** Deletes people, vouching that the author was warned of each check-in that `list` shows for them. */
export function deleteIntents(list: EventList, personIds: readonly string[]): Intent[] {
  return inBatches(personIds).map((batch) => {
    const leavers = batch.flatMap((id) => {
      const [party, person] = [list.partyOf(id), list.person(id)];
      return party && person ? leavingWith(party, person) : [];
    });
    const seenCheckIns = leavers.flatMap(standingAtAnyOccasion).map(({ id }) => id);
    return { kind: 'people.delete', personIds: batch, seenCheckIns };
  });
}

export function restoreIntents(personIds: readonly string[]): Intent[] {
  return inBatches(personIds).map((batch) => ({ kind: 'people.restore', personIds: batch }));
}

export function editIntents(personIds: readonly string[], changes: PersonChanges, seenVersion: number): Intent[] {
  return inBatches(personIds).map((batch) => ({ kind: 'people.edit', personIds: batch, changes, seenVersion }));
}

export function deleteFieldIntents(list: EventList, fieldId: string, seenVersion: number): Intent[] {
  const holders = [...list.parties()].flatMap(everyoneIn).filter(({ values }) => fieldId in values);
  const holderIds = holders.map(({ id }) => id);
  return [...editIntents(holderIds, { values: { [fieldId]: null } }, seenVersion), { kind: 'field.delete', fieldId }];
}
