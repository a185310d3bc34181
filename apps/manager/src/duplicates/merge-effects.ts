import {
  chargeOf,
  countsOf,
  formatPhone,
  hostOf,
  listedIn,
  previewMerge,
  propertyNames,
  rsvpOf,
  type EventList,
  type Language,
  type MergePreview,
  type NamedPerson,
  type PropertyName,
  type Refusal,
  type Setup,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { vocabulary } from '@guestlist/messages/vocabulary';

export interface MergeEffects {
  result: MergePreview;
  totalBefore: number;
  /** What is new of each person in the party that is left. */
  gained: string[];
  dropped: string[];
}

/** All that the list says of someone, by property or field, each as "Label: value". */
function detailsOf({ party, person }: NamedPerson, setup: Setup, language: Language): [string, string][] {
  const words = translator(vocabulary, language);
  const worded: Partial<Record<PropertyName, string>> = {
    rsvp: words(`rsvp.${rsvpOf(person, false)}`),
    hostId: (person.id === party.id && hostOf(setup, party)?.name) || '',
    band: words(`band.${person.band}`),
    charge: words(`charge.${chargeOf(person, setup, party)}`),
    phone: person.id === party.id && party.phone ? formatPhone(party.phone, setup.country) : undefined,
  };
  const details: [key: string, label: string, value: unknown][] = [
    ...propertyNames.map((name): [string, string, unknown] => [
      name,
      words(`property.${name}`),
      worded[name] ?? Reflect.get(person, name),
    ]),
    ...setup.fields.map(({ id, label }): [string, string, unknown] => [id, label, person.values[id]]),
  ];
  return details.flatMap(([key, label, value]) =>
    value ? [[key, typeof value === 'string' ? `${label}: ${value}` : label]] : [],
  );
}

/** A merge joins notes, notes a second phone and keeps the surer answer, so none of those is lost. */
const NEVER_DROPPED = ['notes', 'phone', 'rsvp'];

/** Runs the merge on a copy of the list, and words every difference that it makes. */
export function mergeEffects(
  list: EventList,
  keptId: string,
  mergedIds: readonly string[],
  language: Language,
): MergeEffects | Refusal {
  const result = previewMerge(list, keptId, mergedIds);
  if ('code' in result) return result;
  const effects: MergeEffects = { result, totalBefore: countsOf(list).total, gained: [], dropped: [] };
  function detailsBefore(personId: string): [string, string][] {
    const [party, person] = [list.partyOf(personId), list.person(personId)];
    return party && person ? detailsOf({ party, person }, list.setup, language) : [];
  }
  for (const person of listedIn(result.party)) {
    const before = new Map(detailsBefore(person.id));
    const after = new Map(detailsOf({ party: result.party, person }, list.setup, language));
    const absorbed = [...before, ...(person.aliases ?? []).flatMap(detailsBefore)];
    const name = person.name ?? vocabulary[language].unnamedSeat;
    const lineOf = (details: [string, string][]): string[] => {
      const texts = [...new Set(details.map(([, text]) => text))].join(' · ');
      return texts ? [person.id === result.person.id ? texts : `${name} — ${texts}`] : [];
    };
    effects.gained.push(...lineOf([...after].filter(([key, text]) => before.get(key) !== text)));
    effects.dropped.push(
      ...lineOf(absorbed.filter(([key, text]) => after.get(key) !== text && !NEVER_DROPPED.includes(key))),
    );
  }
  return effects;
}
