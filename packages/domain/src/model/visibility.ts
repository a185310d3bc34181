import { placeOfPerson, withPlace } from '../occasions/places';
import { compareText } from '../text/fold';
import { everyoneIn, isListed, placeSchema, type Party, type Person } from './party';
import { bookkeeping, properties, type Property } from './properties';
import type { Viewer } from './roles';
import { rsvpOf } from './rsvp';
import { newSetup, type Occasion, type Setup } from './setup';

/** What a viewer may see of an event. Everything that leaves the server passes through it. */
export interface Visibility {
  setup: Setup;
  /** Undefined when the viewer may not know of the party at all. */
  party(party: Party): Party | undefined;
}

const ROWS: [string, Pick<Property, 'seenBy'>][] = Object.entries({ ...properties, ...bookkeeping });

function occasionForClient(occasion: Occasion): Occasion {
  const { id, name, startsAt, endsAt, venue, everyone, informationOnly, tables, deleted } = occasion;
  return { id, name, startsAt, endsAt, venue, everyone, informationOnly, tables, deleted };
}

function setupFor({ role }: Viewer, setup: Setup): Setup {
  if (role === 'producer') return setup;
  const fields = setup.fields.filter((field) => !field.private);
  if (role === 'receptionist') {
    const occasions = setup.occasions?.map((occasion) => ({ ...occasion, billing: undefined }));
    return { ...setup, fields, billing: undefined, occasions };
  }
  // Named one by one, so that whatever the setup gains later stays hidden from the client.
  const { name, startsAt, endsAt, venue, timeZone, country, language, clientClosesAt, clientHeadCap } = setup;
  const details = { name, startsAt, endsAt, venue, timeZone, country, language, clientClosesAt, clientHeadCap };
  const { mainOccasionName, tables, reloads, erasure } = setup;
  const occasions = setup.occasions?.map(occasionForClient);
  return { ...newSetup(details), mainOccasionName, fields, tables, occasions, reloads, erasure };
}

export function visibilityFor(viewer: Viewer, whole: Setup): Visibility {
  const setup = setupFor(viewer, whole);
  const fieldIds = new Set(setup.fields.map((field) => field.id));
  const seenKeys = ROWS.flatMap(([key, { seenBy }]) => (seenBy.includes(viewer.role) ? [key] : []));
  const hiddenKeys = ROWS.map(([key]) => key).filter((key) => !seenKeys.includes(key));

  function withSeenValues<P extends Person>(person: P): P {
    if (Object.keys(person.values).every((id) => fieldIds.has(id))) return person;
    const values = Object.fromEntries(Object.entries(person.values).filter(([id]) => fieldIds.has(id)));
    return { ...person, values };
  }

  function withSeenKeys<P extends Person>(person: P): P {
    const seen: Partial<Person> = { createdBy: '', entries: [] };
    for (const key of seenKeys) if (key in person) Reflect.set(seen, key, Reflect.get(person, key));
    if (!seen.rehearsal) seen.rsvp = rsvpOf(person);
    return seen as P;
  }

  function shown<P extends Person>(person: P): P {
    // Most people hold nothing that is kept from the door, and are not copied for it.
    if (!hiddenKeys.some((key) => key in person || key in placeSchema.entries)) return withSeenValues(person);
    const { occasions, ...seen } = withSeenKeys(withSeenValues(person));
    const places = Object.entries(occasions ?? {})
      .map(([id, place]) => [id, placeOfPerson(withSeenKeys(withPlace(person, place)))] as const)
      // An empty place, or the order in which places were written, would tell of a check-in.
      .filter(([, place]) => Object.keys(place).length > 0)
      .sort(([a], [b]) => compareText(a, b));
    return (places.length > 0 ? { ...seen, occasions: Object.fromEntries(places) } : seen) as P;
  }

  function forStaff(party: Party): Party {
    return { ...shown(party), companions: party.companions.map(shown) };
  }

  function forClient(party: Party): Party | undefined {
    if (!isKnownToClient(party)) return undefined;
    const companions = party.companions.filter(isKnownToClient).map(shown);
    return { ...shown(party), version: clientVersionOf(party), companions };
  }

  return { setup, party: viewer.role === 'client' ? forClient : forStaff };
}

export function clientVersionOf(party: Party): number {
  return party.clientVersion ?? party.version;
}

/** A quick test by identity, for the commonest change of all. */
function differOnlyInAttendance(before: Party, after: Party): boolean {
  const [was, is] = [everyoneIn(before), everyoneIn(after)];
  const isSame = (person: Person, earlier: Person | undefined): boolean =>
    earlier !== undefined &&
    [...Object.keys(person), ...Object.keys(earlier)].every(
      (key) => key === 'entries' || key === 'companions' || Reflect.get(person, key) === Reflect.get(earlier, key),
    );
  return was.length === is.length && is.every((person, place) => person === was[place] || isSame(person, was[place]));
}

/** A bulk edit asks once for each party, with the same setup. */
const clientViews = new WeakMap<Setup, Visibility>();

/** A changed party's `clientVersion`. Sending the client a party at its check-in would tell them who has come. */
export function clientVersionAfter(setup: Setup, before: Party | undefined, after: Party): number | undefined {
  if (!before) return isKnownToClient(after) ? undefined : 0;
  if (differOnlyInAttendance(before, after)) return clientVersionOf(before);
  const visible = clientViews.get(setup) ?? visibilityFor({ role: 'client' }, setup);
  clientViews.set(setup, visible);
  const looks = (party: Party): string => JSON.stringify({ ...visible.party(party), version: 0 });
  return looks(before) === looks(after) ? clientVersionOf(before) : undefined;
}

/** Someone deleted whom a check-in keeps on the list stays hidden until the producer has reviewed it. */
export function isKnownToClient(person: Person): boolean {
  return isListed(person) && person.origin !== 'walk_in' && person.revivedAt === undefined;
}
