import { limits } from '../model/limits';
import type { Person, Rsvp } from '../model/party';
import type { Intent } from '../operations/operation';

export function rsvpIntents(people: readonly Pick<Person, 'id'>[], rsvp: Rsvp, rehearsing = false): Intent[] {
  const unsent = people.map(({ id }) => id);
  const intents: Intent[] = [];
  while (unsent.length > 0) {
    const personIds = unsent.splice(0, limits.peoplePerEdit);
    intents.push({ kind: 'rsvp.record', personIds, rsvp, rehearsal: rehearsing || undefined });
  }
  return intents;
}
