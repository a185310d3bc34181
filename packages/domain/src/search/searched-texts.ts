import { presenceOf } from '../attendance/presence';
import { listedIn, type Party, type Person } from '../model/party';
import type { Setup } from '../model/setup';

export const OWN_FIELDS = ['label', 'table', 'phone', 'group', 'notes'] as const;

export interface Detail {
  personId: string;
  /** One of `OWN_FIELDS`, or a custom field's id. */
  field: string;
  text: string;
}

/** All that is searched in a party besides its names. */
export function detailsOf(party: Party): Detail[] {
  const details: Detail[] = [];
  for (const field of OWN_FIELDS) {
    const text = party[field];
    if (text) details.push({ personId: party.id, field, text });
  }
  for (const person of listedIn(party)) {
    const { id: personId, table, values } = person;
    if (table && person !== party) details.push({ personId, field: 'table', text: table });
    for (const field in values) details.push({ personId, field, text: values[field] ?? '' });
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
