import { presenceOf } from '../attendance/presence';
import { placeSchema, type Entry, type Person, type Place } from '../model/party';

const PLACE_KEYS = Object.keys(placeSchema.entries).filter((key) => key !== 'edits') as (keyof Place)[];
const NO_PLACE = { ...Object.fromEntries(PLACE_KEYS.map((key) => [key, undefined])), rsvp: 'none', entries: [] };

function stampsOf({ edits }: Person, whose: 'place' | 'person'): Person['edits'] {
  if (!edits) return undefined;
  const stamps = Object.entries(edits).filter(([field]) => field in placeSchema.entries === (whose === 'place'));
  return stamps.length > 0 ? Object.fromEntries(stamps) : undefined;
}

/** What a person holds for the occasion that they are shown at. Nothing is stored for what is still blank. */
export function placeOfPerson(person: Person): Place {
  const { rsvp, entries } = person;
  const blanked = {
    ...person,
    rsvp: rsvp === 'none' ? undefined : rsvp,
    entries: entries.length > 0 ? entries : undefined,
    edits: stampsOf(person, 'place'),
  };
  const keys = [...PLACE_KEYS, 'edits' as const].filter((key) => blanked[key] !== undefined);
  return Object.fromEntries(keys.map((key) => [key, blanked[key]]));
}

export function withPlace<P extends Person>(person: P, place: Place = {}): P {
  const own = stampsOf(person, 'person');
  const { rsvp = 'none', entries = NO_PLACE.entries } = place;
  return { ...person, ...NO_PLACE, ...place, rsvp, entries, edits: place.edits ? { ...own, ...place.edits } : own };
}

/** A person once for each occasion at which they have attendance entries. */
export function withEachLog(person: Person): Person[] {
  if (!person.occasions) return [person];
  const others = Object.values(person.occasions).filter(({ entries }) => entries && entries !== person.entries);
  return [person, ...others.map((place) => withPlace(person, place))];
}

/** The entries that count, at every occasion. */
export function standingAtAnyOccasion(person: Person): Entry[] {
  return withEachLog(person).flatMap((each) => presenceOf(each).standing);
}

export function hasAttendedAnyOccasion(person: Person): boolean {
  return standingAtAnyOccasion(person).length > 0;
}
