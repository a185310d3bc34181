import type { EventList, ListIndex } from '../list/event-list';
import { everyoneIn, type Entry, type Party, type Person } from '../model/party';
import { countedIn } from './invitation';
import { checkInBefore, disputedEntries } from './presence';

/** Something that happened at the door and that only the producer can rule on. */
export type DoorQuestion = { key: string; party: Party; person: Person } & (
  | { kind: 'disputed_seat'; first: Entry; second: Entry }
  /** Deleted, and then brought back by a check-in. */
  | { kind: 'revived' }
);

export type SeatQuestion = Extract<DoorQuestion, { kind: 'disputed_seat' }>;

function questionsIn(party: Party): DoorQuestion[] {
  const questions: DoorQuestion[] = [];
  // The deleted too, since everyone who came is billed.
  for (const person of everyoneIn(party)) {
    if (person.revivedAt !== undefined) questions.push({ kind: 'revived', key: person.id, party, person });
    for (const second of person.entries.length > 1 ? disputedEntries(person) : []) {
      const first = checkInBefore(person, second);
      if (first) questions.push({ kind: 'disputed_seat', key: second.id, party, person, first, second });
    }
  }
  return questions;
}

function questionIndex(parties: Iterable<Party>): ListIndex & { byParty: Map<string, DoorQuestion[]> } {
  const byParty = new Map<string, DoorQuestion[]>();
  function update(before: Party | undefined, after: Party | undefined): void {
    if (before) byParty.delete(before.id);
    const questions = after ? questionsIn(after) : [];
    if (after && questions.length > 0) byParty.set(after.id, questions);
  }
  for (const party of parties) update(undefined, party);
  return { byParty, update };
}

function askedAt(question: DoorQuestion): number {
  return question.kind === 'revived' ? (question.person.revivedAt ?? 0) : question.second.at;
}

/** Oldest first. */
export function doorQuestions(list: EventList): DoorQuestion[] {
  return [...list.index(questionIndex).byParty.values()].flat().sort((a, b) => askedAt(a) - askedAt(b));
}

/** The party's unused seats that could stand for `seat`. Doors tap the first free one, so they collide with seats to spare. */
export function freeSeatsLike(seat: Person, party: Party): Person[] {
  return countedIn(party).filter(
    ({ name, entries, band, charge }) =>
      name === undefined && entries.length === 0 && band === seat.band && charge === seat.charge,
  );
}
