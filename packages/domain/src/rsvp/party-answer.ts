import type { Party, Person } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { invitedIn, isAnswer, type Answer } from './stages';

export interface PartyAnswer {
  /** Those to record the answer for. */
  people: Person[];
  /**
   * Why the producer should see it. `by_person`: the party had answered person by person, and those who said
   * otherwise keep their answer. `reversed`: several people had all said the opposite, and this replaces it.
   */
  doubt?: 'by_person' | 'reversed';
}

/** What one yes or no, given at `at` for a whole party, does to its people. */
export function answerForParty(party: Party, answer: Answer, { at = Infinity, rehearsing = false } = {}): PartyAnswer {
  const people = invitedIn(party);
  const opposed = new Set(people.filter((person) => isAnswer(rsvpOf(person, rehearsing)) && person.rsvp !== answer));
  // `rsvp.record` lets the later answer stand, so a delayed one contradicts nobody.
  if ([...opposed].every(({ edits }) => (edits?.rsvp?.at ?? 0) > at)) return { people };
  if (opposed.size < people.length)
    return { people: people.filter((person) => !opposed.has(person)), doubt: 'by_person' };
  return { people, doubt: people.length > 1 ? 'reversed' : undefined };
}
