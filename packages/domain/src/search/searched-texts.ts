import { presenceOf } from '../attendance/presence';
import { earlierHolders, listedIn, type Party, type Person } from '../model/party';
import type { Setup } from '../model/setup';

const PARTY_FIELDS = ['label', 'phone', 'email', 'group', 'notes'] as const;
const PERSON_FIELDS = ['table', 'authorisedBy'] as const;
export const OWN_FIELDS = [...PARTY_FIELDS, ...PERSON_FIELDS, 'inPlaceOf'] as const;

export interface Detail {
  personId: string;
  /** One of `OWN_FIELDS`, or a custom field's id. */
  field: string;
  text: string;
}

/** All that is searched in a party besides its names: what it shares, and what is each of these people's own. */
export function detailsOf(party: Party, people: readonly Person[] = listedIn(party)): Detail[] {
  const details: Detail[] = [];
  function add({ id: personId }: Person, field: string, text: string | undefined): void {
    if (text) details.push({ personId, field, text });
  }
  for (const field of PARTY_FIELDS) add(party, field, party[field]);
  for (const person of people) {
    for (const field of PERSON_FIELDS) add(person, field, person[field]);
    add(person, 'inPlaceOf', earlierHolders(person));
    for (const field in person.values) add(person, field, person.values[field]);
  }
  return details;
}

/** Values of a field that is not in `setup`, because it was deleted or is private, are never looked at. */
export function searchedFields(setup: Setup): string[] {
  return [...OWN_FIELDS, ...setup.fields.map((field) => field.id)];
}

/** Ids of those who registered or served a person. */
export function staffOf(person: Person): string[] {
  const { standing, repeated } = presenceOf(person);
  if (standing.length === 0) return [person.createdBy];
  return [person.createdBy, ...[...standing, ...repeated].map((entry) => entry.by)];
}

/** Equal for two states of a party exactly when their words are indexed alike. */
export function wordingOf(party: Party): string {
  return JSON.stringify([listedIn(party).map(({ id, name }) => [id, name]), detailsOf(party)]);
}
